"""Closes connections whose request stops arriving. Uvicorn times out only between requests."""

import asyncio

from uvicorn.protocols.http.httptools_impl import HttpToolsProtocol

READ_TIMEOUT_SECONDS = 30
# About 1 kbit/s, far below the slowest mobile network.
MIN_BODY_BYTES_PER_TIMEOUT = 4096


class ReadTimeoutProtocol(HttpToolsProtocol):
    """A request's head must arrive within the timeout, and its body must keep a minimum rate."""

    _read_timer: asyncio.TimerHandle | None = None
    _body_byte_count = 0

    def connection_made(self, transport: asyncio.Transport) -> None:  # type: ignore[override]
        super().connection_made(transport)
        self._restart_read_timer()

    def connection_lost(self, exc: Exception | None) -> None:
        self._cancel_read_timer()
        super().connection_lost(exc)

    def handle_websocket_upgrade(self) -> None:
        self._cancel_read_timer()
        super().handle_websocket_upgrade()

    def on_headers_complete(self) -> None:
        self._restart_read_timer()
        super().on_headers_complete()

    def on_body(self, body: bytes) -> None:
        self._body_byte_count += len(body)
        super().on_body(body)

    def on_response_complete(self) -> None:
        if not self.transport.is_closing():
            self._restart_read_timer()
        super().on_response_complete()

    def _close_if_stalled(self) -> None:
        is_waiting_for_client = not self.flow.read_paused and (
            self.cycle is None or self.cycle.more_body or self.cycle.response_complete
        )
        if is_waiting_for_client and self._body_byte_count < MIN_BODY_BYTES_PER_TIMEOUT:
            self.transport.close()
        else:
            self._restart_read_timer()

    def _restart_read_timer(self) -> None:
        self._cancel_read_timer()
        self._body_byte_count = 0
        self._read_timer = self.loop.call_later(READ_TIMEOUT_SECONDS, self._close_if_stalled)

    def _cancel_read_timer(self) -> None:
        if self._read_timer is not None:
            self._read_timer.cancel()
