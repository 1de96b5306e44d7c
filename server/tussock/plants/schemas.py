from typing import Literal
from uuid import UUID

from tussock.schemas import ApiModel, Name
from tussock.sync.schemas import RecordPush


class FavoritePush(RecordPush):
    type: Literal["favorite"]
    user_id: UUID
    species_id: Name


class Species(ApiModel):
    id: str
    scientific_name: str
    common_name: str
    # OBL, FACW, FAC, FACU, UPL or NI by region number. The species is not listed in other regions.
    indicator_by_region: dict[int, str]


class PlantListContent(ApiModel):
    """The format of both a downloaded list and the list that the app bundles."""

    edition: str
    regions: list[int]
    species: list[Species]


class PlantListImportResult(ApiModel):
    edition: str
    regions: list[int]
    species_count: int
    # A sentence for each conflicting duplicate.
    warnings: list[str]
