"""Chooses the wording of each phrase and renders it in the user's style."""

import random
import re
from collections.abc import Sequence

from warmlist.drafts.assistant.style import Style
from warmlist.drafts.assistant.vocabulary import PHRASE_SETS
from warmlist.drafts.generator import DraftRequest, GeneratedDraft, Phrase

EMOJI_GAP_DRAFT_COUNT = 4
BRIEF_TEMPLATE_COUNT = 5

_EXPANSIONS = {"n't": "not", "'s been": "has been", "'s": "is", "'m": "am", "'re": "are"}
_EXPANSIONS |= {"'ve": "have", "'ll": "will", "'d": "would"}
_CONTRACTION = re.compile("|".join(rf"{contraction}\b" for contraction in _EXPANSIONS))

# The allowlists of emoji that may be copied from the voice sample, by phrase mood.
_FRIENDLY_EMOJI = ("😊", "🙂", "😀", "😃", "😄", "😁", "☺", "✨", "🙌", "👋", ":)", ":-)")
_CELEBRATORY_EMOJI = ("🎉", "🥳", "👏", "🙌", "🚀", *_FRIENDLY_EMOJI)


class Writer:
    """Renders one draft, in the wording that this contact, then any contact, had least recently."""

    def __init__(self, style: Style, seed: int, request: DraftRequest | None = None) -> None:
        self._style = style
        self._random = random.Random(seed)  # noqa: S311
        adjusted_drafts = [request.adjusted_draft] if request and request.adjusted_draft else []
        self._adjusted_texts = _fold_drafts(adjusted_drafts)
        self._contact_texts = _fold_drafts(request.contact_drafts if request else ())
        self._account_texts = _fold_drafts(request.account_drafts if request else ())
        self._signal_opener = _fold_text(request.signal_opener if request else "")
        self._used_templates: set[str] = set()
        self._remaining_exclamation_count = style.max_exclamation_count
        # A friendly phrase gets an emoji only if the latest drafts have none.
        recent_drafts = request.account_drafts[:EMOJI_GAP_DRAFT_COUNT] if request else ()
        is_due = _has_emoji(adjusted_drafts) if adjusted_drafts else not _has_emoji(recent_drafts)
        self._emoji_moods = {"celebratory", "friendly"} if is_due else {"celebratory"}

    def write_phrase(self, phrase: Phrase) -> str:
        templates = list_templates(phrase.key, is_formal=self._style.is_formal)
        if self._style.is_brief:
            templates = sorted(templates, key=len)[:BRIEF_TEMPLATE_COUNT]
        templates = [item for item in templates if item not in self._used_templates] or templates
        mood = PHRASE_SETS[phrase.key].get("mood")
        renderings = {self._render_template(item, phrase, mood): item for item in templates}
        text = self._choose_text(list(renderings))
        self._used_templates.add(renderings[text])
        self._remaining_exclamation_count -= renderings[text].count("!")
        if mood in self._emoji_moods:
            self._emoji_moods = set()
        return text

    def write_subject(self, phrase: Phrase) -> str:
        templates = PHRASE_SETS[phrase.key]["subjects"]
        if not self._style.max_exclamation_count:
            templates = [template.replace("!", "") for template in templates]
        subjects = [f"<{template.format_map(vars(phrase))}>" for template in templates]
        return self._choose_text(subjects)[1:-1]

    def _choose_text(self, texts: list[str]) -> str:
        self._random.shuffle(texts)
        return min(texts, key=self._rank_text)

    def _rank_text(self, text: str) -> tuple[int, ...]:
        folded_text = _fold_text(text)
        return (
            -_get_recency(folded_text, self._adjusted_texts),
            _get_recency(folded_text, self._contact_texts),
            folded_text != self._signal_opener,
            _get_recency(folded_text, self._account_texts),
            len(text) if self._style.is_brief else 0,
        )

    def _render_template(self, template: str, phrase: Phrase, mood: str | None) -> str:
        if not self._style.uses_contractions:
            template = _CONTRACTION.sub(lambda match: f" {_EXPANSIONS[match[0]]}", template)
        excess_count = template.count("!") - self._remaining_exclamation_count
        template = template[::-1].replace("!", ".", max(excess_count, 0))[::-1]
        if mood in self._emoji_moods and self._style.emoji:
            allowed_emoji = _CELEBRATORY_EMOJI if mood == "celebratory" else _FRIENDLY_EMOJI
            emoji = next((e for e in allowed_emoji if e in self._style.emoji), allowed_emoji[0])
            template = f"{template.removesuffix('.')} {emoji}".replace("! :", " :")
        return self._style.apply_case(template.format_map(vars(phrase)))


def list_templates(key: str, *, is_formal: bool) -> list[str]:
    groups = ("formal" if is_formal else "informal", "any")
    return [template for group in groups for template in PHRASE_SETS[key].get(group, [])]


def _has_emoji(drafts: Sequence[GeneratedDraft]) -> bool:
    return any(emoji in draft.body for draft in drafts for emoji in _CELEBRATORY_EMOJI)


def _fold_drafts(drafts: Sequence[GeneratedDraft]) -> list[str]:
    """Angle brackets mark the subject, so that words in a body never count as a used subject."""
    return [_fold_text(f"<{draft.subject}> {draft.body}") for draft in drafts]


def _fold_text(text: str) -> str:
    """Reduce `text` to its sentences' words, so that an emoji or a greeting hides no repeat."""
    segments = (segment.strip() for segment in re.split(r"[^\w'<> ]| - |(?<=>)", text.lower()))
    return f"|{'|'.join(filter(None, segments))}|"


def _get_recency(folded_text: str, recent_texts: Sequence[str]) -> int:
    """Return 0 for unused wording, otherwise a number that is highest for the latest use."""
    uses = (len(recent_texts) - i for i, text in enumerate(recent_texts) if folded_text in text)
    return next(uses, 0)
