"""The state that the permission guards of one push share."""

from dataclasses import dataclass, field
from uuid import UUID

from sqlmodel import Session

from tussock.accounts.models import User

NO_PROJECT_ACCESS = "This project was deleted, or you are no longer a member of it."


class RecordRejectedError(Exception):
    """A pushed record is malformed or not permitted. The message is shown to the user."""


@dataclass(frozen=True)
class SurveyState:
    """What the guards of points and photos need to know about their survey."""

    project_id: UUID
    author_id: UUID
    # False if the survey was locked before this push, or if its pushed version lost.
    accepts_edits: bool


@dataclass
class PushContext:
    session: Session
    user: User
    device_id: UUID
    project_ids: set[UUID]
    survey_states: dict[UUID, SurveyState] = field(default_factory=dict)
    # Version numbers by template id, and the latest number by template family id.
    template_versions: dict[UUID, int | None] = field(default_factory=dict)
    latest_template_versions: dict[UUID, int] = field(default_factory=dict)
