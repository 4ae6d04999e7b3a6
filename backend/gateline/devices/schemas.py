from typing import Annotated

from pydantic import Field, StringConstraints

from gateline.core.limits import (
    MAX_APP_VERSION_LENGTH,
    MAX_DEVICES_PER_REQUEST,
    MAX_LABEL_LENGTH,
    MAX_PAIRING_CODE_INPUT_LENGTH,
)
from gateline.core.schemas import (
    CamelModel,
    Identifier,
    OrganizerRequest,
    StorableText,
    Timestamp,
    TimestampInput,
)
from gateline.devices.models import DeviceState
from gateline.events.schemas import EventResponse

MAX_DATABASE_INTEGER = 2**31 - 1

PairingCodeInput = Annotated[
    str, StringConstraints(max_length=MAX_PAIRING_CODE_INPUT_LENGTH), StorableText
]
Label = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_LABEL_LENGTH),
    StorableText,
]


class PairRequest(CamelModel):
    code: PairingCodeInput = Field(repr=False)
    label: Label
    installation_id: Identifier | None = Field(default=None, repr=False)
    expected_event_id: Identifier | None = None


class DeviceResponse(CamelModel):
    id: str
    label: str
    event_id: str
    gate_id: str | None
    paired_at: Timestamp


class PairResponse(CamelModel):
    token: str = Field(repr=False)
    device: DeviceResponse
    event: EventResponse
    server_time: Timestamp


class HeartbeatRequest(CamelModel):
    last_heartbeat_at: TimestampInput = Field(
        description="The device's clock. The server stores its own time of receipt instead."
    )
    battery_pct: Annotated[int, Field(ge=0, le=100)] | None
    pending_count: Annotated[int, Field(ge=0, le=MAX_DATABASE_INTEGER)]
    app_version: Annotated[str, StringConstraints(max_length=MAX_APP_VERSION_LENGTH), StorableText]
    gate_id: Identifier | None = None


class HeartbeatResponse(CamelModel):
    server_time: Timestamp


class DevicesCreate(OrganizerRequest):
    device_count: Annotated[int, Field(ge=1, le=MAX_DEVICES_PER_REQUEST)]
    gate_id: Identifier | None = None


class DeviceCode(CamelModel):
    id: str
    code: str = Field(repr=False)


class DeviceCodeList(CamelModel):
    devices: list[DeviceCode]


class OrganizerDeviceResponse(CamelModel):
    id: str
    event_id: str
    gate_id: str | None
    label: str | None
    state: DeviceState
    online: bool
    paired_at: Timestamp | None
    last_heartbeat_at: Timestamp | None
    app_version: str | None
    battery_pct: int | None
    pending_count: int


class DeviceList(CamelModel):
    devices: list[OrganizerDeviceResponse]
