from warmlist.contact_slots.service import fill_contact_slots
from warmlist.core.users import Plan
from warmlist.imports.deferred_cadence import defer_contacts_over_plan_limit
from warmlist.shortlists.reasons import replace_signal_reasons
from warmlist.sync.writes import WriteContext, reset_sync_epoch


def change_plan(write: WriteContext, plan: Plan) -> None:
    """Set the user's plan. An upgrade activates every contact; a downgrade deletes nothing."""
    if write.user.plan == plan:
        return
    write.user.plan = plan
    write.save_row(write.user)
    # Signals become visible or hidden.
    reset_sync_epoch(write)
    if plan == "pro":
        defer_contacts_over_plan_limit(write)
        fill_contact_slots(write)
    else:
        replace_signal_reasons(write)
