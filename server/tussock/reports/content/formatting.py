"""Formats answers as plain text, in the same formats as the app."""

from collections.abc import Callable
from typing import Any

from tussock.reports.content.answers import Answer, PhotoSet, Row, SurveyContent
from tussock.reports.content.form import OTHER_VALUE, Quantity
from tussock.reports.content.value_formats import (
    format_count,
    format_date,
    format_date_time,
    format_geometry,
    format_position,
    format_quantity,
    format_time,
    join_details,
)
from tussock.reports.content.values import Drawing


def format_photo_set(photo_set: PhotoSet) -> str:
    numbers = ", ".join(str(photo.number) for photo in photo_set.photos)
    missing_count = photo_set.missing_count
    return join_details(
        numbers and f"{'Photo' if len(photo_set.photos) == 1 else 'Photos'} {numbers}",
        f"{format_count(missing_count, 'photo')} not yet uploaded" if missing_count else "",
    )


def format_drawing(drawing: Drawing | PhotoSet) -> str:
    if isinstance(drawing, PhotoSet):
        return format_photo_set(drawing)
    return join_details(drawing.name, drawing.title, format_date_time(drawing.signed_at))


def format_output(output: Quantity, value: Any) -> str:
    """Format one output of a computed field. Return "" for an undetermined one."""
    if value is None:
        return ""
    if isinstance(value, list):
        return "\n".join(format_output(output, item) for item in value)
    if output.options:
        return output.get_option_label(value)
    if isinstance(value, bool):
        return "Yes" if value else "No"
    if isinstance(value, int | float):
        return format_quantity(value, output.unit, output.decimals)
    return format_date(output.parse_date(value)) or str(value)


def format_first_output(answer: Answer, result: dict[str, Any]) -> str:
    outputs = answer.field.outputs
    return format_output(outputs[0], result.get(outputs[0].key)) if outputs else ""


def format_override(answer: Answer) -> str:
    """Return the note under an overridden result, or "" if the formula's result stands."""
    if answer.override_remark is None:
        return ""
    calculated_text = format_first_output(answer, answer.value["calculated"]) or "undetermined"
    return f"Overridden (calculated: {calculated_text}). {answer.override_remark}".strip()


def format_option(answer: Answer, value: Any) -> str:
    if value == OTHER_VALUE and answer.field.allows_other:
        return f"Other: {answer.other_text}" if answer.other_text else "Other"
    return answer.field.get_option_label(value)


def format_species(row: Row) -> str:
    name = format_key(row, "scientificName")
    details = join_details(format_key(row, "commonName"), format_key(row, "indicatorStatus"))
    return f"{name} ({details})" if details else name


FORMATTERS: dict[str, Callable[[Answer], str]] = {
    "text": lambda answer: answer.value,
    "munsell": lambda answer: answer.value,
    "number": lambda answer: format_quantity(answer.value, answer.field.unit),
    "choice": lambda answer: "; ".join(format_option(answer, value) for value in answer.value),
    "yesNo": lambda answer: "Yes" if answer.value else "No",
    "date": lambda answer: format_date(answer.value),
    "time": lambda answer: format_time(answer.value),
    "dateTime": lambda answer: format_date_time(answer.value),
    "point": lambda answer: format_position(answer.value),
    "geometry": lambda answer: format_geometry(answer.value),
    "photo": lambda answer: format_photo_set(answer.value),
    "drawing": lambda answer: format_drawing(answer.value),
    "species": lambda answer: "; ".join(map(format_species, answer.rows)),
    "checklist": lambda answer: "; ".join(format_key(row, "id") for row in answer.rows),
    "table": lambda answer: f"{answer.field.label}: {len(answer.rows)}",
    "surveyLink": lambda answer: answer.value.name,
    "computed": lambda answer: format_first_output(answer, answer.value),
}


def format_answer(answer: Answer) -> str:
    if answer.value is None:
        return answer.substitute_text
    return FORMATTERS[answer.field.type](answer)


def list_lines(answer: Answer) -> list[tuple[str, str]]:
    """Return answer as (label, text) pairs: one, or one for each determined output."""
    text = "\n".join(filter(None, [format_answer(answer), format_override(answer)]))
    outputs = answer.field.outputs
    if answer.field.type != "computed" or answer.value is None or len(outputs) < 2:
        return [(answer.field.label, text)]
    other_lines = [
        (output.label, format_output(output, answer.value.get(output.key)))
        for output in outputs[1:]
    ]
    return [(outputs[0].label, text), *(line for line in other_lines if line[1])]


def format_in_full(answer: Answer) -> str:
    """Return answer as one text, with every output of a computed field on a labeled line."""
    lines = list_lines(answer)
    return "\n".join(
        text if answer.field.label.endswith(label) else f"{label}: {text}"
        for label, text in lines
        if text
    )


def format_key(row: Row, key: str) -> str:
    """Format row's answer to the field key, or return "" if the field is absent or hidden."""
    return format_answer(row.answers[key]) if key in row.answers else ""


def format_summary(survey: SurveyContent) -> str:
    """Return the headline result. A calculated date or number is unclear without its label."""
    # The survey's summary column is not used, because it may repeat a withheld value.
    answer = survey.values.answers.get(survey.form.properties.summary_field)
    if answer is None:
        return ""
    text, outputs = format_answer(answer), answer.field.outputs
    if text and outputs and outputs[0].type in ("date", "number"):
        return f"{outputs[0].label}: {text}"
    return text


def format_status(survey: SurveyContent) -> str:
    return "Approved" if survey.is_approved else f"Not approved ({survey.status})"
