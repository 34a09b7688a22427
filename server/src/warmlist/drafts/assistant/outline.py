"""Arranges a draft's purpose and chosen facts into paragraphs of phrases."""

from dataclasses import replace

from warmlist.drafts.assistant import profile
from warmlist.drafts.assistant.own_words import build_noun_phrase
from warmlist.drafts.generator import DraftContent, DraftPurpose, FactKind, IntroductionStep, Phrase

MAX_SUBJECT_LENGTH = 50

_NEW_JOB_KEYS = ("promotion", "new_company", "new_role")
_BIRTHDAY_KEYS = ("birthday", "belated_birthday", "quiet_birthday")
_SYMPATHY_KEYS = ("condolence", "recovery", "setback")
# In these, a promise may be the first sentence.
_DIRECT_PURPOSES = (DraftPurpose.FOLLOW_UP, DraftPurpose.REFERRAL)
# Said before any promise or request.
_LEADING_KEYS = ("apology", "thanks_for", "congratulations", "news", "delivery", "reply")

Paragraphs = list[list[Phrase]]


def build_paragraphs(content: DraftContent, *, is_brief: bool) -> Paragraphs:
    """Every used fact is in the result. `is_brief` leaves out only pleasantries."""
    opening = _list_phrases(content, FactKind.SIGNAL, FactKind.LAST_TOUCH)
    topics = _list_phrases(content, FactKind.NOTE, FactKind.COMPANY)
    topics = [replace(item, key="thanks_for") if item.key == "favor" else item for item in topics]
    business = _list_follow_up_phrases(content)
    pleasantry = [] if is_brief or content.is_subdued else [Phrase("well_wishes")]
    lead = [*(opening or pleasantry), *topics]
    match content.purpose:
        case DraftPurpose.CATCH_UP:
            paragraphs = _outline_catch_up(content, opening, topics, business, is_brief=is_brief)
        case DraftPurpose.FOLLOW_UP:
            paragraphs = _outline_follow_up(lead, business)
        case DraftPurpose.THANKS:
            paragraphs = _outline_thanks(content, opening, [*topics, *business])
        case DraftPurpose.REFERRAL:
            business = [phrase for phrase in business if phrase.key != "referral"]
            lead = lead or ([Phrase("quiet_hello")] if content.is_subdued and not business else [])
            is_awkward = content.is_subdued or any(item.key == "late_promise" for item in business)
            request = [Phrase("referral"), Phrase("no_pressure")]
            paragraphs = [lead, business, [Phrase("later_referral")] if is_awkward else request]
        case DraftPurpose.SYMPATHY:
            condolence = [phrase for phrase in topics if phrase.key in _SYMPATHY_KEYS]
            others = [phrase for phrase in (*opening, *topics) if phrase not in condolence]
            sympathy = condolence or [Phrase("sympathy")]
            paragraphs = [[*sympathy, Phrase("open_door")], others, business]
        case _ if content.introduction_step is IntroductionStep.CONNECT:
            paragraphs = [[build_purpose_phrase(content), *business], [Phrase("hand_over")]]
        case _:
            paragraphs = [lead, [build_purpose_phrase(content)], business]
    return [paragraph for paragraph in paragraphs if paragraph]


def build_purpose_phrase(content: DraftContent) -> Phrase:
    if content.purpose is DraftPurpose.VISIT:
        located_phrases = _list_phrases(content, FactKind.LOCATION)
        return next(iter(located_phrases), Phrase("visit", {"place": "your area"}))
    if content.introduction_step is None or content.other_contact is None:
        return Phrase(content.purpose)
    if content.introduction_step is IntroductionStep.ASK:
        return Phrase("introduction", {"other": profile.describe_person(content.other_contact)})
    roles = map(profile.build_role_sentence, (content.contact, content.other_contact))
    return Phrase("connect", {"roles": "".join(f" {role}" for role in roles if role)})


def find_fixed_subject(content: DraftContent) -> str | None:
    """Return the thing that a follow-up message is about, if it can be the subject line."""
    if content.purpose is not DraftPurpose.FOLLOW_UP:
        return None
    phrases = _list_follow_up_phrases(content)
    if phrases and phrases[0].key == "apology":
        return "My apologies"
    thing = phrases[0].slots.get("thing") if phrases else None
    return thing if thing and len(thing) <= MAX_SUBJECT_LENGTH else None


def choose_subject_phrase(content: DraftContent) -> Phrase:
    signal_phrases = _list_phrases(content, FactKind.SIGNAL)
    if signal_phrases and content.purpose is DraftPurpose.CATCH_UP:
        return signal_phrases[0]
    is_on_hold = any(fact.id == "on_hold" for fact in content.list_used_facts())
    return Phrase("quiet_hello") if is_on_hold else build_purpose_phrase(content)


def _outline_catch_up(
    content: DraftContent,
    opening: list[Phrase],
    topics: list[Phrase],
    business: list[Phrase],
    *,
    is_brief: bool,
) -> Paragraphs:
    key = opening[0].key if opening else None
    if key in _BIRTHDAY_KEYS or any(phrase.key == "on_hold" for phrase in topics):
        return [opening, topics, business]
    if content.is_subdued:
        return [[*(opening or [Phrase("quiet_hello")]), *topics], business or [Phrase("offer")]]
    if key in _NEW_JOB_KEYS and not (is_brief and (topics or business)):
        topics = [Phrase("settling_in"), *topics]
    elif not (topics or business or key in ("recent_conversation", "retirement", "role_change")):
        topics = [Phrase("general_question")]
    closing = [Phrase("offer" if content.has_recent_touch else "catch_up")]
    has_news = any(phrase.key == "congratulations" for phrase in topics)
    greeting = opening or ([] if has_news or (is_brief and topics) else [Phrase("well_wishes")])
    has_enough = is_brief and opening and topics
    return [[*greeting, *topics], business or ([] if has_enough else closing)]


def _outline_follow_up(lead: list[Phrase], business: list[Phrase]) -> Paragraphs:
    """With no follow-up to name, the message is about the last work or conversation."""
    work = [phrase for phrase in lead if phrase.key in ("discussed", "finished_work", "on_hold")]
    opening = [phrase for phrase in lead if phrase not in work]
    if work and all(phrase.key == "follow_up" for phrase in business):
        keys = {"discussed": "earlier_topic"}
        return [opening, [replace(item, key=keys.get(item.key, item.key)) for item in work]]
    return [opening, [*(business or [Phrase("follow_up")]), *work]]


def _outline_thanks(
    content: DraftContent, opening: list[Phrase], others: list[Phrase]
) -> Paragraphs:
    thanks = [phrase for phrase in others if phrase.key == "thanks_for"]
    if content.other_contact:
        reason = f"referring {profile.format_name(content.other_contact)} to me"
    else:
        reason = build_noun_phrase(content.topic or "")
    has_conversation = any(phrase.key == "recent_conversation" for phrase in opening)
    if reason or (has_conversation and not thanks):
        thanks = [Phrase("thanks_for", {"thing": reason or "your time"})]
    appreciation = [] if has_conversation else [Phrase("appreciation")]
    remainder = [phrase for phrase in others if phrase.key != "thanks_for"]
    closing = [] if thanks and not has_conversation else [Phrase("offer")]
    return [[*opening, *(thanks or [Phrase("thanks")]), *appreciation], remainder or closing]


def _list_phrases(content: DraftContent, *kinds: FactKind) -> list[Phrase]:
    return [phrase for fact in content.list_used_facts(*kinds) for phrase in fact.phrases]


def _list_follow_up_phrases(content: DraftContent) -> list[Phrase]:
    """Put promises first, apologise at most once, and check in only if nothing else is said."""
    phrases = _list_phrases(content, FactKind.OWED, FactKind.AWAITED)
    phrases = [phrase for index, phrase in enumerate(phrases) if phrase not in phrases[:index]]
    promises = [phrase for phrase in phrases if phrase.key in ("promise", "late_promise")]
    others = [phrase for phrase in phrases if phrase not in promises and phrase.key != "follow_up"]
    if promises and any(phrase.key == "apology" for phrase in others):
        promises[0] = replace(promises[0], key="promise")
    further_promises = [replace(phrase, key="further_promise") for phrase in promises[1:]]
    if promises and promises[0].key == "promise" and content.purpose not in _DIRECT_PURPOSES:
        slots = promises[0].slots
        promises[0] = Phrase("passing_promise", slots)
        if content.purpose is DraftPurpose.VISIT and slots["action"].startswith("bring"):
            promises[0] = Phrase("further_promise", {**slots, "when": ""})
    ordered = sorted(
        [*promises[:1], *further_promises, *others],
        key=lambda phrase: phrase.key not in _LEADING_KEYS,
    )
    return ordered or (phrases[:1] if content.purpose is DraftPurpose.FOLLOW_UP else [])
