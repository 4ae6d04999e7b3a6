from datetime import UTC, datetime, timedelta

import pytest

from gateline.reports.arrivals import build_arrival_chart
from gateline.reports.schemas import ArrivalCount, EventSummary

EVENT_START = datetime(2030, 6, 1, 12, tzinfo=UTC)


def build_chart(counts_by_minute, time_zone="UTC"):
    summary = EventSummary.model_construct(
        starts_at=EVENT_START,
        ends_at=EVENT_START + timedelta(hours=10),
        time_zone=time_zone,
        arrivals=[
            ArrivalCount(starts_at=EVENT_START + timedelta(minutes=minute), admission_count=count)
            for minute, count in counts_by_minute.items()
        ],
    )
    return build_arrival_chart(summary, target_bar_count=6)


def get_counts(chart):
    return [bar.admission_count for bar in chart.bars]


def test_chart_fills_intervals_without_arrivals():
    assert get_counts(build_chart({0: 4, 15: 2})) == [4, 0, 0, 2]


def test_chart_merges_intervals_of_long_period():
    chart = build_chart({0: 4, 55: 2, 180: 1})

    assert (chart.interval, get_counts(chart)) == (timedelta(hours=1), [6, 0, 0, 1])


def test_chart_aligns_bars_to_local_hours():
    chart = build_chart({0: 1, 180: 1}, time_zone="Asia/Kolkata")

    assert chart.bars[0].starts_at == EVENT_START - timedelta(minutes=30)


def test_chart_omits_arrivals_far_outside_event():
    assert get_counts(build_chart({-1_000_000: 1, 0: 4, 1_000_000: 1})) == [4]


@pytest.mark.parametrize(("peak_count", "expected"), [(1, 2), (9, 10), (200, 200), (613, 800)])
def test_axis_maximum_is_round_number_covering_peak(peak_count, expected):
    assert build_chart({0: peak_count}).axis_maximum == expected


def test_chart_labels_round_times():
    assert list(build_chart({20: 1, 40: 1}).label_indexes) == [2]
