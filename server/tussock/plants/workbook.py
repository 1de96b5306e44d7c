"""Reads the species table of a National Wetland Plant List workbook as text."""

from collections.abc import Iterator
from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO
from zipfile import ZipFile

from tussock.units import BYTES_PER_MEGABYTE

# In the order of Project.wetland_region, which starts at 1.
REGION_CODES = ("AGCP", "AK", "AW", "CB", "EMP", "GP", "HI", "MW", "NCNE", "WMVC")
SCIENTIFIC_NAME_HEADER = "SCIENTIFIC NAME"
COMMON_NAME_HEADER = "COMMON NAME"
MAX_WORKBOOK_BYTES = 10 * BYTES_PER_MEGABYTE
MAX_UNCOMPRESSED_BYTES = 50 * BYTES_PER_MEGABYTE
MAX_COLUMN_COUNT = 64


class PlantListError(Exception):
    """The file cannot be imported. The message is written for the user."""


@dataclass(frozen=True)
class SpeciesRow:
    number: int
    scientific_name: str
    common_name: str
    # The cells that are not blank, by region code.
    ratings: dict[str, str]


def normalize_cell(value: object) -> str:
    # str.split also splits at U+00A0, with which the Corps pads its headers.
    return "" if value is None else " ".join(str(value).split())


def iterate_sheets(content: bytes) -> Iterator[dict[int, list[str]]]:
    """Yield each worksheet's non-empty rows by row number."""
    # Imported here because it would add 0.15 s to the start of every command and of the server.
    from openpyxl import load_workbook

    for sheet in load_workbook(BytesIO(content), read_only=True, data_only=True).worksheets:
        # Some programs save a wrong sheet size, which would cut the table short.
        sheet.reset_dimensions()
        rows = sheet.iter_rows(max_col=MAX_COLUMN_COUNT, values_only=True)
        yield {
            number: [normalize_cell(value) for value in row]
            for number, row in enumerate(rows, start=1)
            if any(row)
        }


def read_sheets(file: BinaryIO) -> list[dict[int, list[str]]]:
    content = file.read(MAX_WORKBOOK_BYTES + 1)
    if len(content) > MAX_WORKBOOK_BYTES:
        raise PlantListError("The file is larger than 10 MB, the limit for a plant list.")
    try:
        members = ZipFile(BytesIO(content)).infolist()
        if sum(member.file_size for member in members) <= MAX_UNCOMPRESSED_BYTES:
            return list(iterate_sheets(content))
    # openpyxl passes on whatever its ZIP and XML parsers raise for a damaged file.
    except Exception as error:
        raise PlantListError(
            "The file is not an Excel workbook (.xlsx), or it is damaged."
            " Use the workbook as downloaded from the Corps."
        ) from error
    raise PlantListError("The workbook unpacks to more than 50 MB, the limit for a plant list.")


def parse_table(rows: dict[int, list[str]]) -> list[SpeciesRow]:
    """Return the rows under the header row. A sheet without that header has none."""
    headers: list[str] = []
    species_rows = []
    for number, cells in rows.items():
        labels = [cell.upper() for cell in cells]
        if SCIENTIFIC_NAME_HEADER in labels and COMMON_NAME_HEADER in labels:
            headers = labels
        elif headers:
            row = dict(zip(headers, cells, strict=True))
            ratings = {code: row[code] for code in REGION_CODES if row.get(code)}
            species_rows.append(
                SpeciesRow(number, row[SCIENTIFIC_NAME_HEADER], row[COMMON_NAME_HEADER], ratings)
            )
    return species_rows


def read_species_rows(file: BinaryIO) -> list[SpeciesRow]:
    """Return the rated rows of every sheet. A row without any rating is a footnote."""
    rows = [row for sheet in read_sheets(file) for row in parse_table(sheet) if row.ratings]
    if not rows:
        raise PlantListError(
            "The workbook has no rated species. A plant list has the columns Scientific Name and"
            " Common Name, and a column of ratings named for a region, such as AW or NCNE."
        )
    return rows
