from warmlist.accounts.events import UserScheduleChanged
from warmlist.accounts.schemas import UserFields, UserRecord
from warmlist.contacts.due_dates import recompute_due_dates
from warmlist.core.users import User
from warmlist.sync.collection import Change, Collection
from warmlist.sync.hooks import publish_event
from warmlist.sync.writes import WriteContext


def apply_schedule_settings(write: WriteContext, change: Change[User]) -> None:
    if change.has_changed("timezone"):
        recompute_due_dates(write)
    if change.has_changed("timezone", "shortlist_hour"):
        publish_event(write, UserScheduleChanged())


USERS = Collection(
    name="users",
    model=User,
    record_schema=UserRecord,
    fields_schema=UserFields,
    after_save=apply_schedule_settings,
)
