from uuid import UUID

from sqlmodel import Field, SQLModel


class MediaFile(SQLModel, table=True):
    """An uploaded file. It can arrive before or after the record that owns it."""

    __tablename__ = "media_file"

    id: UUID = Field(primary_key=True)
    org_id: UUID = Field(foreign_key="org.id")
    project_id: UUID | None = Field(foreign_key="project.id")
    uploader_id: UUID = Field(foreign_key="user_account.id")
    kind: str
    mime: str
    size_bytes: int
    remote_path: str = Field(unique=True)


class MediaOwner(SQLModel):
    """Columns of a record that has a file. Phones set media_id; the server sets remote_path."""

    media_id: UUID | None = Field(default=None, index=True)
    remote_path: str | None = None
