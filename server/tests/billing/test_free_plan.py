"""The free limits through the routes of the features that they apply to."""

from uuid import uuid4

import pytest

from tests.billing.support import get_usage, run_concurrently, set_plan
from tests.signals.helpers import promote_maya
from tests.support.jobs import run_queued_tasks


def import_rows(account, row_count, prefix="person"):
    rows = [[f"{prefix} {index}", f"{prefix}{index}@example.com"] for index in range(row_count)]
    body = {"tier": "other", "rows": [["Name", "Email"], *rows]}
    assert account.client.post("/imports/crm_csv", json=body).status_code == 202


def buy_pro(account):
    body = {"store": "app_store", "receipt": f"fake:{account.id}:warmlist.pro.yearly"}
    assert account.client.post("/billing/receipts", json=body).status_code == 200


@pytest.fixture
def request_draft(free_account):
    body = {"contactId": free_account.create_contact()["id"], "channel": "email"}
    return lambda: free_account.client.post("/drafts", json={"id": str(uuid4()), **body})


def test_upgrade_lifts_the_draft_limit(free_account, request_draft):
    run_concurrently(request_draft, 3)

    buy_pro(free_account)

    assert request_draft().is_success


def test_imports_together_activate_fifty_contacts(context, free_account):
    import_rows(free_account, 40, "first")
    run_queued_tasks(context)
    import_rows(free_account, 40, "second")
    run_queued_tasks(context)

    assert get_usage(free_account)["contacts"] == {"used": 50, "limit": 50, "heldCount": 30}


def test_upgrade_after_importing_2500_rows_gives_all_of_them(context, free_account):
    import_rows(free_account, 2500)
    run_queued_tasks(context)
    changes, cursor = free_account.pull()
    assert len(changes["contacts"]) == 50

    buy_pro(free_account)

    assert len(free_account.pull(cursor)[0]["contacts"]) == 2500


def test_contacts_of_a_large_import_stay_deferred_after_an_upgrade(context, free_account):
    import_rows(free_account, 150)
    run_queued_tasks(context)

    buy_pro(free_account)

    contacts = free_account.list_records("contacts")
    assert [contact["isCadenceDeferred"] for contact in contacts] == [True] * 150


def test_downgrade_leaves_no_shortlist_item_that_cites_a_signal(context, account):
    promote_maya(account)
    account.open_today()

    set_plan(context, account, "free")

    assert [item["reason"] for item in account.open_today()["items"]] == ["upcoming"]
