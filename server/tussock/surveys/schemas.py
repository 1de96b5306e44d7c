from collections.abc import Mapping
from functools import cached_property
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from tussock.schemas import LongText, Name, ShortText, Timestamp
from tussock.surveys.serialized_object import SerializedObject, serialize_object
from tussock.sync.schemas import ProjectRecordPush

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
LocalTimestamp = Annotated[
    str, Field(pattern=r"^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:\d\d)?$")
]


class SurveyPush(ProjectRecordPush):
    type: Literal["survey"]
    template_id: UUID
    author_id: UUID
    name: Name
    status: Literal["draft", "submitted", "approved", "returned"]
    summary: ShortText = ""
    values: Annotated[Mapping[str, Any], AfterValidator(SerializedObject)] = Field(exclude=True)
    review_comment: LongText = ""
    created_at: Timestamp
    # The server writes history. It reads a pushed one only with a receipt that covers it.
    history: list[dict[ShortText, LongText]] = Field(default=[], exclude=True)

    @property
    def values_json(self) -> bytes:
        return serialize_object(self.values)

    @cached_property
    def content_json(self) -> bytes:
        return b"[%b,%b]" % (self.model_dump_json().encode(), self.values_json)

    def get_columns(self) -> dict[str, Any]:
        return self.get_content() | {"values": self.values_json}


class SurveyConflictPush(ProjectRecordPush):
    type: Literal["surveyConflict"]
    survey_id: UUID
    name: Name
    values: dict[str, Any]
    points: list[dict[str, Any]]
    photos: list[dict[str, Any]]
    edited_at: Timestamp
    resolution: Literal["dismissed", "savedAsDraft"] | None = None


class AttachmentPush(ProjectRecordPush):
    survey_id: UUID


class GeoPointPush(AttachmentPush):
    type: Literal["point"]
    lat: Latitude
    lon: Longitude
    accuracy_m: Annotated[float, Field(ge=0)] | None = None
    altitude_m: float | None = None
    source: Literal["device", "external", "manual"]
    datum: Name = "WGS84"
    fix_count: Annotated[int, Field(ge=1, lt=2**31)] = 1
    captured_at: Timestamp


class PhotoPush(AttachmentPush):
    type: Literal["photo"]
    kind: Literal["photo", "drawing"] = "photo"
    media_id: UUID
    caption: LongText = ""
    bearing_deg: Annotated[int, Field(ge=0, lt=360)] | None = None
    lat: Latitude | None = None
    lon: Longitude | None = None
    taken_at: LocalTimestamp | None = None
