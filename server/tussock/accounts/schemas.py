from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from tussock.accounts.models import Role
from tussock.schemas import ApiModel, Name

MIN_PASSWORD_LENGTH = 10

Email = Annotated[
    str,
    StringConstraints(strip_whitespace=True, to_lower=True, max_length=254, pattern=r"^[^\x00]*$"),
]
NewEmail = Annotated[Email, StringConstraints(pattern=r"^[^@\s\x00]+@[^@\s\x00]+$")]
Password = Annotated[str, StringConstraints(max_length=1024)]
NewPassword = Annotated[Password, StringConstraints(min_length=MIN_PASSWORD_LENGTH)]


class UserCreate(ApiModel):
    email: NewEmail
    password: NewPassword
    role: Role
    display_name: Name


class UserPublic(ApiModel):
    id: UUID
    org_id: UUID
    email: str
    role: Role
    display_name: str


class LoginRequest(ApiModel):
    email: Email
    password: Password


class RefreshRequest(ApiModel):
    refresh_token: Password


class TokenResponse(ApiModel):
    access_token: str
    refresh_token: str
    user: UserPublic
