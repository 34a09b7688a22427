from uuid import uuid4

import pytest

from tests.support.accounts import build_edit, format_days_ago
from tests.support.imports import import_crm
from tests.support.statements import record_statements

NOW = "2027-01-12T09:00:00Z"
BULK_ACTIONS = {
    "create": ("contacts", None, {"name": "Ann Moss", "title": "Owner", "phone": "202-555-0101"}),
    "raise the tier": ("contacts", "id", {"tier": "top"}),
    "lower the tier": ("contacts", "id", {"tier": "other"}),
    "archive": ("contacts", "id", {"isArchived": True}),
    "delete": ("contacts", "id", {"deletedAt": NOW}),
    "tag": ("contactTags", "contactId", {}),
    "log a touch": ("touches", "contactId", {"at": NOW, "channel": "call"}),
}

pytestmark = pytest.mark.usefixtures("set_time")


def count_statements(context, account, action, contact_count):
    """Apply `action` to imported contacts, which differ in the columns that it changes."""
    lines = (
        f"Person {index},{'Acme' * (index % 2)},{'2025-03-14' * (index % 3 != 1)}"
        for index in range(contact_count)
    )
    import_crm(account, "Name,Company,Last Contacted", *lines, tier="warm")
    collection, id_field, fields = BULK_ACTIONS[action]
    fields = {**fields, "tagId": account.save("tags", name="Golf")["id"]}
    edits = [
        build_edit(collection, **fields, **({id_field: contact["id"]} if id_field else {}))
        for contact in account.list_records("contacts")
    ]

    with record_statements(context) as statements:
        results = account.push(*edits)

    assert [result["status"] for result in results] == ["applied"] * contact_count
    return len(statements)


@pytest.mark.parametrize("action", BULK_ACTIONS)
def test_statement_count_is_independent_of_the_edit_count(context, create_account, action):
    small_count = count_statements(context, create_account(), action, contact_count=150)

    assert count_statements(context, create_account(), action, contact_count=300) == small_count


def test_rejected_edit_costs_its_batch_few_statements(context, account):
    edits = [build_edit("contacts", name=f"Person {index}") for index in range(1000)]
    edits[456]["record"]["phone"] = "not a number"

    with record_statements(context) as statements:
        results = account.push(*edits)

    assert [index for index, result in enumerate(results) if result["error"]] == [456]
    assert len(statements) < 250


def test_batch_fills_exactly_the_free_slots(create_account):
    account = create_account(plan="free")

    results = account.push(*(build_edit("contacts", name=f"Person {index}") for index in range(65)))

    assert [result["status"] for result in results] == ["applied"] * 50 + ["rejected"] * 15


def test_edit_id_that_repeats_within_a_push_applies_once(account):
    edit = build_edit("contacts", name="Maya")
    repetition = {**edit, "record": {**edit["record"], "id": str(uuid4())}}

    account.push(edit, repetition)

    assert [contact["id"] for contact in account.list_records("contacts")] == [edit["record"]["id"]]


def test_contact_can_be_referred_by_one_created_earlier_in_the_batch(account):
    referrer = build_edit("contacts", name="Maya")
    referrer_id = referrer["record"]["id"]

    results = account.push(
        referrer, build_edit("contacts", name="Ben", referredByContactId=referrer_id)
    )

    assert results[1]["record"]["referredByContactId"] == referrer_id


def test_superseded_edit_leaves_the_others_of_its_batch_applied(account):
    maya, ben = account.create_contact("Maya"), account.create_contact("Ben")

    results = account.push(
        build_edit("contacts", id=maya["id"], tier="top", updatedAt=format_days_ago(1)),
        build_edit("contacts", id=ben["id"], tier="top"),
    )

    assert [(result["status"], result["record"]["tier"]) for result in results] == [
        ("superseded", "other"),
        ("applied", "top"),
    ]


def test_deletion_with_a_snake_case_key_leaves_the_next_contact_its_referrals(account):
    ann, ben = account.create_contact("Ann"), account.create_contact("Ben")
    account.save("contacts", name="Cy", referredByContactId=ben["id"])

    account.push(
        build_edit("contacts", id=ann["id"], deleted_at=NOW),
        build_edit("contacts", id=ben["id"], tier="top"),
    )

    assert {item["referredByContactId"] for item in account.list_records("contacts")} == {
        None,
        ben["id"],
    }
