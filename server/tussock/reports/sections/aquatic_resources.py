"""The table of wetlands and other waters, with acres and linear feet."""

from statistics import fmean

from reportlab.platypus import Flowable

from tussock.reports.content.answers import SurveyContent
from tussock.reports.content.formatting import format_key
from tussock.reports.content.selection import Selection
from tussock.reports.content.value_formats import format_acres, format_fixed
from tussock.reports.content.values import Geometry
from tussock.reports.pdf import style
from tussock.reports.pdf.headings import start_section
from tussock.reports.pdf.style import Brand
from tussock.reports.pdf.tables import Cell, build_data_table

# These keys identify the Aquatic resource form and any copy of it.
REQUIRED_KEYS = {"cowardinClass", "boundary"}
HEADERS = ["Resource", "Survey", "Type", "Cowardin class", "Location", "Acres", "Linear feet"]
TOTAL = style.CELL_NUMBER.clone("total", fontName=style.BOLD_FONT)


def find_boundary(survey: SurveyContent) -> Geometry | None:
    value = survey.values.get_value("boundary")
    return value if isinstance(value, Geometry) and value.flags else None


def measure_resource(survey: SurveyContent) -> tuple[float | None, float | None]:
    """Return acres and linear feet. A polygon's length is its perimeter, so it is omitted."""
    boundary = find_boundary(survey)
    if boundary is None:
        return None, None
    if boundary.shape == "polygon":
        return boundary.area_acres, None
    return None, boundary.length_ft or None


def format_location(survey: SurveyContent) -> str:
    boundary = find_boundary(survey)
    if boundary is None:
        return format_key(survey.values, "boundary")
    flags = boundary.flags
    return f"{fmean(flag.lat for flag in flags):.5f}, {fmean(flag.lon for flag in flags):.5f}"


def build_resource_row(survey: SurveyContent) -> list[Cell]:
    acres, length_ft = measure_resource(survey)
    missing_text = "" if length_ft else "Not measured"
    return [
        Cell(format_key(survey.values, "name"), style.CELL_BOLD),
        Cell(survey.name if survey.is_approved else f"{survey.name} (not approved)"),
        Cell(format_key(survey.values, "resourceType")),
        Cell(format_key(survey.values, "cowardinClass")),
        Cell(format_location(survey)),
        Cell(missing_text if acres is None else format_acres(acres), style.CELL_NUMBER),
        Cell(format_fixed(length_ft, 0) if length_ft else "", style.CELL_NUMBER),
    ]


def build_aquatic_resources(selection: Selection, brand: Brand) -> list[Flowable]:
    surveys = [
        survey
        for survey in selection.surveys
        if REQUIRED_KEYS.issubset(field.key for field in survey.form.fields)
    ]
    if not surveys:
        return []
    measures = [measure_resource(survey) for survey in surveys]
    total_row = [
        Cell("Total", style.CELL_BOLD),
        *[Cell("")] * 4,
        Cell(format_acres(sum(acres or 0 for acres, _ in measures)), TOTAL),
        Cell(format_fixed(sum(length_ft or 0 for _, length_ft in measures), 0), TOTAL),
    ]
    note = "Location is the mean position of the flags. Totals are summed before rounding."
    if unmeasured_count := measures.count((None, None)):
        note += f" They exclude {unmeasured_count} not measured."
    return [
        *start_section("Aquatic resources", brand, note),
        build_data_table(HEADERS, [*map(build_resource_row, surveys), total_row]),
    ]
