"""Set `owner` to the contact in the follow-ups that version 0.1.0 marked only by their text."""

import sqlalchemy as sa
from alembic import op

revision = "0016"
down_revision = "0015"

AWAITED_PATTERN = r"^(waiting (for|on|to hear)|hear (back|from))\M"
OWNER_UPDATES = (
    "UPDATE follow_ups SET owner = 'contact' WHERE text ~* :pattern",
    "UPDATE extractions SET owner = 'contact' WHERE kind = 'followup' AND text ~* :pattern",
)


def upgrade() -> None:
    for statement in OWNER_UPDATES:
        op.execute(sa.text(statement).bindparams(pattern=AWAITED_PATTERN))
    # The new epoch makes each device pull the owners.
    op.execute("UPDATE users SET sync_epoch = gen_random_uuid()")
