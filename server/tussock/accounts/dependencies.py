"""Dependencies that identify the caller and require a role."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, HTTPException, status
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from tussock.accounts.models import User
from tussock.accounts.tokens import decode_access_token, find_token_user
from tussock.dependencies import SessionDependency, SettingsDependency

BearerCredentials = Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())]


class InvalidTokenError(HTTPException):
    def __init__(self) -> None:
        super().__init__(status.HTTP_401_UNAUTHORIZED, "Sign in again.")


async def get_refresh_token_id(
    credentials: BearerCredentials, settings: SettingsDependency
) -> UUID:
    refresh_token_id = decode_access_token(credentials.credentials, settings.secret_key)
    if refresh_token_id is None:
        raise InvalidTokenError
    return refresh_token_id


RefreshTokenId = Annotated[UUID, Depends(get_refresh_token_id)]


def get_current_user(refresh_token_id: RefreshTokenId, session: SessionDependency) -> User:
    user = find_token_user(session, refresh_token_id)
    if user is None:
        raise InvalidTokenError
    return user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def require_manager(user: CurrentUser) -> User:
    if not user.can_manage:
        raise HTTPException(status.HTTP_403_FORBIDDEN, "Only a manager can do this.")
    return user


async def require_admin(user: CurrentUser) -> User:
    if not user.is_admin:
        raise HTTPException(status.HTTP_403_FORBIDDEN, "Only an admin can do this.")
    return user


CurrentManager = Annotated[User, Depends(require_manager)]
CurrentAdmin = Annotated[User, Depends(require_admin)]
