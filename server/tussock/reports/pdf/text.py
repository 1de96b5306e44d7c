"""Flowables for text and headings."""

import re
from xml.sax.saxutils import escape

from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase.pdfmetrics import stringWidth
from reportlab.platypus import CondPageBreak, Flowable, Paragraph, Table

from tussock.reports.pdf import style
from tussock.reports.pdf.style import Brand

CONTROL_CHARACTERS = re.compile(r"[\x00-\x08\x0b-\x1f\x7f]")
# A heading moves to the next page unless this much height is left for it and what follows.
MIN_HEIGHT_AT_HEADING = 90


def escape_text(text: str) -> str:
    """Return Paragraph markup that prints text literally and keeps its line breaks."""
    return escape(CONTROL_CHARACTERS.sub("", text)).replace("\n", "<br/>")


def build_text(text: str, text_style: ParagraphStyle = style.BODY) -> Flowable:
    return Paragraph(escape_text(text), text_style)


def measure_text(text: str, text_style: ParagraphStyle) -> float:
    return float(stringWidth(text, text_style.fontName, text_style.fontSize))


def truncate_text(text: str, text_style: ParagraphStyle, max_width: float) -> str:
    """Return text on one line, shortened with an ellipsis if it is wider than max_width."""
    line = " ".join(text.split())
    while len(line) > 1 and measure_text(line, text_style) > max_width:
        line = line[:-2] + "…"
    return line


def build_title(text: str, brand: Brand) -> Flowable:
    return build_text(
        text,
        style.create_style(style.BOLD_FONT, 16, brand.text_color, spaceBefore=20, spaceAfter=6),
    )


def build_section_heading(text: str, brand: Brand) -> list[Flowable]:
    """Return a band of the brand color across the page."""
    band = Table(
        [[build_text(text, style.create_style(style.BOLD_FONT, 9.5, brand.on_color))]],
        colWidths=[style.CONTENT_WIDTH],
        style=[
            ("BACKGROUND", (0, 0), (-1, -1), brand.color),
            ("LEFTPADDING", (0, 0), (-1, -1), style.CELL_PADDING),
        ],
        spaceBefore=12,
    )
    return [CondPageBreak(MIN_HEIGHT_AT_HEADING), band]


def build_subheading(text: str) -> list[Flowable]:
    return [CondPageBreak(MIN_HEIGHT_AT_HEADING), build_text(text, style.SUBHEADING)]
