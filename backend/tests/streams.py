import json
from contextlib import contextmanager

from tests.factories import build_device_headers

MAX_PINGS_WITHOUT_EVENT = 2


class ChangeStream:
    def __init__(self, response):
        self.response = response
        self.lines = response.iter_lines()

    def read_event(self):
        """Return the next event's name and data, or None if the server ends the stream."""
        ping_count = 0
        for line in self.lines:
            if line.startswith("event: "):
                return line.removeprefix("event: "), json.loads(next(self.lines)[len("data: ") :])
            ping_count += line.startswith(": ping")
            assert ping_count < MAX_PINGS_WITHOUT_EVENT, "The stream is open but sent no event"
        return None

    def read_tickets(self):
        """Return the tickets of the next `tickets` event."""
        name, data = self.read_event()
        return data["tickets"] if name == "tickets" else self.read_tickets()

    def read_until_end(self):
        return list(iter(self.read_event, None))


@contextmanager
def open_stream(server, device):
    path = f"/events/{device.event_id}/changes"
    with server.client.stream("GET", path, headers=build_device_headers(device)) as response:
        yield ChangeStream(response)
