"""Index deferred contacts by tier, so that the top rows of a large import are listed first."""

from alembic import op

revision = "0010"
down_revision = "0009"

CREATE_INDEX = """
    CREATE INDEX ix_contacts_deferred_cadence
    ON contacts (user_id, tier, last_listed_on, relevance DESC, id)
    WHERE deleted_at IS NULL AND NOT is_over_plan_limit AND NOT is_archived AND is_cadence_deferred
"""


def upgrade() -> None:
    op.drop_index("ix_contacts_deferred_cadence", "contacts")
    op.execute(CREATE_INDEX)
