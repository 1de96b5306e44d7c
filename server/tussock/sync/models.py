from datetime import UTC, datetime
from secrets import token_bytes
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy.orm import declared_attr
from sqlmodel import Field, Index, SQLModel

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)


class OrgSyncState(SQLModel, table=True):
    """The clock that issues an organization's synced_at stamps, and the key of its receipts."""

    __tablename__ = "org_sync_state"

    org_id: UUID = Field(foreign_key="org.id", primary_key=True)
    last_synced_at: datetime = EPOCH
    signing_key: bytes = Field(default_factory=token_bytes)


class SyncCheckpoint(SQLModel, table=True):
    """A value that last_synced_at has had. A restored backup lacks the later ones."""

    __tablename__ = "sync_checkpoint"

    org_id: UUID = Field(foreign_key="org.id", primary_key=True)
    synced_at: datetime = Field(primary_key=True)


class SyncedRow(SQLModel):
    """Columns of every table that phones pull.

    updated_at, from the phone's clock, decides which version wins.
    synced_at, from the organization's clock, decides what a pull delivers.
    """

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    org_id: UUID = Field(foreign_key="org.id")
    updated_at: datetime = EPOCH
    synced_at: datetime = EPOCH
    deleted: bool = False
    # The phone and the sync run that pushed this version, and the version that it was an edit of.
    device_id: UUID | None = None
    sync_id: UUID | None = None
    base_updated_at: datetime | None = None
    # Proof that the server accepted this version. See receipts.py.
    receipt: str | None = None
    # The updated_at of the latest version that a phone sent back after a backup was restored.
    restored_updated_at: datetime | None = None

    @declared_attr.directive
    @classmethod
    def __table_args__(cls) -> tuple[Any, ...]:
        return (Index(f"ix_{cls.__tablename__}_pull", "org_id", "synced_at"),)


class ProjectRow(SyncedRow):
    """A synced row that only the members of its project can read."""

    project_id: UUID = Field(foreign_key="project.id", index=True)
