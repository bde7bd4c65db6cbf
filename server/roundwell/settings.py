"""Configuration from the environment: DATABASE_URL and the ROUNDWELL_* variables."""

from pathlib import Path
from typing import Annotated, Literal

from fastapi import Depends, Request
from pydantic import Field, PositiveInt, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

FONT_DIRECTORY = Path(__file__).parents[2] / "node_modules/@expo-google-fonts/inter"


class DatabaseSettings(BaseSettings):
    """All that the migrations and the command line need."""

    model_config = SettingsConfigDict(
        env_prefix="ROUNDWELL_",
        env_ignore_empty=True,
        validate_by_name=True,
        hide_input_in_errors=True,
    )

    database_url: str = Field(
        validation_alias="DATABASE_URL", pattern=r"^postgres(ql)?://", repr=False
    )
    database_pool_size: PositiveInt = 16


class Settings(DatabaseSettings):
    session_secret: SecretStr = Field(min_length=32)
    oidc_issuer: str = Field(pattern=r"^https?://")
    oidc_client_id: str

    smtp_host: str
    smtp_port: PositiveInt = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    mail_sender: str
    # Receives the account requests that match no organisation with an administrator email.
    fallback_administrator_email: str

    photo_directory: Path
    photo_retention_days: PositiveInt = 30
    chart_font_path: Path = FONT_DIRECTORY / "400Regular/Inter_400Regular.ttf"
    chart_bold_font_path: Path = FONT_DIRECTORY / "700Bold/Inter_700Bold.ttf"

    # Per client address. A whole care home can share one address at the start of a shift.
    sign_ins_per_minute: PositiveInt = 120
    account_requests_per_hour: PositiveInt = 10

    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


AppSettings = Annotated[Settings, Depends(get_settings)]
