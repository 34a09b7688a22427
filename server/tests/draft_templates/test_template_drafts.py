import pytest

from tests.drafts.helpers import count_used_drafts, create_draft, request_draft


@pytest.fixture
def account(create_account):
    return create_account(plan="free")


@pytest.fixture
def contact_id(account):
    return account.create_contact(company="Northwind")["id"]


@pytest.fixture
def template_id(account):
    fields = {"name": "Check in", "subject": "{company}", "body": "Hi {first name}, how is {city}?"}
    return account.save("draftTemplates", **fields)["id"]


def test_template_is_filled_for_the_contact(account, contact_id, template_id):
    draft = create_draft(account, contact_id, templateId=template_id)

    assert (draft["subject"], draft["body"]) == ("Northwind", "Hi Maya, how is your area?")


def test_template_draft_for_sms_has_no_subject(account, contact_id, template_id):
    assert (
        create_draft(account, contact_id, templateId=template_id, channel="sms")["subject"] is None
    )


def test_template_works_after_the_free_drafts_and_uses_none(account, contact_id, template_id):
    for _ in range(3):
        create_draft(account, contact_id)

    create_draft(account, contact_id, templateId=template_id)

    assert count_used_drafts(account) == 3


def test_template_draft_does_not_make_a_generated_one_free(account, contact_id, template_id):
    draft = create_draft(account, contact_id, templateId=template_id)

    create_draft(account, contact_id, parentDraftId=draft["id"], purpose="thanks")

    assert count_used_drafts(account) == 1


def test_repeated_id_returns_its_draft(account, contact_id, template_id):
    draft = create_draft(account, contact_id, templateId=template_id)

    assert create_draft(account, contact_id, templateId=template_id, id=draft["id"]) == draft


def test_template_of_another_user_is_not_found(other_account, template_id):
    contact_id = other_account.create_contact()["id"]

    assert request_draft(other_account, contact_id, templateId=template_id).status_code == 404


def test_deleted_template_is_not_found(account, contact_id, template_id):
    account.delete("draftTemplates", template_id)

    assert request_draft(account, contact_id, templateId=template_id).status_code == 404
