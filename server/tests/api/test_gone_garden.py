"""Every garden route returns 410 once the garden has expired or was deleted."""

import uuid

import pytest

from sharing.purge import delete_expired_rows
from tests.support.builders import build_response_payload
from tests.support.clients import get_error

pytestmark = pytest.mark.parametrize(
    ("method", "path_suffix", "payload"),
    [
        pytest.param("GET", "", None, id="get garden"),
        pytest.param("PATCH", "", {"capacity": "large"}, id="enlarge garden"),
        pytest.param("DELETE", "", None, id="delete garden"),
        pytest.param("POST", "/responses", build_response_payload(), id="save response"),
        pytest.param("GET", "/responses", None, id="list responses"),
        pytest.param("DELETE", f"/responses/{uuid.uuid4()}", None, id="delete response"),
    ],
)


def test_returns_410_at_expiry(api_client, garden, time_machine, method, path_suffix, payload):
    time_machine.move_to(garden.expires_at, tick=False)

    response = api_client.send_signed(method, f"/gardens/{garden.id}{path_suffix}", payload)

    assert get_error(response) == (410, "gone")


def test_returns_410_after_the_purge(
    api_client, garden, time_machine, method, path_suffix, payload
):
    time_machine.move_to(garden.expires_at, tick=False)
    delete_expired_rows()

    response = api_client.send_signed(method, f"/gardens/{garden.id}{path_suffix}", payload)

    assert get_error(response) == (410, "gone")


def test_returns_410_after_deletion(api_client, garden, method, path_suffix, payload):
    api_client.send_signed("DELETE", f"/gardens/{garden.id}")

    response = api_client.send_signed(method, f"/gardens/{garden.id}{path_suffix}", payload)

    assert get_error(response) == (410, "gone")
