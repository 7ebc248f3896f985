"""gunicorn keeps its connections open here, so SQLite never removes the WAL by itself."""

import os

import pytest
from django.utils import timezone

from sharing.models import Garden, GardenResponse, ShareCard
from sharing.tasks import purge_expired_data
from tests.support.builders import (
    build_response_payload,
    create_card,
    create_garden,
    create_response,
    sign_request,
)
from tests.support.clients import get_error
from tests.support.database import count_stored_fragments, requires_sqlite
from tests.support.processes import start_module


def run_scheduled_purge(environment, directory):
    """Run a Celery worker and beat until the worker has completed beat's task once."""
    environment = environment | {
        "CELERY_BROKER_URL": f"sqla+sqlite:///{directory / 'broker.sqlite3'}",
        "PURGE_INTERVAL_SECONDS": "1",
    }
    worker_arguments = ["celery", "--app", "config", "worker", "--loglevel", "INFO"]
    beat_arguments = ["celery", "--app", "config", "beat"]
    with start_module(worker_arguments, environment, directory / "worker.log") as worker:
        worker.wait_for_log(" ready.")
        with start_module(beat_arguments, environment, directory / "beat.log"):
            worker.wait_for_log(" succeeded in ")


def test_worker_and_beat_purge_an_expired_garden(gunicorn, environment, tmp_path):
    garden = create_garden(expires_at=timezone.now())
    create_response(garden)
    create_card(expires_at=timezone.now())

    run_scheduled_purge(environment, tmp_path)

    assert [model.objects.count() for model in (Garden, GardenResponse, ShareCard)] == [0, 0, 0]
    assert get_error(gunicorn.send("GET", f"/gardens/{garden.id}")) == (410, "gone")


@requires_sqlite
@pytest.mark.usefixtures("gunicorn")
def test_worker_and_beat_erase_expired_bytes(environment, tmp_path):
    garden = create_garden(expires_at=timezone.now(), ciphertext=os.urandom(10_000))
    response = create_response(garden)
    card = create_card(expires_at=timezone.now())
    values = [garden.ciphertext, garden.nonce, response.ciphertext, card.ciphertext]
    assert all(count_stored_fragments(value) > 0 for value in values)

    run_scheduled_purge(environment, tmp_path)

    assert count_stored_fragments(*values) == 0


@requires_sqlite
@pytest.mark.parametrize(
    "path_suffix", ["", "/responses/{response_id}"], ids=["garden", "response"]
)
def test_purge_erases_deleted_bytes(gunicorn, garden, path_suffix):
    response = create_response(garden)
    path = f"/gardens/{garden.id}{path_suffix.format(response_id=response.id)}"
    gunicorn.send("DELETE", path, sign_request("DELETE", path))
    assert count_stored_fragments(response.ciphertext) > 0

    purge_expired_data()

    assert count_stored_fragments(response.ciphertext) == 0


@requires_sqlite
def test_purge_erases_replaced_bytes(gunicorn, garden):
    response = create_response(garden)
    payload = build_response_payload(id=str(response.id))
    gunicorn.send("POST", f"/gardens/{garden.id}/responses", json=payload)
    assert count_stored_fragments(response.ciphertext) > 0

    purge_expired_data()

    assert count_stored_fragments(response.ciphertext) == 0
