"""Runs the CardDAV reader against Radicale."""

import pytest

from dev.connector_servers.radicale import build_vcard
from tests.connectors.builders import build_policy, build_read_request, get_names
from warmlist.connectors import carddav, https, readers
from warmlist.connectors.errors import ConnectorError

MAYA_CARD = build_vcard("Maya Chen", "maya@example.com", "TEL:(415) 555-2671", "ORG:Northwind")
OMAR_CARD = build_vcard("Omar Haddad", "omar@example.com")


def read_account(account, cursor=None, **credential_overrides):
    request = build_read_request(account.build_credentials(**credential_overrides), cursor)
    return readers.read_address_book(build_policy(), request)


def get_error_code(account):
    with pytest.raises(ConnectorError) as raised:
        read_account(account)
    return raised.value.code


def test_card_becomes_normalized_row(carddav_account):
    carddav_account.add_cards(MAYA_CARD)

    [row] = read_account(carddav_account).parsed_import.rows

    assert (row.name, row.emails, row.phones, row.company) == (
        "Maya Chen",
        ("maya@example.com",),
        ("+14155552671",),
        "Northwind",
    )


def test_card_gives_the_whole_person(carddav_account):
    lines = ("NICKNAME:Skip", "NOTE:Sails.", "ADR:;;1 Elm St;Boston;MA;;")
    carddav_account.add_cards(build_vcard("Maya Chen", "maya@example.com", *lines))

    [row] = read_account(carddav_account).parsed_import.rows

    assert (row.nickname, row.about, row.location) == ("Skip", "Sails.", "Boston, MA")


def test_group_card_becomes_a_tag(carddav_account):
    lines = ("X-ADDRESSBOOKSERVER-KIND:group", "X-ADDRESSBOOKSERVER-MEMBER:mailto:omar@example.com")
    carddav_account.add_cards(OMAR_CARD, build_vcard("Golf", "golf@example.com", *lines))

    [row] = read_account(carddav_account).parsed_import.rows

    assert row.tags == ("Golf",)


def test_discovery_finds_every_book(carddav_account):
    carddav_account.add_cards(MAYA_CARD, book_name="work")
    carddav_account.add_cards(OMAR_CARD, book_name="friends & family")

    assert get_names(read_account(carddav_account)) == ["Maya Chen", "Omar Haddad"]


def test_book_url_reads_only_that_book(carddav_account):
    carddav_account.add_cards(MAYA_CARD, book_name="work")
    carddav_account.add_cards(OMAR_CARD, book_name="friends")
    book_url = f"https://{carddav_account.server}/{carddav_account.username}/work/"

    assert get_names(read_account(carddav_account, server=book_url)) == ["Maya Chen"]


def test_unknown_path_falls_back_to_well_known_url(carddav_account):
    carddav_account.add_cards(MAYA_CARD)
    server = f"https://{carddav_account.server}/apps/contacts/"

    assert get_names(read_account(carddav_account, server=server)) == ["Maya Chen"]


def test_nextcloud_user_directory_is_skipped(carddav_account):
    carddav_account.add_cards(MAYA_CARD)
    carddav_account.add_cards(OMAR_CARD, book_name="z-server-generated--system")

    assert get_names(read_account(carddav_account)) == ["Maya Chen"]


def test_cards_are_read_across_batches(carddav_account, monkeypatch):
    monkeypatch.setattr(carddav, "MULTIGET_BATCH_SIZE", 1)
    carddav_account.add_cards(MAYA_CARD, OMAR_CARD)

    assert get_names(read_account(carddav_account)) == ["Maya Chen", "Omar Haddad"]


def test_cursor_skips_unchanged_book(carddav_account):
    carddav_account.add_cards(MAYA_CARD, book_name="work")
    carddav_account.add_cards(book_name="friends")
    cursor = read_account(carddav_account).cursor
    carddav_account.add_cards(OMAR_CARD, book_name="friends")

    assert get_names(read_account(carddav_account, cursor)) == ["Omar Haddad"]


def test_photo_does_not_count_towards_size_limit(carddav_account, monkeypatch):
    monkeypatch.setattr(readers, "MAX_IMPORT_BYTE_COUNT", 500)
    photo_line = "PHOTO;ENCODING=b;TYPE=JPEG:" + "QUJD" * 1000
    carddav_account.add_cards(build_vcard("Maya Chen", "maya@example.com", photo_line))

    assert get_names(read_account(carddav_account)) == ["Maya Chen"]


@pytest.mark.parametrize("limit_name", ["MAX_IMPORT_ROW_COUNT", "MAX_IMPORT_BYTE_COUNT"])
def test_account_over_limit_is_refused(carddav_account, monkeypatch, limit_name):
    monkeypatch.setattr(readers, limit_name, 1)
    carddav_account.add_cards(MAYA_CARD, OMAR_CARD)

    assert get_error_code(carddav_account) == "account_too_large"


def build_photo_card(name, photo_byte_count):
    photo_line = "PHOTO;ENCODING=b;TYPE=JPEG:" + "A" * photo_byte_count
    return build_vcard(name, f"{name}@example.com", photo_line)


def test_batch_of_photos_over_response_limit_is_split(carddav_account, monkeypatch):
    monkeypatch.setattr(https, "MAX_RESPONSE_BYTES", 10_000)
    carddav_account.add_cards(*(build_photo_card(name, 6000) for name in ("Ann", "Bo", "Cy")))

    assert get_names(read_account(carddav_account)) == ["Ann", "Bo", "Cy"]


def test_card_over_response_limit_is_skipped_and_reported(carddav_account, monkeypatch):
    monkeypatch.setattr(https, "MAX_RESPONSE_BYTES", 10_000)
    carddav_account.add_cards(MAYA_CARD, build_photo_card("Ann", 20_000))

    result = read_account(carddav_account)

    assert get_names(result) == ["Maya Chen"]
    assert result.parsed_import.report.counts["unreadable_record"] == 1


def test_book_with_skipped_card_is_read_again(carddav_account, monkeypatch):
    carddav_account.add_cards(MAYA_CARD, build_photo_card("Ann", 20_000))
    with monkeypatch.context() as patch:
        patch.setattr(https, "MAX_RESPONSE_BYTES", 10_000)
        cursor = read_account(carddav_account).cursor

    assert get_names(read_account(carddav_account, cursor)) == ["Ann", "Maya Chen"]


def test_account_without_books_raises_address_book_not_found(carddav_account):
    assert get_error_code(carddav_account) == "address_book_not_found"
