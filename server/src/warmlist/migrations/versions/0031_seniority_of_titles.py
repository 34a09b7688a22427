"""Rank a title by the contact's own role, so that a "Talent Partner" is no executive."""

import sqlalchemy as sa
from alembic import op

revision = "0031"
down_revision = "0030"

EXECUTIVE = "(co)?founder|owner|proprietor|c[efimort]o|chief|president|partner|chair(wo)?(man)?"
DIRECTOR = "[se]?vp|vice|director|head|principal|chief"
MANAGER = "manager|lead"
JUNIOR = "intern|trainee|student (body|council|union)|(executive|personal) assistant"
MISLEADING_PHRASES = "|".join(
    [
        "(former|formerly|ex|aspiring|future|office of|(assistant|[ep]a|advis[eo]r|staff) to)"
        "[ -][^,|;]*",
        "(ceo|founder|president)(.?s)? (office|associate|assistant|club)",
        "(product|process|service|system|data|platform) owner",
        "(business|people|talent|acquisition|hr|resources|recruit[a-z]+|sourcing|client|channel"
        "|delivery|success|learning) partner",
        r"partner (?!(at|in|of|with|and)\M)(?=[a-z])",
        "head (hunter|office)|lead gen[a-z]*",
        "principal (?=([a-z]+ )?(engineer|developer|scientist|designer|analyst))",
    ]
)
OWN_TITLE = rf"regexp_replace(title, '\m({MISLEADING_PHRASES})', '', 'gi')"
SENIORITY = rf"""CASE
    WHEN title IS NULL OR title ~* '\m({JUNIOR})\M' THEN 0
    WHEN title ~* '\m({EXECUTIVE})\M'
        AND {OWN_TITLE} ~* '(?<!vice[ -])\m(?!chief of)({EXECUTIVE})\M' THEN 3
    WHEN title ~* '\m({DIRECTOR})\M' AND {OWN_TITLE} ~* '\m({DIRECTOR})\M' THEN 2
    WHEN title ~* '\m({MANAGER})\M' AND {OWN_TITLE} ~* '\m({MANAGER})\M' THEN 1
    ELSE 0
END"""
RELEVANCE = f"""
    500 * is_crm_customer::integer
    + 40 * least(meeting_count, 10)
    + 30 * least(conversation_month_count, 12) + least(message_count, 40)
    + 10 * least(sent_mail_count, 40)
    + 30 * greatest(cardinality(sources) - 1, 0)
    + {SENIORITY}
"""
EVIDENCE = f"""array_remove(ARRAY[
    CASE WHEN is_crm_customer THEN 'crm_customer' END,
    CASE WHEN meeting_count > 0 THEN 'meetings' END,
    CASE WHEN message_count > 0 THEN 'messages' END,
    CASE WHEN sent_mail_count > 0 THEN 'mail' END,
    CASE WHEN cardinality(sources) > 1 THEN 'multiple_sources' END,
    CASE WHEN {SENIORITY} >= 2 THEN 'senior_title' END
], NULL)"""

# Devices pull the contacts whose relevance is about to change.
STAMP_CONTACTS = f"""
    UPDATE contacts SET version = (SELECT sync_version FROM users WHERE id = user_id)
    WHERE relevance <> {RELEVANCE}
"""  # noqa: S608 - only constants are interpolated

# One statement, so that the table is rewritten once.
ALTER_CONTACTS = f"""
    ALTER TABLE contacts
    DROP relevance,
    DROP evidence,
    ADD relevance integer NOT NULL GENERATED ALWAYS AS ({RELEVANCE}) STORED,
    ADD evidence text[] NOT NULL GENERATED ALWAYS AS ({EVIDENCE}) STORED
"""

IS_SUGGESTIBLE = (
    "contacts.deleted_at IS NULL AND NOT contacts.is_over_plan_limit AND NOT contacts.is_archived"
)

# The further predicate of each index that goes with the dropped column.
INDEXES = {
    "ix_contacts_deferred_cadence": "is_cadence_deferred",
    "ix_contacts_untouched_key_people": (
        "NOT is_cadence_deferred AND tier <> 'other' AND last_touch_at IS NULL"
    ),
}


def upgrade() -> None:
    op.execute("UPDATE users SET sync_version = sync_version + 1")
    op.execute(sa.text(STAMP_CONTACTS))
    op.execute(sa.text(ALTER_CONTACTS))
    for name, predicate in INDEXES.items():
        op.execute(
            f"CREATE INDEX {name} ON contacts (user_id, tier, last_listed_on, relevance DESC, id)"
            f" WHERE {IS_SUGGESTIBLE} AND {predicate}"
        )
