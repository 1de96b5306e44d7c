"""Prints and measures plain text."""

import re
from xml.sax.saxutils import escape

from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import Flowable, Paragraph

from tussock.reports.pdf import style
from tussock.reports.pdf.font_runs import CJK_RUN, measure_width, select_cjk_font

CONTROL_CHARACTERS = re.compile(r"[\x00-\x08\x0b-\x1f\x7f]")


def escape_text(text: str) -> str:
    """Return Paragraph markup that prints text literally and keeps its line breaks."""
    markup = escape(CONTROL_CHARACTERS.sub("", text)).replace("\n", "<br/>")
    return CJK_RUN.sub(
        lambda run: f'<font name="{select_cjk_font(run[0])}">{run[0]}</font>', markup
    )


def build_text(text: str, text_style: ParagraphStyle = style.BODY) -> Flowable:
    return Paragraph(escape_text(text), text_style)


def measure_text(text: str, text_style: ParagraphStyle) -> float:
    return measure_width(text, text_style.fontName, text_style.fontSize)


def truncate_text(text: str, text_style: ParagraphStyle, max_width: float) -> str:
    """Return text on one line, shortened with an ellipsis if it is wider than max_width."""
    line = " ".join(text.split())
    while len(line) > 1 and measure_text(line, text_style) > max_width:
        line = line[:-2] + "…"
    return line
