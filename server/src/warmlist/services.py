from collections.abc import Mapping
from dataclasses import dataclass

from warmlist.billing.settings import build_receipt_verifiers
from warmlist.billing.verification import ReceiptVerifier, Store
from warmlist.connectors.address_guard import Resolver, resolve_host
from warmlist.core.mail import Mailer, SmtpMailer
from warmlist.core.settings import Settings
from warmlist.drafts.factory import create_draft_generator
from warmlist.drafts.generator import DraftGenerator
from warmlist.signals.detector import ProfileSignalDetector, SignalDetector
from warmlist.voice_notes.extraction.extractor import RuleBasedExtractor
from warmlist.voice_notes.extraction.protocol import Extractor
from warmlist.voice_notes.transcription.factory import create_transcriber
from warmlist.voice_notes.transcription.protocol import Transcriber


@dataclass(frozen=True)
class Services:
    """What an entry point hands to `create_app`. Worker processes receive a pickled copy."""

    mailer: Mailer
    resolver: Resolver
    receipt_verifiers: Mapping[Store, ReceiptVerifier]
    transcriber: Transcriber
    extractor: Extractor
    draft_generator: DraftGenerator
    signal_detector: SignalDetector


def create_release_services(settings: Settings) -> Services:
    return Services(
        mailer=SmtpMailer(settings.smtp_url, settings.mail_from),
        resolver=resolve_host,
        receipt_verifiers=build_receipt_verifiers(),
        transcriber=create_transcriber(settings),
        extractor=RuleBasedExtractor(),
        draft_generator=create_draft_generator(settings),
        signal_detector=ProfileSignalDetector(),
    )
