"""The layout of every form that names no other: each value under its label."""

from reportlab.platypus import Flowable

from tussock.reports.content.answers import Answer, SurveyContent
from tussock.reports.content.formatting import list_lines
from tussock.reports.layouts.grid import build_box_grid, create_box
from tussock.reports.layouts.renderer import AnswerRenderer
from tussock.reports.layouts.title import build_survey_title
from tussock.reports.pdf import style
from tussock.reports.pdf.pagination import keep_ending_together
from tussock.reports.pdf.style import Brand
from tussock.reports.pdf.tables import ROW_RULES
from tussock.reports.pdf.text import build_text, measure_text

UNANSWERED_TEXT = "—"


class GeneralRenderer(AnswerRenderer):
    def build_fields(self, answers: list[Answer]) -> list[Flowable]:
        boxes = []
        for answer in answers:
            value_style = style.BODY_BOLD if answer.field.type == "computed" else style.BODY
            for label, text in list_lines(answer):
                value = build_text(text or UNANSWERED_TEXT, value_style)
                boxes.append(create_box(label, value, measure_text(text, value_style)))
        return build_box_grid(boxes, ROW_RULES)


def build_general_layout(survey: SurveyContent, brand: Brand) -> list[Flowable]:
    flowables = build_survey_title(survey, survey.form.name, brand)
    for section, answers in survey.list_sections():
        flowables += GeneralRenderer().build_section(section, answers, brand)
    return keep_ending_together(flowables)
