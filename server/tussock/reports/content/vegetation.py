"""Joins species entries to the stored vegetation worksheets."""

from typing import Any

from tussock.schemas import ApiModel


class RankedSpecies(ApiModel):
    scientific_name: str
    is_dominant: bool


class Stratum(ApiModel):
    label: str
    stored_values: list[str | None] = []
    rows: list[RankedSpecies]


class Worksheets(ApiModel):
    strata: list[Stratum] = []


def annotate_entries(entries: list[dict[str, Any]], worksheets: Any) -> list[dict[str, Any]]:
    """Return entries with isDominant, and with the region's name for their stratum."""
    annotations = {
        (str(stored_value), row.scientific_name): {
            "stratum": stratum.label,
            "isDominant": row.is_dominant,
        }
        for stratum in Worksheets.model_validate(worksheets).strata
        for stored_value in stratum.stored_values
        for row in stratum.rows
    }
    return [
        entry | annotations.get((str(entry.get("stratum")), str(entry.get("scientificName"))), {})
        for entry in entries
    ]
