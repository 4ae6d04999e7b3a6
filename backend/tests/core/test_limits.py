import http.client
import json
from contextlib import closing

import pytest

from gateline.core.limits import MAX_BODY_BYTES, MAX_UPLOAD_BYTES
from tests.factories import build_heartbeat, build_scan

UPLOAD_PATH = "/organizer/events/evt_000000000000/imports"


def send_unfinished_request(server, path, headers, body=b""):
    """Send only the start of a body. A server that read it all would never answer."""
    with closing(http.client.HTTPConnection(server.client.base_url.netloc.decode())) as connection:
        connection.timeout = server.client.timeout.read
        connection.putrequest("POST", path)
        for name, value in headers.items():
            connection.putheader(name, value)
        connection.endheaders(body)
        response = connection.getresponse()
        return response.status, json.load(response)["error"]["code"]


def test_declared_oversized_body_is_refused_unread(server):
    headers = {"Content-Length": MAX_BODY_BYTES + 1}

    assert send_unfinished_request(server, "/pair", headers) == (413, "body_too_large")


def test_chunked_body_is_refused_once_it_passes_limit(server):
    chunk = b"%x\r\n%s\r\n" % (MAX_BODY_BYTES + 1, b" " * (MAX_BODY_BYTES + 1))

    error = send_unfinished_request(server, "/pair", {"Transfer-Encoding": "chunked"}, chunk)

    assert error == (413, "body_too_large")


def test_body_at_limit_is_read(client):
    body = '{"code": "AAAA2222", "label": "North 1"}'.ljust(MAX_BODY_BYTES)

    response = client.post("/pair", content=body, headers={"Content-Type": "application/json"})

    assert response.json()["error"]["code"] == "code_not_found"


def test_upload_may_exceed_body_limit(organizer_client):
    response = organizer_client.post(UPLOAD_PATH, files={"file": b"x" * 2 * MAX_BODY_BYTES})

    assert response.status_code == 404


def test_oversized_upload_is_refused_unread(server, organizer_headers):
    headers = organizer_headers | {"Content-Length": MAX_UPLOAD_BYTES + MAX_BODY_BYTES + 1}

    assert send_unfinished_request(server, UPLOAD_PATH, headers) == (413, "body_too_large")


def test_upload_without_organizer_key_is_refused_unread(server):
    headers = {"Content-Length": MAX_UPLOAD_BYTES, "Content-Type": "multipart/form-data"}

    assert send_unfinished_request(server, UPLOAD_PATH, headers) == (401, "unauthorized")


@pytest.mark.parametrize(("scan_count", "status_code"), [(0, 422), (50, 200), (51, 422)])
def test_batch_holds_1_to_50_scans(client, device_headers, scan_count, status_code):
    body = {"scans": [build_scan() for _ in range(scan_count)]}

    assert client.post("/scans/batch", json=body, headers=device_headers).status_code == status_code


@pytest.mark.parametrize(("ticket_count", "status_code"), [(1000, 200), (1001, 422)])
def test_put_holds_up_to_1000_tickets_of_maximum_length(
    organizer_client, event, ticket_type, ticket_count, status_code
):
    fields = {"ticketTypeId": ticket_type.id, "holderName": "語" * 200}
    body = {"tickets": [fields | {"code": f"{index:0256}"} for index in range(ticket_count)]}

    response = organizer_client.put(f"/organizer/events/{event.id}/tickets", json=body)

    assert response.status_code == status_code


@pytest.mark.parametrize(
    ("method", "path", "body", "field"),
    [
        ("POST", "/pair", {"code": "A" * 65, "label": "North"}, "code"),
        ("POST", "/pair", {"code": "A", "label": "x" * 31}, "label"),
        (
            "POST",
            "/pair",
            {"code": "A", "label": "x", "installationId": "x" * 65},
            "installationId",
        ),
        ("PATCH", "{event}", {"name": "x" * 201}, "name"),
        ("POST", "{event}/devices", {"deviceCount": 201}, "deviceCount"),
        ("POST", "{event}/gates", {"name": "x", "ticketTypeIds": ["x"] * 1001}, "ticketTypeIds"),
        ("PUT", "{event}/tickets", {"tickets": [{"code": "x" * 257}]}, "tickets.0.code"),
        (
            "PUT",
            "{event}/tickets",
            {"tickets": [{"code": "x", "ticketTypeId": "x", "holderName": "x" * 201}]},
            "tickets.0.holderName",
        ),
    ],
)
def test_field_past_limit_is_named(organizer_client, event, method, path, body, field):
    url = path.format(event=f"/organizer/events/{event.id}")

    error = organizer_client.request(method, url, json=body).json()["error"]

    assert (error["code"], error["details"][0]["field"]) == ("invalid_request", f"body.{field}")


@pytest.mark.parametrize(
    "overrides", [{"batteryPct": 101}, {"pendingCount": 2**31}, {"appVersion": "x" * 65}]
)
def test_heartbeat_field_past_limit_is_refused(client, device, device_headers, overrides):
    response = client.post(
        f"/devices/{device.id}/heartbeat", json=build_heartbeat(**overrides), headers=device_headers
    )

    assert response.status_code == 422
