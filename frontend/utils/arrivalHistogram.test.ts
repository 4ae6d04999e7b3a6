import sumBy from 'lodash/sumBy';

import { HOUR_MS, MINUTE_MS } from '../constants/timing';
import { buildArrivalHistogram } from './arrivalHistogram';
import { formatTimestamp } from './timestamps';

const START_MS = new Date(2027, 5, 5, 18).getTime();
const YEAR_MS = 365 * 24 * HOUR_MS;

/** One arrival at each offset from the start of an event that ends now, after `durationMs`. */
function buildHistogram(offsetsMs: number[], durationMs = 6 * HOUR_MS) {
  const endMs = START_MS + durationMs;
  return buildArrivalHistogram(
    offsetsMs.map((offsetMs) => ({
      minute: formatTimestamp(START_MS + offsetMs),
      arrivalCount: 1,
    })),
    { startsAt: formatTimestamp(START_MS), endsAt: formatTimestamp(endMs) },
    endMs,
  );
}

describe('buildArrivalHistogram', () => {
  it('starts at a round time and keeps the empty buckets', () => {
    const { buckets, bucketDurationMs } = buildHistogram([3, 4, 12, 120].map((n) => n * MINUTE_MS));

    expect(bucketDurationMs).toBe(5 * MINUTE_MS);
    expect(buckets.slice(0, 3)).toEqual([
      { startMs: START_MS, arrivalCount: 2 },
      { startMs: START_MS + 5 * MINUTE_MS, arrivalCount: 0 },
      { startMs: START_MS + 10 * MINUTE_MS, arrivalCount: 1 },
    ]);
  });

  it('leaves out and counts arrivals dated long before the event or in the future', () => {
    const histogram = buildHistogram([-50 * YEAR_MS, 0, HOUR_MS, 7 * HOUR_MS, 50 * YEAR_MS]);

    expect(histogram).toEqual({ ...buildHistogram([0, HOUR_MS]), outlierCount: 3 });
  });

  it.each([0, 34 * MINUTE_MS, 5 * HOUR_MS, 72 * HOUR_MS, YEAR_MS])(
    'fits arrivals %d ms apart into 12 to 36 buckets',
    (spanMs) => {
      const { buckets } = buildHistogram([0, spanMs], spanMs);

      expect(sumBy(buckets, 'arrivalCount')).toBe(2);
      expect(buckets.length).toBeGreaterThanOrEqual(12);
      expect(buckets.length).toBeLessThanOrEqual(36);
    },
  );
});
