"""Matches work topics in a lowercase clause without its subject."""

import re

from warmlist.drafts.assistant import vocabulary
from warmlist.drafts.assistant.content_items import ContentItem, capitalize_first, create_event_item
from warmlist.drafts.assistant.noun_phrases import make_indefinite, parse_noun_phrase

MAX_APPROVAL_AGE_DAYS = 30

# "moving to denver", "expanding into germany"
_NEW_PLACE = re.compile(
    r"(?:(?P<move>moving|moved|relocating|relocated)|expanding) (?:to|into|in) (?:the )?"
    r"(?P<place>.+)"
)
# "plans to open a second shop"
_PLAN = re.compile(
    r"(?:plans|planning|about|hoping|going) to (?P<verb>open|launch|build|start|write) "
    r"(?P<object>.+)"
)
# "moving offices", "bought a house"
_MOVE = re.compile(
    r"(?:moving|moved|relocating|bought)(?: (?:to|into))?(?: (?:an?|the|their))?(?: new| bigger)? "
    r"(?P<premises>office|house|home|premises|studio)s?"
)
# "renovating his kitchen"
_ONGOING_PROJECT = re.compile(
    r"(?P<verb>working on|building|renovating|remodell?ing|restoring|redesigning|opening|launching"
    r"|writing|planning|organi[sz]ing|preparing for|rolling out|starting|redoing|rebuilding"
    r"|revamping|refurbishing|upgrading|developing|designing|expanding|setting up) (?P<object>.+)"
)
# "opened a new showroom"
_STARTED = re.compile(r"(?:opened|launched|started) (?P<object>(?:an?|the|her|his|their) .+)")
_SEARCH = re.compile(r"(?:looking for|looking to hire|recruiting) (?P<object>an? .+)")
# Pairs of a clause pattern and the project name.
_NAMED_PROJECTS = [
    (re.compile(pattern), name)
    for pattern, name in [
        (r"rebranding", "rebrand"),
        (r"house[ -]hunting|looking for a (?:new )?house", "house hunt"),
        (r"(?:switching|moving|migrating) to a new crm", "new CRM"),
        (r"(?:switching|moving|migrating) to a new (?:\w+ )?(?:system|platform)", "new system"),
        (r"(?:doing|finishing|starting|getting|studying for) (?:an|her|his) mba", "MBA"),
        (r"(?:doing|finishing|starting|getting|working on) (?:a|her|his) phd", "PhD"),
        (r"studying for (?:an?|the|her|his) (?:\w+ )?exams?", "exam preparation"),
        (r"bought a (?:new )?(?:sail)?boat", "new boat"),
    ]
]
_HIRING = re.compile(
    r"hiring(?: (?:an?|two|three|more|new|\d) [\w ]+)?"
    r"|(?:grow|expand)ing (?:the|her|his|their) team"
)
_SPEAKING = re.compile(r"(?:speaking|presenting|exhibiting|giving a talk) at (?P<event>.+)")
# "starts", after "spring rollout"
_SCHEDULE_VERB = re.compile(
    r" (?:starts|begins|launches|opens|kicks off|goes live|is|(?:is )?planned|(?:is )?coming up"
    r"|is under ?way)$"
)
# "asked about pricing"
_INQUIRY = re.compile(
    r"(?:interested in|(?:asked|was asking) (?:me )?(?:about|for)|curious about"
    r"|wants(?: help with| to see)?"
    r"|needs help with|looking (?:at|into|for)|considering) (?P<subject>.+)"
)
# "we talked about the new website"
_DISCUSSION = re.compile(
    r"(?:we )?(?:(?:talked|spoke|chatted|caught up|met|(?:good |great |quick )?(?:chat|call))"
    r" (?:about|re:?)|discussed|went (?:over|through)|reviewed|showed (?:her|him|them)"
    r"|walked (?:her |him |them )?through) (?P<subject>.+)"
)
_APPROVAL = re.compile(
    r"(?:loved|liked|(?:was )?(?:happy|pleased) with) (?P<object>(?:the|our) .+)"
)


def match_project(clause: str) -> ContentItem | None:
    for pattern, name in _NAMED_PROJECTS:
        if pattern.fullmatch(clause):
            return _create_project_item(name)
    if match := _STARTED.fullmatch(clause):
        venture = parse_noun_phrase(match["object"], vocabulary.VENTURES)
        return _create_project_item(venture.words) if venture else None
    if match := _MOVE.fullmatch(clause):
        is_home = match["premises"] in ("house", "home")
        return _create_project_item("house move" if is_home else "office move")
    if (match := _NEW_PLACE.fullmatch(clause)) and match["place"] in vocabulary.PLACES:
        change = "move to" if match["move"] else "expansion into"
        return _create_project_item(f"{change} {vocabulary.PLACES[match['place']]}")
    if _HIRING.fullmatch(clause):
        return ContentItem(
            ("undertaking",), "Hiring", {"undertaking": "hiring"}, news="your hiring plans"
        )
    if match := _SPEAKING.fullmatch(clause):
        event = parse_noun_phrase(match["event"], vocabulary.EVENTS)
        return create_event_item(event.words) if event else None
    if match := _ONGOING_PROJECT.fullmatch(clause) or _PLAN.fullmatch(clause):
        heads = vocabulary.VENTURES | vocabulary.PROJECTS | vocabulary.EVENTS
        subject, _, place = match["object"].partition(" in ")
        phrase = parse_noun_phrase(
            subject if place in vocabulary.PLACES else match["object"], heads
        )
        if phrase is None or phrase.is_users_own:
            return None
        verb = f"planning to {match['verb']}" if match.re is _PLAN else match["verb"]
        slots = {"undertaking": f"{verb} {phrase.text}"}
        label = capitalize_first(phrase.words)
        return ContentItem(("undertaking",), label, slots, news=f"the {phrase.words}")
    return _match_scheduled(clause)


def match_search(clause: str) -> ContentItem | None:
    match = _SEARCH.fullmatch(clause)
    phrase = parse_noun_phrase(match["object"], vocabulary.PROFESSIONS) if match else None
    # "A new accountant" may be the user's replacement.
    if phrase is None or phrase.is_shortened or re.search("new|supplier", phrase.words):
        return None
    slots = {"undertaking": f"looking for {phrase.text}"}
    return ContentItem(("undertaking",), f"Search for {phrase.text}", slots)


def match_approval(clause: str, age_days: int) -> ContentItem | None:
    match = _APPROVAL.fullmatch(clause)
    phrase = parse_noun_phrase(match["object"], vocabulary.DELIVERABLES) if match else None
    if phrase is None or phrase.is_shortened or age_days > MAX_APPROVAL_AGE_DAYS:
        return None
    return ContentItem(("approval",), capitalize_first(phrase.words), {"subject": phrase.text})


def match_conversation(clause: str) -> ContentItem | None:
    match = _INQUIRY.fullmatch(clause) or _DISCUSSION.fullmatch(clause)
    if match is None:
        return None
    phrase_key = "curiosity" if match.re is _INQUIRY else "discussion"
    if plan := _rephrase_plan(match["subject"]):
        return ContentItem((phrase_key,), capitalize_first(plan), {"subject": plan})
    phrase = parse_noun_phrase(match["subject"], vocabulary.WORK_SUBJECTS)
    # "Her escape plan" must not be shortened to "your plan".
    if phrase is None or (phrase.is_shortened and " " not in phrase.words):
        return None
    if match.re is _INQUIRY and not re.match(r"(?:the|that)\b", match["subject"]):
        phrase = make_indefinite(phrase)
    return ContentItem((phrase_key,), capitalize_first(phrase.words), {"subject": phrase.text})


def _rephrase_plan(text: str) -> str | None:
    """Rephrase a gerund subject such as "expanding to denver" or "opening her shop"."""
    if (match := _NEW_PLACE.fullmatch(text)) and match["place"] in vocabulary.PLACES:
        return (
            f"{'moving' if match['move'] else 'expanding'} to {vocabulary.PLACES[match['place']]}"
        )
    match = _ONGOING_PROJECT.fullmatch(text)
    phrase = parse_noun_phrase(match["object"], vocabulary.VENTURES) if match else None
    return f"{match['verb']} {phrase.text}" if match and phrase else None


def _match_scheduled(clause: str) -> ContentItem | None:
    subject = _SCHEDULE_VERB.sub("", clause)
    # Without a verb, a bare event such as "Conference" usually names where the note was taken.
    heads = vocabulary.PROJECTS if subject == clause else vocabulary.PROJECTS | vocabulary.EVENTS
    if clause.endswith((" opens", " launches")):
        heads |= vocabulary.VENTURES
    phrase = parse_noun_phrase(subject, heads)
    # Without a verb, a dropped modifier may carry the meaning: "botched launch".
    if phrase is None or phrase.is_shortened or phrase.is_plural or phrase.is_users_own:
        return None
    is_project = phrase.words.split()[-1] not in vocabulary.EVENTS
    return _create_project_item(phrase.words) if is_project else create_event_item(phrase.words)


def _create_project_item(name: str) -> ContentItem:
    project = f"the {name}"
    return ContentItem(("project",), capitalize_first(name), {"project": project}, news=project)
