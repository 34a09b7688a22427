"""Add relevance and the records that undo a touch, and defer the imported backlog."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"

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

RELEVANCE = f"""
    500 * is_crm_customer::integer
    + 10 * least(sent_mail_count, 40)
    + 30 * greatest(cardinality(sources) - 1, 0)
    + {SENIORITY}
"""

EVIDENCE = f"""array_remove(ARRAY[
    CASE WHEN is_crm_customer THEN 'crm_customer' END,
    CASE WHEN sent_mail_count > 0 THEN 'mail' END,
    CASE WHEN cardinality(sources) > 1 THEN 'multiple_sources' END,
    CASE WHEN {SENIORITY} >= 2 THEN 'senior_title' END
], NULL)"""

IS_ACTIVE = "contacts.deleted_at IS NULL AND NOT contacts.is_over_plan_limit"

# Only an import with more than 100 contacts of tier `other` had a switch that the user could clear.
ENABLE_IMPORT_DEFERRAL = """
    UPDATE imports SET is_cadence_deferred = true WHERE other_tier_count <= 100
"""

# The records of scheduled refreshes are deleted after a day, so a contact's import can be missing.
DEFER_BACKLOG = """
    UPDATE contacts SET is_cadence_deferred = true, version = users.sync_version
    FROM users
    WHERE users.id = contacts.user_id AND contacts.deleted_at IS NULL
      AND NOT is_cadence_deferred AND cadence_days IS NULL
      AND NOT EXISTS (
          SELECT FROM touches
          WHERE contact_id = contacts.id AND source IS NULL AND touches.deleted_at IS NULL
      )
      AND NOT EXISTS (
          SELECT FROM imports WHERE id = contacts.import_id AND NOT imports.is_cadence_deferred
      )
      AND (
          import_id IS NOT NULL AND NOT edited_fields && '{tier,cadence_days}' AND (
              tier = 'other'
              OR EXISTS (SELECT FROM imports WHERE id = contacts.import_id AND created_count > 100)
          )
          OR tier = 'other' AND last_touch_at < contacts.created_at AND next_due_at <= current_date
      )
"""


def upgrade() -> None:
    add_flag("contacts", "is_crm_customer")
    add_flag("contacts", "is_deferral_suspended")
    op.add_column("contacts", sa.Column("skipped_at", sa.DateTime(timezone=True)))
    op.add_column(
        "contacts",
        sa.Column(
            "relevance", sa.Integer(), sa.Computed(RELEVANCE, persisted=True), nullable=False
        ),
    )
    op.add_column(
        "contacts",
        sa.Column(
            "evidence",
            postgresql.ARRAY(sa.Text()),
            sa.Computed(EVIDENCE, persisted=True),
            nullable=False,
        ),
    )
    op.drop_index("ix_contacts_own_cadence", "contacts")
    op.create_index(
        "ix_contacts_own_cadence",
        "contacts",
        ["user_id", "tier", "cadence_days", "next_due_at", "last_listed_on", "id"],
        postgresql_where=sa.text(
            f"{IS_ACTIVE} AND NOT is_cadence_deferred AND cadence_days IS NOT NULL"
        ),
    )
    op.drop_index("ix_contacts_deferred_cadence", "contacts")
    op.create_index(
        "ix_contacts_deferred_cadence",
        "contacts",
        ["user_id", "last_listed_on", sa.text("relevance DESC"), "id"],
        postgresql_where=sa.text(f"{IS_ACTIVE} AND is_cadence_deferred"),
    )
    op.create_index(
        "ix_contacts_untouched_key_people",
        "contacts",
        ["user_id", "tier", "last_listed_on", sa.text("relevance DESC"), "id"],
        postgresql_where=sa.text(
            f"{IS_ACTIVE} AND NOT is_cadence_deferred AND tier <> 'other' AND last_touch_at IS NULL"
        ),
    )

    add_flag("shortlist_items", "is_acted_on")
    op.add_column("shortlist_items", sa.Column("listed_touch_at", sa.DateTime(timezone=True)))
    op.execute("UPDATE shortlist_items SET is_acted_on = true WHERE state <> 'open'")
    add_flag("signals", "is_read_by_touch")
    op.add_column("profile_observations", sa.Column("replaced_title", sa.String()))
    op.add_column("profile_observations", sa.Column("replaced_company", sa.String()))

    # The new epoch makes each device pull its contacts again, with their relevance.
    op.execute("UPDATE users SET sync_version = sync_version + 1, sync_epoch = gen_random_uuid()")
    op.execute(ENABLE_IMPORT_DEFERRAL)
    op.execute(DEFER_BACKLOG)


def add_flag(table_name: str, column_name: str) -> None:
    op.add_column(
        table_name, sa.Column(column_name, sa.Boolean(), nullable=False, server_default=sa.false())
    )
