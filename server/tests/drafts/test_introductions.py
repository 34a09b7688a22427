import pytest

from tests.drafts.helpers import create_draft


@pytest.fixture
def contact_id(account):
    return account.create_contact("Maya Chen")["id"]


@pytest.fixture
def other_id(account):
    return account.create_contact("Luis Ortega")["id"]


def log_introduction(account, contact_id, other_id):
    account.save(
        "touches",
        contactId=contact_id,
        at="2027-01-01T09:00:00Z",
        channel="email",
        introductionStep="connect",
        otherContactId=other_id,
    )


def test_deleting_the_second_contact_keeps_the_touch_without_them(account, contact_id, other_id):
    log_introduction(account, contact_id, other_id)

    account.delete("contacts", other_id)

    (touch,) = account.list_records("touches")
    assert (touch["introductionStep"], touch["otherContactId"]) == ("connect", None)


def test_deleting_the_second_contact_leaves_their_name_in_no_pull(account, contact_id, other_id):
    create_draft(account, contact_id, purpose="introduction", otherContactId=other_id)
    log_introduction(account, contact_id, other_id)

    account.delete("contacts", other_id)

    assert "Luis" not in account.client.get("/sync").text


def test_touch_follows_a_merge_of_the_second_contact(account, contact_id, other_id):
    log_introduction(account, contact_id, other_id)
    target_id = account.create_contact("Luis M. Ortega")["id"]

    account.client.post(f"/contacts/{other_id}/merge", json={"targetContactId": target_id})

    assert [touch["otherContactId"] for touch in account.list_records("touches")] == [target_id]
