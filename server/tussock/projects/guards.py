"""Permission guards for pushed projects, documents and map layers."""

from sqlmodel import select

from tussock.projects.models import Document, MapLayer, Project
from tussock.projects.schemas import ProjectFilePush, ProjectPush
from tussock.surveys.models import Survey
from tussock.sync.context import NO_PROJECT_ACCESS, PushContext, RecordRejectedError


def check_project(context: PushContext, stored: Project | None, incoming: ProjectPush) -> None:
    if not context.user.can_manage:
        raise RecordRejectedError("Only a manager can change a project.")
    if stored and stored.id not in context.project_ids:
        raise RecordRejectedError(NO_PROJECT_ACCESS)


def can_replace_project(context: PushContext, stored: Project, incoming: ProjectPush) -> bool:
    """Return False for the deletion of a project that has an approved survey."""
    if not incoming.deleted:
        return True
    statement = select(Survey.id).where(Survey.project_id == stored.id, Survey.status == "approved")
    return context.session.exec(statement.limit(1)).first() is None


def check_project_file(
    context: PushContext, stored: Document | MapLayer | None, incoming: ProjectFilePush
) -> None:
    author_id = stored.author_id if stored else context.user.id
    if incoming.author_id != author_id:
        raise RecordRejectedError("A file cannot be added in someone else's name.")
    if author_id == context.user.id or context.user.can_manage:
        return
    if incoming.deleted:
        raise RecordRejectedError("Only a manager or the person who added this can delete it.")
    if isinstance(stored, Document) and incoming.media_id != stored.media_id:
        raise RecordRejectedError("Only a manager or the person who added this can replace it.")
