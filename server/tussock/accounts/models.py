from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel, String

from tussock.sync.models import SyncedRow

Role = Literal["technician", "manager", "admin"]


class Org(SQLModel, table=True):
    id: UUID = Field(default_factory=uuid4, primary_key=True)
    name: str


class User(SyncedRow, table=True):
    __tablename__ = "user_account"

    email: str = Field(unique=True)
    password_hash: str
    role: Role = Field(sa_type=String)
    display_name: str
    is_active: bool = True
    has_temporary_password: bool = False

    @property
    def is_admin(self) -> bool:
        return self.role == "admin"

    @property
    def can_manage(self) -> bool:
        return self.role in ("manager", "admin")


class RefreshToken(SQLModel, table=True):
    __tablename__ = "refresh_token"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    token_hash: str = Field(unique=True)
    user_id: UUID = Field(foreign_key="user_account.id", index=True)
    expires_at: datetime


class PasswordFailureCounter(SQLModel, table=True):
    """The recent wrong passwords for an e-mail address, whether or not it has an account."""

    __tablename__ = "password_failure_counter"

    email_hash: str = Field(primary_key=True)
    failure_count: int
    expires_at: datetime = Field(index=True)
