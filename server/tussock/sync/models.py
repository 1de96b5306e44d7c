from datetime import UTC, datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy.orm import declared_attr
from sqlmodel import Field, Index, SQLModel

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)


class OrgSyncState(SQLModel, table=True):
    """The clock that issues an organization's synced_at stamps."""

    __tablename__ = "org_sync_state"

    org_id: UUID = Field(foreign_key="org.id", primary_key=True)
    last_synced_at: datetime = EPOCH


class SyncedRow(SQLModel):
    """Columns of every table that phones pull.

    updated_at, from the phone's clock, decides which version wins.
    synced_at, from the organization's clock, decides what a pull delivers.
    """

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    org_id: UUID = Field(foreign_key="org.id")
    updated_at: datetime = EPOCH
    synced_at: datetime = EPOCH
    device_id: UUID | None = None
    deleted: bool = False

    @declared_attr.directive
    @classmethod
    def __table_args__(cls) -> tuple[Any, ...]:
        return (Index(f"ix_{cls.__tablename__}_pull", "org_id", "synced_at"),)


class ProjectRow(SyncedRow):
    """A synced row that only the members of its project can read."""

    project_id: UUID = Field(foreign_key="project.id", index=True)
