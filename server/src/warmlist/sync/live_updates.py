"""The WebSocket that tells a device when to pull."""

import asyncio
from contextlib import suppress
from uuid import UUID

from fastapi import WebSocket, WebSocketDisconnect
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from warmlist.auth.sessions import authenticate_token, decode_token
from warmlist.core.context import AppContext
from warmlist.core.errors import AccountBusyError, AccountDeletedError, UnauthorizedError
from warmlist.core.notifications import NotificationListener
from warmlist.core.user_slots import UserSlots
from warmlist.core.users import User
from warmlist.sync.schemas import SocketAuthentication

AUTHENTICATION_TIMEOUT_SECONDS = 10
CLOSE_CODE_UNAUTHORIZED = 4401
CLOSE_CODE_ACCOUNT_DELETED = 4410
CLOSE_CODE_TRY_AGAIN_LATER = 1013

SOCKET_SLOTS = UserSlots("sockets", capacity=20, max_waiting_count=0)
# One change wakes all of a user's sockets, which must not take a connection each.
SOCKET_CHECK_SLOTS = UserSlots("socket checks", capacity=1)


async def serve_live_updates(
    websocket: WebSocket, context: AppContext, listener: NotificationListener
) -> None:
    """Read `{"token"}`, then send `{"version"}` at once and after each change."""
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            token = await _receive_token(websocket)
            user_id = decode_token(context.settings.secret_key, token).user_id
            async with SOCKET_SLOTS.hold_slot(user_id):
                await _send_versions(websocket, context, listener, token, user_id)
        except AccountDeletedError:
            await websocket.close(CLOSE_CODE_ACCOUNT_DELETED)
        except (UnauthorizedError, ValidationError):
            await websocket.close(CLOSE_CODE_UNAUTHORIZED)
        except (AccountBusyError, TimeoutError, OperationalError):
            await websocket.close(CLOSE_CODE_TRY_AGAIN_LATER)


async def _receive_token(websocket: WebSocket) -> str:
    message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return SocketAuthentication.model_validate_json(message.get("text") or "").token


async def _send_versions(
    websocket: WebSocket,
    context: AppContext,
    listener: NotificationListener,
    token: str,
    user_id: UUID,
) -> None:
    wake_event = asyncio.Event()
    disconnection = asyncio.create_task(_wait_for_disconnection(websocket))
    disconnection.add_done_callback(lambda _: wake_event.set())
    try:
        with listener.subscribe(str(user_id), wake_event.set):
            while not disconnection.done():
                wake_event.clear()
                # Authenticating again is what closes the socket of a revoked token.
                async with SOCKET_CHECK_SLOTS.hold_slot(user_id):
                    user = await run_in_threadpool(_load_user, context, token)
                if not disconnection.done():
                    await websocket.send_json({"version": user.sync_version})
                await wake_event.wait()
    finally:
        disconnection.cancel()


async def _wait_for_disconnection(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


def _load_user(context: AppContext, token: str) -> User:
    with context.open_session() as session:
        return authenticate_token(session, context.settings.secret_key, token).user
