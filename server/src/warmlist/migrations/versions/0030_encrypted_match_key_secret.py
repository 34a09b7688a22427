"""Make room for each account's encrypted secret, and drop the unkeyed hashes of IP addresses."""

import sqlalchemy as sa
from alembic import op

revision = "0030"
down_revision = "0029"


def upgrade() -> None:
    # The job `encrypt-match-secrets` fills it, because `migrate` runs without SECRET_KEY.
    op.add_column("users", sa.Column("encrypted_match_key_secret", sa.LargeBinary(), nullable=True))
    op.alter_column("users", "match_key_secret", nullable=True, server_default=None)
    op.execute("UPDATE sign_in_codes SET client_key = ''")
    # No new key equals an old one, so every counter starts again.
    op.execute("UPDATE rate_limit_counters SET key = gen_random_uuid(), expires_at = now()")
