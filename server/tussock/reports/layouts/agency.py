"""An agency-style form of labeled boxes, driven by the template."""

import re
from itertools import groupby

from reportlab.platypus import Flowable, PageBreak

from tussock.reports.content.answers import Answer, SurveyContent
from tussock.reports.content.form import FormSection
from tussock.reports.content.value_formats import join_details
from tussock.reports.layouts.agency_boxes import create_agency_box, create_checklist_boxes
from tussock.reports.layouts.grid import BOX_RULES, build_box_grid
from tussock.reports.layouts.renderer import AnswerRenderer
from tussock.reports.layouts.title import build_survey_title
from tussock.reports.pdf.document import FooterText
from tussock.reports.pdf.pagination import keep_ending_together
from tussock.reports.pdf.style import Brand

ITEM_NUMBER = re.compile(r"[A-Z]?\d+[a-z]?\. ")


class AgencyRenderer(AnswerRenderer):
    def build_fields(self, answers: list[Answer]) -> list[Flowable]:
        return build_box_grid([create_agency_box(answer) for answer in answers], BOX_RULES)

    def is_block(self, answer: Answer) -> bool:
        field = answer.field
        is_checklist = field.type == "checklist" and not (field.is_matrix or answer.substitute_text)
        return is_checklist or super().is_block(answer)

    def needs_heading(self, answer: Answer) -> bool:
        # The agency's item numbers, such as "P3a.", already structure the form.
        return not ITEM_NUMBER.match(answer.field.label) and super().needs_heading(answer)

    def build_block(self, answer: Answer) -> list[Flowable]:
        if answer.field.type != "checklist" or answer.field.is_matrix:
            return super().build_block(answer)
        details = super().build_block(answer) if answer.rows and answer.field.columns else []
        return [*build_box_grid(create_checklist_boxes(answer), BOX_RULES), *details]


def build_agency_part(
    survey: SurveyContent, sections: list[tuple[FormSection, list[Answer]]], brand: Brand
) -> list[Flowable]:
    """Print sections that share a formNumber, under their own title."""
    form, first_section = survey.form, sections[0][0]
    flowables = build_survey_title(survey, first_section.form_title or form.name, brand)
    for section, answers in sections:
        flowables += AgencyRenderer().build_section(section, answers, brand)
    return [
        FooterText(join_details(form.name, first_section.form_number)),
        *keep_ending_together(flowables),
    ]


def build_agency_layout(survey: SurveyContent, brand: Brand) -> list[Flowable]:
    """Start a page for each formNumber. One after the first is omitted if it is wholly blank."""
    flowables: list[Flowable] = []
    for _, group in groupby(survey.list_sections(), lambda pair: pair[0].form_number):
        sections = list(group)
        if not flowables:
            flowables = build_agency_part(survey, sections, brand)
        elif not all(answer.is_blank for _, answers in sections for answer in answers):
            flowables += [PageBreak(), *build_agency_part(survey, sections, brand)]
    return flowables or build_survey_title(survey, survey.form.name, brand)
