"""Assembles a report's parts into a PDF file."""

from pathlib import Path

from reportlab.platypus import PageBreak

from tussock.reports.content.selection import Selection
from tussock.reports.layouts.registry import build_survey_layout
from tussock.reports.pdf.document import ReportDocument
from tussock.reports.pdf.style import Brand
from tussock.reports.schemas import ReportCreate


def write_pdf(path: Path, request: ReportCreate, selection: Selection, brand: Brand) -> int:
    """Write the report to path and return its page count."""
    story = []
    for survey in selection.surveys:
        story += [*build_survey_layout(survey, brand), PageBreak()]
    document = ReportDocument(path, request.title, brand)
    document.build(story)
    return int(document.page)
