"""The route classes of routers that declare a `max_body_size`.

FastAPI reads and parses a body whole, on the event loop, before it authenticates.
"""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable, Coroutine
from contextlib import asynccontextmanager
from functools import partial
from tempfile import SpooledTemporaryFile
from typing import Any
from uuid import UUID

from anyio.lowlevel import RunVar
from fastapi import Request, Response
from fastapi.concurrency import run_in_threadpool
from fastapi.params import Form
from fastapi.routing import APIRoute
from starlette.requests import ClientDisconnect

from warmlist.auth.request_slots import read_token_user_id
from warmlist.core.errors import ApiError, PayloadTooLargeError
from warmlist.core.json_stream import count_separators
from warmlist.core.streamed_schemas import CHUNK_BYTES, StreamedSchema
from warmlist.core.user_slots import UserSlots

MAX_MEMORY_SPOOL_BYTES = 1024 * 1024
# For a JSON body that is parsed whole. A push of 1,000 contacts has 30,000.
MAX_SEPARATOR_COUNT = 300_000
MAX_PARSER_COUNT = 2

UPLOAD_SLOTS = UserSlots("uploads", capacity=8)
PARSER_SLOTS = UserSlots("imports being read", capacity=1)

Handler = Callable[[Request], Awaitable[Response]]

_parser_semaphore = RunVar[asyncio.Semaphore]("parser_semaphore")


class UploadRoute(APIRoute):
    """Checks the token's signature before reading a large body, and bounds a user's uploads."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handler = super().get_route_handler()
        if self.max_body_size is None:
            return handler

        async def handle_upload(request: Request) -> Response:
            user_id = read_token_user_id(request)
            async with UPLOAD_SLOTS.hold_slot(user_id):
                try:
                    return await self.handle_body(request, user_id, handler)
                except ClientDisconnect:
                    raise ApiError("the client disconnected before the body ended") from None

        return handle_upload

    @property
    def takes_form(self) -> bool:
        return self.body_field is not None and isinstance(self.body_field.field_info, Form)

    async def handle_body(self, request: Request, user_id: UUID, handler: Handler) -> Response:
        if not self.takes_form and count_separators(await request.body()) > MAX_SEPARATOR_COUNT:
            raise PayloadTooLargeError(f"body must hold at most {MAX_SEPARATOR_COUNT} values")
        return await handler(request)


class ImportRoute(UploadRoute):
    """Spools a file or a `StreamedSchema` to disk, then waits for one of a few parsers."""

    async def handle_body(self, request: Request, user_id: UUID, handler: Handler) -> Response:
        if self.takes_form:
            async with request.form(), _hold_parser(user_id):
                return await handler(request)
        with SpooledTemporaryFile(MAX_MEMORY_SPOOL_BYTES) as file:
            async for chunk in request.stream():
                file.write(chunk)
            # A small body takes little time and memory, so it waits for no other user's file.
            is_small = file.tell() <= MAX_MEMORY_SPOOL_BYTES
            file.seek(0)
            async with PARSER_SLOTS.hold_slot(user_id) if is_small else _hold_parser(user_id):
                chunks = iter(partial(file.read, CHUNK_BYTES), b"")
                body = await run_in_threadpool(self._get_schema().read_request, chunks)
                return await handler(_ParsedRequest(request, body))

    def _get_schema(self) -> type[StreamedSchema]:
        schema = self.body_field.field_info.annotation if self.body_field else None
        if not (isinstance(schema, type) and issubclass(schema, StreamedSchema)):
            raise TypeError(f"the body of {self.name} must be a StreamedSchema, got {schema}")
        return schema


class _ParsedRequest(Request):
    """Hands FastAPI a validated model in place of the body's JSON."""

    def __init__(self, request: Request, parsed_body: StreamedSchema) -> None:
        super().__init__(request.scope, request.receive)
        self._parsed_body = parsed_body

    async def body(self) -> bytes:
        # FastAPI calls `json` only for a body that is not empty.
        return b"{}"

    async def json(self) -> StreamedSchema:
        return self._parsed_body


@asynccontextmanager
async def _hold_parser(user_id: UUID) -> AsyncIterator[None]:
    semaphore = _parser_semaphore.get(asyncio.Semaphore(MAX_PARSER_COUNT))
    _parser_semaphore.set(semaphore)
    async with PARSER_SLOTS.hold_slot(user_id), semaphore:
        yield
