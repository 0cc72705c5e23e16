"""Settings from `EVENDAY_*` environment variables, and the Flask config derived from them."""

import secrets
from pathlib import Path
from typing import Annotated, Literal, Self

from pydantic import AfterValidator, Field, PositiveFloat, PositiveInt, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
MAX_REQUEST_BYTES = 2 * 1024 * 1024


class Settings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix="EVENDAY_", env_ignore_empty=True, hide_input_in_errors=True
    )

    env: Literal["development", "production"] = "production"
    secret_key: Annotated[SecretStr, Field(min_length=32)] | None = None
    data_directory: Annotated[Path, AfterValidator(lambda path: path.resolve())] = (
        SERVER_DIRECTORY / "instance"
    )
    database_url: str | None = None
    redis_url: str | None = None
    proxy_count: PositiveInt = 1
    max_sockets: PositiveInt = 250

    mail_server: str = "127.0.0.1"
    mail_port: PositiveInt = 587
    mail_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_username: str | None = None
    mail_password: SecretStr = SecretStr("")
    mail_sender: str = "Evenday <no-reply@evenday.app>"
    mail_timeout_seconds: PositiveFloat = 8

    code_limit_per_address: str = "5 per 15 minutes; 20 per day"
    code_limit_per_client: str = "30 per hour"
    sign_in_limit_per_address: str = "10 per 15 minutes; 100 per day"
    sign_in_limit_per_client: str = "60 per 15 minutes"

    @model_validator(mode="after")
    def require_secret_key(self) -> Self:
        if self.env == "production" and self.secret_key is None:
            raise ValueError("EVENDAY_SECRET_KEY is required unless EVENDAY_ENV is 'development'")
        return self


def build_flask_config(settings: Settings) -> dict[str, object]:
    directory = settings.data_directory
    return {
        "SECRET_KEY": load_secret_key(settings),
        # Werkzeug truncates a chunked body at this length; the extra byte reveals an oversized one.
        "MAX_CONTENT_LENGTH": MAX_REQUEST_BYTES + 1,
        "SQLALCHEMY_DATABASE_URI": settings.database_url or f"sqlite:///{directory}/evenday.db",
        # hide_parameters keeps diary content out of logged database errors.
        "SQLALCHEMY_ENGINE_OPTIONS": {"hide_parameters": True, "pool_pre_ping": True},
        "MAIL_SERVER": settings.mail_server,
        "MAIL_PORT": settings.mail_port,
        "MAIL_USE_TLS": settings.mail_security == "starttls",
        "MAIL_USE_SSL": settings.mail_security == "tls",
        "MAIL_USERNAME": settings.mail_username,
        "MAIL_PASSWORD": settings.mail_password.get_secret_value(),
        "MAIL_DEFAULT_SENDER": settings.mail_sender,
        "MAIL_TIMEOUT_SECONDS": settings.mail_timeout_seconds,
        "MAIL_DEBUG": False,
        "RATELIMIT_STORAGE_URI": settings.redis_url or "memory://",
        "RATELIMIT_IN_MEMORY_FALLBACK_ENABLED": True,
        "RATELIMIT_HEADERS_ENABLED": True,
        "CODE_LIMIT_PER_ADDRESS": settings.code_limit_per_address,
        "CODE_LIMIT_PER_CLIENT": settings.code_limit_per_client,
        "SIGN_IN_LIMIT_PER_ADDRESS": settings.sign_in_limit_per_address,
        "SIGN_IN_LIMIT_PER_CLIENT": settings.sign_in_limit_per_client,
        "SOCKETIO_MESSAGE_QUEUE": settings.redis_url,
        "CELERY": {
            "broker_url": settings.redis_url or f"sqla+sqlite:///{directory}/broker.db",
            "beat_schedule_filename": str(directory / "beat-schedule"),
            "task_ignore_result": True,
            "worker_pool": "solo",
        },
    }


def load_secret_key(settings: Settings) -> str:
    """Return `secret_key`, or in development a random key that persists in `data_directory`."""
    if settings.secret_key is not None:
        return settings.secret_key.get_secret_value()
    key_path = settings.data_directory / "development-secret-key"
    if not key_path.exists():
        key_path.write_text(secrets.token_hex(32))
    return key_path.read_text()
