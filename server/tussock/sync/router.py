from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, HTTPException, Query, Response, status
from pydantic import SkipValidation

from tussock.accounts.dependencies import CurrentUser
from tussock.dependencies import SessionDependency
from tussock.plants.schemas import FavoritePush
from tussock.projects.schemas import DocumentPush, MapLayerPush, ProjectPush
from tussock.reports.schemas import BrandingProfilePush
from tussock.schemas import ApiModel, Timestamp
from tussock.surveys.schemas import GeoPointPush, PhotoPush, SurveyPush
from tussock.sync.models import EPOCH
from tussock.sync.pull import pull_page
from tussock.sync.push import push_records
from tussock.sync.schemas import PullResponse, PushResponse
from tussock.templates.schemas import TemplatePush

MAX_RECORD_COUNT = 500

router = APIRouter(prefix="/sync", tags=["sync"])

AnyRecordPush = (
    BrandingProfilePush
    | DocumentPush
    | FavoritePush
    | GeoPointPush
    | MapLayerPush
    | PhotoPush
    | ProjectPush
    | SurveyPush
    | TemplatePush
)


class PushRequest(ApiModel):
    device_id: UUID
    # push_records validates each record separately.
    records: list[SkipValidation[AnyRecordPush]]


@router.post("/push", response_model_exclude_unset=True)
def push_changes(body: PushRequest, session: SessionDependency, user: CurrentUser) -> PushResponse:
    if len(body.records) > MAX_RECORD_COUNT:
        message = f"A push can hold at most {MAX_RECORD_COUNT} records."
        raise HTTPException(status.HTTP_413_CONTENT_TOO_LARGE, message)
    return PushResponse(results=push_records(session, user, body.device_id, body.records))


@router.get("/pull", response_model=PullResponse)
def pull_changes(
    session: SessionDependency,
    user: CurrentUser,
    since: Timestamp = EPOCH,
    limit: Annotated[int, Query(ge=1, le=MAX_RECORD_COUNT)] = MAX_RECORD_COUNT,
    project_id: Annotated[UUID | None, Query(alias="projectId")] = None,
) -> Response:
    page_json = pull_page(session, user, since, limit, project_id)
    return Response(page_json, media_type="application/json")
