"""Flattens answers into columns of numbers, dates and text."""

from collections.abc import Iterable
from datetime import date, datetime, time
from typing import Any, NamedTuple

from tussock.reports.content.answers import Answer, Row, SurveyContent
from tussock.reports.content.form import Quantity
from tussock.reports.content.formatting import (
    format_answer,
    format_output,
    format_override,
    format_status,
)
from tussock.reports.content.values import Drawing, Geometry, Position

CellValue = str | float | date | time | None


class Column(NamedTuple):
    """A value belongs to a column only if both match, so a new label or unit starts a new one."""

    key: str
    header: str


Record = dict[Column, CellValue]


def build_record(values_by_header: dict[str, CellValue], key: str = "") -> Record:
    return {Column(key, header): value for header, value in values_by_header.items()}


def add_unit(label: str, unit: str) -> str:
    return f"{label} ({unit})" if unit else label


def convert_output(output: Quantity, value: Any) -> CellValue:
    if isinstance(value, int | float) and not isinstance(value, bool) and not output.options:
        return value
    return output.parse_date(value) or format_output(output, value) or None


def flatten_result(answer: Answer) -> Record:
    field = answer.field
    record: Record = {}
    for output in field.outputs:
        is_only_label = len(field.outputs) == 1 or output.label == field.label
        label = field.label if is_only_label else f"{field.label}: {output.label}"
        value = convert_output(output, (answer.value or {}).get(output.key))
        column = Column(f"{field.key}.{output.key}", add_unit(label, output.unit))
        record[column] = answer.substitute_text or value
    if override := format_override(answer):
        record[Column(field.key, f"{field.label}: override")] = override
    return record


def flatten_position(position: Position) -> dict[str, CellValue]:
    return {
        "Latitude": position.lat,
        "Longitude": position.lon,
        "Datum": position.datum,
        "Accuracy (m)": position.accuracy_m or None,
        "Altitude (m)": position.altitude_m,
        "Source": position.source,
    }


def flatten_geometry(geometry: Geometry) -> dict[str, CellValue]:
    is_line = geometry.shape == "line"
    return {
        "Area (acres)": geometry.area_acres,
        "Perimeter (ft)": None if is_line else geometry.length_ft,
        "Length (ft)": geometry.length_ft if is_line else None,
    }


def flatten_answer(answer: Answer) -> Record:
    field, value = answer.field, answer.value
    if field.type == "computed":
        return flatten_result(answer)
    if isinstance(value, Position | Geometry):
        parts = flatten_position(value) if isinstance(value, Position) else flatten_geometry(value)
        return build_record(
            {f"{field.label}: {name}": part for name, part in parts.items()}, field.key
        )
    if isinstance(value, datetime):
        local_time = value.replace(tzinfo=None)
        return build_record(
            {field.label: local_time, f"{field.label}: UTC offset": f"{value:%z}"}, field.key
        )
    if answer.is_blank and field.type in ("point", "geometry"):
        return {}
    if field.type == "table" and answer.rows:
        value = len(answer.rows)
    elif isinstance(value, Drawing):
        value = format_answer(answer) or "Drawn"
    elif not isinstance(value, float | date | time):
        value = format_answer(answer) or None
    unit = "rows" if field.type == "table" else field.unit
    return {Column(field.key, add_unit(field.label, unit)): value}


def flatten_row(row: Row) -> Record:
    return {
        column: value
        for answer in row.answers.values()
        for column, value in flatten_answer(answer).items()
    }


def identify_survey(survey: SurveyContent) -> Record:
    return build_record({"Survey": survey.name, "Review status": format_status(survey)})


def list_columns(records: Iterable[Record]) -> list[Column]:
    """Return the columns of all records. One that a later record adds follows its neighbor."""
    columns: list[Column] = []
    for record_columns in dict.fromkeys(tuple(record) for record in records):
        index = 0
        for column in record_columns:
            if column not in columns:
                columns.insert(index, column)
            index = columns.index(column) + 1
    return columns


def make_unique(names: Iterable[str], max_length: int = 255, separator: str = " ") -> list[str]:
    """Return names cut to max_length, with a number after any that repeats, ignoring case."""
    unique_names: dict[str, str] = {}
    for name in names:
        candidate, number = name[:max_length], 1
        while candidate.casefold() in unique_names:
            number += 1
            suffix = f"{separator}{number}"
            candidate = name[: max_length - len(suffix)] + suffix
        unique_names[candidate.casefold()] = candidate
    return list(unique_names.values())


def tabulate_records(records: list[Record]) -> tuple[list[str], list[list[CellValue]]]:
    """Return distinct headers, and each record's values under them."""
    columns = list_columns(records)
    headers = make_unique(column.header for column in columns)
    return headers, [[record.get(column) for column in columns] for record in records]
