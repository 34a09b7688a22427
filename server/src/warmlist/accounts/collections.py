from warmlist.accounts.models import User
from warmlist.accounts.schemas import UserFields, UserRecord
from warmlist.contacts.due_dates import recompute_due_dates
from warmlist.shortlists.schedule import schedule_next_shortlist
from warmlist.sync.collection import Change, Collection
from warmlist.sync.writes import WriteContext


def apply_schedule_settings(write: WriteContext, change: Change[User]) -> None:
    if change.has_changed("timezone"):
        recompute_due_dates(write)
    if change.has_changed("timezone", "shortlist_hour"):
        schedule_next_shortlist(change.row, write.now)


USERS = Collection(
    name="users",
    model=User,
    record_schema=UserRecord,
    fields_schema=UserFields,
    after_save=apply_schedule_settings,
)
