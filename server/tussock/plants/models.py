from uuid import UUID

from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Column, Field, Integer, SQLModel

from tussock.sync.models import SyncedRow


class Favorite(SyncedRow, table=True):
    user_id: UUID = Field(foreign_key="user_account.id")
    species_id: str


class PlantList(SyncedRow, table=True):
    """Announces an imported workbook to phones, which then download its PlantListFile."""

    __tablename__ = "plant_list"

    edition: str
    # The region numbers that this list serves. A later import takes over those that it covers.
    regions: list[int] = Field(sa_column=Column(ARRAY(Integer), nullable=False))
    species_count: int


class PlantListFile(SQLModel, table=True):
    __tablename__ = "plant_list_file"

    plant_list_id: UUID = Field(foreign_key="plant_list.id", primary_key=True)
    # A serialized PlantListContent. It never changes.
    content_json: str
