import pytest
from pydantic import ValidationError

from roundwell.settings import DatabaseSettings, Settings


def test_session_secret_has_no_default(monkeypatch):
    monkeypatch.delenv("ROUNDWELL_SESSION_SECRET", raising=False)

    with pytest.raises(ValidationError, match=r"session_secret\s+Field required"):
        Settings()


def test_short_session_secret_is_refused_without_being_quoted():
    with pytest.raises(ValidationError, match=r"session_secret\s+.* at least 32") as error:
        Settings(session_secret="short-secret")

    assert "short-secret" not in str(error.value)


def test_database_url_has_no_prefix(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgresql://database.test/roundwell?sslmode=require")

    assert DatabaseSettings().database_url == "postgresql://database.test/roundwell?sslmode=require"
