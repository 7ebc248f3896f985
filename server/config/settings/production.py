"""The default settings. A variable without a default has no value that suits every deployment."""

from config.settings.base import *  # noqa: F403
from config.settings.base import REST_FRAMEWORK, env

SECRET_KEY = env.str("SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")

CACHES = {"default": env.cache_url("CACHE_URL")}
CELERY_BROKER_URL = env.str("CELERY_BROKER_URL")

NUM_PROXIES = env.int("NUM_PROXIES")
REST_FRAMEWORK = {**REST_FRAMEWORK, "NUM_PROXIES": NUM_PROXIES}
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https") if NUM_PROXIES else None

SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True
