APPLE_PATH = "/.well-known/apple-app-site-association"
ANDROID_PATH = "/.well-known/assetlinks.json"


def test_apple_file_claims_both_link_paths(client, settings):
    settings.APPLE_TEAM_ID = "ABCDE12345"

    assert client.get(APPLE_PATH).json()["applinks"]["details"] == [
        {"appIDs": ["ABCDE12345.app.memoniwa"], "components": [{"/": "/g/*"}, {"/": "/c/*"}]}
    ]


def test_apple_file_claims_nothing_without_a_team_id(client):
    assert client.get(APPLE_PATH).json() == {"applinks": {"details": []}}


def test_android_file_lists_the_certificates(client, settings):
    settings.ANDROID_CERTIFICATE_FINGERPRINTS = ["AA:BB", "CC:DD"]

    assert client.get(ANDROID_PATH).json() == [
        {
            "relation": ["delegate_permission/common.handle_all_urls"],
            "target": {
                "namespace": "android_app",
                "package_name": "app.memoniwa",
                "sha256_cert_fingerprints": ["AA:BB", "CC:DD"],
            },
        }
    ]


def test_android_file_claims_nothing_without_certificates(client):
    assert client.get(ANDROID_PATH).json() == []
