"""How a clause can start. The patterns see the text after a gap: "... | their budget is"."""

from warmlist.voice_notes.extraction.lexicon.cues import OBLIGATION, SUGGESTION
from warmlist.voice_notes.extraction.lexicon.verbs import (
    ACTION,
    AUXILIARY,
    CONTACTING,
    FINITE,
    PAST,
    PLAIN_ACTION,
    THIRD_PERSON,
    USUALLY_NOUN,
)
from warmlist.voice_notes.extraction.lexicon.vocabulary import (
    ADVERB,
    ADVERBS,
    CONNECTOR,
    DELIVERABLE,
    DETERMINER,
    NAME,
    POSSESSIVE,
    PREPOSITION,
    SUBJECT_PRONOUN,
    SUBORDINATOR,
    TOPIC_NOUN,
)
from warmlist.voice_notes.patterns import (
    build_alternation,
    compile_pattern,
    compile_phrase,
    join_forms,
)
from warmlist.voice_notes.spoken_dates.vocabulary import MONTH, WEEKDAY

FUNCTION_WORD = rf"(?:{SUBJECT_PRONOUN}|{DETERMINER}|{PREPOSITION}|{SUBORDINATOR}|{CONNECTOR})"
CONTENT_WORD = rf"(?!(?:{FUNCTION_WORD}|{FINITE})\b)[^ ,]+"
# A participle after a noun is often an adjective ("the revised quote"), so it needs an adverb.
MAIN_VERB = rf"(?:{ADVERBS}(?:{AUXILIARY}|{THIRD_PERSON})|(?:just|recently) {PAST}|got|went|left)"
# Never a noun, so any word before one of these is its subject.
UNAMBIGUOUS_FINITE_VERB = build_alternation(
    "is, are, was, will, wants, owes, starts, ends, expires, opens, closes, renews, arrives"
)
NOUN_SUBJECT = (
    rf"(?:(?:{POSSESSIVE}|the)(?: {CONTENT_WORD}){{1,3}}|{TOPIC_NOUN}|it|there|that|{NAME})"
)
VERB_WITHOUT_SUBJECT = build_alternation(
    """loves, likes, enjoys, wants, prefers, hates, plays, lives, works, thinks, seems, asked, owe,
    waiting (?:on|for), needs? (?:the|an?|his|her), expect to, promised, said (?:he|she|they|i|to),
    told (?:her|him|them|me)"""
)
VERB_OBJECT = build_alternation(
    "the, her, his, their, our, my, some, back, over, out, up, if, whether, next"
)
TALK_ABOUT = r"(?:talk|speak) to \w+ about"

CONNECTOR_START = compile_phrase(CONNECTOR)
PRONOUN_START = compile_pattern(rf"{SUBJECT_PRONOUN} ")
CONDITION_START = compile_phrase(
    r"if (?:i|we) (?:don't|do not|haven't|have not) hear\w*",  # "if I don't hear"
    r"if (?:not|so|nothing|no \w+)",  # "if no reply"
    r"if (?:it|s?he|they) (?:is|has|does|are|have|do)(?:n't| not) \w+",  # "if it isn't signed"
)
# "once she signs"
TIME_CLAUSE_START = compile_phrase(rf"(?:once|if|when|as soon as) (?:{SUBJECT_PRONOUN}|it|that)")
CLAUSE_OPENING = join_forms(
    SUBJECT_PRONOUN,
    rf"{NOUN_SUBJECT} {MAIN_VERB}",  # "their budget is"
    rf"(?!{ADVERB}\b){CONTENT_WORD} {UNAMBIGUOUS_FINITE_VERB}",  # "permit expires"
    rf"{ADVERBS}(?:{VERB_WITHOUT_SUBJECT}|{OBLIGATION})",  # "loves", "need to"
)
CLAUSE_START = compile_pattern(rf"{CLAUSE_OPENING}(?![\w'])")
# These start an instruction even after words that the recogniser garbled.
UNAMBIGUOUS_OPENING = compile_phrase(
    SUGGESTION,
    build_alternation(
        f"""(?:good|great|nice) (?:coffee|chat|call|lunch|meeting) with,
        (?:might be )?worth (?:[a-z]+ing|a (?:call|visit|try)), remind me, note to self,
        (?:don't|do not) (?:forget|need|bother|call|email|send), remember to, (?:make|be) sure,
        next (?:one|call|meeting|visit|session|review|appointment) (?:is|in|on|{MONTH}|{WEEKDAY}),
        no (?:need|rush), action items?, next steps?, reach out,
        (?:call|email|text|ring|ping|send|ask|invite|introduce) (?:back|him|her|them), circle back,
        send (?:an?|the|over), pass (?:along|on the), look (?:it|that) up,
        run (?:it|that) (?:by|past), (?:follow up|check in|touch base) (?:with|on|about|in|next),
        (?:talk|speak|try|meet) again, go back (?:this|next|on|in)"""
    ),
)

# Three strengths of evidence that an instruction starts, strongest first. They overlap, and
# `word_gap.may_be_imperative` accepts any of them.
# 1. The word is a verb whatever precedes it.
UNAMBIGUOUS_IMPERATIVE = compile_phrase(
    rf"(?!thank you|invite|reply){PLAIN_ACTION}",  # "resend"
    rf"{ACTION} (?:him|them|her|an?|it|back|the)",  # "quote the"
    r"(?:check|see) if",
    rf"{CONTACTING} (?:when|once)",  # "call when"
    TALK_ABOUT,
)
USUALLY_VERB = rf"(?!{USUALLY_NOUN}\b){ACTION}"
# 2. Enough after "and". In run-on text, the words before the gap must not expect a noun.
PROBABLE_IMPERATIVE = compile_phrase(
    rf"(?!thank you){PLAIN_ACTION}",  # "invite"
    rf"(?:call|email) \w+ (?:about|back|on|{WEEKDAY}|tomorrow)",  # "call maya about"
    TALK_ABOUT,
    rf"{USUALLY_VERB} it",  # "book it"
    rf"{ACTION} (?:him|them|an?|if|her (?:about|for|on))",  # "quote him"
    rf"{USUALLY_VERB} (?:{VERB_OBJECT}|{WEEKDAY}|tomorrow|{NAME})",  # "book the"
)
# 3. Shorthand drops the article: "order parts". After "and", an action must precede it.
POSSIBLE_IMPERATIVE = compile_phrase(rf"(?!{DELIVERABLE}\b){ACTION} {CONTENT_WORD}|intro to")

# After "and", these continue a list of things unless an object follows.
NOUN_OR_VERB = compile_phrase(
    DELIVERABLE,
    USUALLY_NOUN,
    "schedule|email|brief|review|phone|text|contact|design|research|sign|book|mail|print|offer|pitch|scope",
)
SHORT_MODIFIERS = rf"(?:{CONTENT_WORD} |{DETERMINER} ){{0,2}}"
# A new fact after a comma.
TOPIC_FRAGMENT = compile_phrase(
    rf"{ADVERBS}{FINITE} (?!{DELIVERABLE})\w+",  # "runs a bakery"
    rf"{ADVERBS}\w+ing (?:to|for|an?|in)",  # "moving to Leeds"
    rf"{SHORT_MODIFIERS}(?!{DELIVERABLE}|price){TOPIC_NOUN}",  # "two kids"
    rf"{SHORT_MODIFIERS}{CONTENT_WORD} (?:{MAIN_VERB}|due|approved|signed)",  # "permit approved"
)
# After "and" or a comma: "send the deck, | quote and pricing"
LISTED_NOUN = compile_pattern(rf"(?!intro|reply){DELIVERABLE}(?:$|,| and | to (?:him|her|them))")
# "send the deck, | price list and terms"
LIST_TAIL = compile_pattern(r"(?:[^ ]+ ){1,4}and ")
# These qualify the action before a comma: "call him, | ideally at 3pm".
QUALIFIER_START = compile_phrase(
    rf"{PREPOSITION}|{SUBORDINATOR}|or|not|ideally|preferably|including|especially"
    r"|\d+(?::\d+)? ?[ap]m"
)
# "call Friday | needs a quote"
REQUEST_START = compile_phrase("needs|wants|owes|will|waiting|promised|asked|don't|sending")
NOT_AFTER_CUE = r"(?<!to)(?<!will)(?<! i)(?<!if)"
PHRASE_OPENER = rf"(?:{PLAIN_ACTION}|call|email|text|then|also|{SUBJECT_PRONOUN})"
# Ends the first phrase of the text after a possible boundary: "deck Monday | call him".
NEXT_PHRASE = compile_pattern(",", rf"{NOT_AFTER_CUE} (?={PHRASE_OPENER} )")
# After a date, these words go on with the same clause.
CONTINUATION = compile_phrase(rf"{FUNCTION_WORD}|{FINITE}|not|or|instead|(?!{DELIVERABLE})\w+ing")
