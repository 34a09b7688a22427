from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel


class SignInCode(SQLModel, table=True):
    """One sign-in email. The row outlives its codes, because the mail limits count it."""

    __tablename__ = "sign_in_codes"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(index=True)
    # The client that asked for the email.
    client_key: str
    # Of the 6-digit code. `None` if the email has no such code, or is used.
    code_hash: str | None
    # `None` if the email is used.
    backup_code_hash: str | None
    # Wrong attempts at the 6-digit code by `client_key`.
    attempt_count: int = 0
    created_at: datetime
    # Orders the emails of one address, whatever the servers' clocks say.
    sequence_number: int
