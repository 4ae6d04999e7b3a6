"""Pairing codes and device tokens."""

import re
from typing import NamedTuple

import jwt
from passlib.hash import pbkdf2_sha256

from gateline.core.errors import UnauthorizedError
from gateline.core.identifiers import generate_code
from gateline.core.security import derive_key
from gateline.devices.models import Device

PAIRING_CODE_LENGTH = 8
# Fixed, because stored hashes are found by equality and passlib's default may change.
PAIRING_CODE_HASH_ROUNDS = 29_000
PAIRING_CODE_SEPARATORS = re.compile(r"[\s-]")
TOKEN_ALGORITHM = "HS256"


class TokenClaims(NamedTuple):
    device_id: str
    event_id: str
    token_version: int


def generate_pairing_code() -> str:
    return generate_code(PAIRING_CODE_LENGTH)


def hash_pairing_code(code: str) -> str:
    """Hash `code` with a salt derived from SECRET_KEY, so that the hash can be indexed."""
    hasher = pbkdf2_sha256.using(  # type: ignore[no-untyped-call]  # untyped in types-passlib
        salt=derive_key("pairing-code"), rounds=PAIRING_CODE_HASH_ROUNDS
    )
    code_hash: str = hasher.hash(PAIRING_CODE_SEPARATORS.sub("", code).upper())
    # The salt is dropped: stored beside the checksum, it would let a reader of the table
    # search for the codes without SECRET_KEY.
    _, _, checksum = code_hash.rpartition("$")
    return checksum


def encode_token(device: Device) -> str:
    payload = {"sub": device.id, "event": device.event_id, "version": device.token_version}
    return jwt.encode(payload, _load_token_key(), TOKEN_ALGORITHM)


def decode_token(token: str) -> TokenClaims:
    try:
        payload = jwt.decode(token, _load_token_key(), [TOKEN_ALGORITHM])
    except jwt.InvalidTokenError:
        raise UnauthorizedError("The device token is invalid.") from None
    return TokenClaims(payload["sub"], payload["event"], payload["version"])


def _load_token_key() -> jwt.Key:
    return jwt.Key.from_secret(derive_key("device-token"), TOKEN_ALGORITHM)
