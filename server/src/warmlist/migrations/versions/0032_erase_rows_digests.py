"""Erase the digest of each ended import, which could confirm a guess at a deleted contact."""

from alembic import op

revision = "0032"
down_revision = "0031"


def upgrade() -> None:
    op.execute("UPDATE imports SET rows_digest = NULL WHERE status <> 'importing'")
