"""Keeps the words of a private reminder that the contact can read."""

import re

from warmlist.drafts.assistant import plain_text, vocabulary
from warmlist.drafts.assistant.plain_text import DETERMINER, FUNCTION_WORD, remove_time_expressions
from warmlist.drafts.generator import Phrase
from warmlist.voice_notes.extraction.lexicon.verbs import (
    ACTION,
    AUXILIARY,
    PLAIN_ACTION,
    THIRD_PERSON,
)
from warmlist.voice_notes.spoken_dates.vocabulary import MONTH, WEEKDAY

MAX_WORD_COUNT = 18
MAX_CLAUSE_WORD_COUNT = 14
MAX_ITEM_WORD_COUNT = 4

# "The will" is a document.
_FINITE_AUXILIARY = rf"(?!will (?:back|and|to|for)\b|will$){AUXILIARY}"
# Begins a reason, a condition or a remark, which is for the user alone.
_ASIDE = re.compile(
    r"(?:^|,?\s)(?:because|cos|since|as|so|but|though|although|before|after|until|till|while|when"
    r"|once|if|unless|even|only|which|who|that|whether|without|otherwise|then|or else|in case"
    r"|s?he|they|we|i|not|no|never|nothing|maybe|probably|hopefully|apparently|frankly"
    r"|tbh|lol|god|anyway|slowest|worst|anything|whatever|like(?= \w+ (?:point|hundred))"
    rf"|pending|{_FINITE_AUXILIARY})(?![\w-]).*"
    # An infinitive of purpose, as in "to keep her sweet".
    rf"|(?<!link)(?<!form)\sto (?!{WEEKDAY}\b|{DETERMINER} |me\b|us\b|him\b|her\b"
    rf"|them\b|(?-i:[A-Z\d])|\w+ \d|{vocabulary.AGENT.pattern}).*"
    rf"|, {THIRD_PERSON}\b.*| (?:on|about) (?:what|how|why) .*",
    re.I,
)
_LINK = re.compile(r"(?=,? (?:and|with|for|about|on|of|to|from|in|at|plus) |[,:] )", re.I)
# A listed judgement, or an unlisted modifier with the form of an adjective: "ghastly", "rip-off".
_OPINION_MODIFIER = re.compile(
    rf"{vocabulary.JUDGEMENT_MODIFIER.pattern},? |(?<![\w'-])"
    rf"(?!{vocabulary.NEUTRAL_MODIFIER.pattern}|{vocabulary.WORK_SUBJECT.pattern})"
    rf"(?!(?:pre|re|e|in|on|non|co|sub|cross|multi)-|(?:\w+-)?{ACTION}\w?e?d? |{ACTION}-\w+ "
    r"|\w+-to-\w+ |\w+-(?:free|year|month|week|day|bed|page|party|term|time|end) )"
    r"(?-i:[a-z]{2,}(?:ous|ful|less|[a-df-z]ed|(?:[bdgklmpsz]|tt|ff|[cst]h)y)|[a-z]+(?:-[a-z]+)+)"
    rf",? (?=\w)(?!{FUNCTION_WORD}|{DETERMINER} )",
    re.I,
)
_REMARK = re.compile(
    rf"^:|\b(?:her|his|their) old |{vocabulary.JUDGEMENT.pattern}|{_OPINION_MODIFIER.pattern}", re.I
)
_NEEDS_NO_ARTICLE = re.compile(
    rf"(?:{DETERMINER}|(?!20\d\d|\d+ days? )\d+|one|two|three|four|five|six|ten|more|several"
    rf"|(?:(?-i:[A-Z])\w+|(?:last|next|this) \w+|today)'s|\w+ing {DETERMINER})\s"
    r"|(?:(?:\w+ )?planning|marketing|hiring|pricing|timing|availability|next steps|progress"
    r"|everything|things|legal)$"
    r"|(?:payment|access|approval|confirmation|permission|proof|notice|sign-off)"
    r"(?:$| (?:of|to|on|for) )"
    r"|(?:invoice|order|PO|clause|section|form|flat|unit|phase) #?\d"
    r"|https?:|www\.|v\d|(?:mrs?|ms|dr) |\w+ing (?:me|us|you|partner)\b",
    re.I,
)
# The object of a preposition that is a verb, a pronoun, a plural, a number or an idiom.
_COMPLETE_OBJECT = re.compile(
    rf"^(?:{FUNCTION_WORD}|{PLAIN_ACTION}|book |h(?:im|er)\b|them\b)|(?:[^s]s|ing|\d|\b(?:one|two"
    r"|three|end)|^(?:review|lunch|coffee|dinner|sale|feedback|address|approval|payment))$| per "
)
# Where a dictated noun phrase runs on into another clause: "the plans | her taste is awful".
_RUN_ON = re.compile(
    rf" (?!(?:{FUNCTION_WORD}|or|of|plus|into|near|under|via|per|all|both|half|between|during"
    r"|against|through|across|off|up|out|behind|outside|inside|around|book|\w+ing) )(\S*[^\s,])"
    rf"(?: |, (?!the |an? ))(?:{DETERMINER}|also) .*| things?$(?<!the thing)"
    rf"|,? (?:\w+ )?and {PLAIN_ACTION}$"
    rf"|,?(?: and)? (?:{ACTION}|let|brace) (?:you|me|it|back to)\b.*",
)
_CLAUSE_END = re.compile(r", | (?:but|because|cos|so|before|and(?! ready)|or not|or else)\b")
STATEMENT = re.compile(
    rf"(?:s?he|they|it|no|not|never|don't|maybe|tell)\b|\w+ed (?:{DETERMINER}|him|them|to|about)\b"
    rf"|[^,]*\b(?:{_FINITE_AUXILIARY}|(?!costs|works|covers){THIRD_PERSON}|\w+'s (?:at|too))\b",
    re.I,
)
_COMMON_WORD = rf"{ACTION}|{DETERMINER}|new|\w+ed"


def trim_phrase(text: str) -> str:
    """Return the start of `text`, up to its first aside or judgement. It may be empty."""
    plain = re.sub(r"\b(of|at|about|for|with|on) that ", r"\1 the ", remove_time_expressions(text))
    plain = remove_time_expressions(_ASIDE.sub("", plain))
    head, *tails = _LINK.split(_remove_comma_remark(plain))
    kept = _OPINION_MODIFIER.sub("", head)
    if vocabulary.JUDGEMENT.search(kept) or len(kept.split()) > MAX_WORD_COUNT:
        return ""
    if kept != head:
        kept = re.sub(r"\ban? ", "the ", kept, count=1)
    for tail in tails:
        if _REMARK.search(tail) or len((kept + tail).split()) > MAX_WORD_COUNT:
            break
        kept += _restore_article(tail)
    kept = re.sub(rf"(?: (?:{DETERMINER}(?<!her)|and|or|with|for|about|on|of|to|what))+$", "", kept)
    return plain_text.convert_to_second_person(kept.removeprefix("the version of ")).strip(" ,:")


def _remove_comma_remark(text: str) -> str:
    """A comma starts a remark, unless short items follow and end in "and" or a document."""
    # The comma of "the bloated, shameless quote" only separates modifiers.
    text = re.sub(rf"\b({DETERMINER} (?={_OPINION_MODIFIER.pattern})[\w-]+),", r"\1", text)
    head, *items = text.split(", ")
    word_counts = [len(item.partition(" and ")[0].split()) for item in items]
    if not items or max(word_counts) > MAX_ITEM_WORD_COUNT:
        return head
    if re.search(r"\band (?!one\b)", items[-1]):
        return text
    is_list = vocabulary.DELIVERABLE.fullmatch(items[-1].rpartition(" ")[2])
    return f"{', '.join([head, *items[:-1]])} and {items[-1]}" if is_list else head


def _restore_article(tail: str) -> str:
    """Turn " for bathroom refit" into " for the bathroom refit"."""
    match = re.fullmatch(r" (for|with|on|about|to|from|of) ((?:[a-z]|(?<!to )[A-Z]{2}).*)", tail)
    if not match or _COMPLETE_OBJECT.search(match[2]) or _NEEDS_NO_ARTICLE.match(match[2]):
        return tail
    is_known = vocabulary.WORK_SUBJECT.search(match[2]) or vocabulary.AGENT.search(match[2])
    is_compound = re.fullmatch(r" (?:for|about)(?: [a-z]+){2,}(?<!al)", tail)
    return f" {match[1]} the {match[2]}" if is_known or is_compound else tail


def build_noun_phrase(text: str) -> str:
    """Return `text` trimmed and with an article, or "" if nothing of it names a thing."""
    phrase = trim_phrase(re.sub(r"^that ", "the ", text, flags=re.I))
    if not is_name(phrase):
        phrase = _RUN_ON.sub(lambda match: f" {match[1]}" if match[1] else "", f" {phrase}").strip()
    phrase = re.sub(rf"^(?!{DETERMINER} )([a-z]+) ([£$€₹][\d,.]+k?)$", r"\2 \1", phrase)
    if re.match(rf"(?:{DETERMINER}|stuff|one|both of you)?\W*$|{FUNCTION_WORD}", phrase, re.I):
        return ""
    if _NEEDS_NO_ARTICLE.match(phrase):
        return re.sub(rf"^{DETERMINER}\b", lambda match: match[0].lower(), phrase, flags=re.I)
    return phrase if is_name(phrase) else f"the {phrase}"


def word_expected_thing(text: str) -> str:
    thing = re.sub(r"^(?:the|an) (?:news|update|word|yes/no) on ", "", build_noun_phrase(text))
    return re.sub(r"^(the|an?) (?=feedback|thought|input|decision|answer|comment)", "your ", thing)


def word_instruction(clause: str, beneficiary: str) -> str:
    """Return `clause` as a verb phrase whose object has an article, or "" if it has no object."""
    verb, _, rest = trim_phrase(clause).partition(" ")
    verb = "introduce" if verb == "intro" else verb
    noun = re.sub(r"^(?:(?:you|me|up|off|out|over|into|through|together|back)(?: |$))+", "", rest)
    particles = rest.removesuffix(noun)
    is_vague = not noun or re.match(r"\w+ (?:it|that|one|them(?! (?:the|an?|to)\b))\b", clause)
    # Whoever is asked or chased must be a known third party, or else it may be an epithet.
    is_known = is_name(noun) or vocabulary.PERSON.search(noun) or noun.endswith(" for you")
    is_unclear = (verb in ("ask", "chase") and not is_known) or (verb == "ask" and " " not in noun)
    if is_vague or is_unclear or vocabulary.SENSITIVE.search(noun):
        return ""
    if re.match(r"(?:introduce to|connect with|book in for) ", f"{verb} {noun}"):
        particles = f"{beneficiary} "
    noun = noun if verb == "help" else build_noun_phrase(noun) or noun
    return f"{verb} {particles}{noun}"


def is_name(phrase: str) -> bool:
    """Return True for "Sam", "HMRC" and "Sam the quote", and False for "Ferris case study"."""
    ending = rf"(?=$| (?:{DETERMINER} |{FUNCTION_WORD}|two|three))"
    match = re.match(rf"(?:[A-Z][a-z]*(?: [A-Z][a-z]+)?|HMRC){ending}", phrase)
    return bool(match and not vocabulary.WORK_SUBJECT.search(match[0]))


def lowercase_first_word(text: str) -> str:
    """Undo the capital that starts a sentence, unless the word may be a name or an acronym."""
    first_word, _, remainder = text.partition(" ")
    is_known = vocabulary.WORK_SUBJECT.match(text) or re.fullmatch(_COMMON_WORD, first_word, re.I)
    may_be_name = first_word.endswith("'s") or re.match(r"[A-Z][a-z]|case stud|account", remainder)
    may_be_name = may_be_name or re.fullmatch(MONTH, first_word, re.I)
    is_common = re.fullmatch(r"\w[a-z'-]+,?", first_word) and (is_known or not may_be_name)
    is_brand = first_word in ("Google", "Zoom", "Instagram", "Christmas")
    return text[0].lower() + text[1:] if is_common and not is_brand else text


def word_clause(clause: str) -> str:
    """Return the start of `clause` in the second person, or "" if it may be private."""
    text = _CLAUSE_END.split(clause)[0]
    is_private = vocabulary.JUDGEMENT.search(text) or vocabulary.SENSITIVE.search(text)
    is_too_long = len(text.split()) > MAX_CLAUSE_WORD_COUNT
    return "" if is_private or is_too_long else plain_text.convert_to_second_person(text)


def build_question(clause: str) -> Phrase:
    wording = word_clause(re.sub(r"^if |^does |^(?=s?he |they )", "whether ", clause))
    if re.search(r"^$|\b(?:it|I|we|much|what.* budget|pay|paid|passes|dies)\b", wording):
        return Phrase("follow_up")
    wording = re.sub(r"^whether (?=ok|happy)", "whether you are ", wording)
    return Phrase("question", wording=re.sub(r"^how (?=[a-z]+ went)", "how the ", wording))


def build_news(clause: str) -> Phrase:
    """News that may be unwelcome, or out of date, becomes a request to talk."""
    wording = word_clause(clause)
    is_bad = re.search(r"n't|\b(?:no|not|never|up|pushed|delayed|postponed)\b|^you\b", wording)
    may_be_stale = re.search(r"\b(?:today|tonight|tomorrow|yesterday|next|this|last)\b", wording)
    if is_bad or may_be_stale or not (STATEMENT.match(wording) or "ed " in f"{wording} "):
        return Phrase("talk_request")
    # The normaliser reads "the slab's booked" as "has booked".
    return Phrase("news", wording=_add_article(wording.replace(" has booked", " is booked")))


def word_when(clause: str) -> str:
    """Return the words that follow a promise with no due date: " once the deposit is in"."""
    match = re.search(r" (?:once|when|as soon as) (.+)", clause)
    if match is None:
        return " shortly"
    wording = word_clause(match[1])
    is_work = vocabulary.WORK_SUBJECT.search(wording) and not re.search(r"\b(?:I|we)\b", wording)
    return f" once {_add_article(wording)}" if is_work else " as soon as I can"


def _add_article(clause: str) -> str:
    has_subject = re.match(rf"{DETERMINER} |(?:I|we|it|you|there)\b|[A-Z][a-z]", clause)
    return clause if has_subject else f"the {clause}"
