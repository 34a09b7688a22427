from pydantic import Field

from warmlist.core.schemas import ApiSchema


class AccountDetails(ApiSchema):
    """What a form may show of a stored account. A secret address has no such part."""

    server: str | None
    username: str | None
    has_notes_consent: bool = Field(description="An address book's notes and cities are kept.")
