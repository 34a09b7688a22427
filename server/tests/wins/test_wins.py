import pytest

from tests.support.database_dump import find_in_dump
from tests.support.imports import complete_import_action, get_only_contact, import_crm
from tests.support.jobs import run_job
from tests.wins.helpers import log_win, merge_contacts


@pytest.fixture
def contact(account):
    return account.create_contact()


@pytest.mark.parametrize(
    ("amount", "expected_amount"),
    [
        ("60000", "60000"),
        ("1200.50", "1200.5"),
        ("0.1", "0.1"),
        ("999999999999.999", "999999999999.999"),
        (2500, "2500"),
    ],
)
def test_amount_is_pulled_as_an_exact_decimal(account, contact, amount, expected_amount):
    win = log_win(account, contact, amount=amount, currency="EUR")

    assert account.get_record("wins", win["id"])["amount"] == expected_amount


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"amount": "0", "currency": "USD"}, "amount"),
        ({"amount": "-5", "currency": "USD"}, "amount"),
        ({"amount": "NaN", "currency": "USD"}, "amount"),
        ({"amount": "1.2345", "currency": "USD"}, "amount"),
        ({"amount": "1000000000000", "currency": "USD"}, "amount"),
        ({"amount": "5"}, "currency"),
        ({"amount": "5", "currency": "$"}, "currency"),
        ({"text": " "}, "text"),
    ],
)
def test_invalid_field_is_refused_by_name(account, contact, fields, expected_field):
    result = account.edit("wins", id=log_win(account, contact)["id"], **fields)

    assert list(result["error"]["details"]["fields"]) == [expected_field]


def test_merge_moves_wins_to_the_target(account, contact):
    win, target = log_win(account, contact), account.create_contact("Maya O.")

    merge_contacts(account, contact, target)

    assert account.get_record("wins", win["id"])["contactId"] == target["id"]


def test_deleting_the_contact_erases_its_wins(database_url, account, contact):
    log_win(account, contact, amount="987654.321", currency="KWD")

    account.delete("contacts", contact["id"])

    assert find_in_dump(database_url, ["Brand refresh", "987654.321"]) == []


def test_deleted_win_is_erased_and_returns_from_the_devices_snapshot(set_time, context, account):
    win = log_win(account, account.create_contact(), amount="60000", currency="USD")
    account.delete("wins", win["id"])
    set_time("2027-01-12T11:00Z")
    run_job(context, "erase-deleted-records")
    erased = account.get_record("wins", win["id"])

    restored = account.save("wins", id=win["id"], deletedAt=None, snapshot=win)

    assert [(record["text"], record["amount"]) for record in (erased, restored)] == [
        ("", None),
        ("Brand refresh", "60000"),
    ]


def test_import_undo_keeps_a_contact_with_a_win(account):
    summary = import_crm(account, "Name,Email", "Ann Lee,ann@example.com")
    log_win(account, get_only_contact(account))

    complete_import_action(account, summary, "undo")

    assert [len(account.list_records(name)) for name in ("contacts", "wins")] == [1, 1]
