from collections import Counter

import pytest

from sharing.throttles import AddressThrottle
from tests.support.builders import build_card_payload, build_garden_payload
from tests.support.clients import get_error


@pytest.fixture(autouse=True)
def freeze_throttle_clock(monkeypatch):
    monkeypatch.setattr(AddressThrottle, "timer", lambda self: 0)


@pytest.fixture
def throttled_client(api_client, monkeypatch):
    """A client at 127.0.0.1 that has used up its creation rate."""
    monkeypatch.setitem(AddressThrottle.THROTTLE_RATES, "creation", "1/hour")
    api_client.post("/cards", build_card_payload())
    return api_client


def test_allows_120_creations_an_hour(api_client):
    responses = [api_client.post("/cards", build_card_payload()) for _ in range(121)]

    assert Counter(response.status_code for response in responses) == {201: 120, 429: 1}
    assert responses[-1]["Retry-After"] == "3600"


def test_allows_1200_other_requests_a_minute(api_client):
    responses = [api_client.get("/health") for _ in range(1201)]

    assert Counter(response.status_code for response in responses) == {200: 1200, 429: 1}
    assert responses[-1]["Retry-After"] == "60"


def test_gardens_and_cards_share_one_rate(throttled_client):
    response = throttled_client.post("/gardens", build_garden_payload())

    assert get_error(response) == (429, "throttled")


def test_creation_rate_does_not_limit_reads(throttled_client, garden):
    assert throttled_client.get(f"/gardens/{garden.id}").status_code == 200


def test_each_address_has_its_own_rate(throttled_client):
    response = throttled_client.post("/cards", build_card_payload(), REMOTE_ADDR="192.0.2.1")

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("proxy_count", "forwarded_for", "expected_status"),
    [
        pytest.param(0, "192.0.2.1", 429, id="forged without a proxy"),
        pytest.param(1, "192.0.2.1, 127.0.0.1", 429, id="forged behind a proxy"),
        pytest.param(1, "192.0.2.1", 201, id="set by the proxy"),
    ],
)
def test_trusts_forwarded_for_only_from_proxies(
    throttled_client, settings, proxy_count, forwarded_for, expected_status
):
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": proxy_count}
    headers = {"X-Forwarded-For": forwarded_for}

    response = throttled_client.post("/cards", build_card_payload(), headers=headers)

    assert response.status_code == expected_status
