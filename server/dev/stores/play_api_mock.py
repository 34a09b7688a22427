"""A loopback HTTP server with Google's OAuth token endpoint and two Play Developer API calls."""

import json
import re
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime, timedelta
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread
from typing import Any
from urllib.parse import parse_qs
from uuid import UUID

import jwt
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import rsa
from pydantic import SecretStr

from warmlist.billing.stores.play import PlayVerifier
from warmlist.billing.stores.play_api import PlayApiClient, ServiceAccount

PACKAGE_NAME = "app.warmlist.test"
ACCESS_TOKEN = "mock-access-token"  # noqa: S105
GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
SCOPE = "https://www.googleapis.com/auth/androidpublisher"
PURCHASES_PATH = f"/androidpublisher/v3/applications/{PACKAGE_NAME}/purchases"
GET_PATTERN = re.compile(rf"{PURCHASES_PATH}/subscriptionsv2/tokens/([^/]+)")
ACKNOWLEDGE_PATTERN = re.compile(
    rf"{PURCHASES_PATH}/subscriptions/[^/]+/tokens/([^/]+):acknowledge"
)


class PlayApiMock(ThreadingHTTPServer):
    def __init__(self, service_account_key: rsa.RSAPrivateKey) -> None:
        super().__init__(("127.0.0.1", 0), PlayApiHandler)
        self.service_account_key = service_account_key
        self.base_url = f"http://127.0.0.1:{self.server_port}"
        self.subscriptions: dict[str, dict[str, Any]] = {}
        self.issued_token_count = 0
        self.get_error_status: int | None = None
        self.acknowledge_error_status: int | None = None

    def build_verifier(
        self,
        package_name: str = PACKAGE_NAME,
        key: rsa.RSAPrivateKey | None = None,
        accepts_test_purchases: bool = False,
    ) -> PlayVerifier:
        private_key = (key or self.service_account_key).private_bytes(
            serialization.Encoding.PEM,
            serialization.PrivateFormat.PKCS8,
            serialization.NoEncryption(),
        )
        account = ServiceAccount(
            client_email="verifier@example.com",
            private_key=SecretStr(private_key.decode()),
            token_uri=f"{self.base_url}/token",
        )
        api = PlayApiClient(package_name, account, self.base_url)
        return PlayVerifier(api, accepts_test_purchases)

    def set_subscription(
        self,
        purchase_token: str,
        user_id: UUID | None,
        state: str = "ACTIVE",
        expires_at: datetime | None = None,
        product_id: str = "warmlist.pro.monthly",
        **fields: object,
    ) -> None:
        line_item = {"productId": product_id}
        if state != "PENDING":
            expiry_time = expires_at or datetime.now(UTC) + timedelta(days=30)
            line_item["expiryTime"] = expiry_time.strftime("%Y-%m-%dT%H:%M:%S.%f000Z")
        self.subscriptions[purchase_token] = {
            "kind": "androidpublisher#subscriptionPurchaseV2",
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
            "lineItems": [line_item],
            **fields,
        }
        # A purchase made in the Play Store names no account.
        if user_id is not None:
            identifiers = {"obfuscatedExternalAccountId": str(user_id)}
            self.subscriptions[purchase_token].setdefault("externalAccountIdentifiers", identifiers)

    def is_acknowledged(self, purchase_token: str) -> bool:
        state: str = self.subscriptions[purchase_token]["acknowledgementState"]
        return state == "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"


class PlayApiHandler(BaseHTTPRequestHandler):
    server: PlayApiMock

    def do_GET(self) -> None:
        subscription = self.find_subscription(GET_PATTERN, self.server.get_error_status)
        if subscription is not None:
            self.send_json(200, subscription)

    def do_POST(self) -> None:
        if self.path == "/token":
            self.issue_access_token()
            return
        error_status = self.server.acknowledge_error_status
        subscription = self.find_subscription(ACKNOWLEDGE_PATTERN, error_status)
        if subscription is not None:
            subscription["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
            subscription.pop("outOfAppPurchaseContext", None)
            self.send_json(200, {})

    def find_subscription(
        self, path_pattern: re.Pattern[str], error_status: int | None
    ) -> dict[str, Any] | None:
        """Return the addressed subscription, or send the error response and return None."""
        match = path_pattern.fullmatch(self.path)
        subscription = self.server.subscriptions.get(match[1]) if match else None
        if self.headers["Authorization"] != f"Bearer {ACCESS_TOKEN}":
            error_status = 401
        elif subscription is None:
            error_status = 400
        if error_status is not None:
            self.send_json(error_status, {"error": {"code": error_status}})
            return None
        return subscription

    def issue_access_token(self) -> None:
        form = parse_qs(self.rfile.read(int(self.headers["Content-Length"])).decode())
        try:
            claims = jwt.decode(
                form["assertion"][0],
                jwt.Key.load(self.server.service_account_key.public_key(), "RS256"),
                algorithms=["RS256"],
                audience=f"{self.server.base_url}/token",
            )
        except jwt.PyJWTError:
            self.send_json(400, {"error": "invalid_grant"})
            return
        if (form["grant_type"], claims["scope"]) != ([GRANT_TYPE], SCOPE):
            self.send_json(400, {"error": "invalid_request"})
            return
        self.server.issued_token_count += 1
        self.send_json(200, {"access_token": ACCESS_TOKEN, "expires_in": 3599})

    def send_json(self, status: int, body: object) -> None:
        content = json.dumps(body).encode()
        self.send_response(status)
        self.send_header("Content-Type", "application/json")
        self.send_header("Content-Length", str(len(content)))
        self.end_headers()
        self.wfile.write(content)

    def log_message(self, *_arguments: Any) -> None:
        """Keep the request log out of the output."""


def generate_service_account_key() -> rsa.RSAPrivateKey:
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


@contextmanager
def run_play_api(service_account_key: rsa.RSAPrivateKey) -> Iterator[PlayApiMock]:
    with PlayApiMock(service_account_key) as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}, daemon=True).start()
        try:
            yield server
        finally:
            server.shutdown()
