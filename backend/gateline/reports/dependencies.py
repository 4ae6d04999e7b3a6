from http import HTTPStatus
from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPBasic, HTTPBasicCredentials

from gateline.core.database import SessionDep
from gateline.core.errors import ServiceError
from gateline.events.models import Event
from gateline.reports.monitor_access import is_monitor_key_valid

REALM = "Gateline monitor"

monitor_basic = HTTPBasic(scheme_name="MonitorKey", realm=REALM, auto_error=False)


def provide_monitored_event(
    session: SessionDep,
    event_id: str,
    credentials: Annotated[HTTPBasicCredentials | None, Depends(monitor_basic)],
) -> Event:
    """Answer an unknown event like a wrong key, so that the page does not reveal event ids."""
    event = session.get(Event, event_id)
    if event and credentials and is_monitor_key_valid(event, credentials.password):
        return event
    raise ServiceError(
        HTTPStatus.UNAUTHORIZED,
        "unauthorized",
        "Enter any user name, and the event's monitor key as the password.",
        headers={"WWW-Authenticate": f'Basic realm="{REALM}"'},
    )


MonitoredEventDep = Annotated[Event, Depends(provide_monitored_event)]
