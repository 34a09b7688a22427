from dataclasses import dataclass

from warmlist.billing.dependencies import BillingServices
from warmlist.billing.settings import build_receipt_verifiers
from warmlist.connectors.address_guard import resolve_host
from warmlist.connectors.dependencies import ConnectorServices
from warmlist.connectors.service import connect_account
from warmlist.core.settings import Settings
from warmlist.core.smtp import SmtpMailer
from warmlist.drafts.dependencies import DraftServices
from warmlist.drafts.factory import create_draft_generator
from warmlist.signals.detector import ProfileSignalDetector
from warmlist.voice_notes.dependencies import VoiceNoteServices
from warmlist.voice_notes.extraction.extractor import RuleBasedExtractor
from warmlist.voice_notes.transcription.factory import create_transcriber


@dataclass(frozen=True)
class Services(BillingServices, DraftServices, ConnectorServices, VoiceNoteServices):
    """What an entry point hands to `create_app`. Worker processes receive a pickled copy."""


def create_release_services(settings: Settings) -> Services:
    return Services(
        mailer=SmtpMailer(settings.smtp_url),
        resolver=resolve_host,
        connect_account=connect_account,
        receipt_verifiers=build_receipt_verifiers(),
        transcriber=create_transcriber(settings),
        extractor=RuleBasedExtractor(),
        draft_generator=create_draft_generator(settings),
        signal_detector=ProfileSignalDetector(),
    )
