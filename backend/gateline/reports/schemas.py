from datetime import timedelta

from pydantic import Field

from gateline.core.schemas import CamelModel, Timestamp
from gateline.devices.models import DeviceState

ARRIVAL_INTERVAL = timedelta(minutes=5)


class ScanCounts(CamelModel):
    admission_count: int = Field(description="Scans that let someone in, bypasses included.")
    conflict_count: int = Field(description="VALID scans of a ticket that was already admitted.")
    bypass_count: int
    refusal_count: int


class GateTotals(ScanCounts):
    id: str | None = Field(description="Null for the row that sums the scans of deleted gates.")
    name: str


class TicketTypeTotals(CamelModel):
    id: str
    name: str
    colour: str
    ticket_count: int
    used_ticket_count: int
    admitted_void_ticket_count: int


class ArrivalCount(CamelModel):
    starts_at: Timestamp
    admission_count: int


class DeviceStatus(CamelModel):
    id: str
    label: str | None = Field(description="Null until the device's code is first used.")
    state: DeviceState
    online: bool
    gate_id: str | None
    gate_name: str | None
    battery_pct: int | None
    app_version: str | None
    last_heartbeat_at: Timestamp | None
    admission_count: int
    pending_count: int = Field(description="The last reported backlog, less what has arrived.")
    may_have_unreported_scans: bool


class EventSummary(ScanCounts):
    event_id: str
    event_name: str
    starts_at: Timestamp
    ends_at: Timestamp
    time_zone: str
    generated_at: Timestamp
    is_provisional: bool = Field(description="True while any device may have unreported scans.")
    ticket_count: int = Field(description="Tickets that are not void.")
    used_ticket_count: int = Field(description="Tickets that are not void and were admitted.")
    admitted_void_ticket_count: int
    gates: list[GateTotals]
    ticket_types: list[TicketTypeTotals]
    arrivals: list[ArrivalCount] = Field(description="5-minute intervals that have admissions.")
    devices: list[DeviceStatus]

    @property
    def labelled_devices(self) -> list[DeviceStatus]:
        return [device for device in self.devices if device.label is not None]


class MonitorKey(CamelModel):
    key: str = Field(description="The HTTP Basic password of the monitor. It is shown only once.")
    url: str


class MailReceipt(CamelModel):
    recipient: str
