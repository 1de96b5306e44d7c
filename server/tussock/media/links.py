"""Links records to their files. Whichever arrives second sets remote_path."""

from typing import Any
from uuid import UUID

from sqlmodel import Session, Text, cast, col, select

from tussock.media.models import MediaFile
from tussock.projects.models import Document, MapLayer
from tussock.reports.models import BrandingProfile
from tussock.surveys.models import Photo, SurveyConflict
from tussock.sync.clock import stamp_rows
from tussock.sync.context import PushContext

Owner = Photo | Document | MapLayer | BrandingProfile
OWNER_TABLES: list[type[Owner]] = [Photo, Document, MapLayer, BrandingProfile]


def get_link_key(row: Any) -> tuple[UUID | None, UUID | None]:
    """Include the project, so that no record exposes a file of a project closed to its readers."""
    return row.media_id, getattr(row, "project_id", None)


def find_remote_paths(context: PushContext, records: list[Any]) -> dict[UUID, str]:
    """Return remote paths by record id, for the records whose file has been uploaded."""
    statement = select(MediaFile).where(
        MediaFile.org_id == context.user.org_id,
        col(MediaFile.media_id).in_([record.media_id for record in records]),
    )
    paths = {get_link_key(file): file.remote_path for file in context.session.exec(statement)}
    return {
        record.id: paths[get_link_key(record)]
        for record in records
        if get_link_key(record) in paths
    }


def list_owners(session: Session, file: MediaFile) -> list[Owner]:
    """Return the records that refer to file, deleted ones included."""
    rows: list[Any] = []
    for table in OWNER_TABLES:
        rows += session.exec(
            select(table).where(table.org_id == file.org_id, table.media_id == file.media_id)
        )
    return [row for row in rows if get_link_key(row) == get_link_key(file)]


def set_owner_paths(session: Session, file: MediaFile, remote_path: str | None) -> None:
    owners = [owner for owner in list_owners(session, file) if owner.remote_path != remote_path]
    for owner in owners:
        owner.remote_path = remote_path
    stamp_rows(session, file.org_id, owners)


def is_file_deleted(session: Session, file: MediaFile) -> bool:
    """Return whether every owner of file is deleted and no unresolved conflict copy lists it."""
    owners = list_owners(session, file)
    if not owners or not all(owner.deleted for owner in owners):
        return False
    statement = select(SurveyConflict.id).where(
        SurveyConflict.project_id == file.project_id,
        ~col(SurveyConflict.deleted),
        cast(SurveyConflict.photos, Text).contains(str(file.media_id)),
    )
    return session.exec(statement).first() is None
