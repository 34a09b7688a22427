"""Matches an achievement or a life event in a lowercase clause without its subject."""

import re

from warmlist.drafts.assistant.content_items import ContentItem, capitalize_first

MAX_AGE_DAYS = 45

_THEIR = r"(?:an?|the|her|his|their)"
# Pairs of a clause pattern and the value of the `news` slot.
_EVENTS = [
    (re.compile(pattern), news)
    for pattern, news in [
        (r"(?:got |newly )engaged", "your engagement"),
        (r"(?:got |newly )married", "your wedding"),
        (r"became a grand(?:mother|father|ma|pa|parent)", "your new grandchild"),
        (rf"(?:won|received|got) {_THEIR} (?:\w+ )?award(?: for .+)?", "the award"),
        (rf"(?:won|landed) {_THEIR} (?:big |major |new )+(?:contract|client|account)", "the win"),
        (rf"(?:closed|raised) {_THEIR} (?:series [a-d]|seed|funding)(?: round)?", "the funding"),
        (r"(?:got |was )?promoted|made partner", "your promotion"),
        (rf"(?:finished|completed) {_THEIR} (?:phd|mba|masters|master's|degree)", "your degree"),
        (rf"passed {_THEIR} (?:\w+ )?exams?", "your exam result"),
        (rf"published {_THEIR} (?:first |new )?(?:book|novel)", "the book"),
        (r"celebrat(?:ing|ed) \w+ years in business", "the business anniversary"),
    ]
]


def match_achievement(clause: str, age_days: int) -> ContentItem | None:
    news = next((news for pattern, news in _EVENTS if pattern.fullmatch(clause)), None)
    if news is None or age_days > MAX_AGE_DAYS:
        return None
    return ContentItem(("good_news",), capitalize_first(news.partition(" ")[2]), {"news": news})
