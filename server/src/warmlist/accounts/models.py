from datetime import datetime

from sqlmodel import Field, SQLModel


class SignInCode(SQLModel, table=True):
    __tablename__ = "sign_in_codes"

    email: str = Field(primary_key=True)
    code_hash: str
    attempt_count: int = 0
    expires_at: datetime
