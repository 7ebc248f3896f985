from typing import TYPE_CHECKING

from django.utils.crypto import salted_hmac
from rest_framework.request import Request
from rest_framework.throttling import SimpleRateThrottle

if TYPE_CHECKING:
    # rest_framework.views imports this module through DEFAULT_THROTTLE_CLASSES.
    from rest_framework.views import APIView


class AddressThrottle(SimpleRateThrottle):
    """Counts requests per client address. The cache holds an HMAC instead of the address."""

    def get_cache_key(self, request: Request, view: "APIView") -> str:
        address_hmac = salted_hmac("throttle", self.get_ident(request), algorithm="sha256")
        return f"throttle:{self.scope}:{address_hmac.hexdigest()}"


class CreationThrottle(AddressThrottle):
    """Limits new gardens and cards together."""

    scope = "creation"


class RequestThrottle(AddressThrottle):
    """Limits all other API requests together."""

    scope = "request"
