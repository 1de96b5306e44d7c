"""The soil section."""

from itertools import zip_longest

from reportlab.platypus import Flowable

from tussock.reports.content.answers import Row
from tussock.reports.content.formatting import format_key
from tussock.reports.corps import parts
from tussock.reports.corps.indicators import (
    COLUMN_WIDTHS,
    TEXT_WIDTHS,
    build_indicator_columns,
    list_checkboxes,
)
from tussock.reports.corps.lines import FormLine, build_blank, build_label
from tussock.reports.corps.sheet import Sheet
from tussock.reports.pdf import style

MIN_PROFILE_LINE_COUNT = 6
PROFILE_COLUMNS = [
    ("(inches)", 54),
    ("Color (moist)", 62),
    ("%", 30),
    ("Color (moist)", 62),
    ("%", 30),
    ("Type¹", 32),
    ("Loc²", 32),
    ("Texture", 76),
    ("Remarks", 142),
]
PROFILE_TITLE = (
    "Profile Description: (Describe to the depth needed to document the indicator or confirm the"
    " absence of indicators.)"
)
PROFILE_FOOTNOTE = (
    "¹Type: C=Concentration, D=Depletion, RM=Reduced Matrix, MS=Masked Sand Grains."
    " ²Location: PL=Pore Lining, M=Matrix."
)
PROBLEMATIC_FOOTNOTE = (
    "³Indicators of hydrophytic vegetation and wetland hydrology must be present, unless disturbed"
    " or problematic."
)


def format_cell(row: Row, key: str) -> str:
    """Format a value without its unit, which the column heading gives."""
    return format_key(row, key).removesuffix("%").removesuffix(" in")


def list_feature_cells(feature: Row) -> list[str]:
    codes = ["".join(map(str, feature.get_value(key) or [])) for key in ("type", "location")]
    return [format_key(feature, "color"), format_cell(feature, "pct"), *codes]


def describe_contrast(feature: Row) -> str:
    contrast = format_key(feature, "contrast")
    return contrast and f"{contrast} contrast"


def list_layer_lines(layer: Row) -> list[list[str]]:
    """Return a layer's cells, with one line for each matrix color or redox feature."""
    matrices = [
        [format_key(layer, color_key), format_cell(layer, pct_key)]
        for color_key, pct_key in [
            ("matrixColor", "matrixPct"),
            ("secondMatrixColor", "secondMatrixPct"),
        ]
    ]
    depth = f"{format_cell(layer, 'topIn')}–{format_cell(layer, 'bottomIn')}"
    descriptions = [(depth, format_key(layer, "texture"), format_key(layer, "remarks"))]
    lines = []
    for description, matrix, feature in zip_longest(
        descriptions, matrices, layer.list_rows("redox")
    ):
        depth, texture, remark = description or ("", "", "")
        feature_cells = list_feature_cells(feature) if feature else [""] * 4
        remarks = ". ".join(filter(None, [describe_contrast(feature) if feature else "", remark]))
        lines.append([depth, *(matrix or ["", ""]), *feature_cells, texture, remarks])
    return [cells for cells in lines if any(cells)]


def build_profile_line(cells: list[str]) -> FormLine:
    return FormLine(
        *(build_blank(text, width) for text, (_, width) in zip(cells, PROFILE_COLUMNS, strict=True))
    )


def build_profile(sheet: Sheet) -> Flowable:
    layers = sorted(
        sheet.values.list_rows("layers"), key=lambda layer: layer.get_value("topIn") or 0
    )
    cell_lines = [cells for layer in layers for cells in list_layer_lines(layer)]
    cell_lines += [[""] * len(PROFILE_COLUMNS)] * (MIN_PROFILE_LINE_COUNT - len(cell_lines))
    lines = [
        FormLine(parts.build_bold_label(PROFILE_TITLE)),
        FormLine(
            build_label("Depth", 54, is_centered=True),
            build_blank("Matrix", 92),
            build_blank("Redox Features", 156),
        ),
        build_profile_line([heading for heading, _ in PROFILE_COLUMNS]),
        *map(build_profile_line, cell_lines),
        parts.build_footnote(PROFILE_FOOTNOTE, parts.BOX_TEXT_WIDTH),
    ]
    return parts.build_box([lines], [style.CONTENT_WIDTH])


def build_indicators(sheet: Sheet) -> Flowable:
    findings = sheet.results.soil_findings
    left, middle, right = build_indicator_columns(
        list_checkboxes(sheet, sheet.soil_table, "approved", findings.approved),
        list_checkboxes(sheet, sheet.soil_table, "problematic", findings.problematic),
    )
    title = "Hydric Soil Indicators: (Applicable to all LRRs, unless otherwise noted.)"
    columns = [
        [FormLine(parts.build_bold_label(title)), *left],
        [FormLine(), *middle],
        [
            FormLine(parts.build_bold_label("Indicators for Problematic Hydric Soils³:")),
            *right,
            parts.build_footnote(PROBLEMATIC_FOOTNOTE, TEXT_WIDTHS[-1]),
        ],
    ]
    return parts.build_box(columns, COLUMN_WIDTHS, is_divided=False)


def build_soil(sheet: Sheet) -> list[Flowable]:
    restrictive_layer_lines = [
        FormLine(*parts.build_field("Type:", sheet.format_value("restrictiveLayerType"), 220)),
        FormLine(
            *parts.build_field(
                "Depth (inches):", format_cell(sheet.values, "restrictiveLayerDepthIn"), 140
            )
        ),
    ]
    finding_box = parts.build_finding_box(
        "Restrictive Layer (if observed):",
        restrictive_layer_lines,
        "Hydric Soil Present?",
        sheet.results.hydric_soil.is_present,
    )
    return parts.build_section(
        sheet,
        "SOIL",
        [build_profile(sheet), build_indicators(sheet), finding_box],
        parts.build_remarks(
            sheet.format_value("soilRemarks"),
            *sheet.results.soil_findings.remarks,
            sheet.describe_override("hydricSoil"),
            label="Soil Remarks:",
        ),
    )
