"""Keeps the version of a survey that a push superseded, with its points and photos."""

import json
from collections import defaultdict
from typing import Any
from uuid import UUID, uuid5

from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python
from sqlmodel import Session, select

from tussock.surveys.models import GeoPoint, Photo, Survey, SurveyAttachment, SurveyConflict
from tussock.surveys.schemas import AttachmentPush, GeoPointPush, PhotoPush, SurveyPush
from tussock.sync.clock import save_server_rows
from tussock.sync.context import PushContext
from tussock.sync.resolution import ENVELOPE_FIELDS, Resolution

ATTACHMENT_TYPES: dict[str, tuple[type[SurveyAttachment], type[AttachmentPush]]] = {
    "points": (GeoPoint, GeoPointPush),
    "photos": (Photo, PhotoPush),
}


def keep_superseded_versions(context: PushContext, resolutions: list[Resolution]) -> None:
    superseded_by_survey: dict[UUID, dict[UUID, Any]] = defaultdict(dict)
    for resolution in resolutions:
        record = resolution.incoming
        if resolution.superseded is None:
            continue
        # A manager's stale review holds no edit of its own.
        if isinstance(record, SurveyPush) and record.author_id == context.user.id:
            superseded_by_survey[record.id][record.id] = resolution.superseded
        if isinstance(record, AttachmentPush):
            superseded_by_survey[record.survey_id][record.id] = resolution.superseded
    for survey_id, superseded_records in superseded_by_survey.items():
        save_conflict(context.session, survey_id, superseded_records)


def save_conflict(session: Session, survey_id: UUID, superseded_records: dict[UUID, Any]) -> None:
    survey = session.get_one(Survey, survey_id)
    content = build_content(session, survey, superseded_records)
    if content == build_content(session, survey, {}):
        return
    # The id derives from the content, so a retried push adds no second copy.
    conflict_id = uuid5(survey_id, json.dumps(content, sort_keys=True))
    if session.get(SurveyConflict, conflict_id):
        return
    conflict = SurveyConflict(
        id=conflict_id,
        org_id=survey.org_id,
        project_id=survey.project_id,
        survey_id=survey_id,
        edited_at=max(record.updated_at for record in superseded_records.values()),
        **content,
    )
    save_server_rows(session, survey.org_id, [conflict])


def build_content(session: Session, survey: Survey, overrides: dict[UUID, Any]) -> dict[str, Any]:
    """Return the survey's name, values, points and photos, with overrides replacing rows by id."""
    version = overrides.get(survey.id, survey)
    values_json = json.dumps(version.values)
    content = {"name": version.name, "values": version.values}
    for key, (table, schema) in ATTACHMENT_TYPES.items():
        field_names = schema.model_fields.keys() - ENVELOPE_FIELDS | {"id"}
        rows = session.exec(select(table).where(table.survey_id == survey.id))
        content[key] = [
            serialize_fields(overrides.get(row.id, row), field_names)
            for row in sorted(rows, key=lambda row: row.id)
            if str(row.id) in values_json
        ]
    return content


def serialize_fields(record: Any, field_names: set[str]) -> dict[str, Any]:
    return {to_camel(name): to_jsonable_python(getattr(record, name)) for name in field_names}
