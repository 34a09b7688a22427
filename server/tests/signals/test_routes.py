import re
from dataclasses import replace

from dev.fixed_draft_generator import FixedDraftGenerator
from dev.fixed_signal_detector import FixedSignalDetector
from tests.signals.helpers import create_maya, list_signals, promote_maya, run_check
from warmlist.signals.check import check_user_signals
from warmlist.sync.writes import begin_write


def test_free_plan_is_refused_with_402(create_account):
    response = create_account(plan="free").client.get("/signals")

    assert (response.status_code, response.json()["details"]) == (402, {"limit": "signals"})


def test_free_plan_pulls_no_signals(create_account):
    account = create_account(plan="free")
    account.save("contacts", id=create_maya(account), title="Director")

    run_check(account)

    assert account.list_records("signals") == []


def test_other_user_neither_lists_nor_edits_a_signal(account, other_account):
    signal = promote_maya(account)

    result = other_account.edit("signals", id=signal["id"], dismissed=True)

    assert result["error"]["code"] == "not_found"
    assert list_signals(other_account) == []


def test_dismissing_marks_read_and_hides_the_signal(account):
    signal = promote_maya(account)

    record = account.save("signals", id=signal["id"], dismissed=True)

    assert record["read"] is True
    assert list_signals(account) == []


def test_deleting_the_contact_hides_its_signal(account):
    account.delete("contacts", promote_maya(account)["contactId"])

    assert list_signals(account) == []


def test_opener_does_not_celebrate_after_a_bereavement(account):
    contact_id = create_maya(account)
    account.log_touch(contact_id, note="Her father died")
    account.save("contacts", id=contact_id, title="Director")

    run_check(account)

    assert re.findall("!|congrat", list_signals(account)[0]["opener"], re.I) == []


def test_opener_is_written_in_the_users_voice(account):
    account.save("users", id=str(account.id), voiceSample="hey sam, great stuff lol 🎉")

    opener = promote_maya(account)["opener"]

    assert opener[0].islower()
    assert opener.endswith("🎉")


def test_fixed_detector_gives_one_signal_of_each_type(account, context):
    for name in ("Ann", "Ben", "Cy", "Di"):
        account.create_contact(name)

    with context.open_session() as session:
        check_user_signals(
            begin_write(session, account.id),
            replace(context.services, signal_detector=FixedSignalDetector()),
        )

    signal_types = sorted(signal["type"] for signal in list_signals(account))
    assert signal_types == ["job_change", "milestone", "promotion"]


def test_opener_comes_from_the_injected_draft_generator(context, account):
    account.create_contact()
    services = replace(
        context.services,
        signal_detector=FixedSignalDetector(),
        draft_generator=FixedDraftGenerator(),
    )

    with context.open_session() as session:
        check_user_signals(begin_write(session, account.id), services)

    assert [signal["opener"] for signal in list_signals(account)] == ["I saw your news."]


def test_deleting_a_contact_erases_its_signals(account):
    signal = promote_maya(account)

    account.delete("contacts", signal["contactId"])

    tombstone = account.get_record("signals", signal["id"])
    assert (tombstone["summary"], tombstone["opener"]) == ("", "")
