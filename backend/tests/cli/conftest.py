import pytest
from typer.testing import CliRunner

from gateline.cli.main import app


@pytest.fixture
def run_command(session, tmp_path, monkeypatch):
    """Run `gateline` in `tmp_path`, and assert its exit code."""
    monkeypatch.chdir(tmp_path)

    def run(*arguments, exit_code=0):
        result = CliRunner().invoke(app, arguments, catch_exceptions=False)
        assert result.exit_code == exit_code, result.output
        session.expire_all()
        return result

    return run
