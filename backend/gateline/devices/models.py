from datetime import datetime, timedelta
from enum import StrEnum

from sqlalchemy import CheckConstraint
from sqlmodel import Field, SQLModel

from gateline.core.clock import get_current_time
from gateline.core.limits import MAX_LABEL_LENGTH
from gateline.core.models import current_time_field, id_field, length_check

OFFLINE_THRESHOLD = timedelta(minutes=3)


class DeviceState(StrEnum):
    UNPAIRED = "unpaired"
    PAIRED = "paired"
    REVOKED = "revoked"


class Device(SQLModel, table=True):
    """A device code, and the phone that is paired with it, if any."""

    __table_args__ = (
        CheckConstraint("battery_pct BETWEEN 0 AND 100", name="battery_pct"),
        CheckConstraint("pending_count >= 0", name="pending_count"),
        CheckConstraint("paired_at IS NULL OR label IS NOT NULL", name="paired_label"),
        length_check("label", MAX_LABEL_LENGTH),
    )

    id: str = id_field("dev")
    event_id: str = Field(foreign_key="event.id", index=True)
    gate_id: str | None = Field(default=None, foreign_key="gate.id", ondelete="SET NULL")
    code_hash: str = Field(unique=True, repr=False)
    # The label outlives an unpairing, because the device's scans are reported under it.
    label: str | None = None
    installation_id: str | None = Field(default=None, repr=False)
    # A token is valid only while it carries this number.
    token_version: int = Field(default=0, sa_column_kwargs={"server_default": "0"})
    paired_at: datetime | None = None
    revoked_at: datetime | None = None
    last_heartbeat_at: datetime | None = None
    app_version: str | None = None
    battery_pct: int | None = None
    pending_count: int = Field(default=0, sa_column_kwargs={"server_default": "0"})
    offline_notified_at: datetime | None = None
    created_at: datetime = current_time_field()

    @property
    def state(self) -> DeviceState:
        if self.revoked_at is not None:
            return DeviceState.REVOKED
        return DeviceState.UNPAIRED if self.paired_at is None else DeviceState.PAIRED

    @property
    def online(self) -> bool:
        return self.is_online_at(get_current_time())

    def is_online_at(self, now: datetime) -> bool:
        return (
            self.state == DeviceState.PAIRED
            and self.last_heartbeat_at is not None
            and now - self.last_heartbeat_at <= OFFLINE_THRESHOLD
        )
