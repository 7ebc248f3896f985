"""The API's errors. Each `default_detail` is also the error's description in openapi.yaml."""

from rest_framework.exceptions import APIException


class ApiError(APIException):
    """An error whose `default_code` is part of the API contract."""


class InvalidRequestError(ApiError):
    status_code = 400
    default_code = "invalid_request"
    default_detail = "The request is malformed or a field is invalid."


class InvalidSignatureError(ApiError):
    status_code = 403
    default_code = "invalid_signature"
    default_detail = "X-Timestamp and X-Signature must sign this request with the creator's key."


class TimestampOutOfRangeError(ApiError):
    status_code = 403
    default_code = "timestamp_out_of_range"
    default_detail = "X-Timestamp must be within 300 seconds of the Date response header."


class NotFoundError(ApiError):
    status_code = 404
    default_code = "not_found"
    default_detail = "No resource exists at this path."


class MethodNotAllowedError(ApiError):
    status_code = 405
    default_code = "method_not_allowed"
    default_detail = "The method must be one of those in the Allow response header."


class GardenFullError(ApiError):
    status_code = 409
    default_code = "garden_full"
    default_detail = "The garden holds as many responses as its capacity allows."


class GoneError(ApiError):
    status_code = 410
    default_code = "gone"
    default_detail = "The garden or card has expired or was deleted."


class PayloadTooLargeError(ApiError):
    status_code = 413
    default_code = "payload_too_large"
    default_detail = "The request body must be at most 1.5 MiB."


class ThrottledError(ApiError):
    status_code = 429
    default_code = "throttled"
    default_detail = "The client address has exceeded its request rate."


class ServerError(ApiError):
    status_code = 500
    default_code = "server_error"
    default_detail = "The server failed to process the request."


class DatabaseUnavailableError(ApiError):
    status_code = 503
    default_code = "database_unavailable"
    default_detail = "The database does not respond."


ERROR_CODES = [error_class.default_code for error_class in ApiError.__subclasses__()]
