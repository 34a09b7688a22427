"""The `warmlist` command, which is the release entry point.

Every worker process imports this module, so the commands import the API and Alembic themselves.
"""

import sys
from contextlib import AbstractContextManager
from typing import Annotated

import typer
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlmodel import Session

from warmlist.accounts.service import find_user, replace_match_key_secret
from warmlist.billing.plan_changes import change_plan
from warmlist.core.context import AppContext
from warmlist.core.database import (
    JOB_TIMEOUTS,
    create_database_engine,
    describe_connection_error,
    open_session,
)
from warmlist.core.errors import UnavailableError
from warmlist.core.logging import configure_logging
from warmlist.core.match_key_secrets import list_users_with_lost_secret
from warmlist.core.settings import DatabaseSettings, Settings
from warmlist.core.users import Plan
from warmlist.jobs.scheduler import run_scheduled_job, write_for_each_user
from warmlist.registry import SCHEDULED_JOBS, SESSION_INFO, create_context
from warmlist.services import create_release_services
from warmlist.sync.writes import begin_write, reset_all_sync_epochs

JOBS_BY_NAME = {job.name: job for job in SCHEDULED_JOBS}

cli = typer.Typer(
    help="The Warmlist server. Settings come from environment variables.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)


@cli.command("migrate")
def migrate_schema() -> None:
    """Bring the database schema up to date."""
    from warmlist.migrations.runner import migrate_database

    migrate_database(DatabaseSettings().database_url)
    print("The database is up to date.")


@cli.command("serve")
def serve_api(
    port: Annotated[int, typer.Option(min=1, max=65535)] = 8000, host: str = "127.0.0.1"
) -> None:
    """Serve the API and run the background jobs."""
    from warmlist.app import create_app
    from warmlist.serving import serve_app

    settings = Settings()
    serve_app(create_app(settings, create_release_services(settings)), host, port)


@cli.command("run-job", help=f"Run one scheduled job now: {', '.join(JOBS_BY_NAME)}.")
def run_job(name: str) -> None:
    if name not in JOBS_BY_NAME:
        sys.exit(f"NAME must be one of {', '.join(JOBS_BY_NAME)}, got {name!r}")
    if not run_scheduled_job(create_job_context(), JOBS_BY_NAME[name]):
        sys.exit(f"{name} is already running in another process")


@cli.command("set-plan")
def set_plan(email: str, plan: Plan) -> None:
    """Set an account's plan without a store receipt."""
    with open_database_session() as session:
        user = find_user(session, email)
        if user is None:
            sys.exit(f"no account has the email {email}")
        change_plan(begin_write(session, user.id), plan)
    print(f"{email} is on the {plan} plan.")


@cli.command("rotate-sync-epoch")
def rotate_sync_epoch() -> None:
    """Make every device pull everything again. Run it after restoring a backup."""
    with open_database_session() as session:
        user_count = reset_all_sync_epochs(session)
    print(f"Rotated the sync epoch of {user_count} accounts.")


@cli.command("reset-match-secrets")
def reset_match_secrets() -> None:
    """Recover from a lost SECRET_KEY. Imports then no longer skip contacts deleted earlier."""
    context = create_job_context()
    with context.open_session() as session:
        user_ids = list_users_with_lost_secret(session)
    write_for_each_user(context, user_ids, replace_match_key_secret)
    print(f"Reset the secret of {len(user_ids)} accounts.")


def create_job_context() -> AppContext:
    settings = Settings()
    return create_context(settings, create_release_services(settings), JOB_TIMEOUTS)


def open_database_session() -> AbstractContextManager[Session]:
    engine = create_database_engine(DatabaseSettings().database_url, JOB_TIMEOUTS)
    return open_session(engine, SESSION_INFO)


def main() -> None:
    configure_logging()
    try:
        cli()
    except ValidationError as error:
        problems = (f"{'_'.join(map(str, e['loc'])).upper()}: {e['msg']}" for e in error.errors())
        sys.exit(f"Invalid settings. {'; '.join(problems)}")
    except OperationalError as error:
        sys.exit(describe_connection_error(error.orig))
    except UnavailableError as error:
        sys.exit(error.message)
