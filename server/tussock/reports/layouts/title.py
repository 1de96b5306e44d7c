"""The title block that starts a survey's pages."""

from reportlab.platypus import Flowable

from tussock.reports.content.answers import SurveyContent
from tussock.reports.content.value_formats import join_details
from tussock.reports.pdf import style
from tussock.reports.pdf.headings import build_title
from tussock.reports.pdf.style import Brand
from tussock.reports.pdf.text import build_text

CREDITS = style.create_style(style.REGULAR_FONT, 8, style.MUTED_COLOR, spaceAfter=8)


def build_survey_title(survey: SurveyContent, form_title: str, brand: Brand) -> list[Flowable]:
    properties = survey.form.properties
    source = ", ".join(filter(None, [properties.source, properties.edition]))
    lines = [
        join_details(
            f"Recorded by {survey.author_name}",
            survey.approver_name and f"Approved by {survey.approver_name}",
            f"Form version {survey.form.version}",
        ),
        source and f"Based on: {source}",
    ]
    return [
        build_title(f"{form_title}: {survey.name}", brand),
        build_text("\n".join(filter(None, lines)), CREDITS),
    ]
