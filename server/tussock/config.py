"""Settings, read from the environment or from a .env file in the working directory."""

from pathlib import Path

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_file=".env", extra="ignore")

    database_url: str


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    media_directory: Path
    cors_origins: list[str] = []
