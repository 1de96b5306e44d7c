"""Who can see which project: an admin sees all of the organization's, others their own."""

from uuid import UUID

from fastapi import HTTPException, status
from sqlalchemy import ColumnElement
from sqlmodel import Session, col, select

from tussock.accounts.models import User
from tussock.projects.models import Project


def build_access_filter(user: User) -> ColumnElement[bool]:
    is_in_org = (col(Project.org_id) == user.org_id) & ~col(Project.deleted)
    if user.is_admin:
        return is_in_org
    return is_in_org & col(Project.member_ids).contains([user.id])


def list_accessible_project_ids(session: Session, user: User) -> list[UUID]:
    return list(session.exec(select(Project.id).where(build_access_filter(user))))


def get_accessible_project(session: Session, user: User, project_id: UUID) -> Project:
    """Return the project, or raise 404 whether it is missing or closed to user."""
    statement = select(Project).where(Project.id == project_id, build_access_filter(user))
    project = session.exec(statement).first()
    if project is None:
        raise HTTPException(status.HTTP_404_NOT_FOUND, "This project is not on the server.")
    return project
