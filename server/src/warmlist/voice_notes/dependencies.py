from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends

from warmlist.core.context import AppContext, CoreServices
from warmlist.core.dependencies import get_context
from warmlist.voice_notes.extraction.protocol import Extractor
from warmlist.voice_notes.transcription.protocol import Transcriber


@dataclass(frozen=True)
class VoiceNoteServices(CoreServices):
    transcriber: Transcriber
    extractor: Extractor


VoiceNoteContext = Annotated[AppContext[VoiceNoteServices], Depends(get_context)]
