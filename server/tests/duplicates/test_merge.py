import pytest

from tests.billing.support import set_plan
from tests.signals.helpers import list_summaries, run_check
from tests.support.accounts import build_edit
from tests.support.imports import get_only_contact, import_crm, list_contacts


@pytest.fixture
def target(account):
    return account.create_contact("Ann Lee", company="Acme", email="ann@example.com", title="CEO")


@pytest.fixture
def source(account):
    fields = {"email": "lee@example.com", "phone": "+12025550101", "title": "Owner", "tier": "top"}
    return account.create_contact("Ann Lee", company="Acme", **fields)


def find_pair_id(account, contact_id):
    account.client.post("/duplicates/scan")
    pairs = account.list_records("duplicatePairs")
    return next(pair["id"] for pair in pairs if contact_id in pair.values())


def request_merge(account, pair_id, target_id):
    return account.client.post(f"/duplicates/{pair_id}/merge", json={"targetContactId": target_id})


def merge_into(account, target):
    response = request_merge(account, find_pair_id(account, target["id"]), target["id"])
    assert response.status_code == 204, response.text


def list_contact_ids(account, collection):
    return [record["contactId"] for record in account.list_records(collection)]


def test_target_keeps_its_values_and_gains_the_missing_ones(account, source, target):
    merge_into(account, target)

    contact = get_only_contact(account)
    assert (contact["id"], contact["title"], contact["phone"]) == (
        target["id"],
        "CEO",
        "+12025550101",
    )
    assert contact["alternateEmails"] == ["lee@example.com"]


def test_closer_tier_and_latest_touch_set_the_due_date(set_time, account, source, target):
    account.log_touch(source["id"], days_ago=2)
    account.log_touch(target["id"], days_ago=20)

    merge_into(account, target)

    assert get_only_contact(account)["nextDueAt"] == "2027-01-17"


def test_touches_and_follow_ups_reach_devices_under_the_target(account, source, target):
    account.log_touch(source["id"], note="Lunch")
    account.save("followUps", contactId=source["id"], text="Send the deck")
    _, cursor = account.pull()

    merge_into(account, target)

    changes, _ = account.pull(cursor)
    moved_records = [*changes["touches"], *changes["followUps"]]
    assert [(record["contactId"], record["deletedAt"]) for record in moved_records] == [
        (target["id"], None)
    ] * 2


def test_notes_move_to_the_target(account, source, target):
    note = {"contactId": source["id"], "text": "Call her Friday", "recordedAt": source["createdAt"]}
    account.client.post("/extractions", json=note)

    merge_into(account, target)

    assert list_contact_ids(account, "voiceNotes") == [target["id"]]


def test_target_gets_each_tag_once(account, source, target):
    golf, vip = (account.save("tags", name=name, color="#112233") for name in ("Golf", "VIP"))
    for contact, tag in [(source, golf), (source, vip), (target, vip)]:
        account.save("contactTags", contactId=contact["id"], tagId=tag["id"])

    merge_into(account, target)

    assert list_contact_ids(account, "contactTags") == [target["id"]] * 2


def test_today_lists_the_merged_contact_once(account, source, target):
    account.open_today()

    merge_into(account, target)

    assert list_contact_ids(account, "shortlistItems") == [target["id"]]


def test_edit_queued_for_the_source_reaches_the_target(account, source, target):
    queued_edit = build_edit("contacts", id=source["id"], birthday="--03-15")
    merge_into(account, target)

    account.push(queued_edit)

    assert get_only_contact(account)["birthday"] == "--03-15"


def test_touch_queued_for_the_source_reaches_the_target(account, source, target):
    merge_into(account, target)

    assert account.log_touch(source["id"])["contactId"] == target["id"]


def test_reimport_does_not_split_a_merged_contact(account):
    lines = ("Name,Company,Title", "Ann Lee,Acme,Owner", "Ann Lee,Acme,CEO")
    import_crm(account, *lines)
    merge_into(account, list_contacts(account)[0])

    summary = import_crm(account, *lines)

    assert (summary["createdCount"], summary["mergedCount"]) == (0, 2)


def test_profile_url_of_the_source_matches_the_target(account, source, target):
    account.save("contacts", id=source["id"], profileUrl="linkedin.com/in/ann-old")
    account.save("contacts", id=target["id"], profileUrl="linkedin.com/in/ann-new")
    merge_into(account, target)

    import_crm(account, "Name,LinkedIn", "Ann Lee,linkedin.com/in/ann-old")

    assert get_only_contact(account)["sources"] == ["crm_csv"]


def test_merge_that_activates_the_target_delivers_its_touches(context, account, source, target):
    touch = account.log_touch(target["id"])
    pair_id = find_pair_id(account, target["id"])
    set_plan(context, account, "free")
    swap = {"activatedIds": [], "heldIds": [target["id"]]}
    account.client.post("/billing/contact-swaps", json=swap)
    _, cursor = account.pull()

    request_merge(account, pair_id, target["id"])

    assert [record["id"] for record in account.pull(cursor)[0]["touches"]] == [touch["id"]]


@pytest.mark.parametrize("target_birthday", [None, "--01-12"])
def test_merge_on_a_birthday_leaves_one_signal(set_time, account, source, target, target_birthday):
    account.save("contacts", id=source["id"], birthday="--01-12")
    account.save("contacts", id=target["id"], birthday=target_birthday)
    run_check(account)
    merge_into(account, target)

    run_check(account)

    assert list_summaries(account) == ["Birthday on 12 January"]


def test_other_pairs_of_the_source_move_to_the_target(account, target, source):
    third_contact = account.create_contact("Dr Lee", email="lee@example.com")

    merge_into(account, target)

    (pair,) = account.list_records("duplicatePairs")
    assert {pair["contactId"], pair["otherContactId"]} == {target["id"], third_contact["id"]}


def test_target_outside_the_pair_is_refused(account, source, target):
    unrelated_id = account.create_contact("Bo Park")["id"]

    response = request_merge(account, find_pair_id(account, target["id"]), unrelated_id)

    assert response.status_code == 422


def test_another_user_cannot_merge_a_pair(account, other_account, source, target):
    response = request_merge(other_account, find_pair_id(account, target["id"]), target["id"])

    assert response.status_code == 404
    assert len(list_contacts(account)) == 2
