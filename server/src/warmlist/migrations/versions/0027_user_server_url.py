"""Add the address at which a user's devices reach the server."""

import sqlalchemy as sa
from alembic import op

revision = "0027"
down_revision = "0026"


def upgrade() -> None:
    op.add_column("users", sa.Column("server_url", sa.String(), nullable=True))
