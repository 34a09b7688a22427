"""Arranges a draft's purpose and chosen facts into paragraphs of phrases."""

from dataclasses import replace

from warmlist.drafts.assistant import profile
from warmlist.drafts.assistant.own_words import build_noun_phrase
from warmlist.drafts.generator import DraftContent, DraftPurpose, FactKind, IntroductionStep, Phrase

MAX_SUBJECT_LENGTH = 50

# Said before any promise or request.
_LEADING_KEYS = ("apology", "thanks", "congratulations", "news", "delivery", "reply")

Paragraphs = list[list[Phrase]]


def build_paragraphs(content: DraftContent, *, is_brief: bool) -> Paragraphs:
    """Every used fact is in the result. `is_brief` leaves out only pleasantries."""
    opening = _list_phrases(content, FactKind.SIGNAL, FactKind.LAST_TOUCH)
    topics = _list_phrases(content, FactKind.NOTE, FactKind.COMPANY)
    business = _list_follow_up_phrases(content)
    pleasantry = [] if is_brief or content.is_subdued else [Phrase("well_wishes")]
    lead = [*(opening or pleasantry), *topics]
    match content.purpose:
        case DraftPurpose.CATCH_UP:
            paragraphs = _outline_catch_up(content, opening, topics, business, is_brief=is_brief)
        case DraftPurpose.FOLLOW_UP:
            # With no follow-up to name, the message is about what was last discussed or sent.
            work, lead = _partition_phrases(lead, "discussed")
            if work and all(phrase.key == "follow_up" for phrase in business):
                business, work = [], [replace(phrase, key="earlier_topic") for phrase in work]
            paragraphs = [lead, [*business, *work] or [Phrase("follow_up")]]
        case DraftPurpose.THANKS:
            paragraphs = _outline_thanks(content, opening, [*topics, *business])
        case DraftPurpose.REFERRAL:
            _, business = _partition_phrases(business, "referral")
            lead = lead or ([Phrase("quiet_hello")] if content.is_subdued and not business else [])
            is_awkward = content.is_subdued or any(item.key == "late_promise" for item in business)
            request = [Phrase("referral"), Phrase("no_pressure")]
            paragraphs = [lead, business, [Phrase("later_referral")] if is_awkward else request]
        case DraftPurpose.SYMPATHY:
            sympathy, others = _partition_phrases([*opening, *topics], "condolence", "setback")
            paragraphs = [[*(sympathy or [Phrase("sympathy")]), Phrase("offer")], others, business]
        case _ if content.introduction_step is IntroductionStep.CONNECT:
            paragraphs = [[_build_purpose_phrase(content), *business], [Phrase("hand_over")]]
        case _:
            reasons, business = _partition_phrases(business, "introduction_reason")
            paragraphs = [lead, [_build_purpose_phrase(content), *reasons], business]
    return [paragraph for paragraph in paragraphs if paragraph]


def choose_subject(content: DraftContent) -> Phrase | str:
    """Return the subject line itself, or the phrase whose set has the subject lines."""
    signal, business = _list_phrases(content, FactKind.SIGNAL), _list_follow_up_phrases(content)
    if signal and content.purpose is DraftPurpose.CATCH_UP:
        return signal[0]
    if business and content.purpose is DraftPurpose.FOLLOW_UP:
        thing = "My apologies" if business[0].key == "apology" else business[0].thing
        if 0 < len(thing) <= MAX_SUBJECT_LENGTH:
            return thing
    return _build_purpose_phrase(content)


def _build_purpose_phrase(content: DraftContent) -> Phrase:
    if content.purpose is DraftPurpose.VISIT:
        return next(iter(_list_phrases(content, FactKind.LOCATION)), Phrase("visit", "your area"))
    if content.introduction_step is None or content.other_contact is None:
        return Phrase(content.purpose)
    if content.introduction_step is IntroductionStep.ASK:
        return Phrase("introduction", profile.describe_person(content.other_contact))
    roles = map(profile.build_role_sentence, (content.contact, content.other_contact))
    return Phrase("connect", wording="".join(f" {role}" for role in roles if role))


def _outline_catch_up(
    content: DraftContent,
    opening: list[Phrase],
    topics: list[Phrase],
    business: list[Phrase],
    *,
    is_brief: bool,
) -> Paragraphs:
    key = opening[0].key if opening else ""
    if key.endswith("birthday"):
        return [opening, topics, business]
    if content.is_subdued:
        return [[*(opening or [Phrase("quiet_hello")]), *topics], business or [Phrase("offer")]]
    if key == "new_job" and not (is_brief and (topics or business)):
        topics = [Phrase("settling_in"), *topics]
    elif not (topics or business or key in ("recent_conversation", "retirement")):
        topics = [Phrase("general_question")]
    closing = [Phrase("offer" if content.has_recent_touch else "catch_up")]
    has_news = any(phrase.key == "congratulations" for phrase in topics)
    greeting = opening or ([] if has_news or (is_brief and topics) else [Phrase("well_wishes")])
    return [[*greeting, *topics], business or ([] if is_brief and opening and topics else closing)]


def _outline_thanks(
    content: DraftContent, opening: list[Phrase], others: list[Phrase]
) -> Paragraphs:
    thanks, others = _partition_phrases(others, "thanks")
    if content.other_contact:
        thanks = [Phrase("thanks", f"referring {profile.format_name(content.other_contact)} to me")]
    elif topic := build_noun_phrase(content.topic or ""):
        thanks = [Phrase("thanks", topic)]
    if any(phrase.key == "recent_conversation" for phrase in opening):
        return [opening + (thanks or [Phrase("thanks", "your time")]), others or [Phrase("offer")]]
    first = [*opening, *(thanks or [Phrase("thanks", "all your support")]), Phrase("appreciation")]
    return [first, others if others or thanks else [Phrase("offer")]]


def _list_phrases(content: DraftContent, *kinds: FactKind) -> list[Phrase]:
    return [phrase for fact in content.list_used_facts(*kinds) for phrase in fact.phrases]


def _partition_phrases(phrases: list[Phrase], *keys: str) -> tuple[list[Phrase], list[Phrase]]:
    return [p for p in phrases if p.key in keys], [p for p in phrases if p.key not in keys]


def _list_follow_up_phrases(content: DraftContent) -> list[Phrase]:
    """Put promises first, apologise at most once, and check in only if nothing else is said."""
    phrases = list(dict.fromkeys(_list_phrases(content, FactKind.OWED, FactKind.AWAITED)))
    check_ins, phrases = _partition_phrases(phrases, "follow_up")
    promises, others = _partition_phrases(phrases, "promise", "late_promise")
    promises[1:] = [replace(phrase, key="further_promise") for phrase in promises[1:]]
    if promises and (promises[0].key == "promise" or any(p.key == "apology" for p in others)):
        is_direct = content.purpose in (DraftPurpose.FOLLOW_UP, DraftPurpose.REFERRAL)
        promises[0] = replace(promises[0], key="promise" if is_direct else "passing_promise")
    ordered = sorted(promises + others, key=lambda phrase: phrase.key not in _LEADING_KEYS)
    return ordered or (check_ins[:1] if content.purpose is DraftPurpose.FOLLOW_UP else [])
