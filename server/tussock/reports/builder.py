"""Assembles a report's parts into a PDF file."""

from itertools import groupby
from pathlib import Path

from reportlab.platypus import CondPageBreak, Flowable, PageBreak

from tussock.reports.content.answers import SurveyContent
from tussock.reports.content.formatting import format_answer, format_status
from tussock.reports.content.selection import Selection
from tussock.reports.content.value_formats import join_details
from tussock.reports.layouts.registry import build_survey_layout
from tussock.reports.pdf.canvas import ReportCanvas
from tussock.reports.pdf.document import Part, PartStart, ReportDocument
from tussock.reports.pdf.pagination import keep_headings_with_content, keep_section_whole
from tussock.reports.pdf.style import CONTENT_HEIGHT, Brand
from tussock.reports.schemas import ReportCreate
from tussock.reports.sections.aquatic_resources import build_aquatic_resources
from tussock.reports.sections.contents import build_contents
from tussock.reports.sections.cover import build_cover
from tussock.reports.sections.photo_log import build_photo_log
from tussock.reports.sections.plant_list import build_plant_list
from tussock.reports.sections.summary import build_summary
from tussock.reports.site_map.section import build_site_map

# An agency writes in the numbers that it assigns after fieldwork.
BLANK_LINE = "________"


def create_survey_part(survey: SurveyContent) -> Part:
    answers = survey.values.answers
    identifiers = [
        f"{answers[key].field.label}: {format_answer(answers[key]) or BLANK_LINE}"
        for key in survey.form.properties.page_header_fields
        if key in answers
    ]
    return Part(
        survey.name,
        level=1,
        survey_label=join_details(survey.name, *(identifiers or [survey.form.name])),
        status_mark="" if survey.is_approved else format_status(survey).upper(),
    )


def build_surveys(selection: Selection, brand: Brand) -> list[Flowable]:
    story = []
    for form_name, surveys in groupby(selection.surveys, lambda survey: survey.form.name):
        for index, survey in enumerate(surveys):
            story.append(PageBreak())
            if index == 0:
                story.append(PartStart(Part(form_name)))
            story += [PartStart(create_survey_part(survey)), *build_survey_layout(survey, brand)]
    return story


def build_story(request: ReportCreate, selection: Selection, brand: Brand) -> list[Flowable]:
    body = [
        *build_summary(selection, brand),
        *keep_section_whole(build_aquatic_resources(selection, brand)),
        *keep_section_whole(build_plant_list(selection, brand)),
        *(build_site_map(selection, brand) if request.includes_site_map else []),
        *build_surveys(selection, brand),
        *build_photo_log(selection, request.photos_per_page, brand),
    ]
    parts = [flowable.part for flowable in body if isinstance(flowable, PartStart)]
    cover = build_cover(request, selection, brand)
    contents = build_contents(parts, brand)
    # The summary shares a page with contents that fill less than half of it.
    return keep_headings_with_content(
        [cover, PageBreak(), *contents, CondPageBreak(CONTENT_HEIGHT / 2), *body]
    )


def write_pdf(path: Path, request: ReportCreate, selection: Selection, brand: Brand) -> int:
    """Write the report to path and return its page count."""
    project_label = join_details(selection.project.name, selection.project.client)
    document = ReportDocument(
        path, request.title, project_label, brand, selection.includes_confidential_locations
    )
    document.build(build_story(request, selection, brand), canvasmaker=ReportCanvas)
    return int(document.page)
