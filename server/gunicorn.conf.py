import os

from config.logs import LOGGING

wsgi_app = "config.wsgi:application"
worker_class = "gthread"
workers = int(os.environ.get("WEB_CONCURRENCY", "4"))
# Python's sqlite3 module releases the GIL for each value that it fetches, so more threads
# mostly contend for the GIL. Add workers instead.
threads = 2
control_socket_disable = True

logconfig_dict = LOGGING
# Request line, status and duration. The default format adds the client address and Referer.
access_log_format = '"%(r)s" %(s)s %(M)sms'
