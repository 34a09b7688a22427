from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

from sqlalchemy import Engine, make_url
from sqlmodel import Session, create_engine


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=10,
        max_overflow=10,
        pool_timeout=10,
        pool_pre_ping=True,
        hide_parameters=True,
        # JIT compilation takes longer than any of the server's queries.
        connect_args={"connect_timeout": 5, "options": "-c timezone=UTC -c jit=off"},
    )


@contextmanager
def open_session(engine: Engine, info: dict[str, Any] | None = None) -> Iterator[Session]:
    """Yield a session that commits on exit and rolls back on an exception."""
    with Session(engine, expire_on_commit=False, info=info) as session:
        yield session
        session.commit()


def describe_connection_error(error: BaseException | None) -> str:
    cause = str(error).partition("\n")[0]
    return f"Cannot use the PostgreSQL server that DATABASE_URL names: {cause}"
