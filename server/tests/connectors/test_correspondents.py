from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

import pytest

from warmlist.connectors.correspondents import collect_correspondents
from warmlist.connectors.imap import MessageHeaders

STORED_AT = datetime(2026, 6, 10, 12, tzinfo=UTC)


def build_headers(to, *extra_headers, sent_at="Mon, 01 Jun 2026 12:00:00 +0000"):
    lines = ["From: jo@work.example", f"To: {to}", f"Date: {sent_at}", *extra_headers]
    return MessageHeaders("\r\n".join(lines), STORED_AT)


def collect_messages(*messages):
    return collect_correspondents(
        messages,
        own_mailbox_keys={"jo@home.example", "josmith@gmail.com", "jo@icloud.com"},
        timezone=ZoneInfo("America/New_York"),
        since=datetime(2024, 6, 15, tzinfo=UTC),
    )


def collect_emails(*messages):
    return [correspondent.email for correspondent in collect_messages(*messages)]


def build_recipients(recipient_count):
    return ",\r\n ".join(f"person{index}@example.com" for index in range(recipient_count))


def test_to_cc_and_bcc_recipients_are_collected():
    message = build_headers("A@example.com", "Cc: b@example.com", "Bcc: c@example.com")

    assert collect_emails(message) == ["a@example.com", "b@example.com", "c@example.com"]


def test_own_addresses_are_excluded():
    assert collect_emails(build_headers("jo@work.example, jo@home.example")) == []


@pytest.mark.parametrize(
    "address",
    ["jo+notes@work.example", "Jo.Smith@gmail.com", "josmith+a@googlemail.com", "jo@me.com"],
)
def test_alias_of_own_address_is_excluded(address):
    assert collect_emails(build_headers(address)) == []


def test_dots_are_significant_outside_gmail():
    assert collect_emails(build_headers("j.o@home.example")) == ["j.o@home.example"]


@pytest.mark.parametrize(
    "header",
    [
        "a@example.com, b@example.com,",
        "a@example.com,, b@example.com",
        'Ann <a@example.com>; "Lee; Bo" <b@example.com>;',
        "a@example.com <a@example.com>, Bo @ Acme <b@example.com>",
        "Team: a@example.com, b@example.com;",
    ],
)
def test_malformed_address_list_keeps_its_recipients(header):
    assert collect_emails(build_headers(header)) == ["a@example.com", "b@example.com"]


@pytest.mark.parametrize(
    "names",
    [
        ("Lena Frequent", "lena", "lena"),
        ("lena frequent", "Lena Frequent", "lena frequent"),
        ("Lena Frequent", "Lena Frequent", "Lena From Accounting"),
    ],
)
def test_best_spelling_names_the_recipient(names):
    messages = [build_headers(f"{name} <lena@example.com>") for name in names]

    [correspondent] = collect_messages(*messages)

    assert correspondent.name == "Lena Frequent"


@pytest.mark.parametrize(
    "address",
    [
        "noreply@example.com",
        "no-reply@example.com",
        "do_not_reply@example.com",
        "billing-noreply@example.com",
        "maya@users.noreply.example.com",
        "reply+a1b2@example.com",
        "notifications@example.com",
        "support@example.com",
        "mailer-daemon@example.com",
        "python-list@example.org",
        "announce-request@example.org",
        "dev@lists.example.org",
        "founders@googlegroups.com",
        "12345@bcc.hubspot.com",
        "c_188a1b2@resource.calendar.google.com",
        "team123@group.calendar.google.com",
        "conf-room-4@example.com",
        "jo_42@kindle.com",
        "receipts@expensify.com",
        "unsubscribe.a1b2@mail.example.com",
        "unsub-a1b2@example.com",
        "a1b2@unsubscribe2.customer.io",
        "leave-fd8a1b2@leave.example.com",
        "a1b2@reply.craigslist.org",
        "a1b2@sale.reply.example.com",
        "a1b2@marketplace.amazon.de",
    ],
)
def test_automated_or_list_address_is_excluded(address):
    assert collect_emails(build_headers(address)) == []


@pytest.mark.parametrize(
    "address",
    [
        "bruno.reply@example.com",
        "alistair@example.com",
        "m.rossi@reply.it",
        "info@example.com",
        "m.rossi@reply.co.uk",
        "kindle@example.com",
        "roomi@example.com",
        "a1b2@privaterelay.appleid.com",
    ],
)
def test_personal_address_that_resembles_automated_one_is_kept(address):
    assert collect_emails(build_headers(address)) == [address]


@pytest.mark.parametrize(
    "header",
    [
        "List-Id: <news.example.com>",
        "List-Unsubscribe: <mailto:leave@example.com>",
        "Precedence: Bulk",
        "Auto-Submitted: auto-replied",
    ],
)
def test_automated_message_is_ignored(header):
    assert collect_emails(build_headers("maya@example.com", header)) == []


@pytest.mark.parametrize(("recipient_count", "expected_count"), [(10, 10), (11, 0)])
def test_message_with_more_than_ten_recipients_is_ignored(recipient_count, expected_count):
    assert len(collect_emails(build_headers(build_recipients(recipient_count)))) == expected_count


def test_empty_group_in_to_header_keeps_bcc_recipient():
    message = build_headers("undisclosed-recipients:;", "Bcc: maya@example.com")

    assert collect_emails(message) == ["maya@example.com"]


@pytest.mark.parametrize(
    ("display_name", "expected_name"),
    [
        ("=?utf-8?q?Zo=C3=AB_M=C3=BCller?=", "Zoë Müller"),
        ("李明", "李明"),
        ('"Chen, Maya"', "Maya Chen"),
        ('"Maya Chen, PhD"', "Maya Chen, PhD"),
        ('"Priya Shah, Sommelier"', "Priya Shah, Sommelier"),
        ('"van der Berg, Femke"', "Femke van der Berg"),
        ("\"'Maya Chen'\"", "Maya Chen"),
        ('"maya@example.com"', None),
        ("=?unknown-charset?q?Maya?=", None),
    ],
)
def test_display_name_is_decoded(display_name, expected_name):
    [correspondent] = collect_messages(build_headers(f"{display_name} <maya@example.com>"))

    assert correspondent.name == expected_name


def test_latest_message_of_each_local_day_is_kept():
    [correspondent] = collect_messages(
        build_headers("maya@example.com", sent_at="Tue, 02 Jun 2026 03:00:00 +0000"),
        build_headers("maya@example.com", sent_at="Mon, 01 Jun 2026 14:00:00 +0000"),
        build_headers("maya@example.com", sent_at="Tue, 02 Jun 2026 05:00:00 +0000"),
    )

    assert correspondent.last_sent_at_by_date == {
        date(2026, 6, 1): datetime(2026, 6, 2, 3, tzinfo=UTC),
        date(2026, 6, 2): datetime(2026, 6, 2, 5, tzinfo=UTC),
    }


@pytest.mark.parametrize("sent_at", ["yesterday", "", "Fri, 01 Jan 2100 12:00:00 +0000"])
def test_invalid_or_future_date_header_is_replaced_by_storage_time(sent_at):
    [correspondent] = collect_messages(build_headers("maya@example.com", sent_at=sent_at))

    assert correspondent.last_sent_at_by_date == {date(2026, 6, 10): STORED_AT}


def test_old_message_that_was_stored_recently_is_ignored():
    message = build_headers("maya@example.com", sent_at="Mon, 01 Jun 2020 12:00:00 +0000")

    assert collect_emails(message) == []
