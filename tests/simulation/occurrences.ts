/** A run in which one of these never happened says nothing about it, and fails. */
export const REQUIRED_OCCURRENCES = [
  'requests blocked by a partition',
  'uploads blocked while downloads worked',
  'acknowledgements lost',
  'acknowledgements delayed',
  'apps killed during a scan',
  'apps killed with unsynced scans',
  'admissions on a skewed clock',
  'repeat scans refused',
  'bypasses of known tickets',
  'bypasses of codes sold later',
  'tickets sold',
  'tickets renamed',
  'tickets voided',
  'conflicts flagged',
] as const;

/** These are required only of a run that interrupts the API and the database. */
export const OUTAGE_OCCURRENCES = [
  'requests that found the API down',
  'requests that found the database down',
] as const;

export type Occurrence = (typeof REQUIRED_OCCURRENCES | typeof OUTAGE_OCCURRENCES)[number];
export type OccurrenceCounter = ReturnType<typeof createOccurrenceCounter>;

export function createOccurrenceCounter() {
  const counts = new Map<Occurrence, number>();
  const getCount = (occurrence: Occurrence) => counts.get(occurrence) ?? 0;

  return {
    getCount,
    addCount(occurrence: Occurrence, count = 1) {
      counts.set(occurrence, getCount(occurrence) + count);
    },
  };
}
