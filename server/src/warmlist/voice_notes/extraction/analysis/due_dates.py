"""Chooses the date that says when to act: Friday in "send the notes from Monday by Friday"."""

from datetime import date, timedelta

from warmlist.voice_notes.extraction.lexicon.vocabulary import EVENT_NOUN
from warmlist.voice_notes.patterns import compile_pattern, compile_phrase, join_forms
from warmlist.voice_notes.spoken_dates.rule import DateMention

DEADLINE_PREPOSITIONS = {"by", "before", "no later than", "on or before", "ahead of"}
# Among a clause's dates the lowest rank wins, and 1 is the default: "call Monday before Friday".
PREPOSITION_RANKS = {"by": 0, "no later than": 0, "before": 2, "ahead of": 2, "for": 3, "to": 3}
SOURCE_PREPOSITIONS = {"from", "since", "about", "re"}
# "Book her in for March" has a date, and "send the invoice for March" has none.
SCHEDULING = compile_phrase("(?:re)?(?:schedule|book)|set up|arrange|pencil|plan|aim|diary|remind")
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


def select_due_mention(clause: str, mentions: list[DateMention]) -> DateMention | None:
    """Return the mention that says when to act: a deadline if there is one, else the first."""
    candidates = [mention for mention in mentions if _can_be_due_date(clause, mention)]
    candidates.sort(key=lambda item: (item.is_modifier, PREPOSITION_RANKS.get(item.preposition, 1)))
    return candidates[0] if candidates else None


def compute_due_date(mention: DateMention) -> date:
    return mention.value + timedelta(days=1 if mention.preposition == "after" else 0)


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
