"""`src/services/contacts/touchEffects.shared.test.ts` runs the same cases on an offline device."""

from datetime import datetime

import pytest

from tests.support.rule_cases import load_rule_cases
from warmlist.signals.models import Signal
from warmlist.sync.writes import begin_write

RULES = load_rule_cases("touch-effects")


def add_signal(context, account, contact_id, detected_at):
    signal = Signal(
        user_id=account.id,
        contact_id=contact_id,
        type="promotion",
        kind="promotion",
        event={"kind": "promotion", "occurred_on": detected_at[:10]},
        summary="Promoted from Manager to Director",
        opener="Congratulations!",
        source_key="promotion",
        detected_at=datetime.fromisoformat(detected_at),
    )
    with context.open_session() as session:
        begin_write(session, account.id).save_row(signal)


def create_listed_contact(context, account, case):
    contact_id = account.create_contact(tier=RULES["contact"]["tier"])["id"]
    account.log_touch(contact_id, at=RULES["contact"]["lastTouchAt"])
    if case["signalDetectedAt"]:
        add_signal(context, account, contact_id, case["signalDetectedAt"])
    if case["followUpDueDate"]:
        account.save(
            "followUps",
            contactId=contact_id,
            text="Send the proposal",
            dueDate=case["followUpDueDate"],
            createdAt=RULES["followUpCreatedAt"],
        )
    account.open_today()
    return contact_id


@pytest.mark.parametrize("case", RULES["cases"], ids=lambda case: case["title"])
def test_touch_effects(set_time, context, account, case):
    set_time(RULES["now"])
    contact_id = create_listed_contact(context, account, case)

    touch = account.log_touch(contact_id, at=f"{case['touchDate']}T09:00:00.000Z")
    if case["isTouchDeleted"]:
        account.delete("touches", touch["id"])

    records, _ = account.pull()
    assert {
        "nextDueAt": records["contacts"][0]["nextDueAt"],
        "itemState": records["shortlistItems"][0]["state"],
        "isSignalRead": records["signals"][0]["read"] if records["signals"] else None,
    } == case["expected"]
