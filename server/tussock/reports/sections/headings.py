"""Starts a section of the report."""

from reportlab.platypus import CondPageBreak, Flowable

from tussock.reports.pdf.document import Part, PartStart
from tussock.reports.pdf.style import Brand
from tussock.reports.pdf.text import build_title

MIN_HEIGHT_AT_TITLE = 150


def start_section(title: str, brand: Brand) -> list[Flowable]:
    """Return a title that the contents and bookmarks also list."""
    return [CondPageBreak(MIN_HEIGHT_AT_TITLE), PartStart(Part(title)), build_title(title, brand)]
