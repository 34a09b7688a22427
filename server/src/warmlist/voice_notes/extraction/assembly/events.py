"""Finds the upcoming event in a fact: "the launch is on March 3" gives "launch", with its date."""

import re
from datetime import date

from warmlist.voice_notes.extraction.analysis.back_references import RELATIVE_OFFSET
from warmlist.voice_notes.extraction.analysis.syntax import has_verb, is_negated, is_past_tense
from warmlist.voice_notes.extraction.analysis.trimming import remove_mentions
from warmlist.voice_notes.extraction.assembly.state import NoteState
from warmlist.voice_notes.extraction.lexicon.vocabulary import EVENT_NOUN
from warmlist.voice_notes.extraction.parsing.parser import ParsedClause
from warmlist.voice_notes.extraction.protocol import ExtractedItem, ExtractionKind
from warmlist.voice_notes.patterns import compile_pattern, compile_phrase
from warmlist.voice_notes.spoken_dates.rule import DateMention
from warmlist.voice_notes.spoken_dates.vocabulary import MONTH

# These prepositions change the meaning of the date, so the phrase stays in the item's text.
RANGE_PREPOSITIONS = {"until", "till", "through", "from", "to", "for", "after"}
# "They moved it to Friday" is past tense about a future day.
RESCHEDULING_PREPOSITIONS = {"for", "to", "until", "till"}
PLANNING = compile_phrase(
    "invited|expected|planned|booked|scheduled|arranged|agreed on|settled on|pencill?ed"
)
MOVE = compile_phrase("(?:mov|reschedul|chang|push|switch|bump)(?:e|ed|ing)?")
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
# "She will retire" needs its subject, and "she is also a judge" does not.
NO_MODAL = r"(?!(?:and|was|will|would|should|must|might|may|can|could)\b)"
COPULA = r"(?:is|are) (?:also |an? )?"
# What is left of "the launch is set" once its date is removed.
DANGLING_VERB = compile_pattern(r"(?: (?:is|are|will be|is set|is scheduled|is happening|falls))+$")
EVENT_LEAD = compile_pattern(r"^(?:her|his|it is|there is(?: an?)?|(?:has|have)(?: got)? an?) ")


def find_event(state: NoteState, clause: ParsedClause) -> ExtractedItem | None:
    text = clause.text
    if is_negated(text):
        return None
    event_date = None
    if mention := _select_event_mention(text, clause.mentions, state.today):
        event_date = mention.value
        if not any(other.preposition in RANGE_PREPOSITIONS for other in clause.mentions):
            text = remove_mentions(text, [mention])
    elif RELATIVE_OFFSET.search(text) and not is_past_tense(text):
        # "The board meets a week later"
        event_date = state.infer_date(text)
    if event_date is None:
        return None
    text = _format_event_text(text, state.contact_name)
    return ExtractedItem(ExtractionKind.DATE, text, clause.source.span, event_date)


def _select_event_mention(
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


def _format_event_text(clause: str, contact_name: str) -> str:
    event = EVENT_LEAD.sub("", _strip_subject(clause, contact_name))
    return DANGLING_VERB.sub("", event)


def _strip_subject(clause: str, contact_name: str) -> str:
    """Drop the subject where the contact's page makes it obvious: "she is into jazz"."""
    names = [re.escape(name) for name in (contact_name, *contact_name.split()[:1]) if name]
    subject = "|".join(
        ["he", "she", "they(?= are)", "(?:i|we)(?= (?:met|talked|discussed))", *names]
    )
    pattern = rf"^(?:(?:{subject}) {NO_MODAL}(?:also )?(?:{COPULA})?|(?:their|the) )"
    return compile_pattern(pattern).sub("", clause).replace("has got ", "has ", 1)
