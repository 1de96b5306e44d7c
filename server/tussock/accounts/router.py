from fastapi import APIRouter, HTTPException, status

from tussock.accounts import tokens
from tussock.accounts.models import User
from tussock.accounts.schemas import LoginRequest, RefreshRequest, TokenResponse, UserPublic
from tussock.accounts.service import authenticate_user
from tussock.dependencies import SessionDependency, SettingsDependency

router = APIRouter(prefix="/auth", tags=["accounts"])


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
        user=UserPublic.model_validate(user, from_attributes=True),
    )


@router.post("/refresh")
def refresh_access_token(
    body: RefreshRequest, session: SessionDependency, settings: SettingsDependency
) -> TokenResponse:
    stored_token = tokens.find_refresh_token(session, body.refresh_token)
    user = session.get(User, stored_token.user_id) if stored_token else None
    if stored_token is None or user is None or not user.is_active:
        raise HTTPException(status.HTTP_401_UNAUTHORIZED, "Sign in again.")
    tokens.extend_refresh_token(stored_token)
    return TokenResponse(
        access_token=tokens.create_access_token(stored_token, settings.secret_key),
        refresh_token=body.refresh_token,
        user=UserPublic.model_validate(user, from_attributes=True),
    )


@router.post("/logout", status_code=status.HTTP_204_NO_CONTENT)
def log_out(body: RefreshRequest, session: SessionDependency) -> None:
    stored_token = tokens.find_refresh_token(session, body.refresh_token)
    if stored_token:
        session.delete(stored_token)
