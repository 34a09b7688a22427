from datetime import timedelta

from tests.support.imports import import_crm
from warmlist.contacts.due_dates import TIER_CADENCE_DAYS
from warmlist.contacts.models import Contact
from warmlist.core.clock import get_current_time
from warmlist.signals.models import Signal
from warmlist.sync.writes import begin_write


def add_contact(account, name, days_overdue, tier="warm", **fields):
    contact = account.create_contact(name, tier=tier, **fields)
    cadence_days = fields.get("cadenceDays") or TIER_CADENCE_DAYS[tier]
    account.log_touch(contact["id"], days_ago=cadence_days + days_overdue)
    return contact


def add_overdue_contacts(account, count):
    """Add "Overdue 1" to "Overdue <count>", each overdue by its number of days."""
    return [add_contact(account, f"Overdue {days}", days) for days in range(1, count + 1)]


def add_signal(context, account, contact):
    with context.open_session() as session:
        begin_write(session, account.id).save_row(
            Signal(
                user_id=account.id,
                contact_id=contact["id"],
                type="promotion",
                kind="promotion",
                event={"kind": "promotion", "occurred_on": "2027-01-12"},
                summary="Promoted from Manager to Director",
                opener="Congratulations!",
                source_key=f"promotion:{contact['id']}",
                detected_at=get_current_time() - timedelta(hours=1),
            )
        )


def defer_cadence(context, contact):
    with context.open_session() as session:
        session.get_one(Contact, contact["id"]).is_cadence_deferred = True


def list_today(account, field="reason"):
    """Open Today and return each item's contact name with its `field`."""
    items = account.open_today()["items"]
    names = {contact["id"]: contact["name"] for contact in account.list_records("contacts")}
    return [(names[item["contactId"]], item[field]) for item in items]


def list_names(account):
    return [name for name, _ in list_today(account)]


def import_backlog(account, *titles):
    """Import one deferred contact for each title, named after it, and return them by name."""
    import_crm(
        account,
        "Name,Email,Job Title",
        *(f"{title},person{index}@example.com,{title}" for index, title in enumerate(titles)),
    )
    return {contact["name"]: contact for contact in account.list_records("contacts")}


def rebuild_today(account):
    response = account.client.post("/shortlists/today/rebuild")
    assert response.status_code == 200, response.text
    return response.json()
