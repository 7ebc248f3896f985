"""Reads. They enforce expiry themselves, so no result depends on when the purge last ran."""

from collections.abc import Iterable
from datetime import datetime
from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from sharing.errors import GoneError, NotFoundError
from sharing.models import Garden, GardenTombstone, ShareCard, ShareCardTombstone


def get_garden(garden_id: UUID) -> Garden:
    return _get_unexpired_garden(Garden.objects.all(), garden_id)


def get_garden_without_ciphertext(garden_id: UUID) -> Garden:
    return _get_unexpired_garden(Garden.objects.defer("ciphertext"), garden_id)


def lock_garden(garden_id: UUID) -> Garden:
    """Return the garden, and block its other writers until the current transaction ends."""
    return _get_unexpired_garden(Garden.objects.defer("ciphertext").select_for_update(), garden_id)


def list_responses(garden: Garden) -> Iterable[tuple[UUID, Any, Any, datetime]]:
    """Return tuples, which cost less to build than model instances."""
    responses = garden.responses.order_by("created_at")
    return responses.values_list("id", "ciphertext", "nonce", "created_at")


def get_card(card_id: UUID) -> ShareCard:
    try:
        card = ShareCard.objects.get(id=card_id)
    except ShareCard.DoesNotExist:
        if ShareCardTombstone.objects.filter(id=card_id).exists():
            raise GoneError from None
        raise NotFoundError(f"No card has id {card_id}.") from None
    if card.expires_at <= timezone.now():
        raise GoneError
    return card


def _get_unexpired_garden(gardens: QuerySet[Garden], garden_id: UUID) -> Garden:
    try:
        garden = gardens.get(id=garden_id)
    except Garden.DoesNotExist:
        if GardenTombstone.objects.filter(id=garden_id).exists():
            raise GoneError from None
        raise NotFoundError(f"No garden has id {garden_id}.") from None
    if garden.expires_at <= timezone.now():
        raise GoneError
    return garden
