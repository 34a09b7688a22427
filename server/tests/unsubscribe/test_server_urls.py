"""The unsubscribe link of a server that has no PUBLIC_URL."""

import pytest
from pydantic import HttpUrl

from tests.shortlists.builders import add_contact
from tests.support.jobs import run_job


@pytest.fixture
def send_morning_email(set_time, context, account):
    """Return a function that sends the account's email, and returns its List-Unsubscribe."""
    account.save("users", id=str(account.id), isMorningEmailEnabled=True)
    add_contact(account, "Maya Okafor", 2)

    def send_email():
        set_time("2027-01-13T08:00Z")
        run_job(context, "build-shortlists")
        run_job(context, "morning-email")
        return context.services.mailer.sent_mail[-1].headers.get("List-Unsubscribe")

    return send_email


def test_link_uses_the_address_that_the_device_used(account, send_morning_email):
    account.client.get("https://warmlist.example:8443/account")

    assert send_morning_email().startswith("<https://warmlist.example:8443/unsubscribe?token=")


def test_other_clients_cannot_set_the_address(client, other_account, send_morning_email):
    client.get("https://stranger.example/account")
    other_account.client.get("https://stranger.example/account")

    assert send_morning_email() is None


@pytest.mark.parametrize(
    "origin", ["http://warmlist.example", "https://127.0.0.1:8000", "https://backend"]
)
def test_upstream_address_of_a_proxy_is_ignored(account, send_morning_email, origin):
    account.client.get(f"{origin}/account")

    assert send_morning_email() is None


def test_public_url_replaces_the_recorded_address(settings, account, send_morning_email):
    account.client.get("https://old.example/account")
    settings.public_url = HttpUrl("https://new.example")

    assert send_morning_email().startswith("<https://new.example/unsubscribe?token=")
