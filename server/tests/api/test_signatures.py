"""Each case runs against each signed route."""

import time
from typing import NamedTuple

import pytest
from nacl.signing import SigningKey

from tests.support.builders import create_garden, create_response, generate_base64, sign_request
from tests.support.clients import get_error


class ApiRequest(NamedTuple):
    method: str
    path: str
    body: bytes = b""


@pytest.fixture(
    params=[
        ApiRequest("PATCH", "/gardens/{garden_id}", b'{"capacity": "large"}'),
        ApiRequest("DELETE", "/gardens/{garden_id}"),
        ApiRequest("GET", "/gardens/{garden_id}/responses"),
        ApiRequest("DELETE", "/gardens/{garden_id}/responses/{response_id}"),
    ],
    ids=lambda template: f"{template.method} {template.path}",
)
def api_request(request, garden):
    path = request.param.path.format(garden_id=garden.id, response_id=create_response(garden).id)
    return request.param._replace(path=path)


@pytest.mark.parametrize("skew_seconds", [-300, 0, 300])
def test_accepts_a_timestamp_within_300_seconds(
    api_client, api_request, time_machine, skew_seconds
):
    time_machine.move_to(time.time(), tick=False)
    headers = sign_request(*api_request, timestamp=int(time.time()) + skew_seconds)

    assert api_client.send(*api_request, headers).status_code in (200, 204)


@pytest.mark.parametrize("skew_seconds", [-301, 301])
def test_rejects_a_stale_or_future_timestamp(api_client, api_request, time_machine, skew_seconds):
    time_machine.move_to(time.time(), tick=False)
    headers = sign_request(*api_request, timestamp=int(time.time()) + skew_seconds)

    assert get_error(api_client.send(*api_request, headers)) == (403, "timestamp_out_of_range")


@pytest.mark.parametrize("header_name", ["X-Timestamp", "X-Signature"])
def test_rejects_a_missing_header(api_client, api_request, header_name):
    headers = sign_request(*api_request)
    del headers[header_name]

    assert get_error(api_client.send(*api_request, headers)) == (403, "invalid_signature")


def test_rejects_a_foreign_key(api_client, api_request):
    headers = sign_request(*api_request, signing_key=SigningKey.generate())

    assert get_error(api_client.send(*api_request, headers)) == (403, "invalid_signature")


def test_rejects_a_signature_for_another_path(api_client, api_request, garden):
    other_path = api_request.path.replace(str(garden.id), str(create_garden().id))
    headers = sign_request(*api_request._replace(path=other_path))

    assert get_error(api_client.send(*api_request, headers)) == (403, "invalid_signature")


def test_rejects_a_signature_for_another_method(api_client, api_request):
    headers = sign_request(*api_request._replace(method="POST"))

    assert get_error(api_client.send(*api_request, headers)) == (403, "invalid_signature")


def test_rejects_a_signature_for_another_body(api_client, api_request):
    headers = sign_request(*api_request._replace(body=b'{"capacity": "medium"}'))

    assert get_error(api_client.send(*api_request, headers)) == (403, "invalid_signature")


def test_rejects_a_signature_for_another_timestamp(api_client, api_request):
    headers = sign_request(*api_request, timestamp=1) | {"X-Timestamp": str(int(time.time()))}

    assert get_error(api_client.send(*api_request, headers)) == (403, "invalid_signature")


@pytest.mark.parametrize(
    "malformed_header",
    [
        pytest.param({"X-Signature": "é!"}, id="signature not base64"),
        pytest.param({"X-Signature": generate_base64(63)}, id="short signature"),
        pytest.param({"X-Timestamp": "now"}, id="timestamp not numeric"),
        pytest.param({"X-Timestamp": "9" * 5000}, id="5000-digit timestamp"),
    ],
)
def test_rejects_a_malformed_header(api_client, api_request, malformed_header):
    headers = sign_request(*api_request) | malformed_header

    assert get_error(api_client.send(*api_request, headers)) == (403, "invalid_signature")


def test_an_unsigned_request_changes_nothing(api_client, api_request, garden):
    api_client.send(*api_request)

    garden.refresh_from_db()
    assert (garden.capacity, garden.responses.count()) == ("small", 1)
