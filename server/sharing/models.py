import uuid
from datetime import timedelta

from django.db import models

MAX_LIFETIME = timedelta(days=45)
NONCE_BYTE_LENGTH = 24
PUBLIC_KEY_BYTE_LENGTH = 32
MAX_CONTENT_BYTE_LENGTH = 1024 * 1024
MAX_RESPONSE_BYTE_LENGTH = 16 * 1024


class GardenType(models.TextChoices):
    NOTE = "note"
    LIST = "list"
    DATEPICK = "datepick"
    VOTE = "vote"


class GardenCapacity(models.TextChoices):
    SMALL = "small"
    MEDIUM = "medium"
    LARGE = "large"


MAX_RESPONSE_COUNTS: dict[str, int] = {
    GardenCapacity.SMALL: 10,
    GardenCapacity.MEDIUM: 40,
    GardenCapacity.LARGE: 100,
}


class Garden(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    type = models.CharField(max_length=16, choices=GardenType)
    capacity = models.CharField(max_length=16, choices=GardenCapacity)
    expires_at = models.DateTimeField(db_index=True)
    creator_public_key = models.BinaryField(max_length=PUBLIC_KEY_BYTE_LENGTH)
    nonce = models.BinaryField(max_length=NONCE_BYTE_LENGTH)
    ciphertext = models.BinaryField(max_length=MAX_CONTENT_BYTE_LENGTH)

    class Meta:
        constraints = (
            models.CheckConstraint(
                name="garden_type_is_valid", condition=models.Q(type__in=GardenType.values)
            ),
            models.CheckConstraint(
                name="garden_capacity_is_valid",
                condition=models.Q(capacity__in=GardenCapacity.values),
            ),
        )

    def is_full(self) -> bool:
        return self.responses.count() >= MAX_RESPONSE_COUNTS[self.capacity]


class GardenResponse(models.Model):
    # The invitee's phone generates the id, so that a retry replaces instead of duplicating.
    id = models.UUIDField(primary_key=True)
    garden = models.ForeignKey(
        Garden, on_delete=models.CASCADE, related_name="responses", db_index=False
    )
    created_at = models.DateTimeField(auto_now_add=True)
    nonce = models.BinaryField(max_length=NONCE_BYTE_LENGTH)
    ciphertext = models.BinaryField(max_length=MAX_RESPONSE_BYTE_LENGTH)

    class Meta:
        indexes = (models.Index(name="response_garden_order", fields=["garden", "created_at"]),)


class ShareCard(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    expires_at = models.DateTimeField(db_index=True)
    nonce = models.BinaryField(max_length=NONCE_BYTE_LENGTH)
    ciphertext = models.BinaryField(max_length=MAX_CONTENT_BYTE_LENGTH)


class GardenTombstone(models.Model):
    """The id of a deleted garden, which distinguishes 410 from 404."""

    id = models.UUIDField(primary_key=True)


class ShareCardTombstone(models.Model):
    """The id of a purged share card, which distinguishes 410 from 404."""

    id = models.UUIDField(primary_key=True)


class PendingCompaction(models.Model):
    """Marks that deleted ciphertext may remain in the database files.

    A row is inserted in the transaction that deletes or replaces ciphertext, so the compaction
    still happens after a crash.
    """
