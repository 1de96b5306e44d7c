"""An admin's changes to the members of their organization."""

from uuid import UUID

from fastapi import HTTPException, status
from sqlmodel import Session, select

from tussock.accounts.models import User
from tussock.accounts.schemas import MemberUpdate
from tussock.accounts.service import save_user
from tussock.accounts.tokens import revoke_refresh_tokens
from tussock.sync.clock import lock_org


def lock_member(session: Session, org_id: UUID, member_id: UUID) -> User:
    """Return the member under the organization's lock, or raise 404 if it has no such member."""
    lock_org(session, org_id)
    member = session.get(User, member_id, populate_existing=True)
    if member is None or member.org_id != org_id:
        raise HTTPException(status.HTTP_404_NOT_FOUND, "This person is not on your team.")
    return member


def has_active_admin(session: Session, org_id: UUID) -> bool:
    statement = select(User.id).where(User.org_id == org_id, User.role == "admin", User.is_active)
    return session.exec(statement).first() is not None


def apply_member_update(session: Session, member: User, member_update: MemberUpdate) -> None:
    """Change a member from lock_member, whose lock stops two admins from removing each other."""
    member.sqlmodel_update(member_update.model_dump(exclude_none=True))
    save_user(session, member)
    if not has_active_admin(session, member.org_id):
        raise HTTPException(
            status.HTTP_409_CONFLICT,
            f"{member.display_name} is the only admin. Make someone else an admin first.",
        )
    if not member.is_active:
        # Reactivation must not sign a lost phone back in.
        revoke_refresh_tokens(session, member)
