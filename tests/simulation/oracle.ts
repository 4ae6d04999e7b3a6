// The expected state is derived from the history alone, with none of the app's or server's code.

import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';

import type { History, ShownScan, Snapshot, TicketState } from './types';

/** Returns one line for each violation. */
type Invariant = (history: History, snapshot: Snapshot) => string[];

function isAdmission({ result }: ShownScan) {
  return result === 'VALID' || result === 'BYPASS_ADMITTED';
}

function findEarliestAdmissions({ shownScans }: History) {
  const admissions = sortBy(shownScans.filter(isAdmission), 'scannedAt', 'id');
  return mapValues(groupBy(admissions, 'rawCode'), ([earliestAdmission]) => earliestAdmission);
}

function listDifferences<Row>(source: string, key: keyof Row, expected: Row[], actual: Row[]) {
  const expectedRows = groupBy(expected, key);
  const actualRows = groupBy(actual, key);
  return union(Object.keys(expectedRows), Object.keys(actualRows))
    .filter((value) => !isEqual(actualRows[value], expectedRows[value]))
    .map(
      (value) =>
        `${source} holds ${JSON.stringify(actualRows[value] ?? [])}, ` +
        `expected ${JSON.stringify(expectedRows[value] ?? [])}`,
    );
}

/** A device's own bypass counts as its first admission too. */
const checkSingleValidPerDevice: Invariant = ({ shownScans }) =>
  Object.values(groupBy(shownScans.filter(isAdmission), (scan) => [scan.deviceId, scan.rawCode]))
    .flatMap((admissions) => admissions.slice(1))
    .filter((scan) => scan.result === 'VALID')
    .map((scan) => `${scan.deviceId} showed VALID for ${scan.rawCode} after admitting it`);

const checkScansStoredOnce: Invariant = ({ shownScans }, { serverScans }) => {
  const storedScans = serverScans.map(({ deviceResult, conflict, ...scan }) => ({
    ...scan,
    result: deviceResult,
  }));
  return listDifferences('The server', 'id', shownScans, storedScans);
};

const checkValidIsEarliest: Invariant = (history, { serverScans }) => {
  const earliestAdmissions = findEarliestAdmissions(history);
  return serverScans
    .filter((scan) => scan.result === 'VALID' && scan.id !== earliestAdmissions[scan.rawCode]?.id)
    .map((scan) => `Scan ${scan.id} is VALID, but is not the earliest of ${scan.rawCode}`);
};

/** Also requires that no other scan is flagged or re-marked. */
const checkLaterValidIsFlagged: Invariant = (history, { serverScans }) => {
  const earliestAdmissions = findEarliestAdmissions(history);
  const storedScans = keyBy(serverScans, 'id');
  const expectedFlags = history.shownScans
    .filter(({ id }) => id in storedScans)
    .map(({ id, rawCode, result }) => {
      const conflict = result === 'VALID' && id !== earliestAdmissions[rawCode]?.id;
      return { id, result: conflict ? 'ALREADY_USED' : result, conflict };
    });
  const storedFlags = serverScans.map(({ id, result, conflict }) => ({ id, result, conflict }));
  return listDifferences('The server', 'id', expectedFlags, storedFlags);
};

/** Also requires that the server's tickets are the expected ones. */
export const checkConvergence: Invariant = (history, { serverTickets, ticketsByDeviceId }) => {
  const earliestAdmissions = findEarliestAdmissions(history);
  const expectedTickets = [...history.soldTickets.values()].map((ticket): TicketState => ({
    ...ticket,
    firstScanAt: earliestAdmissions[ticket.code]?.scannedAt ?? null,
    firstScanDeviceId: earliestAdmissions[ticket.code]?.deviceId ?? null,
  }));
  return [
    ...listDifferences('The server', 'code', expectedTickets, serverTickets),
    ...[...ticketsByDeviceId].flatMap(([deviceId, tickets]) =>
      listDifferences(deviceId, 'code', serverTickets, tickets),
    ),
  ];
};

export const INVARIANTS: Record<string, Invariant> = {
  'no device shows VALID twice for a ticket': checkSingleValidPerDevice,
  'every scan is stored exactly once': checkScansStoredOnce,
  'a scan stays VALID only if it is the earliest admission of its ticket': checkValidIsEarliest,
  'every other VALID is flagged as a conflict': checkLaterValidIsFlagged,
  "all devices converge on the server's tickets": checkConvergence,
};
