from datetime import UTC, date, datetime
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import Field

from tussock.schemas import ApiModel, HexColor, Name, ShortText
from tussock.sync.schemas import RecordPush

MAX_SURVEY_COUNT = 500


class BrandingProfilePush(RecordPush):
    type: Literal["brandingProfile"]
    name: Name
    brand_color: HexColor
    header_text: ShortText = ""
    media_id: UUID | None = None


class SelectionRequest(ApiModel):
    """The surveys that a report or export covers."""

    project_id: UUID
    survey_ids: Annotated[list[UUID], Field(min_length=1)]
    includes_confidential_locations: bool = False


class ReportCreate(SelectionRequest):
    title: Name
    branding_profile_id: UUID | None = Field(
        default=None, description="Defaults to the organization's own profile."
    )
    issue_date: date = Field(
        default_factory=lambda: datetime.now(UTC).date(),
        description="The date on the cover, in the caller's time zone.",
    )
    photos_per_page: Literal[2, 4, 6] = 4
    includes_site_map: bool = True


class ReportPublic(ApiModel):
    """A report's record, as a pull also delivers it."""

    type: Literal["report"]
    id: UUID
    org_id: UUID
    project_id: UUID
    author_id: UUID
    branding_profile_id: UUID
    title: str
    survey_ids: list[UUID]
    options: dict[str, Any]
    pdf_path: str
    page_count: int
    size_bytes: int
    created_at: str
    updated_at: str
    deleted: bool
