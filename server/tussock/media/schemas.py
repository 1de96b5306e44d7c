from uuid import UUID

from tussock.media.kinds import MediaKind
from tussock.schemas import ApiModel


class UploadFields(ApiModel):
    id: UUID
    kind: MediaKind
    project_id: UUID | None = None


class UploadRequest(UploadFields):
    """Send the file last, so that an oversized one is refused at once. A logo has no projectId."""

    file: bytes


class UploadResponse(ApiModel):
    remote_path: str
