"""Turns the words of a private reminder into words that the contact can read."""

import re

from warmlist.drafts.assistant import vocabulary
from warmlist.voice_notes.extraction.lexicon.verbs import ACTION, AUXILIARY, THIRD_PERSON
from warmlist.voice_notes.extraction.normalization.normalizer import normalize_note

MAX_TEXT_LENGTH = 1000
MAX_WORD_COUNT = 18
MAX_ITEM_WORD_COUNT = 4

DETERMINER = r"(?:an?|the|my|our|your|her|his|their|some|any|this|these|those|both|all|another)"
# A word that no article can precede.
FUNCTION_WORD = (
    r"(?:to|with|for|from|at|on|in|by|about|and|over|round|it|me|you|what|how|why|where|either"
    r"|something|anything|everything|sure|know)\b(?!-)"
)
_WEEKDAY = r"(?:(?:mon|tues|wednes|thurs|fri|satur|sun)day|mon|tues?|weds?|thu(?:rs?)?|fri)"
_MONTH = (
    r"(?:jan(?:uary)?|feb(?:ruary)?|march|april|may|june|july|aug(?:ust)?|sept?(?:ember)?"
    r"|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)"
)
_PERIOD = r"(?:day|week|weekend|month|quarter|year|spring|summer|autumn|fall|winter)"
_TIME_FORMS = (
    rf"(?:(?:this|next|last|every) )?(?:{_WEEKDAY}|tomorrow)(?: morning| afternoon| [ap]m)?",
    rf"(?:this|next|last|every) (?:{_PERIOD}|{_MONTH}|time|morning|afternoon)",
    rf"{_MONTH} \d\d?(?:st|nd|rd|th)?|\d\d?(?:st|nd|rd|th)?(?: of)? {_MONTH}",
    rf"(?<!for )(?<!of ){_MONTH}|(?<=the )\d\d?(?:st|nd|rd|th)",
    rf"end of (?:the )?(?:{_PERIOD}|{_MONTH})|(?<=in )(?:the )?(?:{_PERIOD}|q[1-4])",
    rf"(?<=in )(?:a|a few|a couple of|\d+|two|three|four|six) {_PERIOD}s?",
    r"\d\d?(?::\d\d)? ?[ap]m|(?:(?<= at )|(?<= by ))(?:\d\d?(?::\d\d)?|two|three|four|five)",
    r"today|tonight|yesterday|asap|soon|eod|eow|again|urgent(?:ly)?|finally|already|recently|now",
    r"(?:a few|a|the|two|\d+) (?:day|week|night)s? before(?: that)?|beforehand|due|to do",
    r"noon|first thing",
)
# "by the end of next month", when it ends the text or comes before a preposition.
_TIME_EXPRESSION = re.compile(
    r"\s+(?:(?:on|by|before|in|at|for|from|until|around|over|due) )?(?:the )?"
    rf"(?:(?:early|late|mid|end of) )?(?:{'|'.join(_TIME_FORMS)})"
    r"(?=$|,| (?:about|re|regarding|to|with|and|on|for|at|in|by)\b)",
    re.I,
)
_ABBREVIATION = re.compile(rf"\b(?:{'|'.join(vocabulary.ABBREVIATIONS)})\b")
_SENTENCE_BREAK = re.compile(r"[.!?;]+(?:\s+|$)|\n|\s[-\u2013\u2014]+\s|\u2014")
_PARENTHETICAL = re.compile(r"\s*[(\[][^)\]]*[)\]]?")
# Begins a reason, a condition or a remark, which is for the user alone.
_ASIDE = re.compile(
    r"(?:^|,?\s)(?:because|cos|since|as|so|but|though|although|before|after|until|till|while|when"
    r"|once|if|unless|even|only|which|who|that|whether|without|otherwise|then|or else|in case"
    rf"|s?he|they|we|i|not|no|never|nothing|maybe|probably|hopefully|{AUXILIARY})(?![\w-]).*"
    # An infinitive of purpose, as in "to keep her sweet".
    rf"|\sto (?!{DETERMINER} |me\b|us\b|him\b|her\b|them\b|(?-i:[A-Z\d])"
    rf"|{vocabulary.AGENT.pattern}).*|, {THIRD_PERSON}\b.*",
    re.I,
)
_LINK = re.compile(r"(?=,? (?:and|with|for|about|on|of|to|from|in|at|plus) |[,:] )", re.I)
# A listed judgement, or a modifier that has the form of an adjective: "ghastly", "rip-off".
_OPINION_MODIFIER = re.compile(
    rf"{vocabulary.JUDGEMENT_MODIFIER.pattern},? |(?<![\w'-])"
    rf"(?!{vocabulary.NEUTRAL_MODIFIER.pattern}|{vocabulary.WORK_SUBJECT.pattern})"
    rf"(?!(?:pre|re|e)-|(?:\w+-)?{ACTION} )"
    r"(?-i:[a-z]{2,}(?:ous|ful|less|[a-df-z]ed|(?:[bdgklmpsz]|tt|ff|[cst]h)y)|[a-z]+(?:-[a-z]+)+)"
    rf",? (?=\w)(?!{FUNCTION_WORD}|{DETERMINER} )",
    re.I,
)
_REMARK = re.compile(
    rf"^:|\b(?:her|his|their) old |{vocabulary.JUDGEMENT.pattern}|{_OPINION_MODIFIER.pattern}", re.I
)
_NEEDS_NO_ARTICLE = re.compile(
    rf"(?:{DETERMINER}|(?!20\d\d)\d+|one|two|three|four|five|six|ten|more|several|\w+'s"
    rf"|\w+ing {DETERMINER})\s"
    r"|(?:pricing|timing|availability|next steps|payment|progress|everything|things|legal)$"
    r"|(?:invoice|order|PO) #?\d+$|https?:|www\.|v\d|(?:mrs?|ms|dr) ",
    re.I,
)
_COMMON_WORD = rf"{ACTION}|{DETERMINER}|new|\w+ed"
_PRONOUN_RULES = (
    (rf"\bher(?=$|,| (?:{DETERMINER}|to|with|about|on|for|and|in|at|by|up|back|know)\b)", "you"),
    (r"\b(?:her|his|their)\b", "your"),
    (r"\b(?:him|them|s?he|they)\b", "you"),
    (r"\b(?:him|her)self\b", "yourself"),
    (r"\byou is\b", "you are"),
    (r"\byou was\b", "you were"),
    (r"\byou has\b", "you have"),
    (r"\byou does\b", "you do"),
    (r"\byou ((?:still )?(?:want|need|like|know|prefer|plan|think|feel|own|use))s\b", r"you \1"),
)


def split_sentences(text: str, contact_name: str) -> list[str]:
    """Spell out shorthand, and replace the contact's name with a pronoun."""
    is_all_caps = text.isupper() and re.search(rf"[a-z]{{5}}|^{ACTION} ", text.lower())
    text = text.lower() if is_all_caps else text
    text = vocabulary.ACRONYM.sub(lambda match: match[0].upper().replace("CVS", "CVs"), text)
    text = _ABBREVIATION.sub(lambda match: vocabulary.ABBREVIATIONS[match[0]], text)
    text = re.sub(r"\binv\.? ?(?=#?\d)", "invoice ", text, flags=re.I)
    lines = text[:MAX_TEXT_LENGTH].replace("\u2019", "'").splitlines()
    # The region affects only numeric dates, which no draft repeats.
    plain = "\n".join(normalize_note(line, "US").text for line in lines).replace(" • ", ", ")
    plain = re.sub(r"(?<= )(?:re:?|regarding)(?= )", "about", plain)
    for name in filter(None, (contact_name, *contact_name.split()[:1])):
        plain = _replace_name(plain, name)
    sentences = (" ".join(part.split()).strip(" ,:•*-") for part in _SENTENCE_BREAK.split(plain))
    return [sentence for sentence in sentences if sentence]


def _replace_name(text: str, name: str) -> str:
    # Dictation leaves a name in lower case, but "bill" and "will" are then ordinary words.
    is_word = re.fullmatch(rf"{ACTION}|{AUXILIARY}|may|art|rose|grant|max", name, re.I)
    spelling = re.escape(name.title()) if is_word else f"(?i:{re.escape(name)})"
    pattern = rf"(?<![\w-]){spelling}"
    text = re.sub(rf"{pattern}'s\b", "their", text)
    text = re.sub(rf"(?:^|(?<=[.,] )|(?<=if )){pattern}(?= [a-z])(?! him| her)", "she", text)
    return re.sub(rf"(?<=.){pattern}(?![\w-]| [A-Z][a-z]+(?<!day)\b)", "him", text)


def remove_time_expressions(text: str) -> str:
    return _TIME_EXPRESSION.sub("", _TIME_EXPRESSION.sub("", _PARENTHETICAL.sub("", text)))


def convert_to_second_person(text: str) -> str:
    for pattern, replacement in _PRONOUN_RULES:
        text = re.sub(pattern, replacement, text, flags=re.I)
    return text


def trim_phrase(text: str) -> str:
    """Return the start of `text`, up to its first aside or judgement. It may be empty."""
    plain = remove_time_expressions(_ASIDE.sub("", remove_time_expressions(text)))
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
    kept = re.sub(
        rf"(?:\s+(?:{DETERMINER}(?<!her)|and|with|for|about|on|of|to|what|incl))+$", "", kept
    )
    kept = re.sub(r"^(?:the )?version of ", "", kept)
    return convert_to_second_person(kept).strip(" ,:")


def _remove_comma_remark(text: str) -> str:
    """A comma starts a remark, unless short items follow and end in "and" or a document."""
    # The comma of "the bloated, shameless quote" only separates modifiers.
    text = re.sub(rf"\b({DETERMINER} (?={_OPINION_MODIFIER.pattern})[\w-]+),", r"\1", text)
    head, *items = text.split(", ")
    if not items or any(
        len(item.partition(" and ")[0].split()) > MAX_ITEM_WORD_COUNT for item in items
    ):
        return head
    if re.search(r"\band ", items[-1]):
        return text
    is_list = vocabulary.DELIVERABLE.fullmatch(items[-1].rpartition(" ")[2])
    return f"{', '.join([head, *items[:-1]])} and {items[-1]}" if is_list else head


def _restore_article(tail: str) -> str:
    """Turn " for bathroom refit" into " for the bathroom refit"."""
    match = re.fullmatch(r" (for|with|on|about|to|from) ((?:[a-z]|[A-Z]{2}).*)", tail)
    if (
        match is None
        or _NEEDS_NO_ARTICLE.match(match[2])
        or re.search(r"(?:[^s]s|ing|\d)$", match[2])
    ):
        return tail
    is_known = vocabulary.WORK_SUBJECT.search(match[2]) or vocabulary.AGENT.search(match[2])
    is_idiom = match[2] in ("review", "lunch", "coffee", "dinner", "sale", "feedback")
    return f" {match[1]} the {match[2]}" if is_known and not is_idiom else tail


def build_noun_phrase(text: str) -> str:
    """Return `text` trimmed and with an article, or "" if nothing of it names a thing."""
    phrase = trim_phrase(re.sub(r"^that ", "the ", text, flags=re.I))
    if re.match(rf"(?:{DETERMINER}|stuff|one|both of you)?\W*$|{FUNCTION_WORD}", phrase, re.I):
        return ""
    if _NEEDS_NO_ARTICLE.match(phrase):
        return re.sub(rf"^{DETERMINER}\b", lambda match: match[0].lower(), phrase, flags=re.I)
    return phrase if is_name(phrase) else f"the {phrase}"


def is_name(phrase: str) -> bool:
    """Return True for "Sam", "Sam Lee" and "Sam the quote", and False for "Ferris case study"."""
    pattern = rf"[A-Z][a-z]+(?: [A-Z][a-z]+)?(?=$| (?:{DETERMINER} |{FUNCTION_WORD}|two|three))"
    match = re.match(pattern, phrase)
    return bool(match and not vocabulary.WORK_SUBJECT.search(match[0]))


def lowercase_first_word(text: str) -> str:
    """Undo the capital that starts a sentence, unless the word may be a name or an acronym."""
    first_word, _, remainder = text.partition(" ")
    is_known = vocabulary.WORK_SUBJECT.match(text) or re.fullmatch(_COMMON_WORD, first_word, re.I)
    may_be_name = first_word.endswith("'s") or re.match(r"[A-Z][a-z]|case stud|account", remainder)
    is_common = first_word[1:].islower() and (is_known or not may_be_name)
    return text[0].lower() + text[1:] if is_common else text
