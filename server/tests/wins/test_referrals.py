import pytest

from tests.support.imports import complete_import_action, import_crm, list_contacts
from tests.wins.helpers import get_referrer_id, merge_contacts, set_referrer


@pytest.fixture
def marcus(account):
    return account.create_contact("Marcus Webb")


@pytest.fixture
def ann(account, marcus):
    return account.create_contact("Ann Lee", referredByContactId=marcus["id"])


def list_refused_fields(result):
    return list(result["error"]["details"]["fields"])


def test_contact_cannot_refer_itself(account, ann):
    assert list_refused_fields(set_referrer(account, ann, ann)) == ["referredByContactId"]


def test_another_users_contact_is_refused_as_referrer(account, other_account, ann):
    result = set_referrer(account, ann, other_account.create_contact())

    assert list_refused_fields(result) == ["referredByContactId"]


def test_deleted_contact_is_refused_as_referrer(account, ann):
    deleted = account.delete("contacts", account.create_contact()["id"])

    assert list_refused_fields(set_referrer(account, ann, deleted)) == ["referredByContactId"]


def test_queued_edit_follows_a_merge_of_the_referrer(account, ann):
    source, target = account.create_contact("Jo"), account.create_contact("Jo Park")
    merge_contacts(account, source, target)

    assert set_referrer(account, ann, source)["record"]["referredByContactId"] == target["id"]


def test_queued_edit_is_refused_when_the_referrer_was_merged_into_the_contact(account, marcus):
    source = account.create_contact("M. Webb")
    merge_contacts(account, source, marcus)

    assert list_refused_fields(set_referrer(account, marcus, source)) == ["referredByContactId"]


def test_merged_referrer_is_replaced_by_its_target(account, marcus, ann):
    target = account.create_contact("M. Webb")

    merge_contacts(account, marcus, target)

    assert get_referrer_id(account, ann) == target["id"]


def test_target_without_a_referrer_takes_that_of_the_source(account, marcus, ann):
    target = account.create_contact("A. Lee")

    merge_contacts(account, ann, target)

    assert [get_referrer_id(account, row) for row in (target, ann)] == [marcus["id"], None]


def test_target_keeps_its_own_referrer(account, marcus, ann):
    source = account.create_contact("A. Lee", referredByContactId=account.create_contact()["id"])

    merge_contacts(account, source, ann)

    assert get_referrer_id(account, ann) == marcus["id"]


@pytest.mark.parametrize("is_referrer_the_target", [True, False])
def test_merge_with_the_referrer_leaves_no_self_referral(
    account, marcus, ann, is_referrer_the_target
):
    source, target = (ann, marcus) if is_referrer_the_target else (marcus, ann)

    merge_contacts(account, source, target)

    assert get_referrer_id(account, target) is None


def test_merge_with_the_referrer_takes_the_referrers_referrer(account, marcus, ann):
    jo = account.create_contact("Jo Park")
    set_referrer(account, marcus, jo)

    merge_contacts(account, marcus, ann)

    assert get_referrer_id(account, ann) == jo["id"]


def test_deleting_the_referrer_clears_the_referral(account, marcus, ann):
    account.delete("contacts", marcus["id"])

    assert get_referrer_id(account, ann) is None


def test_tombstone_does_not_name_its_referrer(account, ann):
    assert account.delete("contacts", ann["id"])["referredByContactId"] is None


def test_import_undo_keeps_both_contacts_of_a_referral(account):
    summary = import_crm(account, "Name", "Ann Lee", "Bo Park", "Cy Diaz")
    contacts = {contact["name"]: contact for contact in list_contacts(account)}
    set_referrer(account, contacts["Ann Lee"], contacts["Bo Park"])

    complete_import_action(account, summary, "undo")

    assert {contact["name"] for contact in list_contacts(account)} == {"Ann Lee", "Bo Park"}
