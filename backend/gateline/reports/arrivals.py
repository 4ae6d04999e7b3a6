"""Groups a summary's arrivals into the bars of a chart."""

from collections import Counter
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from math import ceil
from zoneinfo import ZoneInfo

from gateline.reports.schemas import ArrivalCount, EventSummary

# Multiples of ARRIVAL_INTERVAL that divide a day.
BAR_INTERVALS = [timedelta(minutes=minutes) for minutes in (5, 10, 15, 30, 60, 120, 240, 720, 1440)]
# A test scan days earlier, or a device with a wrong clock, must not flatten the whole chart.
EVENT_MARGIN = timedelta(hours=12)
MINIMUM_SLOT_COUNT = 24
BARS_PER_LABEL = 6


@dataclass(frozen=True)
class ArrivalChart:
    interval: timedelta
    bars: list[ArrivalCount]
    time_zone: ZoneInfo

    @property
    def peak(self) -> ArrivalCount:
        return max(self.bars, key=lambda bar: bar.admission_count)

    @property
    def slot_count(self) -> int:
        return max(len(self.bars), MINIMUM_SLOT_COUNT)

    @property
    def label_indexes(self) -> range:
        """The bars to label: those that start at a round local time, or else the first."""
        elapsed = _get_time_since_midnight(self.bars[0].starts_at, self.time_zone)
        first_index = -(elapsed // self.interval) % BARS_PER_LABEL
        return range(first_index, len(self.bars), BARS_PER_LABEL) or range(1)

    @property
    def axis_maximum(self) -> int:
        """The smallest round, even number that is not below the peak."""
        peak_count = self.peak.admission_count
        step: int = 2 * 10 ** (len(str(peak_count)) - 1)
        return ceil(peak_count / step) * step


def build_arrival_chart(summary: EventSummary, target_bar_count: int) -> ArrivalChart | None:
    """Return consecutive bars aligned to the event's local time, or None without arrivals."""
    arrivals = [
        arrival
        for arrival in summary.arrivals
        if summary.starts_at - EVENT_MARGIN <= arrival.starts_at <= summary.ends_at + EVENT_MARGIN
    ]
    if not arrivals:
        return None

    # Arithmetic on a zoned datetime would follow the wall clock across a DST change.
    first_start = arrivals[0].starts_at.astimezone(UTC)
    last_start = arrivals[-1].starts_at
    interval = next(
        (step for step in BAR_INTERVALS if (last_start - first_start) / step < target_bar_count),
        BAR_INTERVALS[-1],
    )
    time_zone = ZoneInfo(summary.time_zone)
    origin = first_start - _get_time_since_midnight(first_start, time_zone) % interval
    counts_by_index: Counter[int] = Counter()
    for arrival in arrivals:
        counts_by_index[(arrival.starts_at - origin) // interval] += arrival.admission_count
    bars = [
        ArrivalCount(starts_at=origin + index * interval, admission_count=counts_by_index[index])
        for index in range(max(counts_by_index) + 1)
    ]
    return ArrivalChart(interval, bars, time_zone)


def _get_time_since_midnight(instant: datetime, time_zone: ZoneInfo) -> timedelta:
    local_time = instant.astimezone(time_zone)
    return timedelta(hours=local_time.hour, minutes=local_time.minute)
