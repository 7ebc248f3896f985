import pytest
from django.db import connection

from tests.support.database import requires_sqlite
from tests.support.processes import build_production_environment, run_management_command

PREVIEW_ORIGIN = "http://localhost:8081"


def test_default_settings_pass_the_deployment_check():
    result = run_management_command(["check", "--deploy"], build_production_environment())

    assert "no issues (0 silenced)" in result.stdout, result.stderr


def test_default_settings_require_a_secret_key():
    environment = build_production_environment()
    del environment["SECRET_KEY"]

    result = run_management_command(["check"], environment)

    assert result.returncode == 1
    assert "Set the SECRET_KEY environment variable" in result.stderr


@requires_sqlite
@pytest.mark.django_db
def test_sqlite_syncs_each_commit_to_disk():
    synchronous_full = 2

    with connection.cursor() as cursor:
        assert cursor.execute("PRAGMA synchronous").fetchone() == (synchronous_full,)


@pytest.mark.parametrize("host", ["192.168.1.20:8000", "laptop.local:8000"])
def test_development_accepts_a_lan_host(api_client, host):
    assert api_client.get("/health", headers={"Host": host}).status_code == 200


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [(PREVIEW_ORIGIN, True), ("http://127.0.0.1:49152", True), ("http://localhost.example", False)],
)
def test_development_allows_only_loopback_origins(api_client, origin, is_allowed):
    response = api_client.get("/health", headers={"Origin": origin})

    assert response.has_header("Access-Control-Allow-Origin") is is_allowed


def test_development_allows_the_signature_headers(api_client):
    headers = {"Origin": PREVIEW_ORIGIN, "Access-Control-Request-Method": "DELETE"}

    response = api_client.options("/gardens", headers=headers)

    assert "X-Signature, X-Timestamp" in response["Access-Control-Allow-Headers"]


def test_development_exposes_date_and_retry_after(api_client):
    response = api_client.get("/health", headers={"Origin": PREVIEW_ORIGIN})

    assert response["Access-Control-Expose-Headers"] == "Date, Retry-After"
