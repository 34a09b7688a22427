"""Serves the app from a database that version 0.1.0 filled and every later migration upgraded.

`schema_0001/rows.sql` holds the rows, and `devices.json` what two accounts' devices had received.
"""

import json
from pathlib import Path
from uuid import UUID

import psycopg
import pytest

from dev.databases import create_temporary_database
from tests.support.accounts import Account
from warmlist.core.users import User
from warmlist.migrations.runner import migrate_database

RELEASED_DIRECTORY = Path(__file__).parent / "schema_0001"


@pytest.fixture(scope="session")
def released():
    return json.loads((RELEASED_DIRECTORY / "devices.json").read_bytes())


@pytest.fixture
def released_database_url(set_time):
    with create_temporary_database(revision="0001") as url:
        with psycopg.connect(url) as connection:
            connection.execute((RELEASED_DIRECTORY / "rows.sql").read_bytes())
        yield url


@pytest.fixture
def database_url(released_database_url):
    migrate_database(released_database_url)
    return released_database_url


@pytest.fixture
def open_account(app, context, released):
    """Open the account on the plan `"pro"` or `"free"` with the token that its device holds."""

    def open_with_released_token(plan):
        with context.open_session() as session:
            user = session.get_one(User, UUID(released[plan]["id"]))
        return Account(app, user, released[plan]["token"])

    return open_with_released_token
