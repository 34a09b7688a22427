import pytest

from warmlist.jobs.queue import LEASE_DURATION, claim_task, delete_task, enqueue_task, postpone_task

pytestmark = pytest.mark.usefixtures("set_time")


def enqueue(context, account, **payload):
    with context.open_session() as session:
        enqueue_task(session, "example", account.id, payload)


def claim(context):
    with context.open_session() as session:
        return claim_task(session, ["example"])


def test_two_racing_workers_claim_a_task_once(context, account):
    enqueue(context, account)

    with context.open_session() as session:
        assert claim_task(session, ["example"]) is not None
        assert claim(context) is None


def test_leased_task_is_claimed_again_only_after_the_lease(set_time, context, account):
    enqueue(context, account)
    claim(context)
    assert claim(context) is None

    set_time("2027-01-12T09:00:15Z")

    assert claim(context).attempt_count == 2


def test_worker_that_lost_its_lease_cannot_renew_it(set_time, context, account):
    enqueue(context, account)
    first_claim = claim(context)
    set_time("2027-01-12T09:00:15Z")
    claim(context)

    with context.open_session() as session:
        assert postpone_task(session, first_claim, LEASE_DURATION) is False


def test_one_users_backlog_does_not_delay_another_user(context, account, other_account):
    enqueue(context, account)
    enqueue(context, account)
    enqueue(context, other_account)

    assert [claim(context).user_id, claim(context).user_id] == [account.id, other_account.id]


def test_users_take_turns_on_one_worker(set_time, context, account, other_account):
    for _ in range(3):
        enqueue(context, account)
    enqueue(context, other_account)
    set_time("2027-01-12T09:00:01Z")

    first_task = claim(context)
    with context.open_session() as session:
        delete_task(session, first_task)

    assert [first_task.user_id, claim(context).user_id] == [account.id, other_account.id]
