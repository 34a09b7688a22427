import io
import json
import tracemalloc
import zlib
from zipfile import ZipFile

import pytest
from hypothesis import given
from hypothesis import strategies as st
from sqlalchemy import event

from tests.imports.parsers import TODAY
from tests.support import workbooks
from tests.support.imports import build_vcard, import_crm, upload_file
from warmlist.api import ROUTERS
from warmlist.auth.large_bodies import UploadRoute
from warmlist.calendars import ics_lines
from warmlist.core.json_stream import JsonReader
from warmlist.imports import payloads
from warmlist.imports.input_schemas import StoredImportRequest
from warmlist.imports.inputs import open_input
from warmlist.imports.parsing import folded_lines, table_layout, workbook
from warmlist.imports.parsing.vcard_lines import compact_vcard_file

JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats(allow_nan=False) | st.text(),
    lambda values: st.lists(values) | st.dictionaries(st.text(), values),
    max_leaves=5,
)


def repeat_item(template, item, count):
    return (template % ",".join([item] * count)).encode()


def post_json(account, path, content):
    return account.client.post(path, content=content, headers={"Content-Type": "application/json"})


def measure_peak_megabytes(action):
    """Return the result of `action`, and the most memory that Python allocated during it."""
    tracemalloc.start()
    try:
        return action(), tracemalloc.get_traced_memory()[1] / 1e6
    finally:
        tracemalloc.stop()


@pytest.mark.parametrize(
    ("path", "template", "item", "expected_code"),
    [
        ("/imports/phone", '{"contacts":[%s]}', "{}", "too_many_rows"),
        ("/imports/phone", '{"contacts":[{"addresses":[%s]}]}', "{}", "payload_too_large"),
        ("/imports/phone", '{"unknown":[%s]}', "{}", "payload_too_large"),
        ("/imports/phone", "{%s}", '"a":1', "payload_too_large"),
        ("/imports/crm_csv", '{"rows":[%s]}', "[]", "too_many_rows"),
        ("/imports/crm_csv/preview", '{"rows":[%s]}', "[]", "too_many_rows"),
        ("/imports/network", '{"messages":[%s]}', "{}", "validation_failed"),
        ("/imports/calendar", '{"events":[%s]}', "{}", "validation_failed"),
        ("/sync", '{"edits":[%s]}', "{}", "payload_too_large"),
    ],
)
def test_body_of_two_million_items_is_refused_before_it_is_parsed(
    account, monkeypatch, path, template, item, expected_code
):
    monkeypatch.setattr(table_layout, "MAX_LINE_COUNT", 50_000)
    content = repeat_item(template, item, 2_000_000)

    response, megabytes = measure_peak_megabytes(lambda: post_json(account, path, content))

    assert response.json()["code"] == expected_code
    assert megabytes < 50


def test_wide_preview_does_not_hold_its_cells_as_objects(account):
    rows = [["Name", *(f"Column {index}" for index in range(1999))], *[["ab"] * 2000] * 250]
    content = json.dumps({"rows": rows}).encode()

    response, megabytes = measure_peak_megabytes(
        lambda: post_json(account, "/imports/crm_csv/preview", content)
    )

    assert response.json()["dataRowCount"] == 250
    assert megabytes < 25


def test_vcard_of_endless_lines_is_refused(account):
    content = b"BEGIN:VCARD\n" + b"TEL:1\n" * 100_001

    response = upload_file(account, "/imports/addressbook/file/preview", content)

    assert (response.json()["code"], response.json()["details"]) == (
        "not_vcard",
        {"limit": 100_000},
    )


def test_vcard_file_of_too_many_lines_is_refused_before_it_is_read(account):
    response = upload_file(account, "/imports/addressbook/file", b"\n" * 2_500_001)

    assert response.json()["details"] == {"limit": 2_500_000}


def test_workbook_that_repeats_a_long_shared_string_is_refused(account, monkeypatch):
    monkeypatch.setattr(workbook, "MAX_MEMORY_BYTE_COUNT", 50_000_000)
    monkeypatch.setattr(
        workbooks, "build_cell", lambda name, _: f'<c r="{name}" t="s"><v>0</v></c>'
    )
    file = io.BytesIO(workbooks.build_workbook(People=[[0] * 20] * 100))
    with ZipFile(file, "a") as archive:
        archive.writestr("xl/sharedStrings.xml", f"<sst><si><t>{'x' * 32_000}</t></si></sst>")

    response = upload_file(account, "/imports/crm_csv/file/preview", file.getvalue())

    assert response.json()["code"] == "workbook_too_large"


def test_calendar_of_endless_lines_is_refused(account, monkeypatch):
    monkeypatch.setattr(ics_lines, "MAX_LINE_COUNT", 10)

    response = upload_file(
        account, "/imports/calendar/file", b"BEGIN:VCALENDAR\n" + b"UID:1\n" * 10
    )

    assert response.json()["code"] == "too_many_events"


def test_chunks_cut_no_folded_line(monkeypatch):
    monkeypatch.setattr(folded_lines, "CHUNK_BYTES", 1)

    chunks = compact_vcard_file(b"BEGIN:VCARD\nPHOTO:ab\n cd\nFN:Ann\n  Lee\nEND:VCARD")

    assert b"".join(chunks) == b"BEGIN:VCARD\nPHOTO:omitted\nFN:Ann\n  Lee\nEND:VCARD"


@given(items=st.lists(JSON_VALUES, max_size=5), indent=st.sampled_from([None, 1]))
def test_reader_equals_the_json_module_wherever_a_chunk_ends(items, indent):
    content = json.dumps({"items": items}, indent=indent, ensure_ascii=False).encode()
    reader = JsonReader((bytes([byte]) for byte in content), None)

    document = {key: [item for item, _ in reader.read_items()] for key in reader.read_keys()}

    assert document == {"items": items}


@pytest.mark.parametrize(
    "content", [b"", b"[]", b'{"rows":[["a"],]}', b'{"rows":[["a"]', b"{} x", b"{1:2}", b"\xff"]
)
def test_malformed_json_is_refused(account, content):
    response = post_json(account, "/imports/crm_csv", content)

    assert response.json()["details"] == {"fields": {"body": "must be a JSON object"}}


def test_invalid_item_is_named_by_its_index(account):
    response = post_json(account, "/imports/crm_csv", b'{"rows":[["Name"],[1]]}')

    assert list(response.json()["details"]["fields"]) == ["body.rows.1.0"]


def test_stored_request_keeps_an_unpaired_surrogate():
    request = StoredImportRequest.read_request([rb'{"rows":[["Zo\ud83d"],[]],"tier":"warm"}'])

    stored_request = StoredImportRequest.decompress(request.compress())

    assert (list(stored_request.rows), stored_request.tier) == ([["Zo\ud83d"], []], "warm")


def test_large_payload_is_stored_over_a_connection_that_is_then_closed(account, monkeypatch):
    monkeypatch.setattr(payloads, "MAX_POOLED_BYTE_COUNT", 0)
    closed_connections = []
    engine = account.client.app.state.context.engine
    event.listen(engine, "close_detached", closed_connections.append)

    summary = import_crm(account, "Name", "Ann Lee")

    assert (summary["createdCount"], len(closed_connections)) == (1, 1)


def test_vcard_request_that_version_0_1_queued_is_read():
    content = zlib.compress(json.dumps({"vcard_text": build_vcard("FN:Zoë")}).encode())

    import_input = open_input("addressbook", StoredImportRequest.decompress(content), "US", TODAY)

    assert [row.name for row in import_input.parse().rows] == ["Zoë"]


def test_every_route_with_a_large_body_is_guarded():
    routes = [route for router in ROUTERS for route in router.routes]
    large_routes = [route for route in routes if getattr(route, "max_body_size", None)]

    assert len(large_routes) > 5
    assert [route.name for route in large_routes if not isinstance(route, UploadRoute)] == []
