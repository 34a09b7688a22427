import asyncio
import tracemalloc
from uuid import uuid4

import pytest

from dev.server_process import wait_until
from tests.briefcase.support import MEGABYTE, list_stored_paths

BOUNDARY = "file-boundary"
MULTIPART_HEADERS = {"Content-Type": f"multipart/form-data; boundary={BOUNDARY}"}
CHUNK = bytes(64 * 1024)


def generate_multipart_body(file_id, size_bytes):
    yield (
        f'--{BOUNDARY}\r\nContent-Disposition: form-data; name="id"\r\n\r\n{file_id}\r\n'
        f'--{BOUNDARY}\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n'
    ).encode()
    for _ in range(size_bytes // len(CHUNK)):
        yield CHUNK
    yield f"\r\n--{BOUNDARY}--\r\n".encode()


def call_app(app, account, method, path, body_chunks=()):
    """Return the status and the response size. TestClient would buffer both bodies itself."""
    headers = {**MULTIPART_HEADERS, "Authorization": f"Bearer {account.token}"}
    scope = {
        "type": "http",
        "asgi": {"spec_version": "2.4"},
        "method": method,
        "path": path,
        "query_string": b"",
        "headers": [(name.lower().encode(), value.encode()) for name, value in headers.items()],
    }
    chunks = iter(body_chunks)
    statuses, body_sizes = [], []

    async def receive():
        chunk = next(chunks, b"")
        return {"type": "http.request", "body": chunk, "more_body": chunk != b""}

    async def send(message):
        statuses.append(message.get("status"))
        body_sizes.append(len(message.get("body", b"")))

    asyncio.run(app(scope, receive, send))
    return statuses[0], sum(body_sizes)


def upload_stream(app, account, file_id, size_bytes):
    body = generate_multipart_body(file_id, size_bytes)
    return call_app(app, account, "POST", "/briefcase", body)[0]


@pytest.fixture
def get_peak_bytes(app, account):
    # The first request imports modules and fills caches.
    upload_stream(app, account, uuid4(), len(CHUNK))
    tracemalloc.start()
    yield lambda: tracemalloc.get_traced_memory()[1]
    tracemalloc.stop()


def test_upload_of_25_mb_is_not_held_in_memory(app, account, get_peak_bytes):
    assert upload_stream(app, account, uuid4(), 25 * MEGABYTE) == 200
    assert get_peak_bytes() < 5 * MEGABYTE


def test_download_of_25_mb_is_not_held_in_memory(app, account, get_peak_bytes):
    file_id = uuid4()
    upload_stream(app, account, file_id, 25 * MEGABYTE)
    tracemalloc.reset_peak()

    assert call_app(app, account, "GET", f"/briefcase/{file_id}/content") == (200, 26_214_400)
    assert get_peak_bytes() < 5 * MEGABYTE


def test_oversized_stream_is_refused_before_its_end(app, account):
    body = generate_multipart_body(uuid4(), 100 * MEGABYTE)

    status, _ = call_app(app, account, "POST", "/briefcase", body)

    assert status == 413
    assert sum(map(len, body)) > 74 * MEGABYTE


def test_interrupted_upload_leaves_nothing_behind(settings, server, account):

    def generate_interrupted_body():
        *chunks, _closing_boundary = generate_multipart_body(uuid4(), 5 * MEGABYTE)
        yield from chunks
        raise ConnectionAbortedError

    with server.create_client(account.token) as client, pytest.raises(ConnectionAbortedError):
        client.post("/briefcase", content=generate_interrupted_body(), headers=MULTIPART_HEADERS)
    wait_until(lambda: "/briefcase" in server.log_path.read_text())

    assert list_stored_paths(settings) == []
    assert account.list_records("briefcaseFiles") == []
