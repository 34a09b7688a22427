import pytest

from tests.support.accounts import format_days_ago
from warmlist.contacts.jobs import erase_deleted_records


@pytest.fixture
def template(account):
    return account.save("draftTemplates", name="Check in", subject="Hello", body="Hi {first name}")


def test_template_reaches_only_its_owner(account, other_account, template):
    assert account.list_records("draftTemplates") == [template]
    assert other_account.list_records("draftTemplates") == []


@pytest.mark.parametrize(
    ("field_name", "value"), [("name", " "), ("name", "x" * 61), ("body", " "), ("body", "a\0")]
)
def test_invalid_field_is_rejected_by_name(account, template, field_name, value):
    result = account.edit("draftTemplates", id=template["id"], **{field_name: value})

    assert list(result["error"]["details"]["fields"]) == [field_name]


def test_deletion_can_be_undone(account, template):
    account.delete("draftTemplates", template["id"])

    restored = account.save("draftTemplates", id=template["id"], deletedAt=None)

    assert (restored["deletedAt"], restored["body"]) == (None, "Hi {first name}")


def test_deleted_template_is_erased_once_undo_has_passed(context, account, template):
    account.save("draftTemplates", id=template["id"], deletedAt=format_days_ago(1))

    erase_deleted_records(context)

    erased = account.get_record("draftTemplates", template["id"])
    assert (erased["name"], erased["subject"], erased["body"]) == ("", None, "")
