"""The ASGI entry point: `uvicorn gateline.main:app`."""

from gateline.application import create_app
from gateline.core.settings import ConfigurationError, get_settings

try:
    app = create_app(get_settings().cors_origins)
except ConfigurationError as error:
    raise SystemExit(str(error)) from None
