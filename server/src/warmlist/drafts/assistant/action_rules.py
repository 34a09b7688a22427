"""The forms of a follow-up. Each pattern reads text that `plain_text` has normalised."""

import re

from warmlist.drafts.assistant import vocabulary
from warmlist.drafts.assistant.own_words import FINITE_AUXILIARY
from warmlist.drafts.assistant.plain_text import DETERMINER, FUNCTION_WORD
from warmlist.voice_notes.extraction.lexicon.verbs import ACTION, THIRD_PERSON

THEM = r"(?:him|her|them)"
ABOUT = r"(?::| about| on| for| to (?:discuss|go over|go through|talk about|talk through))"
_TO_THEM = rf"(?: (?:with|to))?(?: {THEM})?(?: (?:back|up))?"
# "to my accountant" and "to Sam" name a third party, and begin no remark.
_REMARK = (
    rf"(?:,| (?:to(?! {DETERMINER} | {THEM}| (?-i:[A-Z]))|and|if|when|after|before|once"
    r"|because|so|in|either|with an?)) .*"
)
_SEND = (
    r"(?:(?:re-?)?send|e-?mail|forward|share|text|whatsapp|dm|post|mail|pass|provide|owes?"
    rf"|shoot|ping|flick|(?:get|give)(?= {THEM} (?!on )|.* to {THEM}$)|promised)"
)
_CHECK_IN = (
    r"(?:follow[ -]?up|check (?:in|back)|chase(?: up)?|nudge|ping|touch base|circle back|reach out"
    r"|(?:send|shoot|drop) \w+ an? (?:quick )?(?:e-?mail|text|message|line|reminder|note)"
    r"|get in touch|e-?mail|text|message|contact|revisit|remind|check(?= on | with))"
)
_TELL = rf"(?:(?:tell|inform) {THEM}|let {THEM} know)"
EMBEDDED_QUESTION = r"(?:if|whether|how|when|what|which|where|who) .+"

# By kind of action. The first rule that matches a clause decides.
_RULES = {
    # "thank her for the referral"
    "thanks_for": r"(?:send |say )?(?:a )?thanks?(?:[ -]you)?(?: \w+){0,2}? for (?P<rest>.+)",
    "congratulations": r"(?:congratulate \w+|(?:send |say )?congrat\w+) (?:on|for) (?P<rest>.+)",
    "good_luck": r"wish \w+ (?:good )?luck (?:for|with|on|in|at) (?P<rest>.+)",
    "apology": rf"(?:apologi[sz]e|say sorry|send (?:an )?apology){_TO_THEM}"
    r"(?: (?:for|about) (?P<rest>.+))?",
    "invitation": rf"invite(?: {THEM})? to (?P<rest>.+)",
    # "get him to sign the lease"
    "request": rf"(?:ask|remind|get|chase|tell|need) {THEM} to (?P<rest>.+)",
    # "get the certificate off him"
    "ask_for": rf"(?:ask(?: {THEM})? for|request|(?:get|need)(?= (?:his|her|their) \w+$"
    rf"|.* (?:from|off) {THEM}\b| (?:his|her|their) (?:feedback|thoughts|input))) (?P<rest>.+)",
    # "check whether her policy covers floods"
    "verification": r"(?:(?:check|confirm|find out)(?! \w+ (?:s?he|they) )|look into)"
    r" (?P<rest>(?:if|whether|that) .+)",
    # "let her know if I can do Thursdays"
    "answer": rf"(?:{_TELL}|get back to {THEM} (?:on|about|with)) (?P<rest>{EMBEDDED_QUESTION})",
    "question": rf"(?:(?:{_CHECK_IN}|call|ring){_TO_THEM} (?:to|and) )?(?:ask|check(?: in)?|see)"
    rf"{_TO_THEM}(?: on)? (?:that )?(?P<rest>{EMBEDDED_QUESTION}|(?:does|s?he|they) .+)",
    # "check in after her board meeting"
    "event": rf"(?:{_CHECK_IN}|call|ring){_TO_THEM} after "
    rf"(?P<rest>(?:{DETERMINER} )?(?:\w+ ){{0,2}}{vocabulary.EVENT.pattern})"
    r"(?: (?:at|with|in) .+)?",
    "reminder": rf"(?:remind(?: {THEM})? (?:about|of)|send(?: {THEM})?(?= .+ reminder\b))"
    r" (?P<rest>.+?)(?: reminder\b.*)?",
    "inquiry": rf"ask(?: {THEM})? (?:about|after) (?P<rest>.+)",
    "reply": rf"(?:(?:get|come) back|reply|respond|revert|answer|update|{_TELL}){_TO_THEM}"
    rf"(?: (?:e-?mail|message|text|question|query))?(?:{ABOUT} (?P<rest>.+)|{_REMARK})?",
    # "let her know the tiles have arrived"
    "news": rf"(?:{_TELL}|remind {THEM})(?: straight)?(?: that)? (?!nothing)(?P<rest>.+)",
    "call": r"(?:call|ring|phone|talk|speak|catch up|return \w+ call"
    r"|(?:get in touch|reach out)(?=(?: \w+){0,2} about )"
    rf"|(?:give|owe) \w+ a (?:call|ring|bell|buzz)){_TO_THEM}(?:{ABOUT} (?P<rest>.+)|{_REMARK})?",
    "check_in": rf"(?:\d+[ -](?:day|week|month) )?{_CHECK_IN}{_TO_THEM}"
    rf"(?:{ABOUT} (?P<rest>.+)|{_REMARK}| \d+ (?:day|week|month)s?)?",
    # "chase the invoice", but not "chase the lender" or "chase Acme for the survey"
    "status": r"(?:chase(?: up)?|follow[ -]?up|s?he (?:still )?owes me(?: for)?)"
    rf" (?!(?:[a-z]+ )?{vocabulary.AGENT.pattern})"
    rf"(?!.* for {THEM}$|(?!{vocabulary.WORK_SUBJECT.pattern})(?-i:[A-Z][a-z]+ ){{1,2}}"
    r"(?:for|about|on) )(?P<rest>.+)",
    # "quote bathroom refit"
    "price": rf"(?:quote|invoice|estimate|price(?: up|(?= {DETERMINER} )))(?: {THEM})?"
    r"(?: (?:for|on))?(?: (?P<rest>[a-z\d].*))?",
    "send": rf"(?:{_SEND}|(?:get|come) back{_TO_THEM} with)"
    r"(?: (?:him|them|her(?! .* to (?-i:[A-Z]))))?(?: (?:over|out|on|along|across|through|back))?"
    rf" (?P<rest>.+?)(?: (?:over|across))?(?: (?:to|with|for) {THEM}(?:{_REMARK})?)?",
    "look": r"(?:(?:have|take) a )?look (?:over|at) (?P<rest>.+)",
    "review": r"(?:review|read) (?P<rest>(?!meeting|call).+)",
    # "arrange a day to redo the hallway"
    "scheduling": r"(?:arrange|book|agree|find|fix|set up) a (?:day|date|time) to (?P<rest>.+)",
    # "book in the annual service"
    "appointment": r"(?:(?:re)?book|(?:re)?schedule|arrange)(?: (?:him|her)(?= in))?(?: in)?"
    rf"(?: for)? (?P<rest>(?:[\w-]+ ){{0,3}}{vocabulary.APPOINTMENT.pattern}"
    r"(?: (?:at|for) .+|,.*)?)",
    # "coffee next week"
    "meeting": r"(?:(?:book|schedule|set up|arrange|organi[sz]e|grab|plan|have|get|meet)(?: in)?"
    rf"{_TO_THEM}(?: for)? |take \w+ (?:out )?(?:to|for) )?"
    rf"(?P<rest>(?:(?:an?|the) )?(?:(?!{ACTION} )[\w-]+ ){{0,2}}?{vocabulary.MEETING.pattern}"
    rf"(?: call| meeting| session)?(?:(?:{ABOUT}| with| of| at) .+)?)"
    r"(?: (?:when|once|after|before|as) .+)?",
}
RULES = {kind: re.compile(pattern, re.I) for kind, pattern in _RULES.items()}

# The words before an instruction: "so basically I promised her I would", "she wants".
PREAMBLE = re.compile(
    r"^(?:(?:(?!\b(?:if|unless|don't|not|never|because|s?he|they)\b).)*\b"
    r"(?:(?:said|promised(?: \w+)?|told \w+) i would|i (?:still )?(?:need|have|promised) to"
    r"|remind me to|remember to|don't forget to) |(?:to ?do|reminder|urgent|action|for him|note):? "
    r"|please |him,? |(?:i |we )?(?:still )?(?:need to|have to|got to|must|should|will|make sure to"
    r"|promised(?: \w+)? to|(?:(?:come|go|pop|swing) (?:back|round|over|by)|get round)"
    rf"(?: to \w+)? (?:to(?! {THEM})|and)"
    r"|raise(?= \w* ?invoice)|double(?= check)) |(?:i|we) (?=owe|promised)|still )+",
    re.I,
)
# "she wants the brochure"
CONTACT_REQUEST = re.compile(
    r"(?:s?he |they )?(?:has )?(?:wants?|needs?|asked for|would like) (?P<rest>(?!to ).+)", re.I
)
# A word of ACTION is a noun in "price list", "quote for the roof" and "contract draft".
VERB = re.compile(
    r"(?!(?-i:[A-Z]{2})|(?:price|cost|plan|(?:service|test)(?= (?:agreement|report|plan|results))"
    r"|(?:invoice|order|quote)(?= #?\d+$)"
    r"|process|work|list|shoot|design|copy|brief|deposit|record|stage|credit|screen|interview"
    rf"|offer|survey|demo|contact|start|go) (?!{DETERMINER} |up |through ))"
    rf"(?:{ACTION}|{vocabulary.SERVICE_VERB.pattern})"
    r"(?= (?!for |of |on |and |form\b|list\b|about ))"
    rf"|(?!{DETERMINER} |\w+(?:ing|ed|[^s]s) |{FUNCTION_WORD}|once|less|last)"
    rf"[a-z-]+(?= (?:up )?{DETERMINER} )",
    re.I,
)
NEXT_ACTION = re.compile(
    rf"(?:,? (?:and|then|and then) |, |: )(?={VERB.pattern}|apologi[sz]e|say sorry)", re.I
)
STATEMENT = re.compile(
    rf"(?:s?he|they|it|no|not|never|don't|maybe|tell)\b|\w+ed (?:{DETERMINER} |{THEM}|to |about )"
    rf"|[^,]*\b(?:{FINITE_AUXILIARY}|(?!costs|works|covers|needs \w+s\b){THIRD_PERSON}"
    r"|\w+'s (?:at|too))\b",
    re.I,
)
# The predicate of "invoice 2291 still unpaid" or "cheque bounced".
PREDICATE = re.compile(
    r"(?<!\bthe) still\b.*| to be \w+.*| (?:\d+ (?:day|week|month)s? |way |very )?"
    r"(?:unpaid|overdue|outstanding|late|missing|pending|owing|(?-i:[a-z]{2,}[a-df-z]ed))"
    r"(?:$|,.*| (?:since|from|after|for|by|despite) .*)",
    re.I,
)
# After one of these, the remaining clauses are not to be acted on yet.
PROHIBITION = re.compile(
    r"(?:only |once |if |unless |don't |do not |never |hold off|wait |think |decide )", re.I
)
