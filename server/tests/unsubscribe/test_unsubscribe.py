import pytest
from pydantic import HttpUrl, SecretStr, ValidationError

from warmlist.core.settings import Settings
from warmlist.unsubscribe.links import build_unsubscribe_url

ONE_CLICK_FIELD = {"List-Unsubscribe": "One-Click"}


@pytest.fixture
def link(settings, account):
    settings.public_url = HttpUrl("https://warmlist.example")
    account.save("users", id=str(account.id), isMorningEmailEnabled=True)
    return build_unsubscribe_url(settings, account.id)


def is_subscribed(account):
    return account.get_record("users", str(account.id))["isMorningEmailEnabled"]


def test_get_asks_and_does_not_unsubscribe(client, account, link):
    response = client.get(link)

    assert '<form method="post">' in response.text
    assert is_subscribed(account)


@pytest.mark.parametrize(
    "body", [{"data": ONE_CLICK_FIELD}, {"files": {"List-Unsubscribe": (None, "One-Click")}}]
)
def test_one_click_post_needs_no_session_and_does_not_redirect(client, account, link, body):
    response = client.post(link, follow_redirects=False, **body)

    assert (response.status_code, is_subscribed(account)) == (200, False)


def test_devices_pull_the_change(client, account, link):
    _, cursor = account.pull()

    client.post(link)

    changes, _ = account.pull(cursor)
    assert [user["isMorningEmailEnabled"] for user in changes["users"]] == [False]


def test_user_can_subscribe_again(client, account, link):
    client.post(link)

    account.save("users", id=str(account.id), isMorningEmailEnabled=True)

    assert is_subscribed(account)


def test_other_users_stay_subscribed(client, other_account, link):
    other_account.save("users", id=str(other_account.id), isMorningEmailEnabled=True)

    client.post(link)

    assert is_subscribed(other_account)


@pytest.mark.parametrize("method", ["GET", "POST"])
def test_used_link_confirms_again(client, link, method):
    client.post(link)

    assert "unsubscribed</h1>" in client.request(method, link).text


def test_link_of_a_deleted_account_confirms(client, account, link):
    account.client.delete("/account")

    assert "unsubscribed</h1>" in client.post(link).text


def test_link_signed_with_another_key_is_refused(client, settings, account, link):
    other_settings = settings.model_copy(update={"secret_key": SecretStr("k" * 32)})

    response = client.post(build_unsubscribe_url(other_settings, account.id))

    assert (response.status_code, is_subscribed(account)) == (404, True)


@pytest.mark.parametrize("query", ["", "?token=gAAAA", "?token=é<script>"])
def test_malformed_link_gets_a_page(client, query):
    response = client.get(f"/unsubscribe{query}")

    assert (response.status_code, "latest morning email" in response.text) == (404, True)


@pytest.mark.parametrize("url", ["http://warmlist.example", "https://warmlist.example/?a=1"])
def test_public_url_must_be_a_plain_https_url(settings, url):
    with pytest.raises(ValidationError, match="https://"):
        Settings(**{**settings.model_dump(), "public_url": url})
