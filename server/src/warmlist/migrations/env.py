from typing import Any, Literal

from alembic import context
from sqlalchemy import func, select
from sqlmodel import AutoString, SQLModel, UTCDateTime

import warmlist.registry  # noqa: F401 - imports every model
from warmlist.core.database import NO_TIMEOUTS, create_database_engine
from warmlist.core.settings import DatabaseSettings


def render_column_type(kind: str, item: Any, _context: Any) -> str | Literal[False]:
    """Write plain SQLAlchemy types, so that migrations do not depend on SQLModel's."""
    if kind == "type" and isinstance(item, AutoString):
        return "sa.String()"
    if kind == "type" and isinstance(item, UTCDateTime):
        return "sa.DateTime(timezone=True)"
    return False


database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_database_engine(database_url, NO_TIMEOUTS)
with engine.begin() as connection:
    # Servers that are deployed together migrate one after another.
    connection.execute(select(func.pg_advisory_xact_lock(func.hashtext("migrations"))))
    context.configure(connection, target_metadata=SQLModel.metadata, render_item=render_column_type)
    context.run_migrations()
engine.dispose()
