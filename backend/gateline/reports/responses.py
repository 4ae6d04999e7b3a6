"""The HTTP responses that are not JSON."""

import secrets
from collections.abc import Iterator
from pathlib import Path
from tempfile import TemporaryFile

from fastapi.responses import FileResponse, HTMLResponse, StreamingResponse
from sqlmodel import Session

from gateline.core.errors import NotFoundError
from gateline.events.models import Event
from gateline.reports.exports import Export, write_export
from gateline.reports.monitor import render_monitor

CHUNK_BYTES = 256 * 1024
ASSET_DIRECTORY = Path(__file__).parent / "static"
ASSET_MEDIA_TYPES = {
    "inter-latin.woff2": "font/woff2",
    "inter-latin-ext.woff2": "font/woff2",
    "mark.svg": "image/svg+xml",
    "theme.css": "text/css",
    "layout.css": "text/css",
    "cards.css": "text/css",
}
CONTENT_SECURITY_POLICY = (
    "default-src 'none'; script-src 'nonce-{nonce}'; style-src 'self'; font-src 'self'; "
    "img-src 'self'; connect-src 'self'; base-uri 'none'; form-action 'none'; "
    "frame-ancestors 'none'"
)


def create_export_response(session: Session, event: Event, export: Export) -> StreamingResponse:
    """Stream `export` through a temporary file.

    A slow client then holds no database connection, and a failure cannot truncate the download.
    """
    file = TemporaryFile()  # noqa: SIM115 - read_chunks closes it
    write_export(session, event, export, file)
    file.seek(0)

    def read_chunks() -> Iterator[bytes]:
        with file:
            while chunk := file.read(CHUNK_BYTES):
                yield chunk

    disposition = f'attachment; filename="{event.id}-{export.name.lower()}.csv"'
    return StreamingResponse(
        read_chunks(), media_type="text/csv", headers={"Content-Disposition": disposition}
    )


def create_monitor_response(session: Session, event: Event) -> HTMLResponse:
    nonce = secrets.token_urlsafe()
    headers = {
        "Content-Security-Policy": CONTENT_SECURITY_POLICY.format(nonce=nonce),
        "Referrer-Policy": "no-referrer",
    }
    return HTMLResponse(render_monitor(session, event, nonce), headers=headers)


def create_asset_response(name: str) -> FileResponse:
    if name not in ASSET_MEDIA_TYPES:
        raise NotFoundError("not_found", f"The monitor has no asset named {name!r}.")
    return FileResponse(ASSET_DIRECTORY / name, media_type=ASSET_MEDIA_TYPES[name])
