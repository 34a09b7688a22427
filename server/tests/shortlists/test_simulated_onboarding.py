"""Four weeks after an onboarding with a network export, a stale CRM and 26 picks."""

import os
from collections import defaultdict
from datetime import date, timedelta
from itertools import pairwise
from random import Random

import pytest

from tests.shortlists.simulated_network import (
    CRM_COUNT,
    CUSTOMER_COUNT,
    build_crm_export,
    build_network_export,
    create_people,
)
from tests.support.accounts import build_edit, format_days_ago
from tests.support.imports import complete_import
from tests.support.jobs import run_job

FIRST_DAY = date(2027, 1, 12)
DAY_COUNT = 28
PICK_COUNT = 26
REIMPORT_DAY_INDEX = 10
JOB_CHANGE_COUNT = 45


def pick_key_people(random, account, people):
    """Accept the suggested top clients, and search for warm ones. Return the tiers by id."""
    suggestions = account.client.get("/imports/tier-suggestions").json()["suggestions"]
    tiers = {person["contactId"]: person["tier"] for person in suggestions}
    assert list(tiers.values()) == ["top"] * CUSTOMER_COUNT
    for person in random.sample(people[CRM_COUNT:], PICK_COUNT - CUSTOMER_COUNT):
        matches = account.client.get("/key-people", params={"query": person.company}).json()
        (match,) = (match for match in matches["people"] if match["company"] == person.company)
        tiers[match["contactId"]] = "warm"
    picks = [{"contactId": contact_id, "tier": tier} for contact_id, tier in tiers.items()]
    assert account.client.post("/key-people", json={"picks": picks}).status_code == 200
    return tiers


def import_job_changes(random, account, people):
    for person in random.sample(people, JOB_CHANGE_COUNT):
        person.company = f"Newco {person.number}"
    complete_import(account, "network", rows=build_network_export(people))


def touch_listed_contacts(account):
    items = account.open_today()["items"]
    account.push(
        *(
            build_edit(
                "touches", contactId=item["contactId"], at=format_days_ago(0), channel="call"
            )
            for item in items
        )
    )
    return items


def simulate_four_weeks(set_time, context, account, seed):
    """Return the picked tiers by contact id, and each day's items."""
    random = Random(seed)
    people = create_people(random, FIRST_DAY)
    complete_import(account, "network", rows=build_network_export(people))
    account.open_today()
    complete_import(account, "crm_csv", rows=build_crm_export(random, people, FIRST_DAY))
    tiers = pick_key_people(random, account, people)

    daily_items = []
    for day_index in range(DAY_COUNT):
        set_time(f"{FIRST_DAY + timedelta(day_index)}T09:30Z")
        run_job(context, "signal-check")
        run_job(context, "build-shortlists")
        daily_items.append(touch_listed_contacts(account))
        if day_index == REIMPORT_DAY_INDEX:
            import_job_changes(random, account, people)
    return tiers, daily_items


def measure_outcome(tiers, daily_items):
    day_indexes = defaultdict(list)
    for day_index, items in enumerate(daily_items):
        for item in items:
            day_indexes[item["contactId"]].append(day_index)
    first_day_indexes = [min(day_indexes[contact_id], default=DAY_COUNT) for contact_id in tiers]
    return {
        "first_day_pick_count": first_day_indexes.count(0),
        "first_week_pick_count": sum(day_index < 7 for day_index in first_day_indexes),
        "longest_weekly_wait_days": max(
            later - earlier
            for contact_id, tier in tiers.items()
            if tier == "top"
            for earlier, later in pairwise([0, *day_indexes[contact_id], DAY_COUNT])
        ),
        "signal_count": sum(
            item["reason"] == "signal"
            for items in daily_items[REIMPORT_DAY_INDEX + 1 :]
            for item in items
        ),
    }


@pytest.mark.parametrize(("plan", "seed", "min_signal_count"), [("pro", 1, 30), ("free", 2, 0)])
def test_picks_lead_the_first_four_weeks(
    monkeypatch, set_time, context, create_account, plan, seed, min_signal_count
):
    # Contact ids break ties, so they must follow the seed too.
    monkeypatch.setattr(os, "urandom", Random(seed).randbytes)
    account = create_account(plan=plan)

    outcome = measure_outcome(*simulate_four_weeks(set_time, context, account, seed))

    assert outcome["first_day_pick_count"] >= 5
    assert outcome["first_week_pick_count"] >= 22
    assert outcome["longest_weekly_wait_days"] <= 9
    assert outcome["signal_count"] >= min_signal_count
