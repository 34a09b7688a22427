"""Sign-in through uvicorn, with an SMTP server on loopback."""

import socket
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack
from dataclasses import replace

import httpx
import pytest
from pydantic import AnyUrl

from warmlist.core.smtp import SmtpMailer

EMAIL = "jo@example.com"
# Longer than any test, so that no result depends on the machine's speed.
TIMEOUT_SECONDS = 120


@pytest.fixture
def use_relay(app, context):
    def replace_mailer(port):
        mailer = SmtpMailer(AnyUrl(f"smtp://127.0.0.1:{port}"), TIMEOUT_SECONDS)
        app.state.context = replace(context, services=replace(context.services, mailer=mailer))

    return replace_mailer


@pytest.fixture
def http_client(base_url):
    with httpx.Client(base_url=base_url, timeout=TIMEOUT_SECONDS) as client:
        yield client


def request_code(http_client, email=EMAIL, forwarded_for=None):
    headers = {"X-Forwarded-For": forwarded_for} if forwarded_for else {}
    return http_client.post("/auth/codes", json={"email": email}, headers=headers)


def test_silent_relay_holds_no_thread_or_connection(context, http_client, use_relay, account):
    """45 is more than the 40 request threads and the 20 pooled connections."""
    with (
        ThreadPoolExecutor(45) as executor,
        socket.create_server(("127.0.0.1", 0)) as relay,
        ExitStack() as relay_connections,
    ):
        relay.settimeout(TIMEOUT_SECONDS)
        use_relay(relay.getsockname()[1])
        sign_ins = [
            executor.submit(request_code, http_client, f"user{index}@example.com")
            for index in range(45)
        ]
        for _ in sign_ins:
            relay_connections.enter_context(relay.accept()[0])

        held_connection_count = context.engine.pool.checkedout()
        today = http_client.get(
            "/shortlists/today", headers={"Authorization": f"Bearer {account.token}"}
        )
        waiting_count = sum(not sign_in.done() for sign_in in sign_ins)

    assert (today.status_code, waiting_count, held_connection_count) == (200, 45, 0)


@pytest.mark.parametrize(
    ("reply", "expected_error"),
    [
        ("554 5.7.1 Relay access denied", (503, "mail_unavailable")),
        ("554 5.7.1 Recipient address rejected: Access denied", (503, "mail_unavailable")),
        ("550 5.1.1 Recipient address rejected: User unknown", (422, "validation_failed")),
    ],
)
def test_only_an_unknown_address_is_reported_as_invalid(
    http_client, use_relay, smtp_server, reply, expected_error
):
    use_relay(smtp_server.port)
    smtp_server.handler.replies["RCPT", EMAIL] = reply

    response = request_code(http_client)

    assert (response.status_code, response.json()["code"]) == expected_error


def test_unacknowledged_emails_count_towards_the_limit(http_client, use_relay, smtp_server):
    use_relay(smtp_server.port)
    smtp_server.handler.is_acknowledging = False

    statuses = [request_code(http_client).status_code for _ in range(6)]

    assert statuses == [503] * 5 + [429]


@pytest.mark.parametrize(
    ("forwarded_for", "expected_status"),
    [
        ("192.0.2.2", 202),
        ("::ffff:192.0.2.1", 429),
        # The proxy appends the real address to the one that the client claims.
        ("198.51.100.9, 192.0.2.1", 429),
    ],
)
def test_client_behind_a_proxy_is_the_forwarded_address(
    http_client, forwarded_for, expected_status
):
    for _ in range(5):
        request_code(http_client, forwarded_for="192.0.2.1")

    assert request_code(http_client, forwarded_for=forwarded_for).status_code == expected_status
