"""Removes expired rows, and then the deleted bytes that remain in SQLite's files."""

import logging

from django.db import connection, transaction
from django.utils import timezone

from sharing.models import (
    Garden,
    GardenTombstone,
    PendingCompaction,
    ShareCard,
    ShareCardTombstone,
)

logger = logging.getLogger(__name__)

# Rows per transaction. It bounds how long the purge holds SQLite's write lock at a time.
BATCH_SIZE = 100


def delete_expired_rows() -> None:
    while garden_count := _delete_expired_garden_batch():
        logger.info("Purged expired gardens: %d", garden_count)
    while card_count := _delete_expired_card_batch():
        logger.info("Purged expired cards: %d", card_count)


def compact_database() -> None:
    """Rewrite the SQLite files if ciphertext was deleted since the last compaction.

    PostgreSQL's autovacuum reclaims deleted rows, so there this only clears the markers.
    """
    last_marker = PendingCompaction.objects.order_by("id").last()
    if last_marker is None:
        return

    if connection.vendor == "sqlite":
        with connection.cursor() as cursor:
            # secure_delete alone leaves fragments in the database file and whole pages in the WAL.
            cursor.execute("VACUUM")
            cursor.execute("PRAGMA wal_checkpoint(TRUNCATE)")
            is_busy, _, _ = cursor.fetchone()
        if is_busy:
            logger.warning("wal_checkpoint(TRUNCATE) reported busy; the next purge retries it.")
            return

    PendingCompaction.objects.filter(id__lte=last_marker.id).delete()


@transaction.atomic
def _delete_expired_garden_batch() -> int:
    expired_gardens = Garden.objects.filter(expires_at__lte=timezone.now()).select_for_update()
    garden_ids = list(expired_gardens.values_list("id", flat=True)[:BATCH_SIZE])
    if garden_ids:
        # delete() loads the gardens in order to cascade; only("id") leaves their ciphertext out.
        Garden.objects.filter(id__in=garden_ids).only("id").delete()
        GardenTombstone.objects.bulk_create(GardenTombstone(id=id) for id in garden_ids)
        PendingCompaction.objects.create()
    return len(garden_ids)


@transaction.atomic
def _delete_expired_card_batch() -> int:
    expired_cards = ShareCard.objects.filter(expires_at__lte=timezone.now()).select_for_update()
    card_ids = list(expired_cards.values_list("id", flat=True)[:BATCH_SIZE])
    if card_ids:
        ShareCard.objects.filter(id__in=card_ids).delete()
        ShareCardTombstone.objects.bulk_create(ShareCardTombstone(id=id) for id in card_ids)
        PendingCompaction.objects.create()
    return len(card_ids)
