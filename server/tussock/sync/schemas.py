from functools import cache, cached_property
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import ConfigDict, Field

from tussock.schemas import ApiModel, Timestamp
from tussock.sync.models import EPOCH

DEFAULT_PAGE_RECORD_COUNT = 500
MAX_PAGE_RECORD_COUNT = 1000
MAX_CHECKPOINT_COUNT = 20

PushStatus = Literal["applied", "unchanged", "conflict", "rejected"]


class RecordPush(ApiModel):
    """The keys of every pushed record. A field with exclude=True is left out of content_json."""

    model_config = ConfigDict(ser_json_inf_nan="constants")

    type: str
    id: UUID
    updated_at: Timestamp
    deleted: bool = False
    # The version that this edit started from, and that version's receipt.
    base_updated_at: Timestamp | None = Field(default=None, exclude=True)
    receipt: str | None = Field(default=None, exclude=True, pattern=r"^[!-~]{1,100}$")

    @cached_property
    def content_json(self) -> bytes:
        """The JSON that identifies this version, whichever phone sends it."""
        return self.model_dump_json().encode()

    def get_content(self) -> dict[str, Any]:
        return {name: getattr(self, name) for name in list_content_fields(type(self))}

    def get_columns(self) -> dict[str, Any]:
        return self.get_content()


@cache
def list_content_fields(schema: type[RecordPush]) -> list[str]:
    """Return the names of the fields that a user edits."""
    return [
        name for name in schema.model_fields if name not in {*RecordPush.model_fields, "history"}
    ]


class ProjectRecordPush(RecordPush):
    project_id: UUID


class SyncQuery(ApiModel):
    # The checkpoint of the last response, or of each last one if requests were concurrent.
    checkpoint: Annotated[list[Timestamp], Field(max_length=MAX_CHECKPOINT_COUNT)] = []
    # A pull omits the records that were pushed with its sync_id.
    sync_id: UUID | None = None


class PushRequest(ApiModel):
    device_id: UUID
    # Each record is validated separately, so that a malformed one blocks no other.
    records: list[Any]


class PullQuery(SyncQuery):
    since: Timestamp = EPOCH
    # One of an earlier page's later_cursors, at which this page must end.
    until: Timestamp | None = None
    limit: Annotated[int, Field(ge=1, le=MAX_PAGE_RECORD_COUNT)] = DEFAULT_PAGE_RECORD_COUNT
    project_id: UUID | None = None
    # With "lines", the page is preceded by one line for each record: a survey's values, which the
    # record then omits, or an empty line. A phone stores those lines without parsing them.
    format: Literal["json", "lines"] = "json"


class PushResult(ApiModel):
    """The outcome for one record. Results have the order of the request's records."""

    status: PushStatus
    # With "applied": the keys that the server assigned, such as receipt and remotePath.
    server_fields: dict[str, Any] | None = None
    # With "unchanged" and "conflict": the stored record.
    record: dict[str, Any] | None = None
    # With "rejected": a sentence for the user.
    reason: str | None = None


class PushResponse(ApiModel):
    results: list[PushResult]
    checkpoint: str


class PullResponse(ApiModel):
    records: list[dict[str, Any]]
    next_since: str
    has_more: bool
    # Ascending cursors after next_since, from which pages can be requested concurrently.
    later_cursors: list[str]
    project_ids: list[UUID]
    checkpoint: str
    server_time: str


class RestoreResponse(ApiModel):
    """The answer to a checkpoint that the server lacks. It has lost what followed restored_to."""

    restored_to: str
