from typing import Annotated

from fastapi import Depends

from gateline.core.database import SessionDep
from gateline.events.models import Event
from gateline.events.service import get_event


def provide_event(session: SessionDep, event_id: str) -> Event:
    return get_event(session, event_id)


EventDep = Annotated[Event, Depends(provide_event)]
