"""Team management. Phones read the members through sync."""

from uuid import UUID

from fastapi import APIRouter, HTTPException, status

from tussock.accounts.dependencies import CurrentAdmin
from tussock.accounts.models import Org
from tussock.accounts.passwords import generate_temporary_password
from tussock.accounts.schemas import (
    MemberCreate,
    MemberUpdate,
    TemporaryPasswordResponse,
    UserCreate,
    UserPublic,
)
from tussock.accounts.service import create_user, issue_temporary_password
from tussock.accounts.team import apply_member_update, lock_member
from tussock.dependencies import SessionDependency

router = APIRouter(prefix="/members")


@router.post("", status_code=status.HTTP_201_CREATED)
def add_member(
    body: MemberCreate, session: SessionDependency, admin: CurrentAdmin
) -> TemporaryPasswordResponse:
    password = generate_temporary_password()
    user_create = UserCreate(**body.model_dump(), password=password, has_temporary_password=True)
    member = create_user(session, session.get_one(Org, admin.org_id), user_create)
    return TemporaryPasswordResponse(
        user=UserPublic.model_validate(member), temporary_password=password
    )


@router.patch("/{member_id}", status_code=status.HTTP_204_NO_CONTENT)
def update_member(
    member_id: UUID, body: MemberUpdate, session: SessionDependency, admin: CurrentAdmin
) -> None:
    apply_member_update(session, lock_member(session, admin.org_id, member_id), body)


@router.post("/{member_id}/reset-password")
def reset_member_password(
    member_id: UUID, session: SessionDependency, admin: CurrentAdmin
) -> TemporaryPasswordResponse:
    if member_id == admin.id:
        # A reset signs the admin out, so a lost response would lock them out.
        raise HTTPException(status.HTTP_409_CONFLICT, "Use Change password for your own account.")
    member = lock_member(session, admin.org_id, member_id)
    password = issue_temporary_password(session, member)
    return TemporaryPasswordResponse(
        user=UserPublic.model_validate(member), temporary_password=password
    )
