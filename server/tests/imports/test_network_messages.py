from datetime import timedelta

import pytest

from tests.support.accounts import format_days_ago
from tests.support.imports import (
    NETWORK_HEADER,
    build_rows,
    get_only_contact,
    import_network,
    list_changed_collections,
)
from warmlist.core.clock import get_current_time

MAYA_URL = "https://www.linkedin.com/in/maya"
MAYA = f"Maya,Okafor,{MAYA_URL},,Northwind,Analyst,14 Mar 2020"


def build_sent(days_ago, url=MAYA_URL):
    return {"profileUrl": url, "at": format_days_ago(days_ago), "isOutgoing": True}


def build_received(days_ago, url=MAYA_URL):
    return build_sent(days_ago, url) | {"isOutgoing": False}


def build_brief_exchanges(*days_ago):
    return [build(days) for days in days_ago for build in (build_received, build_sent)]


def build_exchanges(*days_ago):
    """Each side writes twice, a tenth of a second apart."""
    return build_brief_exchanges(*days_ago, *(days + 0.1 / 86_400 for days in days_ago))


def list_suggestions(account):
    suggestions = account.client.get("/imports/tier-suggestions").json()["suggestions"]
    return [(entry["name"], entry["tier"], entry["reason"]) for entry in suggestions]


def test_sent_message_logs_a_linkedin_touch(account):
    message = build_sent(5)

    import_network(account, MAYA, messages=[build_received(2), message])

    (touch,) = account.list_records("touches")
    assert (touch["at"], touch["channel"], touch["source"]) == (
        message["at"],
        "linkedin",
        "network",
    )
    assert get_only_contact(account)["lastTouchAt"] == message["at"]


def test_messages_of_one_local_day_log_one_touch(account):
    account.save("users", id=str(account.id), timezone="Asia/Tokyo")
    day = (get_current_time() - timedelta(days=5)).date()
    # 15:00 UTC is midnight in Tokyo.
    times = [f"{day}T{hour}:00:00Z" for hour in (10, 14, 16)]

    import_network(account, MAYA, messages=[build_sent(0) | {"at": time} for time in times])

    touch_times = sorted(touch["at"] for touch in account.list_records("touches"))
    assert touch_times == [f"{day}T14:00:00.000Z", f"{day}T16:00:00.000Z"]


@pytest.mark.parametrize(
    "build_messages",
    [
        pytest.param(lambda: [build_received(days) for days in (3, 40, 80)], id="pitch"),
        pytest.param(lambda: build_exchanges(735), id="over two years old"),
        pytest.param(lambda: build_exchanges(-3), id="future"),
        pytest.param(lambda: [build_sent(3, "https://www.linkedin.com/in/x")], id="stranger"),
        pytest.param(lambda: [build_sent(3, "not a link")], id="invalid URL"),
    ],
)
def test_message_counts_for_nothing(account, build_messages):
    import_network(account, MAYA, messages=build_messages())

    assert account.list_records("touches") == []
    assert get_only_contact(account)["relevance"] == 0


def test_unanswered_messages_are_no_evidence(account):
    import_network(account, MAYA, messages=[build_sent(days) for days in (3, 40, 80, 120)])

    assert get_only_contact(account)["evidence"] == []
    assert list_suggestions(account) == []


def test_only_messages_near_one_of_the_other_side_are_evidence(account):
    pitches = [build_received(days) for days in (50, 100, 150)]

    import_network(account, MAYA, messages=[*pitches, *build_exchanges(3)])

    contact = get_only_contact(account)
    assert (contact["evidence"], contact["messageCount"]) == (["messages"], 4)


def test_declined_pitch_is_no_evidence(account):
    import_network(account, MAYA, messages=[build_received(6), build_sent(5), build_received(4)])

    assert get_only_contact(account)["evidence"] == []


@pytest.mark.parametrize(
    ("days_ago", "expected_tiers"),
    [
        pytest.param([5, 120, 240, 370, 485, 605], [], id="three greetings a year"),
        pytest.param(range(5, 330, 35), ["warm"], id="monthly"),
    ],
)
def test_brief_exchanges_suggest_a_tier_only_if_frequent(account, days_ago, expected_tiers):
    import_network(account, MAYA, messages=build_brief_exchanges(*days_ago))

    assert [tier for _, tier, _ in list_suggestions(account)] == expected_tiers


def test_message_matches_another_spelling_of_the_profile_url(account):
    import_network(account, MAYA, messages=[build_sent(3, "http://linkedin.com/in/maya/")])

    assert len(account.list_records("touches")) == 1


@pytest.mark.parametrize(
    ("days_ago", "expected_tiers"),
    [
        pytest.param([5], [], id="one month"),
        pytest.param([5, 370], [], id="two months"),
        pytest.param([400, 450, 500, 550], [], id="silent for a year"),
        pytest.param([5, 70, 140], ["warm"], id="three months"),
        pytest.param(range(5, 330, 35), ["top"], id="ten months"),
        pytest.param(range(100, 425, 35), ["warm"], id="ten months, none recent"),
    ],
)
def test_conversations_suggest_a_tier(account, days_ago, expected_tiers):
    import_network(account, MAYA, messages=build_exchanges(*days_ago))

    expected = [("Maya Okafor", tier, "frequent_messages") for tier in expected_tiers]
    assert list_suggestions(account) == expected


@pytest.mark.parametrize(("end_days_ago", "expected_count"), [(5, 1), (200, 0)])
def test_two_busy_months_are_enough_only_while_recent(account, end_days_ago, expected_count):
    # Each burst is within one second, so that it lies in one calendar month.
    days_ago = [end_days_ago + days + index / 3e5 for days in (0, 35) for index in range(3)]

    import_network(account, MAYA, messages=build_exchanges(*days_ago))

    assert len(list_suggestions(account)) == expected_count


def test_repeated_import_changes_nothing(account):
    messages = build_exchanges(5, 70)
    import_network(account, MAYA, messages=messages)
    _, cursor = account.pull()

    import_network(account, MAYA, messages=messages)

    assert list_changed_collections(account, cursor) == []


def test_import_without_messages_keeps_the_history(account):
    import_network(account, MAYA, messages=build_exchanges(5, 70))

    import_network(account, MAYA)

    assert get_only_contact(account)["messageCount"] == 8


def test_undo_removes_the_history_of_an_earlier_contact(account):
    import_network(account, MAYA)
    summary = import_network(account, MAYA, messages=build_exchanges(5, 70))

    account.client.post(f"/imports/{summary['id']}/undo")

    contact = get_only_contact(account)
    assert (contact["relevance"], contact["lastTouchAt"]) == (0, None)
    assert account.list_records("touches") == []


def test_undo_removes_the_history_of_a_contact_that_it_keeps(account):
    summary = import_network(account, MAYA, messages=build_exchanges(5, 70))
    account.save("contacts", id=get_only_contact(account)["id"], tier="top")

    account.client.post(f"/imports/{summary['id']}/undo")

    contact = get_only_contact(account)
    assert (contact["relevance"], contact["lastTouchAt"]) == (0, None)
    assert account.list_records("touches") == []


def test_other_kind_refuses_messages(account):
    body = {"rows": build_rows(NETWORK_HEADER, MAYA), "messages": [build_sent(3)]}

    assert account.client.post("/imports/crm_csv", json=body).status_code == 422
