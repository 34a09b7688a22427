"""Add the time at which a follow-up was completed."""

import sqlalchemy as sa
from alembic import op

revision = "0018"
down_revision = "0017"


def upgrade() -> None:
    op.add_column("follow_ups", sa.Column("completed_at", sa.DateTime(timezone=True)))
    # The last edit of a completed follow-up is its completion, unless it was edited afterwards.
    op.execute("UPDATE follow_ups SET completed_at = updated_at WHERE done")
    # The new epoch makes each device pull the times.
    op.execute("UPDATE users SET sync_epoch = gen_random_uuid()")
