import uuid

from sharing.models import Garden, GardenResponse
from tests.support.clients import get_error


def test_removes_the_garden_and_its_responses(api_client, full_garden):
    response = api_client.send_signed("DELETE", f"/gardens/{full_garden.id}")

    assert response.status_code == 204
    assert not Garden.objects.exists()
    assert not GardenResponse.objects.exists()


def test_keeps_the_responses_of_other_gardens(api_client, garden, full_garden):
    api_client.send_signed("DELETE", f"/gardens/{garden.id}")

    assert full_garden.responses.count() == 10


def test_returns_404_for_an_unknown_id(api_client):
    response = api_client.send_signed("DELETE", f"/gardens/{uuid.uuid4()}")

    assert get_error(response) == (404, "not_found")
