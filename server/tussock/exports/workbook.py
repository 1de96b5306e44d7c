"""The Excel export: a sheet for each form and for each of its repeating tables."""

import re
from dataclasses import dataclass, field
from datetime import date, datetime, time
from pathlib import Path
from typing import Any

from xlsxwriter import Workbook

from tussock.exports.cells import (
    CellValue,
    Record,
    build_record,
    flatten_position,
    flatten_row,
    identify_survey,
    make_unique,
    tabulate_records,
)
from tussock.reports.content.answers import Row, SurveyContent
from tussock.reports.content.features import PhotoEntry, list_photos
from tussock.reports.content.formatting import format_summary
from tussock.reports.content.notes import describe_confidentiality, list_selection_notes
from tussock.reports.content.selection import Selection
from tussock.reports.content.values import Geometry

MAX_SHEET_NAME_LENGTH = 31
FORBIDDEN_IN_SHEET_NAME = re.compile(r"[\[\]:*?/\\'\x00-\x1f]")
MAX_CELL_LENGTH = 32767
TRUNCATION_MARK = " [cut at Excel's limit; the report has the full text]"
MAX_COLUMN_WIDTH = 50
COLUMN_PADDING = 3
FIRST_EXCEL_YEAR = 1900
NUMBER_FORMATS = {date: "yyyy-mm-dd", datetime: "yyyy-mm-dd hh:mm", time: "hh:mm"}


@dataclass
class Sheet:
    name: str
    records: list[Record] = field(default_factory=list)


def add_child_records(
    sheets: dict[str, Sheet], parent_key: str, survey: SurveyContent, parent: Row
) -> None:
    """Add the rows and flags in parent's answers, at every depth, to a sheet for each field."""
    identity = identify_survey(survey) | build_record({"In": parent.label} if parent.label else {})
    survey_id = build_record({"Survey ID": str(survey.id)})
    for answer in parent.answers.values():
        key = f"{parent_key}.{answer.field.key}"
        records = [flatten_row(row) for row in answer.rows]
        if isinstance(answer.value, Geometry):
            records = [build_record(flatten_position(flag)) for flag in answer.value.flags]
        for number, record in enumerate(records, start=1):
            sheet = sheets.setdefault(key, Sheet(f"{answer.field.label} - {survey.form.name}"))
            sheet.records.append(identity | build_record({"No.": number}) | record | survey_id)
        for row in answer.rows:
            add_child_records(sheets, key, survey, row)


def build_form_sheets(surveys: list[SurveyContent]) -> list[Sheet]:
    sheets: dict[str, Sheet] = {}
    for survey in surveys:
        key = str(survey.form.family_id)
        details = build_record({"Form version": survey.form.version, "Survey ID": str(survey.id)})
        record = identify_survey(survey) | flatten_row(survey.values) | details
        sheets.setdefault(key, Sheet(survey.form.name)).records.append(record)
        add_child_records(sheets, key, survey, survey.values)
    return list(sheets.values())


def build_summary_record(survey: SurveyContent) -> Record:
    return identify_survey(survey) | build_record(
        {
            "Form": survey.form.name,
            "Date": survey.field_date,
            "Result": format_summary(survey),
            "Recorded by": survey.author_name,
            "Approved by": survey.approver_name,
            "Project": survey.project.name,
            "Survey ID": str(survey.id),
        }
    )


def build_photo_record(entry: PhotoEntry) -> Record:
    photo = entry.photo
    return identify_survey(entry.survey) | build_record(
        {
            "Photo": photo.number,
            "In": entry.row.identifier,
            "Field": entry.answer.field.label,
            "Caption": entry.caption,
            "Bearing (°)": entry.bearing_deg,
            "Latitude": photo.position.lat if photo.position else None,
            "Longitude": photo.position.lon if photo.position else None,
            "Taken (local time)": photo.taken_at.replace(tzinfo=None) if photo.taken_at else None,
        }
    )


def write_text(worksheet: Any, row: int, column: int, text: str) -> None:
    if len(text) > MAX_CELL_LENGTH:
        text = text[: MAX_CELL_LENGTH - len(TRUNCATION_MARK)] + TRUNCATION_MARK
    if text.startswith("<r>"):
        # write_string would take this for XML. write_rich_string escapes it, in three parts.
        worksheet.write_rich_string(row, column, text[0], text[1], text[2:])
    else:
        # write would turn text that starts with "=" into a formula.
        worksheet.write_string(row, column, text)


def write_cell(
    worksheet: Any, row: int, column: int, value: CellValue, formats: dict[type, Any]
) -> None:
    if isinstance(value, date) and value.year < FIRST_EXCEL_YEAR:
        value = value.isoformat()
    if isinstance(value, date | time):
        worksheet.write_datetime(row, column, value, formats[type(value)])
    elif isinstance(value, int | float):
        worksheet.write_number(row, column, value)
    elif value:
        write_text(worksheet, row, column, value)


def write_sheets(path: Path, sheets: list[Sheet], page_header: str) -> None:
    names = (FORBIDDEN_IN_SHEET_NAME.sub(" ", sheet.name) for sheet in sheets)
    # Excel reserves the name History.
    unique_names = make_unique(["History", *names], MAX_SHEET_NAME_LENGTH)[1:]
    with Workbook(path, {"in_memory": True}) as workbook:
        formats = {
            kind: workbook.add_format({"num_format": code}) for kind, code in NUMBER_FORMATS.items()
        }
        header_format = workbook.add_format({"bold": True, "bottom": 1})
        for name, sheet in zip(unique_names, sheets, strict=True):
            worksheet = workbook.add_worksheet(name)
            headers, rows = tabulate_records(sheet.records)
            for column, header in enumerate(headers):
                values = [row[column] for row in rows]
                worksheet.write_string(0, column, header, header_format)
                for row, value in enumerate(values, start=1):
                    write_cell(worksheet, row, column, value, formats)
                width = max(len(str(value or "")) for value in [header, *values])
                worksheet.set_column(column, column, min(width + COLUMN_PADDING, MAX_COLUMN_WIDTH))
            worksheet.freeze_panes(1, 0)
            worksheet.autofilter(0, 0, len(rows), len(headers) - 1)
            worksheet.set_header(page_header and f"&C{page_header}")


def write_workbook(path: Path, selection: Selection) -> None:
    surveys = selection.surveys
    sheets = [
        Sheet(
            "Notice", [build_record({"Notice": note}) for note in list_selection_notes(selection)]
        ),
        Sheet("Surveys", [build_summary_record(survey) for survey in surveys]),
        *build_form_sheets(surveys),
        Sheet("Photos", [build_photo_record(entry) for entry in list_photos(surveys)]),
    ]
    write_sheets(
        path, [sheet for sheet in sheets if sheet.records], describe_confidentiality(selection)
    )
