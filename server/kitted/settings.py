"""Settings, read from the environment, then from the file at ENV_FILE or `server/.env`."""

import os
import secrets
import sys
from pathlib import Path
from typing import Annotated, Literal, Self, TypeVar

from pydantic import (
    AfterValidator,
    BeforeValidator,
    EmailStr,
    Field,
    FilePath,
    HttpUrl,
    IPvAnyNetwork,
    PositiveFloat,
    PositiveInt,
    SecretStr,
    ValidationError,
    model_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
STARTER_TABLES_DIRECTORY = SERVER_DIRECTORY / "catalogue"

MIN_SECRET_LENGTH = 32
MIN_DISTINCT_SECRET_CHARACTERS = 10


def split_list(value: object) -> object:
    return value.replace(",", " ").split() if isinstance(value, str) else value


def check_secret_strength(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value()
    if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_DISTINCT_SECRET_CHARACTERS:
        raise ValueError(
            f"must have at least {MIN_SECRET_LENGTH} random characters; "
            "generate one with `openssl rand -hex 32`"
        )
    return secret


StrongSecret = Annotated[SecretStr, AfterValidator(check_secret_strength)]
DatabaseUrl = Annotated[str, Field(pattern=r"^postgresql://", repr=False)]
Origin = Annotated[str, Field(pattern=r"^https?://[^/*\s]+$")]
OriginList = Annotated[list[Origin], NoDecode, BeforeValidator(split_list)]
NetworkList = Annotated[list[IPvAnyNetwork], NoDecode, BeforeValidator(split_list)]
Port = Annotated[int, Field(ge=1, le=65535)]


class Settings(BaseSettings):
    """What every entry point reads. `ProductionSettings` adds the checks for serving."""

    model_config = SettingsConfigDict(
        env_file=os.environ.get("ENV_FILE", SERVER_DIRECTORY / ".env"),
        env_ignore_empty=True,
        extra="ignore",
        hide_input_in_errors=True,
    )

    host: str = "127.0.0.1"
    port: Port = 8000
    web_concurrency: PositiveInt = 1
    forwarded_allow_ips: NetworkList = []

    database_url: DatabaseUrl = "postgresql:///kitted_dev"
    database_pool_size: PositiveInt = 10
    jwt_secret: SecretStr = Field(default_factory=lambda: SecretStr(secrets.token_urlsafe()))
    cors_origins: OriginList = []
    cors_origin_regex: str | None = None

    curator_token: SecretStr | None = None
    affiliate_query: str = ""

    assistant_base_url: HttpUrl | None = None
    assistant_model: str | None = None
    assistant_api_key: SecretStr | None = None
    assistant_timeout_seconds: PositiveFloat = 25
    assistant_max_tokens: PositiveInt = 1024

    attempts_per_code_request: PositiveInt = 5
    code_requests_per_email_per_hour: PositiveInt = 5
    code_requests_per_email_per_day: PositiveInt = 10
    code_requests_per_ip_per_hour: PositiveInt = 60
    assistant_requests_per_client_per_hour: PositiveInt = 30
    assistant_requests_per_day: PositiveInt = 5000
    max_body_bytes: PositiveInt = 128 * 1024
    max_import_bytes: PositiveInt = 20 * 1024 * 1024
    max_builds_per_account: PositiveInt = 1000
    builds_page_size: PositiveInt = 200

    @model_validator(mode="after")
    def check_assistant_model(self) -> Self:
        if self.assistant_base_url and not self.assistant_model:
            raise ValueError("ASSISTANT_MODEL is required with ASSISTANT_BASE_URL")
        return self


class ProductionSettings(Settings):
    """Requires every value that has no safe default."""

    database_url: DatabaseUrl = Field()
    jwt_secret: StrongSecret = Field()
    curator_token: StrongSecret | None = None
    forwarded_allow_ips: NetworkList = Field(min_length=1)
    cors_origins: OriginList = Field(min_length=1)
    cors_origin_regex: None = None

    smtp_host: str
    smtp_port: Port = 587
    smtp_security: Literal["starttls", "tls"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_ca_file: FilePath | None = None
    mail_from: EmailStr

    @model_validator(mode="after")
    def check_smtp_credentials(self) -> Self:
        if (self.smtp_username is None) != (self.smtp_password is None):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        return self


SettingsType = TypeVar("SettingsType", bound=Settings)


def load_settings_or_exit(settings_class: type[SettingsType]) -> SettingsType:
    """Read the settings, or exit with one line for each invalid value."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [
            f"{str(details['loc'][0]).upper()}: {details['msg']}"
            if details["loc"]
            else details["msg"]
            for details in error.errors()
        ]
        sys.exit("\n  ".join(["Invalid settings:", *lines]))
