from dataclasses import replace

import pytest
from pydantic import HttpUrl

from dev.fixed_draft_generator import FIXED_BODY, FixedDraftGenerator
from tests.drafts.helpers import create_draft, refresh_draft
from warmlist.drafts.factory import get_third_party_host

HOST = "models.example.com"


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"assistant_url": HttpUrl(f"https://{HOST}/v1")})


@pytest.fixture
def services(services):
    return replace(services, draft_generator=FixedDraftGenerator())


def allow_host(account, host):
    (user,) = account.list_records("users")
    account.save("users", id=user["id"], allowedAssistantHost=host)


@pytest.mark.parametrize(
    ("url", "is_third_party", "expected_host"),
    [
        ("https://models.example.com", None, "models.example.com"),
        ("https://models.example.com", False, None),
        ("http://localhost:11434", None, None),
        ("http://127.0.0.1:8080/v1", None, None),
        ("http://[::1]:8080", None, None),
        ("http://proxy.internal", True, "proxy.internal"),
    ],
)
def test_public_host_is_a_third_party_unless_the_operator_says_otherwise(
    settings, url, is_third_party, expected_host
):
    update = {"assistant_url": HttpUrl(url), "assistant_is_third_party": is_third_party}

    assert get_third_party_host(settings.model_copy(update=update)) == expected_host


def test_app_is_told_the_third_party(account):
    assert account.client.get("/assistant").json() == {"thirdPartyHost": HOST}


@pytest.mark.parametrize("allowed_host", [None, "other.example.com"])
def test_built_in_assistant_writes_without_consent_to_this_host(account, allowed_host):
    allow_host(account, allowed_host)

    assert create_draft(account, account.create_contact()["id"])["body"].startswith("Hi Maya,")


def test_third_party_rewrites_the_draft_after_consent(account):
    draft = create_draft(account, account.create_contact()["id"])

    allow_host(account, HOST)

    assert refresh_draft(account, draft)["body"] == FIXED_BODY
