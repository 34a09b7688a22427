"""Issues and redeems sign-in codes. Nothing here reads whether an account exists."""

import secrets
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from pwdlib import PasswordHash
from pwdlib.hashers.argon2 import Argon2Hasher
from sqlmodel import Session, col, delete, func, select

from warmlist.accounts import sign_in_limits as limits
from warmlist.accounts.backup_codes import generate_backup_code, hash_backup_code
from warmlist.accounts.models import SignInCode
from warmlist.core.clock import get_current_time
from warmlist.core.errors import UnauthorizedError
from warmlist.core.rate_limits import enforce_rate_limit, refund_request

CODE_LENGTH = 6

# OWASP's argon2id parameters: 19 MiB a hash keeps a burst of sign-ins within memory.
code_hasher = PasswordHash([Argon2Hasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)])


@dataclass(frozen=True)
class IssuedCodes:
    id: UUID
    # `None` while guessing is blocked.
    code: str | None
    backup_code: str


def issue_sign_in_codes(session: Session, email: str, client_key: str) -> IssuedCodes:
    enforce_rate_limit(session, limits.UNUSED_CODES_PER_CLIENT, client_key)
    stored_codes = _lock_stored_codes(session, email)
    now = get_current_time()
    limits.enforce_mail_limits(stored_codes, client_key, now)

    is_blocked = limits.is_guessing_blocked(session, email, client_key)
    code = None if is_blocked else f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"
    backup_code = generate_backup_code()
    stored_code = SignInCode(
        email=email,
        client_key=client_key,
        code_hash=code_hasher.hash(code) if code else None,
        backup_code_hash=hash_backup_code(backup_code),
        created_at=now,
        sequence_number=stored_codes[0].sequence_number + 1 if stored_codes else 0,
    )
    session.add(stored_code)
    return IssuedCodes(stored_code.id, code, backup_code)


def delete_unsent_codes(session: Session, issued_codes: IssuedCodes) -> None:
    """An email that was not sent must not count towards its address's mail limits."""
    session.exec(delete(SignInCode).where(col(SignInCode.id) == issued_codes.id))


def redeem_sign_in_code(session: Session, email: str, code: str, client_key: str) -> None:
    """`code` is a 6-digit code or a backup code. Either uses up both codes of its email."""
    stored_codes = _lock_stored_codes(session, email)
    if len(code) == CODE_LENGTH:
        stored_code = _match_code(session, stored_codes, email, code, client_key)
    else:
        stored_code = _match_backup_code(stored_codes, code)
    stored_code.code_hash = stored_code.backup_code_hash = None
    refund_request(session, limits.UNUSED_CODES_PER_CLIENT, stored_code.client_key)


def delete_expired_codes(session: Session) -> None:
    cutoff = get_current_time() - limits.BACKUP_CODE_LIFETIME
    session.exec(delete(SignInCode).where(col(SignInCode.created_at) <= cutoff))


def _lock_stored_codes(session: Session, email: str) -> Sequence[SignInCode]:
    """Serialize the requests for `email`, and return its unexpired emails, newest first."""
    session.exec(select(func.pg_advisory_xact_lock(func.hashtextextended(f"sign-in {email}", 0))))
    cutoff = get_current_time() - limits.BACKUP_CODE_LIFETIME
    return session.exec(
        select(SignInCode)
        .where(SignInCode.email == email, SignInCode.created_at > cutoff)
        .order_by(col(SignInCode.sequence_number).desc())
    ).all()


def _match_backup_code(stored_codes: Sequence[SignInCode], backup_code: str) -> SignInCode:
    backup_code_hash = hash_backup_code(backup_code)
    for stored_code in stored_codes:
        if secrets.compare_digest(stored_code.backup_code_hash or "", backup_code_hash):
            return stored_code
    raise UnauthorizedError("code matches no usable backup code", code="backup_code_invalid")


def _match_code(
    session: Session, stored_codes: Sequence[SignInCode], email: str, code: str, client_key: str
) -> SignInCode:
    """Compare `code` with the client's own latest code, then with the address's latest.

    The client keeps its attempts at its own code whatever other clients do. The second
    comparison serves a device that has changed networks, and stops once guessing is blocked.
    """
    own_code = next((item for item in stored_codes if item.client_key == client_key), None)
    latest_code = stored_codes[0] if stored_codes else None
    is_compared = False
    if own_code and (code_hash := _get_usable_hash(own_code)):
        if code_hasher.verify(code, code_hash):
            return own_code
        own_code.attempt_count += 1
        limits.count_wrong_guess(session, email, client_key)
        is_compared = True

    is_blocked = limits.is_guessing_blocked(session, email, client_key)
    is_latest_allowed = latest_code is not own_code and not is_blocked
    if latest_code and is_latest_allowed and (code_hash := _get_usable_hash(latest_code)):
        if code_hasher.verify(code, code_hash):
            return latest_code
        limits.count_wrong_guess(session, email, client_key)
        is_compared = True

    # The error rolls the request back, but the guesses must count.
    session.commit()
    if is_compared:
        raise UnauthorizedError("code does not match", code="code_invalid")
    if is_blocked:
        raise UnauthorizedError("too many wrong 6-digit codes", code="backup_code_required")
    raise UnauthorizedError("email has no usable code", code="code_expired")


def _get_usable_hash(stored_code: SignInCode) -> str | None:
    is_current = get_current_time() < stored_code.created_at + limits.CODE_LIFETIME
    has_attempts = stored_code.attempt_count < limits.MAX_ATTEMPT_COUNT
    return stored_code.code_hash if is_current and has_attempts else None
