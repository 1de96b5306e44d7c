"""Links records to their files. Whichever arrives second sets remote_path."""

from typing import Any
from uuid import UUID

from sqlmodel import col, select

from tussock.media.models import MediaFile
from tussock.sync.context import PushContext


def find_remote_paths(context: PushContext, records: list[Any]) -> dict[UUID, str]:
    """Return remote paths by record id, for the records whose file has been uploaded."""
    statement = select(MediaFile).where(
        MediaFile.org_id == context.user.org_id,
        col(MediaFile.id).in_([record.media_id for record in records]),
    )
    files = {file.id: file for file in context.session.exec(statement)}
    remote_paths = {}
    for record in records:
        file = files.get(record.media_id)
        # A record must not expose a file of a project that its readers cannot access.
        if file and file.project_id == getattr(record, "project_id", None):
            remote_paths[record.id] = file.remote_path
    return remote_paths
