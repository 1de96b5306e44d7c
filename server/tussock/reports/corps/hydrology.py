"""The hydrology section."""

from reportlab.platypus import Flowable

from tussock.reports.corps import parts
from tussock.reports.corps.indicators import COLUMN_WIDTHS, build_indicator_columns, list_checkboxes
from tussock.reports.corps.lines import FormLine, build_label
from tussock.reports.corps.sheet import Sheet

OBSERVATIONS = [
    ("Surface Water Present?", "hasSurfaceWater", "surfaceWaterDepthIn"),
    ("Water Table Present?", "hasWaterTable", "waterTableDepthIn"),
    ("Saturation Present?", "hasSaturation", "saturationDepthIn"),
]
RECORDED_DATA_LABEL = (
    "Describe Recorded Data (stream gauge, monitoring well, aerial photos, previous inspections),"
    " if available:"
)


def build_indicators(sheet: Sheet) -> Flowable:
    findings = sheet.results.hydrology_findings
    table = sheet.hydrology_table
    left, middle, right = build_indicator_columns(
        [
            *list_checkboxes(sheet, table, "primary", findings.primary),
            *list_checkboxes(sheet, table, "other", findings.checked_codes),
        ],
        list_checkboxes(sheet, table, "secondary", findings.secondary),
    )
    title = parts.build_bold_label("Wetland Hydrology Indicators:")
    primary_title = build_label(
        "Primary Indicators (minimum of one is required; check all that apply)"
    )
    secondary_title = build_label("Secondary Indicators (minimum of two required)")
    columns = [
        [FormLine(title), FormLine(primary_title), *left],
        [FormLine(), FormLine(), *middle],
        [FormLine(), FormLine(secondary_title), *right],
    ]
    return parts.build_box(columns, COLUMN_WIDTHS, is_divided=False)


def build_observations(sheet: Sheet) -> Flowable:
    observation_lines = [
        FormLine(
            build_label(question, 96),
            *parts.build_yes_no(sheet.values.get_value(key)),
            *parts.build_field(
                "Depth (inches):", sheet.format_value(depth_key).removesuffix(" in"), 120
            ),
        )
        for question, key, depth_key in OBSERVATIONS
    ]
    return parts.build_finding_box(
        "Field Observations:",
        [*observation_lines, FormLine(build_label("(includes capillary fringe)"))],
        "Wetland Hydrology Present?",
        sheet.results.wetland_hydrology.is_present,
    )


def build_hydrology(sheet: Sheet) -> list[Flowable]:
    return parts.build_section(
        sheet,
        "HYDROLOGY",
        [build_indicators(sheet), build_observations(sheet)],
        parts.build_remarks(sheet.format_value("recordedData"), label=RECORDED_DATA_LABEL),
        parts.build_remarks(
            sheet.format_value("hydrologyRemarks"),
            *sheet.results.hydrology_findings.remarks,
            sheet.describe_override("wetlandHydrology"),
            label="Hydrology Remarks:",
        ),
    )
