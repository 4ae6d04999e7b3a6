import math
import threading
import time
from collections import deque
from collections.abc import Callable, Iterator
from contextlib import contextmanager

from gateline.core.errors import RateLimitError, ServiceError
from gateline.core.limits import MAX_PAIRING_FAILURES_PER_MINUTE

WINDOW_SECONDS = 60


class PairingRateLimiter:
    """Limits failed pairings per client address. A venue's phones share one address, so
    successful pairings do not count."""

    def __init__(self, get_time: Callable[[], float] = time.monotonic) -> None:
        self._get_time = get_time
        self._failures: deque[tuple[float, str]] = deque()
        self._lock = threading.Lock()

    @contextmanager
    def track_attempt(self, address: str) -> Iterator[None]:
        """Refuse `address` if it is past the limit; otherwise count a ServiceError as a failure."""
        self._check_limit(address)
        try:
            yield
        except ServiceError:
            with self._lock:
                self._failures.append((self._get_time() + WINDOW_SECONDS, address))
            raise

    def _check_limit(self, address: str) -> None:
        with self._lock:
            now = self._get_time()
            while self._failures and self._failures[0][0] <= now:
                self._failures.popleft()
            expiry_times = [expiry for expiry, source in self._failures if source == address]
        if len(expiry_times) >= MAX_PAIRING_FAILURES_PER_MINUTE:
            message = "Too many failed pairing attempts from this address."
            raise RateLimitError("rate_limited", message, math.ceil(expiry_times[0] - now))
