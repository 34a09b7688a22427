import pytest

from warmlist.contacts import service
from warmlist.contacts.models import Contact


@pytest.mark.parametrize(
    ("field", "value", "expected_value"),
    [
        ("name", "  Maya Okafor ", "Maya Okafor"),
        ("email", " Maya@Example.COM", "maya@example.com"),
        ("phone", "(202) 555-0143", "+12025550143"),
        ("email", "", None),
        ("company", "  ", None),
        ("birthday", "--02-29", "--02-29"),
        ("nickname", " Skip ", "Skip"),
        ("location", "", None),
        ("about", "Met at the fair.\nKeeps alpacas.\n", "Met at the fair.\nKeeps alpacas."),
        ("connectedOn", "2024-03-14", "2024-03-14"),
        ("alternateEmails", ["Ann@Example.com", "", "ann@example.com"], ["ann@example.com"]),
        ("alternatePhones", ["(202) 555-0143"], ["+12025550143"]),
    ],
)
def test_field_is_normalized(account, field, value, expected_value):
    assert account.create_contact(**{field: value})[field] == expected_value


def test_phone_number_uses_the_users_region(create_account):
    contact = create_account(phone_region="GB").create_contact(phone="020 7946 0018")

    assert contact["phone"] == "+442079460018"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", "x" * 121),
        ("name", None),
        ("email", "not an email"),
        ("phone", "12"),
        ("alternateEmails", ["not an email"]),
        ("alternatePhones", ["12"]),
        ("about", "x" * 10_001),
        ("profileUrl", "javascript:alert(1)"),
        ("birthday", "2026-02-30"),
        ("cadenceDays", 6),
        ("cadenceDays", 366),
        ("tier", "gold"),
    ],
)
def test_invalid_value_is_rejected_with_its_field(account, field, value):
    result = account.edit("contacts", id=account.create_contact()["id"], **{field: value})

    assert list(result["error"]["details"]["fields"]) == [field]


def test_server_records_which_fields_the_user_edited(context, account):
    contact = account.create_contact(company="Northwind")
    account.save("contacts", id=contact["id"], title="Director", email=None)

    with context.open_session() as session:
        edited_fields = session.get_one(Contact, contact["id"]).edited_fields
    assert edited_fields == ["company", "name", "tier", "title"]


def test_contact_past_the_account_limit_is_rejected(account, monkeypatch):
    monkeypatch.setattr(service, "MAX_CONTACTS_PER_USER", 1)
    account.create_contact()

    assert account.edit("contacts", name="Sam")["error"]["code"] == "contact_limit_reached"


def test_replaced_email_is_gone(account):
    contact = account.create_contact(email="maya@acme.con")

    edited = account.save("contacts", id=contact["id"], email="maya@acme.com")

    assert (edited["email"], edited["alternateEmails"]) == ("maya@acme.com", [])


def test_alternate_that_becomes_primary_is_listed_once(account):
    contact = account.create_contact(email="a@example.com", alternateEmails=["b@example.com"])

    edited = account.save("contacts", id=contact["id"], email="b@example.com")

    assert (edited["email"], edited["alternateEmails"]) == ("b@example.com", [])
