import tracemalloc

from tests.support.builders import create_card

MEBIBYTE = 1024 * 1024


def test_large_responses_do_not_accumulate_in_memory(api_client):
    card = create_card(ciphertext=bytes(MEBIBYTE))

    tracemalloc.start()
    for _ in range(40):
        api_client.get(f"/cards/{card.id}")
    _, peak_byte_count = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert peak_byte_count < 40 * MEBIBYTE
