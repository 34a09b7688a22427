from fastapi import APIRouter

from warmlist.accounts import service
from warmlist.accounts.schemas import (
    AccountResponse,
    SessionRequest,
    SessionResponse,
    SignInCodeRequest,
    SignInCodeResponse,
)
from warmlist.accounts.sign_in_codes import redeem_sign_in_code
from warmlist.accounts.sign_in_email import send_sign_in_email
from warmlist.auth.dependencies import CurrentPrincipal, CurrentUser
from warmlist.auth.sessions import issue_token, revoke_auth_session
from warmlist.contacts.service import count_contacts
from warmlist.core.clients import ClientKey
from warmlist.core.dependencies import Context, DatabaseSession
from warmlist.sync.writes import begin_write

router = APIRouter(tags=["accounts"])


@router.post("/auth/codes", status_code=202)
async def request_sign_in_code(
    body: SignInCodeRequest, context: Context, client_key: ClientKey
) -> SignInCodeResponse:
    """Mail a 6-digit code and a backup code.

    The response is the same whether or not the account exists. A 429 with
    `details.hasBackupCode` means that the address has recent emails, whose backup codes work.
    """
    codes = await send_sign_in_email(context, body.email, client_key)
    return SignInCodeResponse(is_backup_code_required=codes.code is None)


@router.post("/auth/session")
def create_session(
    body: SessionRequest, context: Context, session: DatabaseSession, client_key: ClientKey
) -> SessionResponse:
    """Exchange a 6-digit code or a backup code for a token.

    `timezone` and `phoneRegion` apply to a new account only; unknown values become UTC and US.
    """
    redeem_sign_in_code(session, body.email, body.code, client_key)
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
