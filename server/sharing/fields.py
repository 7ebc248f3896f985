"""Serializer fields that accept only the API's wire formats."""

import base64
from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from django.utils import timezone
from rest_framework import serializers


class Base64Field(serializers.Field[bytes, str, str, Any]):
    """Bytes as standard, padded base64, with limits on the decoded length."""

    def __init__(self, *, min_bytes: int = 1, max_bytes: int, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.min_bytes = min_bytes
        self.max_bytes = max_bytes

    def describe_length(self) -> str:
        if self.min_bytes == self.max_bytes:
            return f"exactly {self.max_bytes} bytes"
        return f"{self.min_bytes} to {self.max_bytes} bytes"

    def to_internal_value(self, data: str) -> bytes:
        try:
            value = base64.b64decode(data, validate=True)
        except (TypeError, ValueError):
            raise serializers.ValidationError("Must be a standard, padded base64 string.") from None
        if not self.min_bytes <= len(value) <= self.max_bytes:
            raise serializers.ValidationError(
                f"Must decode to {self.describe_length()}, got {len(value)}."
            )
        return value

    def to_representation(self, value: bytes) -> str:
        return base64.b64encode(value).decode("ascii")


class InstantField(serializers.DateTimeField):
    """An ISO 8601 date and time with an offset. Without one the instant is ambiguous."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(default_timezone=UTC, **kwargs)

    def enforce_timezone(self, value: datetime) -> datetime:
        if timezone.is_naive(value):
            raise serializers.ValidationError("Must end with Z or a UTC offset.")
        return super().enforce_timezone(value)


class CanonicalUUIDField(serializers.UUIDField):
    """A lowercase, hyphenated UUID.

    A response's id is part of its ciphertext's additional data. Normalizing another spelling
    would store a response that the creator cannot decrypt.
    """

    def to_internal_value(self, data: UUID | str | int) -> UUID:
        value = super().to_internal_value(data)
        if str(value) != data:
            raise serializers.ValidationError("Must be a lowercase, hyphenated UUID.")
        return value


class EnumField(serializers.ChoiceField):
    """A choice whose error lists the valid values instead of echoing unbounded input."""

    def to_internal_value(self, data: Any) -> str:
        if data not in self.choices:
            raise serializers.ValidationError(f"Must be one of {', '.join(self.choices)}.")
        return str(data)
