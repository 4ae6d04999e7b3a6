import re
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlmodel import select

from gateline.devices.models import Device
from tests import factories


@pytest.fixture
def code(session, event, gate):
    return factories.create_device_code(session, event, gate_id=gate.id).code


def pair_device(client, code, **overrides):
    body = {"code": code, "label": "North 1", "installationId": "phone-1"}
    return client.post("/pair", json=body | overrides)


def get_error(response):
    return response.status_code, response.json()["error"]["code"]


def get_bundle_status(client, pairing):
    headers = {"Authorization": f"Bearer {pairing['token']}"}
    return client.get(f"/events/{pairing['event']['id']}/bundle", headers=headers).status_code


def test_pair_returns_device_with_its_event_and_gate(client, event, gate, code):
    body = pair_device(client, code, label=" North 1 ").json()

    assert body["event"]["id"] == event.id
    assert (body["device"]["label"], body["device"]["gateId"]) == ("North 1", gate.id)


def test_pair_returns_working_token(client, code):
    assert get_bundle_status(client, pair_device(client, code).json()) == 200


def test_pair_accepts_lower_case_spaces_and_dashes(client, code):
    assert pair_device(client, f" {code[:4].lower()} - {code[4:]} ").status_code == 200


@pytest.mark.parametrize("unknown_code", ["AAAA2222", "", "https://example.com/ticket"])
def test_pair_with_unknown_code_returns_404(client, unknown_code):
    assert get_error(pair_device(client, unknown_code)) == (404, "code_not_found")


def test_pair_from_second_phone_returns_409(client, code):
    pair_device(client, code)

    response = pair_device(client, code, installationId="phone-2")

    assert get_error(response) == (409, "code_already_paired")


def test_missing_installation_id_never_matches(client, code):
    pair_device(client, code, installationId=None)

    response = pair_device(client, code, installationId=None)

    assert get_error(response) == (409, "code_already_paired")


def test_retry_from_same_phone_leaves_both_tokens_working(client, code):
    pairings = [pair_device(client, code).json() for _ in range(2)]

    assert [get_bundle_status(client, pairing) for pairing in pairings] == [200, 200]


def test_pair_after_end_time_returns_410(client, session):
    code = factories.create_device_code(session, factories.create_ended_event(session)).code

    assert get_error(pair_device(client, code)) == (410, "event_ended")


@pytest.mark.parametrize(("status", "status_code"), [("draft", 200), ("ended", 410)])
def test_pair_depends_on_event_status(client, session, status, status_code):
    event = factories.create_event(session, status=status)
    code = factories.create_device_code(session, event).code

    assert pair_device(client, code).status_code == status_code


def test_pair_with_expected_event_works_after_its_end(client, session):
    event = factories.create_ended_event(session)
    code = factories.create_device_code(session, event).code

    assert pair_device(client, code, expectedEventId=event.id).status_code == 200


def test_pair_with_other_expected_event_leaves_code_unclaimed(client, code):
    response = pair_device(client, code, expectedEventId="evt_000000000000")

    assert get_error(response) == (409, "event_mismatch")
    assert pair_device(client, code, installationId="phone-2").status_code == 200


def test_only_one_of_racing_phones_pairs(client, code):
    with ThreadPoolExecutor(6) as pool:
        responses = pool.map(lambda name: pair_device(client, code, installationId=name), "abcdef")

    assert sorted(response.status_code for response in responses) == [200] + [409] * 5


def test_created_codes_are_distinct_and_well_formed(organizer_client, event):
    response = organizer_client.post(
        f"/organizer/events/{event.id}/devices", json={"deviceCount": 3}
    )

    codes = {device["code"] for device in response.json()["devices"]}
    assert len(codes) == 3
    assert all(re.fullmatch("[A-Z2-9]{8}", code) for code in codes)


def test_create_devices_refuses_unknown_gate(organizer_client, event):
    response = organizer_client.post(
        f"/organizer/events/{event.id}/devices", json={"deviceCount": 1, "gateId": "gat_unknown"}
    )

    assert get_error(response) == (404, "gate_not_found")


def test_code_is_not_stored(session, code):
    assert code not in session.exec(select(Device)).one().model_dump_json()


def test_unpair_revokes_token_and_frees_code(client, code):
    pairing = pair_device(client, code).json()

    response = client.post(
        f"/devices/{pairing['device']['id']}/unpair",
        headers={"Authorization": f"Bearer {pairing['token']}"},
    )

    assert (response.status_code, get_bundle_status(client, pairing)) == (204, 401)
    assert pair_device(client, code, installationId="phone-2").status_code == 200


def test_reset_keeps_old_token_revoked_after_another_phone_pairs(organizer_client, code):
    old_pairing = pair_device(organizer_client, code).json()

    organizer_client.post(f"/organizer/devices/{old_pairing['device']['id']}/reset")
    new_pairing = pair_device(organizer_client, code, installationId="phone-2").json()

    assert get_bundle_status(organizer_client, old_pairing) == 401
    assert get_bundle_status(organizer_client, new_pairing) == 200


def test_revoke_disables_code(organizer_client, code):
    pairing = pair_device(organizer_client, code).json()

    organizer_client.post(f"/organizer/devices/{pairing['device']['id']}/revoke")

    assert get_error(pair_device(organizer_client, code)) == (404, "code_not_found")


def test_reset_does_not_enable_revoked_code(organizer_client, device):
    organizer_client.post(f"/organizer/devices/{device.id}/revoke")

    response = organizer_client.post(f"/organizer/devices/{device.id}/reset")

    assert get_error(response) == (409, "device_revoked")
