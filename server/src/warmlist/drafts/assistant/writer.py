"""Chooses a phrase for each content item and renders it in the user's style."""

import random
import re
from collections.abc import Mapping, Sequence

from warmlist.drafts.assistant.content_items import ContentItem, capitalize_first
from warmlist.drafts.assistant.style import Register, Style
from warmlist.drafts.assistant.vocabulary import load_data_file
from warmlist.drafts.generator import GeneratedDraft

MAX_SHORT_PHRASE_LENGTH = 65

PHRASE_SETS = {
    key: phrase_set
    for file_name in ("opening", "topic", "follow_up", "closing")
    for key, phrase_set in load_data_file(f"{file_name}_phrases.toml").items()
}
_GROUPS = {
    Register.CASUAL: ("casual", "informal", "any"),
    Register.NEUTRAL: ("neutral", "informal", "polite", "any"),
    Register.FORMAL: ("formal", "polite", "any"),
}
_DEFAULT_SUBJECTS = PHRASE_SETS["hello"]["subjects"]

_EXPANSIONS = {
    "can't": "cannot",
    "won't": "will not",
    "n't": " not",
    "'s been": " has been",
    "'s": " is",
    "'m": " am",
    "'re": " are",
    "'ve": " have",
    "'ll": " will",
    "'d": " would",
}
_CONTRACTION = re.compile("|".join(rf"{contraction}\b" for contraction in _EXPANSIONS))

# The allowlists of emoji that may be copied from the voice sample, by phrase mood.
_FRIENDLY_EMOJI = ("😊", "🙂", "😀", "😃", "😄", "😁", "☺", "✨", "🙌", "👋", ":)", ":-)")
_CELEBRATORY_EMOJI = ("🎉", "🥳", "👏", "🙌", "🚀", *_FRIENDLY_EMOJI)


class Writer:
    """Renders one draft, and avoids phrases that it or `recent_drafts` already used."""

    def __init__(
        self,
        style: Style,
        seed: int,
        recent_drafts: Sequence[GeneratedDraft] = (),
        *,
        prefers_short: bool = False,
    ) -> None:
        self._style = style
        self._random = random.Random(seed)  # noqa: S311
        self._recent_bodies = [_split_segments(draft.body) for draft in recent_drafts]
        self._recent_subjects = [_split_segments(draft.subject or "") for draft in recent_drafts]
        self._prefers_short = prefers_short
        self._used_words: set[str] = set()
        self._remaining_exclamation_count = style.max_exclamation_count
        self._has_emoji = False

    def render_item(self, item: ContentItem, preferred_text: str | None = None) -> str:
        """Return `preferred_text` if it is one of the renderings and was not used recently."""
        return " ".join(
            self._choose_phrase(key, item.slots, preferred_text) for key in item.phrase_keys
        )

    def choose_subject(self, reason: ContentItem) -> str:
        templates = PHRASE_SETS[reason.phrase_keys[0]].get("subjects", _DEFAULT_SUBJECTS)
        subjects = [self._render_subject(template, reason.slots) for template in templates]
        return min(subjects, key=lambda subject: _get_recency(subject, self._recent_subjects))

    def _render_subject(self, template: str, slots: Mapping[str, str]) -> str:
        if not self._style.max_exclamation_count:
            template = template.replace("!", "")
        return self._style.apply_case(capitalize_first(template.format_map(slots)))

    def _choose_phrase(self, key: str, slots: Mapping[str, str], preferred_text: str | None) -> str:
        templates = list_templates(key, self._style.register)
        self._random.shuffle(templates)
        mood = PHRASE_SETS[key].get("mood")
        text = min(
            (self._render_template(template, slots, mood) for template in templates),
            key=lambda text: (
                _get_recency(text, self._recent_bodies),
                text != preferred_text,
                len(self._used_words & _get_content_words(text)),
                self._prefers_short and len(text) > MAX_SHORT_PHRASE_LENGTH,
            ),
        )
        self._used_words |= _get_content_words(text)
        self._remaining_exclamation_count -= text.count("!")
        self._has_emoji = self._has_emoji or mood is not None
        return text

    def _render_template(self, template: str, slots: Mapping[str, str], mood: str | None) -> str:
        if not self._style.uses_contractions:
            template = _CONTRACTION.sub(lambda match: _EXPANSIONS[match.group()], template)
        excess_count = template.count("!") - self._remaining_exclamation_count
        template = template[::-1].replace("!", ".", max(excess_count, 0))[::-1]
        if mood and self._style.emoji and not self._has_emoji:
            template = f"{template.removesuffix('.')} {self._choose_emoji(mood)}"
        return self._style.apply_case(template.format_map(slots))

    def _choose_emoji(self, mood: str) -> str:
        allowed_emoji = _CELEBRATORY_EMOJI if mood == "celebratory" else _FRIENDLY_EMOJI
        return next(
            (emoji for emoji in allowed_emoji if emoji in self._style.emoji), allowed_emoji[0]
        )


def list_templates(key: str, register: Register) -> list[str]:
    return [phrase for group in _GROUPS[register] for phrase in PHRASE_SETS[key].get(group, [])]


def _get_recency(text: str, recent_texts: Sequence[set[str]]) -> int:
    """Return 0 for unused wording, otherwise a number that is highest for the latest use."""
    segments = _split_segments(text)
    for index, recent_segments in enumerate(recent_texts):
        if segments <= recent_segments:
            return len(recent_texts) - index
    return 0


def _split_segments(text: str) -> set[str]:
    """Split at punctuation, so that an emoji or an inline greeting does not hide a repeat."""
    return {segment.strip() for segment in re.split(r"[^\w' ]", text.lower())} - {""}


def _get_content_words(text: str) -> set[str]:
    words = set(re.findall(r"\b(?:\w{4,}|how)\b", text.lower()))
    return words - {"your", "that", "with", "have", "about"}
