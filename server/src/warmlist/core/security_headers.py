import re

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

# SQLite runs as WebAssembly in a worker, React Native Web writes inline styles, and that worker,
# recordings and picked files are loaded through object URLs.
CONTENT_SECURITY_POLICY = (
    "default-src 'self'; script-src 'self' 'wasm-unsafe-eval'; style-src 'self' 'unsafe-inline'; "
    "img-src 'self' data: blob:; media-src 'self' blob:; connect-src 'self' blob:; "
    "worker-src 'self' blob:; "
    "object-src 'none'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
)

SECURITY_HEADERS = {
    "Content-Security-Policy": CONTENT_SECURITY_POLICY,
    "Cross-Origin-Embedder-Policy": "require-corp",
    "Cross-Origin-Opener-Policy": "same-origin",
    "Permissions-Policy": "camera=(), geolocation=(), microphone=(self)",
    "Referrer-Policy": "no-referrer",
    "Strict-Transport-Security": "max-age=31536000",
    "X-Content-Type-Options": "nosniff",
    "X-Frame-Options": "DENY",
}

# The files of an Expo export whose names hold a content hash.
HASHED_ASSET_PATH = re.compile(r"^/app/(_expo/static|assets)/")

SERVICE_WORKER_PATH = "/app/service-worker.js"


class SecurityHeadersMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                for name, value in SECURITY_HEADERS.items():
                    headers.setdefault(name, value)
                if scope["path"] == SERVICE_WORKER_PATH:
                    # Lets it answer for / and /app, which are outside its own directory.
                    headers["Service-Worker-Allowed"] = "/"
                is_immutable = message["status"] == 200 and HASHED_ASSET_PATH.match(scope["path"])
                headers["Cache-Control"] = (
                    "public, max-age=31536000, immutable" if is_immutable else "no-store"
                )
            await send(message)

        await self.app(scope, receive, send_with_headers)
