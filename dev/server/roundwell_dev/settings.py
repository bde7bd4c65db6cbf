from pydantic_settings import BaseSettings, SettingsConfigDict

# Shared by the simulated providers and the push relay.
SIGNING_SECRET = "development-only-signing-secret"


class DevSettings(BaseSettings):
    """The DEV_* variables that the npm scripts set."""

    model_config = SettingsConfigDict(env_prefix="DEV_")

    api_host: str
    api_port: int
    app_port: int
    time_zone: str

    @property
    def api_url(self) -> str:
        return f"http://{self.api_host}:{self.api_port}"

    @property
    def app_origins(self) -> list[str]:
        return [f"http://{host}:{self.app_port}" for host in ("localhost", "127.0.0.1")]
