from datetime import date, datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, String
from sqlmodel import Field

from warmlist.core.clock import get_current_time
from warmlist.core.models import VersionedRow

Plan = Literal["free", "pro"]


class User(VersionedRow, table=True):
    __tablename__ = "users"

    # The authentication subject. Deleting the account frees it for a new account.
    email: str | None = Field(unique=True)
    display_name: str = ""
    voice_sample: str = ""
    shortlist_size: int = 6
    shortlist_hour: int = 8
    timezone: str = "UTC"
    phone_region: str = "US"
    is_morning_email_enabled: bool = False
    # The address at which the user's devices reach this server. Set only without PUBLIC_URL.
    server_url: str | None = None
    # The third party's language model that the user consented to.
    allowed_assistant_host: str | None = None
    # The first day of a pause. It stays until the user has read the summary of their time away.
    paused_since: date | None = None
    # The day on which lists resume.
    paused_until: date | None = None
    plan: Plan = Field(default="free", sa_type=String)

    next_shortlist_at: datetime = Field(default_factory=get_current_time, index=True)
    sync_version: int = Field(default=0, sa_type=BigInteger)
    # The text that devices have sent since the account was last measured well within its limits.
    unmeasured_length: int = Field(
        default=0, sa_type=BigInteger, sa_column_kwargs={"server_default": "0"}
    )
    # Read both with `read_match_key_secret`. The plain one is set only until a job has encrypted
    # the secret of an account from before schema 0030.
    match_key_secret: UUID | None = None
    encrypted_match_key_secret: bytes | None = None
    sync_epoch: UUID = Field(default_factory=uuid4)
