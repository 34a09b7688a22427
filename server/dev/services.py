from dataclasses import replace

from dev.console_mailer import ConsoleMailer
from dev.fake_receipt_verifier import FakeReceiptVerifier
from dev.fixed_draft_generator import FixedDraftGenerator
from dev.fixed_extractor import FixedExtractor
from dev.fixed_signal_detector import FixedSignalDetector
from warmlist.billing.verification import Store
from warmlist.core.settings import Settings
from warmlist.services import Services, create_release_services


def create_dev_services(settings: Settings, *, has_fixed_results: bool = False) -> Services:
    """Return the release services with fakes for mail and the stores."""
    services = replace(
        create_release_services(settings),
        mailer=ConsoleMailer(),
        receipt_verifiers={Store.APP_STORE: FakeReceiptVerifier()},
    )
    if not has_fixed_results:
        return services
    return replace(
        services,
        extractor=FixedExtractor(),
        draft_generator=FixedDraftGenerator(),
        signal_detector=FixedSignalDetector(),
    )
