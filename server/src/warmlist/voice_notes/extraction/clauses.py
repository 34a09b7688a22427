"""Splits a note into clauses, with or without the help of punctuation."""

import re
from dataclasses import dataclass
from datetime import date
from itertools import accumulate, pairwise

from warmlist.voice_notes.extraction import boundaries
from warmlist.voice_notes.extraction.facts import INTEREST, is_phatic
from warmlist.voice_notes.extraction.follow_ups import describe_follow_up, is_negated
from warmlist.voice_notes.extraction.mapped_text import MappedText
from warmlist.voice_notes.extraction.phrasing import (
    LEADING_FILLER,
    remove_mentions,
    strip_filler,
    strip_reporting_prefix,
)
from warmlist.voice_notes.extraction.protocol import Span
from warmlist.voice_notes.spoken_dates.grammar import find_date_mentions

SENTENCE = re.compile(r"(?:[^.!?;()]|[.!?;](?! |$))+")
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


def split_clauses(note: MappedText, today: date) -> list[Clause]:
    return [
        clause
        for sentence in SENTENCE.finditer(note.text)
        for clause in _split_sentence(note, list(WORD.finditer(note.text, *sentence.span())), today)
    ]


def _split_sentence(note: MappedText, matches: list[re.Match[str]], today: date) -> list[Clause]:
    words = [match.group() for match in matches]
    indexes_inside_dates = _find_word_indexes_inside_dates(words, today)
    starts = [0]
    for index in range(1, len(words)):
        before = " ".join(words[starts[-1] : index])
        after = " ".join(words[index : index + LOOKAHEAD_WORD_COUNT])[:MAX_CLAUSE_LENGTH]
        is_full = index - starts[-1] >= MAX_CLAUSE_WORD_COUNT or len(before) >= MAX_CLAUSE_LENGTH
        if is_full or (index not in indexes_inside_dates and _is_boundary(before, after, today)):
            starts.append(index)
            if omitted := boundaries.OMITTED_SUBJECT.match(f"{strip_filler(before)}|{after}"):
                words[index] = omitted["plural"] or omitted["singular"]
    return [
        Clause(
            text, note.get_source_span(matches[start].start(), matches[end - 1].end()), start == 0
        )
        for start, end in pairwise([*starts, len(words)])
        if (text := strip_filler(" ".join(words[start:end])))
    ]


def _find_word_indexes_inside_dates(words: list[str], today: date) -> set[int]:
    mentions = find_date_mentions(" ".join(words), today)
    offsets = {offset for item in mentions for offset in range(item.start + 1, item.end)}
    word_offsets = accumulate(len(word) + 1 for word in words[:-1])
    return {index for index, offset in enumerate(word_offsets, start=1) if offset in offsets}


def _is_boundary(before: str, after: str, today: date) -> bool:
    left = LEADING_FILLER.sub("", before)
    if not left or boundaries.INSIDE_OPENER.search(f"{before}|{after}"):
        return False
    is_marked = before.endswith((",", ":")) or boundaries.CONNECTOR_START.match(after)
    decide_boundary = _is_marked_boundary if is_marked else _is_unmarked_boundary
    # A date that opens a clause belongs to it: "on Friday I need to call".
    return decide_boundary(left, after, today) and bool(_remove_dates(left, today))


def _is_marked_boundary(left: str, after: str, today: date) -> bool:
    """Decide at a comma or a connector, either of which may also continue a list."""
    if boundaries.OPEN_ENDING.search(left) or boundaries.CUE_ONLY.match(left):
        return False
    right = LEADING_FILLER.sub("", after)
    undated_right = _remove_dates(right, today)
    if boundaries.CLAUSE_START.match(undated_right) or is_negated(undated_right):
        return not boundaries.COMPOUND_SUBJECT.match(f"{left}|{after}")
    if describe_follow_up(undated_right):
        if describe_follow_up(left) and _has_date_on_both_sides(left, right, today):
            return True
        return _starts_new_action(_remove_dates(left, today), after, undated_right)
    fragment = right.split(",")[0]
    if left.endswith(",") and all(_is_dated_statement(text, today) for text in (left, fragment)):
        return True
    is_own_topic = INTEREST.search(fragment) or boundaries.TOPIC_FRAGMENT.match(fragment)
    is_list = INTEREST.search(left) and not boundaries.TOPIC_FRAGMENT.match(fragment)
    return left.endswith(",") and bool(is_phatic(left[:-1]) or (is_own_topic and not is_list))


def _starts_new_action(left: str, after: str, right: str) -> bool:
    # "Fix and resend", "Prep: pull the statements"
    is_bare_verb = " " not in left and describe_follow_up(left.rstrip(",:"))
    if is_bare_verb and not left.endswith(","):
        return False
    if boundaries.DEPENDENT_ACTION.match(f"{describe_follow_up(left) or ''}|{after}"):
        return False
    if not after.lower().startswith("and ") or boundaries.CONNECTOR_START.match(after[4:]):
        return True
    if boundaries.THIRD_PARTY_PLAN.match(strip_reporting_prefix(left)) or is_negated(left):
        return False
    is_certain_verb = describe_follow_up(left) and not boundaries.NOUN_OR_VERB.match(right)
    return bool(is_certain_verb or boundaries.IMPERATIVE_START.match(right))


def _is_unmarked_boundary(left: str, after: str, today: date) -> bool:
    """Decide in run-on speech, where only the words on both sides tell."""
    if boundaries.CONDITION_START.match(after):
        return _is_complete(left, today) or _ends_with_date(left, after, today)
    if boundaries.OPEN_ENDING.search(left):
        return False
    if boundaries.PRONOUN_START.match(after):
        return not (
            boundaries.EMBEDDING_ENDING.search(left)
            or boundaries.REDUCED_RELATIVE.search(f"{left}|{_remove_dates(after, today)}")
            or boundaries.CUE_ONLY.match(_remove_dates(left, today))
        )
    if boundaries.CERTAIN_START.match(after):
        return not boundaries.IMPERATIVE_BLOCKER.search(left)
    if boundaries.PARTICIPLE_AFTER_OBJECT.search(f"{left}|{after}"):
        return False
    if boundaries.IMPERATIVE_START.match(after):
        is_noun_or_infinitive = boundaries.IMPERATIVE_BLOCKER.search(left)
        return not is_noun_or_infinitive and _is_complete(left, today)
    if boundaries.CLAUSE_START.match(after):
        return not boundaries.OBJECT_EXPECTED.search(left) and _is_complete(left, today)
    return _ends_with_date(left, after, today) and _starts_dated_clause(left, after, today)


def _ends_with_date(left: str, after: str, today: date) -> bool:
    mentions = find_date_mentions(f"{left} {after}", today)
    return any(mention.end == len(left) and not mention.is_modifier for mention in mentions)


def _starts_dated_clause(left: str, after: str, today: date) -> bool:
    """Detect "deck to Abby by Thursday | pricing to her boss by Monday"."""
    if boundaries.CONTINUATION.match(after):
        return False
    return bool(describe_follow_up(after)) or _has_date_on_both_sides(left, after, today)


def _has_date_on_both_sides(left: str, right: str, today: date) -> bool:
    mentions = find_date_mentions(right, today)
    return bool(mentions) and mentions[0].start > 0 and _is_dated_statement(left, today)


def _is_complete(left: str, today: date) -> bool:
    """Return whether the innermost clause of `left` already has its verb."""
    *outer_clauses, inner_clause = boundaries.EMBEDDING_WORD.split(left)
    if boundaries.HAS_VERB.search(inner_clause):
        return True
    if outer_clauses:
        return False
    undated_left = _remove_dates(left, today)
    if boundaries.CUE_ONLY.match(undated_left):
        return False
    has_date = undated_left != left
    return has_date or is_phatic(left) or bool(describe_follow_up(left) or INTEREST.search(left))


def _is_dated_statement(text: str, today: date) -> bool:
    mentions = find_date_mentions(text, today)
    return bool(mentions and remove_mentions(text, mentions))


def _remove_dates(text: str, today: date) -> str:
    return remove_mentions(text, find_date_mentions(text, today))
