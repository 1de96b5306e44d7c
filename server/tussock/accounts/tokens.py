"""Access tokens (signed, short-lived) and refresh tokens (stored, revocable).

A refresh token is not rotated, so a phone that loses a refresh response can send it again.
Each use extends it, and revoking it also revokes the access tokens issued from it.
"""

import hashlib
import secrets
from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlmodel import Session, col, delete, select

from tussock.accounts.models import RefreshToken, User

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=180)
JWT_ALGORITHM = "HS256"


def hash_text(text: str) -> str:
    return hashlib.sha256(text.encode()).hexdigest()


def create_refresh_token(session: Session, user: User) -> tuple[str, RefreshToken]:
    """Return the token to send to the phone and the row that stores its hash."""
    token = secrets.token_urlsafe(32)
    stored_token = RefreshToken(
        token_hash=hash_text(token),
        user_id=user.id,
        expires_at=datetime.now(UTC) + REFRESH_TOKEN_LIFETIME,
    )
    session.add(stored_token)
    return token, stored_token


def find_refresh_token(session: Session, token: str) -> RefreshToken | None:
    statement = select(RefreshToken).where(
        RefreshToken.token_hash == hash_text(token), RefreshToken.expires_at > datetime.now(UTC)
    )
    return session.exec(statement).first()


def extend_refresh_token(stored_token: RefreshToken) -> None:
    stored_token.expires_at = datetime.now(UTC) + REFRESH_TOKEN_LIFETIME


def revoke_refresh_tokens(session: Session, user: User, kept_token_id: UUID | None = None) -> None:
    """Sign user out of every phone, except the one that holds kept_token_id."""
    session.exec(
        delete(RefreshToken).where(
            col(RefreshToken.user_id) == user.id,
            col(RefreshToken.id).is_distinct_from(kept_token_id),
        )
    )


def create_access_token(stored_token: RefreshToken, secret_key: SecretStr) -> str:
    claims = {
        "sub": str(stored_token.user_id),
        "sid": str(stored_token.id),
        "exp": datetime.now(UTC) + ACCESS_TOKEN_LIFETIME,
    }
    return jwt.encode(claims, secret_key.get_secret_value(), JWT_ALGORITHM)


def decode_access_token(access_token: str, secret_key: SecretStr) -> UUID | None:
    """Return the id of access_token's refresh token, or None if it is invalid or expired."""
    try:
        claims = jwt.decode(access_token, secret_key.get_secret_value(), [JWT_ALGORITHM])
    except jwt.InvalidTokenError:
        return None
    return UUID(claims["sid"])


def find_token_user(session: Session, refresh_token_id: UUID) -> User | None:
    """Return the token's user, or None if the token is revoked or the user is deactivated."""
    statement = (
        select(User).join(RefreshToken).where(RefreshToken.id == refresh_token_id, User.is_active)
    )
    return session.exec(statement).first()
