"""A template's JSON as typed objects."""

from collections.abc import Iterator
from datetime import date
from functools import cached_property
from typing import Any
from uuid import UUID

from pydantic import ConfigDict, model_validator

from tussock.schemas import ApiModel

OTHER_VALUE = "other"
ROW_TYPES = ("table", "species", "checklist")


class FormModel(ApiModel):
    """Keys that only one layout reads stay in model_extra, under their JSON names."""

    model_config = ConfigDict(extra="allow")

    @model_validator(mode="before")
    @classmethod
    def normalize_input(cls, source: Any) -> Any:
        """Expand a string option, and let a null key take its default."""
        if isinstance(source, str):
            return {"value": source, "label": source}
        if isinstance(source, dict):
            return {key: value for key, value in source.items() if value is not None}
        return source


class Option(FormModel):
    """An option of a choice, or an item of a checklist."""

    value: Any
    label: str
    group: str = ""
    parent: str = ""


STRATA = [
    Option(value="tree", label="Tree"),
    Option(value="sapling", label="Sapling"),
    Option(value="shrub", label="Shrub"),
    Option(value="herb", label="Herb"),
    Option(value="vine", label="Woody vine"),
]


class Quantity(FormModel):
    """What a field and a formula's output have in common."""

    key: str
    label: str = ""
    type: str = ""
    unit: str = ""
    decimals: int | None = None
    options: list[Option] = []

    def get_option_label(self, value: Any) -> str:
        return next((option.label for option in self.options if option.value == value), str(value))

    def parse_date(self, value: Any) -> date | None:
        try:
            return date.fromisoformat(str(value)) if self.type == "date" else None
        except ValueError:
            return None


class FormField(Quantity):
    section: str = ""
    heading: str = ""
    help: str = ""
    required: bool = False
    is_confidential: bool = False
    is_location: bool = False
    is_identifier: bool = False
    is_multiline: bool = False
    is_multiple: bool = False
    allows_other: bool = False
    is_signature: bool = False
    is_full_page: bool = False
    is_printed_inline: bool = False
    is_matrix: bool = False
    row_label: str = ""
    is_free_text: bool = False
    strata: list[Option] = []
    items: list[Option] = []
    columns: list["FormField"] = []
    formula: str = ""
    inputs: dict[str, Any] = {}
    outputs: list[Quantity] = []

    @cached_property
    def row_fields(self) -> list["FormField"]:
        """The fields of one row: those that the type itself stores, then the template's columns."""
        if self.type == "checklist":
            prefixes = {str(item.value): f"{item.label}: " for item in self.items}
            options = [
                Option(value=item.value, label=prefixes.get(item.parent, "") + item.label)
                for item in self.items
            ]
            return [
                FormField(key="id", label="Item", type="choice", options=options),
                *self.columns,
            ]
        if self.type != "species":
            return self.columns
        return [
            FormField(key="scientificName", label="Scientific name", type="text"),
            FormField(key="commonName", label="Common name", type="text"),
            FormField(key="stratum", label="Stratum", type="choice", options=self.strata or STRATA),
            FormField(key="coverPct", label="Cover", type="number", unit="%"),
            FormField(key="indicatorStatus", label="Indicator status", type="text"),
            FormField(key="isDominant", label="Dominant", type="yesNo"),
            *self.columns,
        ]


class FormSection(FormModel):
    key: str
    label: str = ""
    help: str = ""
    form_number: str = ""
    form_title: str = ""


class FormProperties(FormModel):
    source: str = ""
    edition: str = ""
    summary_field: str = ""
    is_confidential: bool = False
    report_layout: str = ""
    page_header_fields: list[str] = []


class Form(FormModel):
    """One version of a template."""

    family_id: UUID
    library_key: str = ""
    name: str
    version: int
    properties: FormProperties
    sections: list[FormSection]
    fields: list[FormField]

    @cached_property
    def fields_by_section(self) -> list[tuple[FormSection, list[FormField]]]:
        """Each section with its fields. As in the app, the first takes those without a section."""
        sections = self.sections or [FormSection(key="form")]
        fields_by_key: dict[str, list[FormField]] = {section.key: [] for section in sections}
        for field in self.fields:
            fields_by_key.get(field.section, fields_by_key[sections[0].key]).append(field)
        return [(section, fields_by_key[section.key]) for section in sections]

    @cached_property
    def ordered_fields(self) -> list[FormField]:
        return [field for _, fields in self.fields_by_section for field in fields]


def walk_fields(fields: list[FormField]) -> Iterator[FormField]:
    """Yield fields and their columns, at every depth."""
    for field in fields:
        yield field
        yield from walk_fields(field.columns)
