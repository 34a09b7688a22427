import pytest

from tests.billing.support import insert_contacts, set_plan
from tests.shortlists.builders import add_contact, add_signal
from warmlist.registry import COLLECTIONS
from warmlist.sync import preview
from warmlist.sync.schemas import create_pull_response_schema
from warmlist.sync.writes import reset_all_sync_epochs


@pytest.fixture
def maya(account, monkeypatch):
    """The only contact on Today, in an account that counts as large enough for a preview."""
    contact = add_contact(account, "Maya Okafor", 2)
    account.open_today()
    monkeypatch.setattr(preview, "MIN_ACCOUNT_SIZE", 1)
    return contact


def get_preview(account, cursor=""):
    return account.client.get("/sync", params={"since": cursor, "preview": True}).json()


def list_values(page, collection, field):
    return sorted(record[field] for record in page["changes"][collection])


def test_preview_holds_only_the_records_of_todays_contacts(account, maya):
    account.log_touch(account.create_contact("Ben Carter")["id"])

    page = get_preview(account)

    assert page["preview"]["contactIds"] == [maya["id"]]
    assert list_values(page, "users", "id") == [str(account.id)]
    assert list_values(page, "contacts", "name") == ["Maya Okafor"]
    assert list_values(page, "touches", "contactId") == [maya["id"]]
    assert list_values(page, "shortlistItems", "contactId") == [maya["id"]]


def test_preview_matches_the_documented_schema(account, maya):
    page = get_preview(account)

    schema = create_pull_response_schema(COLLECTIONS)
    assert schema.model_validate(page).model_dump(mode="json", by_alias=True) == page


def test_preview_holds_referred_contacts_and_their_wins(account, maya):
    ben = account.create_contact("Ben Carter", referredByContactId=maya["id"])
    account.save("wins", contactId=ben["id"], text="Rebrand", wonOn="2027-01-05")

    page = get_preview(account)

    assert list_values(page, "contacts", "name") == ["Ben Carter", "Maya Okafor"]
    assert list_values(page, "wins", "text") == ["Rebrand"]


def test_preview_holds_a_note_that_is_shared_with_todays_contact(account, maya):
    ben = account.create_contact("Ben Carter")
    shared_touch = account.log_touch(ben["id"], days_ago=60, note="Loves sailing.")
    account.log_touch(ben["id"], note="Plays the cello.")
    account.save(
        "noteContacts",
        voiceNoteId=shared_touch["id"],
        contactId=maya["id"],
        metAt=shared_touch["at"],
    )

    page = get_preview(account)

    assert list_values(page, "voiceNotes", "id") == [shared_touch["id"]]
    assert list_values(page, "noteContacts", "contactId") == [maya["id"]]


def test_pages_after_the_preview_hold_every_record(account, maya):
    page = get_preview(account)

    records, _ = account.pull(page["cursor"])

    assert (page["isReset"], page["hasMore"]) == (True, True)
    assert records == account.pull()[0]
    assert page["preview"]["recordCount"] == sum(map(len, records.values())) == 5


def test_preview_omits_other_accounts(account, create_account, maya):
    other_account = create_account()
    other_account.save("tags", name="Client", color="#3F668C")

    page = get_preview(account)

    assert page["changes"]["tags"] == []
    assert list_values(page, "users", "id") == [str(account.id)]


@pytest.mark.parametrize(("plan", "expected_count"), [("free", 0), ("pro", 1)])
def test_preview_holds_signals_only_on_pro(account, context, maya, plan, expected_count):
    set_plan(context, account, plan)
    add_signal(context, account, maya)

    assert len(get_preview(account)["changes"]["signals"]) == expected_count


def test_preview_omits_a_referred_contact_over_the_plan_limit(account, context, maya):
    set_plan(context, account, "free")
    insert_contacts(context, account, 1, is_over_plan_limit=True, referred_by_contact_id=maya["id"])

    assert list_values(get_preview(account), "contacts", "name") == ["Maya Okafor"]


def test_account_of_one_page_has_no_preview(account):
    page = get_preview(account)

    assert (page["preview"], page["hasMore"]) == (None, False)


def test_valid_cursor_continues_without_a_preview(account, maya):
    page = get_preview(account, get_preview(account)["cursor"])

    assert (page["preview"], page["isReset"]) == (None, False)


def test_new_epoch_starts_with_another_preview(account, context, maya):
    cursor = get_preview(account)["cursor"]
    with context.open_session() as session:
        reset_all_sync_epochs(session)

    assert get_preview(account, cursor)["preview"]["contactIds"] == [maya["id"]]


def test_preview_over_the_size_limit_has_no_contacts(account, maya, monkeypatch):
    monkeypatch.setattr(preview, "MAX_PREVIEW_SIZE", 4)

    page = get_preview(account)

    assert (page["preview"]["contactIds"], page["changes"]["contacts"]) == ([], [])


def test_preview_over_the_size_limit_keeps_the_user(account, maya, monkeypatch):
    monkeypatch.setattr(preview, "MAX_PREVIEW_SIZE", 4)

    assert list_values(get_preview(account), "users", "id") == [str(account.id)]
