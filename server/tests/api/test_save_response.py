import uuid

import pytest

from tests.support.builders import (
    build_response_payload,
    create_garden,
    create_response,
    create_responses,
    encode_base64,
    format_instant,
    generate_base64,
)
from tests.support.clients import get_error


def test_returns_201_and_the_new_response(api_client, garden):
    payload = build_response_payload()

    response = api_client.post(f"/gardens/{garden.id}/responses", payload)

    created_at = format_instant(garden.responses.get().created_at)
    assert (response.status_code, response.json()) == (201, {**payload, "createdAt": created_at})


def test_counts_a_retry_once(api_client, garden):
    payload = build_response_payload()
    api_client.post(f"/gardens/{garden.id}/responses", payload)

    response = api_client.post(f"/gardens/{garden.id}/responses", payload)

    assert response.status_code == 200
    assert garden.responses.count() == 1


def test_replaces_a_response_in_a_full_garden(api_client, full_garden):
    response_id = full_garden.responses.first().id
    payload = build_response_payload(
        id=str(response_id), ciphertext=encode_base64(b"changed"), nonce=encode_base64(bytes(24))
    )

    response = api_client.post(f"/gardens/{full_garden.id}/responses", payload)

    stored_response = full_garden.responses.get(id=response_id)
    assert response.status_code == 200
    assert (stored_response.ciphertext, stored_response.nonce) == (b"changed", bytes(24))


@pytest.mark.parametrize(("capacity", "limit"), [("small", 10), ("medium", 40), ("large", 100)])
def test_returns_409_only_past_the_capacity(api_client, capacity, limit):
    garden = create_garden(capacity=capacity)
    create_responses(garden, limit - 1)
    path = f"/gardens/{garden.id}/responses"

    assert api_client.post(path, build_response_payload()).status_code == 201
    assert get_error(api_client.post(path, build_response_payload())) == (409, "garden_full")


def test_rejects_an_id_from_another_garden(api_client, garden):
    foreign_response = create_response(create_garden(), ciphertext=b"original")
    payload = build_response_payload(id=str(foreign_response.id))

    response = api_client.post(f"/gardens/{garden.id}/responses", payload)

    foreign_response.refresh_from_db()
    assert get_error(response) == (400, "invalid_request")
    assert foreign_response.ciphertext == b"original"


@pytest.mark.parametrize(
    "response_id",
    [None, 7, True, "", "0F8FAD5B-D9CB-469F-A165-70867728950E", "0f8fad5bd9cb469fa16570867728950e"],
)
def test_rejects_an_id_that_is_no_canonical_uuid(api_client, garden, response_id):
    payload = build_response_payload(id=response_id)

    response = api_client.post(f"/gardens/{garden.id}/responses", payload)

    assert get_error(response) == (400, "invalid_request")


@pytest.mark.parametrize(("byte_count", "expected_status"), [(16384, 201), (16385, 400)])
def test_limits_ciphertext_to_16_kib(api_client, garden, byte_count, expected_status):
    payload = build_response_payload(ciphertext=generate_base64(byte_count))

    response = api_client.post(f"/gardens/{garden.id}/responses", payload)

    assert response.status_code == expected_status


def test_returns_404_for_an_unknown_garden(api_client):
    response = api_client.post(f"/gardens/{uuid.uuid4()}/responses", build_response_payload())

    assert get_error(response) == (404, "not_found")
