from uuid import uuid4

import pytest

from warmlist.saved_filters.models import MAX_SAVED_FILTER_COUNT


@pytest.fixture
def all_filters(account):
    return [
        account.save("savedFilters", name=f"Filter {index}")
        for index in range(MAX_SAVED_FILTER_COUNT)
    ]


def test_saved_filter_is_pulled_with_its_criteria(account):
    criteria = {
        "searchText": "founder",
        "tiers": ["top"],
        "locationKeys": ["portland|or"],
        "sources": ["network", "manual"],
        "isArchived": True,
    }

    account.save("savedFilters", name="Founders", **criteria)

    [record] = account.list_records("savedFilters")
    assert {name: record[name] for name in criteria} == criteria


def test_merged_tag_is_replaced_by_the_kept_tag(account):
    tag = account.save("tags", name="Client")
    duplicate = account.save("tags", name="client")

    record = account.save("savedFilters", name="Clients", tagIds=[duplicate["id"], tag["id"]])

    assert record["tagIds"] == [tag["id"]]


def test_deleting_a_tag_does_not_widen_the_filter(account):
    tag = account.save("tags", name="Client")
    account.save("savedFilters", name="Clients", tagIds=[tag["id"]])

    account.delete("tags", tag["id"])

    assert account.list_records("savedFilters")[0]["tagIds"] == [tag["id"]]


def test_filter_with_a_tag_that_no_longer_exists_is_accepted(account):
    tag_id = str(uuid4())

    assert account.save("savedFilters", name="Clients", tagIds=[tag_id])["tagIds"] == [tag_id]


def test_deletion_erases_the_text(account):
    record = account.save("savedFilters", name="Maya", searchText="maya", locationKeys=["oslo"])

    result = account.edit("savedFilters", id=record["id"], deletedAt=record["updatedAt"])

    tombstone = result["record"]
    assert (tombstone["name"], tombstone["searchText"], tombstone["locationKeys"]) == ("", "", [])


def test_filter_past_the_limit_is_rejected(account, all_filters):
    result = account.edit("savedFilters", name="One more")

    assert result["error"]["code"] == "too_many_saved_filters"


def test_deleted_filter_does_not_count_towards_the_limit(account, all_filters):
    account.delete("savedFilters", all_filters[0]["id"])

    assert account.edit("savedFilters", name="One more")["status"] == "applied"


def test_rename_is_accepted_at_the_limit(account, all_filters):
    assert account.edit("savedFilters", id=all_filters[0]["id"], name="New")["status"] == "applied"


@pytest.mark.parametrize(
    "fields", [{"name": " "}, {"tiers": ["gold"]}, {"locationKeys": ["oslo"] * 101}]
)
def test_invalid_field_is_rejected(account, fields):
    result = account.edit("savedFilters", **{"name": "Clients", **fields})

    assert result["error"]["code"] == "validation_failed"
