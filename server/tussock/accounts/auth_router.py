from fastapi import APIRouter, HTTPException, status

from tussock.accounts import tokens
from tussock.accounts.dependencies import CurrentUser, InvalidTokenError, RefreshTokenId
from tussock.accounts.schemas import (
    LoginRequest,
    PasswordChange,
    RefreshRequest,
    TokenResponse,
    UserPublic,
)
from tussock.accounts.service import authenticate_user, set_password
from tussock.dependencies import SessionDependency, SettingsDependency
from tussock.sync.clock import lock_org

router = APIRouter(prefix="/auth")


@router.post("/login")
def log_in(
    body: LoginRequest, session: SessionDependency, settings: SettingsDependency
) -> TokenResponse:
    user = authenticate_user(session, body.email, body.password)
    if user is None:
        raise HTTPException(status.HTTP_401_UNAUTHORIZED, "Wrong e-mail or password.")
    refresh_token, stored_token = tokens.create_refresh_token(session, user)
    return TokenResponse(
        access_token=tokens.create_access_token(stored_token, settings.secret_key),
        refresh_token=refresh_token,
        user=UserPublic.model_validate(user),
    )


@router.post("/refresh")
def refresh_access_token(
    body: RefreshRequest, session: SessionDependency, settings: SettingsDependency
) -> TokenResponse:
    stored_token = tokens.find_refresh_token(session, body.refresh_token)
    user = tokens.find_token_user(session, stored_token.id) if stored_token else None
    if stored_token is None or user is None:
        raise InvalidTokenError
    tokens.extend_refresh_token(stored_token)
    return TokenResponse(
        access_token=tokens.create_access_token(stored_token, settings.secret_key),
        refresh_token=body.refresh_token,
        user=UserPublic.model_validate(user),
    )


@router.post("/logout", status_code=status.HTTP_204_NO_CONTENT)
def log_out(body: RefreshRequest, session: SessionDependency) -> None:
    stored_token = tokens.find_refresh_token(session, body.refresh_token)
    if stored_token:
        session.delete(stored_token)


@router.post("/change-password", status_code=status.HTTP_204_NO_CONTENT)
def change_password(
    body: PasswordChange, session: SessionDependency, user: CurrentUser, token_id: RefreshTokenId
) -> None:
    """Change the caller's password and sign out their other phones."""
    lock_org(session, user.org_id)
    session.refresh(user)
    if authenticate_user(session, user.email, body.current_password) is None:
        # The app would take a 401 for an expired access token.
        raise HTTPException(status.HTTP_403_FORBIDDEN, "That is not your current password.")
    set_password(session, user, body.new_password, is_temporary=False, kept_token_id=token_id)
