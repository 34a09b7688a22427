"""What new credentials, a file and the user's consent do to a connected account."""

import pytest

from dev.connector_servers.radicale import build_vcard
from tests.connectors.builders import (
    get_source_states,
    import_account,
    list_stored_accounts,
    start_account_import,
)
from tests.support.imports import complete_import_action, import_file
from tests.support.jobs import run_job, run_queued_tasks
from warmlist.connectors import carddav
from warmlist.connectors.account_import import READERS
from warmlist.connectors.readers import read_address_book

MAYA_CARD = build_vcard("Maya Chen", "maya@example.com", "NOTE:Sails.", "ADR:;;;Boston;MA;;")


@pytest.fixture
def credentials(carddav_account):
    carddav_account.add_cards(MAYA_CARD)
    return carddav_account.build_credentials()


@pytest.fixture
def connected_account(context, account, credentials):
    import_account(context, account, "addressbook", credentials)
    return account


def get_notes_and_city(account):
    [contact] = account.list_records("contacts")
    return contact["about"], contact["location"]


@pytest.mark.parametrize("typo", [{"password": "typo"}, {"username": "typo"}])
def test_refused_credentials_leave_working_account(context, connected_account, credentials, typo):
    expected_sources = connected_account.list_records("sourceConnections")
    expected_ids = [stored.id for stored in list_stored_accounts(context)]

    summary = import_account(context, connected_account, "addressbook", credentials | typo)

    assert summary["error"] == "authentication_failed"
    assert connected_account.list_records("sourceConnections") == expected_sources
    assert [stored.id for stored in list_stored_accounts(context)] == expected_ids


def test_accepted_credentials_replace_working_account(context, connected_account, radicale_server):
    new_account = radicale_server.create_account()
    new_account.add_cards(MAYA_CARD)

    import_account(context, connected_account, "addressbook", new_account.build_credentials())

    [source] = connected_account.list_records("sourceConnections")
    assert (source["status"], source["accountLabel"]) == ("done", new_account.username)
    assert len(list_stored_accounts(context)) == 1


def test_disconnect_erases_unverified_credentials(context, connected_account, credentials):
    start_account_import(connected_account, "addressbook", credentials)

    connected_account.client.delete("/sources/addressbook")

    assert list_stored_accounts(context) == []


def test_undo_disconnects_the_account(context, account, credentials):
    summary = import_account(context, account, "addressbook", credentials)

    complete_import_action(account, summary, "undo")

    assert (list_stored_accounts(context), get_source_states(account)) == ([], {})


def test_undo_leaves_an_account_that_was_connected_later(
    context, account, credentials, radicale_server
):
    summary = import_account(context, account, "addressbook", credentials)
    new_account = radicale_server.create_account()
    new_account.add_cards(MAYA_CARD)
    import_account(context, account, "addressbook", new_account.build_credentials())

    complete_import_action(account, summary, "undo")

    assert len(list_stored_accounts(context)) == 1


def test_undo_of_a_file_leaves_the_account(context, connected_account):
    summary = import_file(connected_account, "addressbook", build_vcard("Bo Ek", "bo@example.com"))

    complete_import_action(connected_account, summary, "undo")

    assert len(list_stored_accounts(context)) == 1


def test_account_details_omit_password(connected_account, credentials):
    assert connected_account.client.get("/sources/addressbook/account").json() == {
        "server": credentials["server"],
        "username": credentials["username"],
        "hasNotesConsent": False,
    }


def test_other_user_gets_no_account_details(connected_account, other_account):
    assert other_account.client.get("/sources/addressbook/account").status_code == 404


def test_file_import_leaves_failed_account_failed(context, account, credentials):
    import_account(context, account, "addressbook", credentials | {"password": "typo"})

    import_file(account, "addressbook", MAYA_CARD)

    assert get_source_states(account) == {"addressbook": ("failed", "authentication_failed")}


def test_notes_and_city_are_not_kept_without_consent(connected_account):
    assert get_notes_and_city(connected_account) == (None, None)


def test_notes_and_city_are_kept_with_consent(context, account, credentials):
    import_account(context, account, "addressbook", credentials, hasNotesConsent=True)

    assert get_notes_and_city(account) == ("Sails.", "Boston, MA")


def test_consent_during_a_read_is_applied_by_the_next_one(
    context, account, credentials, monkeypatch
):
    def read_and_consent(policy, request):
        monkeypatch.setitem(READERS, "addressbook", read_address_book)
        account.client.put("/sources/addressbook/notes-consent")
        return read_address_book(policy, request)

    monkeypatch.setitem(READERS, "addressbook", read_and_consent)

    import_account(context, account, "addressbook", credentials)

    assert [stored.cursor for stored in list_stored_accounts(context)] == [{}]


def test_later_consent_adds_notes_and_city_of_unchanged_cards(context, connected_account):
    connected_account.client.put("/sources/addressbook/notes-consent")
    run_job(context, "account-refresh")
    run_queued_tasks(context)

    assert get_notes_and_city(connected_account) == ("Sails.", "Boston, MA")


def test_summary_counts_an_unreadable_card(context, account, credentials, monkeypatch):
    download_cards = carddav.download_cards
    monkeypatch.setattr(carddav, "download_cards", lambda *args: [None, *download_cards(*args)])

    summary = import_account(context, account, "addressbook", credentials)

    assert summary["issues"] == [
        {"code": "unreadable_record", "count": 1, "isRowSkipped": True, "examples": []}
    ]
