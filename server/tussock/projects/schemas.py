from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import Field

from tussock.schemas import HexColor, LongText, Name, ShortText
from tussock.sync.schemas import ProjectRecordPush, RecordPush

Discipline = Literal[
    "wetland",
    "stream",
    "cram",
    "cultural",
    "stormwater",
    "construction",
    "paleontology",
    "species",
    "mitigation",
    "siteAssessment",
    "general",
]


class ProjectPush(RecordPush):
    type: Literal["project"]
    name: Name
    client: ShortText
    discipline: Discipline
    state: Annotated[str, Field(pattern=r"^[A-Z]{2}$")]
    wetland_region: Annotated[int, Field(ge=1, le=10)] | None = None
    status: Literal["active", "archived"]
    member_ids: list[UUID]
    template_ids: list[UUID]


class ProjectFilePush(ProjectRecordPush):
    author_id: UUID
    name: Name
    media_id: UUID | None = None


class DocumentPush(ProjectFilePush):
    type: Literal["document"]
    mime: ShortText
    size_bytes: Annotated[int, Field(ge=0, lt=2**31)]


class MapLayerPush(ProjectFilePush):
    type: Literal["mapLayer"]
    kind: Literal["layer", "imagery"]
    url: LongText = ""
    status: Literal["importing", "ready", "failed"]
    message: LongText | None = None
    feature_count: Annotated[int, Field(ge=0, lt=2**31)]
    color: HexColor
    properties: dict[str, Any] = {}
