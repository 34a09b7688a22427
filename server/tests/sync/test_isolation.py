from sqlalchemy import select

from tests.support.accounts import format_days_ago
from warmlist.registry import COLLECTIONS


def load_rows(context, account):
    with context.engine.connect() as connection:
        return {
            collection.name: connection.execute(
                select(collection.table).where(collection.owner_column == account.id).order_by("id")
            ).all()
            for collection in COLLECTIONS
        }


def test_pull_holds_only_the_users_records(account, demo_account):
    changes, _ = account.pull()

    assert [record["id"] for records in changes.values() for record in records] == [str(account.id)]


def test_push_can_neither_read_nor_change_another_users_records(context, account, demo_account):
    rows = load_rows(context, demo_account)

    results = [
        account.edit(name, id=str(collection_rows[0].id), **fields)
        for name, collection_rows in rows.items()
        if collection_rows
        for fields in ({"name": "Taken"}, {"deletedAt": format_days_ago(0)})
    ]

    assert {(result["status"], result["record"]) for result in results} == {("rejected", None)}
    assert load_rows(context, demo_account) == rows


def test_child_cannot_attach_to_another_users_contact(account, other_account):
    result = account.edit("followUps", contactId=other_account.create_contact()["id"], text="Hi")

    assert result["error"]["code"] == "parent_not_found"


def test_user_id_is_never_taken_from_a_device(account, other_account):
    account.create_contact(userId=str(other_account.id))

    assert other_account.list_records("contacts") == []


def test_another_users_cursor_starts_a_full_pull_of_ones_own_records(account, other_account):
    _, cursor = other_account.pull()
    other_account.create_contact()

    page = account.client.get("/sync", params={"since": cursor}).json()

    assert (page["isReset"], page["changes"]["contacts"]) == (True, [])


def test_today_lists_only_the_users_contacts(account, demo_account):
    assert account.open_today()["items"] == []
