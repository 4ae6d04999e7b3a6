import { HOUR_MS, MINUTE_MS } from '../constants/timing';
import {
  calculatePercent,
  formatAge,
  formatNames,
  formatQuantity,
  formatRecentTime,
  formatDay,
  formatTime,
  formatTimeRange,
} from './formatting';

const NOON_MS = new Date(2027, 6, 17, 12).getTime();

describe('formatQuantity', () => {
  it.each([
    [0, '0 scans'],
    [1, '1 scan'],
    [2, '2 scans'],
  ])('formats %d as "%s"', (count, expected) => {
    expect(formatQuantity(count, 'scan')).toBe(expected);
  });
});

describe('calculatePercent', () => {
  it.each([
    [999, 1000, 99],
    [1001, 1000, 100],
    [0, 0, 0],
  ])('gives %d of %d as %d', (value, total, expected) => {
    expect(calculatePercent(value, total)).toBe(expected);
  });
});

describe('formatAge', () => {
  it.each([
    [-5 * MINUTE_MS, 'just now'],
    [MINUTE_MS - 1, 'just now'],
    [49 * MINUTE_MS, '49 minutes ago'],
    [3 * HOUR_MS, '3 hours ago'],
  ])('formats an age of %d ms as "%s"', (ageMs, expected) => {
    expect(formatAge(NOON_MS - ageMs, NOON_MS)).toBe(expected);
  });
});

describe('formatRecentTime', () => {
  it('gives the time alone on the same day', () => {
    expect(formatRecentTime(NOON_MS, NOON_MS + HOUR_MS)).toBe(formatTime(NOON_MS));
  });

  it('adds the date on a later day', () => {
    expect(formatRecentTime(NOON_MS, NOON_MS + 24 * HOUR_MS)).toContain('17');
  });
});

describe('formatTimeRange', () => {
  it('omits the end date of an event that ends in the same night', () => {
    const endMs = NOON_MS + 15 * HOUR_MS;

    expect(formatTimeRange(NOON_MS, endMs)).not.toContain(formatDay(endMs));
  });

  it('names the end date of an event of several days', () => {
    const endMs = NOON_MS + 48 * HOUR_MS;

    expect(formatTimeRange(NOON_MS, endMs)).toContain(formatDay(endMs));
  });
});

describe('formatNames', () => {
  it.each([
    [[], ''],
    [['A'], 'A'],
    [['A', 'B', 'C'], 'A, B and C'],
    [['A', 'B', 'C', 'D', 'E'], 'A, B, C and 2 more'],
  ])('formats %j as "%s"', (names, expected) => {
    expect(formatNames(names, 'and')).toBe(expected);
  });
});
