"""Renders every failure as `{"code": ..., "detail": ...}`."""

from typing import Any

from django.core.exceptions import RequestDataTooBig
from django.http import HttpRequest, JsonResponse
from django.views.decorators.csrf import csrf_exempt
from rest_framework import exceptions

from sharing import errors


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> JsonResponse | None:
    """Return None for an unexpected exception, which Django logs and passes to handler500."""
    match exception:
        case errors.ApiError():
            return render_error(exception)
        case exceptions.ValidationError(detail=dict(field_errors)):
            return render_error(errors.InvalidRequestError(format_field_errors(field_errors)))
        case exceptions.ParseError():
            return render_error(errors.InvalidRequestError(exception.detail))
        case exceptions.UnsupportedMediaType():
            return render_error(
                errors.InvalidRequestError("Content-Type must be application/json.")
            )
        case exceptions.MethodNotAllowed():
            return render_error(errors.MethodNotAllowedError())
        case RequestDataTooBig():
            return render_error(errors.PayloadTooLargeError())
        case exceptions.Throttled():
            response = render_error(errors.ThrottledError())
            response["Retry-After"] = exception.wait or 1  # type: ignore[attr-defined]
            return response
        case _:
            return None


@csrf_exempt
def handle_unknown_route(request: HttpRequest) -> JsonResponse:
    return render_error(errors.NotFoundError())


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return render_error(errors.InvalidRequestError())


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return render_error(errors.ServerError())


def render_error(error: errors.ApiError) -> JsonResponse:
    body = {"code": error.default_code, "detail": error.detail}
    return JsonResponse(body, status=error.status_code)


def format_field_errors(field_errors: dict[str, Any]) -> str:
    return " ".join(f"{field_name}: {messages[0]}" for field_name, messages in field_errors.items())
