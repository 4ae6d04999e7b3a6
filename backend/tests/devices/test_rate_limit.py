from contextlib import suppress
from unittest.mock import Mock

import pytest

from gateline.core.errors import NotFoundError, RateLimitError
from gateline.devices.rate_limit import PairingRateLimiter
from tests import factories


@pytest.fixture
def get_time():
    return Mock(return_value=0)


@pytest.fixture
def rate_limiter(get_time):
    return PairingRateLimiter(get_time)


def record_failures(rate_limiter, failure_count):
    for _ in range(failure_count):
        with suppress(NotFoundError), rate_limiter.track_attempt("venue"):
            raise NotFoundError("code_not_found", "Code not found")


def is_allowed(rate_limiter, address="venue"):
    with suppress(RateLimitError), rate_limiter.track_attempt(address):
        return True
    return False


def test_successful_pairings_do_not_count(rate_limiter):
    record_failures(rate_limiter, 29)

    assert all(is_allowed(rate_limiter) for _ in range(100))


def test_limit_applies_per_address(rate_limiter):
    record_failures(rate_limiter, 30)

    assert not is_allowed(rate_limiter)
    assert is_allowed(rate_limiter, "other venue")


@pytest.mark.parametrize(("elapsed_seconds", "expected"), [(59, False), (60, True)])
def test_failures_expire_after_one_minute(rate_limiter, get_time, elapsed_seconds, expected):
    record_failures(rate_limiter, 30)

    get_time.return_value = elapsed_seconds

    assert is_allowed(rate_limiter) == expected


def test_pair_refuses_correct_code_after_30_failures(client, session, event):
    code = factories.create_device_code(session, event).code
    for _ in range(30):
        client.post("/pair", json={"code": "AAAA2222", "label": "North 1"})

    response = client.post("/pair", json={"code": code, "label": "North 1"})

    assert (response.status_code, response.json()["error"]["code"]) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 60
