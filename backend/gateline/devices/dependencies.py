"""Authentication of device routes."""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from gateline.core.database import SessionDep
from gateline.core.errors import ForbiddenError, UnauthorizedError
from gateline.devices.credentials import TokenClaims, decode_token
from gateline.devices.models import Device
from gateline.devices.service import authenticate_device

device_bearer = HTTPBearer(scheme_name="DeviceToken", auto_error=False)


async def provide_claims(
    request: Request,
    bearer: Annotated[HTTPAuthorizationCredentials | None, Depends(device_bearer)],
) -> TokenClaims:
    """Decode the token, and require that an event_id or device_id in the path is its own."""
    if bearer is None:
        raise UnauthorizedError("A device token is required.")
    claims = decode_token(bearer.credentials)
    if request.path_params.get("event_id", claims.event_id) != claims.event_id:
        raise ForbiddenError("The device token belongs to another event.")
    if request.path_params.get("device_id", claims.device_id) != claims.device_id:
        raise ForbiddenError("The device token belongs to another device.")
    return claims


ClaimsDep = Annotated[TokenClaims, Depends(provide_claims)]


def provide_device(claims: ClaimsDep, session: SessionDep) -> Device:
    return authenticate_device(session, claims)


DeviceDep = Annotated[Device, Depends(provide_device)]
