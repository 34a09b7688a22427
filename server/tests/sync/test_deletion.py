import pytest


@pytest.fixture
def contact(account):
    return account.create_contact()


def test_deleting_a_contact_deletes_its_children(account, contact):
    account.log_touch(contact["id"])
    account.save("followUps", contactId=contact["id"], text="Call back")
    account.save("contactTags", contactId=contact["id"], tagId=account.save("tags", name="A")["id"])
    account.open_today()

    account.delete("contacts", contact["id"])

    for collection in ("touches", "followUps", "contactTags", "shortlistItems"):
        assert account.list_records(collection) == []


@pytest.mark.parametrize("fields", [{"name": "Back"}, {"deletedAt": None}])
def test_edit_of_a_deleted_contact_is_rejected(account, contact, fields):
    account.delete("contacts", contact["id"])

    assert account.edit("contacts", id=contact["id"], **fields)["error"]["code"] == "record_deleted"


def test_new_child_of_a_deleted_contact_is_rejected(account, contact):
    account.delete("contacts", contact["id"])

    result = account.edit("followUps", contactId=contact["id"], text="Call back")

    assert result["error"]["code"] == "parent_deleted"


def test_second_deletion_changes_nothing(account, contact):
    tombstone = account.delete("contacts", contact["id"])

    assert account.delete("contacts", contact["id"]) == tombstone


def test_touch_can_be_undeleted(account, contact):
    touch = account.delete("touches", account.log_touch(contact["id"])["id"])

    assert account.save("touches", id=touch["id"], deletedAt=None)["deletedAt"] is None


def test_touch_of_a_deleted_contact_cannot_be_undeleted(account, contact):
    touch = account.log_touch(contact["id"])
    account.delete("contacts", contact["id"])

    result = account.edit("touches", id=touch["id"], deletedAt=None)

    assert result["error"]["code"] == "parent_deleted"


def test_deleting_a_contact_erases_its_notes(account, contact):
    touch = account.log_touch(contact["id"], note="A private note")

    account.delete("contacts", contact["id"])

    assert account.get_record("touches", touch["id"])["note"] is None
