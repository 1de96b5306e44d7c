"""Decides which of a form's fields reveal a confidential location."""

from collections.abc import Iterator
from typing import Any

from tussock.reports.content.form import Form, FormField, walk_fields

WITHHELD_TEXT = "Withheld (confidential)"


def is_confidential_field(form: Form, field: FormField) -> bool:
    # A sketch on a confidential form is usually a map of the site.
    is_sketch = field.type == "drawing" and not field.is_signature
    is_location = field.is_location or field.type in ("point", "geometry") or is_sketch
    return field.is_confidential or (form.properties.is_confidential and is_location)


def list_referenced_keys(binding: Any) -> Iterator[str]:
    if isinstance(binding, str):
        yield from binding.split(".")
    elif isinstance(binding, list | dict):
        for part in binding.values() if isinstance(binding, dict) else binding:
            yield from list_referenced_keys(part)


def find_confidential_fields(form: Form) -> list[FormField]:
    """Return the confidential fields and the results computed from them, such as UTM values."""
    fields = list(walk_fields(form.fields))
    confidential_fields: list[FormField] = []
    additions = [field for field in fields if is_confidential_field(form, field)]
    while additions:
        confidential_fields += additions
        added_keys = {field.key for field in additions}
        additions = [
            field
            for field in fields
            if field.type == "computed"
            and field not in confidential_fields
            and added_keys.intersection(list_referenced_keys(field.inputs))
        ]
    return confidential_fields


def inherit_confidentiality(form: Form, latest: Form) -> None:
    """Mark in form what its latest version marks, so that the change protects earlier surveys."""
    form.properties.is_confidential |= latest.properties.is_confidential
    keys = {field.key for field in find_confidential_fields(latest)}
    for field in walk_fields(form.fields):
        field.is_confidential |= field.key in keys
