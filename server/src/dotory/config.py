"""Process settings, read from environment variables. docs/deployment.md describes each one."""

from typing import Annotated, Literal

from cryptography.fernet import Fernet
from joserfc.jwk import ECKey
from pydantic import BaseModel, Field, FilePath, HttpUrl, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_DISTINCT_SECRET_CHARACTERS = 10
PLACEHOLDER_MARKERS = ("change", "example", "placeholder", "secret", "development")

NonEmptyText = Annotated[str, Field(min_length=1)]


class KakaoConfig(BaseModel):
    native_app_key: NonEmptyText
    admin_key: SecretStr


class AppleConfig(BaseModel):
    bundle_id: NonEmptyText
    services_id: NonEmptyText
    redirect_uri: NonEmptyText
    team_id: NonEmptyText
    key_id: NonEmptyText
    private_key: SecretStr
    token_encryption_key: SecretStr

    @field_validator("private_key")
    @classmethod
    def check_private_key(cls, key: SecretStr) -> SecretStr:
        ECKey.import_key(key.get_secret_value())
        return key

    @field_validator("token_encryption_key")
    @classmethod
    def check_token_encryption_key(cls, key: SecretStr) -> SecretStr:
        Fernet(key.get_secret_value())
        return key


class BannerConfig(BaseModel):
    image_path: FilePath
    link_url: HttpUrl
    alt_text: NonEmptyText


class DatabaseConfig(BaseSettings):
    # The first underscore selects a nested model: BANNER_LINK_URL sets banner.link_url.
    model_config = SettingsConfigDict(
        env_nested_delimiter="_",
        env_nested_max_split=1,
        env_ignore_empty=True,
        hide_input_in_errors=True,
    )

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class WorkerConfig(DatabaseConfig):
    redis_url: str = Field(default="redis://127.0.0.1:6379/0", repr=False)
    redis_key_prefix: str = "dotory:"
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"
    kakao: KakaoConfig | None = None
    apple: AppleConfig | None = None


class Config(WorkerConfig):
    session_secret: SecretStr
    operator_name: NonEmptyText
    operator_email: str = Field(pattern=r"^[^@\s]+@[^@\s]+$")
    bind_address: str = "127.0.0.1"
    port: int = 8000
    trusted_proxies: str = ""
    database_pool_size: int = Field(default=10, ge=1)
    bcrypt_rounds: int = Field(default=12, ge=4, le=31)
    password_hash_thread_count: int = Field(default=2, ge=1)
    max_attempts_per_login_and_address: int = Field(default=10, ge=1)
    max_attempts_per_login: int = Field(default=50, ge=1)
    max_attempts_per_address: int = Field(default=100, ge=1)
    google_web_client_id: str | None = None
    banner: BannerConfig | None = None


class ProductionConfig(Config):
    @field_validator("session_secret")
    @classmethod
    def reject_weak_secret(cls, secret: SecretStr) -> SecretStr:
        value = secret.get_secret_value()
        if (
            len(value) < MIN_SECRET_LENGTH
            or len(set(value)) < MIN_DISTINCT_SECRET_CHARACTERS
            or any(marker in value.lower() for marker in PLACEHOLDER_MARKERS)
        ):
            raise ValueError(
                f"SESSION_SECRET must be at least {MIN_SECRET_LENGTH} random characters, "
                "not a placeholder; generate it with `openssl rand -hex 32`"
            )
        return secret
