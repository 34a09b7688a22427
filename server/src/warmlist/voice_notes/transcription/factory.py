from warmlist.core.settings import Settings
from warmlist.voice_notes.transcription.protocol import Transcriber
from warmlist.voice_notes.transcription.speech_server import (
    SpeechServerTranscriber,
    build_endpoint_url,
)
from warmlist.voice_notes.transcription.sphinx import SphinxTranscriber


def create_transcriber(settings: Settings) -> Transcriber:
    if settings.transcriber_url is None:
        return SphinxTranscriber()
    api_key = settings.transcriber_api_key
    return SpeechServerTranscriber(
        url=build_endpoint_url(str(settings.transcriber_url), settings.transcriber_path),
        model=settings.transcriber_model,
        api_key=api_key.get_secret_value() if api_key else None,
    )
