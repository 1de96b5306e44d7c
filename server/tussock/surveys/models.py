from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import JSON
from sqlmodel import Field

from tussock.media.models import MediaOwner
from tussock.sync.models import ProjectRow


class Survey(ProjectRow, table=True):
    template_id: UUID = Field(foreign_key="template.id")
    template_version: int
    author_id: UUID = Field(foreign_key="user_account.id")
    name: str
    status: str
    summary: str
    # JSON, not JSONB: the server returns values whole and never queries inside them.
    values: dict[str, Any] = Field(sa_type=JSON)
    review_comment: str
    history: list[dict[str, Any]] = Field(sa_type=JSON)
    created_at: datetime


class SurveyAttachment(ProjectRow):
    """A point or photo. It belongs to a survey only while the survey's values list its id."""

    survey_id: UUID = Field(foreign_key="survey.id", index=True)


class GeoPoint(SurveyAttachment, table=True):
    __tablename__ = "geo_point"

    lat: float
    lon: float
    accuracy_m: float | None
    altitude_m: float | None
    source: str
    datum: str
    fix_count: int
    captured_at: datetime


class Photo(SurveyAttachment, MediaOwner, table=True):
    kind: str
    caption: str
    bearing_deg: int | None
    lat: float | None
    lon: float | None
    # ISO 8601 text, which keeps the local time and UTC offset that the photo log prints.
    taken_at: str | None


class SurveyConflict(ProjectRow, table=True):
    """A version of a survey that lost to another one, kept until a manager resolves it."""

    __tablename__ = "survey_conflict"

    survey_id: UUID = Field(foreign_key="survey.id", index=True)
    name: str
    values: dict[str, Any] = Field(sa_type=JSON)
    points: list[dict[str, Any]] = Field(sa_type=JSON)
    photos: list[dict[str, Any]] = Field(sa_type=JSON)
    edited_at: datetime
    resolution: str | None = None
