"""Runs the IMAP reader against Dovecot."""

from contextlib import ExitStack
from datetime import UTC, datetime

import pytest

from dev.connector_servers.dovecot import SENT_MAILBOX, build_message
from tests.connectors.builders import build_policy, build_read_request, get_names
from warmlist.connectors import imap, imap_session
from warmlist.connectors.errors import ConnectorError
from warmlist.connectors.readers import read_sent_mail
from warmlist.imports.rows import ImportTouch

MAYA = "Maya Chen <maya@example.com>"
OMAR = "Omar Haddad <omar@example.com>"
SENT_AT = datetime(2026, 6, 1, 15, tzinfo=UTC)


def read_account(account, cursor=None):
    return read_sent_mail(build_policy(), build_read_request(account.build_credentials(), cursor))


def get_error_code(account):
    with pytest.raises(ConnectorError) as raised:
        read_account(account)
    return raised.value.code


def test_recipient_becomes_row_with_email_touch(imap_account):
    imap_account.add_messages(build_message(MAYA, SENT_AT))

    [row] = read_account(imap_account).parsed_import.rows

    assert (row.name, row.emails, row.touches) == (
        "Maya Chen",
        ("maya@example.com",),
        (ImportTouch(at=SENT_AT, channel="email"),),
    )


def test_inbox_is_not_read(imap_account):
    imap_account.add_messages(build_message(MAYA, SENT_AT))
    imap_account.add_messages(build_message(OMAR, SENT_AT), mailbox="INBOX")

    assert get_names(read_account(imap_account)) == ["Maya Chen"]


def test_mail_older_than_two_years_is_not_read(imap_account):
    imap_account.add_messages(
        build_message(OMAR, datetime(2024, 6, 14, tzinfo=UTC)),
        build_message(MAYA, datetime(2024, 6, 16, tzinfo=UTC)),
    )

    assert get_names(read_account(imap_account)) == ["Maya Chen"]


def test_flags_are_unchanged(imap_account):
    imap_account.add_messages(build_message(MAYA, SENT_AT))

    read_account(imap_account)

    with imap_account.open_client() as client:
        client.select_folder(SENT_MAILBOX, readonly=True)
        assert client.get_flags([1]) == {1: (b"\\Recent",)}


def test_subject_and_body_are_not_transferred(imap_account, monkeypatch):
    large_text = "confidential " * 5000
    imap_account.add_messages(
        build_message(MAYA, SENT_AT, f"Subject: {large_text}", body=large_text)
    )
    monkeypatch.setattr(imap_session, "MAX_SESSION_BYTES", 5000)

    assert get_names(read_account(imap_account)) == ["Maya Chen"]


def test_session_over_size_limit_is_refused(imap_account, monkeypatch):
    imap_account.add_messages(build_message(f"{'M' * 10_000} <maya@example.com>", SENT_AT))
    monkeypatch.setattr(imap_session, "MAX_SESSION_BYTES", 5000)

    assert get_error_code(imap_account) == "account_too_large"


def test_messages_are_read_across_batches(imap_account, monkeypatch):
    monkeypatch.setattr(imap, "FETCH_BATCH_SIZE", 1)
    imap_account.add_messages(build_message(MAYA, SENT_AT), build_message(OMAR, SENT_AT))

    assert get_names(read_account(imap_account)) == ["Maya Chen", "Omar Haddad"]


def test_cursor_reads_only_new_messages(imap_account):
    imap_account.add_messages(build_message(MAYA, SENT_AT))
    cursor = read_account(imap_account).cursor
    imap_account.add_messages(build_message(OMAR, SENT_AT))

    assert get_names(read_account(imap_account, cursor)) == ["Omar Haddad"]


def test_cursor_reads_nothing_from_unchanged_mailbox(imap_account):
    imap_account.add_messages(build_message(MAYA, SENT_AT))
    cursor = read_account(imap_account).cursor

    assert get_names(read_account(imap_account, cursor)) == []


def test_cursor_with_stale_uid_validity_reads_all_messages(imap_account):
    imap_account.add_messages(build_message(MAYA, SENT_AT))

    result = read_account(
        imap_account, {"mailboxes": {SENT_MAILBOX: {"uid_validity": 1, "last_uid": 99}}}
    )

    assert get_names(result) == ["Maya Chen"]


def test_cursor_of_version_0_1_reads_all_messages(imap_account):
    imap_account.add_messages(build_message(MAYA, SENT_AT))

    result = read_account(imap_account, {"uid_validity": 1, "last_uid": 99})

    assert get_names(result) == ["Maya Chen"]


def test_cursor_remembers_own_aliases(imap_account):
    imap_account.add_messages(build_message(MAYA, SENT_AT, "From: jo@alias.example"))
    cursor = read_account(imap_account).cursor
    imap_account.add_messages(build_message("jo+notes@alias.example", SENT_AT))

    assert get_names(read_account(imap_account, cursor)) == []


@pytest.mark.parametrize("name", ["Gesendete Objekte", "INBOX.Sent", "Éléments envoyés"])
def test_mailbox_without_sent_flag_is_found_by_name(imap_account, name):
    imap_account.add_messages(build_message(MAYA, SENT_AT), mailbox=name)

    assert get_names(read_account(imap_account)) == ["Maya Chen"]


@pytest.mark.parametrize("empty_mailbox", ["Sent", SENT_MAILBOX])
def test_empty_sent_mailbox_hides_no_other(imap_account, empty_mailbox):
    imap_account.add_messages(mailbox=empty_mailbox)
    imap_account.add_messages(build_message(MAYA, SENT_AT), mailbox="Sent Messages")

    assert get_names(read_account(imap_account)) == ["Maya Chen"]


def test_sent_mailbox_under_another_parent_is_not_read(imap_account):
    imap_account.add_messages(build_message(MAYA, SENT_AT))
    imap_account.add_messages(build_message(OMAR, SENT_AT), mailbox="Colleague.Sent")

    assert get_names(read_account(imap_account)) == ["Maya Chen"]


def test_message_that_drops_the_connection_is_skipped(imap_account):
    imap_account.add_messages(build_message(OMAR, SENT_AT))
    imap_account.make_messages_unreadable()
    imap_account.add_messages(build_message(MAYA, SENT_AT))

    result = read_account(imap_account)

    assert get_names(result) == ["Maya Chen"]
    assert result.parsed_import.report.counts == {"unreadable_record": 1}


def test_connection_limit_raises_throttled(imap_account):
    with ExitStack() as stack:
        for _ in range(10):
            stack.enter_context(imap_account.open_client())

        assert get_error_code(imap_account) == "throttled"


def test_account_without_sent_mailbox_raises_sent_mailbox_not_found(imap_account):
    assert get_error_code(imap_account) == "sent_mailbox_not_found"
