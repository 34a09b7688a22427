from collections.abc import Sequence
from contextlib import suppress
from datetime import datetime, timedelta

import structlog
from apscheduler.triggers.cron import CronTrigger
from sqlalchemy import ColumnElement, exists
from sqlalchemy.orm import aliased
from sqlmodel import Session, and_, col, delete, not_, or_, select

from warmlist.billing.dependencies import BillingServices
from warmlist.billing.models import Purchase, StoreNotification
from warmlist.billing.purchases import expire_purchase, record_purchase
from warmlist.billing.receipts import acknowledge_if_needed
from warmlist.billing.verification import (
    APP_STORE_RENEWAL_ALLOWANCE,
    InvalidReceiptError,
    PurchaseState,
    ReceiptVerifier,
    Store,
    StoreUnavailableError,
)
from warmlist.core.clock import get_current_time
from warmlist.core.context import AppContext
from warmlist.core.errors import AccountBusyError, AccountDeletedError
from warmlist.jobs.definitions import ScheduledJob
from warmlist.sync.writes import begin_write

logger = structlog.get_logger(__name__)

PLAY_RECHECK_INTERVAL = timedelta(days=1)
# Play answers for a token this long after its expiry, in which a failed payment can recover.
PLAY_TOKEN_LIFETIME = timedelta(days=60)
# How long an expired purchase keeps its access while Play cannot say whether it was renewed.
PLAY_OUTAGE_ALLOWANCE = timedelta(days=1)
NOTIFICATION_RETENTION = timedelta(days=30)


def check_purchases(context: AppContext[BillingServices]) -> None:
    """End the purchases that have expired, and recheck each Play purchase once a day."""
    now = get_current_time()
    with context.open_session() as session:
        purchases = _list_due_purchases(session, now)
        cutoff = now - NOTIFICATION_RETENTION
        session.exec(delete(StoreNotification).where(col(StoreNotification.received_at) < cutoff))

    play_verifier = context.services.receipt_verifiers.get(Store.PLAY)
    for purchase in purchases:
        if context.shutdown_event.is_set():
            return
        with suppress(AccountBusyError, AccountDeletedError):
            if purchase.store == Store.PLAY and play_verifier is not None:
                _recheck_play_purchase(context, play_verifier, purchase)
            elif purchase.expires_at <= now:
                _end_purchase(context, purchase)


def _build_awaits_renewal_condition(now: datetime) -> ColumnElement[bool]:
    """Match an App Store period whose renewal may be in a notification that is still retried."""
    later = aliased(Purchase)
    has_later_period = exists().where(
        col(later.user_id) == Purchase.user_id,
        col(later.store) == Store.APP_STORE,
        col(later.expires_at) > Purchase.expires_at,
    )
    return and_(
        Purchase.store == Store.APP_STORE,
        col(Purchase.is_renewal_expected).is_not(False),
        Purchase.expires_at > now - APP_STORE_RENEWAL_ALLOWANCE,
        not_(has_later_period),
    )


def _list_due_purchases(session: Session, now: datetime) -> Sequence[Purchase]:
    has_expired = and_(
        Purchase.state == PurchaseState.ACTIVE,
        Purchase.expires_at <= now,
        not_(_build_awaits_renewal_condition(now)),
    )
    needs_recheck = and_(
        Purchase.store == Store.PLAY,
        Purchase.stated_at <= now - PLAY_RECHECK_INTERVAL,
        Purchase.expires_at > now - PLAY_TOKEN_LIFETIME,
    )
    return session.exec(select(Purchase).where(or_(has_expired, needs_recheck))).all()


def _recheck_play_purchase(
    context: AppContext, verifier: ReceiptVerifier, purchase: Purchase
) -> None:
    now = get_current_time()
    try:
        verified = verifier.verify_receipt(purchase.purchase_id, now)
    except InvalidReceiptError:
        _end_purchase(context, purchase)
    except StoreUnavailableError as error:
        logger.warning("purchase_recheck_failed", user_id=purchase.user_id, reason=str(error))
        if purchase.expires_at + PLAY_OUTAGE_ALLOWANCE <= now:
            _end_purchase(context, purchase)
    else:
        with context.open_session() as session:
            record_purchase(begin_write(session, purchase.user_id), verified)
        acknowledge_if_needed(verifier, verified)


def _end_purchase(context: AppContext, purchase: Purchase) -> None:
    if purchase.state == PurchaseState.ACTIVE:
        with context.open_session() as session:
            expire_purchase(begin_write(session, purchase.user_id), purchase)


SCHEDULED_JOBS = [ScheduledJob("purchase-check", check_purchases, CronTrigger(minute="*/15"))]
