"""The fields, checkboxes and boxes that every section of the sheet is made of."""

from collections.abc import Sequence

from reportlab.lib.colors import black
from reportlab.platypus import CondPageBreak, Flowable, Spacer, Table

from tussock.reports.content.value_formats import format_number
from tussock.reports.corps.lines import LEADING, FormLine, Span, build_blank, build_label
from tussock.reports.corps.sheet import Sheet
from tussock.reports.pdf import style
from tussock.reports.pdf.tables import FIRST_CELL, LAST_CELL, build_table

BOX_TEXT_WIDTH = style.CONTENT_WIDTH - 2 * style.CELL_PADDING
BOX_RULE_WIDTH = 0.6
HEADING_SIZE = 8.5
FOOTNOTE_SIZE = 6.3
CHECKBOX_SIZE = 9
CHECKBOX_WIDTH = 11
SECTION_GAP = 7
SAMPLING_POINT_WIDTH = 170
FINDING_BOX_WIDTHS = (310, 218)
MIN_REMARKS_HEIGHT = 2.5 * LEADING


def build_bold_label(text: str, width: float | None = None) -> Span:
    return build_label(text, width, style.BOLD_FONT)


def build_footnote(text: str, width: float) -> FormLine:
    return FormLine(build_label(text, width, size=FOOTNOTE_SIZE))


def build_number_blank(number: float | None, width: float) -> Span:
    return build_blank("" if number is None else format_number(number), width)


def build_field(label: str, text: str, width: float) -> list[Span]:
    """Return label, and text on a blank that fills the rest of width."""
    label_span = build_label(label)
    return [label_span, build_blank(text, width - label_span.width, is_centered=False)]


def build_checkbox(is_checked: bool, width: float = CHECKBOX_WIDTH) -> Span:
    mark = style.CHECKED_BOX if is_checked else style.UNCHECKED_BOX
    return Span([mark], width, style.BOLD_FONT if is_checked else style.REGULAR_FONT, CHECKBOX_SIZE)


def build_checkbox_line(label: str, is_checked: bool, width: float) -> FormLine:
    font = style.BOLD_FONT if is_checked else style.REGULAR_FONT
    return FormLine(build_checkbox(is_checked), build_label(label, width - CHECKBOX_WIDTH, font))


def build_yes_no(answer: bool | None) -> list[Span]:
    """Return both boxes, 62 points wide. An undetermined answer leaves both empty."""
    return [
        build_label("Yes", 16),
        build_checkbox(answer is True, 18),
        build_label("No", 13),
        build_checkbox(answer is False, 15),
    ]


def build_box(
    columns: Sequence[Sequence[Flowable]], widths: Sequence[float], is_divided: bool = True
) -> Table:
    """Return a ruled box of columns, each a list of flowables."""
    rules = ("GRID" if is_divided else "BOX", FIRST_CELL, LAST_CELL, BOX_RULE_WIDTH, black)
    return build_table([columns], widths, [rules])


def build_finding_box(
    title: str, lines: list[FormLine], question: str, finding: bool | None
) -> Table:
    """Return a factor's last box: titled observations at the left, and its finding at the right."""
    finding_line = FormLine(build_bold_label(question, 136), *build_yes_no(finding))
    columns = [[FormLine(build_bold_label(title)), *lines], [FormLine(), FormLine(), finding_line]]
    return build_box(columns, FINDING_BOX_WIDTHS)


def build_remarks(*paragraphs: str, label: str = "Remarks:") -> Table:
    text = "\n".join(paragraph for paragraph in paragraphs if paragraph)
    line = FormLine(build_label(f"{label} {text}", BOX_TEXT_WIDTH))
    filler = Spacer(0, max(MIN_REMARKS_HEIGHT - line.height, 0))
    return build_box([[line, filler]], [style.CONTENT_WIDTH])


def build_section(
    sheet: Sheet, title: str, boxes: list[Flowable], *remarks: Flowable
) -> list[Flowable]:
    """Return a titled section. It starts a page unless its boxes fit on the current one."""
    heading = FormLine(
        build_label(
            title, style.CONTENT_WIDTH - SAMPLING_POINT_WIDTH, style.BOLD_FONT, HEADING_SIZE
        ),
        *build_field("Sampling Point:", sheet.sampling_point, SAMPLING_POINT_WIDTH),
    )
    flowables = [Spacer(0, SECTION_GAP), heading, Spacer(0, 2), *boxes]
    height = sum(part.wrap(style.CONTENT_WIDTH, style.CONTENT_HEIGHT)[1] for part in flowables)
    return [CondPageBreak(min(height, style.CONTENT_HEIGHT - 1)), *flowables, *remarks]
