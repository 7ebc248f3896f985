"""Building blocks of the OpenAPI description."""

import math
from collections import defaultdict
from typing import Any

from drf_spectacular.extensions import OpenApiSerializerFieldExtension
from drf_spectacular.openapi import AutoSchema
from drf_spectacular.utils import Direction, OpenApiParameter, OpenApiResponse

from sharing import errors
from sharing.fields import Base64Field
from sharing.serializers import ErrorSerializer

BODY_ERRORS = (errors.InvalidRequestError, errors.PayloadTooLargeError)
LOOKUP_ERRORS = (errors.NotFoundError, errors.GoneError)
# Verifying a signature reads the body, whatever the method.
SIGNATURE_ERRORS = (
    errors.InvalidSignatureError,
    errors.TimestampOutOfRangeError,
    errors.PayloadTooLargeError,
)
# A Host header outside ALLOWED_HOSTS is a 400 on every route.
COMMON_ERRORS: tuple[type[errors.ApiError], ...] = (
    errors.InvalidRequestError,
    errors.ThrottledError,
    errors.ServerError,
)

SIGNATURE_HEADERS = [
    OpenApiParameter(
        "X-Timestamp",
        type=int,
        location=OpenApiParameter.HEADER,
        required=True,
        description="Unix seconds, within 300 of the server's clock.",
    ),
    OpenApiParameter(
        "X-Signature",
        type={"type": "string", "format": "byte"},
        location=OpenApiParameter.HEADER,
        required=True,
        description=(
            "The creator's Ed25519 signature of "
            r'`METHOD + "\n" + path + "\n" + timestamp + "\n" + raw body`.'
        ),
    ),
]
RETRY_AFTER_HEADER = OpenApiParameter(
    "Retry-After",
    type=int,
    location=OpenApiParameter.HEADER,
    required=True,
    response=[errors.ThrottledError.status_code],
    description="Seconds until the next request is allowed.",
)


def describe_errors(*error_classes: type[errors.ApiError]) -> dict[int, OpenApiResponse]:
    """Return one response per status code of `error_classes` and of COMMON_ERRORS."""
    descriptions_by_status: dict[int, set[str]] = defaultdict(set)
    for error in error_classes + COMMON_ERRORS:
        description = f"`{error.default_code}`: {error.default_detail}"
        descriptions_by_status[error.status_code].add(description)
    return {
        status_code: OpenApiResponse(ErrorSerializer, " ".join(sorted(descriptions)))
        for status_code, descriptions in sorted(descriptions_by_status.items())
    }


class Base64FieldExtension(OpenApiSerializerFieldExtension):  # type: ignore[no-untyped-call]
    target_class = Base64Field

    def map_serializer_field(self, auto_schema: AutoSchema, direction: Direction) -> dict[str, Any]:
        return {
            "type": "string",
            "format": "byte",
            "minLength": 4 * math.ceil(self.target.min_bytes / 3),
            "maxLength": 4 * math.ceil(self.target.max_bytes / 3),
            "description": f"Standard base64 of {self.target.describe_length()}.",
        }
