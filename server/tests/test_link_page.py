import re

import pytest

from links.strings import STRINGS

LINK_ID = "0f8fad5b-d9cb-469f-a165-70867728950e"
LINK_KEY = "7Zb1bGi7XqzqR7zqH8vP4JkLmN2pQrStUvWxYz3AbCdE"


@pytest.mark.parametrize(
    ("prefix", "expected_title"), [("g", "invited to a garden"), ("c", "Someone sent you a note")]
)
def test_names_the_kind_of_link(client, prefix, expected_title):
    assert expected_title in client.get(f"/{prefix}/{LINK_ID}").text


@pytest.mark.parametrize(
    ("accept_language", "expected_label"),
    [
        ("en-US,ja;q=0.5", "Open in Memoniwa"),
        ("ja-JP,en;q=0.5", "メモにわで開く"),
        ("fr", "Open in Memoniwa"),
        ("", "Open in Memoniwa"),
    ],
)
def test_follows_accept_language(client, accept_language, expected_label):
    response = client.get(f"/g/{LINK_ID}", headers={"Accept-Language": accept_language})

    assert f">{expected_label}</a>" in response.text


def test_both_languages_have_the_same_strings():
    assert STRINGS["ja"].keys() == STRINGS["en"].keys()


@pytest.mark.parametrize("separator", ["%23", "?fbclid=x%23", "/"])
def test_does_not_echo_a_key_in_the_url(client, separator):
    response = client.get(f"/g/{LINK_ID}{separator}{LINK_KEY}")

    assert response.status_code == 200
    assert LINK_KEY not in response.text


def test_names_no_other_host_without_store_links(client):
    assert re.findall(r"https?://", client.get(f"/g/{LINK_ID}").text) == []


def test_forbids_external_resources_and_referrers(client):
    response = client.get(f"/g/{LINK_ID}")

    assert response["Content-Security-Policy"].startswith("default-src 'none';")
    assert response["Referrer-Policy"] == "no-referrer"


def test_allows_its_own_script(client):
    response = client.get(f"/g/{LINK_ID}")

    nonce = re.search(r'<script [^>]*nonce="(.+?)"', response.text)[1]
    assert f"script-src 'nonce-{nonce}';" in response["Content-Security-Policy"]


@pytest.mark.parametrize("setting_name", ["APP_STORE_URL", "PLAY_STORE_URL"])
def test_links_to_a_configured_store(client, settings, setting_name):
    setattr(settings, setting_name, "https://store.example/?id=1&hl=en")

    assert 'href="https://store.example/?id=1&amp;hl=en"' in client.get(f"/g/{LINK_ID}").text
