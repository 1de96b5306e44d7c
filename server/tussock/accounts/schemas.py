import re
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, ConfigDict, StringConstraints
from pydantic_core import PydanticCustomError

from tussock.accounts.models import Role
from tussock.schemas import ApiModel, Name

MIN_PASSWORD_LENGTH = 10
EMAIL_PATTERN = re.compile(r"[^@\s<>,;:]+@[^@\s<>,;:]+")


def check_email_format(email: str) -> str:
    if not EMAIL_PATTERN.fullmatch(email):
        raise PydanticCustomError("invalid_email", "Enter an address such as name@company.com")
    return email


Email = Annotated[
    str,
    StringConstraints(strip_whitespace=True, to_lower=True, max_length=254, pattern=r"^[^\x00]*$"),
]
NewEmail = Annotated[Email, AfterValidator(check_email_format)]
# Pasting and predictive keyboards add surrounding spaces that the user cannot see.
Password = Annotated[str, StringConstraints(strip_whitespace=True, max_length=1024)]
NewPassword = Annotated[Password, StringConstraints(min_length=MIN_PASSWORD_LENGTH)]
DisplayName = Annotated[Name, StringConstraints(pattern=r"^[^\x00-\x1f]*$")]


class MemberCreate(ApiModel):
    email: NewEmail
    role: Role
    display_name: DisplayName


class UserCreate(MemberCreate):
    password: NewPassword
    has_temporary_password: bool = False


class MemberUpdate(ApiModel):
    """A key that is absent or null stays unchanged."""

    email: NewEmail | None = None
    role: Role | None = None
    display_name: DisplayName | None = None
    is_active: bool | None = None


class UserPublic(ApiModel):
    model_config = ConfigDict(from_attributes=True)

    id: UUID
    org_id: UUID
    email: str
    role: Role
    display_name: str
    has_temporary_password: bool


class TemporaryPasswordResponse(ApiModel):
    user: UserPublic
    temporary_password: str


class PasswordChange(ApiModel):
    current_password: Password
    new_password: NewPassword


class LoginRequest(ApiModel):
    email: Email
    password: Password


class RefreshRequest(ApiModel):
    refresh_token: Password


class TokenResponse(ApiModel):
    access_token: str
    refresh_token: str
    user: UserPublic
