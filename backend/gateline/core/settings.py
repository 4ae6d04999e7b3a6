"""Server settings, read from the environment and from `.env` in the working directory."""

from functools import cache
from typing import Annotated, Literal, TypeVar

from pydantic import Field, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


class ConfigurationError(Exception):
    """A setting is missing or invalid. The message never contains its value."""


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations need."""

    model_config = SettingsConfigDict(env_file=".env", env_ignore_empty=True, extra="ignore")

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    organizer_api_key: SecretStr = Field(min_length=16)
    public_url: str | None = None
    cors_origins: Annotated[list[str], NoDecode] = []
    redis_url: str | None = Field(default=None, repr=False)
    redis_key_prefix: str = "gateline:"
    smtp_host: str | None = None
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: str | None = Field(default=None, pattern="@")

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_origins(cls, value: object) -> object:
        return value.replace(",", " ").split() if isinstance(value, str) else value


def load_settings(settings_type: type[SettingsT]) -> SettingsT:
    try:
        return settings_type()
    except ValidationError as error:
        problems = "; ".join(
            f"{'.'.join(map(str, problem['loc'])).upper()}: {problem['msg']}"
            for problem in error.errors()
        )
        raise ConfigurationError(f"Invalid environment variables. {problems}") from None


@cache
def get_settings() -> Settings:
    return load_settings(Settings)
