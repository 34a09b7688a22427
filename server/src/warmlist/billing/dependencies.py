from collections.abc import Mapping
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends

from warmlist.billing.verification import ReceiptVerifier, Store
from warmlist.core.context import AppContext, CoreServices
from warmlist.core.dependencies import get_context


@dataclass(frozen=True)
class BillingServices(CoreServices):
    receipt_verifiers: Mapping[Store, ReceiptVerifier]


BillingContext = Annotated[AppContext[BillingServices], Depends(get_context)]
