from collections.abc import Callable

from django.http import HttpRequest, HttpResponse

RequestHandler = Callable[[HttpRequest], HttpResponse]


def disable_caching(get_response: RequestHandler) -> RequestHandler:
    """Keep ciphertext from outliving its deletion in a proxy's or a phone's HTTP cache."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        response = get_response(request)
        response["Cache-Control"] = "no-store"
        return response

    return handle_request
