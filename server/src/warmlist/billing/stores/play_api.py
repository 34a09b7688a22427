"""An HTTP client for the two Google Play Developer API calls that subscriptions need."""

import ssl
import time
from dataclasses import dataclass, field
from functools import cache
from http import HTTPStatus
from urllib.parse import quote

import httpx
import jwt
from pydantic import BaseModel, ConfigDict, SecretStr, ValidationError

from warmlist.billing.verification import InvalidReceiptError, StoreUnavailableError

PLAY_API_URL = "https://androidpublisher.googleapis.com"
OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
REQUEST_TIMEOUT_SECONDS = 5
ASSERTION_LIFETIME_SECONDS = 3600
ACCESS_TOKEN_EXPIRY_MARGIN_SECONDS = 60
# A malformed token, another app's token, and one that expired more than 60 days ago.
INVALID_TOKEN_STATUSES = frozenset({HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE})


class ServiceAccount(BaseModel):
    """The fields of a Google service account's JSON key file that sign-in needs."""

    model_config = ConfigDict(hide_input_in_errors=True)

    client_email: str
    private_key: SecretStr
    token_uri: str


class _TokenResponse(BaseModel):
    access_token: str
    expires_in: int


@dataclass
class PlayApiClient:
    package_name: str
    service_account: ServiceAccount
    base_url: str = PLAY_API_URL
    _access_token: str = field(default="", init=False, repr=False)
    _access_token_expires_at: float = field(default=0, init=False)

    def fetch_subscription(self, purchase_token: str) -> bytes:
        """Return the JSON body of `purchases.subscriptionsv2.get`."""
        path = f"subscriptionsv2/tokens/{quote(purchase_token, safe='')}"
        response = self._send_api_request("GET", path)
        if response.status_code in INVALID_TOKEN_STATUSES:
            raise InvalidReceiptError(
                f"Play refused the purchase token with status {response.status_code}"
            )
        _require_success(response, "subscriptionsv2.get")
        return response.content

    def acknowledge_subscription(self, product_id: str, purchase_token: str) -> None:
        path = f"subscriptions/{product_id}/tokens/{quote(purchase_token, safe='')}:acknowledge"
        _require_success(self._send_api_request("POST", path), "subscriptions.acknowledge")

    def _send_api_request(self, method: str, path: str) -> httpx.Response:
        application_url = f"{self.base_url}/androidpublisher/v3/applications/{self.package_name}"
        headers = {"Authorization": f"Bearer {self._get_access_token()}"}
        return _send_request(
            httpx.Request(method, f"{application_url}/purchases/{path}", headers=headers)
        )

    def _get_access_token(self) -> str:
        if time.time() >= self._access_token_expires_at - ACCESS_TOKEN_EXPIRY_MARGIN_SECONDS:
            token = self._fetch_access_token()
            self._access_token = token.access_token
            self._access_token_expires_at = time.time() + token.expires_in
        return self._access_token

    def _fetch_access_token(self) -> _TokenResponse:
        account = self.service_account
        issued_at = int(time.time())
        claims = {
            "iss": account.client_email,
            "scope": OAUTH_SCOPE,
            "aud": account.token_uri,
            "iat": issued_at,
            "exp": issued_at + ASSERTION_LIFETIME_SECONDS,
        }
        signing_key = jwt.Key.load(account.private_key.get_secret_value(), "RS256")
        form = {
            "grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer",
            "assertion": jwt.encode(claims, signing_key, "RS256"),
        }
        response = _send_request(httpx.Request("POST", account.token_uri, data=form))
        _require_success(response, "the OAuth token request")
        try:
            return _TokenResponse.model_validate_json(response.content)
        except ValidationError:
            # The cause would put the response body, which may hold a token, in the log.
            raise StoreUnavailableError("the OAuth token response is malformed") from None


# Loading the certificate store takes longer than the rest of a purchase's check.
@cache
def _get_tls_context() -> ssl.SSLContext:
    return httpx.create_ssl_context()


def _send_request(request: httpx.Request) -> httpx.Response:
    try:
        with httpx.Client(timeout=REQUEST_TIMEOUT_SECONDS, verify=_get_tls_context()) as client:
            return client.send(request)
    except httpx.HTTPError as error:
        raise StoreUnavailableError(
            f"request to {request.url.host} failed with {type(error).__name__}"
        ) from error


def _require_success(response: httpx.Response, call_name: str) -> None:
    if not response.is_success:
        raise StoreUnavailableError(f"{call_name} returned status {response.status_code}")
