"""A region's indicator checkboxes, read from the template's checklist."""

from math import ceil

from reportlab.platypus import Flowable

from tussock.reports.corps import parts
from tussock.reports.corps.sheet import Indicator, Sheet
from tussock.reports.pdf import style

COLUMN_WIDTHS = (166, 178, 184)
TEXT_WIDTHS = [width - 2 * style.CELL_PADDING for width in COLUMN_WIDTHS]

# The label of a checkbox, and whether it is checked.
Checkbox = tuple[str, bool]


def list_checkboxes(
    sheet: Sheet, table: list[Indicator], group: str, checked_codes: list[str]
) -> list[Checkbox]:
    """Return the checkboxes that the sheet's region prints in group."""
    region_code = sheet.results.site.region_code
    checkboxes = []
    for indicator in table:
        for listing in indicator.listings:
            if listing.group == group and region_code in listing.regions:
                suffixes = [indicator.has_code and indicator.value, listing.notes.get(region_code)]
                words = [
                    listing.label or indicator.label,
                    *(f"({text})" for text in suffixes if text),
                ]
                checkboxes.append((" ".join(words), indicator.value in checked_codes))
    return checkboxes


def build_indicator_columns(main: list[Checkbox], side: list[Checkbox]) -> list[list[Flowable]]:
    """Return three columns of lines: main divided between the first two, and side."""
    middle_index = ceil(len(main) / 2)
    return [
        [parts.build_checkbox_line(label, is_checked, width) for label, is_checked in checkboxes]
        for checkboxes, width in zip(
            [main[:middle_index], main[middle_index:], side], TEXT_WIDTHS, strict=True
        )
    ]
