import pytest


@pytest.fixture
def tag(account):
    return account.save("tags", name="Client")


@pytest.fixture
def contact(account):
    return account.create_contact()


def test_two_tags_with_one_name_end_as_one(account, tag):
    duplicate = account.save("tags", name="client")

    assert duplicate["mergedIntoId"] == tag["id"]
    assert account.list_records("tags") == [tag]


def test_link_to_a_merged_tag_reaches_the_kept_tag(account, tag, contact):
    duplicate = account.save("tags", name="Client")

    link = account.save("contactTags", contactId=contact["id"], tagId=duplicate["id"])

    assert link["tagId"] == tag["id"]


def test_deleting_a_merged_tag_keeps_the_other(account, tag):
    account.delete("tags", account.save("tags", name="Client")["id"])

    assert account.list_records("tags") == [tag]


def test_rename_to_a_name_in_use_is_rejected(account, tag):
    other_tag = account.save("tags", name="Prospect")

    result = account.edit("tags", id=other_tag["id"], name="CLIENT")

    assert result["error"]["code"] == "tag_name_taken"


def test_users_do_not_share_tag_names(other_account, tag):
    assert other_account.save("tags", name="Client")["mergedIntoId"] is None


def test_name_of_a_deleted_tag_is_free(account, tag):
    account.delete("tags", tag["id"])

    assert account.save("tags", name="Client")["deletedAt"] is None


def test_same_link_from_two_devices_ends_as_one(account, tag, contact):
    link = account.save("contactTags", contactId=contact["id"], tagId=tag["id"])

    account.save("contactTags", contactId=contact["id"], tagId=tag["id"])

    assert account.list_records("contactTags") == [link]


def test_deleting_a_tag_removes_it_from_its_contacts(account, tag, contact):
    account.save("contactTags", contactId=contact["id"], tagId=tag["id"])

    account.delete("tags", tag["id"])

    assert account.list_records("contactTags") == []
    assert account.list_records("contacts") == [contact]
