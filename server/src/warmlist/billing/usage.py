from sqlmodel import Session

from warmlist.accounts.models import User
from warmlist.billing.contact_slots import FREE_CONTACT_LIMIT, count_live_contacts
from warmlist.billing.models import QuotaKind
from warmlist.billing.purchases import find_active_purchase
from warmlist.billing.quotas import FREE_QUOTA_LIMITS, get_quota_usage
from warmlist.billing.schemas import ContactAllowance, PeriodAllowance, PlanUsage, Subscription
from warmlist.core.clock import get_current_time


def build_plan_usage(session: Session, user: User) -> PlanUsage:
    purchase = find_active_purchase(session, user.id)
    return PlanUsage(
        plan=user.plan,
        contacts=ContactAllowance(
            used=count_live_contacts(session, user.id, is_held=False),
            limit=FREE_CONTACT_LIMIT if user.plan == "free" else None,
            held_count=count_live_contacts(session, user.id, is_held=True),
        ),
        drafts=_build_period_allowance(session, user, QuotaKind.DRAFTS),
        voice_extractions=_build_period_allowance(session, user, QuotaKind.VOICE_EXTRACTIONS),
        subscription=None if purchase is None else Subscription.model_validate(purchase),
    )


def _build_period_allowance(session: Session, user: User, kind: QuotaKind) -> PeriodAllowance:
    usage = get_quota_usage(session, user, kind, get_current_time())
    return PeriodAllowance(
        used=usage.used_count,
        limit=FREE_QUOTA_LIMITS[kind] if user.plan == "free" else None,
        resets_at=usage.period.ends_at,
    )
