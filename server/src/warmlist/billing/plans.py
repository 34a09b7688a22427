from sqlalchemy import text

from warmlist.accounts.models import Plan
from warmlist.billing.contact_slots import activate_held_contacts
from warmlist.imports.deferred_cadence import defer_held_contacts
from warmlist.sync.writes import WriteContext, reset_sync_epoch

# The items keep their rank, and take the reason that their cadence gives.
_REPLACE_SIGNAL_REASONS = text("""
    UPDATE shortlist_items AS item
    SET version = :version, reason = CASE
        WHEN is_cadence_deferred THEN 'deferred'
        WHEN next_due_at <= item.date THEN 'overdue'
        ELSE 'upcoming'
    END
    FROM contacts
    WHERE contacts.id = item.contact_id AND item.user_id = :user_id AND item.reason = 'signal'
""")


def change_plan(write: WriteContext, plan: Plan) -> None:
    """Set the user's plan. An upgrade activates all held contacts; a downgrade deletes nothing."""
    if write.user.plan == plan:
        return
    write.user.plan = plan
    write.save_row(write.user)
    # Signals become visible or hidden.
    reset_sync_epoch(write)
    if plan == "pro":
        defer_held_contacts(write)
        activate_held_contacts(write)
    else:
        parameters = {"user_id": write.user.id, "version": write.version}
        write.session.connection().execute(_REPLACE_SIGNAL_REASONS, parameters)
