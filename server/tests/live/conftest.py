"""These tests run real processes, with production settings, on the test database."""

import os
from urllib.parse import urlsplit

import pytest
from django.db import connection

from tests.support.processes import build_production_environment, start_gunicorn


@pytest.fixture(autouse=True)
def commit_test_data(transactional_db):
    """Make the rows that a test creates visible to other processes."""


@pytest.fixture(scope="session")
def environment(django_db_setup):
    database_name = connection.settings_dict["NAME"]
    if connection.vendor == "sqlite":
        database_url = f"sqlite:///{database_name}"
    else:
        url = urlsplit(os.environ["DATABASE_URL"])
        database_url = f"{url.scheme}://{url.netloc}/{database_name}?{url.query}"
    return build_production_environment(
        DATABASE_URL=database_url, THROTTLE_CREATION_RATE="", THROTTLE_REQUEST_RATE=""
    )


@pytest.fixture(scope="module")
def gunicorn(environment, tmp_path_factory):
    with start_gunicorn(environment, tmp_path_factory.mktemp("gunicorn") / "output.log") as server:
        yield server
