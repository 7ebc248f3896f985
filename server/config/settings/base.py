"""Settings common to production and development. docs/server.md lists the variables."""

from pathlib import Path

import environ

from config import logs

env = environ.Env()

DATA_DIRECTORY = Path(__file__).resolve().parents[2] / "data"

INSTALLED_APPS = ["rest_framework", "drf_spectacular", "sharing", "links"]
MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "config.middleware.disable_caching",
    "config.middleware.collect_garbage_by_volume",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]
ROOT_URLCONF = "config.urls"
WSGI_APPLICATION = "config.wsgi.application"
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]
LOGGING = logs.LOGGING

APPEND_SLASH = False
DATA_UPLOAD_MAX_MEMORY_SIZE = 1536 * 1024
SECURE_REFERRER_POLICY = "no-referrer"

TIME_ZONE = "UTC"
LANGUAGE_CODE = "en"
LANGUAGES = [("en", "English"), ("ja", "Japanese")]

DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
DATABASES = {
    "default": {
        "CONN_MAX_AGE": 600,
        "CONN_HEALTH_CHECKS": True,
        **env.db_url("DATABASE_URL", default=f"sqlite:///{DATA_DIRECTORY / 'memoniwa.sqlite3'}"),
    }
}
if DATABASES["default"]["ENGINE"] == "django.db.backends.sqlite3":
    DATABASES["default"]["OPTIONS"] = {
        # SQLite ignores select_for_update(). IMMEDIATE takes the write lock at BEGIN instead,
        # and other writers wait for it for up to `timeout` seconds.
        "transaction_mode": "IMMEDIATE",
        "timeout": 30,
        "init_command": "PRAGMA journal_mode=WAL; PRAGMA synchronous=FULL; PRAGMA secure_delete=ON",
    }

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": [],
    "DEFAULT_PERMISSION_CLASSES": [],
    "UNAUTHENTICATED_USER": None,
    "DEFAULT_PARSER_CLASSES": ["sharing.parsers.FlatJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "sharing.negotiation.JSONOnlyNegotiation",
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "sharing.error_handlers.handle_api_exception",
    "DEFAULT_THROTTLE_CLASSES": ["sharing.throttles.RequestThrottle"],
    "DEFAULT_THROTTLE_RATES": {
        "creation": env.str("THROTTLE_CREATION_RATE", default="120/hour") or None,
        "request": env.str("THROTTLE_REQUEST_RATE", default="1200/minute") or None,
    },
    # The library's default, None, trusts whatever X-Forwarded-For a client sends.
    "NUM_PROXIES": 0,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Memoniwa API",
    "DESCRIPTION": (
        "Relays end-to-end encrypted shared gardens and share cards. "
        "Bytes are standard base64, instants are ISO 8601 and ids are lowercase UUIDs."
    ),
    "VERSION": "1.0.0",
    "CAMELIZE_NAMES": True,
    "COMPONENT_SPLIT_REQUEST": True,
    "COMPONENT_SPLIT_PATCH": False,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_NAME_OVERRIDES": {
        "GardenType": "sharing.models.GardenType",
        "GardenCapacity": "sharing.models.GardenCapacity",
        "ErrorCode": "sharing.errors.ERROR_CODES",
    },
}

CELERY_BEAT_SCHEDULE = {
    "purge-expired-data": {
        "task": "sharing.tasks.purge_expired_data",
        "schedule": env.int("PURGE_INTERVAL_SECONDS", default=300),
    }
}
# One idempotent task at a fixed interval needs neither a schedule file nor a process pool.
CELERY_BEAT_SCHEDULER = "celery.beat:Scheduler"
CELERY_WORKER_POOL = "solo"
CELERY_WORKER_HIJACK_ROOT_LOGGER = False

APPLICATION_ID = "app.memoniwa"
APPLICATION_URL_SCHEME = "memoniwa"
APPLE_TEAM_ID = env.str("APPLE_TEAM_ID", default="")
ANDROID_CERTIFICATE_FINGERPRINTS = env.list("ANDROID_CERTIFICATE_FINGERPRINTS", default=[])
APP_STORE_URL = env.str("APP_STORE_URL", default="")
PLAY_STORE_URL = env.str("PLAY_STORE_URL", default="")
