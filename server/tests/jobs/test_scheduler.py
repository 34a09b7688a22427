from apscheduler.triggers.cron import CronTrigger

from warmlist.jobs.definitions import ScheduledJob
from warmlist.jobs.scheduler import run_scheduled_job, write_for_each_user


def test_job_does_not_start_while_it_is_running_elsewhere(context):
    nested_results = []
    job = ScheduledJob(
        "example", lambda _: nested_results.append(run_scheduled_job(context, job)), CronTrigger()
    )

    assert run_scheduled_job(context, job) is True
    assert nested_results == [False]


def test_failure_for_one_user_does_not_stop_the_next(context, account, other_account):
    completed_user_ids = []

    def fail_for_first_user(write):
        if write.user.id == account.id:
            raise RuntimeError("example failure")
        completed_user_ids.append(write.user.id)

    write_for_each_user(context, [account.id, other_account.id], fail_for_first_user)

    assert completed_user_ids == [other_account.id]
