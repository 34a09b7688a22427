"""Adapts a draft's facts to the two messages of an introduction."""

import re
from dataclasses import replace

from warmlist.drafts.assistant import own_words, profile, vocabulary
from warmlist.drafts.generator import Fact, FactKind, IntroductionStep, Phrase
from warmlist.drafts.records import DraftRecords


def adapt_to_introduction(
    facts: list[Fact], records: DraftRecords, step: IntroductionStep
) -> list[Fact]:
    """The message itself stands for a follow-up to make this introduction.

    The message to both has no other fact, because the second person reads it too.
    """
    other_name = profile.format_name(records.other_contact) if records.other_contact else ""
    first_name, is_ask = other_name.partition(" ")[0], step is IntroductionStep.ASK
    adapted_facts = []
    for fact in facts:
        is_introduction = any(
            word in fact.label.lower() for word in ("intro", "connect", "in touch")
        )
        if fact.kind is FactKind.OWED and is_introduction and first_name in fact.label:
            phrases = _word_introduction_reason(fact.label)
            adapted_facts.append(replace(fact, phrases=phrases, is_promise=is_ask))
        elif is_ask:
            adapted_facts.append(fact)
    return adapted_facts


def _word_introduction_reason(text: str) -> tuple[Phrase, ...]:
    """Take the reason from a follow-up such as "Intro Alicia to Kyle re the remortgage"."""
    match = re.search(r" (?:for|about|re:?) (.+)", text)
    thing = own_words.build_noun_phrase(match[1]) if match else ""
    # "your" would be ambiguous in a message to two people.
    if not thing or vocabulary.PRIVATE.search(text) or re.search(r"\byour?\b|^an? ", thing):
        return ()
    return (Phrase("introduction_reason", {"thing": thing}),)
