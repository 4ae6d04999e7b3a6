import { startOfDay } from 'date-fns/startOfDay';
import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';

import {
  CLOCK_WARNING_THRESHOLD_MS,
  HOUR_MS,
  MINUTE_MS,
  SCANNING_GRACE_PERIOD_MS,
} from '../constants/timing';
import type { Event } from '../types/api';
import type { Attendance } from '../types/tickets';
import { parseTimestamp } from './timestamps';

const MIN_BUCKET_COUNT = 12;
const MAX_BUCKET_COUNT = 36;
const DAY_MS = 24 * HOUR_MS;
const EARLIEST_ARRIVAL_BEFORE_START_MS = 12 * HOUR_MS;
const BUCKET_DURATIONS_MS = [
  ...[1, 2, 5, 10, 15, 30].map((minutes) => minutes * MINUTE_MS),
  ...[1, 2, 3, 6, 12].map((hours) => hours * HOUR_MS),
];

export interface ArrivalBucket {
  startMs: number;
  arrivalCount: number;
}

export interface ArrivalHistogram {
  /** Consecutive, with the empty ones. There are none when no arrival has a plausible time. */
  buckets: ArrivalBucket[];
  bucketDurationMs: number;
  /** Arrivals dated outside the event or in the future, by a rehearsal or a wrong device clock. */
  outlierCount: number;
}

function chooseBucketDuration(spanMs: number): number {
  // Aligning the first bucket to a round time can add one bucket, and the last arrival another.
  const minDurationMs = spanMs / (MAX_BUCKET_COUNT - 2);
  return (
    BUCKET_DURATIONS_MS.find((durationMs) => durationMs >= minDurationMs) ??
    Math.ceil(minDurationMs / DAY_MS) * DAY_MS
  );
}

export function buildArrivalHistogram(
  arrivalsByMinute: Attendance['arrivalsByMinute'],
  event: Pick<Event, 'startsAt' | 'endsAt'>,
  nowMs: number,
): ArrivalHistogram {
  const earliestMs = parseTimestamp(event.startsAt) - EARLIEST_ARRIVAL_BEFORE_START_MS;
  const latestMs = Math.min(
    parseTimestamp(event.endsAt) + SCANNING_GRACE_PERIOD_MS,
    nowMs + CLOCK_WARNING_THRESHOLD_MS,
  );
  const [arrivals, outliers] = partition(
    arrivalsByMinute.map(({ minute, arrivalCount }) => ({
      timeMs: parseTimestamp(minute),
      arrivalCount,
    })),
    ({ timeMs }) => timeMs >= earliestMs && timeMs <= latestMs,
  );
  const outlierCount = sumBy(outliers, 'arrivalCount');
  const firstMs = arrivals[0]?.timeMs;
  const lastMs = arrivals.at(-1)?.timeMs;
  if (firstMs === undefined || lastMs === undefined) {
    return { buckets: [], bucketDurationMs: MINUTE_MS, outlierCount };
  }

  const bucketDurationMs = chooseBucketDuration(lastMs - firstMs);
  const startMs = firstMs - ((firstMs - startOfDay(firstMs).getTime()) % bucketDurationMs);
  const getBucketIndex = (timeMs: number): number =>
    Math.floor((timeMs - startMs) / bucketDurationMs);
  // An even count puts the middle of the time axis on a round time too.
  const evenBucketCount = 2 * Math.ceil((getBucketIndex(lastMs) + 1) / 2);
  const buckets = Array.from(
    { length: Math.max(MIN_BUCKET_COUNT, evenBucketCount) },
    (_, index) => ({ startMs: startMs + index * bucketDurationMs, arrivalCount: 0 }),
  );
  for (const { timeMs, arrivalCount } of arrivals) {
    const bucket = buckets[getBucketIndex(timeMs)];
    if (bucket) bucket.arrivalCount += arrivalCount;
  }
  return { buckets, bucketDurationMs, outlierCount };
}
