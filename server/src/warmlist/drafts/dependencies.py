from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends

from warmlist.core.context import AppContext
from warmlist.core.dependencies import get_context
from warmlist.drafts.generator import DraftGenerator
from warmlist.signals.dependencies import SignalServices


@dataclass(frozen=True)
class DraftServices(SignalServices):
    draft_generator: DraftGenerator


DraftContext = Annotated[AppContext[DraftServices], Depends(get_context)]
