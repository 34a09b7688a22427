"""Connecting, retrying and disconnecting an account through the API."""

from datetime import timedelta

import pytest
from sqlalchemy import text
from sqlmodel import SQLModel

from dev.connector_servers.dovecot import build_message
from dev.connector_servers.process import LOOPBACK_ADDRESS
from dev.connector_servers.radicale import PASSWORD, build_vcard
from dev.server_process import wait_until
from tests.connectors.builders import (
    get_source_states,
    import_account,
    list_contact_names,
    list_stored_accounts,
    start_account_import,
)
from tests.support.jobs import run_queued_tasks
from warmlist.connectors import account_import
from warmlist.core.clock import get_current_time

MAYA = "Maya Chen <maya@example.com>"


@pytest.fixture
def address_book(carddav_account):
    carddav_account.add_cards(build_vcard("Maya Chen", "maya@example.com"))
    return carddav_account.build_credentials()


@pytest.fixture
def mailbox(imap_account):
    imap_account.add_messages(build_message(MAYA, get_current_time() - timedelta(days=3)))
    return imap_account.build_credentials()


@pytest.fixture
def allow_loopback_address(monkeypatch):
    monkeypatch.setenv("ALLOWED_PRIVATE_HOSTS", LOOPBACK_ADDRESS)


def test_address_book_creates_contact_with_requested_tier(context, account, address_book):
    import_account(context, account, "addressbook", address_book, tier="warm")

    [contact] = account.list_records("contacts")
    assert (contact["name"], contact["tier"], contact["sources"]) == (
        "Maya Chen",
        "warm",
        ["addressbook"],
    )


def test_sent_mail_logs_touch(context, account, mailbox):
    import_account(context, account, "mail", mailbox)

    [touch] = account.list_records("touches")
    assert (touch["channel"], touch["source"]) == ("email", "mail")


def test_address_book_and_mail_merge_into_one_contact(context, account, address_book, mailbox):
    import_account(context, account, "addressbook", address_book)
    import_account(context, account, "mail", mailbox)

    [contact] = account.list_records("contacts")
    assert sorted(contact["sources"]) == ["addressbook", "mail"]


def test_release_server_imports_account_in_worker(
    allow_loopback_address, server, account, mailbox, imap_account
):
    credentials = mailbox | {"server": f"{LOOPBACK_ADDRESS}:{imap_account.port}"}

    start_account_import(account, "mail", credentials)

    wait_until(lambda: get_source_states(account)["mail"][0] != "importing")
    assert list_contact_names(account) == ["Maya Chen"]


def test_wrong_password_fails_only_its_source(context, account, address_book, mailbox):
    import_account(context, account, "mail", mailbox | {"password": "wrong-password"})
    import_account(context, account, "addressbook", address_book)

    assert get_source_states(account) == {
        "mail": ("failed", "authentication_failed"),
        "addressbook": ("done", None),
    }


def test_account_without_contacts_fails(context, account, carddav_account):
    carddav_account.add_cards()

    summary = import_account(context, account, "addressbook", carddav_account.build_credentials())

    assert (summary["status"], summary["error"]) == ("failed", "account_empty")


def test_retry_uses_stored_credentials(context, account, carddav_account):
    import_account(context, account, "addressbook", carddav_account.build_credentials())
    carddav_account.add_cards(build_vcard("Maya Chen", "maya@example.com"))

    account.client.post("/sources/addressbook/retry")
    run_queued_tasks(context)

    assert list_contact_names(account) == ["Maya Chen"]


def test_retry_adds_no_second_touch(context, account, mailbox):
    import_account(context, account, "mail", mailbox)

    account.client.post("/sources/mail/retry")
    run_queued_tasks(context)

    assert len(account.list_records("touches")) == 1


def test_new_password_replaces_refused_one(context, account, mailbox):
    import_account(context, account, "mail", mailbox | {"password": "wrong-password"})

    import_account(context, account, "mail", mailbox)

    assert get_source_states(account) == {"mail": ("done", None)}


def test_password_is_in_no_table(context, account, address_book):
    start_account_import(account, "addressbook", address_book)

    with context.engine.connect() as connection:
        dump = "".join(
            row
            for table in SQLModel.metadata.tables
            for row in connection.scalars(text(f"SELECT stored::text FROM {table} AS stored"))
        )
    assert address_book["username"] in dump
    assert PASSWORD not in dump
    assert PASSWORD.encode().hex() not in dump


@pytest.mark.parametrize("path", ["/sync", "/exports/records.json"])
def test_response_omits_credentials(context, account, address_book, path):
    import_account(context, account, "addressbook", address_book)

    response = account.client.get(path)

    [stored_account] = list_stored_accounts(context)
    assert response.status_code == 200
    assert PASSWORD not in response.text
    assert stored_account.encrypted_credentials.decode() not in response.text


def test_validation_error_omits_password(account, address_book):
    body = {"account": address_book | {"server": f"https://jo:{PASSWORD}@dav.example.test"}}

    response = account.client.post("/imports/addressbook", json=body)

    assert response.status_code == 422
    assert PASSWORD not in response.text


def test_disconnect_erases_credentials_and_keeps_contacts(context, account, mailbox):
    import_account(context, account, "mail", mailbox)

    response = account.client.delete("/sources/mail")

    assert (response.status_code, list_stored_accounts(context)) == (204, [])
    assert (get_source_states(account), list_contact_names(account)) == ({}, ["Maya Chen"])


def test_disconnect_during_read_merges_nothing(context, account, mailbox, monkeypatch):
    read_sent_mail = account_import.READERS["mail"]

    def disconnect_and_read(policy, request):
        account.client.delete("/sources/mail")
        return read_sent_mail(policy, request)

    monkeypatch.setitem(account_import.READERS, "mail", disconnect_and_read)

    summary = import_account(context, account, "mail", mailbox)

    assert (summary["error"], list_contact_names(account)) == ("account_disconnected", [])


def test_account_can_be_connected_again_after_disconnect(context, account, mailbox):
    import_account(context, account, "mail", mailbox)
    account.client.delete("/sources/mail")

    import_account(context, account, "mail", mailbox)

    assert get_source_states(account) == {"mail": ("done", None)}


@pytest.mark.parametrize(
    ("method", "path"), [("POST", "/sources/mail/retry"), ("DELETE", "/sources/mail")]
)
def test_other_user_cannot_reach_account(context, account, other_account, mailbox, method, path):
    import_account(context, account, "mail", mailbox)

    response = other_account.client.request(method, path)

    assert response.status_code == 404
    assert get_source_states(account) == {"mail": ("done", None)}


def test_login_attempts_are_rate_limited(account, mailbox):
    for _ in range(20):
        start_account_import(account, "mail", mailbox)

    assert account.client.post("/sources/mail/retry").status_code == 429
