from functools import cache

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Connection


def create_alembic_config() -> Config:
    config = Config()
    config.set_main_option("script_location", "warmlist:migrations")
    return config


def migrate_database(database_url: str, revision: str = "head") -> None:
    config = create_alembic_config()
    config.attributes["database_url"] = database_url
    command.upgrade(config, revision)


def has_pending_migrations(connection: Connection) -> bool:
    """Return whether the database is behind this release. A newer revision is not pending."""
    _head, *earlier_revisions = _list_revisions()
    current_revision = MigrationContext.configure(connection).get_current_revision()
    return current_revision in (None, *earlier_revisions)


@cache
def _list_revisions() -> list[str]:
    scripts = ScriptDirectory.from_config(create_alembic_config())
    return [script.revision for script in scripts.walk_revisions()]
