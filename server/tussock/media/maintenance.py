"""Reconciles the media directory with the database."""

import shutil
from datetime import UTC, datetime, timedelta
from pathlib import Path

from sqlmodel import Session, col, select

from tussock.media.links import OWNER_TABLES, is_file_deleted, list_owners, set_owner_paths
from tussock.media.models import MediaFile
from tussock.media.storage import STAGING_DIRECTORY_NAME, get_media_path
from tussock.sync.clock import lock_org

# No upload lasts this long, so an older staging directory was left by a crash.
MAX_STAGING_AGE = timedelta(days=1)


def list_missing_files(session: Session, media_directory: Path) -> list[MediaFile]:
    return [
        file
        for file in session.exec(select(MediaFile).order_by(MediaFile.remote_path))
        if not get_media_path(media_directory, file.remote_path).exists()
    ]


def unregister_file(session: Session, file: MediaFile) -> None:
    """Clear each owner's remote_path. A phone that has the file and a live owner uploads it."""
    lock_org(session, file.org_id)
    set_owner_paths(session, file, None)
    session.delete(file)


def list_purge_candidates(session: Session) -> list[MediaFile]:
    files: dict[str, MediaFile] = {}
    for table in OWNER_TABLES:
        deleted_ids = select(table.media_id).where(table.deleted)
        statement = select(MediaFile).where(col(MediaFile.media_id).in_(deleted_ids))
        files |= {file.remote_path: file for file in session.exec(statement)}
    return list(files.values())


def unregister_deleted_files(session: Session, deleted_before: datetime) -> list[str]:
    """Unregister the files whose last owner was deleted by deleted_before; return their paths."""
    remote_paths = []
    for file in list_purge_candidates(session):
        lock_org(session, file.org_id)
        deletion_times = [owner.synced_at for owner in list_owners(session, file)]
        if is_file_deleted(session, file) and max(deletion_times) < deleted_before:
            remote_paths.append(file.remote_path)
            unregister_file(session, file)
    return remote_paths


def remove_stored_file(media_directory: Path, remote_path: str) -> None:
    """Remove the original and its renditions."""
    original_path = get_media_path(media_directory, remote_path)
    for path in original_path.parent.glob(f"{original_path.stem}.*"):
        path.unlink()


def remove_abandoned_uploads(media_directory: Path) -> None:
    cutoff = (datetime.now(UTC) - MAX_STAGING_AGE).timestamp()
    for directory in (media_directory / STAGING_DIRECTORY_NAME).glob("*/"):
        if directory.stat().st_mtime < cutoff:
            shutil.rmtree(directory)
