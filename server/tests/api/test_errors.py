import json
from unittest.mock import Mock

import pytest
from django.db import connection

from tests.support.builders import build_card_payload
from tests.support.clients import ApiClient, get_error

MAX_BODY_BYTE_LENGTH = 1536 * 1024


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b'{"type":', id="truncated"),
        pytest.param(b"\xff\xfe", id="invalid UTF-8"),
        pytest.param(b"null", id="null"),
        pytest.param(b"[]", id="array"),
        pytest.param(b'{"type": NaN}', id="NaN"),
        pytest.param(b'{"type": ' + b"9" * 100_000 + b"}", id="100,000 digits"),
        pytest.param(b'{"type": ["vote"]}', id="nested array"),
        pytest.param(b"[" * 20_000, id="20,000 nested arrays"),
        pytest.param(b'{"a":' * 20_000, id="20,000 nested objects"),
    ],
)
def test_malformed_body_returns_400(api_client, body):
    assert get_error(api_client.send("POST", "/gardens", body)) == (400, "invalid_request")


def test_other_content_type_returns_400(api_client):
    response = api_client.post("/cards", json.dumps(build_card_payload()), "text/plain")

    assert get_error(response) == (400, "invalid_request")


def test_charset_parameter_is_ignored(api_client):
    body = json.dumps(build_card_payload())

    response = api_client.generic("POST", "/cards", body, "application/json; charset=punycode")

    assert response.status_code == 201


def test_body_at_the_size_limit_is_accepted(api_client):
    body = json.dumps(build_card_payload()).ljust(MAX_BODY_BYTE_LENGTH)

    assert api_client.send("POST", "/cards", body).status_code == 201


def test_body_over_the_size_limit_returns_413(api_client):
    body = json.dumps(build_card_payload()).ljust(MAX_BODY_BYTE_LENGTH + 1)

    assert get_error(api_client.send("POST", "/cards", body)) == (413, "payload_too_large")


@pytest.mark.parametrize("path", ["/", "/gardens/", "/gardens/123", "/cards/123", "/admin"])
def test_unknown_path_returns_404(settings, path):
    settings.DEBUG = True

    response = ApiClient(enforce_csrf_checks=True).post(path)

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("method", ["GET", "PUT", "OPTIONS"])
def test_unsupported_method_returns_405(api_client, method):
    assert get_error(api_client.send(method, "/gardens")) == (405, "method_not_allowed")


def test_accept_header_is_ignored(api_client):
    assert api_client.get("/health", headers={"Accept": "text/html"}).json() == {"status": "ok"}


def test_unknown_host_returns_400(api_client, settings):
    settings.ALLOWED_HOSTS = ["memoniwa.example"]

    assert get_error(api_client.get("/health")) == (400, "invalid_request")


def test_unexpected_exception_returns_500(api_client, garden):
    api_client.raise_request_exception = False

    with connection.execute_wrapper(Mock(side_effect=RuntimeError)):
        response = api_client.get(f"/gardens/{garden.id}")

    assert get_error(response) == (500, "server_error")
