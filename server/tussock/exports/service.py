"""The export job, which runs in a worker process."""

import time
from collections.abc import Callable
from pathlib import Path
from uuid import UUID, uuid4

from tussock.config import Settings
from tussock.exports.geojson import write_geojson
from tussock.exports.kml import write_kml
from tussock.exports.photos import write_photo_archive
from tussock.exports.schemas import ExportCreate, ExportFormat, ExportPublic
from tussock.exports.shapefiles import write_shapefile_archive
from tussock.exports.workbook import write_workbook
from tussock.reports.content.selection import Selection, load_selection
from tussock.reports.worker import open_worker_session

RETENTION_SECONDS = 3600
WRITERS: dict[ExportFormat, Callable[[Path, Selection], None]] = {
    "excel": write_workbook,
    "geojson": write_geojson,
    "kml": write_kml,
    "shapefile": write_shapefile_archive,
    "photos": write_photo_archive,
}


def get_export_path(media_directory: Path, user_id: UUID, export_id: UUID) -> Path:
    return media_directory / "exports" / f"{user_id}_{export_id}"


def is_available(path: Path) -> bool:
    try:
        return time.time() - path.stat().st_mtime < RETENTION_SECONDS
    except FileNotFoundError:
        return False


def delete_expired_exports(directory: Path) -> None:
    for path in directory.iterdir():
        if not is_available(path):
            path.unlink(missing_ok=True)


def generate_export(settings: Settings, user_id: UUID, request: ExportCreate) -> ExportPublic:
    with open_worker_session(settings, "REPEATABLE READ") as session:
        selection = load_selection(session, settings.media_directory, request)
    export_id = uuid4()
    path = get_export_path(settings.media_directory, user_id, export_id)
    path.parent.mkdir(parents=True, exist_ok=True)
    delete_expired_exports(path.parent)
    WRITERS[request.format](path, selection)
    return ExportPublic(download_path=f"exports/{export_id}", size_bytes=path.stat().st_size)
