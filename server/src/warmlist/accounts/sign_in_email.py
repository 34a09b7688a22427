from collections.abc import Callable
from typing import TypeVar

from fastapi.concurrency import run_in_threadpool
from sqlmodel import Session

from warmlist.accounts.sign_in_codes import IssuedCodes, delete_unsent_codes, issue_sign_in_codes
from warmlist.core.context import AppContext
from warmlist.core.mail import (
    DeliveryUnconfirmedError,
    Mail,
    MailUnavailableError,
    RecipientRefusedError,
)

T = TypeVar("T")


async def send_sign_in_email(context: AppContext, email: str, client_key: str) -> IssuedCodes:
    """Hold no thread and no database connection while the relay answers."""
    codes = await _run_transaction(
        context, lambda session: issue_sign_in_codes(session, email, client_key)
    )
    try:
        await context.services.mailer.send_mail(
            _compose_sign_in_email(context.settings.mail_from, email, codes)
        )
    except DeliveryUnconfirmedError:
        # The email may arrive, so its codes stay valid and it counts towards the limits.
        raise
    except (MailUnavailableError, RecipientRefusedError):
        await _run_transaction(context, lambda session: delete_unsent_codes(session, codes))
        raise
    return codes


async def _run_transaction(context: AppContext, action: Callable[[Session], T]) -> T:
    def run_action() -> T:
        with context.open_session() as session:
            return action(session)

    return await run_in_threadpool(run_action)


def _compose_sign_in_email(sender: str, recipient: str, codes: IssuedCodes) -> Mail:
    if codes.code:
        subject = f"{codes.code} is your Warmlist code"
        paragraphs = [
            f"Your Warmlist sign-in code is {codes.code}",
            "It works once, for 10 minutes.",
            "If Warmlist asks for a backup code, use this one within 24 hours:",
        ]
    else:
        subject = "Your Warmlist backup code"
        paragraphs = [
            "There have been too many wrong codes, so 6-digit codes are paused for now.",
            'Choose "Use a backup code" in Warmlist. If you don\'t see it, update the app.',
            "This backup code works once, for 24 hours:",
        ]
    paragraphs += [
        codes.backup_code,
        "Don't share or forward this email. If you didn't ask for it, you can ignore it.",
    ]
    return Mail(sender, recipient, subject, "\n\n".join(paragraphs) + "\n")
