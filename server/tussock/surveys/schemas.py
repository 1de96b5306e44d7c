from typing import Annotated, Any, Literal
from uuid import UUID

import pydantic_core
from pydantic import AfterValidator, Field

from tussock.schemas import LongText, Name, ShortText, Timestamp
from tussock.sync.schemas import ProjectRecordPush

MAX_VALUES_BYTES = 1024 * 1024

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
LocalTimestamp = Annotated[
    str, Field(pattern=r"^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:\d\d)?$")
]


def check_values_size(values: dict[str, Any]) -> dict[str, Any]:
    if len(pydantic_core.to_json(values)) > MAX_VALUES_BYTES:
        raise pydantic_core.PydanticCustomError("too_large", "A survey can hold at most 1 MB")
    return values


class SurveyPush(ProjectRecordPush):
    type: Literal["survey"]
    template_id: UUID
    author_id: UUID
    name: Name
    status: Literal["draft", "submitted", "approved", "returned"]
    summary: ShortText = ""
    values: Annotated[dict[str, Any], AfterValidator(check_values_size)]
    review_comment: LongText = ""
    created_at: Timestamp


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
