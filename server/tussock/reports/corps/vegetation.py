"""The vegetation section and its continuation page."""

from reportlab.platypus import Flowable, PageBreak

from tussock.reports.corps import parts
from tussock.reports.corps.lines import FormLine, build_blank, build_label
from tussock.reports.corps.sheet import Sheet, SpeciesRow, Stratum
from tussock.reports.corps.worksheets import (
    WORKSHEET_WIDTH,
    build_definitions,
    build_worksheet_column,
)
from tussock.reports.pdf import style

BOX_WIDTHS = (style.CONTENT_WIDTH - WORKSHEET_WIDTH, WORKSHEET_WIDTH)
NUMBER_WIDTH = 15
NAME_WIDTH = 167
LABEL_WIDTH = NUMBER_WIDTH + NAME_WIDTH
VALUE_WIDTH = 42
# The species rows of each stratum, on a page of their own and on a page shared with the header.
FULL_PAGE_ROW_COUNTS = {
    "tree": 7,
    "saplingShrub": 7,
    "sapling": 6,
    "shrub": 6,
    "herb": 12,
    "vine": 4,
}
SHARED_PAGE_ROW_COUNTS = {"tree": 4, "saplingShrub": 5, "herb": 10, "vine": 2}
GROUND_COVER_LABELS = {
    "bareGroundPct": "% Bare Ground in Herb Stratum",
    "bioticCrustPct": "% Cover of Biotic Crust",
    "wetlandBryophytePct": "% Cover of Wetland Bryophytes",
    "totalBryophytePct": "Total Cover of Bryophytes",
}
DOMINANCE_TEXTS = {True: "Yes", False: "No", None: ""}


def get_row_count(sheet: Sheet, stratum: Stratum) -> int:
    is_full_page = sheet.region_form.is_hydrology_first
    return (FULL_PAGE_ROW_COUNTS if is_full_page else SHARED_PAGE_ROW_COUNTS).get(stratum.key, 0)


def build_column_headings() -> FormLine:
    headings = ["Absolute\n% Cover", "Dominant\nSpecies?", "Indicator\nStatus"]
    return FormLine(
        build_label("", LABEL_WIDTH),
        *(build_label(text, VALUE_WIDTH, is_centered=True) for text in headings),
    )


def build_species_lines(rows: list[SpeciesRow], first_number: int) -> list[Flowable]:
    return [
        FormLine(
            build_label(f"{number}.", NUMBER_WIDTH),
            build_blank(row.scientific_name, NAME_WIDTH, style.ITALIC_FONT, is_centered=False),
            parts.build_number_blank(row.cover_pct, VALUE_WIDTH),
            build_blank(DOMINANCE_TEXTS[row.is_dominant], VALUE_WIDTH),
            build_blank(row.indicator_status.replace("UNKNOWN", "Unknown"), VALUE_WIDTH),
        )
        for number, row in enumerate(rows, start=first_number)
    ]


def build_stratum(sheet: Sheet, stratum: Stratum) -> list[Flowable]:
    row_count = get_row_count(sheet, stratum)
    continued_count = len(stratum.rows) - row_count
    rows = stratum.rows[:row_count] + [SpeciesRow()] * -continued_count
    note = f"The total includes {continued_count} more on the continuation page."
    lines = [
        FormLine(
            parts.build_bold_label(f"{stratum.label.title()} Stratum", 92),
            *parts.build_field("Plot size:", sheet.format_value(f"{stratum.key}PlotSize"), 132),
        ),
        *build_species_lines(rows, 1),
        FormLine(
            build_label(note if continued_count > 0 else "", LABEL_WIDTH, size=parts.FOOTNOTE_SIZE),
            parts.build_number_blank(stratum.total_cover_pct, VALUE_WIDTH),
            build_label("= Total Cover"),
        ),
    ]
    if sheet.region_form.prints_thresholds:
        lines.append(
            FormLine(
                build_label("", 70),
                build_label("50% of total cover:", 66),
                parts.build_number_blank(stratum.threshold_50_pct, 46),
                build_label("20% of total cover:", 84, is_centered=True),
                parts.build_number_blank(stratum.threshold_20_pct, VALUE_WIDTH),
            )
        )
    return lines


def describe_editions(sheet: Sheet) -> str:
    species = [row.species for row in sheet.values.list_rows("species") if row.species]
    editions = sorted({entry.edition for entry in species if entry.edition})
    return f"National Wetland Plant List edition: {', '.join(editions)}." if editions else ""


def build_vegetation(sheet: Sheet) -> list[Flowable]:
    worksheets = sheet.results.vegetation_worksheets
    lines = [build_column_headings()]
    for stratum in worksheets.strata:
        lines += build_stratum(sheet, stratum)
    # The template shows each of these fields only in the regions whose form has it.
    lines += [
        FormLine(build_label(label, 126), build_blank(sheet.format_value(key), 56))
        for key, label in GROUND_COVER_LABELS.items()
        if key in sheet.values.answers
    ]
    stratum_notes = [
        f"{stratum.label}: {stratum.note}" for stratum in worksheets.strata if stratum.note
    ]
    return parts.build_section(
        sheet,
        "VEGETATION – Use scientific names of plants.",
        [parts.build_box([lines, build_worksheet_column(sheet)], BOX_WIDTHS)],
        parts.build_remarks(
            sheet.format_value("vegetationRemarks"),
            " ".join([*worksheets.species_remarks, *worksheets.notes, *stratum_notes]),
            sheet.describe_override("hydrophyticVegetation"),
            " ".join([describe_editions(sheet), sheet.format_value("photos")]),
            label="Vegetation Remarks:",
        ),
    )


def build_vegetation_continuation(sheet: Sheet) -> list[Flowable]:
    """Return the page for the species that the form has no row for, or nothing if all fit."""
    worksheets = sheet.results.vegetation_worksheets
    lines = []
    for stratum in worksheets.strata:
        row_count = get_row_count(sheet, stratum)
        if len(stratum.rows) > row_count:
            lines.append(FormLine(parts.build_bold_label(f"{stratum.label.title()} Stratum")))
            lines += build_species_lines(stratum.rows[row_count:], row_count + 1)
    if not lines:
        return []
    box = parts.build_box(
        [[build_column_headings(), *lines], build_definitions(worksheets)], BOX_WIDTHS
    )
    return [
        PageBreak(),
        *parts.build_section(
            sheet, "VEGETATION Continued – Use scientific names of plants.", [box]
        ),
    ]
