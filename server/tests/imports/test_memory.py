"""An import holds the current batch, and neither its whole input nor the user's whole account."""

from tests.imports.parsers import parse_cards
from tests.support.calls import record_results
from tests.support.imports import (
    build_network_rows,
    build_vcard,
    complete_import,
    complete_import_action,
    import_crm,
    import_network,
    list_contacts,
)
from warmlist.core import packed_lists
from warmlist.core.packed_lists import PackedList
from warmlist.duplicates import scan
from warmlist.imports import payloads, row_list, runner
from warmlist.imports.history import undo_values
from warmlist.imports.merging import batch
from warmlist.imports.parsing import folded_lines


def test_import_loads_only_the_contacts_that_its_rows_find(account, monkeypatch):
    complete_import(account, "network", rows=build_network_rows(30))
    loaded_lists = record_results(monkeypatch, batch, "load_states")

    import_network(account, "Ann,Lee7,linkedin.com/in/ann7,,,,", "Bo,Ek,linkedin.com/in/bo,,,,")

    assert [[contact.name for contact in contacts] for contacts in loaded_lists] == [["Ann Lee7"]]


def test_row_joins_a_contact_that_an_earlier_batch_created_and_changed(account, monkeypatch):
    monkeypatch.setattr(runner, "BATCH_SIZE", 1)

    import_crm(
        account,
        "Name,Email,Phone,Notes",
        "Ann Lee,ann@example.com,,First",
        "Ann Lee,ann@example.com,202-555-0101,Second",
        "Ann Lee,,202-555-0101,Third",
    )

    assert [contact["about"] for contact in list_contacts(account)] == ["First\nSecond\nThird"]


def test_batch_ends_at_its_limit_of_notes(account, monkeypatch):
    monkeypatch.setattr(row_list, "MAX_PAGE_ABOUT_LENGTH", 8)
    batches = record_results(monkeypatch, runner, "_slice_batch")

    import_crm(account, "Name,Notes", "Ann Lee,Golf", "Bo Ek,Jazz", "Cy Ott,Wine")

    assert [len(rows) for rows in batches] == [2, 1, 0]


def test_undo_reverts_every_contact_with_one_a_query(account, monkeypatch):
    monkeypatch.setattr(undo_values, "CONTACTS_PER_QUERY", 1)
    import_crm(account, "Email", "ann@example.com", "bo@example.com")
    summary = import_crm(account, "Email,Notes", "ann@example.com,Golf", "bo@example.com,Jazz")

    complete_import_action(account, summary, "undo")

    assert [contact["about"] for contact in list_contacts(account)] == [None, None]


def test_rows_on_disk_are_imported_whole_in_batches_that_split_a_page(account, monkeypatch):
    monkeypatch.setattr(row_list, "MAX_PAGE_ROW_COUNT", 3)
    monkeypatch.setattr(runner, "BATCH_SIZE", 2)
    lines = (f"Ann Lee{index},Note {index},2026-01-05" for index in range(7))

    summary = import_crm(account, "Name,Notes,Last Contacted", *lines)

    assert (summary["createdCount"], summary["touchCount"]) == (7, 7)
    assert [contact["about"] for contact in list_contacts(account)] == [
        f"Note {index}" for index in range(7)
    ]


def test_group_card_tags_the_rows_on_disk(monkeypatch):
    monkeypatch.setattr(row_list, "MAX_PAGE_ROW_COUNT", 1)
    cards = [build_vcard(f"FN:Ann Lee{index}", f"UID:{index}") for index in range(3)]
    group = build_vcard("FN:Golf", "KIND:group", "MEMBER:0", "MEMBER:2")

    rows = parse_cards("".join([*cards, group])).rows

    assert [row.tags for row in rows] == [("Golf",), (), ("Golf",)]


def test_payload_is_read_in_slices(account, monkeypatch):
    monkeypatch.setattr(payloads, "SLICE_BYTE_COUNT", 7)

    summary = complete_import(account, "network", rows=build_network_rows(20))

    assert summary["createdCount"] == 20


def test_packed_list_on_disk_is_read_and_extended_in_any_order(monkeypatch):
    monkeypatch.setattr(packed_lists, "MAX_MEMORY_BYTE_COUNT", 4)
    items = PackedList()
    items.append_json(b'"Ann"')
    items.append_json(b'"Bo"')

    first_item = items[0]
    items.append_json(b'"Cy"')

    assert (first_item, list(items)) == ("Ann", ["Ann", "Bo", "Cy"])
    assert b"".join(items.iterate_json(3)) == b'"Ann","Bo","Cy"'


def test_chunks_keep_the_soft_line_breaks_of_a_windows_file(monkeypatch):
    monkeypatch.setattr(folded_lines, "CHUNK_BYTES", 1)
    card = build_vcard("FN;ENCODING=QUOTED-PRINTABLE:Zo=C3=", "=AB L=", "ee", version="2.1")

    assert [row.name for row in parse_cards(card * 2).rows] == ["Zoë Lee", "Zoë Lee"]


def test_scan_finds_every_pair_with_one_group_a_query(account, monkeypatch):
    monkeypatch.setattr(scan, "GROUPS_PER_QUERY", 1)
    for name in ("Ann Lee", "Bo Ek") * 2:
        account.create_contact(name=name, company="Acme")
    for name in ("Cy Ott", "Di Orr"):
        account.create_contact(name=name, phone="+12025550101")

    account.client.post("/duplicates/scan")

    reasons = sorted(pair["reason"] for pair in account.list_records("duplicatePairs"))
    assert reasons == ["same_name_and_company", "same_name_and_company", "same_phone"]
