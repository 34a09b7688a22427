from uuid import uuid4

import pytest

from tests.support.imports import (
    build_network_rows,
    complete_import,
    get_only_contact,
    import_crm,
    import_network,
    list_contacts,
)

CRM_HEADER = "Name,Email,Job Title,Lifecycle Stage"


def search_people(account, **parameters):
    return account.client.get("/key-people", params=parameters).json()


def post_picks(account, people, tier):
    picks = [{"contactId": person["contactId"], "tier": tier} for person in people]
    return account.client.post("/key-people", json={"picks": picks})


def list_suggestions(account):
    return account.client.get("/imports/tier-suggestions").json()["suggestions"]


def list_names(account):
    return [contact["name"] for contact in list_contacts(account)]


@pytest.fixture
def full_account(create_account):
    """A free account whose 50 slots hold 49 owners and one clerk."""
    account = create_account(plan="free")
    import_network(account, "Cy,Clerk,linkedin.com/in/cy,,Acme,Clerk,14 Mar 2024")
    complete_import(account, "network", rows=build_network_rows(49))
    return account


def test_row_that_a_large_file_marks_top_is_not_suggested_as_warm(set_time, account):
    others = (f"Clerk No{index},clerk{index}@example.com,," for index in range(100))
    import_crm(account, "Name,Email,Tier,Last Contacted", *others, "Tom,t@x.com,top,2027-01-05")

    assert [person["tier"] for person in list_suggestions(account)] == ["top"]


def test_import_activates_the_most_relevant(create_account):
    account = create_account(plan="free")
    rows = build_network_rows(51)
    rows[1][5] = "Clerk"

    complete_import(account, "network", rows=rows)

    assert [contact["title"] for contact in list_contacts(account)] == ["Owner"] * 50


def test_customer_over_the_plan_limit_is_suggested_as_top(full_account):
    import_crm(
        full_account,
        CRM_HEADER,
        "Di Rao,di@example.com,Buyer,Customer",
        "Ed Ng,ed@example.com,,Lead",
    )

    (suggestion,) = list_suggestions(full_account)

    del suggestion["contactId"]
    assert suggestion == {
        "name": "Di Rao",
        "title": "Buyer",
        "company": None,
        "tier": "top",
        "reason": "crm_customer",
        "evidence": ["crm_customer"],
        "isCadenceDeferred": True,
        "isOverPlanLimit": True,
        "sentMailCount": 0,
        "messageCount": 0,
        "meetingCount": 0,
        "lastTouchAt": None,
    }


def test_customers_past_25_are_suggested_as_warm(account):
    lines = (f"Di Rao{index},di{index}@example.com,,Customer" for index in range(27))
    import_crm(account, CRM_HEADER, *lines)

    assert [person["tier"] for person in list_suggestions(account)] == ["top"] * 25 + ["warm"] * 2


def test_picked_customer_is_not_suggested_again(account):
    import_crm(account, CRM_HEADER, "Di Rao,di@example.com,,Customer")

    post_picks(account, list_suggestions(account), "warm")

    assert list_suggestions(account) == []


def test_search_finds_a_contact_over_the_plan_limit(full_account):
    import_crm(full_account, CRM_HEADER, "Di Rao,di@example.com,Buyer,Lead")

    (person,) = search_people(full_account, query="rao buy")["people"]

    assert (person["name"], person["isOverPlanLimit"]) == ("Di Rao", True)


def test_search_pages_through_everyone_by_relevance(full_account):
    complete_import(full_account, "network", rows=build_network_rows(100))

    first_page = search_people(full_account)
    last_page = search_people(full_account, offset=first_page["nextOffset"])

    assert [person["name"] for person in last_page["people"]] == ["Cy Clerk"]
    assert last_page["nextOffset"] is None


def test_pick_starts_the_tiers_cadence(set_time, account):
    import_crm(account, CRM_HEADER, "Di Rao,di@example.com,,Lead")

    post_picks(account, search_people(account)["people"], "top")

    contact = get_only_contact(account)
    assert (contact["isCadenceDeferred"], contact["nextDueAt"]) == (False, "2027-01-19")


def test_taking_a_pick_back_defers_the_contact_again(account):
    import_crm(account, CRM_HEADER, "Di Rao,di@example.com,,Lead")
    people = search_people(account)["people"]
    post_picks(account, people, "top")

    post_picks(account, people, "other")

    contact = get_only_contact(account)
    assert (contact["tier"], contact["isCadenceDeferred"]) == ("other", True)


def test_pick_takes_the_slot_of_the_least_relevant_contact(full_account):
    import_crm(full_account, CRM_HEADER, "Di Rao,di@example.com,,Lead")

    response = post_picks(full_account, search_people(full_account, query="rao")["people"], "warm")

    names = list_names(full_account)
    assert response.json() == {"activatedCount": 1, "overPlanLimitPickCount": 0}
    assert (len(names), "Di Rao" in names, "Cy Clerk" in names) == (50, True, False)


def test_contact_that_the_user_touched_keeps_its_slot(full_account):
    (clerk,) = search_people(full_account, query="clerk")["people"]
    full_account.log_touch(clerk["contactId"])
    import_crm(full_account, CRM_HEADER, "Di Rao,di@example.com,,Lead")

    post_picks(full_account, search_people(full_account, query="rao")["people"], "warm")

    assert "Cy Clerk" in list_names(full_account)


def test_pick_never_takes_the_slot_of_another_pick(full_account):
    post_picks(full_account, search_people(full_account)["people"], "warm")
    import_crm(full_account, CRM_HEADER, "Di Rao,di@example.com,,Lead")

    response = post_picks(full_account, search_people(full_account, query="rao")["people"], "top")

    assert response.json() == {"activatedCount": 0, "overPlanLimitPickCount": 1}


def test_picker_does_not_reach_another_users_contacts(account, other_account):
    person = {"contactId": other_account.create_contact()["id"]}

    assert search_people(account)["people"] == []
    assert post_picks(account, [person], "top").status_code == 404


def test_contact_cannot_be_picked_twice_in_one_request(account):
    person = {"contactId": str(uuid4())}

    assert post_picks(account, [person, person], "top").status_code == 422
