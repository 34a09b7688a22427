import secrets
from datetime import timedelta

from pwdlib import PasswordHash
from pwdlib.hashers.argon2 import Argon2Hasher
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, delete

from warmlist.accounts.models import SignInCode
from warmlist.core.clock import get_current_time
from warmlist.core.errors import UnauthorizedError
from warmlist.core.mail import Mailer

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5

# OWASP's argon2id parameters: 19 MiB a hash keeps a burst of sign-ins within memory.
code_hasher = PasswordHash([Argon2Hasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)])


def send_sign_in_code(session: Session, mailer: Mailer, email: str) -> None:
    """Mail a new code, which replaces the previous code of `email`."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "code_hash": code_hasher.hash(code),
        "attempt_count": 0,
        "expires_at": get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    session.exec(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=["email"], set_=values)
    )
    # The code must be valid by the time it arrives, and no lock is held during delivery.
    session.commit()
    mailer.send_mail(
        email,
        subject=f"{code} is your Warmlist code",
        body=(
            f"Your Warmlist sign-in code is {code}\n\n"
            f"It works once, for {CODE_LIFETIME_MINUTES} minutes. "
            "If you didn't ask for it, you can ignore this email.\n"
        ),
    )


def redeem_sign_in_code(session: Session, email: str, code: str) -> None:
    stored_code = session.get(SignInCode, email, with_for_update=True)
    if (
        stored_code is None
        or stored_code.expires_at <= get_current_time()
        or stored_code.attempt_count >= MAX_ATTEMPT_COUNT
    ):
        raise UnauthorizedError("email has no usable code", code="code_expired")
    if not code_hasher.verify(code, stored_code.code_hash):
        stored_code.attempt_count += 1
        # The error rolls the request back, but the attempt must count.
        session.commit()
        raise UnauthorizedError("code does not match", code="code_invalid")
    session.delete(stored_code)


def delete_expired_codes(session: Session) -> None:
    session.exec(delete(SignInCode).where(col(SignInCode.expires_at) <= get_current_time()))
