"""Matches hobbies, preferences and trips in a lowercase clause without its subject."""

import re

from warmlist.drafts.assistant import vocabulary
from warmlist.drafts.assistant.content_items import ContentItem, capitalize_first, create_event_item

MAX_RETURN_DAY_COUNT = 30

# "training for her first marathon", "marathon training"
_TRAINING = re.compile(
    r"(?:started |been )?(?:training|preparing) for (?:(?:an?|the|her|his|their|another) )?"
    r"(?:first |second |third |next )?(?:(?P<place>.+?) )??(?P<race>(?:half[ -]|bike )?\w+)"
    r"|(?P<bare_race>.+) training"
)
# "running the boston marathon"
_ENTERED_RACE = re.compile(
    r"(?:running|doing|signed up for) (?:an?|the|her|his|their) "
    r"(?:first )?(?:(?P<place>.+?) )??(?P<race>(?:half[ -]|bike )?\w+)"
)
# "learning to play the piano", "taking tennis lessons"
_LEARNING = re.compile(
    r"(?:started )?(?:learning|studying) (?:(?:how )?to (?:play |speak )?)?(?:the )?(?P<skill>.+?)"
    r"(?: for .+)?"
    r"|(?:taking|started) (?P<lesson>.+) (?:lessons|classes)"
)
# "big arsenal fan", "follows the nba"
_FAN = re.compile(
    r"(?:an? )?(?:(?:big|huge|massive|lifelong|die-hard|avid|keen) )?"
    r"(?:fan of (?:the )?(?P<object>.+)|(?P<attribute>.+) (?:fan|supporter))"
    r"|(?:supports|follows|watches|has season tickets (?:for|to)) (?:the )?(?P<followed>.+)"
)
# "loves sailing", "an avid cyclist", "a wine lover"
_PREFERENCE = re.compile(
    r"(?:(?:loves|likes|enjoys|(?:big |getting |got )?into|keen on|big on|passionate about"
    r"|obsessed with|mad about|crazy about|interested in|plays|does|go(?:es)?"
    r"|collects|took up|taken up)"
    r"(?: to| playing| going| doing| a lot of)?"
    r"|(?:an? )?(?:avid|keen|big|serious|passionate|amateur)) (?:the |good |her |his )?"
    r"(?P<interest>.+)"
    r"|(?:an? )?(?P<attribute>.+) (?:lover|enthusiast|nut|buff|player)"
)
# Pairs of a clause pattern and the value of the `interest` slot.
_HABITS = [
    (re.compile(pattern), activity)
    for pattern, activity in [
        (r"sings in (?:a|the) (?:\w+ )?choir", "the choir"),
        (r"(?:plays|sings) in a (?:\w+ )?band|in a band", "the band"),
        (r"(?:cycles|bikes) to work", "cycling"),
        (r"runs(?: every \w+| most \w+)", "running"),
        (r"teaches yoga", "yoga"),
        (r"keeps bees", "beekeeping"),
        (r"restores (?:old|classic|vintage) cars", "restoring cars"),
        (r"brews (?:her|his|their) own beer|home ?brews", "brewing"),
        (r"grows (?:(?:her|his|their) own )?(?:tomatoes|veg\w*|roses|orchids)", "gardening"),
        (r"has an allotment", "the allotment"),
        (r"rides horses", "riding"),
        (r"reads a lot(?: of \w+)?", "reading"),
        (r"volunteers (?:at|with|for) (?:a|the) (?:\w+ )?(?:shelter|food bank)", "volunteering"),
        (r"coaches (?:youth |kids' )?(?:little league|soccer|football|rugby|\w+ball)", "coaching"),
        (r"(?:ran|finished) (?:an?|the|her|his) (?:\w+ ){0,2}marathon", "running"),
    ]
]
# "in a band", after "plays guitar"
_TRAILING_ADJUNCT = re.compile(
    r" (?:in|on the|at the|with (?:her|his|their|the)|every|most|once a|twice a) .+"
)
_ORIGIN = re.compile(r"^(?:italian|french|spanish|japanese|scotch|fine|specialty|old) | records$")
_HOLIDAY = r"(?:trip|holiday|vacation|honeymoon)"
# "got back from two weeks in portugal"
_RETURN = re.compile(
    rf"(?:got |came |come )?(?:back|returned) from (?:(?:an? )?(?:\w+ )?(?:{_HOLIDAY}|weeks?) "
    r"(?:to|in) )?"
    r"(?:the )?(?P<place>.+)"
)
# "spent two weeks in greece"
_STAY = re.compile(
    rf"(?:spent (?:a|\w+) (?:weeks?|days|month)|(?:was|were|went) on {_HOLIDAY}|went) (?:in|to) "
    r"(?:the )?(?P<place>.+)"
)
# "going on a cruise", "going skiing"
_UNNAMED_TRIP = re.compile(
    r"(?:going|heading|off) (?:on (?:an? |her |his |their )?"
    rf"(?P<kind>cruise|safari|road trip|{_HOLIDAY})(?: (?:to|in) .+)?"
    r"|(?P<sport>skiing|camping|diving|fishing))"
)
# "going to japan with the kids", "her italy trip"
_TRIP = re.compile(
    r"(?:(?:going|heading|off|travell?ing|flying)(?: \w+ing| on (?:holiday|vacation))? "
    r"(?:to|in)|visiting|taking (?:the|her|his|their) (?:family|kids) to"
    r"|(?:(?:planning|booked|taking|going on) )?(?:(?:an?|the|her|his|their) )?"
    rf"(?:\w+ )?{_HOLIDAY} (?:to|in))"
    r" (?:the )?(?P<place>.+?)(?: with (?:the|her|his|their) (?:family|kids))?"
    rf"(?: (?:for|on) (?:an? |her |his )?(?:\w+ weeks?|week|birthday|conference|{_HOLIDAY}))?"
    rf"|(?:(?:the|her|his|their) )?(?P<attribute>.+) {_HOLIDAY}"
)


def match_race(clause: str) -> ContentItem | None:
    match = _TRAINING.fullmatch(clause) or _ENTERED_RACE.fullmatch(clause)
    if match is None or (match["place"] and match["place"] not in vocabulary.PLACES):
        return None
    race = vocabulary.RACES.get(match["race"] or match["bare_race"])
    if race is None:
        return None
    if match.re is _TRAINING:
        label = f"{capitalize_first(race)} training"
        return ContentItem(("training",), label, {"race": race}, news=f"the {race} training")
    return create_event_item(race)


def match_learning(clause: str) -> ContentItem | None:
    match = _LEARNING.fullmatch(clause)
    if match is None:
        return None
    term = match["skill"] or match["lesson"]
    skill = (
        vocabulary.LANGUAGES.get(term) or vocabulary.INSTRUMENTS.get(term) or _find_activity(term)
    )
    if skill is None:
        return None
    skill = skill.removeprefix("the ")
    return ContentItem(("learning",), f"Learning {skill}", {"skill": skill}, news=f"your {skill}")


def match_trip(clause: str, age_days: int) -> ContentItem | None:
    if return_match := _RETURN.fullmatch(clause):
        place = vocabulary.PLACES.get(return_match["place"])
        if place is None or age_days > MAX_RETURN_DAY_COUNT:
            return None
        return _create_trip_item("past_trip", place)
    if stay_match := _STAY.fullmatch(clause):
        place = vocabulary.PLACES.get(stay_match["place"])
        return _create_trip_item("earlier_trip", place) if place else None
    match = _TRIP.fullmatch(clause)
    place = vocabulary.PLACES.get(match["place"] or match["attribute"]) if match else None
    if place:
        return _create_trip_item("trip", place)
    match = _UNNAMED_TRIP.fullmatch(clause)
    return create_event_item(match["kind"] or f"{match['sport']} trip", "your") if match else None


def match_persistent_interest(clause: str, *, is_interest: bool) -> ContentItem | None:
    """`is_interest` allows a bare term such as "sailing", which is ambiguous in other notes."""
    if fan_match := _FAN.fullmatch(clause):
        term = fan_match["object"] or fan_match["attribute"] or fan_match["followed"]
        followed = vocabulary.TEAMS.get(term) or vocabulary.SPECTATOR_SPORTS.get(term)
        return _create_interest_item("following", followed) if followed else _match_term(term)
    for pattern, activity in _HABITS:
        if pattern.fullmatch(clause):
            return _create_interest_item("activity", activity)
    if re.fullmatch(r"(?:an? )?(?:big |real )?foodie", clause):
        return _create_interest_item("taste", "restaurants")
    if match := _PREFERENCE.fullmatch(clause):
        return _match_term(match["interest"] or match["attribute"])
    return _match_term(clause) if is_interest else None


def _match_term(text: str) -> ContentItem | None:
    term = _TRAILING_ADJUNCT.sub("", text).removesuffix(" guy")
    if activity := _find_activity(term) or vocabulary.INSTRUMENTS.get(term):
        return _create_interest_item("activity", activity)
    if taste := vocabulary.TASTES.get(term) or vocabulary.TASTES.get(_ORIGIN.sub("", term)):
        return _create_interest_item("taste", taste)
    followed = vocabulary.TEAMS.get(term) or vocabulary.SPECTATOR_SPORTS.get(term)
    return _create_interest_item("following", followed) if followed else None


def _find_activity(term: str) -> str | None:
    return vocabulary.ACTIVITIES.get(vocabulary.ACTIVITY_BY_SYNONYM.get(term, term))


def _create_trip_item(phrase_key: str, place: str) -> ContentItem:
    return ContentItem(
        (phrase_key,), f"Trip to {place}", {"place": place}, news=f"your trip to {place}"
    )


def _create_interest_item(phrase_key: str, interest: str) -> ContentItem:
    label = capitalize_first(interest.removeprefix("the "))
    return ContentItem((phrase_key,), label, {"interest": interest})
