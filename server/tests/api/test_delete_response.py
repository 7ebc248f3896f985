from tests.support.builders import build_response_payload, create_response, create_responses
from tests.support.clients import get_error


def test_removes_only_that_response(api_client, garden):
    deleted_response, remaining_response = create_responses(garden, 2)
    path = f"/gardens/{garden.id}/responses/{deleted_response.id}"

    assert api_client.send_signed("DELETE", path).status_code == 204
    assert garden.responses.get() == remaining_response


def test_frees_one_unit_of_capacity(api_client, full_garden):
    path = f"/gardens/{full_garden.id}/responses"
    api_client.send_signed("DELETE", f"{path}/{full_garden.responses.first().id}")

    status_codes = [api_client.post(path, build_response_payload()).status_code for _ in range(2)]

    assert status_codes == [201, 409]


def test_returns_404_for_a_deleted_response(api_client, garden):
    path = f"/gardens/{garden.id}/responses/{create_response(garden).id}"
    api_client.send_signed("DELETE", path)

    assert get_error(api_client.send_signed("DELETE", path)) == (404, "not_found")


def test_cannot_delete_a_response_of_another_garden(api_client, garden, full_garden):
    path = f"/gardens/{garden.id}/responses/{full_garden.responses.first().id}"

    assert get_error(api_client.send_signed("DELETE", path)) == (404, "not_found")
    assert full_garden.responses.count() == 10
