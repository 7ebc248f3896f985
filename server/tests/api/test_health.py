from unittest.mock import Mock

from django.db import OperationalError, connection

from tests.support.clients import get_error


def test_returns_200_when_the_database_answers(api_client):
    response = api_client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


def test_returns_503_when_the_query_fails(api_client):
    with connection.execute_wrapper(Mock(side_effect=OperationalError)):
        response = api_client.get("/health")

    assert get_error(response) == (503, "database_unavailable")
