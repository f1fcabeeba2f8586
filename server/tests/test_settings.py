import pytest
from pydantic import ValidationError

from dawuro.settings import Settings


@pytest.mark.parametrize(
    "name", ["DATABASE_URL", "JWT_SECRET", "PUBLIC_BASE_URL", "CELERY_BROKER_URL"]
)
def test_required_setting_has_no_default(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ValidationError, match=name.lower()):
        Settings()


@pytest.mark.parametrize("secret", ["0123456789abcdef", "changeme" * 8])
def test_weak_secret_is_refused_without_being_printed(monkeypatch, secret):
    monkeypatch.setenv("JWT_SECRET", secret)

    with pytest.raises(ValidationError, match="JWT_SECRET needs") as raised:
        Settings()

    assert secret not in str(raised.value)


def test_public_base_url_has_its_trailing_slash_stripped(monkeypatch):
    monkeypatch.setenv("PUBLIC_BASE_URL", "https://dawuro.example/")

    assert Settings().public_base_url == "https://dawuro.example"
