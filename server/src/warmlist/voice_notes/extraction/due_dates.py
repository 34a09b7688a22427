"""Chooses which of a clause's date mentions dates its item."""

from datetime import date, timedelta
from itertools import pairwise

from warmlist.voice_notes.extraction.facts import has_verb, is_past_tense
from warmlist.voice_notes.extraction.mapped_text import MappedText
from warmlist.voice_notes.extraction.protocol import ExtractedItem, ExtractionKind
from warmlist.voice_notes.extraction.vocabulary import EVENT_NOUN
from warmlist.voice_notes.patterns import (
    build_alternation,
    compile_pattern,
    compile_phrase,
    join_forms,
)
from warmlist.voice_notes.spoken_dates.combination import get_offset_length
from warmlist.voice_notes.spoken_dates.grammar import find_date_mentions
from warmlist.voice_notes.spoken_dates.rule import DateMention
from warmlist.voice_notes.spoken_dates.vocabulary import COUNT, MONTH

DEADLINE_PREPOSITIONS = {"by", "before", "no later than", "on or before", "ahead of"}
# Among a clause's dates the lowest rank wins, and 1 is the default: "call Monday before Friday".
PREPOSITION_RANKS = {"by": 0, "no later than": 0, "before": 2, "ahead of": 2, "for": 3, "to": 3}
# "They moved it to Friday" is past tense about a future day.
RESCHEDULING_PREPOSITIONS = {"for", "to", "until", "till"}
PLANNING = compile_phrase(
    "invited|expected|planned|booked|scheduled|arranged|agreed on|settled on|pencill?ed"
)
# "Book her in for March" has a date, and "send the invoice for March" has none.
SCHEDULING = compile_phrase("(?:re)?(?:schedule|book)|set up|arrange|pencil|plan|aim|diary|remind")
MOVE = compile_phrase("(?:mov|reschedul|chang|push|switch|bump)(?:e|ed|ing)?")
SOURCE_PREPOSITIONS = {"from", "since", "about", "re"}

CORRECTION_WORD = build_alternation(
    "no, wait, sorry, actually, i mean, make that, make it, rather, or, scratch that"
)
CORRECTION = compile_pattern(rf"(?:[,. ]+{CORRECTION_WORD})+[,. ]+")
NEGATION_PREFIX = compile_pattern(r"[, ]*\b(?:but )?not $")
NOT_AN_EVENT = compile_phrase(
    "^(?:good|great|nice|lovely)",  # "great chat Friday"
    "^(?:i|we|he|she|they) (?:am|is|are) the [a-z]+$",  # "I am the second"
    "^(?:he |she )?works",  # "she works Saturday"
    "you|may [a-z]+ (?:us|me)",  # "see you Friday", "may join us"
    "usually|always|normally|typically|every|often|never",  # a habit
    "can't|cannot|won't|isn't|cancell?ed",  # a refusal
)
WHOLE_MONTH = compile_pattern(rf"in {MONTH}")
# Without a finite verb: "retiring", "workshop for 30". "Next review" is a plan, so it is none.
CIRCUMSTANCE = compile_phrase(rf"^\w+ing|^(?:an? |his |her )?{EVENT_NOUN}")
MESSAGE_LEAD = r"(?<!asked )(?<!asking )(?<!wondered )(?<!see )(?:know|tell \w+|if|whether|that)"
STATEMENT_START = join_forms(
    r"(?:i|we|he|she|they) (?:can|could|will|am|is|are|wants? to)",  # "we can"
    r"(?:the|his|her|their) \w+ (?:is|are|can|could)",  # "the room is"
)
# In "tell him that we can start in May", the date is part of the message.
MESSAGE_CONTENT = compile_phrase(rf"{MESSAGE_LEAD}(?: that)? {STATEMENT_START}")
REPORT_LEAD = r"(?:whether|(?:ask|check|see|out) if|know|(?:tell|remind|warn) (?:him|her|them))"
EVENT_VERB = r"(?:will|starts|ends|opens|closes|expires|renews|goes up)"
# So it is in "remind her rent goes up in July" and "check whether the grant closes in April".
REPORTED_EVENT = compile_phrase(rf"{REPORT_LEAD} (?:(?!to |about )[^ ]+ ){{1,3}}{EVENT_VERB}")
# The date is what the clause is about. The pattern sees the clause with "|" in place of the date.
TOPIC_DATE = compile_pattern(
    r"\b(?:if|whether) \|",  # "ask if | is possible"
    r"\w \| (?:works|suits|is (?:ok|fine|good|gone))\b",  # "tell her | works"
    rf"^(?:cancel|confirm|move|reschedule) \| {EVENT_NOUN}\b",  # "cancel | delivery"
    rf"^ask (?:\w+ )?about (?:his|her|their) (?:\w+ )?{EVENT_NOUN} \|",  # "ask about her trip |"
)
# "Follow up on Friday's call" names a topic, and "raise it on Friday's call" a day.
TOPIC_LEAD = compile_pattern(
    r"\b(?:(?<!it )up|in|back|notes|feedback|update(?: \w+)?|based|comments?"
    r"|thoughts|report|work) $"
)
# "Follow up on the quote I sent | on Monday"
PAST_RELATIVE = compile_phrase(
    r"(?:i|we|he|she|they) (?:\w+ed|sent|met|spoke|had|saw|gave)(?: \w+)? $"
)
OFFSET_DIRECTION = r"(?:(?P<before>before|ahead|earlier|prior)|after|later)"
# "the day before", "two weeks after that"
RELATIVE_OFFSET = compile_phrase(
    rf"(?:the |(?P<count>{COUNT}) )?(?P<unit>day|week|month)s? {OFFSET_DIRECTION}"
    r"(?: that| then)?(?=$| to\b| and\b)"
)
EVENT = compile_phrase(EVENT_NOUN)
RETURN = compile_phrase("back|returns?|until|till")
ON_RETURN = compile_phrase(
    # "when she is back"
    r"(?:when|once|after) (?:(?:he|she|they) )?(?:(?:\w+ )?(?:back|home)|returns?)",
    # "after her trip"
    r"(?:on|after) (?:his |her |their |the )?(?:return|vacation|holiday|trip|leave)",
)
# After another follow-up, these give only the order: "file by Friday, mail the copies after".
SEQUENCE = compile_phrase(r"afterwards?|after(?: that)?$")
BACK_REFERENCE_OFFSETS = [
    (compile_phrase(pattern), day_offset)
    for pattern, day_offset in [
        (ON_RETURN.pattern, 0),
        (r"the night before|before (?:that|then)$|beforehand|(?<!day )before$", -1),
        (r"the next day|after (?:that|then)$|afterwards?|(?<!day )after$", 1),
        (r"then$|that (?:day|week|morning)|on the day|same day|day of$", 0),
    ]
]


def remove_retracted_dates(note: MappedText, today: date) -> MappedText:
    """Turn "Tuesday, no wait, Wednesday" and "Wednesday, not Tuesday" into "Wednesday"."""
    edits = []
    for first, second in pairwise(find_date_mentions(note.text, today)):
        separator = note.text[first.end : second.start]
        if CORRECTION.fullmatch(separator) and separator.strip(", ") != "or":
            edits.append((first.start, second.start, ""))
        elif NEGATION_PREFIX.fullmatch(separator):
            edits.append((first.end, second.end, ""))
    return note.replace_ranges(edits)


def select_due_mention(clause: str, mentions: list[DateMention]) -> DateMention | None:
    """Return the mention that says when to act: a deadline if there is one, else the first."""
    candidates = [mention for mention in mentions if _can_be_due_date(clause, mention)]
    candidates.sort(key=lambda item: (item.is_modifier, PREPOSITION_RANKS.get(item.preposition, 1)))
    return candidates[0] if candidates else None


def _can_be_due_date(clause: str, mention: DateMention) -> bool:
    if mention.is_modifier:
        if mention.preposition == "on":
            return not TOPIC_LEAD.search(clause[: mention.start])
        return mention.preposition in DEADLINE_PREPOSITIONS | {"for", "at", "after"}
    if mention.preposition in DEADLINE_PREPOSITIONS:
        return True
    if TOPIC_DATE.search(f"{clause[: mention.start]}|{clause[mention.end :]}"):
        return False
    if mention.is_vague and mention.preposition == "for":
        return bool(SCHEDULING.search(clause, 0, mention.start))
    if _is_inside_message(clause, mention):
        return False
    return mention.has_future_marker or not _names_source(clause, mention)


def _is_inside_message(clause: str, mention: DateMention) -> bool:
    # The search starts at index 1, because an "if" that opens `clause` is a condition.
    return bool(
        MESSAGE_CONTENT.search(clause, 1, mention.start)
        or REPORTED_EVENT.search(clause, 0, mention.start)
    )


def _names_source(clause: str, mention: DateMention) -> bool:
    """Detect "the notes from Monday" and "the quote I sent on Monday"."""
    is_about_past = mention.preposition == "on" and PAST_RELATIVE.search(clause[: mention.start])
    return mention.preposition in SOURCE_PREPOSITIONS or bool(is_about_past)


def select_event_mention(
    clause: str, mentions: list[DateMention], today: date
) -> DateMention | None:
    """Return the mention that dates an upcoming event, if `clause` describes one."""
    # "Moved from Monday to Friday"
    if MOVE.search(clause):
        mentions = [mention for mention in mentions if mention.preposition == "to"] or mentions
    for mention in mentions:
        if _can_date_event(clause, mention, today) and _is_upcoming(clause, mention):
            return mention
    return None


def _can_date_event(clause: str, mention: DateMention, today: date) -> bool:
    # "It won't be approved until March" does name an event.
    if NOT_AN_EVENT.search(clause) and mention.preposition != "until":
        return False
    if mention.is_vague or mention.is_modifier or mention.value == today:
        return False
    return not _is_background_month(clause, mention)


def _is_upcoming(clause: str, mention: DateMention) -> bool:
    is_planned = mention.preposition in RESCHEDULING_PREPOSITIONS or PLANNING.search(clause)
    return bool(mention.has_future_marker or is_planned or not is_past_tense(clause))


def _is_background_month(clause: str, mention: DateMention) -> bool:
    """Tell the mere fact "retiring in Dec" from the event "the contract renews in December"."""
    is_whole_month = WHOLE_MONTH.fullmatch(clause, mention.start, mention.end)
    return bool(is_whole_month and CIRCUMSTANCE.match(clause) and not has_verb(clause))


def compute_due_date(mention: DateMention) -> date:
    return mention.value + timedelta(days=1 if mention.preposition == "after" else 0)


def resolve_back_reference(action: str, antecedent: ExtractedItem, today: date) -> date | None:
    """Date "call her the day before" or "follow up after that" from the date of `antecedent`."""
    if (event_date := antecedent.due_date) is None:
        return None
    if offset := RELATIVE_OFFSET.search(action.lower()):
        length = get_offset_length(offset)
        return max(today, event_date - length if offset["before"] else event_date + length)
    is_event = antecedent.kind is ExtractionKind.DATE or EVENT.search(antecedent.text)
    if SEQUENCE.search(action) and not is_event:
        return None
    for pattern, day_offset in BACK_REFERENCE_OFFSETS:
        if pattern.search(action):
            return max(today, event_date + timedelta(days=day_offset))
    return None
