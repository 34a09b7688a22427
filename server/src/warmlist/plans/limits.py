"""The free plan's limit on active contacts, and the features that need the pro plan."""

from warmlist.core.errors import PlanLimitError
from warmlist.core.users import User

FREE_CONTACT_LIMIT = 50


def build_contact_limit_error() -> PlanLimitError:
    return PlanLimitError(
        f"the free plan allows {FREE_CONTACT_LIMIT} active contacts", details={"limit": "contacts"}
    )


def require_pro_plan(user: User, limit: str) -> None:
    if user.plan != "pro":
        raise PlanLimitError(f"{limit} require the pro plan", details={"limit": limit})
