"""Keeps a superseded version of a survey as a conflict, and saves a conflict as a new draft."""

import json
from typing import Any
from uuid import UUID, uuid5

from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python
from sqlmodel import Session

from tussock.media.links import find_remote_paths
from tussock.schemas import MAX_NAME_LENGTH
from tussock.surveys.attachments import ATTACHMENT_TYPES, list_attachments
from tussock.surveys.models import Photo, Survey, SurveyConflict
from tussock.surveys.schemas import SurveyConflictPush, SurveyPush
from tussock.sync.context import PushContext
from tussock.sync.receipts import save_with_receipts
from tussock.sync.schemas import list_content_fields

DRAFT_NAME_SUFFIX = " (conflict copy)"


def save_conflict(
    context: PushContext, survey: Survey, superseded_records: dict[UUID, Any]
) -> None:
    """Keep the survey as it would be with superseded_records in place of the stored rows."""
    content = build_content(context.session, survey, superseded_records)
    if not survey.deleted and content == build_content(context.session, survey, {}):
        return
    # The id derives from the content, so a retried push adds no second copy.
    conflict_id = uuid5(survey.id, json.dumps(content, sort_keys=True))
    if context.session.get(SurveyConflict, conflict_id):
        return
    edited_at = max(record.updated_at for record in superseded_records.values())
    conflict = SurveyConflict(
        id=conflict_id,
        org_id=survey.org_id,
        project_id=survey.project_id,
        survey_id=survey.id,
        updated_at=edited_at,
        edited_at=edited_at,
        **content,
    )
    save_with_receipts(context, "surveyConflict", SurveyConflictPush, [conflict])


def build_content(session: Session, survey: Survey, overrides: dict[UUID, Any]) -> dict[str, Any]:
    """Return the survey's name, values, points and photos, with overrides replacing rows by id."""
    version = overrides.get(survey.id, survey)
    content = {"name": version.name, "values": dict(version.values)}
    values_json = json.dumps(content["values"])
    for record_type, (table, schema) in ATTACHMENT_TYPES.items():
        field_names = ["id", *list_content_fields(schema)]
        content[f"{record_type}s"] = [
            serialize_fields(overrides.get(row.id, row), field_names)
            for row in list_attachments(session, table, survey.id)
            if str(row.id) in values_json
        ]
    return content


def serialize_fields(record: Any, field_names: list[str]) -> dict[str, Any]:
    return {to_camel(name): serialize_value(getattr(record, name)) for name in field_names}


def serialize_value(value: Any) -> Any:
    # A phone sends 38.0 back as 38, and the conflict's receipt must still match.
    if isinstance(value, float) and value.is_integer():
        return int(value)
    return to_jsonable_python(value)


def save_as_draft(context: PushContext, survey: Survey, conflict: SurveyConflict) -> None:
    """Give the survey's author a draft with the conflict's content, unless they already have it."""
    draft_id = uuid5(conflict.id, str(survey.id))
    if context.session.get(Survey, draft_id):
        return
    values_json = json.dumps(conflict.values)
    for fields in [*conflict.points, *conflict.photos]:
        values_json = values_json.replace(fields["id"], str(uuid5(conflict.id, fields["id"])))
    draft = Survey(
        id=draft_id,
        org_id=survey.org_id,
        project_id=survey.project_id,
        template_id=survey.template_id,
        template_version=survey.template_version,
        author_id=survey.author_id,
        name=conflict.name[: MAX_NAME_LENGTH - len(DRAFT_NAME_SUFFIX)] + DRAFT_NAME_SUFFIX,
        status="draft",
        summary="",
        values=json.loads(values_json),
        review_comment="",
        history=[],
        created_at=survey.created_at,
        updated_at=conflict.edited_at,
    )
    save_with_receipts(context, "survey", SurveyPush, [draft])
    for record_type in ATTACHMENT_TYPES:
        copy_attachments(context, record_type, conflict, draft)


def copy_attachments(
    context: PushContext, record_type: str, conflict: SurveyConflict, draft: Survey
) -> None:
    """Add the conflict's points or photos to draft. A photo shares its original's file."""
    table, schema = ATTACHMENT_TYPES[record_type]
    draft_fields = {"type": record_type, "surveyId": draft.id, "updatedAt": draft.updated_at}
    rows = []
    for fields in getattr(conflict, f"{record_type}s"):
        content = schema.model_validate(fields | draft_fields).get_content()
        copy_id = uuid5(conflict.id, fields["id"])
        row = table(id=copy_id, org_id=draft.org_id, updated_at=draft.updated_at, **content)
        if isinstance(row, Photo):
            row.remote_path = find_remote_paths(context, [row]).get(row.id)
        rows.append(row)
    save_with_receipts(context, record_type, schema, rows)
