from concurrent.futures import ThreadPoolExecutor
from datetime import datetime, timedelta

import pytest

from tests.accounts.conftest import EMAIL, SignInClient, read_backup_code, read_code
from tests.support.jobs import run_job

pytestmark = pytest.mark.usefixtures("set_time", "hasher")

START_TIME = datetime.fromisoformat("2027-01-12T09:00Z")


@pytest.fixture
def set_elapsed_time(set_time):
    return lambda **duration: set_time((START_TIME + timedelta(**duration)).isoformat())


def block_guessing(create_stranger):
    for _ in range(5):
        stranger = create_stranger()
        stranger.request_code()
        stranger.submit_wrong_codes(5)


def test_guesses_from_many_networks_do_not_burn_the_owners_code(owner, create_stranger, mailer):
    owner.request_code()

    for _ in range(10):
        create_stranger().submit_wrong_codes(5)

    assert owner.submit_code(read_code(mailer.sent_mail[0])).status_code == 200


@pytest.mark.parametrize("mail_index", [0, 1])
def test_owner_may_use_their_code_or_a_later_one(owner, create_stranger, mailer, mail_index):
    owner.request_code()
    create_stranger().request_code()

    assert owner.submit_code(read_code(mailer.sent_mail[mail_index])).status_code == 200


def test_new_code_replaces_the_same_clients_previous_code(owner, mailer):
    owner.request_code()
    owner.request_code()

    assert owner.submit_code(read_code(mailer.sent_mail[0])).json()["code"] == "code_invalid"


def test_code_works_after_a_change_of_network(app, owner, mailer):
    owner.request_code()

    response = SignInClient(app, "198.51.100.1").submit_code(read_code(mailer.sent_mail[0]))

    assert response.status_code == 200


def test_one_network_cannot_take_away_the_6_digit_code(set_elapsed_time, app, owner, mailer):
    for index in range(30):
        set_elapsed_time(minutes=2 * index)
        stranger = SignInClient(app, f"2001:db8::{index:x}")
        stranger.request_code()
        stranger.submit_wrong_codes(5)

    owner.request_code()

    assert owner.submit_code(read_code(mailer.sent_mail[-1])).status_code == 200


def test_owner_signs_in_with_a_backup_code_while_guessing_is_blocked(
    owner, create_stranger, mailer
):
    block_guessing(create_stranger)

    assert owner.request_code().json() == {"isBackupCodeRequired": True}
    assert owner.submit_code(read_backup_code(mailer.sent_mail[-1])).status_code == 200


def test_blocked_guess_asks_for_the_backup_code(create_stranger):
    block_guessing(create_stranger)

    assert create_stranger().submit_wrong_codes(1) == ["backup_code_required"]


def test_6_digit_codes_return_after_30_days(set_elapsed_time, owner, create_stranger):
    block_guessing(create_stranger)

    set_elapsed_time(days=30)

    assert owner.request_code().json() == {"isBackupCodeRequired": False}


def test_backup_code_survives_a_stranger_on_the_owners_network(owner, mailer):
    owner.request_code()
    for _ in range(6):
        owner.request_code()
        owner.submit_wrong_codes(5)
        owner.submit_code("AAAA-AAAA-AAAA-AAAA")

    assert owner.submit_code(read_backup_code(mailer.sent_mail[0])).status_code == 200


def test_flood_of_requests_is_bounded_and_leaves_a_backup_code(
    set_elapsed_time, context, owner, create_stranger, mailer
):
    for index in range(24 * 6):
        set_elapsed_time(minutes=10 * index)
        while create_stranger().request_code().status_code == 202:
            pass
    run_job(context, "cleanup")

    response = owner.request_code()

    assert len(mailer.sent_mail) == 43
    assert (response.status_code, response.json()["details"]["hasBackupCode"]) == (429, True)
    assert owner.submit_code(read_backup_code(mailer.sent_mail[-1])).status_code == 200


def test_unsent_emails_do_not_count_against_the_address(owner, mailer):
    mailer.is_available = False
    for _ in range(10):
        owner.request_code()

    mailer.is_available = True

    assert owner.request_code().status_code == 202


def test_limits_do_not_reveal_whether_the_account_exists(create_account, owner):
    def list_responses(email):
        responses = [owner.request_code(email) for _ in range(6)]
        responses += [owner.submit_code("000000", email) for _ in range(6)]
        return [(response.status_code, response.json()) for response in responses]

    assert list_responses(create_account().email) == list_responses("nobody@example.com")


def test_client_gets_300_unused_codes_in_ten_minutes(owner):
    statuses = [owner.request_code(f"user{index}@example.com").status_code for index in range(301)]

    assert statuses == [202] * 300 + [429]


def test_office_is_not_limited_by_its_successful_sign_ins(owner, mailer):
    for index in range(300):
        owner.request_code(f"user{index}@example.com")
    owner.submit_code(read_code(mailer.sent_mail[0]), "user0@example.com")

    assert owner.request_code().status_code == 202


def test_client_that_guesses_at_many_addresses_is_blocked(owner):
    for index in range(60):
        owner.request_code(f"user{index}@example.com")
        for _ in range(5):
            owner.submit_code("000000", f"user{index}@example.com")

    assert owner.request_code(EMAIL).json() == {"isBackupCodeRequired": True}


def test_concurrent_guesses_do_not_pass_the_limit(owner, create_stranger, hasher):
    owner.request_code()
    strangers = [create_stranger() for _ in range(8)]

    with ThreadPoolExecutor(8) as executor:
        list(executor.map(lambda stranger: stranger.submit_wrong_codes(6), strangers))

    assert hasher.comparison_count == 25


def test_year_of_guessing_from_unlimited_networks_succeeds_under_1_in_1000(
    set_elapsed_time, create_stranger, hasher
):
    """The strongest order: collect codes, use up the address's limit, then each code's attempts."""
    for day in range(365):
        set_elapsed_time(days=day)
        code_holders = []
        while (stranger := create_stranger()).request_code().json() == {
            "isBackupCodeRequired": False
        }:
            code_holders.append(stranger)
        while create_stranger().submit_wrong_codes(1) == ["code_invalid"]:
            pass
        for code_holder in code_holders:
            code_holder.submit_wrong_codes(6)

    assert hasher.comparison_count == 13 * 65
