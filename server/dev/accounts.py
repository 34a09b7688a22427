from uuid import uuid4

from warmlist.accounts.service import create_user
from warmlist.auth.sessions import issue_token
from warmlist.core.context import AppContext
from warmlist.core.users import Plan, User


def create_signed_in_user(
    context: AppContext, plan: Plan = "pro", timezone: str = "UTC", phone_region: str = "US"
) -> tuple[User, str]:
    """Create a user with a random email, and return them with a token."""
    with context.open_session() as session:
        user = create_user(session, f"{uuid4().hex[:12]}@example.com", timezone, phone_region)
        user.plan = plan
        return user, issue_token(session, context.settings.secret_key, user.id)
