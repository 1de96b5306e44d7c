"""Stores uploaded files and decides who can read them."""

from pathlib import Path

from fastapi import HTTPException, status
from sqlmodel import Session, select

from tussock.accounts.models import User
from tussock.media.file_types import JPEG, PNG
from tussock.media.kinds import require_file_type
from tussock.media.links import is_file_deleted, set_owner_paths
from tussock.media.models import MediaFile
from tussock.media.renditions import MAX_SIDES, write_renditions
from tussock.media.schemas import UploadFields
from tussock.media.storage import build_remote_path, flush_to_disk, get_media_path, publish_files
from tussock.projects.service import get_accessible_project, list_accessible_project_ids
from tussock.sync.clock import lock_org


def check_upload_access(session: Session, user: User, fields: UploadFields) -> None:
    if (fields.kind == "logo") != (fields.project_id is None):
        raise HTTPException(
            status.HTTP_422_UNPROCESSABLE_CONTENT,
            "A logo belongs to no project, and every other file needs one.",
        )
    if fields.project_id:
        get_accessible_project(session, user, fields.project_id)
    elif not user.is_admin:
        raise HTTPException(status.HTTP_403_FORBIDDEN, "Only an admin can change branding.")


def stage_files(upload_path: Path, file: MediaFile) -> list[Path]:
    """Return any renditions and then the original, beside upload_path under their final names."""
    original_path = upload_path.rename(upload_path.with_name(Path(file.remote_path).name))
    paths = [original_path]
    if file.mime in (JPEG.mime, PNG.mime):
        rendition_paths = {
            rendition: upload_path.with_name(
                get_media_path(Path(), file.remote_path, rendition).name
            )
            for rendition in MAX_SIDES
        }
        write_renditions(original_path, rendition_paths)
        paths = [*rendition_paths.values(), original_path]
    for path in paths:
        flush_to_disk(path)
    return paths


def store_upload(
    session: Session, user: User, fields: UploadFields, upload_path: Path, media_directory: Path
) -> str:
    """Store the file at upload_path and return its remote path. The first upload of an id wins."""
    check_upload_access(session, user, fields)
    file_type = require_file_type(fields.kind, upload_path)
    file = MediaFile(
        remote_path=build_remote_path(
            user.org_id, fields.project_id, fields.id, file_type.extension
        ),
        media_id=fields.id,
        org_id=user.org_id,
        project_id=fields.project_id,
        uploader_id=user.id,
        kind=fields.kind,
        mime=file_type.mime,
        size_bytes=upload_path.stat().st_size,
    )
    # The slow work precedes the lock, which blocks the organization's other writers.
    staged_paths = stage_files(upload_path, file)
    lock_org(session, user.org_id)
    statement = select(MediaFile).where(
        MediaFile.org_id == user.org_id,
        MediaFile.project_id == fields.project_id,
        MediaFile.media_id == fields.id,
    )
    if stored_file := session.exec(statement).first():
        if get_media_path(media_directory, stored_file.remote_path).exists():
            return stored_file.remote_path
        session.delete(stored_file)
        session.flush()
    publish_files(staged_paths, get_media_path(media_directory, file.remote_path).parent)
    session.add(file)
    set_owner_paths(session, file, file.remote_path)
    return file.remote_path


def find_readable_file(session: Session, user: User, remote_path: str) -> MediaFile | None:
    # PostgreSQL refuses text that contains NUL.
    file = session.get(MediaFile, remote_path) if remote_path.isprintable() else None
    if file is None or file.org_id != user.org_id:
        return None
    if file.project_id and file.project_id not in list_accessible_project_ids(session, user):
        return None
    return None if is_file_deleted(session, file) else file
