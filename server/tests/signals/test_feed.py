from tests.signals.helpers import PROFILE_URL, create_maya, list_signals, promote_maya, run_check


def is_read(account, signal):
    return account.get_record("signals", signal["id"])["read"]


def test_feed_is_ordered_by_tier_then_relevance(account):
    for index, (tier, title) in enumerate(
        [("other", "Director"), ("top", "Senior Manager"), ("other", "CEO")]
    ):
        contact_id = create_maya(account, tier=tier, profileUrl=f"{PROFILE_URL}{index}")
        account.save("contacts", id=contact_id, title=title)

    run_check(account)

    assert [signal["summary"] for signal in list_signals(account)] == [
        "Promoted from Manager to Senior Manager",
        "Promoted from Manager to CEO",
        "Promoted from Manager to Director",
    ]


def test_deleting_the_touch_makes_its_signal_unread_again(account):
    signal = promote_maya(account)

    account.delete("touches", account.log_touch(signal["contactId"])["id"])

    assert is_read(account, signal) is False


def test_signal_read_before_the_touch_stays_read_without_it(account):
    signal = promote_maya(account)
    account.save("signals", id=signal["id"], read=True)

    account.delete("touches", account.log_touch(signal["contactId"])["id"])

    assert is_read(account, signal) is True


def test_signal_dismissed_after_the_touch_stays_read_without_it(account):
    signal = promote_maya(account)
    touch_id = account.log_touch(signal["contactId"])["id"]
    account.save("signals", id=signal["id"], dismissed=True)

    account.delete("touches", touch_id)

    assert is_read(account, signal) is True
