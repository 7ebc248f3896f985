import os

from config.logs import LOGGING

wsgi_app = "config.wsgi:application"
worker_class = "gthread"
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
threads = 4
control_socket_disable = True

logconfig_dict = LOGGING
# Request line, status and duration. The default format adds the client address and Referer.
access_log_format = '"%(r)s" %(s)s %(M)sms'
