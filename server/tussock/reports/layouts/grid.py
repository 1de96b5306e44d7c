"""The ruled boxes and checkboxes of an agency form."""

from collections import defaultdict
from typing import Any

from reportlab.platypus import Flowable, Paragraph

from tussock.reports.content.answers import Answer
from tussock.reports.content.form import OTHER_VALUE
from tussock.reports.content.formatting import format_in_full, format_option
from tussock.reports.pdf import style
from tussock.reports.pdf.tables import FIRST_CELL, LAST_CELL, build_table
from tussock.reports.pdf.text import build_text, escape_text, measure_text

BOX_LABEL = style.create_style(style.BOLD_FONT, 7, style.MUTED_COLOR, spaceAfter=1.5)
SUB_ITEM = style.CELL.clone("subItem", leftIndent=10)
BOX_RULES = [("GRID", FIRST_CELL, LAST_CELL, 0.5, style.MUTED_COLOR)]
# A box spans whole columns of a grid, so that the rules of adjacent lines meet.
GRID_COLUMN_COUNT = 4
COLUMN_WIDTH = style.CONTENT_WIDTH / GRID_COLUMN_COUNT
MAX_CHECKBOX_COUNT = 20


def mark_checkbox(label: str, is_checked: bool) -> str:
    """Return Paragraph markup for a checkbox and its label."""
    if is_checked:
        return f"{style.CHECKED_BOX}&nbsp;<b>{escape_text(label)}</b>"
    return f"{style.UNCHECKED_BOX}&nbsp;{escape_text(label)}"


def list_checkboxes(answer: Answer) -> list[tuple[str, bool]]:
    """Return (label, is_checked) for each option, or nothing if answer prints as text."""
    field = answer.field
    if answer.substitute_text:
        return []
    if field.type == "yesNo":
        return [("Yes", answer.value is True), ("No", answer.value is False)]
    if field.type != "choice" or len(field.options) > MAX_CHECKBOX_COUNT:
        return []
    selection: list[Any] = answer.value or []
    values = [option.value for option in field.options] + [OTHER_VALUE] * field.allows_other
    values += [value for value in selection if value not in values]
    return [(format_option(answer, value), value in selection) for value in values]


def build_box(answer: Answer) -> tuple[list[Flowable], int]:
    """Return the contents of answer's box, and the number of grid columns that it needs."""
    checkboxes = list_checkboxes(answer)
    if checkboxes:
        markup = "&nbsp;&nbsp; ".join(mark_checkbox(*checkbox) for checkbox in checkboxes)
        text = "    ".join(f"{style.UNCHECKED_BOX} {label}" for label, _ in checkboxes)
    else:
        text = format_in_full(answer)
        markup = escape_text(text) or "&nbsp;"
    width = max(measure_text(answer.field.label, BOX_LABEL), measure_text(text, style.BODY))
    span = int((width + 2 * style.CELL_PADDING) // COLUMN_WIDTH) + 1
    contents = [build_text(answer.field.label, BOX_LABEL), Paragraph(markup, style.BODY)]
    return contents, GRID_COLUMN_COUNT if answer.field.is_multiline else min(
        span, GRID_COLUMN_COUNT
    )


def build_box_line(boxes: list[tuple[list[Flowable], int]]) -> Flowable:
    widths = [span * COLUMN_WIDTH for _, span in boxes]
    widths[-1] += style.CONTENT_WIDTH - sum(widths)
    return build_table([[contents for contents, _ in boxes]], widths, BOX_RULES)


def build_box_grid(answers: list[Answer]) -> list[Flowable]:
    lines: list[list[tuple[list[Flowable], int]]] = [[]]
    for contents, span in map(build_box, answers):
        if sum(used_span for _, used_span in lines[-1]) + span > GRID_COLUMN_COUNT:
            lines.append([])
        lines[-1].append((contents, span))
    return [build_box_line(line) for line in lines]


def build_checklist_grid(answer: Answer) -> list[Flowable]:
    """Return every item of a checklist with its checkbox, in a box for each group."""
    checked_ids = {row.id for row in answer.rows}
    items_by_group = defaultdict(list)
    for item in answer.field.items:
        markup = mark_checkbox(item.label, str(item.value) in checked_ids)
        items_by_group[item.group].append(
            Paragraph(markup, SUB_ITEM if item.parent else style.CELL)
        )
    boxes = [
        ([build_text(group or answer.field.label, BOX_LABEL), *items], 1)
        for group, items in items_by_group.items()
    ]
    starts = range(0, len(boxes), GRID_COLUMN_COUNT)
    return [build_box_line(boxes[start : start + GRID_COLUMN_COUNT]) for start in starts]
