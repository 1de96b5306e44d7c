"""The last step of a push: conflict copies, the drafts made from them, and cascaded deletions."""

import json
from collections import defaultdict
from uuid import UUID

from sqlmodel import col, select

from tussock.surveys.attachments import update_tombstones
from tussock.surveys.conflicts import save_as_draft, save_conflict
from tussock.surveys.guards import accepts_edits
from tussock.surveys.models import Survey, SurveyConflict
from tussock.surveys.schemas import SurveyConflictPush
from tussock.sync.clock import MILLISECOND
from tussock.sync.context import PushContext
from tussock.sync.receipts import save_with_receipts
from tussock.sync.resolution import Resolution

SURVEY_PART_TYPES = ("survey", "point", "photo", "surveyConflict")


def reconcile_surveys(context: PushContext, resolutions: list[Resolution]) -> None:
    resolutions_by_survey: dict[UUID, list[Resolution]] = defaultdict(list)
    for resolution in resolutions:
        record = resolution.incoming
        if record.type in SURVEY_PART_TYPES and needs_reconciliation(context, resolution):
            survey_id = record.id if record.type == "survey" else record.survey_id
            resolutions_by_survey[survey_id].append(resolution)
    for survey_id, survey_resolutions in resolutions_by_survey.items():
        reconcile_survey(context, context.session.get_one(Survey, survey_id), survey_resolutions)


def needs_reconciliation(context: PushContext, resolution: Resolution) -> bool:
    """Return False for an ordinary edit, which its phone has already made consistent."""
    record, stored = resolution.incoming, resolution.stored
    if resolution.status == "unchanged":
        return False
    if resolution.superseded or record.type == "surveyConflict" or context.get_lost_version(record):
        return True
    if record.deleted or (stored and stored.deleted):
        return True
    if record.type == "survey":
        return False
    survey_state = context.survey_states[record.survey_id]
    return survey_state.deleted or not accepts_edits(survey_state)


def reconcile_survey(context: PushContext, survey: Survey, resolutions: list[Resolution]) -> None:
    # What the push replaced and what it failed to replace are two phones' versions.
    for status in ("applied", "conflict"):
        superseded_records = {
            resolution.incoming.id: resolution.superseded
            for resolution in resolutions
            if resolution.status == status and has_superseded_edit(context, resolution)
        }
        if superseded_records:
            save_conflict(context, survey, superseded_records)
    for record in (resolution.incoming for resolution in resolutions):
        # This also holds when another manager dismissed the conflict later.
        if isinstance(record, SurveyConflictPush) and record.resolution == "savedAsDraft":
            close_as_draft(context, survey, context.session.get_one(SurveyConflict, record.id))
    open_conflicts = list_open_conflicts(context, survey)
    if survey.deleted:
        # A deleted survey leaves a manager nothing to compare a conflict with.
        for conflict in open_conflicts:
            close_as_draft(context, survey, conflict)
    versions = [] if survey.deleted else [survey.values, *(item.values for item in open_conflicts)]
    update_tombstones(context, survey.id, json.dumps(versions))


def has_superseded_edit(context: PushContext, resolution: Resolution) -> bool:
    """Return False for a tombstone, a conflict's resolution or a review: none holds field data."""
    record, superseded = resolution.incoming, resolution.superseded
    if superseded is None or superseded.deleted or record.type == "surveyConflict":
        return False
    if record.type != "survey" or context.is_restored(record):
        return True
    return bool(record.author_id == context.user.id)


def list_open_conflicts(context: PushContext, survey: Survey) -> list[SurveyConflict]:
    statement = select(SurveyConflict).where(
        SurveyConflict.survey_id == survey.id, ~col(SurveyConflict.deleted)
    )
    return list(context.session.exec(statement))


def close_as_draft(context: PushContext, survey: Survey, conflict: SurveyConflict) -> None:
    save_as_draft(context, survey, conflict)
    if conflict.resolution != "savedAsDraft":
        conflict.resolution = "savedAsDraft"
        conflict.deleted = True
        conflict.updated_at += MILLISECOND
        save_with_receipts(context, "surveyConflict", SurveyConflictPush, [conflict])
