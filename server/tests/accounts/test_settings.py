import pytest


@pytest.mark.parametrize(
    "fields",
    [
        {"shortlistSize": 4},
        {"shortlistSize": 9},
        {"shortlistHour": 24},
        {"timezone": "Mars/Olympus"},
        {"phoneRegion": "XX"},
        {"voiceSample": "x" * 2001},
    ],
)
def test_invalid_setting_is_rejected(account, fields):
    result = account.edit("users", id=str(account.id), **fields)

    assert result["error"]["code"] == "validation_failed"


def test_plan_and_email_are_never_taken_from_a_device(create_account):
    account = create_account(plan="free")

    user = account.save("users", id=str(account.id), plan="pro", email="new@example.com")

    assert (user["plan"], user["email"]) == ("free", account.email)


def test_time_zone_change_moves_due_dates(set_time, account):
    contact = account.create_contact(tier="top")

    account.save("users", id=str(account.id), timezone="Pacific/Honolulu")

    assert contact["nextDueAt"] == "2027-01-19"
    assert account.get_record("contacts", contact["id"])["nextDueAt"] == "2027-01-18"
