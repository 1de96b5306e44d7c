"""The title, site header, conditions and summary of findings."""

from reportlab.platypus import Flowable, Spacer

from tussock.reports.content.value_formats import format_degrees
from tussock.reports.corps import parts
from tussock.reports.corps.lines import FONT_SIZE, FormLine, Span, build_label
from tussock.reports.corps.regions import HEADERS, MAINLAND_HEADER, HeaderLine
from tussock.reports.corps.sheet import Sheet
from tussock.reports.pdf import style

TITLE_WIDTHS = (392, 136)
SUMMARY_WIDTHS = (240, 288)
CONDITION_WIDTH = 310
LOCATION_LINES: list[HeaderLine] = [
    [
        ("Landform (hillside, terrace, etc.):", "landform", 236),
        ("Local relief (concave, convex, none):", "localRelief", 212),
        ("Slope:", "slopePct", 80),
    ],
    [
        ("Subregion (LRR or MLRA):", "subregion", 190),
        ("Lat:", "lat", 108),
        ("Long:", "lon", 110),
        ("Datum:", "datum", 120),
    ],
    [
        ("Soil Map Unit Name:", "soilMapUnit", 358),
        ("NWI classification:", "nwiClassification", 170),
    ],
]


def build_title(sheet: Sheet) -> Flowable:
    def build_line(
        text: str, column_index: int, font: str = style.REGULAR_FONT, size: float = FONT_SIZE
    ) -> FormLine:
        width = TITLE_WIDTHS[column_index] - 2 * style.CELL_PADDING
        return FormLine(build_label(text, width, font, size, is_centered=True))

    form = sheet.region_form
    name = f"WETLAND DETERMINATION DATA SHEET – {sheet.results.site.region_name} Region"
    title = [
        build_line("U.S. Army Corps of Engineers", 0, style.BOLD_FONT, 9),
        build_line(name, 0, style.BOLD_FONT, 7.6),
        build_line(f"See ERDC/EL TR-{form.report_number}", 0),
    ]
    notice = [
        build_line("Based on the Corps’ form", 1, style.BOLD_FONT),
        build_line("OMB Control #: 0710-0024", 1, style.ITALIC_FONT),
        build_line("Exp: 09/30/2027", 1, style.ITALIC_FONT),
    ]
    return parts.build_box([title, notice], TITLE_WIDTHS)


def format_derived_texts(sheet: Sheet) -> dict[str, str]:
    """Return the header's texts that are not the plain value of one field."""
    site = sheet.results.site
    subregions = [site.lrr and f"LRR {site.lrr}", site.mlra and f"MLRA {site.mlra}"]
    position = sheet.values.get_value("samplePoint")
    return {
        "samplingPoint": sheet.sampling_point,
        "landform": sheet.format_value("landform").removeprefix("Other: "),
        "subregion": ", ".join(filter(None, subregions)),
        # Without a position, the field's text says whether it is withheld or not yet synced.
        "lat": format_degrees(position.lat, position.source)
        if position
        else sheet.format_value("samplePoint"),
        "lon": format_degrees(position.lon, position.source) if position else "",
        "datum": position.datum if position else "",
    }


def build_site_lines(sheet: Sheet) -> list[Flowable]:
    texts = format_derived_texts(sheet)
    lines = []
    for fields in [*HEADERS.get(sheet.results.site.region_code, MAINLAND_HEADER), *LOCATION_LINES]:
        spans = []
        for label, key, width in fields:
            spans += parts.build_field(label, texts.get(key, sheet.format_value(key)), width)
        lines.append(FormLine(*spans))
    return lines


def build_factor_flags(sheet: Sheet, key: str, question: str) -> list[Span]:
    flagged = sheet.values.get_value(key) or []
    spans = []
    for factor, label in [
        ("vegetation", "Are Vegetation "),
        ("soil", "Soil "),
        ("hydrology", "or Hydrology "),
    ]:
        spans += [build_label(label), parts.build_checkbox(factor in flagged, 14)]
    return [*spans, build_label(question, CONDITION_WIDTH - sum(span.width for span in spans))]


def build_condition_lines(sheet: Sheet) -> list[Flowable]:
    climate_question = (
        "Are climatic / hydrologic conditions on the site typical for this time of year?"
    )
    return [
        FormLine(
            build_label(climate_question, CONDITION_WIDTH),
            *parts.build_yes_no(sheet.values.get_value("isClimateTypical")),
            build_label("(If no, explain in Remarks.)"),
        ),
        FormLine(
            *build_factor_flags(sheet, "disturbedFactors", "significantly disturbed?"),
            build_label("Are “Normal Circumstances” present?", 140),
            *parts.build_yes_no(sheet.values.get_value("hasNormalCircumstances")),
        ),
        FormLine(
            *build_factor_flags(sheet, "problematicFactors", "naturally problematic?"),
            build_label("(If needed, explain any answers in Remarks.)"),
        ),
    ]


def build_summary(sheet: Sheet) -> list[Flowable]:
    results = sheet.results
    factor_lines = [
        FormLine(build_label(question, 150), *parts.build_yes_no(finding))
        for question, finding in [
            ("Hydrophytic Vegetation Present?", results.hydrophytic_vegetation.hydrophytic),
            ("Hydric Soil Present?", results.hydric_soil.is_present),
            ("Wetland Hydrology Present?", results.wetland_hydrology.is_present),
        ]
    ]
    conclusion_lines = [
        FormLine(parts.build_bold_label("Is the Sampled Area")),
        FormLine(
            parts.build_bold_label("within a Wetland?", 150),
            *parts.build_yes_no(results.determination.is_wetland),
        ),
        FormLine(
            *parts.build_field(
                "If yes, optional Wetland Site ID:", sheet.format_value("wetlandSiteId"), 280
            )
        ),
    ]
    return [
        FormLine(
            build_label("SUMMARY OF FINDINGS – ", font=style.BOLD_FONT, size=parts.HEADING_SIZE),
            parts.build_bold_label(
                "Attach site map showing sampling point locations, transects, important features,"
                " etc."
            ),
        ),
        parts.build_box([factor_lines, conclusion_lines], SUMMARY_WIDTHS),
        parts.build_remarks(
            sheet.format_value("summaryRemarks"),
            sheet.format_value("conditionRemarks"),
            sheet.describe_override("determination"),
        ),
    ]


def build_header(sheet: Sheet) -> list[Flowable]:
    return [
        build_title(sheet),
        Spacer(0, parts.SECTION_GAP),
        *build_site_lines(sheet),
        Spacer(0, 2),
        *build_condition_lines(sheet),
        Spacer(0, parts.SECTION_GAP),
        *build_summary(sheet),
    ]
