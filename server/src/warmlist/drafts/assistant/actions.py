"""Reads what a follow-up asks for. Text that fits no rule keeps its words in a neutral frame."""

import re
from dataclasses import dataclass

from warmlist.drafts.assistant import own_words, vocabulary
from warmlist.drafts.assistant.own_words import DETERMINER, build_noun_phrase, trim_phrase
from warmlist.voice_notes.extraction.lexicon.verbs import ACTION, AUXILIARY, THIRD_PERSON


@dataclass(frozen=True)
class Action:
    kind: str
    """`send`, `reply`, `task`, `check_in`, `awaited`, `event`, or else the key of a phrase set."""
    thing: str = ""
    """A noun phrase."""
    wording: str = ""
    """A verb phrase, the clause of a question, or the text of a `to_do`."""


_THEM = r"(?:him|her|them)"
_TO_THEM = rf"(?: (?:with|to))?(?: {_THEM})?(?: (?:back|up))?"
_ABOUT = r"(?::| about| on| for| to (?:discuss|go over|go through|talk about|talk through))"
# "to my accountant" and "to Sam" name a third party, and begin no remark.
_REMARK = (
    rf" (?:to(?! {DETERMINER} | (?-i:[A-Z]))|and|if|when|after|before|once|because|so|in|either"
    r"|with an?) .*"
)
_SEND = (
    r"(?:(?:re-?)?send|e-?mail|forward|share|text|whatsapp|dm|post|mail|pass|provide|give|owes?"
    r"|shoot|ping|flick|get(?= (?:him|them|her) (?!on )|.* to (?:him|her)$)|promised)"
)
_CHECK_IN = (
    r"(?:follow[ -]?up|check (?:in|back)|chase(?: up)?|nudge|ping|touch base|circle back|reach out"
    r"|get in touch|e-?mail|text|message|contact|revisit|remind|check(?= on | with))"
)
# The first rule that matches a follow-up of the user's decides its kind.
_RULES = {
    "thanks_for": r"(?:send |say )?(?:a )?thanks?(?:[ -]you)?(?: \w+){0,2}? for (?P<rest>.+)",
    "congratulations": r"(?:congratulate \w+|(?:send |say )?congrat\w+) (?:on|for) (?P<rest>.+)",
    "good_luck": r"wish \w+ (?:good )?luck (?:for|with|on|in|at) (?P<rest>.+)",
    "invitation": rf"invite(?: {_THEM})? to (?P<rest>.+)",
    "request": rf"(?:ask|remind|get|chase|tell) {_THEM} to (?P<rest>.+)",
    "ask_for": rf"(?:ask(?: {_THEM})? for|request|get(?= (?:his|her|their) \w+$|.* from {_THEM}$"
    r"| (?:his|her|their) (?:feedback|thoughts|input))) (?P<rest>.+?)(?: from \w+)?",
    "question": rf"(?:{_CHECK_IN}{_TO_THEM} (?:to|and) )?(?:ask|check|see){_TO_THEM} "
    r"(?:that )?(?P<rest>(?:if|whether|how|when|what|which|where|s?he|they) .+)",
    "event": rf"(?:{_CHECK_IN}|call|ring){_TO_THEM} after "
    rf"(?P<rest>(?:{DETERMINER} )?(?:\w+ ){{0,2}}{vocabulary.EVENT.pattern})",
    "reminder": rf"remind(?: {_THEM})? (?:about|of) (?P<rest>.+)",
    "inquiry": rf"ask(?: {_THEM})? (?:about|after) (?P<rest>.+)",
    "reply": r"(?:(?:get|come) back|reply|respond|answer|update|tell(?= \w+ about)"
    r"|let \w+ know(?: (?!about |on ).*)?)"
    rf"{_TO_THEM}(?:{_ABOUT} (?P<rest>.+)| (?:if|when|whether|what|how|s?he|that) .*)?",
    "call": r"(?:call|ring|phone|talk|speak|catch up|(?:give|owe) \w+ a (?:call|ring))"
    rf"{_TO_THEM}(?:{_ABOUT} (?P<rest>.+)|{_REMARK})?",
    "check_in": rf"{_CHECK_IN}{_TO_THEM}"
    rf"(?:{_ABOUT} (?P<rest>.+)|{_REMARK}| \d+ (?:day|week|month)s?)?",
    "status": rf"(?:chase(?: up)?|follow[ -]?up) (?!(?:[a-z]+ )?{vocabulary.AGENT.pattern})"
    rf"(?!(?!{vocabulary.WORK_SUBJECT.pattern})(?-i:[A-Z][a-z]+ ){{1,2}}(?:for|about|on) )"
    r"(?P<rest>.+)",
    "talk_request": rf"(?:tell|inform) {_THEM} (?!nothing|.*{vocabulary.GESTURE.pattern})"
    r"(?P<rest>.+)",
    "price": rf"(?:quote|invoice|estimate)(?: {_THEM})?(?: (?:for|on))?(?: (?P<rest>[a-z].*))?",
    "send": rf"(?:{_SEND}|(?:get|come) back{_TO_THEM} with)"
    r"(?: (?:him|them|her(?! .* to (?-i:[A-Z]))))?(?: (?:over|out|on|along|across|through|back))?"
    rf" (?P<rest>.+?)(?: (?:over|across))?(?: (?:to|with|for) {_THEM}(?:,.*|{_REMARK})?)?",
    "review": r"(?:review|read|look (?:over|at)) (?P<rest>(?!meeting|call).+)",
    "meeting": r"(?:(?:book|schedule|set up|arrange|organi[sz]e|grab|plan|have|get|meet)(?: in)?"
    rf"{_TO_THEM}(?: for)? |take \w+ (?:out )?(?:to|for) )?"
    rf"(?P<rest>(?:(?:an?|the) )?(?:(?!{ACTION} )[\w-]+ ){{0,2}}?{vocabulary.MEETING.pattern}"
    rf"(?: call| meeting| session)?(?:(?:{_ABOUT}| with| of| at) .+)?)"
    r"(?: (?:when|once|after|before) .+)?",
}
_COMPILED_RULES = {kind: re.compile(pattern, re.I) for kind, pattern in _RULES.items()}
_RESEARCH_FAVOR = re.compile(rf"(?:research|look up|find out about) (?P<rest>.+) for {_THEM}", re.I)
_PREAMBLE = re.compile(
    r"^(?:(?:to ?do|reminder|urgent|action|for him|note):? |please |(?:i |we )?(?:still )?"
    r"(?:need to|have to|got to|must|should|will|promised(?: \w+)? to|said i would|remember to"
    r"|(?:come|go|pop) (?:back|round|over) (?:to|and)|do(?= an? | the )|raise(?= \w* ?invoice)"
    r"|don't forget to|make sure to|double(?= check)) |(?:i|we) (?=owe|promised)|still "
    rf"|(?:s?he )?(?:wants|needs|asked for) (?=(?:\w+ ){{0,2}}{vocabulary.DELIVERABLE.pattern}))+",
    re.I,
)
_AWAITED_PREAMBLE = re.compile(
    r"(?:(?:still )?(?:waiting|wait|awaiting|expecting|chase|needs?)(?: (?:for|on))? )?"
    rf"(?:(?:s?he|they|{_THEM})(?: is| are)? (?=to |will |owe|going |promised |said |sending ))?"
    r"(?:owes? (?:me |us )?|sending "
    r"|(?P<infinitive>(?:going |promised )?to |will |said \w+ would ))?",
    re.I,
)
# A word of ACTION is a noun in "price list", "quote for the roof" and "contract draft".
_VERB = re.compile(
    rf"(?!(?:price|cost|plan|service(?= (?:agreement|report|plan))"
    r"|(?:invoice|order|quote)(?= #?\d+$)"
    r"|process|work|list|shoot|design|copy|brief|deposit|record|stage"
    rf"|credit|screen|interview|offer|survey|demo|contact) (?!{DETERMINER} |up ))"
    rf"{ACTION}(?= (?!for |of |on |and |form\b|list\b|about ))"
    rf"|(?!{DETERMINER} |\w+(?:ing|ed|[^s]s) |{own_words.FUNCTION_WORD})[a-z-]+(?= {DETERMINER} )",
    re.I,
)
_NEXT_ACTION = re.compile(rf"(?:,? (?:and|then|and then) |, |: )(?={_VERB.pattern})", re.I)
_STATEMENT = re.compile(
    rf"(?:s?he|they|it|no|not|never|don't|maybe|tell)\b|\w+ed (?:{DETERMINER} |{_THEM}|to |about )"
    rf"|[^,]*\b(?:{AUXILIARY}|(?!costs|works|covers|needs \w+s\b){THIRD_PERSON})\b",
    re.I,
)
# The predicate of "invoice 2291 still unpaid" or "cheque bounced".
_PREDICATE = re.compile(
    r"(?<!\bthe) still\b.*| (?:\d+ (?:day|week|month)s? |way |very )?"
    r"(?:unpaid|overdue|outstanding|late|missing|pending|owing|(?-i:[a-z]{2,}[a-df-z]ed))"
    r"(?:$|,.*| (?:since|from|after|for|by|despite) .*)",
    re.I,
)


def parse_user_actions(text: str, contact_name: str) -> list[Action]:
    """Return the actions of the first sentence that has any, and any later delivery."""
    actions: list[Action] = []
    for index, sentence in enumerate(own_words.split_sentences(text, contact_name)):
        plain = _PREAMBLE.sub("", own_words.remove_time_expressions(sentence))
        for clause_index, clause in enumerate(_NEXT_ACTION.split(plain)):
            action = _parse_clause(own_words.lowercase_first_word(clause))
            # A later clause is often a tactic, so only a delivery or an appointment counts there.
            is_plain_business = (
                action and action.kind in ("send", "meeting") and _VERB.match(clause)
            )
            if action and (is_plain_business or index == clause_index == 0):
                actions.append(action)
    return actions


def parse_awaited_action(text: str, contact_name: str) -> Action | None:
    sentence = next(iter(own_words.split_sentences(text, contact_name)), "")
    plain = own_words.remove_time_expressions(sentence)
    preamble = _AWAITED_PREAMBLE.match(plain)
    rest = own_words.lowercase_first_word(plain[preamble.end() if preamble else 0 :])
    rest = re.sub(r"^pay(?: up| me)?(?=$|,| on | by )", "payment", rest)
    is_instruction = _VERB.match(_PREDICATE.sub("", rest)) or (preamble and preamble["infinitive"])
    reply = r"(?:hear|get back|come back|let me know|decide|think|have a think|make up|reply|call"
    is_reply = re.match(rf"{reply}|talk|speak|ask|check with|contact)\b", rest)
    if is_reply:
        topic = re.search(rf"{_ABOUT} (.+)", rest)
        rest = topic[1] if topic else ""
    # Someone else is to act for the contact, as in "her solicitor to send the contract".
    elif delegated := re.fullmatch(rf"(?:\S+ ){{1,2}}to {ACTION}(?: over| me)* (.+)", rest):
        rest = delegated[1]
    elif rest != "payment" and is_instruction:
        # Any other verb may be a complaint, as in "stop dithering" or "get her act together".
        is_favor = re.match(rf"(?!get (?!me ))(?:{ACTION}|choose|select|accept)\b", rest)
        wording = _word_instruction(rest, "me") if is_favor else ""
        return Action("request", wording=wording) if wording else Action("check_in")
    thing = _word_expected_thing(_PREDICATE.sub("", rest))
    is_person = own_words.is_name(thing) or vocabulary.PERSON.fullmatch(thing.rpartition(" ")[2])
    if not thing or is_person or vocabulary.SENSITIVE.search(thing) or _STATEMENT.match(thing):
        return Action("check_in")
    return Action("awaited_reply" if is_reply else "awaited", thing)


def _word_expected_thing(text: str) -> str:
    thing = re.sub(
        r"^(?:the|an) (?:news|update|word) on ", "your update on ", build_noun_phrase(text)
    )
    return re.sub(r"^the (?=feedback|thoughts|input|decision|comments)", "your ", thing)


def _parse_clause(clause: str) -> Action | None:
    if favor := _RESEARCH_FAVOR.fullmatch(clause):
        return _build_action("reply", favor["rest"], clause)
    if vocabulary.INTERNAL_VERB.match(clause):
        return None
    for kind, rule in _COMPILED_RULES.items():
        if match := rule.fullmatch(clause):
            return _build_action(kind, match["rest"] or "", clause)
    phrase = trim_phrase(clause)
    is_tactic = re.search(r" (?:if|unless) (?:s?he|they) ", clause)
    if is_tactic or vocabulary.SENSITIVE.search(phrase) or vocabulary.GESTURE.search(phrase):
        return None
    if _VERB.match(clause) and not clause.startswith("tell"):
        return _build_task(clause)
    thing = build_noun_phrase(clause)
    if not re.search(r"\w{3}", thing) or _STATEMENT.match(clause):
        return None
    if vocabulary.DELIVERABLE.search(thing):
        return _build_delivery(thing, f"send {clause}")
    if vocabulary.WORK_SUBJECT.fullmatch(thing.rpartition(" ")[2]):
        return Action("reply", thing)
    is_vague = re.fullmatch(ACTION, phrase) or re.search(r"\b(?:it|you)\b", phrase)
    return None if is_vague else Action("to_do", wording=phrase)


def _build_action(kind: str, rest: str, clause: str) -> Action | None:
    thing = "" if re.match(r"(?:how|what|why)\b", rest) else build_noun_phrase(rest)
    if kind != "send" and vocabulary.SENSITIVE.search(thing):
        thing = ""
    match kind:
        case "question":
            return _build_question(rest)
        case "request":
            wording = _word_instruction(rest, "me")
            return Action(kind, wording=wording) if wording else None
        case "send":
            return _build_delivery(thing, clause)
        case "price":
            return Action("send", f"the {clause.split()[0].lower()}{thing and f' for {thing}'}")
        case "meeting":
            return _build_meeting(rest)
        case "call":
            return Action("meeting", f"a call about {thing}" if thing else "a quick call")
        case "talk_request":
            return Action(kind)
        case "status":
            thing = thing and build_noun_phrase(_PREDICATE.sub("", rest))
            thing = "" if own_words.is_name(thing) else thing
        case "reply" | "review":
            return Action("reply", thing)
        case "ask_for" if thing:
            return _build_request(_word_expected_thing(rest))
    return Action("status" if kind == "check_in" else kind, thing) if thing else Action("check_in")


def _build_question(clause: str) -> Action:
    question = re.split(r",| (?:but|because|so|before|and|or) ", clause)[0]
    question = re.sub(r"^if |^(?=s?he |they )", "whether ", question)
    is_private = vocabulary.JUDGEMENT.search(question) or vocabulary.SENSITIVE.search(question)
    if is_private or re.search(r"\b(?:it|I|we|much|budget|pay|paid)\b", question):
        return Action("check_in")
    wording = own_words.convert_to_second_person(question)
    return Action("question", wording=re.sub(r"^how (?=[a-z]+ went)", "how the ", wording))


def _build_request(thing: str) -> Action | None:
    if re.search(r"\b(?:referrals?|intros?|introductions?)$", thing):
        return Action("referral")
    if praise := re.search(r"\b(?:Google )?(?:review|testimonial|recommendation)\b", thing, re.I):
        return Action("request", wording=f"write me a short {praise[0]}")
    is_bargaining = re.search(r"\b(?:better|more|lower|discount|raise)\b", thing)
    return None if is_bargaining else Action("request", wording=f"send me {thing}")


def _build_delivery(thing: str, clause: str) -> Action | None:
    is_work = re.search(r" (?:quote|invoice|estimate|proposal|menu|album|photos|gallery)\b", thing)
    is_gesture = vocabulary.GESTURE.search(thing) and not is_work
    if not thing or is_gesture or re.fullmatch(r"\w+ (?:card|note)", thing):
        return None
    if re.fullmatch(r"an? (?:quick )?(?:e-?mail|text|message|line)", thing):
        return Action("check_in")
    is_shared = clause.startswith("share") and re.search(r" with (?:[A-Z]|your )", thing)
    is_link = re.search(r"\b(?:links?|access|changes|answers|keys?|guide|intro\w*) to ", thing)
    if own_words.is_name(thing) or is_shared or (" to " in thing and not is_link):
        return _build_task(clause)
    if re.match(r"an? (?:coffee|lunch|drink|beer)\b", thing):
        return Action("meeting", thing)
    if reply := re.fullmatch(r"an? (?:answer|reply|response|update)(?: (?:on|about) (.+))?", thing):
        return Action("reply", build_noun_phrase(reply[1] or ""))
    return Action("send", thing)


def _build_meeting(rest: str) -> Action | None:
    thing = re.sub(r"^next ", "our next ", re.sub(r" with you\b(?! and)", "", trim_phrase(rest)))
    if not thing or vocabulary.SENSITIVE.search(thing) or thing.startswith(("your ", "board ")):
        return None
    if not re.match(rf"{DETERMINER} |(?:coffee|lunch|dinner|breakfast|\w+[^s]s)\b", thing):
        thing = f"an {thing}" if thing[0] in "aeio" else f"a {thing}"
    return Action("meeting", thing)


def _build_task(clause: str) -> Action | None:
    wording = _word_instruction(clause, "you")
    return Action("task", wording=wording) if wording else None


def _word_instruction(clause: str, beneficiary: str) -> str:
    """Return `clause` as a verb phrase whose object has an article, or "" if it has no object."""
    verb, _, rest = trim_phrase(clause).partition(" ")
    verb = "introduce" if verb == "intro" else verb
    noun = re.sub(r"^(?:(?:you|me|up|off|out|over|into|together|back)(?: |$))+", "", rest)
    particles = rest.removesuffix(noun)
    is_vague = not noun or re.match(r"\w+ (?:it|that|them(?! (?:the|an?|to)\b))\b", clause)
    if is_vague or vocabulary.SENSITIVE.search(noun):
        return ""
    if re.match(r"(?:introduce to|connect with|book in for) ", f"{verb} {noun}"):
        particles = f"{beneficiary} "
    return f"{verb} {particles}{build_noun_phrase(noun) or noun}"
