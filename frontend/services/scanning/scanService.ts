import { v4 as generateUuid } from 'uuid';

import { TICKET_CODE_MAX_LENGTH } from '../../constants/limits';
import type { Gate } from '../../types/api';
import type { SqlConnection } from '../../types/dependencies';
import type {
  BypassInput,
  Scan,
  ScanCounts,
  ScanLogPage,
  ScanLogQuery,
  ScanOutcome,
} from '../../types/scans';
import type { Ticket } from '../../types/tickets';
import { listBypassViolations } from '../../utils/bypassInput';
import { findSelectedGate, getScanningCloseTimeMs } from '../../utils/pairingState';
import { isAdmission } from '../../utils/scanResults';
import { replaceUnstorableCharacters, truncateText } from '../../utils/text';
import { getEquivalentCode, normalizeCode } from '../../utils/ticketCodes';
import { formatTimestamp } from '../../utils/timestamps';
import type { ServiceContext } from '../context';
import { readPairing } from '../database/pairingQueries';
import { insertScan, readScanCounts, readScanLogPage } from '../database/scanQueries';
import { findTicketByCode } from '../database/ticketQueries';
import { markTicketUsed } from '../database/ticketWrites';
import { validateTicket } from './validateTicket';

/** The device has no complete ticket list, no gate, or an event whose scanning period is over. */
export class ScanningUnavailableError extends Error {
  override name = 'ScanningUnavailableError';
}

export interface ScanService {
  /** Validates and logs a read that is not blank. Resolves after the commit. */
  scanCode(rawCode: string): Promise<ScanOutcome>;
  bypassTicket(input: BypassInput): Promise<ScanOutcome>;
  readScanCounts(): Promise<ScanCounts>;
  readScanLogPage(query: ScanLogQuery): Promise<ScanLogPage>;
}

type Decision = Pick<Scan, 'result' | 'bypassReason' | 'bypassNote'>;

async function findTicket(connection: SqlConnection, code: string): Promise<Ticket | null> {
  const ticket = await findTicketByCode(connection, code);
  if (ticket) return ticket;
  const equivalentCode = getEquivalentCode(code);
  return equivalentCode ? findTicketByCode(connection, equivalentCode) : null;
}

export function createScanService({ database, events, clock }: ServiceContext): ScanService {
  /**
   * Lookup, decision and write are one transaction, so no ticket is VALID twice on a device.
   * Its high priority lets it wait for no sync write except the one in progress.
   */
  async function recordScan(
    code: string,
    decideResult: (ticket: Ticket | null, gate: Gate) => Decision,
  ): Promise<ScanOutcome> {
    const outcome = await database.write(async (connection) => {
      const nowMs = clock.now();
      const pairing = await readPairing(connection);
      if (!pairing?.lastFullSyncAt) throw new ScanningUnavailableError('No ticket list is stored');
      const gate = findSelectedGate(pairing);
      if (!gate) throw new ScanningUnavailableError('No gate is selected');
      if (nowMs >= getScanningCloseTimeMs(pairing)) {
        throw new ScanningUnavailableError('The scanning period has ended');
      }

      const ticket = await findTicket(connection, code);
      const scan: Scan = {
        ...decideResult(ticket, gate),
        id: generateUuid(),
        gateId: gate.id,
        ticketId: ticket?.id ?? null,
        ticketTypeId: ticket?.ticketTypeId ?? null,
        rawCode: truncateText(code, TICKET_CODE_MAX_LENGTH),
        scannedAt: formatTimestamp(nowMs),
      };
      await insertScan(connection, pairing, scan);
      if (ticket && isAdmission(scan.result)) {
        await markTicketUsed(connection, pairing, ticket.code, scan.scannedAt);
      }
      return { scan, ticket };
    }, 'high');
    events.emit('scanRecorded');
    return outcome;
  }

  async function scanCode(rawCode: string): Promise<ScanOutcome> {
    const code = normalizeCode(rawCode);
    if (code === '') throw new RangeError('rawCode is blank');
    const isOversized = truncateText(code, TICKET_CODE_MAX_LENGTH) !== code;

    return recordScan(code, (ticket, gate) => ({
      result: isOversized ? 'NOT_FOUND' : validateTicket(code, ticket, gate),
      bypassReason: null,
      bypassNote: null,
    }));
  }

  async function bypassTicket(input: BypassInput): Promise<ScanOutcome> {
    const violations = listBypassViolations(input);
    if (violations.length > 0) throw new RangeError(`Invalid bypass: ${violations.join(', ')}`);

    return recordScan(normalizeCode(input.code), () => ({
      result: 'BYPASS_ADMITTED',
      bypassReason: input.reason,
      bypassNote: replaceUnstorableCharacters(input.note).trim() || null,
    }));
  }

  return {
    scanCode,
    bypassTicket,
    readScanCounts: () => database.read(readScanCounts),
    readScanLogPage: (query) => database.read((connection) => readScanLogPage(connection, query)),
  };
}
