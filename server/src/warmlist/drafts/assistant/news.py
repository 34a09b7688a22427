"""Recognises work and family news in a clause whose subject has been removed."""

import re

from warmlist.drafts.assistant import vocabulary
from warmlist.drafts.assistant.noun_phrases import make_indefinite, parse_noun_phrase
from warmlist.drafts.assistant.remarks import Remark, capitalize_first, create_event_remark

_CHILD = (
    r"(?:(?:her|his|their) )?(?:oldest |eldest |youngest )?(?P<child>son|daughter)(?: (?!not)\w+)??"
)
# "daughter emma is starting college"
_CHILD_SCHOOL = re.compile(
    rf"{_CHILD}(?: is|'s)? (?:just )?(?:start(?:s|ed|ing)|(?:going|heading|off|went)(?: off)? to) "
    r"(?P<school>college|university|uni|(?:high |middle |secondary )?school|kindergarten)"
)
_CHILD_ACTIVITY = re.compile(rf"{_CHILD} (?:plays|does|loves|is into) (?:the )?(?P<activity>.+)")
_CHILD_TEAM = re.compile(rf"coach(?:es|ing) {_CHILD}'s (?P<activity>.+) team")
_CHILDREN = re.compile(r"(?:has |have )?(?:two|three|four|[2-4]) (?:young )?(?:kids|children)")
# "got a puppy named max", "had a baby girl"
_NEW_ARRIVAL = re.compile(
    r"(?:(?:got|has|have|adopted) )?(?:an? |the |her |his |their )?(?:new |rescue )"
    r"(?P<new>baby|dog|cat)"
    r"(?: boy| girl)?(?: (?:called|named) \w+)?"
    r"|(?:(?:got|has|have|adopted) )?(?:an? |the |her |his |their )?(?:new )?(?P<pet>puppy|kitten)"
    r"(?: (?:called|named) \w+)?"
    r"|had (?:an?|her|their) (?:first |second )?(?P<born>baby)(?: boy| girl)?"
)
_PET = re.compile(
    r"(?:has an?|loves (?:her|his|their)|her|his|their) (?P<pet>dog|cat)(?: (?:called|named) \w+)?"
)
_WEDDING = re.compile(r"getting married|planning (?:an?|the|her|his|their) wedding")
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
_UNDERTAKING = re.compile(
    r"(?P<verb>working on|building|renovating|remodell?ing|restoring|redesigning|opening|launching"
    r"|writing|planning|organi[sz]ing|preparing for|rolling out|starting) (?P<object>.+)"
)
_HIRING = re.compile(
    r"hiring(?: (?:an?|two|three|more|new|\d) [\w ]+)?|growing (?:the|her|his|their) team"
)
_SPEAKING = re.compile(r"(?:speaking|presenting|exhibiting) at (?P<event>.+)")
# "starts", after "spring rollout"
_SCHEDULE_VERB = re.compile(
    r" (?:starts|begins|launches|opens|kicks off|goes live|is|(?:is )?planned|(?:is )?coming up"
    r"|is under ?way)$"
)
# "asked about pricing"
_CURIOSITY = re.compile(
    r"(?:interested in|(?:asked|was asking) (?:me )?(?:about|for)|curious about"
    r"|wants(?: help with| to see)?"
    r"|needs help with|looking (?:at|into|for)|considering) (?P<subject>.+)"
)
# "we talked about the new website"
_DISCUSSION = re.compile(
    r"(?:we )?(?:(?:talked|spoke|chatted|caught up|met|(?:good |great |quick )?(?:chat|call))"
    r" about|discussed|went (?:over|through)|reviewed|walked (?:her |him |them )?through) "
    r"(?P<subject>.+)"
)


def match_family_news(clause: str) -> Remark | None:
    if match := _CHILD_SCHOOL.fullmatch(clause):
        label = f"{match['child'].title()} starting {match['school']}"
        return Remark(("child_school",), label, match.groupdict(), news=f"your {label.lower()}")
    if match := _CHILD_ACTIVITY.fullmatch(clause) or _CHILD_TEAM.fullmatch(clause):
        term = match["activity"]
        activity = vocabulary.ACTIVITIES.get(term) or vocabulary.INSTRUMENTS.get(term)
        if activity is None:
            return None
        label = f"{match['child'].title()}'s {activity.removeprefix('the ')}"
        return Remark(("child_activity",), label, {"child": match["child"], "activity": activity})
    if match := _NEW_ARRIVAL.fullmatch(clause):
        arrival = match["new"] or match["pet"] or match["born"]
        return Remark(
            ("new_arrival",), f"New {arrival}", {"arrival": arrival}, news=f"the new {arrival}"
        )
    if match := _PET.fullmatch(clause):
        return Remark(("pet",), match["pet"].title(), {"pet": match["pet"]})
    if _WEDDING.fullmatch(clause):
        return create_event_remark("wedding")
    return Remark(("children",), "Family") if _CHILDREN.fullmatch(clause) else None


def match_project(clause: str) -> Remark | None:
    if match := _MOVE.fullmatch(clause):
        is_home = match["premises"] in ("house", "home")
        return _create_project_remark("house move" if is_home else "office move")
    if (match := _NEW_PLACE.fullmatch(clause)) and match["place"] in vocabulary.PLACES:
        change = "move to" if match["move"] else "expansion into"
        return _create_project_remark(f"{change} {vocabulary.PLACES[match['place']]}")
    if _HIRING.fullmatch(clause):
        return Remark(
            ("undertaking",), "Hiring", {"undertaking": "hiring"}, news="your hiring plans"
        )
    if match := _SPEAKING.fullmatch(clause):
        event = parse_noun_phrase(match["event"], vocabulary.EVENTS)
        return create_event_remark(event.words) if event else None
    if match := _UNDERTAKING.fullmatch(clause) or _PLAN.fullmatch(clause):
        heads = vocabulary.VENTURES | vocabulary.PROJECTS | vocabulary.EVENTS
        phrase = parse_noun_phrase(match["object"], heads)
        if phrase is None or phrase.is_users_own:
            return None
        verb = f"planning to {match['verb']}" if match.re is _PLAN else match["verb"]
        slots = {"undertaking": f"{verb} {phrase.text}"}
        label = capitalize_first(phrase.words)
        return Remark(("undertaking",), label, slots, news=f"the {phrase.words}")
    return _match_scheduled(clause)


def match_conversation(clause: str) -> Remark | None:
    match = _CURIOSITY.fullmatch(clause) or _DISCUSSION.fullmatch(clause)
    if match is None:
        return None
    phrase_key = "curiosity" if match.re is _CURIOSITY else "discussion"
    if plan := _phrase_plan(match["subject"]):
        return Remark((phrase_key,), capitalize_first(plan), {"subject": plan})
    phrase = parse_noun_phrase(match["subject"], vocabulary.WORK_SUBJECTS)
    # "Her escape plan" must not shrink to "your plan".
    if phrase is None or (phrase.is_shortened and " " not in phrase.words):
        return None
    if match.re is _CURIOSITY and not re.match(r"(?:the|that)\b", match["subject"]):
        phrase = make_indefinite(phrase)
    return Remark((phrase_key,), capitalize_first(phrase.words), {"subject": phrase.text})


def _phrase_plan(text: str) -> str | None:
    """Rephrase a subject of conversation such as "expanding to denver" or "opening her shop"."""
    if (match := _NEW_PLACE.fullmatch(text)) and match["place"] in vocabulary.PLACES:
        return (
            f"{'moving' if match['move'] else 'expanding'} to {vocabulary.PLACES[match['place']]}"
        )
    match = _UNDERTAKING.fullmatch(text)
    phrase = parse_noun_phrase(match["object"], vocabulary.VENTURES) if match else None
    return f"{match['verb']} {phrase.text}" if match and phrase else None


def _match_scheduled(clause: str) -> Remark | None:
    subject = _SCHEDULE_VERB.sub("", clause)
    # Without a verb, a bare event such as "Conference" is probably where the two of them met.
    heads = vocabulary.PROJECTS if subject == clause else vocabulary.PROJECTS | vocabulary.EVENTS
    if clause.endswith((" opens", " launches")):
        heads |= vocabulary.VENTURES
    phrase = parse_noun_phrase(subject, heads)
    # No verb vouches for this clause, so a dropped word may have been its point: "botched launch".
    if phrase is None or phrase.is_shortened or phrase.is_plural or phrase.is_users_own:
        return None
    is_project = phrase.words.split()[-1] not in vocabulary.EVENTS
    return _create_project_remark(phrase.words) if is_project else create_event_remark(phrase.words)


def _create_project_remark(name: str) -> Remark:
    project = f"the {name}"
    return Remark(("project",), capitalize_first(name), {"project": project}, news=project)
