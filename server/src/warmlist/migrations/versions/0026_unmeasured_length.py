"""Add the length of the text that an account has pushed since it was last measured."""

import sqlalchemy as sa
from alembic import op

revision = "0026"
down_revision = "0025"


def upgrade() -> None:
    op.add_column(
        "users", sa.Column("unmeasured_length", sa.BigInteger(), server_default="0", nullable=False)
    )
