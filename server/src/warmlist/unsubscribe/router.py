from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from sqlmodel import Session

from warmlist.core.dependencies import Context, DatabaseSession
from warmlist.core.users import User
from warmlist.sync.writes import begin_write
from warmlist.unsubscribe import pages
from warmlist.unsubscribe.links import UNSUBSCRIBE_PATH, decode_unsubscribe_token

# Browsers and mail providers call these routes; the app does not.
router = APIRouter(include_in_schema=False)


@router.get(UNSUBSCRIBE_PATH)
def show_unsubscribe_page(
    context: Context, session: DatabaseSession, token: str = ""
) -> HTMLResponse:
    """Change nothing, because link scanners fetch every URL of a message."""
    user_id = decode_unsubscribe_token(context.settings, token)
    if user_id is None:
        return pages.render_page(context.settings, pages.INVALID_LINK)
    page = pages.CONFIRMATION if _is_subscribed(session, user_id) else pages.UNSUBSCRIBED
    return pages.render_page(context.settings, page)


@router.post(UNSUBSCRIBE_PATH)
def disable_morning_email(
    context: Context, session: DatabaseSession, token: str = ""
) -> HTMLResponse:
    """Serve the page's button and RFC 8058's one click, which allows no session or redirect."""
    user_id = decode_unsubscribe_token(context.settings, token)
    if user_id is None:
        return pages.render_page(context.settings, pages.INVALID_LINK)
    if _is_subscribed(session, user_id):
        write = begin_write(session, user_id)
        write.user.is_morning_email_enabled = False
        write.save_row(write.user)
    return pages.render_page(context.settings, pages.UNSUBSCRIBED)


def _is_subscribed(session: Session, user_id: UUID) -> bool:
    user = session.get(User, user_id)
    return user is not None and user.deleted_at is None and user.is_morning_email_enabled
