"""Records deletions explicitly, because a missing user row does not prove one.

A server that runs on a restored or empty database must not make devices erase their data.
"""

import hashlib
from uuid import UUID

from sqlmodel import Session

from warmlist.auth.models import DeletedAccount


def record_account_deletion(session: Session, user_id: UUID) -> None:
    session.add(DeletedAccount(user_id_digest=_compute_digest(user_id)))


def is_account_deleted(session: Session, user_id: UUID) -> bool:
    return session.get(DeletedAccount, _compute_digest(user_id)) is not None


def _compute_digest(user_id: UUID) -> bytes:
    return hashlib.sha256(user_id.bytes).digest()
