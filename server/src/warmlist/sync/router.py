from fastapi import APIRouter, Response, WebSocket

from warmlist.auth.dependencies import CurrentUser
from warmlist.auth.large_bodies import UploadRoute
from warmlist.core.clock import get_current_time
from warmlist.core.dependencies import Context, DatabaseSession
from warmlist.sync import pull, push
from warmlist.sync.cursor import Cursor
from warmlist.sync.live_updates import serve_live_updates
from warmlist.sync.preview import PreviewScope, load_preview_page
from warmlist.sync.registry import CollectionRegistry
from warmlist.sync.schemas import PushRequest, PushResponse, create_pull_response_schema
from warmlist.sync.writes import begin_write

MAX_PUSH_BYTES = 16 * 1024 * 1024


def create_router(collections: CollectionRegistry, preview_scope: PreviewScope) -> APIRouter:
    def pull_changes(
        session: DatabaseSession, user: CurrentUser, since: str = "", preview: bool = False
    ) -> Response:
        """Return up to 1,000 records that changed after the cursor `since`.

        With `preview`, a full pull of several pages starts with a page of Today's records.
        """
        cursor = Cursor.decode(since) if since else None
        page = None
        if preview and not pull.is_cursor_valid(user, cursor):
            page = load_preview_page(session, user, preview_scope)
        page = page or pull.pull_changes(session, user, cursor)
        return Response(page, media_type="application/json")

    router = APIRouter(tags=["sync"], route_class=UploadRoute)
    router.get("/sync", response_model=create_pull_response_schema(collections))(pull_changes)
    router.post("/sync", max_body_size=MAX_PUSH_BYTES)(push_edits)
    router.websocket("/sync/live")(open_live_updates)
    return router


def push_edits(body: PushRequest, session: DatabaseSession, user: CurrentUser) -> PushResponse:
    """Apply up to 1,000 queued edits. The latest `updatedAt` of a record wins."""
    write = begin_write(session, user.id, body.measure_text_length())
    results = push.push_edits(write, body.edits)
    return PushResponse(results=results, server_time=get_current_time())


async def open_live_updates(websocket: WebSocket, context: Context) -> None:
    await serve_live_updates(websocket, context, websocket.state.notification_listener)
