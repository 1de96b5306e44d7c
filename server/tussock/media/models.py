from uuid import UUID

from sqlmodel import Field, SQLModel


class MediaFile(SQLModel, table=True):
    """An uploaded file. It can arrive before or after the records that own it.

    A media_id has one file in each project that uses it, since a survey can move between projects.
    """

    __tablename__ = "media_file"

    remote_path: str = Field(primary_key=True)
    media_id: UUID = Field(index=True)
    org_id: UUID = Field(foreign_key="org.id")
    project_id: UUID | None = Field(foreign_key="project.id")
    uploader_id: UUID = Field(foreign_key="user_account.id")
    kind: str
    mime: str
    size_bytes: int


class MediaOwner(SQLModel):
    """Columns of a record that has a file. Phones set media_id; the server sets remote_path."""

    media_id: UUID | None = Field(default=None, index=True)
    remote_path: str | None = None
