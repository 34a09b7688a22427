"""Splits a note into sentences, and asks at each gap between two words whether a clause starts.

"Good call. Send deck tomorrow she likes jazz" has two sentences and three clauses.
"""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date
from itertools import accumulate, pairwise

from warmlist.voice_notes.extraction.analysis.trimming import strip_filler
from warmlist.voice_notes.extraction.mapped_text import MappedText
from warmlist.voice_notes.extraction.normalization.marks import BULLET, DASH
from warmlist.voice_notes.extraction.protocol import Span
from warmlist.voice_notes.extraction.splitting import spanning_phrases
from warmlist.voice_notes.extraction.splitting.marked_gaps import is_marked_boundary
from warmlist.voice_notes.extraction.splitting.run_on_gaps import is_run_on_boundary
from warmlist.voice_notes.extraction.splitting.word_gap import WordGap
from warmlist.voice_notes.spoken_dates.grammar import find_date_mentions
from warmlist.voice_notes.spoken_dates.rule import DateMention

SENTENCE = re.compile(
    rf"(?P<opening>[{BULLET}{DASH}]?)(?P<text>(?:[^.!?;{BULLET}{DASH}]|[.!?;](?! |$))+)"
)
ASIDE = re.compile(r"\([^()]{1,60}\)")
# The three limits bound the text that any pattern sees, which keeps extraction linear in the note.
WORD = re.compile(r"\S{1,100}")
LOOKAHEAD_WORD_COUNT = 16
MAX_CLAUSE_WORD_COUNT = 40
MAX_CLAUSE_LENGTH = 300


@dataclass(frozen=True)
class Clause:
    text: str
    span: Span
    is_sentence_start: bool
    # BULLET or DASH if the clause opens its sentence after one.
    opening_mark: str
    # A colon or DASH if the clause closes its sentence with one.
    closing_mark: str
    # Whether "then" joins the clause to the one before it. `text` does not include the word.
    follows_then: bool


def split_clauses(note: MappedText, today: date) -> list[Clause]:
    return [
        clause
        for sentence in SENTENCE.finditer(note.text)
        for clause in _split_sentence(note, sentence, today)
    ]


def _split_sentence(note: MappedText, sentence: re.Match[str], today: date) -> Iterator[Clause]:
    matches = list(WORD.finditer(note.text, *sentence.span("text")))
    words = [match.group() for match in matches]
    starts = _find_clause_starts(words, today) if words else []
    previous_text = ""
    for start, end in pairwise([*starts, len(words)]):
        text = strip_filler(_restore_subject(" ".join(words[start:end]), previous_text))
        previous_text = text
        if text:
            yield Clause(
                text=text,
                span=note.get_source_span(matches[start].start(), matches[end - 1].end()),
                is_sentence_start=start == 0,
                opening_mark=sentence["opening"] if start == 0 else "",
                closing_mark=_get_closing_mark(sentence) if end == len(words) else "",
                follows_then=start > 0 and words[start].lower() == "then",
            )


def _get_closing_mark(sentence: re.Match[str]) -> str:
    if sentence["text"].rstrip().endswith(":"):
        return ":"
    return DASH if sentence.string.startswith(DASH, sentence.end()) else ""


def _restore_subject(text: str, previous_text: str) -> str:
    """Replace the "and" of `text` with the subject that it shares with `previous_text`."""
    pair = f"{previous_text}|{text}"
    predicate = text.partition(" ")[2]
    if omitted := spanning_phrases.OMITTED_SUBJECT.match(pair):
        return f"{omitted['plural'] or omitted['singular']} {predicate}"
    if omitted := spanning_phrases.OMITTED_FUTURE.match(pair):
        return f"{omitted['lead']} {predicate}"
    return text


def _find_clause_starts(words: list[str], today: date) -> list[int]:
    """Return the index in `words` of each clause's first word."""
    mentions = find_date_mentions(" ".join(words), today)
    unbreakable_offsets = _find_unbreakable_offsets(" ".join(words), mentions)
    mention_by_start = {mention.start: mention for mention in mentions}
    offsets_after_dates = {mention.end + 1 for mention in mentions if not mention.is_modifier}
    starts = [0]
    for index, offset in enumerate(accumulate(len(word) + 1 for word in words[:-1]), start=1):
        gap = WordGap(
            preceding_text=" ".join(words[starts[-1] : index]),
            following_text=" ".join(words[index : index + LOOKAHEAD_WORD_COUNT])[
                :MAX_CLAUSE_LENGTH
            ],
            follows_date=offset in offsets_after_dates,
            next_mention=mention_by_start.get(offset),
            today=today,
        )
        is_full = (
            index - starts[-1] >= MAX_CLAUSE_WORD_COUNT
            or len(gap.preceding_text) >= MAX_CLAUSE_LENGTH
        )
        if is_full or (offset not in unbreakable_offsets and _is_boundary(gap)):
            starts.append(index)
    return starts


def _find_unbreakable_offsets(sentence: str, mentions: list[DateMention]) -> set[int]:
    """Return the offsets inside a date or a short aside, at which no clause starts."""
    ranges = [(mention.start, mention.end) for mention in mentions]
    ranges += [aside.span() for aside in ASIDE.finditer(sentence)]
    return {offset for start, end in ranges for offset in range(start + 1, end)}


def _is_boundary(gap: WordGap) -> bool:
    if not gap.clause:
        return False
    if spanning_phrases.INSIDE_OPENER.search(f"{gap.preceding_text}|{gap.following_text}"):
        return False
    is_clause_end = is_marked_boundary(gap) if gap.is_marked else is_run_on_boundary(gap)
    # A date that opens a clause belongs to it: "on Friday | I need to call".
    return is_clause_end and bool(gap.undated_clause)
