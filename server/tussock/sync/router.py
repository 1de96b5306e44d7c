from typing import Annotated, Any, Literal

import brotli
from fastapi import APIRouter, Depends, Header, Query, Request, Response

from tussock.accounts.dependencies import CurrentUser, get_refresh_token_id
from tussock.dependencies import SessionDependency
from tussock.sync.body import parse_push_body
from tussock.sync.pull import pull_page
from tussock.sync.push import push_records
from tussock.sync.record_types import PUSH_RULES
from tussock.sync.recovery import detect_restore
from tussock.sync.schemas import (
    PullQuery,
    PullResponse,
    PushRequest,
    PushResponse,
    RestoreResponse,
    SyncQuery,
)

# Against gzip, quality 4 makes a page 35% smaller in a third of the time. Quality 9 saves another
# 14% in 4.5 times that time, which a phone does not wait for if it requested the page in advance.
BROTLI_QUALITY = 4
PREFETCH_BROTLI_QUALITY = 9
MEDIA_TYPES_BY_FORMAT = {"json": "application/json", "lines": "text/plain"}

# The access token is verified before a body is read or a database connection is taken.
router = APIRouter(prefix="/sync", tags=["sync"], dependencies=[Depends(get_refresh_token_id)])


async def read_body(request: Request) -> bytes:
    return await request.body()


def describe_push_body() -> dict[str, Any]:
    """Return the OpenAPI request body, which FastAPI cannot infer from read_body."""
    schema = PushRequest.model_json_schema()
    record_schemas = [rules.schema.model_json_schema() for rules in PUSH_RULES.values()]
    schema["properties"]["records"]["items"] = {"oneOf": record_schemas}
    return {"required": True, "content": {"application/json": {"schema": schema}}}


@router.post(
    "/push", response_model_exclude_unset=True, openapi_extra={"requestBody": describe_push_body()}
)
def push_changes(
    query: Annotated[SyncQuery, Query()],
    # body precedes session so that a slow upload holds no database connection.
    body: Annotated[bytes, Depends(read_body)],
    session: SessionDependency,
    user: CurrentUser,
    content_encoding: Annotated[Literal["identity", "gzip"], Header()] = "identity",
) -> PushResponse | RestoreResponse:
    request = parse_push_body(body, is_gzipped=content_encoding == "gzip")
    restore_response = detect_restore(session, user.org_id, query.checkpoint)
    return restore_response or push_records(session, user, request, query.sync_id)


@router.get("/pull", response_model=PullResponse | RestoreResponse)
def pull_changes(
    query: Annotated[PullQuery, Query()],
    session: SessionDependency,
    user: CurrentUser,
    accept_encoding: Annotated[str, Header(include_in_schema=False)] = "",
) -> Response | RestoreResponse:
    if restore_response := detect_restore(session, user.org_id, query.checkpoint):
        return restore_response
    body = pull_page(session, user, query)
    media_type = MEDIA_TYPES_BY_FORMAT[query.format]
    if "br" not in (encoding.strip() for encoding in accept_encoding.split(",")):
        # GZipMiddleware compresses it.
        return Response(body, media_type=media_type)
    return Response(
        brotli.compress(body, quality=PREFETCH_BROTLI_QUALITY if query.until else BROTLI_QUALITY),
        media_type=media_type,
        headers={"Content-Encoding": "br", "Vary": "Accept-Encoding"},
    )
