"""The calendars that are refreshed, and what happens to their meetings when one goes."""

from collections.abc import Sequence

from sqlalchemy import ColumnExpressionArgument
from sqlmodel import Session, col, select

from warmlist.contacts.match_keys import hash_key
from warmlist.core.match_key_secrets import read_match_key_secret
from warmlist.core.users import User
from warmlist.imports.account_credentials import Credentials, SecretAddress
from warmlist.meetings.models import CalendarFeed, Meeting
from warmlist.meetings.store import load_meetings, save_meetings
from warmlist.sync.writes import WriteContext

# Files share one key and have no `CalendarFeed`, because nothing refreshes them.
FILE_FEED_KEY = "file"


def build_account_feed_key(session: Session, user: User, credentials: Credentials) -> str:
    """A new password keeps the key."""
    username = "" if isinstance(credentials, SecretAddress) else credentials.username
    return hash_key(
        read_match_key_secret(session, user), f"account {credentials.server_url} {username}"
    )


def build_phone_feed_key(session: Session, user: User, device_id: str) -> str:
    return hash_key(read_match_key_secret(session, user), f"phone {device_id}")


def find_feed(write: WriteContext, feed_key: str) -> CalendarFeed | None:
    return write.session.get(CalendarFeed, (write.user.id, feed_key))


def list_feeds(
    write: WriteContext, *conditions: ColumnExpressionArgument[bool]
) -> Sequence[CalendarFeed]:
    statement = select(CalendarFeed).where(CalendarFeed.user_id == write.user.id, *conditions)
    return write.session.exec(statement).all()


def remove_feed(write: WriteContext, feed: CalendarFeed) -> None:
    """Its past meetings stay. The others go, unless another feed reports them too."""
    write.session.delete(feed)
    meetings = load_meetings(
        write, col(Meeting.event_keys).op("?")(feed.key), col(Meeting.ends_at) > write.now
    )
    for meeting in meetings:
        meeting.event_keys = {
            key: item for key, item in meeting.event_keys.items() if key != feed.key
        }
        if not meeting.event_keys:
            meeting.cancel(write.now)
    save_meetings(write, meetings)
