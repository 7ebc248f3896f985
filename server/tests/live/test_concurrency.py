from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from tests.support.builders import build_response_payload, create_garden, create_responses
from tests.support.processes import TIMEOUT_SECONDS


def post_concurrently(gunicorn, submissions):
    """Send each (garden, payload) pair from its own thread, and count the status codes."""
    barrier = Barrier(len(submissions), timeout=TIMEOUT_SECONDS)

    def post_response(submission):
        garden, payload = submission
        barrier.wait()
        return gunicorn.send("POST", f"/gardens/{garden.id}/responses", json=payload).status_code

    with ThreadPoolExecutor(len(submissions)) as executor:
        return Counter(executor.map(post_response, submissions))


def test_200_concurrent_responses_fill_a_small_garden_exactly(gunicorn, garden):
    submissions = [(garden, build_response_payload()) for _ in range(200)]

    assert post_concurrently(gunicorn, submissions) == {201: 10, 409: 190}
    assert garden.responses.count() == 10


def test_concurrent_retries_create_one_response(gunicorn, garden):
    submissions = [(garden, build_response_payload())] * 20

    assert post_concurrently(gunicorn, submissions) == {201: 1, 200: 19}


def test_one_id_sent_to_many_gardens_is_stored_once(gunicorn):
    payload = build_response_payload()
    submissions = [(create_garden(), payload) for _ in range(20)]

    assert post_concurrently(gunicorn, submissions) == {201: 1, 400: 19}


def test_one_response_takes_the_last_unit_of_capacity(gunicorn):
    # A garden fills once, so one round can pass without a lock by chance.
    for _ in range(15):
        garden = create_garden(capacity="small")
        create_responses(garden, 9)
        submissions = [(garden, build_response_payload()) for _ in range(8)]

        assert post_concurrently(gunicorn, submissions) == {201: 1, 409: 7}
