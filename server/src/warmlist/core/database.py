from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import asdict, dataclass
from typing import Any

from sqlalchemy import Engine, func, make_url, select
from sqlmodel import Session, create_engine


@dataclass(frozen=True)
class DatabaseTimeouts:
    """PostgreSQL's settings of the same names."""

    lock_timeout: str
    statement_timeout: str
    # Ends the session of a frozen process, which releases its locks.
    idle_in_transaction_session_timeout: str


# The app abandons a request after 15 s.
REQUEST_TIMEOUTS = DatabaseTimeouts("10s", "60s", "30s")
# A worker has a low CPU priority, so on a busy machine it pauses between statements.
JOB_TIMEOUTS = DatabaseTimeouts("2min", "15min", "5min")
NO_TIMEOUTS = DatabaseTimeouts("0", "0", "0")


def create_database_engine(
    database_url: str, timeouts: DatabaseTimeouts = REQUEST_TIMEOUTS
) -> Engine:
    # JIT compilation takes longer than any of the server's queries.
    parameters = {"timezone": "UTC", "jit": "off", **asdict(timeouts)}
    options = " ".join(f"-c {name}={value}" for name, value in parameters.items())
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=10,
        max_overflow=10,
        pool_timeout=10,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={"connect_timeout": 5, "options": options},
    )


def set_transaction_timeouts(session: Session, timeouts: DatabaseTimeouts) -> None:
    """Replace the engine's timeouts until `session` commits."""
    settings = (func.set_config(name, value, True) for name, value in asdict(timeouts).items())
    session.connection().execute(select(*settings))


def begin_snapshot(session: Session) -> None:
    """Start a transaction whose statements all see the same rows."""
    session.connection(execution_options={"isolation_level": "REPEATABLE READ"})


@contextmanager
def open_session(engine: Engine, info: dict[str, Any] | None = None) -> Iterator[Session]:
    """Yield a session that commits on exit and rolls back on an exception."""
    with Session(engine, expire_on_commit=False, info=info) as session:
        yield session
        session.commit()


def describe_connection_error(error: BaseException | None) -> str:
    cause = str(error).partition("\n")[0]
    return f"Cannot use the PostgreSQL server that DATABASE_URL names: {cause}"
