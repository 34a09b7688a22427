"""Matches family topics in a lowercase clause without its subject."""

import re

from warmlist.drafts.assistant import vocabulary
from warmlist.drafts.assistant.content_items import ContentItem, capitalize_first, create_event_item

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
# "daughter is getting married"
_CHILD_EVENT = re.compile(
    rf"{_CHILD}(?: is|'s)? (?:just )?"
    r"(?:(?P<wedding>getting married|got married)|(?P<graduation>graduat(?:es|ed|ing)))"
)
_APPLICATIONS = re.compile(
    rf"{_CHILD}(?: is|'s)? (?:applying to|looking at) (?P<school>college|universit(?:y|ies))s?"
)
_COUNT = r"(?:has |have )?(?:two|three|four|five|[2-5]) (?:young |little |teenage |grown )?"
_CHILDREN = re.compile(
    rf"{_COUNT}(?:kids|children|boys|girls|sons|daughters)"
    r"(?: (?:at|in) (?:uni|university|college|school|high school))?"
)
# Pairs of a clause pattern and the value of the `household` slot.
_HOUSEHOLD = [
    (re.compile(pattern), name)
    for pattern, name in [
        (r"(?:has |have )?(?:twins|twin (?:boys|girls|sons|daughters))", "the twins"),
        (rf"(?:{_COUNT}|has |loves (?:her|his) )grand(?:kids|children)", "the grandchildren"),
        (
            r"has an? (?:young |little |teenage )?daughter(?: (?:called|named) \w+)?",
            "your daughter",
        ),
        (r"has an? (?:young |little |teenage )?son(?: (?:called|named) \w+)?", "your son"),
        (rf"{_COUNT}dogs", "the dogs"),
        (rf"{_COUNT}cats", "the cats"),
    ]
]
# "got a puppy named max", "had a baby girl"
_NEW_BABY_OR_PET = re.compile(
    r"(?:(?:got|has|have|adopted) )?(?:an? |the |her |his |their )?(?:new |rescue )"
    r"(?P<new>baby|dog|cat)"
    r"(?: boy| girl)?(?: (?:called|named) \w+)?"
    r"|(?:(?:got|has|have|adopted) )?(?:an? |the |her |his |their )?(?:new )?(?P<pet>puppy|kitten)"
    r"(?: (?:called|named) \w+)?"
    r"|had (?:an?|her|their) (?:first |second )?(?P<born>baby)(?: boy| girl)?"
)
_PET = re.compile(
    r"(?:has an?|loves (?:her|his|their)|her|his|their) (?:(?P<cat>cat)|dog|(?:golden )?retriever"
    r"|labrador|spaniel|beagle|collie|poodle|terrier|dachshund)(?: (?:called|named) \w+)?"
)
_WEDDING = re.compile(r"getting married|wedding is|planning (?:an?|the|her|his|their) wedding")


def match_family_news(clause: str) -> ContentItem | None:
    return _match_child_news(clause) or _match_household(clause)


def _match_child_news(clause: str) -> ContentItem | None:
    if match := _CHILD_EVENT.fullmatch(clause):
        return create_event_item(f"{match['child']}'s {match.lastgroup}", determiner="your")
    if match := _APPLICATIONS.fullmatch(clause):
        school = "college" if match["school"] == "college" else "university"
        return create_event_item(f"{match['child']}'s {school} search", determiner="your")
    if match := _CHILD_SCHOOL.fullmatch(clause):
        label = f"{match['child'].title()} starting {match['school']}"
        return ContentItem(
            ("child_school",), label, match.groupdict(), news=f"your {label.lower()}"
        )
    if match := _CHILD_ACTIVITY.fullmatch(clause) or _CHILD_TEAM.fullmatch(clause):
        term = match["activity"]
        activity = vocabulary.ACTIVITIES.get(term) or vocabulary.INSTRUMENTS.get(term)
        if activity is None:
            return None
        label = f"{match['child'].title()}'s {activity.removeprefix('the ')}"
        return ContentItem(
            ("child_activity",), label, {"child": match["child"], "activity": activity}
        )
    return None


def _match_household(clause: str) -> ContentItem | None:
    if match := _NEW_BABY_OR_PET.fullmatch(clause):
        arrival = match["new"] or match["pet"] or match["born"]
        return ContentItem(
            ("new_arrival",), f"New {arrival}", {"arrival": arrival}, news=f"the new {arrival}"
        )
    if match := _PET.fullmatch(clause):
        pet = match["cat"] or "dog"
        return ContentItem(("pet",), pet.title(), {"pet": pet})
    for pattern, name in _HOUSEHOLD:
        if pattern.fullmatch(clause):
            return ContentItem(
                ("household",), capitalize_first(name.split()[-1]), {"household": name}
            )
    if _WEDDING.fullmatch(clause):
        return create_event_item("wedding")
    return ContentItem(("children",), "Family") if _CHILDREN.fullmatch(clause) else None
