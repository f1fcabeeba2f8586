"""Configuration, read from environment variables of the same names in upper case."""

from functools import cache
from pathlib import Path
from typing import Annotated, Literal

from pydantic import Field, NonNegativeInt, PositiveInt, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10

HttpAddress = Annotated[str, Field(pattern=r"^https?://[^/\s]+\S*$")]


class DatabaseSettings(BaseSettings):
    """The subset that migrations and operator commands need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: Annotated[str, Field(pattern=r"^postgres(ql)?://", repr=False)]
    database_pool_size: PositiveInt = 10


class Settings(DatabaseSettings):
    jwt_secret: SecretStr
    public_base_url: HttpAddress
    celery_broker_url: Annotated[str, Field(repr=False)]
    cors_origins: list[str] = []
    media_directory: Path = Path("/var/lib/dawuro/media")

    operator_name: str = "Dawuro"
    operator_email: str | None = None

    smtp_host: str | None = None
    smtp_port: PositiveInt = 587
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    email_from: str | None = None

    sms_webhook_url: HttpAddress | None = None
    whatsapp_webhook_url: HttpAddress | None = None
    webhook_token: SecretStr | None = None

    kannel_url: HttpAddress | None = None
    kannel_username: str | None = None
    kannel_password: SecretStr | None = None
    kannel_sender: str = "Dawuro"

    daily_paid_alert_limit: NonNegativeInt = 1000
    daily_code_limit: NonNegativeInt = 1000

    @field_validator("jwt_secret")
    @classmethod
    def reject_weak_secret(cls, secret: SecretStr) -> SecretStr:
        value = secret.get_secret_value()
        if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
            raise ValueError(
                f"JWT_SECRET needs at least {MIN_SECRET_LENGTH} characters, "
                f"{MIN_SECRET_DISTINCT_CHARACTERS} of them distinct; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret

    @field_validator("public_base_url")
    @classmethod
    def strip_trailing_slash(cls, url: str) -> str:
        return url.rstrip("/")


@cache
def get_settings() -> Settings:
    return Settings()
