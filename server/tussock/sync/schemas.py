from typing import Any, Literal
from uuid import UUID

from tussock.schemas import ApiModel, Timestamp

PushStatus = Literal["applied", "unchanged", "conflict", "rejected"]


class RecordPush(ApiModel):
    """The keys of every pushed record."""

    type: str
    id: UUID
    updated_at: Timestamp
    base_updated_at: Timestamp | None = None
    deleted: bool = False


class ProjectRecordPush(RecordPush):
    project_id: UUID


class PushResult(ApiModel):
    """The outcome for one record. Results have the order of the request's records."""

    status: PushStatus
    # With "applied": the keys that the server assigned, such as remotePath.
    server_fields: dict[str, Any] | None = None
    # With "unchanged" and "conflict": the stored record.
    record: dict[str, Any] | None = None
    # With "rejected": a sentence for the user.
    reason: str | None = None


class PushResponse(ApiModel):
    results: list[PushResult]


class PullResponse(ApiModel):
    records: list[dict[str, Any]]
    next_since: str
    has_more: bool
    project_ids: list[UUID]
    server_time: str
