"""Writes. Each change to an existing garden or its responses holds that garden's lock."""

from datetime import datetime
from uuid import UUID

from django.db import IntegrityError, transaction
from django.utils import timezone

from sharing.errors import GardenFullError, InvalidRequestError, NotFoundError
from sharing.models import (
    MAX_LIFETIME,
    MAX_RESPONSE_COUNTS,
    Garden,
    GardenResponse,
    GardenTombstone,
    PendingCompaction,
    ShareCard,
)
from sharing.selectors import lock_garden

FOREIGN_RESPONSE_MESSAGE = "id: Belongs to a response in another garden."


def create_garden(
    *,
    type: str,
    capacity: str,
    expires_at: datetime,
    creator_public_key: bytes,
    ciphertext: bytes,
    nonce: bytes,
) -> Garden:
    return Garden.objects.create(
        type=type,
        capacity=capacity,
        expires_at=expires_at,
        creator_public_key=creator_public_key,
        ciphertext=ciphertext,
        nonce=nonce,
    )


@transaction.atomic
def enlarge_garden(*, garden_id: UUID, capacity: str) -> None:
    garden = lock_garden(garden_id)
    if MAX_RESPONSE_COUNTS[capacity] < MAX_RESPONSE_COUNTS[garden.capacity]:
        raise InvalidRequestError(f"capacity: Must be at least {garden.capacity}, got {capacity}.")
    garden.capacity = capacity
    garden.save(update_fields=["capacity"])


@transaction.atomic
def delete_garden(*, garden_id: UUID) -> None:
    lock_garden(garden_id).delete()
    GardenTombstone.objects.create(id=garden_id)
    PendingCompaction.objects.create()


@transaction.atomic
def save_response(
    *, garden_id: UUID, id: UUID, ciphertext: bytes, nonce: bytes
) -> tuple[GardenResponse, bool]:
    """Create or replace the response with this `id`. Return it and whether it was created."""
    garden = lock_garden(garden_id)
    try:
        response = GardenResponse.objects.get(id=id)
    except GardenResponse.DoesNotExist:
        return _create_response(garden=garden, id=id, ciphertext=ciphertext, nonce=nonce), True

    if response.garden_id != garden.id:
        raise InvalidRequestError(FOREIGN_RESPONSE_MESSAGE)
    response.ciphertext = ciphertext
    response.nonce = nonce
    response.save(update_fields=["ciphertext", "nonce"])
    PendingCompaction.objects.create()
    return response, False


@transaction.atomic
def delete_response(*, garden_id: UUID, response_id: UUID) -> None:
    deleted_count, _ = lock_garden(garden_id).responses.filter(id=response_id).delete()
    if deleted_count == 0:
        raise NotFoundError(f"The garden has no response with id {response_id}.")
    PendingCompaction.objects.create()


def create_card(*, ciphertext: bytes, nonce: bytes) -> ShareCard:
    return ShareCard.objects.create(
        ciphertext=ciphertext, nonce=nonce, expires_at=timezone.now() + MAX_LIFETIME
    )


def _create_response(
    *, garden: Garden, id: UUID, ciphertext: bytes, nonce: bytes
) -> GardenResponse:
    if garden.is_full():
        raise GardenFullError
    try:
        return garden.responses.create(id=id, ciphertext=ciphertext, nonce=nonce)
    except IntegrityError:
        # The lock covers one garden, so a request to another can insert the same id first.
        raise InvalidRequestError(FOREIGN_RESPONSE_MESSAGE) from None
