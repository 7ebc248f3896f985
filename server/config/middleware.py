import gc
from collections.abc import Callable

from django.http import HttpRequest, HttpResponse

RequestHandler = Callable[[HttpRequest], HttpResponse]

BODY_BYTES_PER_COLLECTION = 8 * 1024 * 1024


def disable_caching(get_response: RequestHandler) -> RequestHandler:
    """Keep ciphertext from outliving its deletion in a proxy's or a phone's HTTP cache."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        response = get_response(request)
        response["Cache-Control"] = "no-store"
        return response

    return handle_request


def collect_garbage_by_volume(get_response: RequestHandler) -> RequestHandler:
    """Bound the memory that the bodies of finished requests hold.

    Django REST framework's requests, responses and serializers form reference cycles, and Python
    schedules cycle collection by object count, not by size. Left to that schedule, 1 MiB bodies
    take a worker to about 400 MB.
    """
    byte_count = 0

    def handle_request(request: HttpRequest) -> HttpResponse:
        nonlocal byte_count
        response = get_response(request)
        byte_count += int(request.META.get("CONTENT_LENGTH") or 0) + len(response.content)
        if byte_count >= BODY_BYTES_PER_COLLECTION:
            byte_count = 0
            gc.collect()
        return response

    return handle_request
