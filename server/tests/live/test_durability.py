from concurrent.futures import ThreadPoolExecutor
from threading import Event

import requests
from django.db import connection

from tests.support.builders import build_response_payload, create_garden, sign_request
from tests.support.processes import TIMEOUT_SECONDS, start_gunicorn

WRITER_COUNT = 16
ACKNOWLEDGEMENTS_BEFORE_KILL = 60


def kill_during_writes(server, paths):
    """Post to each path until SIGKILL ends the server. Return the acknowledged payloads."""
    acknowledged_payloads = []
    threshold_reached = Event()

    def post_until_disconnected(path):
        while True:
            payload = build_response_payload()
            try:
                response = server.send("POST", path, json=payload)
            except requests.RequestException:
                return
            if response.status_code == 201:
                acknowledged_payloads.append(payload)
            if len(acknowledged_payloads) >= ACKNOWLEDGEMENTS_BEFORE_KILL:
                threshold_reached.set()

    with ThreadPoolExecutor(len(paths)) as executor:
        executor.map(post_until_disconnected, paths)
        threshold_reached.wait(TIMEOUT_SECONDS)
        server.processes.kill()
    return acknowledged_payloads


def index_ciphertexts(entries):
    return {entry["id"]: entry["ciphertext"] for entry in entries}


def test_acknowledged_responses_survive_sigkill(environment, tmp_path):
    gardens = [create_garden(capacity="large") for _ in range(WRITER_COUNT)]
    paths = [f"/gardens/{garden.id}/responses" for garden in gardens]
    # With no surviving connection, the restarted server has to recover SQLite's WAL.
    connection.close()

    with start_gunicorn(environment, tmp_path / "killed.log") as server:
        acknowledged = index_ciphertexts(kill_during_writes(server, paths))
    with start_gunicorn(environment, tmp_path / "restarted.log") as server:
        stored = index_ciphertexts(
            entry
            for path in paths
            for entry in server.send("GET", path, sign_request("GET", path)).json()
        )

    assert len(acknowledged) >= ACKNOWLEDGEMENTS_BEFORE_KILL
    assert acknowledged.items() <= stored.items()
