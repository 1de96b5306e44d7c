from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlmodel import Column, Field, Uuid

from tussock.media.models import MediaOwner
from tussock.sync.models import ProjectRow, SyncedRow

DEFAULT_BRAND_COLOR = "#14523F"


class BrandingProfile(SyncedRow, MediaOwner, table=True):
    """A report's name, color, header and logo. The organization's own profile has its id."""

    __tablename__ = "branding_profile"

    name: str
    brand_color: str = DEFAULT_BRAND_COLOR
    header_text: str = ""


class Report(ProjectRow, table=True):
    author_id: UUID = Field(foreign_key="user_account.id")
    branding_profile_id: UUID = Field(foreign_key="branding_profile.id")
    title: str
    survey_ids: list[UUID] = Field(sa_column=Column(ARRAY(Uuid), nullable=False))
    options: dict[str, Any] = Field(sa_type=JSONB)
    pdf_path: str
    page_count: int
    size_bytes: int
    created_at: datetime
