"""Decides whose fault an SMTP failure is, from its stage, its enhanced status code and its text.

The stage is not enough: Postfix and Exim report a refused client or sender in the reply to RCPT,
and Amazon SES in the reply to DATA. Exim and SES send no enhanced status codes (RFC 3463).
"""

import re
from typing import Literal

import aiosmtplib

from warmlist.core.errors import ApiError
from warmlist.core.mail import (
    MessageDeferredError,
    MessageRejectedError,
    RecipientRefusedError,
    RelayFailedError,
)

Stage = Literal["RCPT", "DATA"]

FIRST_PERMANENT_CODE = 500
# Shutting down; throttled or unable to authenticate; authentication required or refused.
RELAY_FAULT_CODES = {421, 454, 530, 534, 535, 538}

ENHANCED_STATUS = re.compile(r"[45]\.\d{1,3}\.\d{1,3}\b")
# The sender's address; the mail system; authentication.
RELAY_FAULT_STATUS = re.compile(r"[45]\.(1\.[78]|3\.[0125]|7\.[89])")
# The destination address, including a null MX; the mailbox.
RECIPIENT_FAULT_STATUS = re.compile(r"5\.(1\.([12346]|10)|2\.[12])")

RELAY_FAULT_TEXT = re.compile(
    r"relay(ing)? (access )?(denied|not permitted)|unable to relay|\bsender\b|client host"
    r"|helo command|authenticat|not authorized|sending (paused|suspended)"
)
RECIPIENT_FAULT_TEXT = re.compile(
    r"unrouteable address|unknown user|user unknown|no such user|restricted characters in address"
)
ADDRESS = re.compile(r"[^\s<>,]+@[^\s<>,]+")


def classify_smtp_failure(error: Exception, sender: str) -> ApiError:
    if isinstance(error, aiosmtplib.SMTPRecipientRefused):
        return _classify_reply("RCPT", error, sender)
    if isinstance(error, aiosmtplib.SMTPDataError):
        return _classify_reply("DATA", error, sender)
    # Nothing before RCPT depends on the recipient.
    code = f" {error.code}" if isinstance(error, aiosmtplib.SMTPResponseException) else ""
    return RelayFailedError(f"SMTP delivery failed: {type(error).__name__}{code}")


def _classify_reply(stage: Stage, reply: aiosmtplib.SMTPResponseException, sender: str) -> ApiError:
    status_match = ENHANCED_STATUS.match(reply.message)
    status = status_match.group() if status_match else ""
    # The message is logged, so it omits the reply's text, which quotes addresses.
    message = f"the SMTP reply to {stage} was {reply.code} {status}".strip()
    # An address such as sender@example.com must not match a phrase.
    text = ADDRESS.sub("", reply.message).lower()
    is_sender_quoted = sender.lower() in ADDRESS.findall(reply.message.lower())

    if RECIPIENT_FAULT_STATUS.fullmatch(status) and stage == "RCPT":
        return RecipientRefusedError(message)
    if (
        reply.code in RELAY_FAULT_CODES
        or RELAY_FAULT_STATUS.fullmatch(status)
        or RELAY_FAULT_TEXT.search(text)
        or (stage == "DATA" and is_sender_quoted)
    ):
        return RelayFailedError(message)
    if reply.code < FIRST_PERMANENT_CODE:
        return MessageDeferredError(message)
    if RECIPIENT_FAULT_TEXT.search(text) and stage == "RCPT":
        return RecipientRefusedError(message)
    return MessageRejectedError(message)
