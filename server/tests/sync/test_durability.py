from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress

import requests

from tests.support.database import read_tables
from tests.support.processes import kill_process_group, wait_until
from tests.support.records import build_pain_entry

BATCH_SIZE = 50
MAX_BATCHES_PER_WRITER = 500
WRITER_COUNT = 4


def test_kill_during_pushes_keeps_acknowledged_batches_and_no_partial_one(
    app, device, start_server
):
    server = start_server()
    acknowledged_ids = set()

    def push_until_disconnected():
        with suppress(requests.ConnectionError, requests.exceptions.ChunkedEncodingError):
            for _ in range(MAX_BATCHES_PER_WRITER):
                batch = {"painEntries": [build_pain_entry() for _ in range(BATCH_SIZE)]}
                response = requests.post(f"{server.url}/sync", json=batch, headers=device.headers)
                acknowledged_ids.update(result["id"] for result in response.json()["results"])

    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        for _ in range(WRITER_COUNT):
            executor.submit(push_until_disconnected)
        wait_until(lambda: len(acknowledged_ids) >= 10 * BATCH_SIZE)
        kill_process_group(server.process)

    stored_ids = {row.id for row in read_tables(app)["pain_entries"]}
    assert acknowledged_ids <= stored_ids
    assert len(stored_ids) % BATCH_SIZE == 0
