"""Pure ASGI middleware, which adds no task or buffer to a streamed response."""

import re
from http import HTTPStatus

from sse_starlette.sse import SendTimeoutError
from starlette.datastructures import MutableHeaders
from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from gateline.core.error_handlers import handle_error
from gateline.core.limits import MAX_BODY_BYTES, MAX_UPLOAD_BYTES
from gateline.core.logs import log_error, logger
from gateline.core.security import organizer_bearer, verify_organizer_key

UPLOAD_PATH = re.compile(r"/organizer/events/[^/]+/imports$")


class ResponseMiddleware:
    """Forbids caching, and answers an unhandled exception in the API's error shape."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        has_started = False

        async def send_with_headers(message: Message) -> None:
            nonlocal has_started
            if message["type"] == "http.response.start":
                has_started = True
                headers = MutableHeaders(scope=message)
                headers["Cache-Control"] = "no-store"
                headers["X-Content-Type-Options"] = "nosniff"
            await send(message)

        try:
            await self.app(scope, receive, send_with_headers)
        except SendTimeoutError:
            logger.warning("Dropped a stream client that stopped reading")
        except Exception as error:  # noqa: BLE001 - uvicorn would log the message, with row values
            if has_started:
                log_error(f"The response to {scope['path']!r} was interrupted", error)
            else:
                response = await handle_error(Request(scope), error)
                await response(scope, receive, send_with_headers)


class RequestLimitMiddleware:
    """Refuses an oversized body before it is buffered, and a path that contains NUL.

    Starlette's own body limit answers in plain text instead of the API's error shape.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        if "\x00" in scope["path"]:
            raise HTTPException(HTTPStatus.NOT_FOUND)

        request = Request(scope)
        max_bytes = await _get_body_limit(request)
        _check_body_size(int(request.headers.get("Content-Length", 0)), max_bytes)
        received_bytes = 0

        async def receive_with_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            _check_body_size(received_bytes, max_bytes)
            return message

        await self.app(scope, receive_with_limit, send)


async def _get_body_limit(request: Request) -> int:
    if request.method != "POST" or not UPLOAD_PATH.search(request.scope["path"]):
        return MAX_BODY_BYTES
    # FastAPI writes a multipart body to disk before it runs the route's authentication.
    await verify_organizer_key(await organizer_bearer(request))
    # MAX_BODY_BYTES is the allowance for the multipart framing and the other form fields.
    return MAX_UPLOAD_BYTES + MAX_BODY_BYTES


def _check_body_size(byte_count: int, max_bytes: int) -> None:
    if byte_count > max_bytes:
        message = f"The request body exceeds the limit of {max_bytes:,} bytes."
        raise HTTPException(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, message)
