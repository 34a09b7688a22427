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


def test_replaced_email_stays_as_an_alternate(account):
    contact = account.create_contact(email="old@example.com")

    edited = account.save("contacts", id=contact["id"], email="new@example.com")

    assert edited["alternateEmails"] == ["old@example.com"]
