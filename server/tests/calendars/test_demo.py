import pytest


@pytest.mark.parametrize("current_time", ["2027-01-12T00:05Z", "2027-01-12T23:55Z"])
def test_demo_account_has_meetings_today(request, set_time, current_time):
    set_time(current_time)

    meetings = request.getfixturevalue("demo_account").list_records("meetings")

    today_meetings = [item for item in meetings if item["startsAt"].startswith("2027-01-12")]
    assert sorted(len(meeting["contactIds"]) for meeting in today_meetings) == [1, 1, 2]
