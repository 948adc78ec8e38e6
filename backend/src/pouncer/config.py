"""Settings, read from the environment and from a `.env` file in the working directory."""

import ipaddress
from pathlib import Path
from typing import Annotated, Literal, Self, TypeVar

import limits
from pydantic import (
    AfterValidator,
    AnyUrl,
    BaseModel,
    ConfigDict,
    Field,
    HttpUrl,
    NameEmail,
    PositiveFloat,
    PositiveInt,
    RedisDsn,
    SecretStr,
    StringConstraints,
    UrlConstraints,
    ValidationError,
    model_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict, SettingsError

PRIVATE_TOP_LEVEL_DOMAINS = {"localhost", "local", "internal"}


def is_private_host(host: str) -> bool:
    """Return whether `host` is a loopback or private address, or a name reserved for one."""
    try:
        return ipaddress.ip_address(host.strip("[]")).is_private
    except ValueError:
        return host.rpartition(".")[2] in PRIVATE_TOP_LEVEL_DOMAINS


def require_https(url: HttpUrl) -> HttpUrl:
    if url.scheme != "https" and not is_private_host(url.host or ""):
        raise ValueError("must use https unless the host is loopback or private")
    return url


def validate_rate_limit(rate_limit: str) -> str:
    first_limit, *other_limits = limits.parse_many(rate_limit)
    if other_limits:
        raise ValueError(f"must be a single limit, got {1 + len(other_limits)}")
    if first_limit.amount < 1:
        raise ValueError("must allow at least 1 request")
    return rate_limit


SecureUrl = Annotated[HttpUrl, AfterValidator(require_https)]
SmtpUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)]
RateLimit = Annotated[str, AfterValidator(validate_rate_limit)]
ProviderId = Annotated[str, StringConstraints(pattern=r"^[a-z0-9_-]+$")]


class OAuthProviderSettings(BaseModel):
    model_config = ConfigDict(extra="forbid", coerce_numbers_to_str=True)

    display_name: str
    client_id: str
    client_secret: SecretStr
    discovery_url: SecureUrl | None = None
    authorize_url: SecureUrl | None = None
    token_url: SecureUrl | None = None
    userinfo_url: SecureUrl | None = None
    scope: str = "openid email profile"
    response_mode: Literal["query", "form_post"] = "query"
    token_auth_method: Literal["client_secret_basic", "client_secret_post"] = "client_secret_basic"
    subject_claim: str = "sub"
    assume_email_verified: bool = False

    @model_validator(mode="after")
    def require_endpoints(self) -> Self:
        if not self.discovery_url and not (
            self.authorize_url and self.token_url and self.userinfo_url
        ):
            raise ValueError("set discovery_url, or authorize_url, token_url and userinfo_url")
        return self


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations need."""

    model_config = SettingsConfigDict(
        env_file=".env",
        env_ignore_empty=True,
        env_nested_delimiter="__",
        extra="ignore",
        hide_input_in_errors=True,
    )

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    database_pool_size: PositiveInt = 10


class Settings(DatabaseSettings):
    redis_url: RedisDsn = Field(repr=False)
    redis_key_prefix: str = "pouncer"
    jwt_secret: SecretStr = Field(min_length=32)
    public_url: SecureUrl
    photo_directory: Path
    smtp_url: SmtpUrl = Field(repr=False)
    mail_from: NameEmail

    # The app abandons a request after 10 s, so an outage must be detected well before that.
    database_timeout_seconds: PositiveFloat = 4
    redis_timeout_seconds: PositiveFloat = 1

    cors_origins: list[str] = []
    oauth_providers: dict[ProviderId, OAuthProviderSettings] = {}
    extra_redirect_uris: list[str] = []

    login_rate_limit: RateLimit = "10/15 minutes"
    signup_rate_limit: RateLimit = "60/hour"
    password_reset_rate_limit: RateLimit = "3/hour"
    photo_quota_bytes: PositiveInt = 5 * 1024**3

    def build_public_url(self, path: str) -> str:
        return str(self.public_url).rstrip("/") + path


SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the settings, or exit with the name of each invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [
            f"  {'__'.join(map(str, issue['loc'])).upper()}: {issue['msg']}"
            for issue in error.errors()
        ]
        raise SystemExit("\n".join(["Invalid settings:", *lines])) from None
    except SettingsError as error:
        raise SystemExit(f"Invalid settings: {error}; expected JSON") from None
