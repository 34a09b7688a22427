"""Add the follow-up that a draft is about."""

import sqlalchemy as sa
from alembic import op

revision = "0015"
down_revision = "0014"


def upgrade() -> None:
    op.add_column("drafts", sa.Column("follow_up_id", sa.Uuid()))
