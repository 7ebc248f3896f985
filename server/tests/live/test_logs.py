import uuid

import pytest

from tests.support.builders import build_response_payload

LINK_KEY = "7Zb1bGi7XqzqR7zqH8vP4JkLmN2pQrStUvWxYz3AbCdE"


@pytest.mark.parametrize(
    ("method", "path_template"),
    [
        ("GET", "/g/{id}%23{key}"),
        ("GET", "/c/{id}%2523{key}"),
        ("GET", "/g/{id}?fbclid=x%23{key}"),
        ("GET", "/g/{id}/{key}"),
        ("GET", "/g/{id}{key}"),
        ("GET", "/G/{id}%20{key}"),
        ("GET", "/gardens/{id}%23{key}"),
        ("POST", "/g/{id}%20{key}"),
        ("OPTIONS", "/g/{id}%23{key}"),
    ],
)
def test_log_has_the_id_of_a_link_but_not_its_key(gunicorn, method, path_template):
    link_id = uuid.uuid4()

    gunicorn.send(method, path_template.format(id=link_id, key=LINK_KEY))

    gunicorn.processes.wait_for_log(f"{link_id} HTTP/1.1")
    assert LINK_KEY not in gunicorn.processes.read_log()


def test_log_has_no_body(gunicorn, garden):
    payload = build_response_payload()

    gunicorn.send("POST", f"/gardens/{garden.id}/responses", json=payload)

    gunicorn.processes.wait_for_log(f'/gardens/{garden.id}/responses HTTP/1.1" 201')
    assert not any(value in gunicorn.processes.read_log() for value in payload.values())
