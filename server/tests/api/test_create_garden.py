import uuid
from datetime import UTC, datetime

import pytest

from tests.support.builders import build_garden_payload, generate_base64
from tests.support.clients import get_error

MEBIBYTE = 1024 * 1024


@pytest.fixture(autouse=True)
def freeze_clock(time_machine):
    time_machine.move_to(datetime(2027, 6, 1, tzinfo=UTC), tick=False)


def test_returns_the_garden(api_client):
    payload = build_garden_payload()

    response = api_client.post("/gardens", payload)

    assert response.status_code == 201
    assert response.json() == {**payload, "id": response.json()["id"], "isFull": False}


def test_assigns_a_random_id(api_client):
    response = api_client.post("/gardens", build_garden_payload())

    assert uuid.UUID(response.json()["id"]).version == 4


def test_ignores_an_id_in_the_body(api_client, garden):
    response = api_client.post("/gardens", build_garden_payload(id=str(garden.id)))

    assert response.json()["id"] != str(garden.id)


@pytest.mark.parametrize("garden_type", ["note", "list", "datepick", "vote"])
def test_accepts_each_type(api_client, garden_type):
    response = api_client.post("/gardens", build_garden_payload(type=garden_type))

    assert response.json()["type"] == garden_type


@pytest.mark.parametrize(
    "expires_at",
    ["2027-07-16T00:00:00.000Z", "2027-07-16T09:00:00+09:00", "2027-07-15T14:00:00-10:00"],
)
def test_accepts_exactly_45_days_in_any_time_zone(api_client, expires_at):
    response = api_client.post("/gardens", build_garden_payload(expiresAt=expires_at))

    assert response.json()["expiresAt"] == "2027-07-16T00:00:00Z"


def test_accepts_1_mib_of_ciphertext(api_client):
    payload = build_garden_payload(ciphertext=generate_base64(MEBIBYTE))

    assert api_client.post("/gardens", payload).status_code == 201


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        pytest.param("type", "quiz", id="unknown type"),
        pytest.param("type", "\ud800", id="lone surrogate"),
        pytest.param("capacity", 10, id="numeric capacity"),
        pytest.param("capacity", None, id="null"),
        pytest.param("expiresAt", "2027-07-16T00:00:01Z", id="45 days and 1 second"),
        pytest.param("expiresAt", "2027-06-01T00:00:00Z", id="now"),
        pytest.param("expiresAt", "2027-06-08T00:00:00", id="no offset"),
        pytest.param("expiresAt", "2027-06-08", id="date only"),
        pytest.param("expiresAt", "9999-12-31T23:59:59-10:00", id="datetime overflow"),
        pytest.param("expiresAt", 1812412800, id="Unix seconds"),
        pytest.param("creatorPublicKey", generate_base64(31), id="short key"),
        pytest.param("creatorPublicKey", generate_base64(33), id="long key"),
        pytest.param("nonce", generate_base64(23), id="short nonce"),
        pytest.param("nonce", generate_base64(25), id="long nonce"),
        pytest.param("ciphertext", "", id="empty ciphertext"),
        pytest.param("ciphertext", generate_base64(MEBIBYTE + 1), id="long ciphertext"),
        pytest.param("ciphertext", "-_-_", id="URL-safe base64"),
        pytest.param("ciphertext", "AAA", id="unpadded base64"),
        pytest.param("ciphertext", "にわ", id="non-ASCII base64"),
        pytest.param("ciphertext", 1234, id="numeric base64"),
    ],
)
def test_rejects_an_invalid_field_by_name(api_client, field_name, value):
    response = api_client.post("/gardens", build_garden_payload(**{field_name: value}))

    assert get_error(response) == (400, "invalid_request")
    assert response.json()["detail"].startswith(f"{field_name}: ")


@pytest.mark.parametrize("field_name", list(build_garden_payload()))
def test_requires_each_field(api_client, field_name):
    payload = build_garden_payload()
    del payload[field_name]

    response = api_client.post("/gardens", payload)

    assert response.json()["detail"] == f"{field_name}: This field is required."
