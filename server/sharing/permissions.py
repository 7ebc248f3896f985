import base64
import re
import time

from nacl.exceptions import BadSignatureError
from nacl.signing import VerifyKey
from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.views import APIView

from sharing.errors import InvalidSignatureError, TimestampOutOfRangeError
from sharing.models import Garden

MAX_CLOCK_SKEW_SECONDS = 300
TIMESTAMP_PATTERN = re.compile(r"[0-9]{1,16}")


class IsSignedByCreator(BasePermission):
    """Requires a recent Ed25519 signature of the request by the garden's creator."""

    def has_object_permission(self, request: Request, view: APIView, garden: Garden) -> bool:
        timestamp = request.headers.get("X-Timestamp", "")
        if not TIMESTAMP_PATTERN.fullmatch(timestamp):
            raise InvalidSignatureError("X-Timestamp must be an integer of Unix seconds.")

        message = f"{request.method}\n{request.path}\n{timestamp}\n".encode() + request.body
        try:
            signature = base64.b64decode(request.headers.get("X-Signature", ""), validate=True)
            VerifyKey(bytes(garden.creator_public_key)).verify(message, signature)
        except (BadSignatureError, ValueError):
            raise InvalidSignatureError from None

        # Checked last, so that this error means that a retry with a corrected clock will succeed.
        if abs(int(time.time()) - int(timestamp)) > MAX_CLOCK_SKEW_SECONDS:
            raise TimestampOutOfRangeError
        return True
