import pytest

pytestmark = pytest.mark.usefixtures("set_time")


def get_due_date(account, contact):
    return account.get_record("contacts", contact["id"])["nextDueAt"]


@pytest.mark.parametrize(
    ("fields", "expected_date"),
    [
        ({"tier": "top"}, "2027-01-19"),
        ({"tier": "warm"}, "2027-02-11"),
        ({"tier": "other"}, "2027-04-12"),
        ({"tier": "top", "cadenceDays": 10}, "2027-01-22"),
    ],
)
def test_new_contact_is_due_one_cadence_after_creation(account, fields, expected_date):
    assert account.create_contact(**fields)["nextDueAt"] == expected_date


def test_backdated_touch_does_not_move_the_due_date_back(account):
    contact = account.create_contact(tier="top")
    account.log_touch(contact["id"], days_ago=1)

    account.log_touch(contact["id"], days_ago=20)

    assert get_due_date(account, contact) == "2027-01-18"


def test_deleting_a_touch_restores_the_due_date(account):
    contact = account.create_contact(tier="top")
    account.log_touch(contact["id"], days_ago=20)

    account.delete("touches", account.log_touch(contact["id"])["id"])

    assert get_due_date(account, contact) == "2026-12-30"


def test_touch_does_not_supersede_an_offline_contact_edit(set_time, account):
    contact = account.create_contact()
    set_time("2027-01-12T11:00Z")
    account.log_touch(contact["id"])

    result = account.edit("contacts", id=contact["id"], name="New", updatedAt="2027-01-12T10:00Z")

    assert result["status"] == "applied"
