"""Turns a National Wetland Plant List workbook into the app's plant list format."""

import re
import unicodedata
from typing import BinaryIO

from tussock.plants.schemas import PlantListContent, Species
from tussock.plants.workbook import REGION_CODES, PlantListError, SpeciesRow, read_species_rows

INDICATOR_STATUSES = ("OBL", "FACW", "FAC", "FACU", "UPL", "NI")
NO_COMMON_NAME = "_?_"
UNDATED_EDITION = "Undated"
MAX_NAME_LENGTH = 200


def to_species_id(scientific_name: str) -> str:
    """Return the id that every edition gives the name. The app's toSpeciesId has the same rule."""
    decomposed = unicodedata.normalize("NFD", scientific_name.replace("\u00d7", " x "))
    folded = re.sub("[\u0300-\u036f]", "", decomposed).lower()
    return "-".join(re.findall("[a-z0-9]+", folded))


def parse_edition(file_name: str) -> str:
    """Return the year in file_name. Nothing inside the Corps' workbook gives the edition."""
    year = re.search(r"(?<!\d)20\d\d(?!\d)", file_name)
    return year[0] if year else UNDATED_EDITION


def parse_status(row: SpeciesRow, region_code: str) -> str:
    # Lists before 2012 have + and - modifiers, and NO beside NI.
    status = row.ratings[region_code].upper().rstrip("+-")
    if status == "NO":
        return "NI"
    if status not in INDICATOR_STATUSES:
        raise PlantListError(
            f"Row {row.number} has “{row.ratings[region_code]}” under {region_code}."
            f" A rating is {', '.join(INDICATOR_STATUSES)} or blank."
        )
    return status


def parse_species(row: SpeciesRow) -> Species:
    species_id = to_species_id(row.scientific_name)
    if not species_id:
        raise PlantListError(f"Row {row.number} has a rating but no scientific name in Latin.")
    if max(len(row.scientific_name), len(row.common_name)) > MAX_NAME_LENGTH:
        raise PlantListError(f"Row {row.number} has a name of over {MAX_NAME_LENGTH} characters.")
    return Species(
        id=species_id,
        scientific_name=row.scientific_name,
        common_name="" if row.common_name == NO_COMMON_NAME else row.common_name,
        indicator_by_region={
            REGION_CODES.index(code) + 1: parse_status(row, code) for code in row.ratings
        },
    )


def merge_ratings(first: Species, duplicate: Species, row_number: int) -> list[str]:
    """Add duplicate's other regions to first. Return a warning for each rating that differs."""
    warnings = []
    for region, status in duplicate.indicator_by_region.items():
        first_status = first.indicator_by_region.setdefault(region, status)
        if first_status != status:
            warnings.append(
                f"{first.scientific_name} is listed twice for {REGION_CODES[region - 1]}, as"
                f" {first_status} and, in row {row_number}, as {status}. {first_status} is used."
            )
    return warnings


def parse_plant_list(file: BinaryIO, edition: str) -> tuple[PlantListContent, list[str]]:
    """Return the list and a warning for each conflicting duplicate, or raise PlantListError."""
    species_by_id: dict[str, Species] = {}
    warnings = []
    for row in read_species_rows(file):
        species = parse_species(row)
        if species.id in species_by_id:
            warnings += merge_ratings(species_by_id[species.id], species, row.number)
        else:
            species_by_id[species.id] = species
    all_species = [species_by_id[species_id] for species_id in sorted(species_by_id)]
    regions = {region for species in all_species for region in species.indicator_by_region}
    return PlantListContent(edition=edition, regions=sorted(regions), species=all_species), warnings
