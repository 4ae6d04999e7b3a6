from typing import Literal

from fastapi import APIRouter
from sqlmodel import literal, select

from gateline.core.database import SessionDep
from gateline.core.schemas import CamelModel

router = APIRouter(tags=["health"])


class HealthResponse(CamelModel):
    status: Literal["ok"]


@router.get("/health")
def get_health(session: SessionDep) -> HealthResponse:
    """Answer 200 if the database is reachable, and 503 otherwise."""
    session.exec(select(literal(1)))
    return HealthResponse(status="ok")
