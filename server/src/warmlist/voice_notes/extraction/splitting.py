"""Decides whether a new clause starts between two words.

In the examples, "|" marks the gap. `left` is the clause so far, `after` the text after the gap,
and `right` that text without its leading filler.
"""

from dataclasses import dataclass
from datetime import date

from warmlist.voice_notes.extraction import clause_endings, clause_starts, spanning_phrases
from warmlist.voice_notes.extraction.due_dates import RELATIVE_OFFSET, select_due_mention
from warmlist.voice_notes.extraction.ellipsis import DELIVERABLE_PHRASE
from warmlist.voice_notes.extraction.facts import INTEREST, has_verb, is_past_tense, is_phatic
from warmlist.voice_notes.extraction.follow_ups import describe_follow_up, is_negated
from warmlist.voice_notes.extraction.phrasing import (
    LEADING_FILLER,
    remove_mentions,
    strip_reporting_prefix,
)
from warmlist.voice_notes.spoken_dates.grammar import find_date_mentions
from warmlist.voice_notes.spoken_dates.rule import DateMention

# A phrase of this many words stands as a clause even without a verb: "roof leaking badly".
MIN_FRAGMENT_WORD_COUNT = 2


@dataclass(frozen=True)
class WordGap:
    """The gap between two words. `before` goes back to the start of the current clause."""

    before: str
    after: str
    follows_date: bool
    # The date that `after` starts with.
    next_mention: DateMention | None


def is_boundary(gap: WordGap, today: date) -> bool:
    left = LEADING_FILLER.sub("", gap.before)
    if not left or spanning_phrases.INSIDE_OPENER.search(f"{gap.before}|{gap.after}"):
        return False
    if gap.before.endswith((",", ":")) or clause_starts.CONNECTOR_START.match(gap.after):
        is_clause_end = _is_marked_boundary(left, gap.after, today)
    else:
        is_clause_end = _is_unmarked_boundary(left, gap, today)
    # A date that opens a clause belongs to it: "on Friday I need to call".
    return is_clause_end and bool(_remove_dates(left, today))


def _is_marked_boundary(left: str, after: str, today: date) -> bool:
    """Decide at a comma or a connector, either of which may also continue a list."""
    if clause_starts.CONDITION_START.fullmatch(left.rstrip(",")):
        return True
    if clause_endings.OPEN_ENDING.search(left) or clause_endings.CUE_ONLY.match(left):
        return False
    right = LEADING_FILLER.sub("", after)
    undated_right = _remove_dates(right, today)
    if clause_starts.CONDITION_START.match(right):
        return True
    if clause_starts.CLAUSE_START.match(undated_right) or is_negated(undated_right):
        return not spanning_phrases.COMPOUND_SUBJECT.match(f"{left}|{after}")
    # "deck by Thursday, | pricing by Monday"
    if _is_dated(left, today) and _is_dated(_get_first_phrase(right), today):
        return not _extends_dated_plan(left, after, undated_right)
    if describe_follow_up(undated_right):
        return _starts_new_action(left, after, undated_right, today)
    return left.endswith(",") and _starts_fact_after_comma(left, right, today)


def _extends_dated_plan(left: str, after: str, right: str) -> bool:
    """Detect "they will hire in May | and build a team in June"."""
    is_plan = _continues_third_party_plan(left, after) and not describe_follow_up(left)
    return is_plan and bool(describe_follow_up(right))


def _starts_fact_after_comma(left: str, right: str, today: date) -> bool:
    """Detect "met Sam, | runs a bakery" and "two kids, | loves golf"."""
    fragment = _get_first_phrase(right)
    is_thing = DELIVERABLE_PHRASE.match(fragment) and not has_verb(fragment)
    if (clause_starts.TOPIC_FRAGMENT.match(fragment) and not is_thing) or is_phatic(left[:-1]):
        return True
    if INTEREST.search(fragment):
        return not INTEREST.search(left)
    return not _continues_clause(left, fragment, right, today)


def _continues_clause(left: str, fragment: str, right: str, today: date) -> bool:
    """After a comma: "send the deck, | pricing by Friday", but not "..., | closing Friday"."""
    undated_fragment = _remove_dates(fragment, today)
    if not undated_fragment or clause_starts.QUALIFIER_START.match(fragment):
        return True
    if not describe_follow_up(_remove_dates(left, today)):
        return not _is_dated(left, today) and not _is_dated(fragment, today)
    is_list = DELIVERABLE_PHRASE.match(undated_fragment) or clause_starts.LIST_TAIL.match(right)
    return not _is_dated(left, today) and bool(is_list or not _is_dated(fragment, today))


def _starts_new_action(dated_left: str, after: str, right: str, today: date) -> bool:
    """Tell "send the deck | and book a demo" from "send the deck | and quote"."""
    left = _remove_dates(dated_left, today)
    left_action = describe_follow_up(left)
    if _lacks_object(dated_left):
        return False
    if spanning_phrases.DEPENDENT_ACTION.match(f"{left_action or ''}|{after}"):
        return False
    if left_action and clause_starts.LISTED_NOUN.match(right):
        return False
    if not after.lower().startswith("and ") or clause_starts.CONNECTOR_START.match(after[4:]):
        return True
    if _continues_third_party_plan(left, after) or is_negated(left):
        return False
    if left_action:
        return not clause_starts.NOUN_OR_VERB.match(right) or _may_be_imperative(right)
    return bool(clause_starts.IMPERATIVE_START.match(right))


def _lacks_object(left: str) -> bool:
    """Detect a lone verb that shares the next one's object: "fix | and resend the invoice"."""
    is_lone_verb = (
        " " not in left and not left.endswith(",") and describe_follow_up(left.rstrip(":"))
    )
    return bool(is_lone_verb and not clause_endings.SELF_CONTAINED.match(left))


def _continues_third_party_plan(left: str, after: str) -> bool:
    is_plan = clause_endings.THIRD_PARTY_PLAN.match(strip_reporting_prefix(left))
    return bool(is_plan) and after.lower().startswith("and ")


def _is_unmarked_boundary(left: str, gap: WordGap, today: date) -> bool:
    """Decide in run-on speech, where only the words on both sides tell."""
    after = gap.after
    if clause_starts.CONDITION_START.match(after):
        return gap.follows_date or _is_complete(left, today)
    if clause_starts.CONDITION_START.fullmatch(left):
        return bool(describe_follow_up(after))
    if clause_endings.OPEN_ENDING.search(left):
        return False
    if clause_starts.PRONOUN_START.match(after):
        return not _embeds_next_clause(left, after, today)
    if gap.next_mention and _starts_with_leading_date(left, after, gap.next_mention, today):
        return True
    if gap.follows_date and _starts_clause_after_date(left, after, today):
        return True
    return _starts_clause_without_pronoun(left, after, today)


def _embeds_next_clause(left: str, after: str, today: date) -> bool:
    """Detect "tell her | I am late", "the deck | we discussed" and "remind me | I owe her"."""
    return bool(
        clause_endings.EMBEDDING_ENDING.search(left)
        or spanning_phrases.REDUCED_RELATIVE.search(f"{left}|{_remove_dates(after, today)}")
        or clause_endings.CUE_ONLY.match(_remove_dates(left, today))
    )


def _starts_clause_without_pronoun(left: str, after: str, today: date) -> bool:
    """Detect "went well | remind me to call" and "we met | their budget is approved"."""
    if clause_starts.CERTAIN_START.match(after):
        return not clause_endings.IMPERATIVE_BLOCKER.search(left)
    if spanning_phrases.PARTICIPLE_AFTER_OBJECT.search(f"{left}|{after}"):
        return False
    if _may_be_imperative(after):
        return _starts_imperative(left, after, today)
    if clause_starts.CLAUSE_START.match(after):
        return not clause_endings.OBJECT_EXPECTED.search(left) and _is_complete(left, today)
    return False


def _may_be_imperative(text: str) -> bool:
    patterns = (
        clause_starts.IMPERATIVE_START,
        clause_starts.BARE_IMPERATIVE_START,
        clause_starts.CERTAIN_IMPERATIVE,
    )
    return any(pattern.match(text) for pattern in patterns)


def _starts_imperative(left: str, after: str, today: date) -> bool:
    """Tell the verb in "send deck | call Friday" from the noun in "book discovery call Friday"."""
    if clause_endings.IMPERATIVE_BLOCKER.search(left) or _lacks_object(left):
        return False
    inner_clause = _remove_dates(clause_endings.EMBEDDING_WORD.split(left)[-1], today)
    is_fragment = len(inner_clause.split()) >= MIN_FRAGMENT_WORD_COUNT
    if clause_endings.CUE_ONLY.match(inner_clause) or not (
        is_fragment or _is_complete(left, today)
    ):
        return False
    if clause_starts.CERTAIN_IMPERATIVE.match(after):
        return True
    if spanning_phrases.COMPOUND_NOUN.search(f"{left}|{after}") or not describe_follow_up(after):
        return False
    return bool(
        clause_endings.CLOSED_OBJECT.search(left) or not clause_endings.NOUN_EXPECTED.search(left)
    )


def _starts_with_leading_date(left: str, after: str, mention: DateMention, today: date) -> bool:
    """Detect "Monday send the deck | Tuesday call him" and "went well | tomorrow I must call"."""
    instruction = _get_first_phrase(after[mention.end - mention.start :].strip())
    if mention.preposition not in ("", "on") or not describe_follow_up(instruction):
        return False
    is_report = (is_phatic(left) or is_past_tense(left)) and not describe_follow_up(left)
    is_left_closed = _is_dated(left, today) or (is_report and mention.has_future_marker)
    return is_left_closed and not _is_dated(instruction, today)


def _starts_clause_after_date(left: str, after: str, today: date) -> bool:
    """Detect "deck to Abby by Thursday | pricing to her boss by Monday"."""
    undated_left = _remove_dates(left, today)
    if clause_endings.CUE_ONLY.match(undated_left) or spanning_phrases.DATED_NOUN.match(
        f"{undated_left}|{after}"
    ):
        return False
    if clause_starts.TIME_CLAUSE_START.match(after):
        return bool(describe_follow_up(undated_left))
    if clause_starts.CONTINUATION.match(after):
        return bool(clause_starts.REQUEST_START.match(after) and describe_follow_up(after))
    fragment = _get_first_phrase(after)
    return bool(describe_follow_up(after) or RELATIVE_OFFSET.search(fragment)) or _is_dated(
        fragment, today
    )


def _is_complete(left: str, today: date) -> bool:
    """Return whether the innermost clause of `left` already has its verb."""
    *outer_clauses, inner_clause = clause_endings.EMBEDDING_WORD.split(left)
    if has_verb(inner_clause):
        return True
    if outer_clauses:
        return False
    undated_left = _remove_dates(left, today)
    if clause_endings.CUE_ONLY.match(undated_left):
        return False
    has_date = undated_left != left
    return has_date or is_phatic(left) or bool(describe_follow_up(left) or INTEREST.search(left))


def _is_dated(text: str, today: date) -> bool:
    """Return whether `text` has a date of its own, and says something besides."""
    mentions = find_date_mentions(text, today)
    mention = select_due_mention(text, mentions)
    return bool(mention and not mention.is_modifier and remove_mentions(text, mentions))


def _get_first_phrase(text: str) -> str:
    return clause_starts.NEXT_PHRASE.split(text, maxsplit=1)[0]


def _remove_dates(text: str, today: date) -> str:
    return remove_mentions(text, find_date_mentions(text, today))
