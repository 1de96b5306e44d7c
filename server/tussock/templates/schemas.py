from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from tussock.projects.schemas import Discipline
from tussock.schemas import ApiModel, Name
from tussock.sync.schemas import RecordPush

MAX_FIELD_COUNT = 500


def check_field_keys(field: dict[str, Any]) -> dict[str, Any]:
    """Require only what every field has, so that a newer app can add types and keys."""
    if not all(isinstance(field.get(key), str) for key in ("key", "label", "type")):
        raise PydanticCustomError("field_keys", "A field needs a key, a label and a type")
    return field


TemplateField = Annotated[dict[str, Any], AfterValidator(check_field_keys)]


class TemplateBase(ApiModel):
    name: Name
    discipline: Discipline
    properties: dict[str, Any] = {}
    sections: list[dict[str, Any]] = []
    fields: Annotated[list[TemplateField], Field(max_length=MAX_FIELD_COUNT)]


class TemplatePush(TemplateBase, RecordPush):
    type: Literal["template"]
    family_id: UUID
