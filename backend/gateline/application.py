"""Assembles the API. It reads no settings, so the OpenAPI document can be built without them."""

import asyncio
import logging
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware import Middleware
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware
from pydantic.alias_generators import to_camel

from gateline.core import router as health
from gateline.core.error_handlers import add_error_handlers
from gateline.core.middleware import RequestLimitMiddleware, ResponseMiddleware
from gateline.core.schemas import ErrorResponse
from gateline.devices import router as devices
from gateline.devices.rate_limit import PairingRateLimiter
from gateline.events import router as events
from gateline.imports import router as imports
from gateline.reports import router as reports
from gateline.scans import router as scans
from gateline.tickets import router as tickets
from gateline.tickets.broadcaster import ChangeBroadcaster

ROUTERS = (
    scans.router,
    tickets.device_router,
    devices.device_router,
    health.router,
    events.router,
    devices.organizer_router,
    tickets.organizer_router,
    imports.router,
    reports.organizer_router,
    reports.monitor_router,
)

GZIP_LEVEL = 1
# Above the size of a ticket page, which compresses faster than a thread switch.
GZIP_THREAD_MIN_BYTES = 512 * 1024


def create_app(cors_origins: Sequence[str] = ()) -> FastAPI:
    app = FastAPI(
        title="Gateline",
        version=version("gateline"),
        lifespan=run_lifespan,
        # The interactive pages load their scripts from another host.
        docs_url=None,
        redoc_url=None,
        redirect_slashes=False,
        generate_unique_id_function=lambda route: to_camel(route.name),
        responses={
            "4XX": {"model": ErrorResponse, "description": "The request was refused."},
            "5XX": {"model": ErrorResponse, "description": "The request can be retried."},
        },
        middleware=[
            Middleware(
                CORSMiddleware, allow_origins=cors_origins, allow_methods=["*"], allow_headers=["*"]
            ),
            Middleware(ResponseMiddleware),
            Middleware(RequestLimitMiddleware),
            Middleware(
                GZipMiddleware, compresslevel=GZIP_LEVEL, thread_minimum_size=GZIP_THREAD_MIN_BYTES
            ),
        ],
    )
    app.state.broadcaster = ChangeBroadcaster()
    app.state.pairing_rate_limiter = PairingRateLimiter()
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    # At DEBUG, sse-starlette logs each message, with its ticket codes and holder names.
    logging.getLogger("sse_starlette").setLevel(logging.INFO)
    async with asyncio.TaskGroup() as tasks:
        listener = tasks.create_task(app.state.broadcaster.listen_continuously())
        yield
        listener.cancel()
