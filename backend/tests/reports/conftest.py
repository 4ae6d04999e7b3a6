import csv
import io

import pytest

from tests import factories


@pytest.fixture
def event(session):
    return factories.create_event(
        session, organizer_email="organizer@example.org", time_zone="Asia/Kolkata"
    )


@pytest.fixture
def get_summary(client, organizer_headers, event):
    path = f"/organizer/events/{event.id}/summary"
    return lambda: client.get(path, headers=organizer_headers).raise_for_status().json()


@pytest.fixture
def get_export_rows(client, organizer_headers, event):
    def get_rows(name):
        response = client.get(f"/organizer/events/{event.id}/{name}.csv", headers=organizer_headers)
        text = response.raise_for_status().content.decode("utf-8-sig")
        return list(csv.DictReader(io.StringIO(text, newline="")))

    return get_rows
