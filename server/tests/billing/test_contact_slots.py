from uuid import UUID

import pytest

from tests.billing.support import get_usage, insert_contacts, run_concurrently, set_plan
from warmlist.contact_slots.service import fill_contact_slots
from warmlist.contacts.models import Touch
from warmlist.sync.writes import begin_write


def swap_contacts(account, activated_ids=(), over_plan_limit_ids=()):
    body = {"activatedIds": activated_ids, "heldIds": over_plan_limit_ids}
    return account.client.post("/billing/contact-swaps", json=body)


def list_synced_ids(account):
    return {contact["id"] for contact in account.list_records("contacts")}


def search_names(account, is_over_plan_limit=True, **params):
    page = account.client.get(
        "/billing/contacts", params={"isHeld": is_over_plan_limit, **params}
    ).json()
    return [contact["name"] for contact in page["contacts"]]


def test_activation_fills_free_slots_with_the_most_recent_contacts(context, free_account):
    active_ids = insert_contacts(context, free_account, 48)
    over_plan_limit_ids = insert_contacts(context, free_account, 5, is_over_plan_limit=True)

    with context.open_session() as session:
        fill_contact_slots(begin_write(session, free_account.id))

    assert list_synced_ids(free_account) == {
        *active_ids,
        over_plan_limit_ids[3],
        over_plan_limit_ids[4],
    }


def test_upgrade_delivers_contacts_over_plan_limit_and_their_touches(context, free_account):
    (over_plan_limit_id,) = insert_contacts(context, free_account, 1, is_over_plan_limit=True)
    with context.open_session() as session:
        write = begin_write(session, free_account.id)
        touch = Touch(
            user_id=write.user.id, contact_id=UUID(over_plan_limit_id), at=write.now, channel="call"
        )
        write.save_row(touch)
    _, cursor = free_account.pull()

    set_plan(context, free_account, "pro")

    changes, _ = free_account.pull(cursor)
    assert [contact["id"] for contact in changes["contacts"]] == [over_plan_limit_id]
    assert [touch["contactId"] for touch in changes["touches"]] == [over_plan_limit_id]


def test_plan_change_reaches_a_synced_device(context, free_account):
    _, cursor = free_account.pull()

    set_plan(context, free_account, "pro")

    assert free_account.pull(cursor)[0]["users"][0]["plan"] == "pro"


def test_upgrade_leaves_other_users_contacts_over_plan_limit(context, free_account, create_account):
    other_free_account = create_account(plan="free")
    insert_contacts(context, other_free_account, 2, is_over_plan_limit=True)

    set_plan(context, free_account, "pro")

    assert get_usage(other_free_account)["contacts"]["heldCount"] == 2


def test_downgrade_keeps_every_contact(context, account):
    insert_contacts(context, account, 60)

    set_plan(context, account, "free")

    assert len(list_synced_ids(account)) == 60


def test_swap_exchanges_the_synced_contacts(context, free_account):
    active_ids = insert_contacts(context, free_account, 50)
    over_plan_limit_ids = insert_contacts(context, free_account, 2, is_over_plan_limit=True)

    swap_contacts(free_account, [over_plan_limit_ids[0]], [active_ids[0]])

    assert list_synced_ids(free_account) == {*active_ids[1:], over_plan_limit_ids[0]}


def test_swap_forces_a_full_pull(context, free_account):
    active_ids = insert_contacts(context, free_account, 2)
    _, cursor = free_account.pull()

    swap_contacts(free_account, over_plan_limit_ids=[active_ids[0]])

    assert free_account.client.get("/sync", params={"since": cursor}).json()["isReset"] is True


def test_swap_past_the_limit_changes_nothing(context, free_account):
    active_ids = insert_contacts(context, free_account, 50)
    over_plan_limit_ids = insert_contacts(context, free_account, 2, is_over_plan_limit=True)

    response = swap_contacts(free_account, over_plan_limit_ids, [active_ids[0]])

    assert response.status_code == 402
    assert list_synced_ids(free_account) == set(active_ids)


def test_concurrent_swaps_stop_at_the_limit(context, free_account):
    insert_contacts(context, free_account, 48)
    over_plan_limit_ids = insert_contacts(context, free_account, 20, is_over_plan_limit=True)

    run_concurrently(lambda: swap_contacts(free_account, [over_plan_limit_ids.pop()]), 20)

    assert get_usage(free_account)["contacts"] == {"used": 50, "limit": 50, "heldCount": 18}


def test_downgraded_user_swaps_one_for_one(context, free_account):
    active_ids = insert_contacts(context, free_account, 60)
    over_plan_limit_ids = insert_contacts(context, free_account, 1, is_over_plan_limit=True)

    response = swap_contacts(free_account, over_plan_limit_ids, [active_ids[0]])

    assert response.json()["contacts"] == {"used": 60, "limit": 50, "heldCount": 1}


def test_swap_of_another_users_contact_is_not_found(context, free_account, other_account):
    other_ids = insert_contacts(context, other_account, 1)

    assert swap_contacts(free_account, over_plan_limit_ids=other_ids).status_code == 404


def test_swap_with_an_id_in_both_lists_is_invalid(context, free_account):
    contact_ids = insert_contacts(context, free_account, 1)

    assert swap_contacts(free_account, contact_ids, contact_ids).status_code == 422


def test_pro_user_cannot_swap_contacts(context, account):
    contact_ids = insert_contacts(context, account, 1)

    assert (
        swap_contacts(account, over_plan_limit_ids=contact_ids).json()["code"]
        == "plan_has_no_limit"
    )


@pytest.mark.parametrize(
    ("is_over_plan_limit", "expected_names"),
    [(True, ["Over limit 1", "Over limit 0"]), (False, ["Active 0", "Active 1"])],
)
def test_search_lists_the_likeliest_swaps_first(
    context, free_account, is_over_plan_limit, expected_names
):
    insert_contacts(context, free_account, 2)
    insert_contacts(context, free_account, 2, is_over_plan_limit=True)

    assert search_names(free_account, is_over_plan_limit) == expected_names


@pytest.mark.parametrize(
    ("query", "expected_names"), [("maya NORTH", ["Maya Okafor"]), ("maya south", []), ("%", [])]
)
def test_search_needs_every_word_literally(context, free_account, query, expected_names):
    insert_contacts(
        context, free_account, 1, is_over_plan_limit=True, name="Maya Okafor", company="Northwind"
    )

    assert search_names(free_account, query=query) == expected_names


def test_search_pages_by_offset(context, free_account):
    insert_contacts(context, free_account, 101, is_over_plan_limit=True)

    first_page = free_account.client.get("/billing/contacts", params={"isHeld": True}).json()

    assert search_names(free_account, offset=first_page["nextOffset"]) == ["Over limit 0"]


def test_search_excludes_other_users_contacts(context, free_account, create_account):
    insert_contacts(context, create_account(plan="free"), 1, is_over_plan_limit=True)

    assert search_names(free_account) == []


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/billing/usage"),
        ("GET", "/billing/contacts?isHeld=true"),
        ("POST", "/billing/contact-swaps"),
        ("POST", "/billing/receipts"),
    ],
)
def test_route_requires_a_token(client, method, path):
    assert client.request(method, path).status_code == 401
