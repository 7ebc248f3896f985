import pytest

from tests.support.clients import get_error


@pytest.mark.parametrize(
    ("body", "expected_error"),
    [
        pytest.param(b'{"nonce', (400, "invalid_request"), id="malformed"),
        pytest.param(b"[" * 1_000_000, (400, "invalid_request"), id="deeply nested"),
        pytest.param(b" " * 2_000_000, (413, "payload_too_large"), id="oversized"),
    ],
)
def test_invalid_body_returns_a_json_error(gunicorn, body, expected_error):
    response = gunicorn.send("POST", "/cards", {"Content-Type": "application/json"}, data=body)

    assert get_error(response) == expected_error


def test_oversized_body_is_refused_before_it_is_sent(gunicorn):
    headers = {"Content-Type": "application/json", "Content-Length": str(2**30)}

    assert get_error(gunicorn.send("POST", "/cards", headers)) == (413, "payload_too_large")


def test_plain_http_redirects_to_https(gunicorn):
    response = gunicorn.send("GET", "/g/", {"X-Forwarded-Proto": "http"}, allow_redirects=False)

    assert response.headers["Location"].startswith("https://")


def test_response_has_a_date_header(gunicorn):
    assert gunicorn.send("GET", "/health").headers["Date"].endswith(" GMT")


def test_production_allows_no_cross_origin_request(gunicorn):
    response = gunicorn.send("GET", "/health", {"Origin": "http://localhost:8081"})

    assert "Access-Control-Allow-Origin" not in response.headers
