from collections import Counter
from datetime import date, timedelta

from tests.support.accounts import build_edit, format_days_ago
from tests.support.jobs import run_queued_tasks

TOP_COUNT = 15
WARM_COUNT = 100
CONTACT_COUNT = 3000
DAY_COUNT = 365


def import_network(context, account):
    rows = [["First Name", "Last Name", "URL", "Company", "Position", "Connected On"]] + [
        ["Person", f"No{number}", f"https://www.linkedin.com/in/p{number}", "", "", "14 Mar 2024"]
        for number in range(CONTACT_COUNT)
    ]
    account.client.post("/imports/network", json={"tier": "other", "rows": rows})
    run_queued_tasks(context)
    return [contact["id"] for contact in account.list_records("contacts")]


def touch_listed_contacts(account):
    contact_ids = [item["contactId"] for item in account.open_today()["items"]]
    account.push(
        *(
            build_edit("touches", contactId=contact_id, at=format_days_ago(0), channel="email")
            for contact_id in contact_ids
        )
    )
    return contact_ids


def test_weekly_clients_are_reached_every_9_days_among_3000_contacts(set_time, context, account):
    account.save("users", id=str(account.id), shortlistSize=8)
    contact_ids = import_network(context, account)
    tiers = ["top"] * TOP_COUNT + ["warm"] * WARM_COUNT
    account.push(
        *(
            build_edit("contacts", id=contact_id, tier=tier)
            for contact_id, tier in zip(contact_ids, tiers, strict=False)
        )
    )

    touch_counts = Counter()
    for day in range(DAY_COUNT):
        set_time(f"{date(2027, 1, 12) + timedelta(day)}T09:00Z")
        touch_counts.update(touch_listed_contacts(account))

    top_touch_count = sum(touch_counts[contact_id] for contact_id in contact_ids[:TOP_COUNT])
    assert len(contact_ids) == CONTACT_COUNT
    assert DAY_COUNT * TOP_COUNT / top_touch_count <= 9
