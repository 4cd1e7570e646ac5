from typing import Literal, Self

import limits
from pydantic import Field, SecretStr, field_validator, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError


class EnvironmentSettings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class Settings(EnvironmentSettings):
    secret_key: SecretStr = Field(min_length=32)
    database_url: str = Field(repr=False)
    database_pool_size: int = Field(default=20, ge=5)
    redis_url: str | None = Field(default=None, pattern=r"^rediss?://", repr=False)
    trusted_proxy_count: int = Field(default=0, ge=0)
    auth_rate_limit: str = "30/minute"
    user_rate_limit: str = "600/minute"

    @field_validator("database_url")
    @classmethod
    def select_psycopg_driver(cls, value: str) -> str:
        try:
            url = make_url(value)
        except ArgumentError as error:
            raise ValueError("must be a URL such as postgresql://user@host/hotwell") from error
        if url.get_backend_name() not in ("postgresql", "postgres"):
            raise ValueError("must start with postgresql://")
        return url.set(drivername="postgresql+psycopg").render_as_string(hide_password=False)

    @field_validator("auth_rate_limit", "user_rate_limit")
    @classmethod
    def check_rate_limit(cls, value: str) -> str:
        try:
            limits.parse(value)
        except ValueError:
            raise ValueError("must be a rate such as 30/minute") from None
        return value


class SmtpSettings(EnvironmentSettings):
    smtp_host: str | None = None
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_timeout_seconds: float = Field(default=10, gt=0)
    mail_sender: str | None = None

    @model_validator(mode="after")
    def check_combination(self) -> Self:
        if self.smtp_host is not None and self.mail_sender is None:
            raise ValueError("SMTP_HOST requires MAIL_SENDER")
        if self.smtp_password is not None and self.smtp_security == "none":
            raise ValueError("SMTP_PASSWORD requires SMTP_SECURITY=starttls or tls")
        return self
