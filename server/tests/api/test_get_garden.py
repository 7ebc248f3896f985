import uuid

from tests.support.builders import build_garden_payload, create_responses
from tests.support.clients import get_error


def test_returns_what_was_created(api_client):
    created_garden = api_client.post("/gardens", build_garden_payload()).json()

    response = api_client.get(f"/gardens/{created_garden['id']}")

    assert (response.status_code, response.json()) == (200, created_garden)


def test_does_not_reveal_the_response_count(api_client, garden):
    body_without_responses = api_client.get(f"/gardens/{garden.id}").json()
    create_responses(garden, 9)

    assert api_client.get(f"/gardens/{garden.id}").json() == body_without_responses


def test_reports_a_full_garden(api_client, full_garden):
    assert api_client.get(f"/gardens/{full_garden.id}").json()["isFull"] is True


def test_forbids_caching(api_client, garden):
    assert api_client.get(f"/gardens/{garden.id}")["Cache-Control"] == "no-store"


def test_returns_404_for_an_unknown_id(api_client):
    assert get_error(api_client.get(f"/gardens/{uuid.uuid4()}")) == (404, "not_found")
