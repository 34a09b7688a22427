"""Tests the form of a phrase: "sent the quote" has a verb, and "revised quote" is a deliverable."""

from warmlist.voice_notes.extraction.lexicon.verbs import AUXILIARY, FINITE, PAST, THIRD_PERSON
from warmlist.voice_notes.extraction.lexicon.vocabulary import (
    ADVERBS,
    DELIVERABLE,
    MODIFIERS,
    PREPOSITION,
    SUBJECT_PRONOUN,
)
from warmlist.voice_notes.patterns import build_alternation, compile_pattern, compile_phrase

PERFECT_TENSE = compile_phrase(rf"(?:has|have) {ADVERBS}(?!got\b)(?:been|{PAST})")
# "Revised quote" is a thing, and "sent quote" a report.
ADJECTIVAL_PARTICIPLE = build_alternation(
    "revised, updated, signed, amended, corrected, itemi[sz]ed, detailed, printed, fixed, redlined"
)
VERB_OR_SUBJECT = compile_phrase(rf"(?!{ADJECTIVAL_PARTICIPLE} \w){FINITE}|{SUBJECT_PRONOUN} \w+")
FIRST_VERB = compile_phrase(rf"(?P<past>{PAST})|{AUXILIARY}|{THIRD_PERSON}")

# "no need to call", "I won't chase it", but not "don't forget" or "I never sent it"
NEGATION = compile_phrase(
    rf"(?:there is |{SUBJECT_PRONOUN} )?{ADVERBS}"
    + build_alternation(
        """no (?:need|rush|point|reason|follow[ -]?up|action|next steps?), nothing, not,
        (?:don't|do not)(?! (?:let me )?forget), (?:shouldn't|should not|won't(?! hurt)|will not),
        never(?! (?:sent|replied|emailed|got back)),
        (?:am|are) not, no longer, (?:would|had) better not, needn't,
        (?:decided|agreed|said|asked me|told me) not to, do (?:i|we) (?:need|have) to"""
    )
)
NOUN_PHRASE_END = rf"(?=$|,| (?:{PREPOSITION}|and|due|out|back|asap)\b)"
# "revised quote", "deck to Sam"
DELIVERABLE_PHRASE = compile_pattern(rf"{MODIFIERS}{DELIVERABLE}{NOUN_PHRASE_END}")


def has_verb(clause: str) -> bool:
    return bool(VERB_OR_SUBJECT.search(clause))


def is_past_tense(clause: str) -> bool:
    if PERFECT_TENSE.search(clause):
        return True
    first_verb = FIRST_VERB.search(clause)
    return bool(first_verb and first_verb["past"])


def is_negated(clause: str) -> bool:
    return bool(NEGATION.match(clause))


def is_bare_deliverable(phrase: str) -> bool:
    """Accept "deck to Sam", but not "deck to Sam went out"."""
    return bool(DELIVERABLE_PHRASE.match(phrase)) and not has_verb(phrase)
