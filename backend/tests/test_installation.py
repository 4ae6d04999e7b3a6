"""Installs the built wheel outside the checkout. Its dependencies come from this environment."""

import os
import subprocess
import sys
from pathlib import Path

import pytest

from tests.databases import create_temporary_database
from tests.servers import start_server

PROJECT_DIRECTORY = Path(__file__).parents[1]
EVENT = {
    "name": "Harbour Festival",
    "startsAt": "2030-06-01T12:00:00Z",
    "endsAt": "2030-06-01T23:00:00Z",
    "pin": "4821",
}


def run_python(*arguments, directory, **environment):
    process = subprocess.run(
        [sys.executable, *arguments],
        cwd=directory,
        env=os.environ | environment,
        capture_output=True,
        text=True,
    )
    assert process.returncode == 0, process.stderr
    return process.stdout


def list_package_files(directory):
    paths = (path for path in (directory / "gateline").rglob("*") if path.is_file())
    return {path.relative_to(directory) for path in paths if "__pycache__" not in path.parts}


@pytest.fixture(scope="module")
def install_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("installation")
    build_options = ["--wheel", "--no-isolation", "--outdir", directory]
    run_python("-m", "build", *build_options, PROJECT_DIRECTORY, directory=directory)
    [wheel_path] = directory.glob("*.whl")
    install_options = ["--no-deps", "--no-index", "--target", "packages"]
    run_python("-m", "pip", "install", *install_options, wheel_path, directory=directory)
    return directory / "packages"


@pytest.fixture
def environment(install_directory, tmp_path):
    with create_temporary_database() as database_url:
        environment = {"PYTHONPATH": str(install_directory), "DATABASE_URL": database_url}
        source = "import gateline; print(gateline.__file__)"
        module_path = run_python("-c", source, directory=tmp_path, **environment)
        assert module_path.startswith(str(install_directory))
        yield environment


def test_wheel_contains_migrations_templates_and_fonts(install_directory):
    installed_files = list_package_files(install_directory)

    assert installed_files == list_package_files(PROJECT_DIRECTORY)
    assert {".sql", ".html", ".txt", ".css", ".woff2"} <= {path.suffix for path in installed_files}


def test_installed_server_migrates_and_serves_monitor(
    install_directory, environment, organizer_headers, tmp_path
):
    run_python(install_directory / "bin" / "gateline", "migrate", directory=tmp_path, **environment)

    with start_server(**environment) as server:
        event = server.client.post("/organizer/events", json=EVENT, headers=organizer_headers)
        key_path = f"/organizer/events/{event.json()['id']}/monitor-key"
        monitor = server.client.post(key_path, headers=organizer_headers).json()
        page = server.client.get(monitor["url"], auth=("anyone", monitor["key"]))
        font = server.client.get("/monitor-assets/inter-latin.woff2")

    assert EVENT["name"] in page.text
    assert font.content.startswith(b"wOF2")
