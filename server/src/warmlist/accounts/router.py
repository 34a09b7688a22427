from datetime import timedelta

from fastapi import APIRouter, Request, Response

from warmlist.accounts import service
from warmlist.accounts.schemas import (
    AccountResponse,
    SessionRequest,
    SessionResponse,
    SignInCodeRequest,
)
from warmlist.accounts.sign_in_codes import redeem_sign_in_code, send_sign_in_code
from warmlist.auth.dependencies import CurrentPrincipal, CurrentUser
from warmlist.auth.sessions import issue_token, revoke_auth_session
from warmlist.contacts.service import count_contacts
from warmlist.core.dependencies import Context, DatabaseSession
from warmlist.core.rate_limits import RateLimit, enforce_rate_limit
from warmlist.sync.writes import begin_write

# Generous, because a mobile carrier puts many users behind one address.
CODES_PER_CLIENT = RateLimit("sign-in codes per client", 300, timedelta(minutes=10))
CODES_PER_EMAIL = RateLimit("sign-in codes per email", 5, timedelta(minutes=10))
DAILY_CODES_PER_EMAIL = RateLimit("daily sign-in codes per email", 20, timedelta(days=1))

router = APIRouter(tags=["accounts"])


@router.post("/auth/codes", status_code=202, response_class=Response)
def request_sign_in_code(
    body: SignInCodeRequest, request: Request, context: Context, session: DatabaseSession
) -> None:
    """Mail a 6-digit code. The response is the same whether or not the account exists."""
    if request.client is not None:
        enforce_rate_limit(session, CODES_PER_CLIENT, request.client.host)
    enforce_rate_limit(session, CODES_PER_EMAIL, body.email)
    enforce_rate_limit(session, DAILY_CODES_PER_EMAIL, body.email)
    send_sign_in_code(session, context.services.mailer, body.email)


@router.post("/auth/session")
def create_session(
    body: SessionRequest, context: Context, session: DatabaseSession
) -> SessionResponse:
    """Exchange a code for a token.

    `timezone` and `phoneRegion` apply to a new account only; unknown values become UTC and US.
    """
    redeem_sign_in_code(session, body.email, body.code)
    user = service.find_user(session, body.email) or service.create_user(
        session, body.email, body.timezone, body.phone_region
    )
    return SessionResponse(token=issue_token(session, context.settings.secret_key, user.id))


@router.post("/auth/signout", status_code=204)
def sign_out(session: DatabaseSession, principal: CurrentPrincipal) -> None:
    revoke_auth_session(session, principal)


@router.get("/account")
def get_account(session: DatabaseSession, user: CurrentUser) -> AccountResponse:
    return AccountResponse(
        id=user.id, email=user.email or "", contact_count=count_contacts(session, user.id)
    )


@router.delete("/account", status_code=204)
def delete_account(session: DatabaseSession, user: CurrentUser) -> None:
    service.delete_account(begin_write(session, user.id))
