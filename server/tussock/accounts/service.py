from sqlmodel import Session, select

from tussock.accounts.models import Org, User
from tussock.accounts.passwords import hash_password, verify_password
from tussock.accounts.schemas import UserCreate
from tussock.reports.models import BrandingProfile
from tussock.sync.clock import save_server_rows
from tussock.sync.models import OrgSyncState
from tussock.templates.service import publish_library


class DuplicateEmailError(Exception):
    """An account with the e-mail address exists. The message is shown to the user."""


def find_user(session: Session, email: str) -> User | None:
    return session.exec(select(User).where(User.email == email)).first()


def authenticate_user(session: Session, email: str, password: str) -> User | None:
    user = find_user(session, email)
    if user is None:
        # Equalize the response time, which would otherwise reveal whether the account exists.
        hash_password(password)
        return None
    is_valid = verify_password(password, user.password_hash) and user.is_active
    return user if is_valid else None


def create_org(session: Session, name: str) -> Org:
    """Create an organization with its default branding profile and the built-in templates."""
    org = Org(name=name)
    session.add(org)
    session.flush()
    session.add(OrgSyncState(org_id=org.id))
    default_profile = BrandingProfile(id=org.id, org_id=org.id, name=name)
    save_server_rows(session, org.id, [default_profile])
    publish_library(session, org.id)
    return org


def create_user(session: Session, org: Org, user_create: UserCreate) -> User:
    if find_user(session, user_create.email):
        raise DuplicateEmailError(f"An account for {user_create.email} already exists.")
    user = User(
        org_id=org.id,
        email=user_create.email,
        password_hash=hash_password(user_create.password),
        role=user_create.role,
        display_name=user_create.display_name,
    )
    save_server_rows(session, org.id, [user])
    return user
