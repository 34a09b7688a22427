"""The routes and their OpenAPI description, independent of settings and services."""

from importlib.metadata import version
from typing import Any

from fastapi import Depends, FastAPI
from pydantic.json_schema import models_json_schema

from warmlist import health
from warmlist.accounts import router as accounts
from warmlist.auth.request_slots import hold_request_slot
from warmlist.billing import router as billing
from warmlist.briefcase import router as briefcase
from warmlist.calendars import router as calendars
from warmlist.connectors import router as connectors
from warmlist.contacts import router as contacts
from warmlist.core.schemas import ErrorResponse
from warmlist.drafts import router as drafts
from warmlist.duplicates import router as duplicates
from warmlist.exports import router as exports
from warmlist.first_sync import PREVIEW_SCOPE
from warmlist.imports import input_router as import_inputs
from warmlist.imports import router as imports
from warmlist.imports.history import router as import_history
from warmlist.key_people import router as key_people
from warmlist.lifespan import run_background_work
from warmlist.registry import COLLECTIONS
from warmlist.shortlists import router as shortlists
from warmlist.signals import router as signals
from warmlist.sync import router as sync
from warmlist.unsubscribe import router as unsubscribe
from warmlist.voice_notes import router as voice_notes

ROUTERS = (
    sync.create_router(COLLECTIONS, PREVIEW_SCOPE),
    shortlists.router,
    accounts.router,
    drafts.router,
    signals.router,
    voice_notes.router,
    # Before `imports`, whose `/imports/{import_id}` would match `/imports/tier-suggestions`.
    key_people.router,
    # Before the routes that take a `{kind}`, which would match `calendar`.
    calendars.router,
    imports.router,
    import_inputs.router,
    import_history.router,
    connectors.router,
    contacts.router,
    duplicates.router,
    briefcase.router,
    billing.router,
    exports.router,
    unsubscribe.router,
    health.router,
)


class WarmlistApi(FastAPI):
    def __init__(self) -> None:
        super().__init__(
            title="Warmlist",
            version=version("warmlist"),
            lifespan=run_background_work,
            dependencies=[Depends(hold_request_slot, scope="function")],
            generate_unique_id_function=lambda route: route.name,
            responses={
                "4XX": {"model": ErrorResponse, "description": "The request was refused."},
                "503": {"model": ErrorResponse, "description": "A dependency is unavailable."},
            },
            # The documentation page loads scripts from another host.
            docs=None,
        )
        for router in ROUTERS:
            self.include_router(router)

    def openapi(self) -> dict[str, Any]:
        """Add each collection's writable fields, which `POST /sync` validates edit by edit."""
        _, definitions = models_json_schema(
            [(item.fields_schema, "validation") for item in COLLECTIONS if item.fields_schema],
            ref_template="#/components/schemas/{model}",
        )
        description = super().openapi()
        description["components"]["schemas"].update(definitions["$defs"])
        return description
