"""The forms of a follow-up. Each pattern reads text that `plain_text` has normalised."""

import re

from warmlist.drafts.assistant import vocabulary
from warmlist.drafts.assistant.plain_text import DETERMINER, FUNCTION_WORD
from warmlist.voice_notes.extraction.lexicon.cues import OBLIGATION, PROMISE, REMINDER
from warmlist.voice_notes.extraction.lexicon.verbs import ACTION, PLAIN_ACTION
from warmlist.voice_notes.extraction.lexicon.vocabulary import OBJECT_PRONOUN as THEM

ABOUT = r"(?::| about| on| for| to (?:discuss|go over|go through|talk about|talk through))"
EMBEDDED_QUESTION = r"(?:if|whether|how|when|what|which|where|who) .+"
_TO_THEM = rf"(?: (?:with|to))?(?: {THEM})?(?: (?:back|up))?"
# "to my accountant" and "to Sam" name a third party, and begin no remark.
_REMARK = (
    rf"(?:,| (?:to(?! {DETERMINER} | {THEM}| (?-i:[A-Z]))|and|if|when|after|before|once"
    r"|because|so|in|either|with an?)) .*"
)
_TOPIC = rf"(?:{ABOUT} (?P<rest>.+)|{_REMARK})?"
_CHECK_IN = (
    r"(?:follow[ -]?up|check (?:in|back)|chase(?: up)?|nudge|ping|touch base|circle back|reach out"
    r"|(?:send|shoot|drop) \w+ an? (?:quick )?(?:e-?mail|text|message|line|reminder|note)"
    r"|get in touch|e-?mail|text|message|contact|revisit|remind|check(?= on | with))"
)
_TELL = rf"(?:(?:tell|inform) {THEM}|let {THEM} know)"

# By kind of action, which is usually the key of a phrase set. The first rule that matches decides.
_RULES = {
    "thanks": r"(?:send |say )?(?:a )?thanks?(?:[ -]you)?(?: \w+){0,2}? for (?P<rest>.+)",
    "congratulations": r"(?:congratulate \w+|(?:send |say )?congrat\w+) (?:on|for) (?P<rest>.+)",
    "apology": rf"(?:apologi[sz]e|say sorry|send (?:an )?apology){_TO_THEM}{_TOPIC}",
    "invitation": rf"invite(?: {THEM})? to (?P<rest>.+)",
    # "get him to sign the lease"
    "request": rf"(?:ask|remind|get|chase|tell|need) {THEM} to (?P<rest>.+)",
    # "get the certificate off him"
    "ask_for": rf"(?:ask(?: {THEM})? for|request|(?:get|need)(?= (?:his|her|their) \w+$"
    rf"|.* (?:from|off) {THEM}\b| (?:his|her|their) (?:feedback|thoughts|input))) (?P<rest>.+)",
    # "check whether her policy covers floods"
    "verification": r"(?:check|confirm|look into)(?! \w+ (?:s?he|they) )"
    r" (?P<rest>(?:if|whether|that) .+)",
    # "let her know if I can do Thursdays"
    "answer": rf"(?:{_TELL}|get back to {THEM} (?:on|about|with)) (?P<rest>{EMBEDDED_QUESTION})",
    "question": rf"(?:(?:{_CHECK_IN}|call|ring){_TO_THEM} (?:to|and) )?(?:ask|check(?: in)?|see)"
    rf"{_TO_THEM}(?: on)? (?:that )?(?P<rest>{EMBEDDED_QUESTION}|(?:does|s?he|they) .+)",
    "reminder": rf"(?:remind(?: {THEM})? (?:about|of)|send(?: {THEM})?(?= .+ reminder\b))"
    r" (?P<rest>.+?)(?: reminder\b.*)?",
    # "ask about her trip", "check in after her board meeting"
    "inquiry": rf"(?:ask(?: {THEM})? (?:about|after)|{_CHECK_IN}{_TO_THEM} after"
    rf"(?=(?: \w+){{1,3}} {vocabulary.WORK_SUBJECT.pattern}$)) (?P<rest>.+)",
    "reply": rf"(?:(?:get|come) back|reply|respond|revert|answer|update|{_TELL}){_TO_THEM}"
    rf"(?: (?:e-?mail|message|text|question|query))?{_TOPIC}",
    # "let her know the tiles have arrived"
    "news": rf"(?:{_TELL}|remind {THEM})(?: straight)?(?: that)? (?!nothing)(?P<rest>.+)",
    "call": r"(?:call|ring|phone|talk|speak|catch up|return \w+ call"
    rf"|(?:give|owe) \w+ a (?:call|ring|bell|buzz)){_TO_THEM}{_TOPIC}",
    "check_in": rf"(?:\d+[ -]\w+ )?{_CHECK_IN}{_TO_THEM}(?: \d+ (?:day|week|month)s?)?{_TOPIC}",
    # "chase the invoice", but not "chase the lender" or "chase Acme for the survey"
    "status": r"(?:chase(?: up)?|follow[ -]?up|s?he (?:still )?owes me(?: for)?)"
    rf" (?!(?:[a-z]+ )?{vocabulary.AGENT.pattern})"
    rf"(?!.* for {THEM}$|(?!{vocabulary.WORK_SUBJECT.pattern})(?-i:[A-Z][a-z]+ ){{1,2}}"
    r"(?:for|about|on) )(?P<rest>.+)",
    # "quote bathroom refit"
    "price": rf"(?:quote|invoice|estimate|price(?: up|(?= {DETERMINER} )))(?: {THEM})?"
    r"(?: (?:for|on))?(?: (?P<rest>[a-z\d].*))?",
    "delivery": r"(?:(?:re-?)?send|e-?mail|forward|share|text|whatsapp|dm|post|mail|pass|provide"
    rf"|owes?|shoot|ping|flick|promised|(?:get|give)(?= {THEM} (?!on )|.* to {THEM}$)"
    rf"|(?:get|come) back{_TO_THEM} with)"
    r"(?: (?:him|them|her(?! .* to (?-i:[A-Z]))))?(?: (?:over|out|on|along|across|through|back))?"
    rf" (?P<rest>.+?)(?: (?:over|across))?(?: (?:to|with|for) {THEM}(?:{_REMARK})?)?",
    "review": rf"(?:review|read|(?:(?:have|take) a )?look (?:over|at)|research(?=.* for {THEM}$))"
    rf" (?P<rest>(?!meeting|call).+?)(?: for {THEM})?",
    # "coffee next week", "arrange a day to redo the hallway"
    "meeting": r"(?:(?:(?:re)?book|(?:re)?schedule|set up|arrange|organi[sz]e|grab|plan|have|get"
    rf"|meet)(?: in)?{_TO_THEM}(?: for)? |take \w+ (?:out )?(?:to|for) )?"
    r"(?P<rest>a (?:day|date|time) to .+|(?:(?<=book )|(?<=book in )|(?<=schedule ))(?:\w+ ){0,3}"
    r"(?:check-up|fitting|inspection|service|survey|tasting|valuation)(?: (?:at|for) .+)?"
    rf"|(?:(?:an?|the) )?(?:(?!{ACTION} )[\w-]+ ){{0,2}}?"
    rf"{vocabulary.MEETING.pattern}(?: call| meeting| session)?(?:(?:{ABOUT}| with| of| at) .+)?)"
    r"(?: (?:when|once|after|before|as) .+)?",
}
RULES = {kind: re.compile(pattern, re.I) for kind, pattern in _RULES.items()}

# The words before an instruction: "so basically I promised her I would", "pop round and".
PREAMBLE = re.compile(
    r"^(?:(?:(?!\b(?:if|unless|don't|not|never|because|s?he|they)\b).)*\b"
    rf"(?:{PROMISE} i would|i (?:still )?(?:need|have|promised) to|{REMINDER} to) "
    rf"|(?:{REMINDER}|note)(?:[:,]|(?= {PLAIN_ACTION} | call )) "
    r"|(?:todo|note to self|urgent|please|him|still|double(?= check)|raise(?= \w* ?invoice))[:,]? "
    rf"|(?:i |we )?{OBLIGATION} |(?:i|we) (?=owe|promised|still)"
    rf"|(?:come|go|pop|swing|get) (?:back|round|over|by)(?: to \w+)? (?:to(?! {THEM})|and) )+",
    re.I,
)
# A word of ACTION is a noun in "price list", "quote for the roof" and "contract draft".
VERB = re.compile(
    r"apologi[sz]e|say sorry"
    r"|(?!(?-i:[A-Z]{2})|(?:price|cost|plan|(?:service|test)(?= (?:agreement|report|plan|results))"
    r"|(?:invoice|order|quote)(?= #?\d+(?:$|,))"
    r"|process|work|list|shoot|design|copy|brief|deposit|record|stage|credit|screen|interview"
    rf"|offer|survey|demo|contact|start|go) (?!{DETERMINER} |up |through ))"
    rf"(?:{ACTION}|{vocabulary.SERVICE_VERB.pattern})"
    r"(?= (?!for |of |on |and |form\b|list\b|about ))"
    rf"|(?!{DETERMINER} |\w+(?:ing|ed|[^s]s) |{FUNCTION_WORD}|once|less|last)"
    rf"[a-z-]+(?= (?:up )?{DETERMINER} )",
    re.I,
)
NEXT_ACTION = re.compile(rf"(?:,? (?:and|then|and then) |, |: )(?={VERB.pattern})", re.I)
# The predicate of "invoice 2291 still unpaid" or "cheque bounced".
PREDICATE = re.compile(
    r"(?<!\bthe) still\b.*| to be \w+.*| (?:\d+ (?:day|week|month)s? |way |very )?"
    r"(?:unpaid|overdue|outstanding|late|missing|pending|owing|(?-i:[a-z]{2,}[a-df-z]ed))"
    r"(?:$|,.*| (?:since|from|after|for|by|despite) .*)",
    re.I,
)
# After one of these, the remaining clauses are not to be acted on yet.
PROHIBITION = re.compile(r"(?i:only|once|if|unless|don't|do not|never|hold off|wait|think|decide) ")
