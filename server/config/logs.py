"""Logging configuration shared by Django, Celery and gunicorn."""

import logging
import re
from typing import Any

# Django logs decoded paths, which can contain spaces, so the match runs to the end of the line
# or to the protocol version of a request line.
LINK_PATH_PATTERN = re.compile(
    r"(/[gc]/[0-9a-f-]{8,36}).*?(?= HTTP/\d|$)", re.IGNORECASE | re.MULTILINE
)
URL_SUFFIX_PATTERN = re.compile(r"(?:[?#]|%[0-9a-f]{2})\S+", re.IGNORECASE)


class KeyRedactingFormatter(logging.Formatter):
    """Remove the parts of a URL that can hold a link's key, from messages and tracebacks.

    Mail scanners rewrite `#` as `%23`, which moves the key into the path or the query. A link
    path is cut after its id, and any other URL at its first `?`, `#` or percent-encoded byte.
    """

    def format(self, record: logging.LogRecord) -> str:
        text = LINK_PATH_PATTERN.sub(r"\1", super().format(record))
        return URL_SUFFIX_PATTERN.sub("", text)


LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "()": KeyRedactingFormatter,
            "fmt": "%(asctime)s %(levelname)s %(name)s %(message)s",
        },
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["console"], "level": "INFO"},
    "loggers": {
        # These four have handlers of their own by default, which would bypass the redaction.
        "django": {"handlers": [], "level": "INFO", "propagate": True},
        "django.server": {"handlers": [], "level": "INFO", "propagate": True},
        "gunicorn.access": {"handlers": [], "level": "INFO", "propagate": True},
        "gunicorn.error": {"handlers": [], "level": "INFO", "propagate": True},
        # The access log already has a line for each 4xx response.
        "django.request": {"level": "ERROR"},
    },
}
