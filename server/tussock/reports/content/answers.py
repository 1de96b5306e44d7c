"""What layouts and exports read. Nothing hidden or withheld is reachable from these objects."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, datetime
from functools import cached_property
from pathlib import Path
from typing import Any
from uuid import UUID

from tussock.projects.models import Project
from tussock.reports.content.form import ROW_TYPES, Form, FormField, FormSection
from tussock.reports.content.values import Position, Species


@dataclass(frozen=True)
class NumberedPhoto:
    number: int
    caption: str
    bearing_deg: int | None
    position: Position | None
    is_position_withheld: bool
    taken_at: datetime | None
    original_path: Path
    rendition_path: Path


@dataclass(frozen=True)
class PhotoSet:
    """The value of a photo field or a photographed sketch."""

    photos: list[NumberedPhoto]
    # The photos that the survey lists and whose file is not on the server.
    missing_count: int


@dataclass(frozen=True, slots=True)
class Answer:
    """A visible field and its value, which is None if unanswered, withheld or unreadable.

    value has the type that VALUE_ADAPTERS gives for field.type, except that a choice is always a
    list, a point is a Position, photos are a PhotoSet, and rows are a list of Row.
    """

    field: FormField
    value: Any = None
    # Printed in place of a withheld or unreadable value.
    substitute_text: str = ""
    other_text: str = ""
    # None unless the user replaced a computed result.
    override_remark: str | None = None

    @property
    def is_blank(self) -> bool:
        return self.value is None and not self.substitute_text

    @property
    def rows(self) -> list["Row"]:
        return self.value or [] if self.field.type in ROW_TYPES else []


@dataclass(frozen=True, slots=True)
class Row:
    """The answers of a survey or of one of its rows by key, in form order, without hidden ones."""

    id: str
    answers: dict[str, Answer]
    # The row's name within its survey, such as "Barrel 2, Defect 1". Empty for the survey itself.
    label: str = ""
    species: Species | None = None

    @property
    def identifier(self) -> str:
        """The crew's own name for the survey or row, such as "W-1", or else label."""
        for answer in self.answers.values():
            if answer.field.is_identifier and isinstance(answer.value, str):
                return answer.value.strip()
        return self.label

    def get_value(self, key: str) -> Any:
        return self.answers[key].value if key in self.answers else None

    def list_rows(self, key: str) -> list["Row"]:
        return self.answers[key].rows if key in self.answers else []

    def walk_answers(self) -> Iterator[tuple["Row", Answer]]:
        """Yield each answer at every depth, with the row that holds it."""
        for answer in self.answers.values():
            yield self, answer
            for row in answer.rows:
                yield from row.walk_answers()


@dataclass(frozen=True)
class SurveyContent:
    id: UUID
    name: str
    status: str
    author_name: str
    approver_name: str
    project: Project
    form: Form
    values: Row
    includes_confidential_locations: bool
    withholds_locations: bool

    @property
    def is_approved(self) -> bool:
        return self.status == "approved"

    def list_sections(self) -> list[tuple[FormSection, list[Answer]]]:
        """Return each section that has a visible field, with its answers."""
        answers = self.values.answers
        sections = [
            (section, [answers[field.key] for field in fields if field.key in answers])
            for section, fields in self.form.fields_by_section
        ]
        return [
            (section, section_answers) for section, section_answers in sections if section_answers
        ]

    @cached_property
    def field_date(self) -> date | None:
        """The local date of the fieldwork. created_at is in UTC, so it can be a day off."""
        answers = sorted(self.values.answers.values(), key=lambda answer: not answer.field.required)
        for answer in answers:
            if answer.field.type in ("date", "dateTime"):
                value: date | None = answer.value
                return value.date() if isinstance(value, datetime) else value
        return None
