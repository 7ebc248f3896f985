import pytest
from django.core.cache import cache
from django.db import connection

from tests.support.builders import create_garden, create_responses
from tests.support.clients import ApiClient


@pytest.fixture(scope="session")
def django_db_modify_db_settings(tmp_path_factory):
    """Put the SQLite test database in a file, which other processes can open."""
    if connection.vendor == "sqlite":
        database_path = tmp_path_factory.mktemp("database") / "test.sqlite3"
        connection.settings_dict["TEST"]["NAME"] = str(database_path)


@pytest.fixture
def api_client(db):
    cache.clear()  # Resets the throttles.
    return ApiClient()


@pytest.fixture
def garden(db):
    return create_garden()


@pytest.fixture
def full_garden(db):
    garden = create_garden(capacity="small")
    create_responses(garden, 10)
    return garden
