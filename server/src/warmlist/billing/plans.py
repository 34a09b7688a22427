from warmlist.accounts.models import Plan
from warmlist.billing.contact_slots import activate_held_contacts
from warmlist.sync.writes import WriteContext, reset_sync_epoch


def change_plan(write: WriteContext, plan: Plan) -> None:
    """Set the user's plan. An upgrade activates all held contacts; a downgrade deletes nothing."""
    if write.user.plan == plan:
        return
    write.user.plan = plan
    write.save_row(write.user)
    # Signals become visible or hidden.
    reset_sync_epoch(write)
    if plan == "pro":
        activate_held_contacts(write)
