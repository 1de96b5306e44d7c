"""The right side of the vegetation section: both worksheets, the indicators and the finding."""

from reportlab.lib.colors import black
from reportlab.platypus import Flowable, HRFlowable

from tussock.reports.content.value_formats import format_fixed
from tussock.reports.corps import parts
from tussock.reports.corps.lines import FormLine, build_blank, build_label
from tussock.reports.corps.sheet import Sheet, Worksheets
from tussock.reports.pdf import style

WORKSHEET_WIDTH = 212
TEXT_WIDTH = WORKSHEET_WIDTH - 2 * style.CELL_PADDING
INDICATOR_FOOTNOTE = (
    "¹Indicators of hydric soil and wetland hydrology must be present, unless disturbed or"
    " problematic."
)


def format_result(number: float | None, decimals: int, unit: str = "") -> str:
    return "" if number is None else format_fixed(number, decimals) + unit


def build_dominance_worksheet(worksheets: Worksheets) -> list[Flowable]:
    rows = [
        (
            "Number of Dominant Species That Are OBL, FACW, or FAC:",
            format_result(worksheets.hydrophytic_dominant_count, 0),
            "(A)",
        ),
        (
            "Total Number of Dominant Species Across All Strata:",
            format_result(worksheets.dominant_count, 0),
            "(B)",
        ),
        (
            "Percent of Dominant Species That Are OBL, FACW, or FAC:",
            format_result(worksheets.dominance_pct, 1, "%"),
            "(A/B)",
        ),
    ]
    return [
        FormLine(parts.build_bold_label("Dominance Test worksheet:")),
        *(
            FormLine(build_label(label, 118), build_blank(text, 60), build_label(symbol))
            for label, text, symbol in rows
        ),
    ]


def build_prevalence_worksheet(worksheets: Worksheets) -> list[Flowable]:
    status_lines = [
        FormLine(
            build_label(f"{row.status} species", 56),
            parts.build_number_blank(row.cover_pct, 46),
            build_label(f"x {row.weight} =", 28, is_centered=True),
            parts.build_number_blank(row.product, 48),
        )
        for row in worksheets.prevalence_rows
    ]
    return [
        FormLine(parts.build_bold_label("Prevalence Index worksheet:")),
        FormLine(build_blank("Total % Cover of:", 102), build_blank("Multiply by:", 76)),
        *status_lines,
        FormLine(
            build_label("Column Totals:", 56),
            parts.build_number_blank(worksheets.prevalence_cover_total, 46),
            build_label("(A)", 28),
            parts.build_number_blank(worksheets.prevalence_weighted_total, 48),
            build_label("(B)"),
        ),
        FormLine(
            build_label("Prevalence Index = B/A =", 130, is_centered=True),
            build_blank(format_result(worksheets.prevalence_index, 2), 48),
        ),
    ]


def list_indicators(sheet: Sheet) -> list[tuple[str, bool]]:
    """Return the label and state of each vegetation checkbox on the region's form."""
    results = sheet.results
    worksheets = results.vegetation_worksheets
    has_other_factors = results.hydric_soil.is_present and results.wetland_hydrology.is_present

    def is_counted(indicator: str, is_met: bool | None) -> bool:
        is_deciding = results.hydrophytic_vegetation.deciding_indicator == indicator
        return is_deciding or bool(is_met and has_other_factors)

    indicators = [
        ("Dominance Test is >50%", worksheets.dominance_test_met),
        (
            "Prevalence Index is ≤3.0¹",
            is_counted("prevalenceIndex", worksheets.prevalence_index_met),
        ),
        (
            "Morphological Adaptations¹ (Provide supporting data in Remarks"
            " or on a separate sheet)",
            is_counted("morphologicalAdaptations", worksheets.adaptations_met),
        ),
    ]
    if sheet.region_form.has_non_vascular_indicator:
        has_bryophytes = sheet.values.get_value("hasWetlandBryophytes")
        indicators.append(
            ("Wetland Non-Vascular Plants¹", is_counted("nonVascularPlants", has_bryophytes))
        )
    # Only the forms that have the rapid test number their indicators.
    if sheet.region_form.has_rapid_test:
        indicators.insert(0, ("Rapid Test for Hydrophytic Vegetation", worksheets.rapid_test_met))
        indicators = [
            (f"{number} - {label}", is_checked)
            for number, (label, is_checked) in enumerate(indicators, start=1)
        ]
    is_problematic = is_counted("problematic", sheet.values.get_value("hasProblematicVegetation"))
    return [*indicators, ("Problematic Hydrophytic Vegetation¹ (Explain)", is_problematic)]


def build_indicators(sheet: Sheet) -> list[Flowable]:
    return [
        FormLine(parts.build_bold_label("Hydrophytic Vegetation Indicators:")),
        *(
            parts.build_checkbox_line(label, is_checked, TEXT_WIDTH)
            for label, is_checked in list_indicators(sheet)
        ),
        parts.build_footnote(INDICATOR_FOOTNOTE, TEXT_WIDTH),
    ]


def build_definitions(worksheets: Worksheets) -> list[Flowable]:
    return [
        FormLine(parts.build_bold_label("Definitions of Vegetation Strata:")),
        *(
            FormLine(build_label(f"{stratum.label} – {stratum.definition}", TEXT_WIDTH))
            for stratum in worksheets.strata
        ),
    ]


def build_divider() -> Flowable:
    return HRFlowable(
        width="100%", thickness=parts.BOX_RULE_WIDTH, color=black, spaceBefore=5, spaceAfter=2
    )


def build_worksheet_column(sheet: Sheet) -> list[Flowable]:
    worksheets = sheet.results.vegetation_worksheets
    blocks = [
        build_dominance_worksheet(worksheets),
        build_prevalence_worksheet(worksheets),
        build_indicators(sheet),
    ]
    if sheet.region_form.is_hydrology_first:
        blocks.append(build_definitions(worksheets))
    finding_line = FormLine(
        parts.build_bold_label("Hydrophytic Vegetation Present?", 136),
        *parts.build_yes_no(sheet.results.hydrophytic_vegetation.hydrophytic),
    )
    return [*(line for block in blocks for line in [*block, build_divider()]), finding_line]
