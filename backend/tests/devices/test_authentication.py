import pytest

from gateline.application import create_app
from gateline.core.settings import get_settings
from gateline.devices.service import reset_device, revoke_device
from tests import factories

OPERATIONS = [
    (method, path, operation)
    for path, path_item in create_app().openapi()["paths"].items()
    for method, operation in path_item.items()
]
DEVICE_ROUTES = [
    (method, path)
    for method, path, operation in OPERATIONS
    if "device" in operation.get("tags", []) and path != "/pair"
]
ORGANIZER_ROUTES = [(method, path) for method, path, _ in OPERATIONS if "/organizer/" in path]
VALID_BODIES = {
    "/scans/batch": {"scans": [factories.build_scan()]},
    "/devices/{device_id}/heartbeat": factories.build_heartbeat(),
}


@pytest.fixture
def get_status(client, device):
    def request_route(route, headers):
        method, path = route
        url = path.replace("{event_id}", device.event_id).replace("{device_id}", device.id)
        return client.request(method, url, json=VALID_BODIES.get(path), headers=headers).status_code

    return request_route


def test_only_pair_and_health_declare_no_credentials():
    public_paths = {path for _, path, operation in OPERATIONS if "security" not in operation}

    assert public_paths == {"/pair", "/health"}
    assert len(DEVICE_ROUTES) == 6


@pytest.mark.parametrize("route", DEVICE_ROUTES, ids=" ".join)
def test_device_route_refuses_missing_token(get_status, route):
    assert get_status(route, {}) == 401


@pytest.mark.parametrize("route", DEVICE_ROUTES, ids=" ".join)
@pytest.mark.parametrize("revoke_token", [reset_device, revoke_device])
def test_device_route_refuses_revoked_token(
    get_status, session, device, device_headers, route, revoke_token
):
    revoke_token(session, device)
    session.commit()

    assert get_status(route, device_headers) == 401


# /scans/batch names no event; its tests show that it stays inside the token's event.
@pytest.mark.parametrize(
    "route", [route for route in DEVICE_ROUTES if "{" in route[1]], ids=" ".join
)
def test_device_route_refuses_other_events_token(get_status, session, route):
    other_device = factories.create_paired_device(session, factories.create_event(session))

    assert get_status(route, factories.build_device_headers(other_device)) == 403


def test_device_cannot_unpair_other_device_of_its_event(get_status, session, event):
    headers = factories.build_device_headers(factories.create_paired_device(session, event))

    assert get_status(("post", "/devices/{device_id}/unpair"), headers) == 403


def test_token_signed_with_other_secret_is_refused(get_status, device_headers, monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "x" * 32)
    get_settings.cache_clear()

    assert get_status(DEVICE_ROUTES[0], device_headers) == 401


def test_organizer_key_is_not_a_device_token(get_status, organizer_headers):
    assert get_status(DEVICE_ROUTES[0], organizer_headers) == 401


@pytest.mark.parametrize("route", [DEVICE_ROUTES[0], ORGANIZER_ROUTES[0]], ids=" ".join)
def test_non_ascii_token_is_refused(get_status, route):
    assert get_status(route, {"Authorization": b"Bearer \xe9.\xff.\xe9"}) == 401


def test_organizer_routes_refuse_missing_key_and_device_token(get_status, device_headers):
    statuses = {
        route: [get_status(route, {}), get_status(route, device_headers)]
        for route in ORGANIZER_ROUTES
    }

    assert statuses == {route: [401, 401] for route in ORGANIZER_ROUTES}
