from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import JSON
from sqlmodel import Field

from tussock.sync.models import SyncedRow


class Template(SyncedRow, table=True):
    """One immutable version of a form. Its versions share family_id, the first version's id."""

    family_id: UUID = Field(index=True)
    library_key: str | None = None
    name: str
    discipline: str
    version: int
    built_in: bool
    properties: dict[str, Any] = Field(sa_type=JSON)
    sections: list[dict[str, Any]] = Field(sa_type=JSON)
    fields: list[dict[str, Any]] = Field(sa_type=JSON)
