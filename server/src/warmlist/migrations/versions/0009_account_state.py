"""Keep working credentials beside new ones, and record throttling and the consent to notes."""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"

MARK_ACCOUNT_IMPORTS = """
    UPDATE imports SET is_account = true
    WHERE kind = 'mail' OR (kind = 'addressbook' AND is_refresh) OR CAST(id AS text) IN (
        SELECT payload ->> 'import_id' FROM tasks WHERE payload ->> 'account_id' IS NOT NULL
    )
"""

# A file import replaced the error of an account that does not refresh. The error is lost, and
# this one leads the user to the account's form.
RESTORE_FAILED_STATUS = """
    WITH stopped AS (
        SELECT source_connections.id, user_id
        FROM source_connections JOIN connector_accounts USING (user_id, kind)
        WHERE kind = 'addressbook' AND status = 'done' AND next_refresh_at IS NULL
    ), changed_users AS (
        UPDATE users SET sync_version = sync_version + 1
        WHERE id IN (SELECT user_id FROM stopped) RETURNING id, sync_version
    )
    UPDATE source_connections
    SET status = 'failed', error = 'authentication_failed', version = sync_version
    FROM stopped JOIN changed_users ON changed_users.id = stopped.user_id
    WHERE source_connections.id = stopped.id
"""


def upgrade() -> None:
    for table_name, column_name in (
        ("connector_accounts", "is_candidate"),
        ("connector_accounts", "has_notes_consent"),
        ("imports", "is_account"),
    ):
        op.add_column(
            table_name, sa.Column(column_name, sa.Boolean(), server_default="false", nullable=False)
        )
    op.add_column("connector_accounts", sa.Column("throttled_until", sa.DateTime(timezone=True)))
    op.drop_constraint(op.f("uq_connector_accounts_user_id_kind"), "connector_accounts")
    op.create_unique_constraint(
        op.f("uq_connector_accounts_user_id_kind_is_candidate"),
        "connector_accounts",
        ["user_id", "kind", "is_candidate"],
    )
    op.execute(MARK_ACCOUNT_IMPORTS)
    op.execute(RESTORE_FAILED_STATUS)
