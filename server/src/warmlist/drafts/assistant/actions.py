"""Reads what a follow-up of the user's asks for. Text that fits no rule keeps a neutral frame."""

import re
from dataclasses import dataclass, replace
from itertools import takewhile

from warmlist.drafts.assistant import action_rules as rules
from warmlist.drafts.assistant import own_words, plain_text, statements, vocabulary
from warmlist.drafts.assistant.own_words import build_noun_phrase, trim_phrase
from warmlist.drafts.assistant.plain_text import DETERMINER
from warmlist.drafts.generator import Person

# Only these count after the first clause, since a later clause is often a tactic.
_PLAIN_BUSINESS_KINDS = ("send", "meeting", "appointment", "apology", "question")


@dataclass(frozen=True)
class Action:
    kind: str
    """`send`, `reply`, `task`, `check_in`, `call`, `event`, or else the key of a phrase set."""
    thing: str = ""
    """A noun phrase."""
    wording: str = ""
    """A verb phrase, the clause of a question or of news, or the text of a `to_do`."""
    condition: str | None = None
    """For an undated promise: " once the deposit is in". "" omits the deadline of any promise."""


def parse_user_actions(text: str, contact: Person) -> list[Action]:
    """Return the first action, and any later one that is plain business."""
    clauses = [
        own_words.lowercase_first_word(clause)
        for sentence in plain_text.split_sentences(text, contact)
        for clause in rules.NEXT_ACTION.split(_remove_preamble(sentence))
    ]
    actions: list[Action] = []
    has_instruction = False
    for clause in takewhile(lambda clause: not rules.PROHIBITION.match(clause), clauses):
        action = _parse_clause(clause)
        is_instruction = bool(rules.VERB.match(clause) or (action and action.kind == "apology"))
        if action and action.kind == "call" and actions and not has_instruction:
            # "gas cert due, ring him" names the topic first.
            actions, action, is_kept = [], Action("call", actions[0].thing), True
        elif action and action.kind == "to_do":
            # Beside another clause, words that no rule knows are often the remark: "Drama queen".
            is_kept = len(clauses) == 1
        elif has_instruction or actions:
            is_kept = bool(action and is_instruction and action.kind in _PLAIN_BUSINESS_KINDS)
        else:
            is_kept = clause is clauses[0] or is_instruction
        if action and is_kept:
            is_timed = re.search(
                r"^let you know (?:if|when) | next (?:delivery|visit)", action.wording
            )
            actions.append(
                replace(action, condition="" if is_timed else statements.word_condition(clause))
            )
        has_instruction = has_instruction or is_instruction
    return actions


def _remove_preamble(sentence: str) -> str:
    """Remove the dates too, except from news, where they are the point."""
    plain = rules.PREAMBLE.sub("", plain_text.remove_time_expressions(sentence))
    is_news = rules.RULES["news"].fullmatch(plain) and not rules.RULES["reply"].fullmatch(plain)
    return rules.PREAMBLE.sub("", sentence) if is_news else plain


def _parse_clause(clause: str) -> Action | None:
    if favor := re.fullmatch(rf"(?:research|look up|find out about) (.+) for {rules.THEM}", clause):
        return _build_action("reply", favor[1], clause)
    phrase = trim_phrase(clause)
    if vocabulary.INTERNAL_VERB.match(clause) or vocabulary.INTERNAL_WORK.search(phrase):
        return None
    for kind, rule in rules.RULES.items():
        if match := rule.fullmatch(clause):
            return _build_action(kind, match["rest"] or "", clause)
    is_tactic = re.search(r" (?:if|unless|whether) (?:s?he|his|her|they|no|nothing) ", clause)
    if is_tactic or vocabulary.SENSITIVE.search(phrase) or vocabulary.GESTURE.search(phrase):
        return None
    if request := rules.CONTACT_REQUEST.fullmatch(clause):
        thing = build_noun_phrase(request["rest"])
        return Action("send", thing) if vocabulary.DELIVERABLE.search(thing) else None
    if not rules.VERB.match(clause):
        return _parse_noun_clause(clause)
    return _build_task(clause) if vocabulary.SERVICE_VERB.match(clause) else None


def _parse_noun_clause(clause: str) -> Action | None:
    """Read a follow-up with no verb, such as "NDA + SOW"."""
    plain = re.sub(rf" (?:to|for) {rules.THEM}$| to be \w+.*", "", clause)
    thing, phrase = build_noun_phrase(plain), trim_phrase(plain)
    if not re.search(r"\w{3}", thing) or rules.STATEMENT.match(plain.partition(" pending")[0]):
        return None
    if rules.PREDICATE.search(plain) and re.search(r"unpaid|overdue|\bnot\b|owing", plain):
        return _build_action("status", plain, clause)
    if vocabulary.DELIVERABLE.search(thing) or re.search(rf"^price | to {rules.THEM}$", clause):
        return _build_delivery(thing, f"send {plain}")
    if vocabulary.WORK_SUBJECT.fullmatch(thing.rpartition(" ")[2]):
        return Action("reply", thing)
    has_pronoun = re.search(r"\b(?:it|you|your|me)\b|\d\w\w$|^left ", phrase)
    is_vague = has_pronoun or " " not in phrase
    return None if is_vague else Action("to_do", wording=phrase)


def _build_action(kind: str, rest: str, clause: str) -> Action | None:
    thing = "" if re.match(r"(?:how|what|why)\b", rest) else build_noun_phrase(rest)
    if kind != "send" and vocabulary.SENSITIVE.search(thing):
        thing = ""
    match kind:
        case "question":
            return build_question(rest)
        case "verification":
            is_about_work = vocabulary.WORK_SUBJECT.search(rest) or "qualif" in rest
            wording = statements.word_clause(rest) if is_about_work else ""
            return Action("task", wording=f"check {wording}") if wording else None
        case "answer":
            wording = statements.word_clause(rest)
            return Action("task", wording=f"let you know {wording}") if wording else Action("reply")
        case "news" if not vocabulary.GESTURE.search(rest):
            wording = statements.word_news(rest)
            return Action(kind if wording else "talk_request", wording=wording)
        case "news":
            return None
        case "apology":
            cause = trim_phrase(rest) if re.match(r"\w+ing ", rest) else build_noun_phrase(rest)
            return Action(kind, cause or "what happened")
        case "request":
            wording = word_instruction(rest, "me")
            return Action(kind, wording=wording) if wording else Action("check_in")
        case "send":
            return _build_delivery(thing, clause)
        case "price":
            document = clause.split()[0].lower().replace("price", "quote")
            thing = "" if re.match(r"the (?:high|low|up)\b", thing) else thing
            return Action("send", f"the {document}{thing and f' for {thing}'}")
        case "meeting" | "appointment":
            return _build_meeting(kind, rest)
        case "scheduling":
            wording = word_instruction(rest, "you")
            return Action("meeting", f"a time to {wording}") if wording else None
        case "call":
            return Action("call", thing)
        case "status":
            thing = thing and build_noun_phrase(rules.PREDICATE.sub("", rest))
            thing = "" if own_words.is_name(thing) else thing
        case "look" if thing:
            return Action("task", wording=f"take a look at {thing}")
        case "reply" | "review":
            return Action("reply", thing)
        case "ask_for" if thing:
            return _build_request(re.sub(rf" (?:from|off) {rules.THEM}\b", "", rest))
    return Action("status" if kind == "check_in" else kind, thing) if thing else Action("check_in")


def build_question(clause: str) -> Action:
    if re.match(rf"how .*{vocabulary.MEDICAL_PROCEDURE.pattern} went", clause):
        return Action("recovery_check")
    wording = statements.word_question(clause)
    return Action("question" if wording else "check_in", wording=wording)


def _build_request(text: str) -> Action | None:
    thing = word_expected_thing(text)
    if re.search(r"\b(?:referrals?|intros?|introductions?)$", thing):
        return Action("referral")
    if praise := re.search(r"\b(?:Google )?(?:review|testimonial|recommendation)\b", thing, re.I):
        return Action("request", wording=f"write me a short {praise[0]}")
    if introduction := re.search(r"\bintro\w* to (.+)", thing):
        return Action("request", wording=f"introduce me to {introduction[1]}")
    if re.search(r"\b(?:better|more|lower|discount|raise)\b", thing):
        return None
    return Action("request", wording=f"let me have {thing}")


def word_expected_thing(text: str) -> str:
    thing = re.sub(r"^(?:the|an) (?:news|update|word) on ", "", build_noun_phrase(text))
    thing = re.sub(r"^the yes/no ", "the decision ", thing)
    return re.sub(
        r"^(?:the|an?) (?=feedback|thoughts|input|decision|comments|answer)", "your ", thing
    )


def _build_delivery(thing: str, clause: str) -> Action | None:
    is_work = re.search(r" (?:quote|invoice|estimate|proposal|menu|album|photos|gallery)\b", thing)
    is_gesture = vocabulary.GESTURE.search(thing) and not is_work
    if not thing or is_gesture or re.fullmatch(r"\w+ (?:card|note)", thing):
        return None
    is_shared = clause.startswith("share") and re.search(r" with (?:[A-Z]|your )", thing)
    is_link = re.search(r"\b(?:links?|access|changes|answers|keys?|guide|intro\w*) to ", thing)
    is_returned = clause.startswith("give") and thing.endswith(" back")
    if own_words.is_name(thing) or is_shared or is_returned or (" to " in thing and not is_link):
        return _build_task(clause)
    if treat := re.match(r"(?:an? |the )(coffee|lunch|dinner|drink|beer|pint)(?=$| for)", thing):
        return _build_meeting("meeting", treat[1])
    if reply := re.fullmatch(r"an? (?:answer|reply|response|update)(?: (?:on|about) (.+))?", thing):
        return Action("reply", build_noun_phrase(reply[1] or ""))
    return Action("send", thing)


def _build_meeting(kind: str, rest: str) -> Action | None:
    thing = re.sub(r"^next ", "our next ", re.sub(r" with you\b(?! and)", "", trim_phrase(rest)))
    if not thing or vocabulary.SENSITIVE.search(thing):
        return None
    if kind == "appointment":
        return Action(kind, thing if re.match(rf"{DETERMINER} |\w+'s ", thing) else f"the {thing}")
    if thing.startswith(("your ", "board ")):
        return None
    if not re.match(rf"{DETERMINER} |(?:coffee|lunch|dinner|breakfast|\w+[^s]s)\b", thing):
        thing = f"an {thing}" if thing[0] in "aeio" else f"a {thing}"
    return Action(kind, thing)


def _build_task(clause: str) -> Action | None:
    wording = word_instruction(clause, "you")
    return Action("task", wording=wording) if wording else None


def word_instruction(clause: str, beneficiary: str) -> str:
    """Return `clause` as a verb phrase whose object has an article, or "" if it has no object."""
    verb, _, rest = trim_phrase(clause).partition(" ")
    verb = "introduce" if verb == "intro" else verb
    noun = re.sub(r"^(?:(?:you|me|up|off|out|over|into|through|together|back)(?: |$))+", "", rest)
    particles = rest.removesuffix(noun)
    is_vague = not noun or re.match(r"\w+ (?:it|that|one|them(?! (?:the|an?|to)\b))\b", clause)
    # Whoever is asked or chased must be a known third party, or else it may be an epithet.
    has_unknown_person = verb in ("ask", "chase") and not (
        own_words.is_name(noun) or vocabulary.PERSON.search(noun) or noun.endswith(" for you")
    )
    is_cut_short = verb == "ask" and own_words.is_name(noun) and " " not in noun
    if is_vague or has_unknown_person or is_cut_short or vocabulary.SENSITIVE.search(noun):
        return ""
    if re.match(r"(?:introduce to|connect with|book in for) ", f"{verb} {noun}"):
        particles = f"{beneficiary} "
    if verb == "help":
        return f"{verb} {rest}"
    return f"{verb} {particles}{build_noun_phrase(noun) or noun}"
