import pytest

from tests.billing.support import set_plan
from tests.support.imports import build_network_rows, complete_import, import_crm, list_contacts
from warmlist.imports import runner
from warmlist.imports.merging import batch


def import_network_of(account, row_count, **body):
    return complete_import(account, "network", rows=build_network_rows(row_count), **body)


def count_deferred(account):
    return sum(contact["isCadenceDeferred"] for contact in list_contacts(account))


def set_deferred(account, import_id, is_deferred):
    body = {"isCadenceDeferred": is_deferred}
    return account.client.put(f"/imports/{import_id}/deferred-cadence", json=body)


@pytest.mark.parametrize(
    ("row_count", "tier", "expected_count"),
    [(1, "other", 1), (100, "warm", 0), (101, "warm", 101), (101, "top", 101)],
)
def test_import_defers_tier_other_and_any_tier_past_100(account, row_count, tier, expected_count):
    summary = import_network_of(account, row_count, tier=tier)

    assert count_deferred(account) == summary["deferredContactCount"] == expected_count


def test_deferral_covers_batches_before_the_threshold(account, monkeypatch):
    monkeypatch.setattr(runner, "BATCH_SIZE", 40)

    import_network_of(account, 170, tier="warm")

    assert count_deferred(account) == 170


def test_merged_contacts_do_not_count_toward_deferral(account):
    import_network_of(account, 100, tier="warm")

    import_network_of(account, 150, tier="warm")

    assert count_deferred(account) == 0


def test_switch_clears_the_deferred_flags(account):
    import_id = import_network_of(account, 101)["id"]

    assert set_deferred(account, import_id, False).json()["isCadenceDeferred"] is False
    assert count_deferred(account) == 0


def test_switch_does_not_defer_a_contact_that_the_user_touched(account):
    import_id = import_network_of(account, 101)["id"]
    set_deferred(account, import_id, False)
    account.log_touch(list_contacts(account)[0]["id"])

    set_deferred(account, import_id, True)

    assert count_deferred(account) == 100


def test_switch_cannot_defer_a_small_import_of_warm_contacts(account):
    import_id = import_network_of(account, 1, tier="warm")["id"]

    assert set_deferred(account, import_id, True).status_code == 409


def test_another_user_cannot_use_the_switch(account, other_account):
    import_id = import_network_of(account, 101)["id"]

    assert set_deferred(other_account, import_id, False).status_code == 404
    assert count_deferred(account) == 101


def test_imported_touch_does_not_clear_the_deferred_flag(account):
    import_network_of(account, 101)

    import_crm(account, "Name,URL,Last Contacted", "Ann,linkedin.com/in/ann0,2026-01-05")

    assert count_deferred(account) == 101


def test_free_plan_activates_the_50_most_recent_and_keeps_the_rest(create_account):
    account = create_account(plan="free")
    rows = build_network_rows(60)
    rows[-1][1], rows[-1][-1] = "Zed", "15 Mar 2024"

    summary = complete_import(account, "network", rows=rows)

    names = [contact["name"] for contact in list_contacts(account)]
    assert (summary["createdCount"], summary["overLimitContactCount"]) == (60, 10)
    assert (len(names), names[-1]) == (50, "Ann Zed")


@pytest.mark.parametrize(("row_count", "expected_count"), [(150, 0), (151, 101)])
def test_upgrade_that_activates_more_than_100_contacts_defers_them(
    context, create_account, row_count, expected_count
):
    account = create_account(plan="free")
    import_network_of(account, 80, tier="warm")
    import_network_of(account, row_count, tier="warm")

    set_plan(context, account, "pro")

    assert count_deferred(account) == expected_count


def test_upgrade_respects_a_cleared_switch(context, create_account):
    account = create_account(plan="free")
    set_deferred(account, import_network_of(account, 160)["id"], False)

    set_plan(context, account, "pro")

    assert count_deferred(account) == 0


def test_contacts_over_the_plan_limit_merge_like_any_other(create_account):
    account = create_account(plan="free")
    import_network_of(account, 60)

    summary = import_network_of(account, 60)

    assert (summary["createdCount"], summary["mergedCount"]) == (0, 60)


def test_rows_past_the_account_capacity_are_skipped_with_a_reason(account, monkeypatch):
    monkeypatch.setattr(batch, "MAX_CONTACTS_PER_USER", 3)
    account.create_contact()

    summary = import_network_of(account, 5)

    assert (summary["createdCount"], summary["skippedRowCount"]) == (2, 3)
    assert summary["issues"][0]["code"] == "contact_limit_reached"
