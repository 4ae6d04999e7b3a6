import os
import subprocess
import sys

import pytest

from gateline.core.settings import ConfigurationError, get_settings
from tests.servers import WAIT_TIMEOUT_SECONDS

REQUIRED_NAMES = ["DATABASE_URL", "SECRET_KEY", "ORGANIZER_API_KEY"]


def run_module_without_settings(directory, *arguments):
    return subprocess.run(
        [sys.executable, "-m", *arguments],
        cwd=directory,
        env={name: value for name, value in os.environ.items() if name not in REQUIRED_NAMES},
        capture_output=True,
        text=True,
        timeout=WAIT_TIMEOUT_SECONDS,
    )


def test_server_refuses_to_start_without_required_settings(tmp_path):
    process = run_module_without_settings(tmp_path, "uvicorn", "gateline.main:app", "--port", "0")

    assert process.returncode != 0
    assert all(f"{name}: Field required" in process.stderr for name in REQUIRED_NAMES)


def test_openapi_export_needs_no_settings(tmp_path):
    process = run_module_without_settings(tmp_path, "gateline.openapi")

    assert '"/scans/batch"' in process.stdout


@pytest.mark.parametrize("name", REQUIRED_NAMES)
def test_invalid_setting_is_named_without_its_value(monkeypatch, name):
    monkeypatch.setenv(name, "weak-value")
    get_settings.cache_clear()

    with pytest.raises(ConfigurationError, match=name) as error:
        get_settings()

    assert "weak-value" not in str(error.value)


def test_cors_origins_are_comma_separated(monkeypatch):
    monkeypatch.setenv("CORS_ORIGINS", "https://a.example, https://b.example")
    get_settings.cache_clear()

    assert get_settings().cors_origins == ["https://a.example", "https://b.example"]
