"""A CRAM assessment: the scoring sheet, then its worksheets as an agency form."""

from itertools import count

from reportlab.platypus import Flowable

from tussock.reports.content.answers import Answer, Row, SurveyContent
from tussock.reports.content.formatting import format_key, format_output
from tussock.reports.layouts.agency import build_agency_section
from tussock.reports.layouts.grid import BOX_RULES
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
COLUMN_WIDTHS = [198, 66, style.CONTENT_WIDTH - 264]


def build_scoring_table(values: Row, scores: Answer) -> Flowable:
    outputs = {output.key: output for output in scores.field.outputs}
    metric_numbers = count(1)
    rows: list[list[Flowable]] = []
    shading = []
    for score_key, input_names in METRICS_BY_SCORE.items():
        if output := outputs.get(score_key):
            score = format_output(output, (scores.value or {}).get(score_key)) or "Incomplete"
            shading.append(("BACKGROUND", (0, len(rows)), (-1, len(rows)), style.SHADE_COLOR))
            rows.append([build_text(text, style.BODY_BOLD) for text in (output.label, score, "")])
        for key in (str(scores.field.inputs.get(name)) for name in input_names):
            if key in values.answers:
                label = f"{next(metric_numbers)}. {values.answers[key].field.label}"
                texts = (label, format_key(values, key), format_key(values, f"{key}Comment"))
                rows.append([build_text(text) for text in texts])
    return build_table(rows, COLUMN_WIDTHS, [*shading, BOX_RULES])


def build_cram_layout(survey: SurveyContent, brand: Brand) -> list[Flowable]:
    flowables = build_survey_title(survey, survey.form.name, brand)
    scores = survey.values.answers.get(SCORES_KEY)
    if scores and scores.field.formula == "cramScores":
        flowables.append(build_section_heading("Scoring sheet", brand))
        flowables.append(build_scoring_table(survey.values, scores))
    for section, answers in survey.list_sections():
        flowables += build_agency_section(section, answers, brand)
    return keep_ending_together(flowables)
