"""Add whether a draft only promises the action of its follow-up."""

import sqlalchemy as sa
from alembic import op

revision = "0017"
down_revision = "0016"


def upgrade() -> None:
    op.add_column(
        "drafts", sa.Column("is_promise", sa.Boolean(), nullable=False, server_default=sa.false())
    )
