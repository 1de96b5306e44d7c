"""The contents of an agency form's boxes, with a checkbox for every option."""

from collections import defaultdict
from typing import Any

from reportlab.platypus import Paragraph

from tussock.reports.content.answers import Answer
from tussock.reports.content.form import OTHER_VALUE
from tussock.reports.content.formatting import format_in_full, format_option
from tussock.reports.layouts.grid import BOX_LABEL, FieldBox, create_box
from tussock.reports.pdf import style
from tussock.reports.pdf.text import build_text, escape_text, measure_text

CHECKBOX_INDENT = 9
ITEM = style.CELL.clone("item", leftIndent=CHECKBOX_INDENT, firstLineIndent=-CHECKBOX_INDENT)
SUB_ITEM = ITEM.clone("subItem", leftIndent=2 * CHECKBOX_INDENT)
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


def create_agency_box(answer: Answer) -> FieldBox:
    if checkboxes := list_checkboxes(answer):
        options = (
            mark_checkbox(label.replace(" ", "\N{NO-BREAK SPACE}"), is_checked)
            for label, is_checked in checkboxes
        )
        markup = "&nbsp;&nbsp; ".join(options)
        text = "    ".join(f"{style.UNCHECKED_BOX} {label}" for label, _ in checkboxes)
    else:
        text = format_in_full(answer)
        # An empty box keeps a line to fill in by hand.
        markup = escape_text(text) or "&nbsp;"
    width = style.CONTENT_WIDTH if answer.field.is_multiline else measure_text(text, style.BODY)
    return create_box(answer.field.label, Paragraph(markup, style.BODY), width)


def create_checklist_boxes(answer: Answer) -> list[FieldBox]:
    """Return every item of a checklist with its checkbox, in a box for each group."""
    checked_ids = {row.id for row in answer.rows}
    items_by_group = defaultdict(list)
    for item in answer.field.items:
        markup = mark_checkbox(item.label, str(item.value) in checked_ids)
        items_by_group[item.group].append(Paragraph(markup, SUB_ITEM if item.parent else ITEM))
    return [
        FieldBox([build_text(group or answer.field.label, BOX_LABEL), *items], 1)
        for group, items in items_by_group.items()
    ]
