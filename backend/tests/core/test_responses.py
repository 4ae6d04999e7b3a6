import json

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import event as sqlalchemy_event
from sqlmodel import Session

from gateline.application import create_app
from tests import factories

JSON_HEADERS = {"Content-Type": "application/json"}
UNSTORABLE_TEXTS = ["a\x00b", "a\ud800b"]


@pytest.mark.parametrize(
    ("method", "path", "status_code", "code"),
    [
        ("GET", "/unknown", 404, "not_found"),
        ("GET", "/pair", 405, "method_not_allowed"),
        ("GET", "/organizer/events/a%00b", 404, "not_found"),
        ("GET", "/organizer/events/%ED%A0%80", 404, "event_not_found"),
    ],
)
def test_routing_error_has_error_shape(organizer_client, method, path, status_code, code):
    response = organizer_client.request(method, path)

    assert response.status_code == status_code
    assert response.json()["error"].keys() == {"code", "message"}
    assert response.json()["error"]["code"] == code


@pytest.mark.parametrize("body", [b"{", b"\xff\xfe\xfd", b"[" * 100_000, b"9" * 5000, b"null", b""])
def test_unparsable_body_is_client_error(client, body):
    response = client.post("/pair", content=body, headers=JSON_HEADERS)

    assert response.json()["error"]["code"] in {"bad_request", "invalid_request"}


@pytest.mark.parametrize("text", UNSTORABLE_TEXTS, ids=ascii)
def test_unstorable_text_in_organizer_or_pair_request_is_refused(organizer_client, event, text):
    event_path = f"/organizer/events/{event.id}"
    requests = [
        *[("PATCH", event_path, {field: text}) for field in ("name", "pin", "timeZone", text)],
        ("PATCH", event_path, {"organizerEmail": f"{text}@example.com"}),
        ("POST", f"{event_path}/gates", {"name": "South", "ticketTypeIds": [text]}),
        ("POST", f"{event_path}/devices", {"deviceCount": 1, "gateId": text}),
        ("PUT", f"{event_path}/tickets", {"tickets": [{"code": text, "ticketTypeId": "x"}]}),
        *[
            ("POST", "/pair", {"code": "A", "label": "x", field: text})
            for field in ("code", "label", "installationId", "expectedEventId")
        ],
    ]

    responses = [
        organizer_client.request(method, path, content=json.dumps(body), headers=JSON_HEADERS)
        for method, path, body in requests
    ]

    assert {response.json()["error"]["code"] for response in responses} == {"invalid_request"}


@pytest.mark.parametrize("text", UNSTORABLE_TEXTS, ids=ascii)
def test_unstorable_text_in_scan_is_repaired_or_rejected_alone(client, device_headers, text):
    fields = list(factories.build_bypass())
    body = {"scans": [factories.build_bypass(**{field: text}) for field in fields]}

    response = client.post(
        "/scans/batch", content=json.dumps(body), headers=device_headers | JSON_HEADERS
    )

    results = zip(fields, response.json()["results"], strict=True)
    stored_fields = [field for field, result in results if result["status"] == "stored"]
    assert stored_fields == ["rawCode", "bypassNote"]


@pytest.mark.parametrize("path", ["/health", "/unknown"])
def test_response_forbids_caching(client, path):
    assert client.get(path).headers["Cache-Control"] == "no-store"


def test_ticket_page_is_compressed(client, ticket, device_headers):
    response = client.get(f"/events/{ticket.event_id}/bundle", headers=device_headers)

    assert response.headers["Content-Encoding"] == "gzip"


@pytest.mark.parametrize(
    ("origin", "expected"),
    [("https://allowed.example", "https://allowed.example"), ("https://other.example", None)],
)
def test_error_response_allows_only_configured_origin(origin, expected):
    client = TestClient(create_app(cors_origins=["https://allowed.example"]))

    response = client.get("/a%00b", headers={"Origin": origin})

    assert response.headers.get("Access-Control-Allow-Origin") == expected


def test_failed_commit_is_not_reported_as_success(organizer_client, event):
    def fail_commit(_session):
        raise RuntimeError("commit failed")

    sqlalchemy_event.listen(Session, "before_commit", fail_commit)
    try:
        response = organizer_client.patch(f"/organizer/events/{event.id}", json={"name": "New"})
    finally:
        sqlalchemy_event.remove(Session, "before_commit", fail_commit)

    assert (response.status_code, response.json()["error"]["code"]) == (500, "internal_error")
