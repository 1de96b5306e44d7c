"""The layout of every form that names no other: each label beside its value."""

from reportlab.platypus import Flowable

from tussock.reports.content.answers import Answer, SurveyContent
from tussock.reports.content.formatting import list_lines
from tussock.reports.layouts.blocks import build_photo_pairs
from tussock.reports.layouts.renderer import AnswerRenderer, count_photo_fields
from tussock.reports.layouts.title import build_survey_title
from tussock.reports.pdf import style
from tussock.reports.pdf.headings import build_section_heading
from tussock.reports.pdf.style import Brand
from tussock.reports.pdf.tables import ROW_RULES, build_table
from tussock.reports.pdf.text import build_text

LABEL_WIDTH = 190
UNANSWERED_TEXT = "—"


class GeneralRenderer(AnswerRenderer):
    def build_fields(self, answers: list[Answer]) -> list[Flowable]:
        rows = []
        for answer in answers:
            value_style = style.BODY_BOLD if answer.field.type == "computed" else style.BODY
            rows += [
                [build_text(label, style.LABEL), build_text(text or UNANSWERED_TEXT, value_style)]
                for label, text in list_lines(answer)
            ]
        table = build_table(rows, [LABEL_WIDTH, style.CONTENT_WIDTH - LABEL_WIDTH], [ROW_RULES])
        # Two photo fields are a comparison, such as a baseline and its repeat.
        return [table, *(build_photo_pairs(answers) if count_photo_fields(answers) == 2 else [])]


def build_general_layout(survey: SurveyContent, brand: Brand) -> list[Flowable]:
    flowables = build_survey_title(survey, survey.form.name, brand)
    for section, answers in survey.list_sections():
        if section.label:
            flowables.append(build_section_heading(section.label, brand))
        flowables += GeneralRenderer().build_answers(answers)
    return flowables
