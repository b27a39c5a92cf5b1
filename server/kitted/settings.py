"""Settings, read from the environment or `server/.env`."""

import secrets
from pathlib import Path
from typing import Annotated, Literal

from pydantic import Field, HttpUrl, PositiveFloat, PositiveInt, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent

DatabaseUrl = Annotated[str, Field(pattern=r"^postgresql://", repr=False)]
Origin = Annotated[str, Field(pattern=r"^https?://[^/*\s]+$")]
SmtpSecurity = Literal["starttls", "tls"]


class Settings(BaseSettings):
    """What every entry point reads. `ProductionSettings` adds the checks for serving."""

    model_config = SettingsConfigDict(
        env_file=SERVER_DIRECTORY / ".env",
        env_ignore_empty=True,
        extra="ignore",
        hide_input_in_errors=True,
    )

    database_url: DatabaseUrl = "postgresql:///kitted_dev"
    database_pool_size: PositiveInt = 10
    jwt_secret: SecretStr = Field(default_factory=lambda: SecretStr(secrets.token_urlsafe()))
    cors_origins: Annotated[list[Origin], NoDecode] = []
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

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_origins(cls, value: object) -> object:
        return value.replace(",", " ").split() if isinstance(value, str) else value
