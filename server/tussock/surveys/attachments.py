"""Keeps a survey's points and photos in step with the versions that refer to them."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import Session, col, select

from tussock.surveys.models import GeoPoint, Photo, SurveyAttachment
from tussock.surveys.schemas import AttachmentPush, GeoPointPush, PhotoPush
from tussock.sync.context import PushContext
from tussock.sync.receipts import save_with_receipts

ATTACHMENT_TYPES: dict[str, tuple[type[SurveyAttachment], type[AttachmentPush]]] = {
    "point": (GeoPoint, GeoPointPush),
    "photo": (Photo, PhotoPush),
}


def list_attachments(
    session: Session, table: type[SurveyAttachment], survey_id: UUID
) -> Sequence[SurveyAttachment]:
    """Return the survey's rows of table, with tombstones."""
    return session.exec(
        select(table).where(table.survey_id == survey_id).order_by(col(table.id))
    ).all()


def update_tombstones(context: PushContext, survey_id: UUID, values_json: str) -> None:
    """Delete the survey's attachments that values_json does not list, and undelete the others."""
    for record_type, (table, schema) in ATTACHMENT_TYPES.items():
        changed_rows = []
        for row in list_attachments(context.session, table, survey_id):
            is_unlisted = str(row.id) not in values_json
            if row.deleted != is_unlisted:
                row.deleted = is_unlisted
                changed_rows.append(row)
        save_with_receipts(context, record_type, schema, changed_rows)
