"""Keep one row for each sign-in email, with its client and its backup code."""

from typing import Any

import sqlalchemy as sa
from alembic import op

revision = "0025"
down_revision = "0024"

TABLE = "sign_in_codes"
INITIAL_VALUES: list[tuple[str, sa.types.TypeEngine[Any], str]] = [
    ("id", sa.Uuid(), "gen_random_uuid()"),
    ("client_key", sa.String(), "''"),
    ("created_at", sa.DateTime(timezone=True), "expires_at - interval '10 minutes'"),
    ("sequence_number", sa.Integer(), "0"),
]


def upgrade() -> None:
    for name, column_type, value in INITIAL_VALUES:
        op.add_column(TABLE, sa.Column(name, column_type))
        op.execute(sa.table(TABLE, sa.column(name)).update().values({name: sa.text(value)}))
        op.alter_column(TABLE, name, nullable=False)
    op.add_column(TABLE, sa.Column("backup_code_hash", sa.String()))
    op.alter_column(TABLE, "code_hash", nullable=True)
    op.drop_column(TABLE, "expires_at")
    op.drop_constraint(op.f("pk_sign_in_codes"), TABLE)
    op.create_primary_key(op.f("pk_sign_in_codes"), TABLE, ["id"])
    op.create_index(op.f("ix_sign_in_codes_email"), TABLE, ["email"])
