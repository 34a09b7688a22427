import asyncio
import threading

import pytest

from dev.server_process import wait_until
from tests.robustness.test_busy_account import create_async_client
from tests.support.imports import build_rows
from tests.support.workbooks import build_workbook
from warmlist.imports.parsing import workbook

ROWS = build_rows("Name", "Ann Lee")


class BlockedConversions:
    """Blocks the first `blocked_count` workbook conversions until `release` is called."""

    def __init__(self, convert_workbook):
        self.blocked_count = self.started_count = 0
        self._convert_workbook = convert_workbook
        self._release_event = threading.Event()
        self.release = self._release_event.set

    def convert_workbook(self, file, output):
        self.started_count += 1
        if self.started_count <= self.blocked_count:
            self._release_event.wait()
        self._convert_workbook(file, output)


@pytest.fixture
def conversions(monkeypatch):
    blocked_conversions = BlockedConversions(workbook._convert_workbook)
    monkeypatch.setattr(workbook, "_convert_workbook", blocked_conversions.convert_workbook)
    return blocked_conversions


def preview_workbook(client):
    return client.post("/imports/crm_csv/file/preview", files={"file": build_workbook(People=ROWS)})


async def send_beside_slow_workbooks(conversions, slow_clients, send_request):
    """Return the response to `send_request`, and how many conversions had started by then."""
    slow_requests = asyncio.gather(*map(preview_workbook, slow_clients))
    try:
        await asyncio.to_thread(
            wait_until, lambda: conversions.started_count >= conversions.blocked_count
        )
        return await asyncio.wait_for(send_request(), 60), conversions.started_count
    finally:
        conversions.release()
        await slow_requests


def test_workbooks_of_one_account_leave_a_parser_to_another(
    app, account, other_account, conversions
):
    client, other_client = (create_async_client(app, item) for item in (account, other_account))
    conversions.blocked_count = 1

    response, started_count = asyncio.run(
        send_beside_slow_workbooks(
            conversions, [client] * 3, lambda: preview_workbook(other_client)
        )
    )

    assert (response.status_code, started_count) == (200, 2)


def test_small_table_is_read_while_workbooks_occupy_every_parser(app, create_account, conversions):
    client, *slow_clients = (create_async_client(app, create_account()) for _ in range(3))
    conversions.blocked_count = 2

    response, _ = asyncio.run(
        send_beside_slow_workbooks(
            conversions,
            slow_clients,
            lambda: client.post("/imports/crm_csv/preview", json={"rows": ROWS}),
        )
    )

    assert response.status_code == 200
