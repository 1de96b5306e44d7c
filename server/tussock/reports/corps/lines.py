"""One line of a paper form: printed labels and filled-in blanks, side by side.

A sheet has some 500 of these short texts, and a Paragraph for each takes several times as long.
"""

import textwrap
from collections.abc import Sequence
from functools import lru_cache
from typing import NamedTuple

from reportlab.platypus import Flowable

from tussock.reports.pdf import style
from tussock.reports.pdf.font_runs import measure_width, write_line
from tussock.reports.pdf.text import CONTROL_CHARACTERS

FONT_SIZE = 7
LEADING = 8.4
LINE_GAP = 2.5
BLANK_MARGIN = 3
RULE_WIDTH = 0.4


class Span(NamedTuple):
    """Wrapped text in a fixed width."""

    lines: Sequence[str]
    width: float
    font: str
    size: float = FONT_SIZE
    is_centered: bool = False
    is_blank: bool = False


def split_words(text: str, font: str, size: float, width: float) -> list[str]:
    """Return the words of text. One that is wider than width is cut into pieces that fit."""
    words: list[str] = []
    for word in text.split():
        is_too_wide = measure_width(word, font, size) > width
        words += textwrap.wrap(word, max(int(width / size), 1)) if is_too_wide else [word]
    return words


# Every sheet of a report repeats the same labels.
@lru_cache(maxsize=1024)
def wrap_text(text: str, font: str, size: float, width: float) -> tuple[str, ...]:
    lines: list[str] = []
    for paragraph in CONTROL_CHARACTERS.sub("", text).split("\n"):
        line = ""
        for word in split_words(paragraph, font, size, width):
            if line and measure_width(f"{line} {word}", font, size) > width:
                lines.append(line)
                line = ""
            line = f"{line} {word}" if line else word
        if line:
            lines.append(line)
    return tuple(lines)


def build_label(
    text: str,
    width: float | None = None,
    font: str = style.REGULAR_FONT,
    size: float = FONT_SIZE,
    is_centered: bool = False,
) -> Span:
    """Return printed text, wrapped to width or else as wide as it is."""
    if width is None:
        return Span([text], measure_width(text, font, size), font, size)
    return Span(wrap_text(text, font, size, width), width, font, size, is_centered)


def build_blank(
    text: str, width: float, font: str = style.REGULAR_FONT, is_centered: bool = True
) -> Span:
    """Return an answer on a ruled line."""
    lines = wrap_text(text, font, FONT_SIZE, width - 2 * BLANK_MARGIN)
    return Span(lines, width, font, is_centered=is_centered, is_blank=True)


class FormLine(Flowable):  # type: ignore[misc]
    def __init__(self, *spans: Span) -> None:
        super().__init__()
        self.spans = spans
        self.line_count = max([1, *(len(span.lines) for span in spans)])
        self.width = sum(span.width for span in spans)
        self.height = self.line_count * LEADING + LINE_GAP

    def split(self, available_width: float, available_height: float) -> list[Flowable]:
        fitting_count = int((available_height - LINE_GAP) / LEADING)
        if not 0 < fitting_count < self.line_count:
            return []
        return [
            FormLine(*(span._replace(lines=span.lines[part]) for span in self.spans))
            for part in (slice(fitting_count), slice(fitting_count, None))
        ]

    def draw(self) -> None:
        text_object = self.canv.beginText()
        rules = []
        current_font = None
        left = 0.0
        for span in self.spans:
            margin = BLANK_MARGIN if span.is_blank else 0
            if span.is_blank:
                rule_y = (self.line_count - max(len(span.lines), 1)) * LEADING + RULE_WIDTH
                rules.append((left + margin, rule_y, left + span.width - margin, rule_y))
            if span.lines and (span.font, span.size) != current_font:
                current_font = (span.font, span.size)
                text_object.setFont(*current_font)
            for number, line in enumerate(span.lines, start=1):
                indent: float = margin
                if span.is_centered:
                    indent = (span.width - measure_width(line, span.font, span.size)) / 2
                text_object.setTextOrigin(left + indent, self.height - number * LEADING)
                # The trailing space separates the spans in copied or searched text.
                write_line(text_object, f"{line} ", span.font, span.size)
            left += span.width
        self.canv.drawText(text_object)
        if rules:
            self.canv.setLineWidth(RULE_WIDTH)
            self.canv.lines(rules)
