"""Recognises hobbies, tastes and trips in a clause whose subject has been removed."""

import re

from warmlist.drafts.assistant import vocabulary
from warmlist.drafts.assistant.remarks import Remark, capitalize_first, create_event_remark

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
    r"|(?:supports|follows|watches) (?:the )?(?P<followed>.+)"
)
# "loves sailing", "an avid cyclist", "a wine lover"
_LIKING = re.compile(
    r"(?:(?:loves|likes|enjoys|(?:big |getting |got )?into|keen on|big on|passionate about"
    r"|obsessed with|mad about|crazy about|interested in|plays|does|go(?:es)?"
    r"|collects|took up|taken up)"
    r"(?: to| playing| going| doing| a lot of)?"
    r"|(?:an? )?(?:avid|keen|big|serious|passionate|amateur)) (?:the |good |her |his )?"
    r"(?P<interest>.+)"
    r"|(?:an? )?(?P<attribute>.+) (?:lover|enthusiast|nut|buff|player)"
)
# "in a band", after "plays guitar"
_CIRCUMSTANCE = re.compile(r" (?:in|on the|at the|with (?:her|his|their|the)|every|most) .+")
_ORIGIN = re.compile(r"^(?:italian|french|spanish|japanese|scotch|fine|specialty|old) | records$")
_HOLIDAY = r"(?:trip|holiday|vacation|honeymoon)"
# "got back from two weeks in portugal"
_RETURN = re.compile(
    rf"(?:got |came |come )?(?:back|returned) from (?:(?:an? )?(?:\w+ )?(?:{_HOLIDAY}|weeks?) "
    r"(?:to|in) )?"
    r"(?:the )?(?P<place>.+)"
)
# "going to japan with the kids", "her italy trip"
_TRIP = re.compile(
    r"(?:(?:going|heading|off|travell?ing|flying)(?: \w+ing| on (?:holiday|vacation))? "
    r"(?:to|in)|visiting"
    r"|(?:(?:planning|booked|taking|going on) )?(?:(?:an?|the|her|his|their) )?"
    rf"(?:\w+ )?{_HOLIDAY} (?:to|in))"
    r" (?:the )?(?P<place>.+?)(?: with (?:the|her|his|their) (?:family|kids))?"
    rf"(?: (?:for|on) (?:an? )?(?:\w+ weeks?|week|{_HOLIDAY}))?"
    rf"|(?:(?:the|her|his|their) )?(?P<attribute>.+) {_HOLIDAY}"
)


def match_race(clause: str) -> Remark | None:
    match = _TRAINING.fullmatch(clause) or _ENTERED_RACE.fullmatch(clause)
    if match is None or (match["place"] and match["place"] not in vocabulary.PLACES):
        return None
    race = vocabulary.RACES.get(match["race"] or match["bare_race"])
    if race is None:
        return None
    if match.re is _TRAINING:
        label = f"{capitalize_first(race)} training"
        return Remark(("training",), label, {"race": race}, news=f"the {race} training")
    return create_event_remark(race)


def match_learning(clause: str) -> Remark | None:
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
    return Remark(("learning",), f"Learning {skill}", {"skill": skill}, news=f"your {skill}")


def match_trip(clause: str, age_days: int) -> Remark | None:
    if return_match := _RETURN.fullmatch(clause):
        place = vocabulary.PLACES.get(return_match["place"])
        if place is None or age_days > MAX_RETURN_DAY_COUNT:
            return None
        return _create_trip_remark("past_trip", place)
    match = _TRIP.fullmatch(clause)
    place = vocabulary.PLACES.get(match["place"] or match["attribute"]) if match else None
    return _create_trip_remark("trip", place) if place else None


def match_lasting_interest(clause: str, *, is_interest: bool) -> Remark | None:
    """`is_interest` allows a bare term such as "sailing", which is ambiguous in other notes."""
    if fan_match := _FAN.fullmatch(clause):
        term = fan_match["object"] or fan_match["attribute"] or fan_match["followed"]
        followed = vocabulary.TEAMS.get(term) or vocabulary.SPECTATOR_SPORTS.get(term)
        return _create_remark("following", followed) if followed else _match_term(term)
    if match := _LIKING.fullmatch(clause):
        return _match_term(match["interest"] or match["attribute"])
    return _match_term(clause) if is_interest else None


def _match_term(text: str) -> Remark | None:
    term = _CIRCUMSTANCE.sub("", text).removesuffix(" guy")
    if activity := _find_activity(term) or vocabulary.INSTRUMENTS.get(term):
        return _create_remark("activity", activity)
    if taste := vocabulary.TASTES.get(term) or vocabulary.TASTES.get(_ORIGIN.sub("", term)):
        return _create_remark("taste", taste)
    followed = vocabulary.TEAMS.get(term) or vocabulary.SPECTATOR_SPORTS.get(term)
    return _create_remark("following", followed) if followed else None


def _find_activity(term: str) -> str | None:
    return vocabulary.ACTIVITIES.get(vocabulary.ACTIVITY_BY_SYNONYM.get(term, term))


def _create_trip_remark(phrase_key: str, place: str) -> Remark:
    return Remark((phrase_key,), f"Trip to {place}", {"place": place}, news=f"your trip to {place}")


def _create_remark(phrase_key: str, interest: str) -> Remark:
    label = capitalize_first(interest.removeprefix("the "))
    return Remark((phrase_key,), label, {"interest": interest})
