"""Which contacts the user sees. Each condition needs the `contacts` table, unaliased, in scope.

A live contact is either active or over the plan limit. One that is over the plan limit is stored
and exported, but neither it nor its child rows reach a device, a shortlist or a signal. An active
contact is suggestible unless it is archived: an archived one is never listed and raises no signal.
"""

from sqlalchemy import Boolean, literal_column

# For SQL text. The partial indexes of `contacts` repeat these, so a change needs a migration.
IS_ACTIVE = "contacts.deleted_at IS NULL AND NOT contacts.is_over_plan_limit"
IS_SUGGESTIBLE = f"{IS_ACTIVE} AND NOT contacts.is_archived"
IS_OVER_PLAN_LIMIT = "contacts.is_over_plan_limit"

# For SQLAlchemy statements.
IS_ACTIVE_CLAUSE = literal_column(f"({IS_ACTIVE})", Boolean)
IS_SUGGESTIBLE_CLAUSE = literal_column(f"({IS_SUGGESTIBLE})", Boolean)
IS_OVER_PLAN_LIMIT_CLAUSE = literal_column(IS_OVER_PLAN_LIMIT, Boolean)
