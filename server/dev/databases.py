"""Creates the databases of development, tests and benchmarks.

`python -m dev.databases create|drop NAME` does the same for the app's tests, and prints the URL.
"""

import os
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from urllib.parse import urlsplit
from uuid import uuid4

import psycopg
from psycopg import sql

from warmlist.core.database import describe_connection_error
from warmlist.migrations.runner import migrate_database

DEFAULT_DATABASE_URL = "postgresql:///warmlist_dev"


def get_dev_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def get_database_url(name: str) -> str:
    """Return the URL of the database `name` on the development server."""
    url = urlsplit(get_dev_database_url())
    return f"{url.scheme}://{url.netloc}/{name}" + (f"?{url.query}" if url.query else "")


def get_dev_database_name() -> str:
    return urlsplit(get_dev_database_url()).path.lstrip("/")


def create_database(name: str, revision: str = "head") -> str:
    """Create the database `name` if it is missing, migrate it, and return its URL."""
    with _connect_to_server() as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
    migrate_database(get_database_url(name), revision)
    return get_database_url(name)


def drop_database(name: str) -> None:
    with _connect_to_server() as connection:
        connection.execute(
            sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(sql.Identifier(name))
        )


@contextmanager
def create_temporary_database(revision: str = "head") -> Iterator[str]:
    name = f"warmlist_temporary_{uuid4().hex[:12]}"
    try:
        yield create_database(name, revision)
    finally:
        drop_database(name)


def _connect_to_server() -> psycopg.Connection:
    try:
        return psycopg.connect(get_database_url("postgres"), autocommit=True, connect_timeout=5)
    except psycopg.OperationalError as error:
        sys.exit(describe_connection_error(error))


if __name__ == "__main__":
    match sys.argv[1:]:
        case ["create", database_name]:
            print(create_database(database_name))
        case ["drop", database_name]:
            drop_database(database_name)
        case _:
            sys.exit("usage: python -m dev.databases create|drop NAME")
