import re
from uuid import uuid4

import jwt

from warmlist.auth.sessions import issue_token

PUBLIC_PATHS = {
    "/auth/codes",
    "/auth/session",
    "/billing/app-store-notifications",
    "/health",
    "/ready",
}


def get_account_status(client, token):
    return client.get("/account", headers={"Authorization": f"Bearer {token}"}).status_code


def test_every_other_route_requires_a_token(app, client):
    statuses = {
        (method, path): client.request(method, re.sub(r"{\w+}", str(uuid4()), path)).status_code
        for path, operations in app.openapi()["paths"].items()
        for method in operations
        if path not in PUBLIC_PATHS
    }

    assert {route: status for route, status in statuses.items() if status != 401} == {}


def test_token_signed_with_another_key_is_refused(client, account):
    claims = jwt.decode(account.token, options={"verify_signature": False})

    assert get_account_status(client, jwt.encode(claims, jwt.Key.load("k" * 32, "HS256"))) == 401


def test_token_expires_after_a_year(set_time, client, account):
    set_time("2028-01-13T09:00Z")

    assert get_account_status(client, account.token) == 401


def test_sign_out_revokes_the_token_at_once(client, account):
    assert account.client.post("/auth/signout").status_code == 204

    assert get_account_status(client, account.token) == 401


def test_sign_out_keeps_other_devices_signed_in(client, context, account, other_account):
    with context.open_session() as session:
        second_token = issue_token(session, context.settings.secret_key, account.id)

    account.client.post("/auth/signout")

    assert get_account_status(client, second_token) == 200
    assert get_account_status(client, other_account.token) == 200


def test_account_counts_only_its_own_live_contacts(account, other_account):
    account.create_contact()
    account.delete("contacts", account.create_contact()["id"])
    other_account.create_contact()

    assert account.client.get("/account").json()["contactCount"] == 1


def test_import_without_a_token_is_refused_before_its_body_is_parsed(client):
    response = client.post(
        "/imports/network", content=b"{ not JSON", headers={"Content-Type": "application/json"}
    )

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")
