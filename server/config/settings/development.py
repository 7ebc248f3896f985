"""Opt-in settings for local work and tests. They need no environment variable and no service."""

from config.settings.base import *  # noqa: F403
from config.settings.base import DATA_DIRECTORY, INSTALLED_APPS, MIDDLEWARE, env

DEBUG = True
SECRET_KEY = "django-insecure-development"
# A phone on the local network uses this computer's host name or address.
ALLOWED_HOSTS = ["*"]

CACHES = {"default": env.cache_url("CACHE_URL", default="locmemcache://")}
CELERY_BROKER_URL = env.str(
    "CELERY_BROKER_URL", default=f"sqla+sqlite:///{DATA_DIRECTORY / 'broker.sqlite3'}"
)

# The browser preview is served from another port.
INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1)(:\d+)?$"]
CORS_ALLOW_HEADERS = ["Accept", "Content-Type", "X-Signature", "X-Timestamp"]
CORS_EXPOSE_HEADERS = ["Date", "Retry-After"]
