import uvicorn
from fastapi import FastAPI

from warmlist.core.allocator import limit_retained_memory
from warmlist.core.garbage_collection import tune_garbage_collector
from warmlist.core.http_protocol import ReadTimeoutProtocol

SHUTDOWN_TIMEOUT_SECONDS = 20
MAX_WEBSOCKET_MESSAGE_BYTES = 4096


def serve_app(app: FastAPI, host: str, port: int) -> None:
    """Serve until SIGINT or SIGTERM, then finish the requests in flight."""
    tune_garbage_collector()
    limit_retained_memory()
    uvicorn.run(
        app,
        host=host,
        port=port,
        http=ReadTimeoutProtocol,
        log_config=None,
        access_log=False,
        server_header=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
    )
