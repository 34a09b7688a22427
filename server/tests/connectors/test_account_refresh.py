"""Scheduled refreshes. The clock is set to the past, because Dovecot refuses future dates."""

from datetime import datetime, timedelta

import pytest

from dev.connector_servers.dovecot import build_message
from dev.connector_servers.radicale import build_vcard
from tests.connectors.builders import get_source_states, import_account, list_contact_names
from tests.support.jobs import run_job, run_queued_tasks
from warmlist.connectors import account_import
from warmlist.connectors.errors import ConnectorError, ConnectorErrorCode

MAYA = "Maya Chen <maya@example.com>"
OMAR = "Omar Haddad <omar@example.com>"


@pytest.fixture(autouse=True)
def set_start_time(set_time):
    set_time("2026-01-12T09:00Z")


@pytest.fixture
def refresh_at(set_time, context):
    def run_refresh(instant):
        set_time(instant)
        run_job(context, "account-refresh")
        run_queued_tasks(context)

    return run_refresh


@pytest.fixture
def connected_mailbox(context, account, imap_account):
    send_mail(imap_account, MAYA, "2026-01-12T08:00Z")
    import_account(context, account, "mail", imap_account.build_credentials())
    return imap_account


def send_mail(imap_account, recipient, instant):
    imap_account.add_messages(build_message(recipient, datetime.fromisoformat(instant)))


def fail_next_mail_read(monkeypatch, code, retry_delay=None):
    read_sent_mail = account_import.READERS["mail"]

    def raise_once(_policy, _request):
        monkeypatch.setitem(account_import.READERS, "mail", read_sent_mail)
        raise ConnectorError(code, "simulated failure", retry_delay)

    monkeypatch.setitem(account_import.READERS, "mail", raise_once)


@pytest.mark.parametrize(
    ("instant", "expected_names"),
    [("2026-01-12T09:59Z", ["Maya Chen"]), ("2026-01-12T10:00Z", ["Maya Chen", "Omar Haddad"])],
)
def test_mail_refreshes_after_one_hour(
    refresh_at, account, connected_mailbox, instant, expected_names
):
    send_mail(connected_mailbox, OMAR, "2026-01-12T09:30Z")

    refresh_at(instant)

    assert list_contact_names(account) == expected_names


@pytest.mark.parametrize(
    ("instant", "expected_names"),
    [("2026-01-13T08:59Z", ["Maya Chen"]), ("2026-01-13T09:00Z", ["Maya Chen", "Omar Haddad"])],
)
def test_address_book_refreshes_after_one_day(
    refresh_at, context, account, carddav_account, instant, expected_names
):
    carddav_account.add_cards(build_vcard("Maya Chen", "maya@example.com"))
    import_account(context, account, "addressbook", carddav_account.build_credentials())
    carddav_account.add_cards(build_vcard("Omar Haddad", "omar@example.com"))

    refresh_at(instant)

    assert list_contact_names(account) == expected_names


def test_second_mail_on_same_day_logs_no_touch(refresh_at, account, connected_mailbox):
    send_mail(connected_mailbox, MAYA, "2026-01-12T09:30Z")

    refresh_at("2026-01-12T10:00Z")

    assert len(account.list_records("touches")) == 1


def test_mail_on_next_day_moves_due_date(refresh_at, account, connected_mailbox):
    send_mail(connected_mailbox, MAYA, "2026-01-13T09:30Z")

    refresh_at("2026-01-13T10:00Z")

    [contact] = account.list_records("contacts")
    assert contact["nextDueAt"] == "2026-04-13"


def test_refresh_without_new_mail_keeps_added_count(refresh_at, account, connected_mailbox):
    refresh_at("2026-01-12T10:00Z")
    refresh_at("2026-01-12T11:00Z")

    [source] = account.list_records("sourceConnections")
    assert (source["status"], source["createdCount"], source["lastSyncAt"]) == (
        "done",
        1,
        "2026-01-12T11:00:00.000Z",
    )


def test_refresh_resumes_after_outage(refresh_at, account, connected_mailbox, monkeypatch):
    fail_next_mail_read(monkeypatch, ConnectorErrorCode.HOST_UNREACHABLE)
    refresh_at("2026-01-12T10:00Z")
    assert get_source_states(account) == {"mail": ("failed", "host_unreachable")}

    refresh_at("2026-01-12T11:00Z")

    assert get_source_states(account) == {"mail": ("done", None)}


def test_refresh_stops_after_refused_password(refresh_at, account, connected_mailbox, monkeypatch):
    fail_next_mail_read(monkeypatch, ConnectorErrorCode.AUTHENTICATION_FAILED)
    refresh_at("2026-01-12T10:00Z")

    refresh_at("2026-01-12T11:00Z")

    assert get_source_states(account) == {"mail": ("failed", "authentication_failed")}


def test_refresh_resumes_after_throttling(refresh_at, account, connected_mailbox, monkeypatch):
    fail_next_mail_read(monkeypatch, ConnectorErrorCode.THROTTLED)
    refresh_at("2026-01-12T10:00Z")

    refresh_at("2026-01-12T10:15Z")

    assert get_source_states(account) == {"mail": ("done", None)}


@pytest.mark.parametrize(
    ("instant", "expected_state"),
    [("2026-01-12T12:59Z", ("failed", "throttled")), ("2026-01-12T13:00Z", ("done", None))],
)
def test_refresh_waits_for_retry_delay(
    refresh_at, account, connected_mailbox, monkeypatch, instant, expected_state
):
    fail_next_mail_read(monkeypatch, ConnectorErrorCode.THROTTLED, timedelta(hours=3))
    refresh_at("2026-01-12T10:00Z")

    refresh_at(instant)

    assert get_source_states(account) == {"mail": expected_state}


def test_retry_is_refused_during_retry_delay(refresh_at, account, connected_mailbox, monkeypatch):
    fail_next_mail_read(monkeypatch, ConnectorErrorCode.THROTTLED, timedelta(hours=3))
    refresh_at("2026-01-12T10:00Z")

    response = account.client.post("/sources/mail/retry")

    assert (response.status_code, response.headers["Retry-After"]) == (429, "10800")


@pytest.mark.parametrize("typed_name", ["maya", "Maya From Accounting"])
def test_refresh_keeps_full_name(refresh_at, account, connected_mailbox, typed_name):
    send_mail(connected_mailbox, f"{typed_name} <maya@example.com>", "2026-01-12T09:30Z")

    refresh_at("2026-01-12T10:00Z")

    assert list_contact_names(account) == ["Maya Chen"]


def test_refresh_goes_on_after_mistyped_new_password(
    refresh_at, context, account, connected_mailbox
):
    import_account(context, account, "mail", connected_mailbox.build_credentials(password="typo"))
    send_mail(connected_mailbox, OMAR, "2026-01-12T09:30Z")

    refresh_at("2026-01-12T10:00Z")

    assert list_contact_names(account) == ["Maya Chen", "Omar Haddad"]


def test_refresh_stops_after_disconnect(refresh_at, account, connected_mailbox):
    account.client.delete("/sources/mail")
    send_mail(connected_mailbox, OMAR, "2026-01-12T09:30Z")

    refresh_at("2026-01-12T10:00Z")

    assert list_contact_names(account) == ["Maya Chen"]
