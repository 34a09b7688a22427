from warmlist.core.settings import Settings
from warmlist.drafts.assistant.built_in import BuiltInDraftGenerator
from warmlist.drafts.generator import DraftGenerator
from warmlist.drafts.language_model import LanguageModelDraftGenerator


def create_draft_generator(settings: Settings) -> DraftGenerator:
    if settings.assistant_url is None:
        return BuiltInDraftGenerator()
    api_key = settings.assistant_api_key
    return LanguageModelDraftGenerator(
        base_url=str(settings.assistant_url),
        model=settings.assistant_model,
        api_key=api_key.get_secret_value() if api_key else None,
    )
