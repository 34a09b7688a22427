from dataclasses import dataclass
from typing import Annotated, Literal, Protocol
from uuid import UUID

from fastapi import Depends
from sqlmodel import Session

from warmlist.contacts.models import Tier
from warmlist.core.context import AppContext
from warmlist.core.dependencies import get_context
from warmlist.core.settings import Settings
from warmlist.imports.account_credentials import AccountCredentials
from warmlist.imports.models import Import
from warmlist.signals.dependencies import SignalServices


class AccountConnector(Protocol):
    def __call__(
        self,
        session: Session,
        settings: Settings,
        user_id: UUID,
        *,
        kind: Literal["addressbook", "mail"],
        credentials: AccountCredentials,
        tier: Tier,
        has_notes_consent: bool,
    ) -> Import:
        """Store `credentials` and queue the import of their account."""


@dataclass(frozen=True)
class ImportServices(SignalServices):
    connect_account: AccountConnector


ImportContext = Annotated[AppContext[ImportServices], Depends(get_context)]
