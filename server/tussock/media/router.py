from collections.abc import Iterator
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

from fastapi import APIRouter, Depends, HTTPException, Request, status
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import FileResponse
from sqlmodel import Session

from tussock.accounts.dependencies import CurrentUser, RefreshTokenId, get_current_user
from tussock.accounts.models import User
from tussock.dependencies import SessionDependency, SettingsDependency
from tussock.media.multipart import receive_upload
from tussock.media.schemas import UploadFields, UploadRequest, UploadResponse
from tussock.media.service import find_readable_file, store_upload
from tussock.media.storage import STAGING_DIRECTORY_NAME, Rendition, get_media_path
from tussock.responses import LargeFileResponse

router = APIRouter(tags=["media"])

UPLOAD_REQUEST_BODY = {
    "required": True,
    "content": {"multipart/form-data": {"schema": UploadRequest.model_json_schema()}},
}
DOWNLOAD_HEADERS = {"Cache-Control": "private, no-store", "X-Content-Type-Options": "nosniff"}


async def get_uploader(request: Request, refresh_token_id: RefreshTokenId) -> User:
    """Authenticate in a session of its own, so that a slow upload holds no database connection."""

    def load_user() -> User:
        with Session(request.app.state.engine) as session:
            return get_current_user(refresh_token_id, session)

    async with request.app.state.session_semaphore:
        return await run_in_threadpool(load_user)


def reserve_upload_path(settings: SettingsDependency) -> Iterator[Path]:
    """Yield a path in a directory that is removed, with all it holds, when the request ends."""
    staging_directory = settings.media_directory / STAGING_DIRECTORY_NAME
    staging_directory.mkdir(parents=True, exist_ok=True)
    with TemporaryDirectory(dir=staging_directory) as directory:
        yield Path(directory) / "upload"


UploadPath = Annotated[Path, Depends(reserve_upload_path, scope="function")]


async def read_upload(request: Request, upload_path: UploadPath) -> UploadFields:
    return await receive_upload(request, upload_path)


@router.post("/media", openapi_extra={"requestBody": UPLOAD_REQUEST_BODY})
def upload_media(
    # Dependencies run in this order: authenticate, read the body, and only then open a session.
    user: Annotated[User, Depends(get_uploader)],
    upload_path: UploadPath,
    fields: Annotated[UploadFields, Depends(read_upload, scope="function")],
    session: SessionDependency,
    settings: SettingsDependency,
) -> UploadResponse:
    remote_path = store_upload(session, user, fields, upload_path, settings.media_directory)
    return UploadResponse(remote_path=remote_path)


@router.get("/media/{path:path}", response_class=FileResponse)
def download_media(
    path: str,
    user: CurrentUser,
    session: SessionDependency,
    settings: SettingsDependency,
    rendition: Rendition | None = None,
) -> FileResponse:
    if file := find_readable_file(session, user, path):
        disk_path = get_media_path(settings.media_directory, file.remote_path, rendition)
        if disk_path.is_file():
            # Without a media type, a rendition's is taken from its extension.
            media_type = None if rendition else file.mime
            return LargeFileResponse(disk_path, media_type=media_type, headers=DOWNLOAD_HEADERS)
    raise HTTPException(status.HTTP_404_NOT_FOUND, "This file is not on the server.")
