"""Decides at a gap without a comma or a connector, where only the words on both sides tell.

"Send deck | call Friday" is two clauses, and "book discovery | call Friday" is one.
"""

from warmlist.voice_notes.extraction.analysis.back_references import RELATIVE_OFFSET
from warmlist.voice_notes.extraction.analysis.facts import INTEREST, is_phatic
from warmlist.voice_notes.extraction.analysis.syntax import has_verb, is_past_tense
from warmlist.voice_notes.extraction.analysis.trimming import remove_dates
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

# A phrase of this many words stands as a clause even without a verb: "roof leaking badly".
MIN_FRAGMENT_WORD_COUNT = 2


def is_run_on_boundary(gap: WordGap) -> bool:
    # "call her Friday | if no reply email"
    if clause_starts.CONDITION_START.match(gap.following_text):
        return gap.follows_date or _is_clause_complete(gap)
    # "if no reply | call her"
    if clause_starts.CONDITION_START.fullmatch(gap.clause):
        return bool(describe_follow_up(gap.following_text))
    # "I need to | call her"
    if clause_endings.OPEN_ENDING.search(gap.clause):
        return False
    # "send the deck | she is keen"
    if clause_starts.PRONOUN_START.match(gap.following_text):
        return not _embeds_next_clause(gap)
    return (
        _starts_clause_with_date(gap)
        or _starts_clause_after_date(gap)
        or _starts_clause_with_verb_or_noun(gap)
    )


def _embeds_next_clause(gap: WordGap) -> bool:
    """Detect "tell her | I am late", "the deck | we discussed" and "remind me | I owe her"."""
    undated_text = remove_dates(gap.following_text, gap.today)
    return bool(
        clause_endings.EMBEDDING_ENDING.search(gap.clause)
        or spanning_phrases.REDUCED_RELATIVE.search(f"{gap.clause}|{undated_text}")
        or clause_endings.CUE_ONLY.match(gap.undated_clause)
    )


def _starts_clause_with_date(gap: WordGap) -> bool:
    """Detect "Monday send the deck | Tuesday call him" and "went well | tomorrow I must call"."""
    mention = gap.next_mention
    if mention is None or mention.preposition not in ("", "on"):
        return False
    instruction = get_first_phrase(gap.following_text[mention.end - mention.start :].strip())
    if not describe_follow_up(instruction) or has_own_date(instruction, gap.today):
        return False
    if has_own_date(gap.clause, gap.today):
        return True
    is_report = is_phatic(gap.clause) or is_past_tense(gap.clause)
    return is_report and mention.has_future_marker and not describe_follow_up(gap.clause)


def _starts_clause_after_date(gap: WordGap) -> bool:
    text = gap.following_text
    # "remind me Friday | to call"
    if not gap.follows_date or clause_endings.CUE_ONLY.match(gap.undated_clause):
        return False
    # "confirm Friday | call"
    if spanning_phrases.DATED_NOUN.match(f"{gap.undated_clause}|{text}"):
        return False
    # "send the lease Friday | once she signs"
    if clause_starts.TIME_CLAUSE_START.match(text):
        return bool(describe_follow_up(gap.undated_clause))
    # "call Friday | needs a quote", but not "call Friday | about pricing"
    if clause_starts.CONTINUATION.match(text):
        return bool(clause_starts.REQUEST_START.match(text) and describe_follow_up(text))
    # "deck to Abby by Thursday | pricing to her boss by Monday"
    next_phrase = get_first_phrase(text)
    is_dated = has_own_date(next_phrase, gap.today) or RELATIVE_OFFSET.search(next_phrase)
    return bool(is_dated or describe_follow_up(text))


def _starts_clause_with_verb_or_noun(gap: WordGap) -> bool:
    # "went well | remind me to call"
    if clause_starts.UNAMBIGUOUS_OPENING.match(gap.following_text):
        return not clause_endings.IMPERATIVE_BLOCKER.search(gap.clause)
    # "get their accounts | set up"
    if spanning_phrases.PARTICIPLE_AFTER_OBJECT.search(f"{gap.clause}|{gap.following_text}"):
        return False
    # "send deck | call Friday"
    if may_be_imperative(gap.following_text):
        return _may_precede_imperative(gap) and _is_next_word_verb(gap)
    # "we met | their budget is approved"
    if clause_starts.CLAUSE_START.match(gap.following_text):
        return not clause_endings.OBJECT_EXPECTED.search(gap.clause) and _is_clause_complete(gap)
    return False


def _may_precede_imperative(gap: WordGap) -> bool:
    """Accept "roof leaking | call him", but not "they want to | call" or "todo | call"."""
    if clause_endings.IMPERATIVE_BLOCKER.search(gap.clause) or lacks_object(gap.clause):
        return False
    inner_clause = remove_dates(clause_endings.EMBEDDING_WORD.split(gap.clause)[-1], gap.today)
    if clause_endings.CUE_ONLY.match(inner_clause):
        return False
    return len(inner_clause.split()) >= MIN_FRAGMENT_WORD_COUNT or _is_clause_complete(gap)


def _is_next_word_verb(gap: WordGap) -> bool:
    """Tell the verb in "send deck | call Friday" from the noun in "book discovery | call"."""
    if clause_starts.UNAMBIGUOUS_IMPERATIVE.match(gap.following_text):
        return True
    if spanning_phrases.COMPOUND_NOUN.search(f"{gap.clause}|{gap.following_text}"):
        return False
    if not describe_follow_up(gap.following_text):
        return False
    is_object_closed = clause_endings.CLOSED_OBJECT.search(gap.clause)
    return bool(is_object_closed or not clause_endings.NOUN_EXPECTED.search(gap.clause))


def _is_clause_complete(gap: WordGap) -> bool:
    """Accept "ask whether she signed" and "deck Friday", but not "ask whether the board"."""
    *outer_clauses, inner_clause = clause_endings.EMBEDDING_WORD.split(gap.clause)
    if has_verb(inner_clause):
        return True
    if outer_clauses or clause_endings.CUE_ONLY.match(gap.undated_clause):
        return False
    has_date = gap.undated_clause != gap.clause
    is_fact = is_phatic(gap.clause) or INTEREST.search(gap.clause)
    return bool(has_date or is_fact or describe_follow_up(gap.clause))
