from uuid import uuid4

import pytest

from tests.billing.support import get_usage, insert_contacts, run_concurrently, set_plan
from warmlist.core.errors import PlanLimitError
from warmlist.plans.models import QuotaKind
from warmlist.plans.quotas import release_quota, reserve_quota
from warmlist.sync.writes import begin_write

DRAFTS = QuotaKind.DRAFTS
VOICE_EXTRACTIONS = QuotaKind.VOICE_EXTRACTIONS


@pytest.fixture
def try_reserve(context):
    def reserve(account, kind, resource_id=None):
        try:
            with context.open_session() as session:
                reserve_quota(begin_write(session, account.id), kind, resource_id or uuid4())
        except PlanLimitError:
            return False
        return True

    return reserve


@pytest.fixture
def reserve_all(try_reserve):
    """Try ten reservations and return how many succeeded."""
    return lambda account, kind: sum(try_reserve(account, kind) for _ in range(10))


@pytest.mark.parametrize(("kind", "expected_count"), [(DRAFTS, 3), (VOICE_EXTRACTIONS, 5)])
def test_concurrent_reservations_stop_at_the_limit(free_account, try_reserve, kind, expected_count):
    results = run_concurrently(lambda: try_reserve(free_account, kind), 20)

    assert results.count(True) == expected_count


def test_pro_plan_has_no_quota(account, reserve_all):
    assert reserve_all(account, DRAFTS) == 10


def test_kinds_are_counted_separately(free_account, reserve_all):
    reserve_all(free_account, DRAFTS)

    assert reserve_all(free_account, VOICE_EXTRACTIONS) == 5


def test_users_are_counted_separately(create_account, reserve_all):
    reserve_all(create_account(plan="free"), DRAFTS)

    assert reserve_all(create_account(plan="free"), DRAFTS) == 3


def test_repeated_resource_id_succeeds_at_the_limit(free_account, try_reserve, reserve_all):
    draft_id = uuid4()
    try_reserve(free_account, DRAFTS, draft_id)
    reserve_all(free_account, DRAFTS)

    assert try_reserve(free_account, DRAFTS, draft_id) is True


def test_released_unit_can_be_used_again(context, free_account, try_reserve, reserve_all):
    draft_id = uuid4()
    try_reserve(free_account, DRAFTS, draft_id)

    with context.open_session() as session:
        release_quota(begin_write(session, free_account.id), DRAFTS, draft_id)

    assert reserve_all(free_account, DRAFTS) == 3


@pytest.mark.parametrize(
    ("kind", "instant", "expected_count"),
    [
        (DRAFTS, "2027-01-12T14:59Z", 0),
        (DRAFTS, "2027-01-12T15:00Z", 3),
        (VOICE_EXTRACTIONS, "2027-01-31T14:59Z", 0),
        (VOICE_EXTRACTIONS, "2027-01-31T15:00Z", 5),
    ],
)
def test_quota_resets_at_midnight_in_the_users_timezone(
    set_time, create_account, reserve_all, kind, instant, expected_count
):
    account = create_account(plan="free", timezone="Asia/Tokyo")
    reserve_all(account, kind)

    set_time(instant)

    assert reserve_all(account, kind) == expected_count


@pytest.mark.parametrize("timezone", ["Pacific/Kiritimati", "Pacific/Pago_Pago"])
def test_changing_the_timezone_gains_no_drafts(set_time, create_account, reserve_all, timezone):
    account = create_account(plan="free", timezone="UTC")
    reserve_all(account, DRAFTS)

    account.save("users", id=str(account.id), timezone=timezone)
    set_time("2027-01-12T23:59Z")

    assert reserve_all(account, DRAFTS) == 0


def test_usage_reports_each_allowance(set_time, context, free_account, try_reserve):
    insert_contacts(context, free_account, 4)
    insert_contacts(context, free_account, 2, is_over_plan_limit=True)
    try_reserve(free_account, DRAFTS)

    assert get_usage(free_account) == {
        "plan": "free",
        "contacts": {"used": 4, "limit": 50, "heldCount": 2},
        "drafts": {"used": 1, "limit": 3, "resetsAt": "2027-01-13T00:00:00.000Z"},
        "voiceExtractions": {"used": 0, "limit": 5, "resetsAt": "2027-02-01T00:00:00.000Z"},
        "subscription": None,
    }


def test_usage_has_no_limits_on_pro(account):
    usage = get_usage(account)

    assert [usage[key]["limit"] for key in ("contacts", "drafts", "voiceExtractions")] == [None] * 3


def test_usage_excludes_other_users_contacts(context, free_account, other_account):
    insert_contacts(context, other_account, 3)

    assert get_usage(free_account)["contacts"]["used"] == 0


def test_concurrent_contact_creations_stop_at_the_limit(context, free_account):
    insert_contacts(context, free_account, 45)

    results = run_concurrently(lambda: free_account.edit("contacts", name="New"), 20)

    assert [result["status"] for result in results].count("applied") == 5


def test_contact_past_the_limit_is_rejected_with_the_limit_name(context, free_account):
    insert_contacts(context, free_account, 50)

    error = free_account.edit("contacts", name="New")["error"]

    assert (error["code"], error["details"]) == ("plan_limit_reached", {"limit": "contacts"})


def test_deleting_a_contact_frees_its_slot(context, free_account):
    contact_ids = insert_contacts(context, free_account, 50)

    free_account.delete("contacts", contact_ids[0])

    assert free_account.edit("contacts", name="New")["status"] == "applied"


def test_downgraded_user_can_edit_contacts_past_the_limit(context, account):
    contact_ids = insert_contacts(context, account, 60)
    set_plan(context, account, "free")

    assert account.edit("contacts", id=contact_ids[-1], name="Renamed")["status"] == "applied"


def test_device_cannot_set_its_plan(free_account):
    free_account.edit("users", id=str(free_account.id), plan="pro")

    assert get_usage(free_account)["plan"] == "free"
