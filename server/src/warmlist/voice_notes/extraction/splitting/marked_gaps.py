"""Decides at a comma or a connector, either of which may also continue a list.

"Send the deck | and book a demo" is two clauses, and "send the deck | and pricing" is one.
"""

from warmlist.voice_notes.extraction.analysis.facts import INTEREST, is_phatic
from warmlist.voice_notes.extraction.analysis.syntax import (
    DELIVERABLE_PHRASE,
    is_bare_deliverable,
    is_negated,
)
from warmlist.voice_notes.extraction.analysis.trimming import remove_dates, strip_reporting_prefix
from warmlist.voice_notes.extraction.follow_ups.matching import describe_follow_up
from warmlist.voice_notes.extraction.splitting import (
    clause_endings,
    clause_starts,
    spanning_phrases,
)
from warmlist.voice_notes.extraction.splitting.word_gap import (
    WordGap,
    get_first_phrase,
    has_own_date,
    lacks_object,
    may_be_imperative,
)


def is_marked_boundary(gap: WordGap) -> bool:
    # "if not, | call her"
    if clause_starts.CONDITION_START.fullmatch(gap.clause.rstrip(",")):
        return True
    # "I will | also call", "todo: | call her"
    if clause_endings.OPEN_ENDING.search(gap.clause) or clause_endings.CUE_ONLY.match(gap.clause):
        return False
    # "email him, | if no reply call"
    if clause_starts.CONDITION_START.match(gap.next_clause):
        return True
    # "it went well | and she is keen"
    next_clause = gap.undated_next_clause
    if clause_starts.CLAUSE_START.match(next_clause) or is_negated(next_clause):
        return not spanning_phrases.COMPOUND_SUBJECT.match(f"{gap.clause}|{gap.following_text}")
    # "deck by Thursday, | pricing by Monday"
    next_phrase = get_first_phrase(gap.next_clause)
    if has_own_date(gap.clause, gap.today) and has_own_date(next_phrase, gap.today):
        return not _extends_dated_plan(gap)
    # "send the deck | and book a demo"
    if describe_follow_up(next_clause):
        return _starts_new_action(gap)
    # "met Sam, | runs a bakery"
    return gap.clause.endswith(",") and _starts_new_fact(gap, next_phrase)


def _extends_dated_plan(gap: WordGap) -> bool:
    """Detect "they will hire in May | and build a team in June"."""
    if not _is_at_and(gap) or not _is_third_party_plan(gap.clause):
        return False
    return not describe_follow_up(gap.clause) and bool(describe_follow_up(gap.undated_next_clause))


def _starts_new_action(gap: WordGap) -> bool:
    current_action = describe_follow_up(gap.undated_clause) or ""
    next_clause = gap.undated_next_clause
    # "fix | and resend the invoice"
    if lacks_object(gap.clause):
        return False
    # "call her | and ask about pricing"
    if spanning_phrases.DEPENDENT_ACTION.match(f"{current_action}|{gap.following_text}"):
        return False
    # "send the deck, | quote and pricing"
    if current_action and clause_starts.LISTED_NOUN.match(next_clause):
        return False
    # Only a lone "and" is still in doubt: not a comma, "then" or "and also".
    text_after_and = gap.following_text[len("and ") :]
    if not _is_at_and(gap) or clause_starts.CONNECTOR_START.match(text_after_and):
        return True
    # "they want to hire | and build a team", "no need to call | and explain"
    if _is_third_party_plan(gap.undated_clause) or is_negated(gap.undated_clause):
        return False
    # "send the deck | and schedule a demo", but not "send the deck | and schedule"
    if current_action:
        return not clause_starts.NOUN_OR_VERB.match(next_clause) or may_be_imperative(next_clause)
    return bool(clause_starts.PROBABLE_IMPERATIVE.match(next_clause))


def _starts_new_fact(gap: WordGap, next_phrase: str) -> bool:
    # "met Sam, | tall guy"
    if is_phatic(gap.clause.removesuffix(",")):
        return True
    # "new job, | 2 kids"
    if clause_starts.TOPIC_FRAGMENT.match(next_phrase) and not is_bare_deliverable(next_phrase):
        return True
    # "new job, | golf on weekends", but not "loves tennis, | golf"
    if INTEREST.search(next_phrase):
        return not INTEREST.search(gap.clause)
    return _is_separated_by_date(gap, next_phrase)


def _is_separated_by_date(gap: WordGap, next_phrase: str) -> bool:
    undated_phrase = remove_dates(next_phrase, gap.today)
    # "call him, | Friday", "call him, | ideally at 3pm"
    if not undated_phrase or clause_starts.QUALIFIER_START.match(next_phrase):
        return False
    # "call him Friday, | nice guy"
    if has_own_date(gap.clause, gap.today):
        return True
    # "send the deck, | closing Friday", but not "send the deck, | pricing by Friday"
    is_list = DELIVERABLE_PHRASE.match(undated_phrase) or clause_starts.LIST_TAIL.match(
        gap.next_clause
    )
    is_object_list = is_list and describe_follow_up(gap.undated_clause)
    return has_own_date(next_phrase, gap.today) and not is_object_list


def _is_at_and(gap: WordGap) -> bool:
    return gap.following_text.lower().startswith("and ")


def _is_third_party_plan(clause: str) -> bool:
    return bool(clause_endings.THIRD_PARTY_PLAN.match(strip_reporting_prefix(clause)))
