"""The patterns that tell where a clause starts, and where it cannot end."""

from warmlist.voice_notes.extraction.cues import OBLIGATION, REMINDER, SUGGESTION
from warmlist.voice_notes.extraction.verbs import (
    ACTION,
    AUXILIARY,
    CONTACTING,
    FINITE,
    PAST,
    PLAIN_ACTION,
    THIRD_PERSON,
)
from warmlist.voice_notes.extraction.vocabulary import (
    ADVERB,
    ADVERBS,
    CONNECTOR,
    DELIVERABLE,
    DETERMINER,
    EVENT_NOUN,
    OBJECT_PRONOUN,
    POSSESSIVE,
    PREPOSITION,
    REPORTING_VERB,
    SUBJECT_PRONOUN,
    SUBORDINATOR,
    TOPIC_NOUN,
)
from warmlist.voice_notes.patterns import build_alternation, compile_pattern, compile_phrase
from warmlist.voice_notes.spoken_dates.vocabulary import MONTH, WEEKDAY

FREQUENCY = build_alternation("never, always, usually, often, sometimes, rarely, mostly")
FUNCTION_WORD = rf"(?:{SUBJECT_PRONOUN}|{DETERMINER}|{PREPOSITION}|{SUBORDINATOR}|{CONNECTOR})"
CONTENT_WORD = rf"(?!(?:{FUNCTION_WORD}|{FINITE})\b)[^ ,]+"
NAME = r"(?-i:[A-Z]\w+)"
# A participle after a noun is often an adjective ("the revised quote"), so it needs an adverb.
MAIN_VERB = rf"(?:{ADVERBS}(?:{AUXILIARY}|{THIRD_PERSON})|(?:just|recently) {PAST}|got|went|left)"
# Never a noun, so any word before one of these is its subject.
CERTAIN_VERB = build_alternation(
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
# Before "the" or a date these are usually nouns: "the demo next week".
USUALLY_NOUN = build_alternation(
    """do, go, say, see, work, price, plan, start, run, post, order, talk, demo, quote, invoice,
    show, set, test, scan, release, deposit, charge, credit, help, record, transfer, repair,
    install, feature, process, source, hit, log, bug, sketch, request, list, cost, service, paint,
    use, screen, stage, close, hold"""
)
NOUN_MODIFIER = build_alternation(
    """quick, short, phone, video, zoom, sales, intro, follow[ -]up, calendar, good, great, first,
    second, next, last, kickoff, discovery"""
)
RELATIVE_VERB = build_alternation(
    """mentioned, discussed, (?:talked|spoke|asked) about, asked for, promised(?: her| him| them)?,
    wanted, wants, needs, needed, requested, recommended, liked, did, wrote, made, saw, met, use,
    built, sent(?: me| over)?, showed(?: her| him| them| me)?, told (?:her|him|them|me) about,
    agreed(?: on)?, (?:was|were) (?:talking|telling [a-z]+|asking) about, know, worked (?:on|with),
    went over, used"""
)

# Matched at the start of the text after a possible boundary.

CONNECTOR_START = compile_phrase(CONNECTOR)
PRONOUN_START = compile_pattern(rf"{SUBJECT_PRONOUN} ")
CONDITION_START = compile_phrase(
    r"if (?:(?:i|we) (?:don't|do not|haven't|have not) hear\w*|not|so|nothing|no \w+"
    r"|(?:it|s?he|they) (?:is|has|does|are|have|do)(?:n't| not) \w+)"
)
TIME_CLAUSE_START = compile_phrase(rf"(?:once|if|when|as soon as) (?:{SUBJECT_PRONOUN}|it|that)")
# "she ...", "their budget is ...", "loves sailing", "need to call"
CLAUSE_START = compile_pattern(
    rf"(?:{SUBJECT_PRONOUN}|{NOUN_SUBJECT} {MAIN_VERB}|(?!{ADVERB}\b){CONTENT_WORD} {CERTAIN_VERB}"
    rf"|{ADVERBS}(?:{VERB_WITHOUT_SUBJECT}|{OBLIGATION}))(?![\w'])"
)
# These start an instruction even after words that the recogniser garbled.
CERTAIN_START = compile_phrase(
    SUGGESTION
    + "|"
    + build_alternation(
        f"""(?:good|great|nice) (?:coffee|chat|call|lunch|meeting) with,
        (?:might be )?worth (?:[a-z]+ing|a (?:call|visit|try)), remind me, note to self,
        (?:don't|do not) (?:forget|need|bother|call|email|send), remember to, (?:make|be) sure,
        next (?:call|meeting|visit|session|review|appointment) (?:is|in|on|{MONTH}|{WEEKDAY}),
        no (?:need|rush), action items?, next steps?, reach out,
        (?:call|email|text|ring|ping|send|ask|invite|introduce) (?:back|him|her|them), circle back,
        send (?:an?|the|over), pass (?:along|on the), look (?:it|that) up,
        run (?:it|that) (?:by|past), (?:follow up|check in|touch base) (?:with|on|about|in|next),
        (?:talk|speak|try|meet) again, go back (?:this|next|on|in)"""
    )
)
# "invite ...", "call maya about ...", "book the ..."
IMPERATIVE_START = compile_phrase(
    rf"(?!thank you){PLAIN_ACTION}"
    rf"|(?:call|email) \w+ (?:about|back|on|{WEEKDAY}|tomorrow)"
    r"|(?:talk|speak) to \w+ about"
    rf"|(?!{USUALLY_NOUN}\b){ACTION} it"
    rf"|{ACTION} (?:him|them|an?|if|her (?:about|for|on))"
    rf"|(?!{USUALLY_NOUN}\b){ACTION} (?:{VERB_OBJECT}|{WEEKDAY}|tomorrow|{NAME})"
)
# Shorthand drops the article: "order parts", "book site visit".
BARE_IMPERATIVE_START = compile_phrase(rf"(?!{DELIVERABLE}\b){ACTION} {CONTENT_WORD}|intro to")
# After "and", these continue a list of things unless an object follows.
NOUN_OR_VERB = compile_phrase(
    rf"{DELIVERABLE}|{USUALLY_NOUN}|schedule|email|brief|review|phone|text|contact|design|research"
    r"|sign|book|mail|print|offer|pitch|scope"
)
# After a comma: "runs a bakery", "moving to Leeds", "two kids", "budget approved"
TOPIC_FRAGMENT = compile_phrase(
    rf"{ADVERBS}(?:{FINITE} (?!{DELIVERABLE})\w+|\w+ing (?:to|for|an?|in))"
    rf"|(?:{CONTENT_WORD} |{DETERMINER} ){{0,2}}"
    rf"(?:(?!{DELIVERABLE}|price){TOPIC_NOUN}|{CONTENT_WORD} (?:{MAIN_VERB}|due|approved|signed))"
)
# The verb is not also a noun, or its object shows that it is a verb here.
CERTAIN_IMPERATIVE = compile_phrase(
    rf"(?!thank you|invite|reply){PLAIN_ACTION}|{ACTION} (?:him|them|her|an?|it|back|the)"
    rf"|(?:check|see) if|{CONTACTING} (?:when|once)|(?:talk|speak) to \w+ about"
)
# After "and" or a comma: "send the deck, | quote and pricing"
LISTED_NOUN = compile_pattern(rf"(?!intro|reply){DELIVERABLE}(?:$|,| and | to (?:him|her|them))")
# These verbs need no object, so they share none with the next verb: "call | and send the deck".
SELF_CONTAINED = compile_phrase(rf"{CONTACTING}|re-\w+|invoice")
LIST_TAIL = compile_pattern(r"(?:[^ ]+ ){1,4}and ")
QUALIFIER_START = compile_phrase(
    rf"{PREPOSITION}|{SUBORDINATOR}|or|not|ideally|preferably|including|especially"
    r"|\d+(?::\d+)? ?[ap]m"
)
REQUEST_START = compile_phrase("needs|wants|owes|will|waiting|promised|asked|don't|sending")
# Ends the first phrase of the text after a possible boundary.
NEXT_PHRASE = compile_pattern(
    rf",|(?<!to)(?<!will)(?<! i)(?<!if) "
    rf"(?=(?:{PLAIN_ACTION}|call|email|text|then|also|{SUBJECT_PRONOUN}) )"
)
# After a date, these words go on with the same clause.
CONTINUATION = compile_phrase(rf"{FUNCTION_WORD}|{FINITE}|not|or|instead|(?!{DELIVERABLE})\w+ing")

# Searched in the text before a possible boundary.

EMBEDDING_WORD = compile_phrase(rf"(?:(?!that){SUBORDINATOR}|until|{REPORTING_VERB})(?= |$)")
CUE_ONLY = compile_pattern(
    rf"^(?:(?:i|we) )?(?:{OBLIGATION} )?{REMINDER}(?: for me)?(?: is| are)?[:,]?$"
    r"|^(?:i |we )?owe \w+:$"
)
# An object that ends on one of these is complete, so a verb after it is no part of it.
CLOSED_OBJECT = compile_phrase(
    rf"(?:{DELIVERABLE}|him|them|{CONTACTING} her|it|back|asap|\d+ ?[ap]m"
    r"|(?:day|week)s? (?:before|after|later))$"
)
# No clause ends on these words.
OPEN_ENDING = compile_phrase(
    rf"(?:{SUBJECT_PRONOUN}(?: (?:will|would|should|must|can|could|might|{ADVERB}))?"
    rf"|(?:i|we) (?:have|will|would)(?: {ADVERB})*"
    rf"|the|an?|their|my|our|of|and|or|very|no|not|i am|is|are|(?!that){SUBORDINATOR}"
    r"|(?<!thank )you|might be|(?:need|have|got|going|want|me) to),?$"
)
# A subject after these words starts an embedded clause: "tell her | I am late".
EMBEDDING_ENDING = compile_phrase(
    rf"(?:{REPORTING_VERB}|(?<!about )(?<!on )that|before|after|until|till|as|than|like|time"
    r"|everything|(?<!hear )anything|something|suggested|asked"
    r"|(?:^|to |and )(?:check|ensure|confirm))$"
)
# A verb after these words is an infinitive or a noun: "they want to | call", "a quick | call".
IMPERATIVE_BLOCKER = compile_phrase(
    rf"(?:to|{AUXILIARY}|{ADVERB}|{FREQUENCY}|(?!her|that){DETERMINER}|{OBLIGATION}|{SUGGESTION}"
    r"|help(?: \w+)?|let \w+|may|cannot|you|who|people|for|per|double|prefers|likes|hates|by|via"
    rf"|(?:an?|the|our|their|next) {NOUN_MODIFIER})$"
)
# A noun after these words is an object: "ask about | the budget".
OBJECT_EXPECTED = compile_phrase(
    rf"(?:{PREPOSITION}|(?<!the ){ACTION}|{AUXILIARY}|{THIRD_PERSON}|{ADVERB}|{FREQUENCY}"
    rf"|{REPORTING_VERB}|{OBLIGATION}|that|his|(?:{PREPOSITION}|and) her"
    rf"|(?:send|sent|give|get|show|email|owe) (?:{OBJECT_PRONOUN}|(?!it|th|over|out)\w+))$"
)
# The object has only begun: "send | order form", "ask about | test results".
NOUN_EXPECTED = compile_phrase(
    rf"(?:{PREPOSITION}|{ACTION}|{THIRD_PERSON}|{PAST}|{DETERMINER}|new|final|full|\w+'s|need"
    r"|good|great|big|small|bulk|up|out)$"
)
# "They want to hire | and build a team": the second verb is theirs too.
THIRD_PARTY_PLAN = compile_pattern(
    r"(?!(?:i|we)\b|.*\b(?:me|us) to\b|.*\b(?:i|we) (?:would|could|should)\b"
    rf"|{REMINDER}|{OBLIGATION}|{ACTION}\b)"
    r"(?:they\b|.*\b(?:to|will|would|can|could|might|should)\b)"
)

# Matched against "<text before>|<text after>".

INSIDE_OPENER = compile_pattern(
    r"(?:^|\b(?:and|so|oh|but) )(?:before\|i forget|i\|(?:think|guess|mean)|do\|(?:i|we) )"
    r"|\btry\|and "
)
# "Maya | and her husband are ..."
COMPOUND_SUBJECT = compile_pattern(r"(?:her |his )?[^ ,]+\|and (?:i|her|his|she|he) ")
# "book discovery | call Friday", "send purchase | order"
COMPOUND_NOUN = compile_pattern(
    rf"\b(?:{NOUN_MODIFIER}|site|home|conference|team|design|annual|portfolio|strategy|planning|house"
    r"|purchase|work|change|background|credit|reference|welcome|thank you|confirmation|road|dry)\|"
    rf"|(?:^|\b(?:to|will) )(?:book|schedule|set up|arrange|confirm|do|plan)"
    rf"(?: \w+){{1,2}}\|{EVENT_NOUN}\b"
    rf"|\|(?!intro to)(?!order\b)(?:{USUALLY_NOUN}|{DELIVERABLE})\b"
    r"|\b(?:send|give|write|drop)(?: \w+)? an?(?: [^ |]+){1,2}\|(?:text|email|call|message|ring)\b"
    rf"|\|\w+ (?:{DELIVERABLE}$|{FINITE}\b)"
)
# "confirm Friday | call"
DATED_NOUN = compile_pattern(
    rf"(?:book|confirm|cancel|move|(?:re)?schedule|prep(?:are)?|send)\|(?:{EVENT_NOUN}|{DELIVERABLE})\b"
)
# "get their accounts | set up"
PARTICIPLE_AFTER_OBJECT = compile_pattern(
    r"\b(?:get|have) [^|]+\|(?:set up|put together)(?! (?:an?|the)\b)"
)
# "the deck | we discussed": the verb has no object of its own.
REDUCED_RELATIVE = compile_pattern(
    rf"\b{DETERMINER}(?: [^ |]+){{1,3}}\|{SUBJECT_PRONOUN} (?:had |have |has )?{RELATIVE_VERB}"
    rf"(?:$|,| (?:(?!to\b){PREPOSITION}|to {OBJECT_PRONOUN}|{CONNECTOR}"
    r"|he|she|they|last|earlier|yesterday)\b)"
)
# "Call her | and ask about pricing" and "finish the quote | and send it" are one action each.
DEPENDENT_ACTION = compile_phrase(
    rf"(?:{CONTACTING}|give \w+ a)\b.*\|and (?:ask|see|tell|thank|let|check|find out|say|confirm)"
    r"|think\b.*\|and (?:let|get back|tell)"
    rf"|.+\|and (?:(?:then )?{ACTION} (?:it|that|those)|see {SUBORDINATOR}|cc)"
)
# "He will sign today | and pay on Friday"
OMITTED_FUTURE = compile_phrase(
    rf"(?P<lead>(?!i |we )[^ ]+ (?:will|is going to)) .*\|and {ACTION}(?! (?:him|her|them)\b)"
)
# "They are hiring | and want to expand": the omitted subject is not the speaker.
OMITTED_SUBJECT = compile_phrase(
    rf"(?P<plural>they)\b.*\|(?:and|but) {ADVERBS}(?:{OBLIGATION}|are)"
    rf"|(?P<singular>he|she)\b.*\|(?:and|but) {ADVERBS}(?:will|would|should|might|promised|offered)"
)
