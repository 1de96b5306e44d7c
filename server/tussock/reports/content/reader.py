"""Converts a survey's stored values to answers. This is the only place that withholds a value."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

import pydantic_core
from pydantic import ValidationError

from tussock.reports.content.answers import Answer, Row
from tussock.reports.content.attachments import Attachments
from tussock.reports.content.confidentiality import WITHHELD_TEXT
from tussock.reports.content.form import OTHER_VALUE, ROW_TYPES, FormField
from tussock.reports.content.values import VALUE_ADAPTERS, Override, PhotographedDrawing, Species
from tussock.reports.content.vegetation import annotate_entries

HIDDEN_KEY = "$hidden"


def is_empty(stored: Any) -> bool:
    return stored is None or stored == [] or (isinstance(stored, str) and not stored.strip())


def order_checklist_rows(field: FormField, rows: list[dict[str, Any]]) -> list[dict[str, Any]]:
    """Return rows in item order. A matrix also gets a row for each unanswered item."""
    rows_by_id = {str(row.get("id")): row for row in rows}
    return [
        rows_by_id.get(str(item.value), {"id": item.value})
        for item in field.items
        if field.is_matrix or str(item.value) in rows_by_id
    ]


@dataclass(frozen=True)
class SurveyReader:
    survey_id: UUID
    attachments: Attachments
    confidential_fields: list[FormField]
    withholds_locations: bool

    def read_answers(
        self, fields: list[FormField], values: dict[str, Any], row_label: str = ""
    ) -> dict[str, Answer]:
        hidden_keys = values.get(HIDDEN_KEY)
        return {
            field.key: self.read_answer(field, values, row_label)
            for field in fields
            if not (isinstance(hidden_keys, list) and field.key in hidden_keys)
        }

    def read_answer(self, field: FormField, values: dict[str, Any], row_label: str) -> Answer:
        stored = values.get(field.key)
        if is_empty(stored):
            return Answer(field)
        if self.withholds_locations and any(field is other for other in self.confidential_fields):
            return Answer(field, substitute_text=WITHHELD_TEXT)
        if field.type not in VALUE_ADAPTERS:
            return self.describe_unreadable(field, stored)
        try:
            value = VALUE_ADAPTERS[field.type].validate_python(stored)
            return self.resolve_value(field, value, values, row_label)
        except ValidationError:
            return self.describe_unreadable(field, stored)

    def describe_unreadable(self, field: FormField, stored: Any) -> Answer:
        # A value of unknown shape could hold a location.
        is_known_text = isinstance(stored, str) and field.type in VALUE_ADAPTERS
        if self.withholds_locations and not is_known_text:
            return Answer(field, substitute_text=WITHHELD_TEXT)
        text = stored if isinstance(stored, str) else pydantic_core.to_json(stored).decode()
        return Answer(field, substitute_text=f"{text} (as entered)")

    def resolve_value(
        self, field: FormField, value: Any, values: dict[str, Any], row_label: str
    ) -> Answer:
        if field.type == "species" and "worksheets" in field.inputs:
            value = annotate_entries(value, values.get(str(field.inputs["worksheets"])) or {})
        if field.type in ROW_TYPES:
            return Answer(field, self.read_rows(field, value, row_label))
        if field.type == "choice":
            selection = value if isinstance(value, list) else [value]
            other_text = values.get(f"{field.key}Other") if OTHER_VALUE in selection else None
            return Answer(field, selection, other_text=str(other_text or ""))
        if field.type == "point":
            position = self.attachments.find_position(self.survey_id, value)
            return Answer(field, position, "" if position else "Point not yet synced")
        if field.type == "photo" or isinstance(value, PhotographedDrawing):
            photo_ids = value if field.type == "photo" else [value.photo_id]
            photos = self.attachments.read_photos(
                self.survey_id, photo_ids, self.withholds_locations
            )
            return Answer(field, photos)
        if field.type == "computed" and isinstance(value.get("calculated"), dict):
            override = Override.model_validate(values.get(f"{field.key}Override") or {})
            return Answer(field, value, override_remark=override.remark or "")
        return Answer(field, value)

    def read_rows(
        self, field: FormField, stored_rows: list[dict[str, Any]], parent_label: str
    ) -> list[Row]:
        if field.type == "checklist":
            stored_rows = order_checklist_rows(field, stored_rows)
        rows = []
        for number, stored in enumerate(stored_rows, start=1):
            species = Species.model_validate(stored) if field.type == "species" else None
            if species:
                name = species.scientific_name
            elif field.type == "checklist":
                name = field.row_fields[0].get_option_label(stored["id"])
            else:
                name = f"{field.row_label or field.label} {number}"
            label = f"{parent_label}, {name}" if parent_label else name
            answers = self.read_answers(field.row_fields, stored, label)
            rows.append(Row(str(stored.get("id", "")), answers, label, species))
        return rows
