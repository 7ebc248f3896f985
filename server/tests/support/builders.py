"""Valid payloads, rows and signatures. A test overrides only the value that it is about."""

import base64
import os
import time
import uuid
from datetime import timedelta

from django.utils import timezone
from nacl.signing import SigningKey

from sharing.models import Garden, GardenResponse, ShareCard

CREATOR_KEY = SigningKey.generate()


def encode_base64(value):
    return base64.b64encode(value).decode()


def generate_base64(byte_count):
    return encode_base64(os.urandom(byte_count))


def format_instant(instant):
    return instant.isoformat().replace("+00:00", "Z")


def build_card_payload(**overrides):
    return {"ciphertext": generate_base64(64), "nonce": generate_base64(24), **overrides}


def build_response_payload(**overrides):
    return {"id": str(uuid.uuid4()), **build_card_payload(**overrides)}


def build_garden_payload(**overrides):
    return {
        "type": "vote",
        "capacity": "small",
        "expiresAt": format_instant(timezone.now() + timedelta(days=7)),
        "creatorPublicKey": encode_base64(bytes(CREATOR_KEY.verify_key)),
        **build_card_payload(**overrides),
    }


def create_garden(**overrides):
    defaults = {
        "type": "vote",
        "capacity": "small",
        "expires_at": timezone.now().replace(microsecond=0) + timedelta(days=7),
        "creator_public_key": bytes(CREATOR_KEY.verify_key),
        "ciphertext": os.urandom(64),
        "nonce": os.urandom(24),
    }
    return Garden.objects.create(**defaults | overrides)


def create_response(garden, **overrides):
    defaults = {"id": uuid.uuid4(), "ciphertext": os.urandom(64), "nonce": os.urandom(24)}
    return GardenResponse.objects.create(garden=garden, **defaults | overrides)


def create_responses(garden, response_count):
    return [create_response(garden) for _ in range(response_count)]


def create_card(**overrides):
    defaults = {
        "expires_at": timezone.now().replace(microsecond=0) + timedelta(days=45),
        "ciphertext": os.urandom(64),
        "nonce": os.urandom(24),
    }
    return ShareCard.objects.create(**defaults | overrides)


def sign_request(method, path, body=b"", *, timestamp=None, signing_key=CREATOR_KEY):
    """Return the signature headers."""
    timestamp = int(time.time()) if timestamp is None else timestamp
    signed_message = signing_key.sign(f"{method}\n{path}\n{timestamp}\n".encode() + body)
    return {"X-Timestamp": str(timestamp), "X-Signature": encode_base64(signed_message.signature)}
