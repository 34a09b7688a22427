"""Finds the date expressions of a text and resolves them from the day of the recording.

In "call by Tuesday in two weeks", the rules match "Tuesday" and "in two weeks", the first match
takes in its preposition, and `combination` resolves the two mentions to one.
"""

from collections import defaultdict
from datetime import date
from re import Match

from warmlist.voice_notes.patterns import (
    build_alternation,
    compile_pattern,
    compile_phrase,
    join_forms,
)
from warmlist.voice_notes.spoken_dates.combination import combine_mentions
from warmlist.voice_notes.spoken_dates.day_rules import DAY_RULES
from warmlist.voice_notes.spoken_dates.period_rules import PERIOD_RULES
from warmlist.voice_notes.spoken_dates.rule import DateMention, DateRule

RULES = DAY_RULES + PERIOD_RULES
MAX_LEAD_LENGTH = 60

HEDGE = build_alternation(
    """sometime, some time, probably, maybe, ideally, hopefully, realistically, definitely,
    like, say, first thing, tentatively, preferably, likely, roughly, approx, perhaps, def,
    just, right, early, later, at some point"""
)
PREPOSITION = build_alternation(
    """on, by, before, after, in, at, around, about, re, for, to, until, till, through, from,
    since, during, towards?, come, no later than, on or before, ahead of, as of"""
)
# Part of the verb, not of the date.
PARTICLE = join_forms(
    r"(?:(?<=check )|(?<=pop )|(?<=drop ))in ",  # "check in Friday"
    r"(?:(?<=swing )|(?<=stop )|(?<=pop )|(?<=drop ))by ",  # "stop by Friday"
)
# The words that introduce a date, such as "sometime before" or "the week of".
LEAD = compile_pattern(
    rf"(?<![\w'])(?:{HEDGE} )*(?:(?!{PARTICLE})(?P<preposition>{PREPOSITION}) )?"
    rf"(?:{HEDGE} |around )*"
    r"(?:(?:the )?week of )?$"
)
TRAIL = compile_pattern(r"(?: (?:at the (?:very )?latest|latest|or so|sometime|if possible)\b)?")
PAST_OR_RECURRING_LEAD = compile_pattern(
    rf"\b{build_alternation('last, past, every, each, every other, since, earlier, black')} $"
)
PAST_OR_RELATIVE_TRAIL = compile_pattern(
    r" ago\b",
    r" (?:morning|afternoon|evening|night)s\b",  # "Friday mornings"
    r" (?:of )?last (?:week|month|year)\b",  # "Friday of last week"
    # "The Monday after" counts from some other day, which the grammar does not know.
    r" (?<=day )(?:after|before)(?=$|[,.]| and\b)\b",
)
# "The Friday meeting" and "Friday's meeting" use the date as a modifier of a noun.
MODIFIER_LEAD = compile_pattern(
    rf"(?<![\w'])(?:(?P<preposition>{PREPOSITION}) )?(?:the|their|our|my|his|a|\w+'s) $"
)
# The "to" of "going to give it a week" is no preposition.
WAITING_VERB = compile_phrase("give|leave|wait")
FUTURE_MARKER = compile_phrase("next|tomorrow|coming|from now")


def find_date_mentions(text: str, today: date) -> list[DateMention]:
    """Return the mentions of `today` or a later day, in text order, without overlaps."""
    mentions: list[DateMention] = []
    previous_end = 0
    for rule, match in _find_longest_matches(text):
        mention = _build_mention(rule, match, previous_end, today)
        previous_end = mention.end if mention else match.end()
        if mention:
            mentions.append(mention)
    return combine_mentions(text, mentions, today)


def _find_longest_matches(text: str) -> list[tuple[DateRule, Match[str]]]:
    candidates = [(rule, match) for rule in RULES for match in rule.pattern.finditer(text)]
    candidates.sort(key=lambda candidate: -len(candidate[1].group()))
    selected: list[tuple[DateRule, Match[str]]] = []
    used_offsets: set[int] = set()
    for rule, match in candidates:
        if used_offsets.isdisjoint(range(*match.span())):
            used_offsets.update(range(*match.span()))
            selected.append((rule, match))
    return sorted(selected, key=lambda candidate: candidate[1].start())


def _build_mention(
    rule: DateRule, match: Match[str], previous_end: int, today: date
) -> DateMention | None:
    text = match.string
    lead_range = (max(previous_end, match.start() - MAX_LEAD_LENGTH), match.start())
    value = None if _is_past_or_recurring(match, lead_range) else _resolve_match(rule, match, today)
    if value is None or value < today:
        return None

    modifier_lead = MODIFIER_LEAD.search(text, *lead_range)
    is_verb_phrase = WAITING_VERB.match(match.group())
    lead = None if is_verb_phrase else modifier_lead or LEAD.search(text, *lead_range)
    start, end = _find_mention_range(match, lead, previous_end)
    return DateMention(
        start=start,
        end=end,
        value=value,
        preposition=(lead["preposition"] or "").lower() if lead else "",
        is_vague=rule.is_vague,
        is_modifier=bool(modifier_lead) or text.startswith("'s", match.end()),
        has_future_marker=bool(FUTURE_MARKER.search(match.group())),
    )


def _find_mention_range(
    match: Match[str], lead: Match[str] | None, previous_end: int
) -> tuple[int, int]:
    """Extend `match` by `lead`, a trailing hedge and parentheses: "(by Friday at the latest)"."""
    text = match.string
    trail = TRAIL.match(text, match.end())
    start, end = (lead or match).start(), (trail or match).end()
    is_parenthesized = text.endswith("(", previous_end, start) and text.startswith(")", end)
    return (start - 1, end + 1) if is_parenthesized else (start, end)


def _is_past_or_recurring(match: Match[str], lead_range: tuple[int, int]) -> bool:
    return bool(
        PAST_OR_RELATIVE_TRAIL.match(match.string, match.end())
        or PAST_OR_RECURRING_LEAD.search(match.string, *lead_range)
    )


def _resolve_match(rule: DateRule, match: Match[str], today: date) -> date | None:
    groups = {name: (value or "").casefold() for name, value in match.groupdict().items()}
    return rule.resolve(defaultdict(str, groups), today)
