from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlmodel import Column, Field, Uuid

from tussock.media.models import MediaOwner
from tussock.sync.models import ProjectRow, SyncedRow


class Project(SyncedRow, table=True):
    name: str
    client: str
    discipline: str
    state: str
    wetland_region: int | None
    status: str
    member_ids: list[UUID] = Field(sa_column=Column(ARRAY(Uuid), nullable=False))
    template_ids: list[UUID] = Field(sa_column=Column(ARRAY(Uuid), nullable=False))


class Document(ProjectRow, MediaOwner, table=True):
    author_id: UUID = Field(foreign_key="user_account.id")
    name: str
    mime: str
    size_bytes: int


class MapLayer(ProjectRow, MediaOwner, table=True):
    __tablename__ = "map_layer"

    author_id: UUID = Field(foreign_key="user_account.id")
    kind: str
    url: str
    name: str
    status: str
    message: str | None
    feature_count: int
    color: str
    properties: dict[str, Any] = Field(sa_type=JSONB)
