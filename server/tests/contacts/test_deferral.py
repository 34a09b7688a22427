import pytest

from tests.support.imports import get_only_contact, import_crm

HEADER = "Email,Last Contacted"
STALE_ROW = "ann@example.com,2025-05-20"


def is_deferred(account):
    return get_only_contact(account)["isCadenceDeferred"]


@pytest.fixture
def lead_id(set_time, account):
    import_crm(account, HEADER, STALE_ROW)
    return get_only_contact(account)["id"]


def test_deleting_the_only_logged_touch_restores_the_deferral(account, lead_id):
    account.delete("touches", account.log_touch(lead_id)["id"])

    assert is_deferred(account) is True


def test_deferral_stays_ended_while_a_logged_touch_remains(account, lead_id):
    account.log_touch(lead_id, days_ago=3)

    account.delete("touches", account.log_touch(lead_id)["id"])

    assert is_deferred(account) is False


def test_restoring_a_deleted_touch_ends_the_deferral_again(account, lead_id):
    touch_id = account.log_touch(lead_id)["id"]
    account.delete("touches", touch_id)

    account.save("touches", id=touch_id, deletedAt=None)

    assert is_deferred(account) is False


def test_deleting_a_touch_keeps_a_tier_that_was_picked_since(account, lead_id):
    touch_id = account.log_touch(lead_id)["id"]
    account.save("contacts", id=lead_id, tier="top")

    account.delete("touches", touch_id)

    assert is_deferred(account) is False


def test_undoing_a_tier_pick_restores_the_deferral(account):
    import_crm(account, "Email", "ann@example.com")
    contact_id = get_only_contact(account)["id"]
    account.save("contacts", id=contact_id, tier="top", isCadenceDeferred=False)

    account.save("contacts", id=contact_id, tier="other", isCadenceDeferred=True)

    assert is_deferred(account) is True


def test_picking_the_tier_that_the_contact_has_ends_the_deferral(account, lead_id):
    account.save("contacts", id=lead_id, tier="other", isCadenceDeferred=False)

    assert is_deferred(account) is False


def test_returning_to_tier_other_does_not_make_an_imported_date_overdue(account, lead_id):
    account.save("contacts", id=lead_id, tier="top")

    account.save("contacts", id=lead_id, tier="other")

    assert is_deferred(account) is True


@pytest.mark.parametrize(
    ("fields", "row", "is_expected_deferred"),
    [
        ({}, STALE_ROW, True),
        ({}, "ann@example.com,2027-01-04", False),
        ({"tier": "warm"}, STALE_ROW, False),
        ({"cadenceDays": 60}, STALE_ROW, False),
    ],
)
def test_imported_date_defers_only_an_other_contact_that_it_would_make_due(
    set_time, account, fields, row, is_expected_deferred
):
    account.create_contact(email="ann@example.com", **fields)

    import_crm(account, HEADER, row)

    assert is_deferred(account) is is_expected_deferred


def test_deleting_the_imported_date_of_a_typed_contact_ends_its_deferral(set_time, account):
    account.create_contact(email="ann@example.com")
    import_crm(account, HEADER, STALE_ROW)

    account.delete("touches", account.list_records("touches")[0]["id"])

    assert is_deferred(account) is False
