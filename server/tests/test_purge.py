import sqlite3
from contextlib import closing

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from sharing import purge, services
from sharing.models import Garden, GardenResponse, PendingCompaction, ShareCard
from sharing.tasks import purge_expired_data
from tests.support.builders import create_card, create_garden, create_response
from tests.support.database import requires_sqlite

# VACUUM cannot run inside the transaction that wraps an ordinary test.
pytestmark = pytest.mark.django_db(transaction=True)


def test_deletes_expired_rows_past_one_batch(monkeypatch):
    monkeypatch.setattr(purge, "BATCH_SIZE", 2)
    for _ in range(5):
        create_response(create_garden(expires_at=timezone.now()))
        create_card(expires_at=timezone.now())

    purge_expired_data()

    assert [model.objects.count() for model in (Garden, GardenResponse, ShareCard)] == [0, 0, 0]


def test_keeps_unexpired_rows():
    create_response(create_garden())
    create_card()

    purge_expired_data()

    assert [model.objects.count() for model in (Garden, GardenResponse, ShareCard)] == [1, 1, 1]


@requires_sqlite
def test_compacts_once_per_deletion(garden):
    services.delete_garden(garden_id=garden.id)

    with CaptureQueriesContext(connection) as queries:
        purge_expired_data()
        purge_expired_data()

    assert [query["sql"] for query in queries].count("VACUUM") == 1


@requires_sqlite
def test_compaction_stays_pending_while_a_reader_blocks_the_checkpoint(garden):
    with closing(sqlite3.connect(connection.settings_dict["NAME"])) as reader, closing(connection):
        reader.execute("BEGIN")
        reader.execute("SELECT id FROM sharing_garden").fetchall()
        connection.cursor().execute("PRAGMA busy_timeout=0")
        services.delete_garden(garden_id=garden.id)

        purge_expired_data()

    assert PendingCompaction.objects.exists()
