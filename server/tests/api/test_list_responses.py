from sharing.serializers import GardenResponseSerializer
from tests.support.builders import create_response, create_responses, encode_base64, format_instant


def test_returns_each_response_in_full(api_client, garden):
    stored_response = create_response(garden)

    response = api_client.send_signed("GET", f"/gardens/{garden.id}/responses")

    assert response.json() == [
        {
            "id": str(stored_response.id),
            "ciphertext": encode_base64(stored_response.ciphertext),
            "nonce": encode_base64(stored_response.nonce),
            "createdAt": format_instant(stored_response.created_at),
        }
    ]


def test_matches_the_serializer_that_documents_it(api_client, garden):
    stored_responses = create_responses(garden, 2)

    response = api_client.send_signed("GET", f"/gardens/{garden.id}/responses")

    assert response.json() == GardenResponseSerializer(stored_responses, many=True).data


def test_lists_the_oldest_response_first(api_client, garden):
    expected_ids = [str(stored_response.id) for stored_response in create_responses(garden, 10)]

    response = api_client.send_signed("GET", f"/gardens/{garden.id}/responses")

    assert [entry["id"] for entry in response.json()] == expected_ids


def test_omits_the_responses_of_other_gardens(api_client, garden, full_garden):
    response = api_client.send_signed("GET", f"/gardens/{garden.id}/responses")

    assert (response.status_code, response.json()) == (200, [])


def test_requires_a_signature_for_head(api_client, garden):
    assert api_client.head(f"/gardens/{garden.id}/responses").status_code == 403
