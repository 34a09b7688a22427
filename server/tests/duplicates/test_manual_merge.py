import pytest

from tests.support.imports import get_only_contact, import_crm, list_contacts


def request_merge(account, source, target):
    body = {"targetContactId": target["id"]}
    return account.client.post(f"/contacts/{source['id']}/merge", json=body)


def test_any_two_contacts_merge_with_all_their_values(account):
    source = account.create_contact("Skip", location="Boston", about="Sails", phone="202-555-0101")
    target = account.create_contact("Cornelius Bray", about="Keeps alpacas", phone="202-555-0102")

    assert request_merge(account, source, target).status_code == 204

    contact = get_only_contact(account)
    assert [contact[name] for name in ("name", "location", "about", "alternatePhones")] == [
        "Cornelius Bray",
        "Boston",
        "Keeps alpacas\nSails",
        ["+12025550101"],
    ]


def test_rows_of_both_names_find_the_merged_contact(account):
    lines = ("Record ID,Name", "1,Ann Lee", "2,Jo Park")
    import_crm(account, *lines)
    request_merge(account, *list_contacts(account))

    assert import_crm(account, *lines)["createdCount"] == 0


def test_merge_that_would_cut_the_about_text_is_refused(account):
    source, target = (account.create_contact(about=letter * 6000) for letter in "ab")

    assert request_merge(account, source, target).json()["code"] == "about_too_long"
    assert len(list_contacts(account)) == 2


def test_merge_that_would_drop_emails_is_refused(account):
    source, target = (
        account.create_contact(alternateEmails=[f"{name}{i}@example.com" for i in range(30)])
        for name in ("ann", "lee")
    )

    assert request_merge(account, source, target).json()["code"] == "too_many_values"
    assert len(list_contacts(account)) == 2


def test_repeated_merge_succeeds(account):
    source, target = account.create_contact(), account.create_contact()
    request_merge(account, source, target)

    assert request_merge(account, source, target).status_code == 204


def test_contact_cannot_be_merged_into_itself(account):
    contact = account.create_contact()

    assert request_merge(account, contact, contact).status_code == 422


@pytest.mark.parametrize("order", [1, -1])
def test_contact_of_another_user_cannot_be_merged(account, other_account, order):
    contacts = [account.create_contact(), other_account.create_contact()]

    assert request_merge(account, *contacts[::order]).status_code == 404
