"""Record deleted accounts, so that their other devices can be told."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "deleted_accounts",
        sa.Column("user_id_digest", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("user_id_digest", name=op.f("pk_deleted_accounts")),
    )
