"""Dependencies that identify the caller and require a role."""

from typing import Annotated

from fastapi import Depends, HTTPException, status
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from tussock.accounts.models import User
from tussock.accounts.tokens import find_token_user
from tussock.dependencies import SessionDependency, SettingsDependency

BearerCredentials = Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())]


def get_current_user(
    credentials: BearerCredentials, session: SessionDependency, settings: SettingsDependency
) -> User:
    user = find_token_user(session, credentials.credentials, settings.secret_key)
    if user is None:
        raise HTTPException(status.HTTP_401_UNAUTHORIZED, "Sign in again.")
    return user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def require_manager(user: CurrentUser) -> User:
    if not user.can_manage:
        raise HTTPException(status.HTTP_403_FORBIDDEN, "Only a manager can do this.")
    return user


async def require_admin(user: CurrentUser) -> User:
    if user.role != "admin":
        raise HTTPException(status.HTTP_403_FORBIDDEN, "Only an admin can do this.")
    return user


CurrentManager = Annotated[User, Depends(require_manager)]
CurrentAdmin = Annotated[User, Depends(require_admin)]
