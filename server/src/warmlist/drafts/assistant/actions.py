"""Reads what a follow-up of the user's asks for. Text that fits no rule keeps a neutral frame."""

import re
from dataclasses import replace
from itertools import takewhile

from warmlist.drafts.assistant import action_rules as rules
from warmlist.drafts.assistant import own_words, plain_text, vocabulary
from warmlist.drafts.assistant.own_words import build_noun_phrase, trim_phrase, word_instruction
from warmlist.drafts.generator import Person, Phrase
from warmlist.voice_notes.extraction.lexicon.cues import REQUEST_FOR_OBJECT

# Only these count after the first clause, since a later clause is often a tactic.
_PLAIN_BUSINESS_KEYS = ("delivery", "meeting", "apology", "question")
_OWN_TIME = re.compile(r"^let you know (?:if|when) | next (?:delivery|visit)")


def parse_user_actions(text: str, contact: Person) -> list[Phrase]:
    """Return the first action, and any later one that is plain business."""
    clauses = [
        own_words.lowercase_first_word(clause)
        for sentence in plain_text.split_sentences(text, contact)
        for clause in rules.NEXT_ACTION.split(_remove_preamble(sentence))
    ]
    phrases: list[Phrase] = []
    has_instruction = False
    for clause in takewhile(lambda clause: not rules.PROHIBITION.match(clause), clauses):
        phrase, is_instruction = _parse_clause(clause), bool(rules.VERB.match(clause))
        key = phrase and phrase.key
        if key == "call" and phrases and not has_instruction:
            # "gas cert due, ring him" names the topic first.
            phrases, phrase, is_kept = [], Phrase("call", phrases[0].thing), True
        elif key == "to_do":
            # Beside another clause, words that no rule knows are often the remark: "Drama queen".
            is_kept = len(clauses) == 1
        elif has_instruction or phrases:
            is_kept = is_instruction and key in _PLAIN_BUSINESS_KEYS
        else:
            is_kept = clause is clauses[0] or is_instruction
        if phrase and is_kept:
            # The promises of one follow-up share its deadline, which is said once.
            is_timed = phrases or _OWN_TIME.search(phrase.wording)
            phrases.append(replace(phrase, when="" if is_timed else own_words.word_when(clause)))
        has_instruction = has_instruction or is_instruction
    return phrases


def _remove_preamble(sentence: str) -> str:
    """Remove the dates too, except from news, where they are the point."""
    plain = rules.PREAMBLE.sub("", plain_text.remove_time_expressions(sentence))
    is_news = rules.RULES["news"].fullmatch(plain) and not rules.RULES["reply"].fullmatch(plain)
    return rules.PREAMBLE.sub("", sentence) if is_news else plain


def _parse_clause(clause: str) -> Phrase | None:
    words = trim_phrase(clause)
    if vocabulary.INTERNAL_VERB.match(clause) or vocabulary.INTERNAL_WORK.search(words):
        return None
    for kind, rule in rules.RULES.items():
        if match := rule.fullmatch(clause):
            return _build_phrase(kind, match["rest"] or "", clause)
    is_tactic = re.search(r" (?:if|unless|whether) (?:s?he|his|her|they|no|nothing) ", clause)
    if is_tactic or vocabulary.SENSITIVE.search(words) or vocabulary.GESTURE.search(words):
        return None
    if request := re.fullmatch(rf"(?:s?he |they )?{REQUEST_FOR_OBJECT} ((?!to ).+)", clause):
        thing = build_noun_phrase(request[1])
        return _build_delivery(thing, clause) if vocabulary.DELIVERABLE.search(thing) else None
    if not rules.VERB.match(clause):
        return _parse_noun_clause(clause)
    is_service = vocabulary.SERVICE_VERB.match(clause)
    return _build_promise(word_instruction(clause, "you")) if is_service else None


def _parse_noun_clause(clause: str) -> Phrase | None:
    """Read a follow-up with no verb, such as "NDA + SOW"."""
    plain = re.sub(r" (?:to|for) (?:him|her|them)$| to be \w+.*", "", clause)
    thing, words = build_noun_phrase(plain), trim_phrase(plain)
    if not re.search(r"\w{3}", thing) or own_words.STATEMENT.match(plain.partition(" pending")[0]):
        return None
    if rules.PREDICATE.search(plain) and re.search(r"unpaid|overdue|\bnot\b|owing", plain):
        return _build_phrase("status", plain, clause)
    if vocabulary.DELIVERABLE.search(thing) or re.search(r" to (?:him|her|them)$", clause):
        return _build_delivery(thing, f"send {plain}")
    if vocabulary.WORK_SUBJECT.fullmatch(thing.rpartition(" ")[2]):
        return _build_phrase("reply", plain, clause)
    is_vague = " " not in words or re.search(r"\b(?:it|you|your|me)\b|\d\w\w$|^left ", words)
    return None if is_vague else Phrase("to_do", wording=words)


def _build_phrase(kind: str, rest: str, clause: str) -> Phrase | None:
    """`rest` is the group of that name in the rule for `kind`."""
    thing = "" if re.match(r"(?:how|what|why)\b", rest) else build_noun_phrase(rest)
    if kind not in ("delivery", "apology") and vocabulary.SENSITIVE.search(thing):
        thing = ""
    match kind:
        case "delivery":
            return _build_delivery(thing, clause)
        case "price":
            document = clause.split()[0].lower().replace("price", "quote")
            thing = "" if re.match(r"the (?:high|low|up)\b", thing) else thing
            return _build_delivery(f"the {document}{thing and f' for {thing}'}", clause)
        case "answer" if wording := own_words.word_clause(rest):
            return _build_promise(f"let you know {wording}")
        case "reply" | "review" | "answer":
            return Phrase("reply", thing, f"get back to you{thing and f' on {thing}'}")
        case "verification":
            is_about_work = vocabulary.WORK_SUBJECT.search(rest) or "qualif" in rest
            wording = own_words.word_clause(rest) if is_about_work else ""
            return _build_promise(wording and f"check {wording}")
        case "question":
            return own_words.build_question(rest)
        case "news":
            return None if vocabulary.GESTURE.search(rest) else own_words.build_news(rest)
        case "apology":
            cause = trim_phrase(rest) if thing and re.match(r"\w+ing ", rest) else thing
            return Phrase(kind, cause or "what happened")
        case "request":
            return build_request(word_instruction(rest, "me"))
        case "ask_for" if thing:
            return _build_request_for(re.sub(r" (?:from|off) (?:him|her|them)\b", "", rest))
        case "meeting":
            return _build_meeting(rest)
        case "call":
            return Phrase(kind, thing)
        case "status":
            thing = thing and build_noun_phrase(rules.PREDICATE.sub("", rest))
            thing = "" if own_words.is_name(thing) else thing
    return Phrase("status" if kind == "check_in" else kind, thing) if thing else Phrase("follow_up")


def build_request(wording: str) -> Phrase:
    return Phrase("request", wording=wording) if wording else Phrase("follow_up")


def _build_request_for(text: str) -> Phrase | None:
    thing = own_words.word_expected_thing(text)
    if re.search(r"\b(?:referrals?|intros?|introductions?)$", thing):
        return Phrase("referral")
    if praise := re.search(r"\b(?:Google )?(?:review|testimonial|recommendation)\b", thing, re.I):
        return build_request(f"write me a short {praise[0]}")
    is_tactic = re.search(r"\b(?:better|more|lower|discount|raise)\b", thing)
    return None if is_tactic else build_request(thing and f"let me have {thing}")


def _build_delivery(thing: str, clause: str) -> Phrase | None:
    is_work = re.search(r" (?:quote|invoice|estimate|proposal|menu|album|photos|gallery)\b", thing)
    is_gesture = vocabulary.GESTURE.search(thing) and not is_work
    if not thing or is_gesture or re.fullmatch(r"\w+ (?:card|note)", thing):
        return None
    # The recipient is someone else in "send Bob the deck" and "share it with her team".
    is_link = re.search(r"\b(?:links?|access|changes|answers|keys?|guide|intro\w*) to ", thing)
    is_shared = clause.startswith("share") and re.search(r" with (?:[A-Z]|your )", thing)
    is_returned = clause.startswith("give") and thing.endswith(" back")
    if own_words.is_name(thing) or is_shared or is_returned or (" to " in thing and not is_link):
        return _build_promise(word_instruction(clause, "you"))
    if treat := re.match(r"(?:an? |the )(coffee|lunch|dinner|drink|beer|pint)(?=$| for)", thing):
        return _build_meeting(treat[1])
    if reply := re.fullmatch(r"an? (?:answer|reply|response|update)(?: (?:on|about) (.+))?", thing):
        return _build_phrase("reply", reply[1] or "", clause)
    return Phrase("delivery", thing, f"send you {thing}")


def _build_meeting(rest: str) -> Phrase | None:
    thing = re.sub(r"^next ", "our next ", re.sub(r" with you\b(?! and)", "", trim_phrase(rest)))
    if work := re.match(r"a (?:day|date|time) to (.+)", rest):
        thing = f"a time to {word_instruction(work[1], 'you') or 'talk'}"
    if not thing or vocabulary.SENSITIVE.search(thing) or thing.startswith(("your ", "board ")):
        return None
    if not re.match(rf"(?:{plain_text.DETERMINER}|coffee|lunch|dinner|\w+[^s]s)\b", thing):
        thing = f"an {thing}" if thing[0] in "aeio" else f"a {thing}"
    return Phrase("meeting", thing, thing)


def _build_promise(wording: str) -> Phrase | None:
    return Phrase("promise", wording=wording) if wording else None
