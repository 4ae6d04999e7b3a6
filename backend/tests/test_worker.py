import os
import subprocess
import sys

from tests.servers import find_free_port


def import_worker(source, directory, **environment):
    return subprocess.run(
        [sys.executable, "-c", f"from gateline.worker import celery_app; {source}"],
        cwd=directory,
        env=os.environ | environment,
        capture_output=True,
        text=True,
    )


def test_worker_refuses_to_start_without_redis_url(tmp_path):
    process = import_worker("", tmp_path)

    assert process.returncode == 1
    assert process.stderr.startswith("REDIS_URL is not set.")


def test_worker_schedules_periodic_tasks(tmp_path):
    source = "print(*(entry['task'] for entry in celery_app.conf.beat_schedule.values()))"

    process = import_worker(source, tmp_path, REDIS_URL=f"redis://127.0.0.1:{find_free_port()}")

    assert process.stdout.split() == [
        "reports.send_offline_alerts",
        "reports.send_due_closing_reports",
        "imports.expire_imports",
    ]
