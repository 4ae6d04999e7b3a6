import hmac
import secrets
from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from gateline.core.errors import UnauthorizedError
from gateline.core.settings import get_settings

organizer_bearer = HTTPBearer(scheme_name="OrganizerKey", auto_error=False)


def derive_key(purpose: str) -> bytes:
    """Derive a key from SECRET_KEY that is independent of the key for any other `purpose`."""
    secret_key = get_settings().secret_key.get_secret_value()
    return hmac.digest(secret_key.encode(), purpose.encode(), "sha256")


async def verify_organizer_key(
    bearer: Annotated[HTTPAuthorizationCredentials | None, Depends(organizer_bearer)],
) -> None:
    expected_key = get_settings().organizer_api_key.get_secret_value()
    if not bearer or not secrets.compare_digest(bearer.credentials.encode(), expected_key.encode()):
        raise UnauthorizedError("The bearer token must be the server's ORGANIZER_API_KEY.")


OrganizerAuth = Depends(verify_organizer_key)
