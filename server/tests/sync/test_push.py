from uuid import uuid4

import pytest

from tests.support.accounts import build_edit, format_days_ago


def test_update_keeps_omitted_fields(account):
    contact = account.create_contact(company="Northwind")

    updated = account.save("contacts", id=contact["id"], title="Director")

    assert (updated["company"], updated["title"]) == ("Northwind", "Director")


def test_older_edit_is_superseded_and_returns_the_current_record(account):
    contact = account.create_contact()

    result = account.edit("contacts", id=contact["id"], name="Old", updatedAt=format_days_ago(1))

    assert (result["status"], result["record"]) == ("superseded", contact)


def test_edit_with_an_equal_timestamp_applies(account):
    contact = account.create_contact()

    result = account.edit("contacts", id=contact["id"], name="New", updatedAt=contact["updatedAt"])

    assert (result["status"], result["record"]["name"]) == ("applied", "New")


def test_future_timestamp_is_clamped(set_time, account):
    contact = account.create_contact(updatedAt="9999-12-31T23:59:59-12:00")

    assert contact["updatedAt"] == "2027-01-12T09:00:00.000Z"


def test_repeated_edit_id_changes_nothing(set_time, account):
    contact = account.create_contact()
    edit = build_edit("contacts", id=contact["id"], name="First")
    account.push(edit)
    account.save("contacts", id=contact["id"], name="Second")

    [result] = account.push(edit)

    assert (result["status"], result["record"]["name"]) == ("applied", "Second")


def test_edits_of_one_push_apply_in_order(account):
    contact_id = str(uuid4())

    results = account.push(
        build_edit("contacts", id=contact_id, name="Maya"),
        build_edit("touches", contactId=contact_id, at="2026-12-01T12:00:00Z", channel="call"),
        build_edit("contacts", id=contact_id, tier="top"),
    )

    assert results[2]["record"]["nextDueAt"] == "2026-12-08"


@pytest.mark.parametrize(
    ("bad_edit", "expected_code"),
    [
        (build_edit("contacts", name=""), "validation_failed"),
        (build_edit("contacts", name="A\x00B"), "validation_failed"),
        (build_edit("contacts", name="Maya", id="not-a-uuid"), "validation_failed"),
        (build_edit("contacts", name="Maya", updatedAt="0001-01-01T00:00Z"), "validation_failed"),
        (build_edit("contacts", name="Maya", cadenceDays=10**30), "validation_failed"),
        (build_edit("unknown"), "validation_failed"),
        (build_edit("shortlists", date="2027-01-12"), "read_only"),
        (build_edit("shortlistItems", state="done"), "not_found"),
        (build_edit("followUps", contactId=str(uuid4()), text="Call"), "parent_not_found"),
    ],
)
def test_bad_edit_does_not_block_the_next(account, bad_edit, expected_code):
    rejected, applied = account.push(bad_edit, build_edit("contacts", name="Maya"))

    assert (rejected["status"], rejected["error"]["code"]) == ("rejected", expected_code)
    assert applied["status"] == "applied"


def test_rejected_update_leaves_the_record_unchanged(account):
    contact = account.create_contact()

    result = account.edit("contacts", id=contact["id"], name="New", phone="not a number")

    assert (result["status"], result["record"]) == ("rejected", contact)


def test_push_of_more_than_1000_edits_is_refused(account):
    edits = [build_edit("contacts", name="Maya") for _ in range(1001)]

    response = account.client.post("/sync", json={"edits": edits})

    assert response.status_code == 422
    assert "at most 1000" in response.json()["message"]


def test_user_record_cannot_be_deleted(account):
    result = account.edit("users", id=str(account.id), deletedAt=format_days_ago(0))

    assert result["error"]["code"] == "read_only"


def test_child_cannot_move_to_another_contact(account):
    touch = account.log_touch(account.create_contact()["id"])

    result = account.edit("touches", id=touch["id"], contactId=account.create_contact()["id"])

    assert result["error"]["code"] == "validation_failed"
