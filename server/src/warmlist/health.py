from typing import Literal

from fastapi import APIRouter

from warmlist.core.dependencies import DatabaseSession
from warmlist.core.errors import UnavailableError
from warmlist.core.match_key_secrets import require_matching_secret_key
from warmlist.core.schemas import ApiSchema
from warmlist.migrations.runner import has_pending_migrations

router = APIRouter(tags=["operations"])


class HealthResponse(ApiSchema):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health() -> HealthResponse:
    """Succeed while the process is alive."""
    return HealthResponse()


@router.get("/ready")
def get_readiness(session: DatabaseSession) -> HealthResponse:
    """Succeed when PostgreSQL answers and is migrated."""
    if has_pending_migrations(session.connection()):
        raise UnavailableError("the database has pending migrations: run `warmlist migrate`")
    require_matching_secret_key(session)
    return HealthResponse()
