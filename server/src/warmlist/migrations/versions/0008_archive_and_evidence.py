"""Add Archive, and messages and meetings as evidence of a relationship."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"

SENIORITY = r"""CASE
    WHEN title IS NULL OR title ~*
        '\m(assistant|intern|student|former|aspiring|product owner|business partner)\M' THEN 0
    WHEN title ~*
        '\m((co)?founder|owner|proprietor|c[efimort]o|chief|president|partner|chair(wo)?(man)?)\M'
        AND title !~* '\mvice\M' THEN 3
    WHEN title ~* '\m([se]?vp|director|head|principal|vice)\M' THEN 2
    WHEN title ~* '\m(manager|lead)\M' THEN 1
    ELSE 0
END"""

# One statement, so that the table is rewritten once.
ALTER_CONTACTS = f"""
    ALTER TABLE contacts
    DROP relevance,
    DROP evidence,
    ADD is_archived boolean NOT NULL DEFAULT false,
    ADD is_tier_confirmed boolean NOT NULL DEFAULT false,
    ADD message_count integer NOT NULL DEFAULT 0,
    ADD conversation_month_count integer NOT NULL DEFAULT 0,
    ADD meeting_count integer NOT NULL DEFAULT 0,
    ADD relevance integer NOT NULL GENERATED ALWAYS AS (
        500 * is_crm_customer::integer
        + 40 * least(meeting_count, 10)
        + 30 * least(conversation_month_count, 12) + least(message_count, 40)
        + 10 * least(sent_mail_count, 40)
        + 30 * greatest(cardinality(sources) - 1, 0)
        + {SENIORITY}
    ) STORED,
    ADD evidence text[] NOT NULL GENERATED ALWAYS AS (array_remove(ARRAY[
        CASE WHEN is_crm_customer THEN 'crm_customer' END,
        CASE WHEN meeting_count > 0 THEN 'meetings' END,
        CASE WHEN message_count > 0 THEN 'messages' END,
        CASE WHEN sent_mail_count > 0 THEN 'mail' END,
        CASE WHEN cardinality(sources) > 1 THEN 'multiple_sources' END,
        CASE WHEN {SENIORITY} >= 2 THEN 'senior_title' END
    ], NULL)) STORED
"""

IS_SUGGESTIBLE = (
    "contacts.deleted_at IS NULL AND NOT contacts.is_over_plan_limit AND NOT contacts.is_archived"
)

# Each index's columns and further predicate.
INDEXES = {
    "ix_contacts_tier_cadence": (
        "user_id, tier, next_due_at, last_listed_on, id",
        "NOT is_cadence_deferred AND cadence_days IS NULL",
    ),
    "ix_contacts_own_cadence": (
        "user_id, tier, cadence_days, next_due_at, last_listed_on, id",
        "NOT is_cadence_deferred AND cadence_days IS NOT NULL",
    ),
    "ix_contacts_deferred_cadence": (
        "user_id, last_listed_on, relevance DESC, id",
        "is_cadence_deferred",
    ),
    "ix_contacts_untouched_key_people": (
        "user_id, tier, last_listed_on, relevance DESC, id",
        "NOT is_cadence_deferred AND tier <> 'other' AND last_touch_at IS NULL",
    ),
}


def upgrade() -> None:
    for name in INDEXES:
        op.drop_index(name, "contacts")
    op.execute(sa.text(ALTER_CONTACTS))
    for name, (columns, predicate) in INDEXES.items():
        op.execute(
            f"CREATE INDEX {name} ON contacts ({columns}) WHERE {IS_SUGGESTIBLE} AND {predicate}"
        )
