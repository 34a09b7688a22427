import pytest
from sqlmodel import update

from warmlist.contacts.models import Touch


@pytest.fixture
def touch_id(account):
    touch_id = account.log_touch(account.create_contact()["id"], note="Server text")["id"]
    account.delete("touches", touch_id)
    return touch_id


def erase_notes(context):
    with context.open_session() as session:
        session.exec(update(Touch).values(note=None))


def undelete_touch(account, touch_id, **fields):
    snapshot = {"note": "Device text", "channel": "sms"}
    return account.save("touches", id=touch_id, deletedAt=None, snapshot=snapshot, **fields)


def test_undeletion_keeps_text_that_the_server_still_has(account, touch_id):
    assert undelete_touch(account, touch_id)["note"] == "Server text"


def test_undeletion_takes_only_erased_text_from_the_snapshot(account, context, touch_id):
    erase_notes(context)

    touch = undelete_touch(account, touch_id)

    assert (touch["note"], touch["channel"]) == ("Device text", "call")


def test_edited_text_wins_over_the_snapshot(account, context, touch_id):
    erase_notes(context)

    assert undelete_touch(account, touch_id, note="Edited")["note"] == "Edited"
