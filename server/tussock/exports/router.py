from uuid import UUID

from fastapi import APIRouter, HTTPException, status
from fastapi.responses import FileResponse

from tussock.accounts.dependencies import CurrentManager
from tussock.dependencies import SessionDependency, SettingsDependency
from tussock.exports.schemas import ExportCreate, ExportPublic
from tussock.exports.service import generate_export, get_export_path, is_available
from tussock.reports.worker import run_job
from tussock.responses import LargeFileResponse

router = APIRouter(tags=["exports"])


@router.post("/exports", status_code=status.HTTP_201_CREATED)
async def create_export(
    body: ExportCreate,
    user: CurrentManager,
    session: SessionDependency,
    settings: SettingsDependency,
) -> ExportPublic:
    """Build an export, which the caller alone can download from downloadPath for an hour."""
    return await run_job(generate_export, session, settings, user, body)


@router.get("/exports/{export_id}", response_class=FileResponse)
def download_export(
    export_id: UUID, user: CurrentManager, settings: SettingsDependency
) -> FileResponse:
    path = get_export_path(settings.media_directory, user.id, export_id)
    if not is_available(path):
        raise HTTPException(status.HTTP_404_NOT_FOUND, "This export has expired. Make it again.")
    return LargeFileResponse(path, media_type="application/octet-stream")
