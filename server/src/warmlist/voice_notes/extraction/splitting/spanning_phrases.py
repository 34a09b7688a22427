"""Phrases that span a gap. The patterns see both sides, joined by "|": "the deck|we discussed"."""

from warmlist.voice_notes.extraction.lexicon.cues import OBLIGATION
from warmlist.voice_notes.extraction.lexicon.verbs import ACTION, CONTACTING, FINITE, USUALLY_NOUN
from warmlist.voice_notes.extraction.lexicon.vocabulary import (
    ADVERBS,
    CONNECTOR,
    DELIVERABLE,
    DETERMINER,
    EVENT_NOUN,
    NOUN_MODIFIER,
    OBJECT_PRONOUN,
    PREPOSITION,
    SUBJECT_PRONOUN,
    SUBORDINATOR,
)
from warmlist.voice_notes.patterns import (
    build_alternation,
    compile_pattern,
    compile_phrase,
    join_forms,
)

COMPOUND_MODIFIER = build_alternation(
    """site, home, conference, team, design, annual, portfolio, strategy, planning, house, purchase,
    work, change, background, credit, reference, welcome, thank you, confirmation, road, dry"""
)
SCHEDULING_VERB = build_alternation("book, schedule, set up, arrange, confirm, do, plan")
RELATIVE_VERB = build_alternation(
    """mentioned, discussed, (?:talked|spoke|asked) about, asked for, promised(?: her| him| them)?,
    wanted, wants, needs, needed, requested, recommended, liked, did, wrote, made, saw, met, use,
    built, sent(?: me| over)?, showed(?: her| him| them| me)?, told (?:her|him|them|me) about,
    agreed(?: on)?, (?:was|were) (?:talking|telling [a-z]+|asking) about, know, worked (?:on|with),
    went over, used"""
)

INSIDE_OPENER = compile_pattern(
    # "before | I forget", "I | think"
    r"(?:^|\b(?:and|so|oh|but) )(?:before\|i forget|i\|(?:think|guess|mean)|do\|(?:i|we) )",
    # "try | and call"
    r"\btry\|and ",
)
# "Maya | and her husband are ..."
COMPOUND_SUBJECT = compile_pattern(r"(?:her |his )?[^ ,]+\|and (?:i|her|his|she|he) ")
COMPOUND_NOUN = compile_pattern(
    # "discovery | call", "purchase | order"
    rf"\b(?:{NOUN_MODIFIER}|{COMPOUND_MODIFIER})\|",
    # "book boiler | install"
    rf"(?:^|\b(?:to|will) ){SCHEDULING_VERB}(?: \w+){{1,2}}\|{EVENT_NOUN}\b",
    # "roof | repair", "revised | quote"
    rf"\|(?!intro to)(?!order\b)(?:{USUALLY_NOUN}|{DELIVERABLE})\b",
    # "send her a short | text"
    r"\b(?:send|give|write|drop)(?: \w+)? an?(?: [^ |]+){1,2}\|(?:text|email|call|message|ring)\b",
    # "client | review notes", "board | review is late"
    rf"\|\w+ (?:{DELIVERABLE}$|{FINITE}\b)",
)
# "confirm Friday | call"
DATED_NOUN = compile_pattern(
    rf"(?:book|confirm|cancel|move|(?:re)?schedule|prep(?:are)?|send)\|(?:{EVENT_NOUN}|{DELIVERABLE})\b"
)
# "get their accounts | set up"
PARTICIPLE_AFTER_OBJECT = compile_pattern(
    r"\b(?:get|have) [^|]+\|(?:set up|put together)(?! (?:an?|the)\b)"
)
NOUN_PHRASE = rf"\b{DETERMINER}(?: [^ |]+){{1,3}}"
NOT_AN_OBJECT = join_forms(
    rf"(?!to\b){PREPOSITION}|to {OBJECT_PRONOUN}|{CONNECTOR}", "he|she|they|last|earlier|yesterday"
)
# "the deck | we discussed": the verb has no object of its own.
REDUCED_RELATIVE = compile_pattern(
    rf"{NOUN_PHRASE}\|{SUBJECT_PRONOUN} (?:had |have |has )?{RELATIVE_VERB}"
    rf"(?:$|,| {NOT_AN_OBJECT}\b)"
)
# The two verbs are one action.
DEPENDENT_ACTION = compile_phrase(
    # "call her | and ask about pricing"
    rf"(?:{CONTACTING}|give \w+ a)\b.*\|and (?:ask|see|tell|thank|let|check|find out|say|confirm)",
    # "think it over | and let her know"
    r"think\b.*\|and (?:let|get back|tell)",
    # "finish the quote | and send it"
    rf".+\|and (?:(?:then )?{ACTION} (?:it|that|those)|see {SUBORDINATOR}|cc)",
)
# "He will sign today | and pay on Friday"
OMITTED_FUTURE = compile_phrase(
    rf"(?P<lead>(?!i |we )[^ ]+ (?:will|is going to)) .*\|and {ACTION}(?! (?:him|her|them)\b)"
)
# The omitted subject is not the speaker.
OMITTED_SUBJECT = compile_phrase(
    # "they are hiring | and want to expand"
    rf"(?P<plural>they)\b.*\|(?:and|but) {ADVERBS}(?:{OBLIGATION}|are)",
    # "she is keen | and will sign"
    rf"(?P<singular>he|she)\b.*\|(?:and|but) {ADVERBS}(?:will|would|should|might|promised|offered)",
)
