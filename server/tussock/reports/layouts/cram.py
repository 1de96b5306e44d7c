"""A CRAM assessment: the scoring sheet, then its worksheets as an agency form."""

from reportlab.platypus import Flowable

from tussock.reports.content.answers import Answer, Row, SurveyContent
from tussock.reports.content.formatting import format_key, format_output
from tussock.reports.layouts.agency import AgencyRenderer
from tussock.reports.layouts.grid import BOX_LABEL, BOX_RULES
from tussock.reports.layouts.title import build_survey_title
from tussock.reports.pdf import style
from tussock.reports.pdf.headings import build_section_heading
from tussock.reports.pdf.pagination import keep_ending_together
from tussock.reports.pdf.style import Brand
from tussock.reports.pdf.tables import build_table
from tussock.reports.pdf.text import build_text

SCORES_KEY = "scores"
# The inputs of the formula cramScores that make up each of its outputs.
METRICS_BY_SCORE = {
    "bufferLandscapeScore": ["landscapeContext", "bufferPercent", "bufferWidth", "bufferCondition"],
    "hydrologyScore": ["waterSource", "hydroperiodOrChannelStability", "hydrologicConnectivity"],
    "physicalStructureScore": ["patchRichness", "topographicComplexity"],
    "bioticStructureScore": [
        "plantLayers",
        "codominantSpecies",
        "percentInvasion",
        "horizontalInterspersion",
        "verticalStructure",
    ],
    "indexScore": [],
}
# The outputs of cramScores that combine submetrics, by the last of those submetrics.
SUBTOTALS_BY_METRIC = {"bufferCondition": "bufferScore", "percentInvasion": "plantCommunityScore"}
HEADERS = ["Attribute or metric", "Rating or score", "Comment"]
COLUMN_WIDTHS = [180, 84, style.CONTENT_WIDTH - 264]
LEGEND = "A = 12, B = 9, C = 6, D = 3. The index score is the mean of the four attribute scores."


def list_score_cells(scores: Answer, output_key: str) -> list[list[str]]:
    """Return the row of one output of scores, or no row if the template does not show it."""
    stored = (scores.value or {}).get(output_key)
    return [
        [output.label, format_output(output, stored) or "Incomplete", ""]
        for output in scores.field.outputs
        if output.key == output_key
    ]


def list_metric_cells(values: Row, scores: Answer, input_names: list[str]) -> list[list[str]]:
    rows = []
    for input_name in input_names:
        key = str(scores.field.inputs.get(input_name))
        if key in values.answers:
            label = values.answers[key].field.label
            rows.append([label, format_key(values, key), format_key(values, f"{key}Comment")])
        if input_name in SUBTOTALS_BY_METRIC:
            rows += list_score_cells(scores, SUBTOTALS_BY_METRIC[input_name])
    return rows


def build_scoring_table(values: Row, scores: Answer) -> Flowable:
    rows = [[build_text(header, BOX_LABEL) for header in HEADERS]]
    shading = []
    for score_key, input_names in METRICS_BY_SCORE.items():
        for cells in list_score_cells(scores, score_key):
            shading.append(("BACKGROUND", (0, len(rows)), (-1, len(rows)), style.SHADE_COLOR))
            rows.append([build_text(text, style.BODY_BOLD) for text in cells])
        for cells in list_metric_cells(values, scores, input_names):
            rows.append([build_text(text) for text in cells])
    return build_table(rows, COLUMN_WIDTHS, [*shading, BOX_RULES], header_row_count=1)


def build_cram_layout(survey: SurveyContent, brand: Brand) -> list[Flowable]:
    flowables = build_survey_title(survey, survey.form.name, brand)
    sections = survey.list_sections()
    scores = survey.values.answers.get(SCORES_KEY)
    if scores and scores.field.formula == "cramScores":
        flowables += [
            build_section_heading("Scoring sheet", brand),
            build_scoring_table(survey.values, scores),
            build_text(LEGEND, style.NOTE),
        ]
        # The scoring sheet replaces a section that has only the scores.
        sections = [(section, answers) for section, answers in sections if answers != [scores]]
    for section, answers in sections:
        flowables += AgencyRenderer().build_section(section, answers, brand)
    return keep_ending_together(flowables)
