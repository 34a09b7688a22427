"""The built-in assistant: phrase sets for each purpose, with no language model."""

import re
from dataclasses import replace

from warmlist.drafts.assistant import outline
from warmlist.drafts.assistant.layout import CHAT_CHANNELS, format_body
from warmlist.drafts.assistant.profile import build_signal_phrase
from warmlist.drafts.assistant.style import Style, infer_style
from warmlist.drafts.assistant.vocabulary import HARDSHIP
from warmlist.drafts.assistant.writer import Writer
from warmlist.drafts.generator import DraftChannel, DraftPurpose, DraftRequest, GeneratedDraft
from warmlist.signals.dependencies import OpenerRequest


class BuiltInDraftGenerator:
    can_word_any_fact = False

    def generate_draft(self, request: DraftRequest) -> GeneratedDraft:
        content = request.content
        style = infer_style(content.voice_sample)
        if content.is_subdued or content.purpose is DraftPurpose.SYMPATHY:
            style = _subdue_style(style)
        writer = Writer(style, request.seed, request)
        is_brief = style.is_brief or content.channel in CHAT_CHANNELS
        paragraphs = [
            " ".join(writer.write_phrase(phrase) for phrase in paragraph)
            for paragraph in outline.build_paragraphs(content, is_brief=is_brief)
        ]
        body = style.apply_case(format_body(paragraphs, style, request))
        if content.channel is not DraftChannel.EMAIL:
            return GeneratedDraft(None, body)
        subject = outline.choose_subject(content)
        subject = subject if isinstance(subject, str) else writer.write_subject(subject)
        return GeneratedDraft(style.apply_case(subject[0].upper() + subject[1:]), body)

    def write_opener(self, request: OpenerRequest) -> str:
        is_subdued = bool(HARDSHIP.search(request.recent_notes))
        phrase = build_signal_phrase(request.event, request.today, is_subdued=is_subdued)
        style = infer_style(request.voice_sample)
        writer = Writer(_subdue_style(style) if is_subdued else style, request.seed)
        return writer.write_phrase(phrase)


def _subdue_style(style: Style) -> Style:
    return replace(
        style,
        greeting=re.sub(r"(?i)^(?:hiy|hey|yo|howdy)\w*", "Hi", style.greeting),
        punctuation=style.punctuation.replace("!", ","),
        closing=style.closing and ("With best wishes," if style.is_formal else "Take care,"),
        max_exclamation_count=0,
        emoji=(),
    )
