import pytest

COMPLETION_TIME = "2026-03-02T09:00:00.000Z"


@pytest.fixture
def follow_up(account):
    contact = account.save("contacts", name="Maya Chen")
    return account.save("followUps", contactId=contact["id"], text="Send the quote")


def test_completion_keeps_the_time_that_the_device_sent(account, follow_up):
    saved = account.save("followUps", id=follow_up["id"], done=True, completedAt=COMPLETION_TIME)

    assert saved["completedAt"] == COMPLETION_TIME


def test_completion_without_a_time_takes_the_time_of_the_edit(account, follow_up):
    saved = account.save("followUps", id=follow_up["id"], done=True)

    assert saved["completedAt"] == saved["updatedAt"]


def test_later_edit_keeps_the_completion_time(account, follow_up):
    account.save("followUps", id=follow_up["id"], done=True, completedAt=COMPLETION_TIME)

    saved = account.save("followUps", id=follow_up["id"], text="Send the revised quote")

    assert saved["completedAt"] == COMPLETION_TIME


def test_reopening_clears_the_completion_time(account, follow_up):
    account.save("followUps", id=follow_up["id"], done=True)

    saved = account.save("followUps", id=follow_up["id"], done=False)

    assert saved["completedAt"] is None
