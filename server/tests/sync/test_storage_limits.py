import re
from pathlib import Path
from uuid import uuid4

import pytest
from pydantic.alias_generators import to_snake
from sqlalchemy import event, text

from tests.support.accounts import build_edit, format_days_ago
from warmlist.registry import COLLECTIONS
from warmlist.sync import storage_limits

APP_MESSAGES_PATH = Path(__file__).parents[3] / "src/utils/getErrorMessage.ts"


@pytest.fixture
def limit_text(monkeypatch):
    """Return a function that sets the text limit, which every write then measures."""
    monkeypatch.setattr(storage_limits, "MEASUREMENT_INTERVAL", 1)
    return lambda max_bytes: monkeypatch.setitem(storage_limits.MAX_TEXT_BYTES, "pro", max_bytes)


def add_tags(context, account, tag_count):
    statement = text("""
        INSERT INTO tags (id, user_id, name, color, version, created_at, updated_at)
        SELECT gen_random_uuid(), id, 'Tag ' || number, '#000000', sync_version, now(), '2020-01-01'
        FROM users, generate_series(1, :tag_count) AS number WHERE id = :user_id
    """)
    with context.engine.begin() as connection:
        connection.execute(statement, {"user_id": account.id, "tag_count": tag_count})


def build_touch(contact, note):
    fields = {"at": format_days_ago(0), "channel": "call", "note": note}
    return build_edit("touches", contactId=contact["id"], **fields)


def list_codes(results):
    return [result["error"] and result["error"]["code"] for result in results]


def test_tag_past_the_limit_is_refused(context, account):
    add_tags(context, account, 999)

    results = account.push(build_edit("tags", name="Golf"), build_edit("tags", name="Chess"))

    assert list_codes(results) == [None, "too_many_tags"]


def test_account_past_the_tag_limit_can_rename_and_delete(context, account):
    add_tags(context, account, 1200)
    first_tag, second_tag, *_ = account.list_records("tags")

    account.save("tags", id=first_tag["id"], name="Golf")
    account.delete("tags", second_tag["id"])

    assert len(account.list_records("tags")) == 1199


def test_deletion_makes_room_within_its_push(context, account):
    add_tags(context, account, 1000)
    deletion = {"id": account.list_records("tags")[0]["id"], "deletedAt": format_days_ago(0)}

    results = account.push(
        build_edit("tags", name="Golf"),
        build_edit("tags", **deletion),
        build_edit("tags", name="Chess"),
    )

    assert list_codes(results) == ["too_many_tags", None, None]


def test_text_is_limited_across_pushes_that_are_not_measured(account, monkeypatch):
    monkeypatch.setattr(storage_limits, "MEASUREMENT_INTERVAL", 2500)
    monkeypatch.setitem(storage_limits.MAX_TEXT_BYTES, "pro", 10_000)
    contact = account.create_contact()

    results = [account.push(build_touch(contact, "x" * 1000))[0] for _ in range(12)]

    assert list_codes(results) == [None] * 10 + ["text_limit_reached"] * 2


def test_account_past_the_text_limit_can_edit_delete_undo_and_log_without_text(account, limit_text):
    contact = account.create_contact()
    touch = account.log_touch(contact["id"], note="Lunch at noon")
    limit_text(10)

    results = account.push(
        build_edit("touches", id=touch["id"], note="Lunch at midday"),
        build_edit("touches", id=touch["id"], deletedAt=format_days_ago(0)),
        build_edit("touches", id=touch["id"], deletedAt=None),
        build_touch(contact, None),
    )

    assert list_codes(results) == [None] * 4


def test_existing_text_cannot_grow_past_twice_the_limit(account, limit_text):
    touch = account.log_touch(account.create_contact()["id"], note="Lunch")
    limit_text(10)

    result = account.edit("touches", id=touch["id"], note="x" * 21)

    assert list_codes([result]) == ["text_limit_reached"]


def test_typed_note_past_the_text_limit_is_refused(account, limit_text):
    limit_text(4)
    contact_id = account.create_contact()["id"]
    body = {"id": str(uuid4()), "contactId": contact_id, "recordedAt": format_days_ago(0)}

    response = account.client.post("/extractions", json={**body, "text": "Lunch"})

    assert (response.status_code, response.json()["code"]) == (409, "text_limit_reached")


def test_ordinary_push_does_not_measure_the_account(context, account):
    contact, statements = account.create_contact(), []
    event.listen(context.engine, "before_cursor_execute", lambda *args: statements.append(args[2]))

    account.push(build_touch(contact, "Lunch"))

    assert [statement for statement in statements if "octet_length" in statement] == []


def test_every_collection_that_devices_fill_has_a_limit_and_a_message_in_the_app():
    # Contacts have a limit of their own, which imports share.
    collections = [item for item in COLLECTIONS if item.can_create and item.name != "contacts"]
    app_codes = set(re.findall(r"too_many_\w+", APP_MESSAGES_PATH.read_text()))

    assert [item.name for item in collections if item.max_count is None] == []
    assert {f"too_many_{to_snake(item.name)}" for item in collections} - app_codes == set()


def test_text_of_a_batch_that_was_rolled_back_does_not_count(account, limit_text):
    contacts = [account.create_contact(name) for name in ("Ann", "Ben", "Cy")]
    limit_text(10)

    results = account.push(*(build_touch(contact, "four") for contact in contacts))

    assert list_codes(results) == [None, None, "text_limit_reached"]
