"""Clauses that mean something only together with the item before them."""

from warmlist.voice_notes.extraction.facts import has_verb
from warmlist.voice_notes.extraction.vocabulary import ADVERBS
from warmlist.voice_notes.patterns import build_alternation, compile_pattern, join_forms

_IT = build_alternation("it, that, them, those, this, one")
_SPEAKER = rf"(?:i |we )?{ADVERBS}(?:will |should |need to |have to |got to |can |must )?"

_WANTS = r"(?:needs?|wants?|would like|expects?)"

# With its date removed, the clause says that the thing just mentioned has to be done by then.
_DEMAND = join_forms(
    rf"(?:\w+ )?(?:{_WANTS}|is expecting) {_IT}(?: \w+)?(?: \w+)?",  # "she needs it signed"
    r"(?:\w+ )?(?:needs?|wants?) (?:an? )?(?:answer|reply|response|to know)",  # "wants an answer"
    r"(?:(?:it|that|this|which) (?:is|are) )?due(?: back| in)?(?: to (?:him|her|them))?",  # "due"
    r"(?:the |[^ ]+'s )?deadline(?: for \w+)?(?: is)?(?: noon)?",  # "the deadline is"
    r"(?:all|both|everything)(?: of (?:it|them))?(?: due| done| needed)?|needed",  # "both due"
    rf"{_SPEAKER}(?:do|get|sort|have|fix) {_IT}(?: done| out| sorted| ready)?",  # "I will do it"
    r"(?:it |that |this )?(?:has|needs) (?:to (?:be|go|happen)(?: \w+)?|\w+ing)",  # "has to go out"
    r"(?:that|it|this) is (?:on me|mine|my job)",  # "that is on me"
)
_TIMING_HEDGE = build_alternation(
    """let's say, remind me, ideally, preferably, realistically, target, works(?: best)?, latest,
    no later, tops, max, for sure, hopefully, best to"""
)
_REPORTED = r"(?:(?:\w+ )?(?:said|says|swore|promised) )"
# With its date removed, the clause only says when the previous follow-up is due.
_TIMING = join_forms(
    _TIMING_HEDGE,
    r"(?:i |we |he |she |they )?(?:said|says)",  # "she said"
    r"(?:i am |we are )?aim(?:ing)?(?: for)?",  # "aiming for"
    r"(?:i|we) (?:will|should|am going to)(?: give \w+)?",  # "I will give it"
    r"(?:it|that) (?:would be|is) (?:best|good|ideal)",  # "that would be best"
    # "we pencilled it in"
    rf"(?:i |we )?(?:have )?(?:pencill?ed|agreed|settled)(?: on| in| {_IT} in)?(?: at \w+)?",
    # "she said I should have it back"
    rf"{_REPORTED}?(?:i |we )?(?:should|will|would|expect to) have {_IT}(?: back)?",
    r"(?:i |we )?told (?:him|her|them)(?: yes| sure)?",  # "I told her"
    r"(?:i will |best to )?leave it",  # "best to leave it"
    r"(?:i )?promised(?: him| her| them| it)?",  # "I promised her"
    r"(?:\w+ )?(?:said to )?give (?:him|her|them)",  # "she said to give her"
)
# With its date removed, the clause says when something awaited comes.
_ARRIVAL = r"(?:it |they )?(?:should|will) (?:be (?:in|back|ready|here|done)|arrive)|eta|expected"
ARRIVAL = compile_pattern(_ARRIVAL)
DEMAND = compile_pattern(_DEMAND)
# "she needs it signed", "wants that in writing"
REQUEST = compile_pattern(
    rf"(?:\w+ )?{_WANTS} (?P<object>{_IT}\b(?P<state> \w+ed| done| ready)?.*)"
)
EVERY_ITEM = compile_pattern("all|both|everything")
CONDITION = compile_pattern(r"(?:if|when|once|after|before|as soon as|unless|next time) ")
DEADLINE_CLAUSE = compile_pattern(rf"(?:{_DEMAND}|{_TIMING}|{_ARRIVAL})?")
STATED_DEADLINE = compile_pattern(r"\b(?:due|deadline|needs?|wants?|expect)")
# "Before that, read her proposal" counts from the previous item's date.
LEADING_BACK_REFERENCE = compile_pattern(
    r"^(before (?:that|then)|beforehand),? (?!an?\b|the\b)(.+)"
)
MENTIONS_PREVIOUS_ITEM = compile_pattern(r"\b(?:it|that)\b")

_WITHDRAWAL = r"(?:never ?mind|(?:i )?(?:already )?did|already done|(?:already )?sent)"
RETRACTION = compile_pattern(
    # "no wait, scratch that"
    r"(?:no,? )?(?:wait,? )?(?:scratch|scrap|cancel|forget|ignore) that",
    # "already sent it"
    rf"{_WITHDRAWAL}(?: that| it)?(?: already)?$",
)
# "She wants a demo. I'll set that up tomorrow." is one follow-up.
DELIVERY = compile_pattern("(?:send|set up) ")
_DELIVERING = build_alternation(
    """send, set, do, get, arrange, book, schedule, sort, handle, organi[sz]e, email, mail, post,
    put, ship, drop off, upload, process, take care of,
    have something(?: ready| for (?:her|him|them))?"""
)
_PARTICLE = r"(?: up| out| over| together| done)"
# "send it over to her"
PRONOUN_DELIVERY = compile_pattern(
    rf"{_DELIVERING}(?: it| that| them| those)?{_PARTICLE}?(?P<recipient> to (?:her|him|them))?"
)
RECIPIENT = compile_pattern(r"\b(?:her|him|them|to)\b")
OBJECT_END = compile_pattern(r"(?= (?:before|after|if|when|once) |$)")
PREPARATION = compile_pattern(r"(?:draft|write|prepare|finish|revise|redo|put together) ")
# "send it over to | Jack"
HANDOVER = compile_pattern(r"(?:send|email|get) (?:it|that) (?:over )?to ")
NEEDED_THING = compile_pattern(r"(?:get|waiting (?:for|on)) (?P<object>(?!back\b)(?!.* to ).+)")
AWAITED_DELIVERY = compile_pattern(
    rf"(?P<lead>waiting for [^ ]+ to (?:send|email|forward|mail|bring))(?: {_IT})?(?: over)?"
)


def move_back_reference(clause: str) -> str:
    """Turn "before that, read her proposal" into "read her proposal before that"."""
    return LEADING_BACK_REFERENCE.sub(r"\2 \1", clause)


def describe_request(remark: str, topic: str) -> str | None:
    """Turn "needs it in writing" into "send it in writing (<topic>)", unless `topic` is a thing."""
    request = REQUEST.fullmatch(remark)
    if not request or (topic and not has_verb(topic)):
        return None
    action = f"{'get' if request['state'] else 'send'} {request['object']}"
    return f"{action} ({topic})" if topic else action


def merge_actions(previous_action: str, action: str) -> str | None:
    """Return one action for both, if `action` only says who delivers the previous object."""
    if DELIVERY.match(previous_action) and (delivery := PRONOUN_DELIVERY.fullmatch(action)):
        if not delivery["recipient"] or RECIPIENT.search(previous_action):
            return previous_action
        return OBJECT_END.sub(delivery["recipient"], previous_action, count=1)
    # "Draft the contract, send it to Jack"
    if PREPARATION.match(previous_action) and HANDOVER.match(action):
        return f"{previous_action} and {action}"
    # "Need her statements, she'll send Wednesday"
    needed, awaited = NEEDED_THING.fullmatch(previous_action), AWAITED_DELIVERY.fullmatch(action)
    return f"{awaited['lead']} {needed['object']}" if needed and awaited else None
