"""Authentication of device routes."""

from collections.abc import Callable
from typing import Annotated, Concatenate

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlmodel import Session

from gateline.core.database import Params, ResultT, run_in_transaction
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


async def run_as_device(
    claims: TokenClaims,
    function: Callable[Concatenate[Session, Device, Params], ResultT],
    *args: Params.args,
    **kwargs: Params.kwargs,
) -> ResultT:
    """Check that the token is not revoked, then call `function` with the token's device.

    Both run in one transaction and one worker thread. Synchronous dependencies would switch
    threads five times for each request.
    """
    return await run_in_transaction(
        lambda session: function(session, authenticate_device(session, claims), *args, **kwargs)
    )
