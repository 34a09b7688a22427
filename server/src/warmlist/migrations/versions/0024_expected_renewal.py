"""Add whether the App Store is expected to renew a purchase."""

import sqlalchemy as sa
from alembic import op

revision = "0024"
down_revision = "0023"


def upgrade() -> None:
    op.add_column("purchases", sa.Column("is_renewal_expected", sa.Boolean(), nullable=True))
