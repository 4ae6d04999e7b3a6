"""The per-event key that opens the monitor."""

import hashlib
import secrets

from sqlmodel import Session

from gateline.events.models import Event

MONITOR_KEY_BYTES = 18


def issue_monitor_key(session: Session, event: Event) -> str:
    """Replace the event's key. Only its hash is stored, so the key appears only here."""
    key = secrets.token_urlsafe(MONITOR_KEY_BYTES)
    event.monitor_key_hash = _hash_monitor_key(key)
    session.flush()
    return key


def is_monitor_key_valid(event: Event, key: str) -> bool:
    return secrets.compare_digest(event.monitor_key_hash or "", _hash_monitor_key(key))


def get_monitor_url(base_url: str, event: Event) -> str:
    return f"{base_url.rstrip('/')}/organizer/events/{event.id}/monitor"


def _hash_monitor_key(key: str) -> str:
    # The key has 144 random bits, so a slow or salted hash would add nothing.
    return hashlib.sha256(key.encode()).hexdigest()
