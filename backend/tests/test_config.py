import pytest

from pouncer.config import Settings, load_settings
from tests.support.infrastructure import BACKEND_DIRECTORY

pytestmark = pytest.mark.usefixtures("environment")


@pytest.mark.parametrize(
    "name", [name.upper() for name, field in Settings.model_fields.items() if field.is_required()]
)
def test_missing_setting_stops_startup_with_its_name(name, monkeypatch):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=name):
        load_settings(Settings)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("JWT_SECRET", "x" * 31),
        ("PUBLIC_URL", "http://api.example.com"),
        ("DATABASE_URL", "sqlite:///pouncer.db"),
        ("SMTP_URL", "http://user:secret@example.com"),
        ("LOGIN_RATE_LIMIT", "0/hour"),
        ("SIGNUP_RATE_LIMIT", "often"),
        ("SIGNUP_RATE_LIMIT", "10/minute;60/hour"),
        ("CORS_ORIGINS", "http://localhost:8081"),
        ("OAUTH_PROVIDERS__EXAMPLE__DISCOVERY_URL", "http://id.example.com"),
    ],
)
def test_invalid_setting_stops_startup_with_its_name(name, value, monkeypatch):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=f"(?i){name}"):
        load_settings(Settings)


def test_startup_error_does_not_show_the_value(monkeypatch):
    monkeypatch.setenv("JWT_SECRET", "short-secret")

    with pytest.raises(SystemExit) as exit_info:
        load_settings(Settings)

    assert "short-secret" not in str(exit_info.value)


@pytest.mark.parametrize("host", ["localhost", "127.0.0.1", "[::1]", "192.168.1.20", "mac.local"])
def test_public_url_may_use_http_on_a_private_host(host):
    settings = Settings(public_url=f"http://{host}:8000/")

    assert settings.build_public_url("/photos") == f"http://{host}:8000/photos"


def test_provider_is_read_from_nested_variables(monkeypatch):
    monkeypatch.setenv("OAUTH_PROVIDERS__EXAMPLE__DISPLAY_NAME", "Example")
    monkeypatch.setenv("OAUTH_PROVIDERS__EXAMPLE__CLIENT_ID", "1234567890123456")
    monkeypatch.setenv("OAUTH_PROVIDERS__EXAMPLE__CLIENT_SECRET", "1e10")
    monkeypatch.setenv("OAUTH_PROVIDERS__EXAMPLE__DISCOVERY_URL", "https://id.example.com/")

    provider = Settings().oauth_providers["example"]

    assert provider.client_id == "1234567890123456"
    assert provider.client_secret.get_secret_value() == "1e10"


def test_provider_without_endpoints_is_rejected():
    provider = {"display_name": "Example", "client_id": "id", "client_secret": "secret"}

    with pytest.raises(ValueError, match="set discovery_url"):
        Settings(oauth_providers={"example": provider})


def test_env_example_names_every_setting():
    example = (BACKEND_DIRECTORY / ".env.example").read_text()

    assert [name for name in Settings.model_fields if name.upper() not in example] == []
