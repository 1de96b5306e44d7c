"""The state that the permission guards of one push share."""

from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from sqlmodel import Session

from tussock.accounts.models import User
from tussock.sync.schemas import RecordPush

NO_PROJECT_ACCESS = "This project was deleted, or you are no longer a member of it."


class RecordRejectedError(Exception):
    """A pushed record is malformed or not permitted. The message is shown to the user."""


@dataclass(frozen=True)
class SurveyState:
    """A survey as it was before this push, which is what judges its points and photos."""

    project_id: UUID
    author_id: UUID
    status: str
    deleted: bool
    # True if this push holds a version of the survey that lost to the stored one.
    is_push_superseded: bool = False


@dataclass(frozen=True)
class LostVersion:
    """A version that a phone holds, or has edited, and that a restored backup lacks."""

    updated_at: datetime
    # True if the receipt proves that the pushed record is that version, unedited.
    is_verified: bool


@dataclass
class PushContext:
    session: Session
    user: User
    device_id: UUID
    sync_id: UUID | None
    signing_key: bytes
    project_ids: set[UUID]
    survey_states: dict[UUID, SurveyState] = field(default_factory=dict)
    # Version numbers by template id, and the latest number by template family id.
    template_versions: dict[UUID, int | None] = field(default_factory=dict)
    latest_template_versions: dict[UUID, int] = field(default_factory=dict)
    # Keyed by record type and id. It is empty unless a backup was restored.
    lost_versions: dict[tuple[str, UUID], LostVersion] = field(default_factory=dict)

    def get_lost_version(self, record: RecordPush) -> LostVersion | None:
        return self.lost_versions.get((record.type, record.id))

    def is_restored(self, record: RecordPush) -> bool:
        lost_version = self.get_lost_version(record)
        return lost_version is not None and lost_version.is_verified
