"""The health route, and the response to a database that cannot be reached."""

import logging
from typing import Literal

from fastapi import APIRouter, Request, status
from fastapi.responses import JSONResponse
from sqlmodel import select

from tussock.dependencies import SessionDependency
from tussock.schemas import ApiModel
from tussock.sync.models import OrgSyncState

logger = logging.getLogger(__name__)
router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


@router.get("/health")
def check_health(session: SessionDependency) -> HealthResponse:
    """Succeed if the database is reachable and has the server's tables."""
    session.exec(select(OrgSyncState.org_id).limit(1))
    return HealthResponse(status="ok")


async def handle_database_outage(request: Request, error: Exception) -> JSONResponse:
    logger.error("The database is unavailable: %s", str(error).splitlines()[0])
    message = "The server cannot reach its database. Try again later."
    return JSONResponse({"detail": message}, status.HTTP_503_SERVICE_UNAVAILABLE)
