"""Link a touch to the second person of an introduction, and store whether a draft was edited."""

import sqlalchemy as sa
from alembic import op

revision = "0028"
down_revision = "0027"


def upgrade() -> None:
    op.add_column("touches", sa.Column("introduction_step", sa.String()))
    op.add_column("touches", sa.Column("other_contact_id", sa.Uuid()))
    op.create_index(
        "ix_touches_other_contact_id",
        "touches",
        ["other_contact_id"],
        postgresql_where=sa.text("other_contact_id IS NOT NULL"),
    )
    op.add_column(
        "drafts", sa.Column("is_edited", sa.Boolean(), nullable=False, server_default="false")
    )
    # The app's migration does the same, so devices need not pull the drafts again.
    op.execute("UPDATE drafts SET is_edited = true WHERE updated_at > created_at")
