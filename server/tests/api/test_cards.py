import uuid
from datetime import UTC, datetime

import pytest

from sharing.purge import delete_expired_rows
from tests.support.builders import build_card_payload, create_card, generate_base64
from tests.support.clients import get_error


def test_create_returns_an_expiry_45_days_ahead(api_client, time_machine):
    time_machine.move_to(datetime(2027, 6, 1, tzinfo=UTC), tick=False)

    response = api_client.post("/cards", build_card_payload(expiresAt="2099-01-01T00:00:00Z"))

    assert response.status_code == 201
    assert response.json() == {"id": response.json()["id"], "expiresAt": "2027-07-16T00:00:00Z"}


@pytest.mark.parametrize(("byte_count", "expected_status"), [(2**20, 201), (2**20 + 1, 400)])
def test_create_limits_ciphertext_to_1_mib(api_client, byte_count, expected_status):
    payload = build_card_payload(ciphertext=generate_base64(byte_count))

    assert api_client.post("/cards", payload).status_code == expected_status


def test_create_rejects_a_short_nonce(api_client):
    response = api_client.post("/cards", build_card_payload(nonce=generate_base64(12)))

    assert response.json()["detail"] == "nonce: Must decode to exactly 24 bytes, got 12."


def test_get_returns_what_was_created(api_client):
    payload = build_card_payload()
    receipt = api_client.post("/cards", payload).json()

    response = api_client.get(f"/cards/{receipt['id']}")

    assert (response.status_code, response.json()) == (200, payload | receipt)


def test_get_returns_404_for_an_unknown_id(api_client):
    assert get_error(api_client.get(f"/cards/{uuid.uuid4()}")) == (404, "not_found")


def test_get_returns_410_at_expiry(api_client, time_machine):
    card = create_card()
    time_machine.move_to(card.expires_at, tick=False)

    assert get_error(api_client.get(f"/cards/{card.id}")) == (410, "gone")


def test_get_returns_410_after_the_purge(api_client, time_machine):
    card = create_card()
    time_machine.move_to(card.expires_at, tick=False)
    delete_expired_rows()

    assert get_error(api_client.get(f"/cards/{card.id}")) == (410, "gone")
