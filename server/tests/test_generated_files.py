import pytest
from django.core.management import call_command

from tests.support.processes import SERVER_DIRECTORY


def test_openapi_file_matches_the_code(tmp_path):
    generated_path = tmp_path / "openapi.yaml"

    call_command("spectacular", "--validate", "--fail-on-warn", "--file", generated_path)

    assert (SERVER_DIRECTORY / "openapi.yaml").read_text() == generated_path.read_text()


@pytest.mark.django_db
def test_migrations_match_the_models(capsys):
    call_command("makemigrations", "--dry-run")

    assert capsys.readouterr().out == "No changes detected\n"
