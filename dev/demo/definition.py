"""Reads event.json, which also defines the in-memory server's demo event."""

from pathlib import Path

from gateline.core.schemas import CamelModel


class TicketTypeDefinition(CamelModel):
    name: str
    colour: str
    ticket_count: int


class GateDefinition(CamelModel):
    name: str
    ticket_type_names: list[str]
    has_arrivals: bool


class EventDefinition(CamelModel):
    name: str
    pin: str
    elapsed_hours: int
    remaining_hours: int
    void_ticket_ratio: float
    arrived_ticket_ratio: float
    ticket_types: list[TicketTypeDefinition]
    gates: list[GateDefinition]
    gate_names_by_device_code: dict[str, str | None]


DEMO = EventDefinition.model_validate_json(Path(__file__).with_name("event.json").read_bytes())
