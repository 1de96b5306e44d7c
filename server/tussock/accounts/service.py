from uuid import UUID, uuid4, uuid5

from sqlalchemy.exc import IntegrityError
from sqlmodel import Session, select
from starlette import status
from starlette.exceptions import HTTPException

from tussock.accounts import rate_limit
from tussock.accounts.models import Org, User
from tussock.accounts.passwords import generate_temporary_password, hash_password, verify_password
from tussock.accounts.schemas import UserCreate
from tussock.accounts.tokens import revoke_refresh_tokens
from tussock.reports.models import BrandingProfile
from tussock.sync.clock import save_server_rows
from tussock.sync.models import OrgSyncState
from tussock.templates.service import publish_library


class DuplicateEmailError(HTTPException):
    def __init__(self) -> None:
        super().__init__(status.HTTP_409_CONFLICT, "This e-mail address already has an account.")


def find_user(session: Session, email: str) -> User | None:
    return session.exec(select(User).where(User.email == email)).first()


def verify_credentials(session: Session, email: str, password: str) -> User | None:
    user = find_user(session, email)
    if user is None:
        # Equalize the response time, which would otherwise reveal whether the account exists.
        hash_password(password)
        return None
    is_valid = verify_password(password, user.password_hash) and user.is_active
    return user if is_valid else None


def authenticate_user(session: Session, email: str, password: str) -> User | None:
    """Return the user, or commit the failure and return None. Raises 429 at the failure limit."""
    counter = rate_limit.lock_failure_counter(session, email)
    rate_limit.check_failure_limit(counter)
    user = verify_credentials(session, email, password)
    if user is None:
        rate_limit.commit_failure(session, counter)
    else:
        counter.failure_count = 0
    return user


def create_empty_org(session: Session, name: str) -> Org:
    """Create an organization with its default branding profile."""
    org = Org(name=name)
    session.add(org)
    session.flush()
    session.add(OrgSyncState(org_id=org.id))
    default_profile = BrandingProfile(id=org.id, org_id=org.id, name=name)
    save_server_rows(session, org.id, [default_profile])
    return org


def create_org(session: Session, name: str) -> Org:
    """Create an organization that has the built-in templates."""
    org = create_empty_org(session, name)
    publish_library(session, org.id)
    return org


def save_user(session: Session, user: User) -> None:
    try:
        save_server_rows(session, user.org_id, [user])
    except IntegrityError as error:
        raise DuplicateEmailError from error


def choose_user_id(session: Session, org: Org, email: str) -> UUID:
    """Derive the id from email, unless a member whose address has since changed holds that id.

    A phone names its database after the user id, so a member who is added again after the
    restore of a backup gets their unsynced work back.
    """
    user_id = uuid5(org.id, email)
    return uuid4() if session.get(User, user_id) else user_id


def create_user(session: Session, org: Org, user_create: UserCreate) -> User:
    user = User(
        id=choose_user_id(session, org, user_create.email),
        org_id=org.id,
        password_hash=hash_password(user_create.password),
        **user_create.model_dump(exclude={"password"}),
    )
    save_user(session, user)
    return user


def set_password(
    session: Session,
    user: User,
    password: str,
    *,
    is_temporary: bool,
    kept_token_id: UUID | None = None,
) -> None:
    """Replace the password and sign user out of every phone that does not hold kept_token_id."""
    user.password_hash = hash_password(password)
    user.has_temporary_password = is_temporary
    save_user(session, user)
    # This waits for a login that is checking the old password, so its token is revoked too.
    rate_limit.clear_failures(session, user.email)
    revoke_refresh_tokens(session, user, kept_token_id)


def issue_temporary_password(session: Session, user: User) -> str:
    password = generate_temporary_password()
    set_password(session, user, password, is_temporary=True)
    return password
