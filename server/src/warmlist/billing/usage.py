from sqlmodel import Session

from warmlist.billing.purchases import find_active_purchase
from warmlist.billing.schemas import ContactAllowance, PeriodAllowance, PlanUsage, Subscription
from warmlist.contacts.service import count_active_contacts, count_contacts
from warmlist.core.clock import get_current_time
from warmlist.core.users import User
from warmlist.plans.limits import FREE_CONTACT_LIMIT
from warmlist.plans.models import QuotaKind
from warmlist.plans.quotas import FREE_QUOTA_LIMITS, get_quota_usage


def build_plan_usage(session: Session, user: User) -> PlanUsage:
    purchase = find_active_purchase(session, user.id)
    active_count = count_active_contacts(session, user.id)
    return PlanUsage(
        plan=user.plan,
        contacts=ContactAllowance(
            used=active_count,
            limit=FREE_CONTACT_LIMIT if user.plan == "free" else None,
            over_plan_limit_count=count_contacts(session, user.id) - active_count,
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
