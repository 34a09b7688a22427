from tests.drafts.helpers import add_follow_up, create_draft


def test_pulled_draft_equals_the_response_that_created_it(account):
    contact_id = account.create_contact()["id"]
    follow_up_id = add_follow_up(account, contact_id, "Send the proposal")

    draft = create_draft(account, contact_id, followUpId=follow_up_id)

    assert draft["facts"][0]["isUsed"] is True
    assert account.get_record("drafts", draft["id"]) == draft


def test_changing_the_text_marks_the_draft_edited(account):
    draft = create_draft(account, account.create_contact()["id"])

    assert account.save("drafts", id=draft["id"], body="My own words")["isEdited"] is True


def test_undoing_sent_leaves_the_draft_unedited(account):
    draft = create_draft(account, account.create_contact()["id"])
    account.save("drafts", id=draft["id"], sent=True)

    assert account.save("drafts", id=draft["id"], sent=False)["isEdited"] is False
