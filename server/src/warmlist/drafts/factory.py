from ipaddress import ip_address

from warmlist.core.settings import Settings
from warmlist.drafts.assistant.built_in import BuiltInDraftGenerator
from warmlist.drafts.generator import DraftGenerator
from warmlist.drafts.language_model import LanguageModelDraftGenerator

PRIVATE_HOST_SUFFIXES = (".local", ".localhost", ".internal")


def create_draft_generator(settings: Settings) -> DraftGenerator:
    if settings.assistant_url is None:
        return BuiltInDraftGenerator()
    api_key = settings.assistant_api_key
    return LanguageModelDraftGenerator(
        base_url=str(settings.assistant_url),
        model=settings.assistant_model,
        api_key=api_key.get_secret_value() if api_key else None,
    )


def get_third_party_host(settings: Settings) -> str | None:
    """Return the host of ASSISTANT_URL if sending it a user's data needs their consent."""
    host = settings.assistant_url.host if settings.assistant_url else None
    if host is None:
        return None
    is_third_party = settings.assistant_is_third_party
    if is_third_party is None:
        is_third_party = not _is_private_host(host)
    return host if is_third_party else None


def _is_private_host(host: str) -> bool:
    try:
        return not ip_address(host.strip("[]")).is_global
    except ValueError:
        return "." not in host or host.endswith(PRIVATE_HOST_SUFFIXES)
