import type { TicketPage } from '../../types/api';
import type { Pairing } from '../../types/pairing';
import { formatTimestamp } from '../../utils/timestamps';
import { mergeServerTickets } from '../database/ticketWrites';
import { updatePairing } from '../pairing/pairingRepository';
import type { DeviceSession, SyncContext } from './deviceSession';
import { classifySyncError } from './errors';

function getPageFields(pairing: Pairing, page: TicketPage, receivedAt: string): Partial<Pairing> {
  const soleGate = page.gates.length === 1 ? page.gates[0] : undefined;
  return {
    event: page.event,
    gates: page.gates,
    ticketTypes: page.ticketTypes,
    gateId: pairing.gateId ?? soleGate?.id ?? null,
    cursor: page.nextCursor,
    serverTicketCount: page.ticketCount,
    ...(!page.hasMore && {
      lastFullSyncAt: pairing.lastFullSyncAt ?? receivedAt,
      lastDeltaSyncAt: receivedAt,
    }),
  };
}

/** Fetches one page and stores it together with its cursor. Returns whether more pages follow. */
async function downloadPage(context: SyncContext, session: DeviceSession): Promise<boolean> {
  const { id: pairingId, cursor, lastFullSyncAt } = session.pairing;
  const page =
    lastFullSyncAt !== null && cursor !== null
      ? await session.api.fetchDeltaPage(cursor)
      : await session.api.fetchBundlePage(cursor);

  await updatePairing(context, pairingId, async (connection, pairing) => {
    await mergeServerTickets(connection, pairing, page.tickets);
    return getPageFields(pairing, page, formatTimestamp(context.clock.now()));
  });
  if (page.tickets.length > 0) context.events.emit('ticketsReceived');
  return page.hasMore;
}

/** Downloads everything after the stored cursor: the rest of the bundle, or a delta. */
export async function downloadTickets(context: SyncContext): Promise<void> {
  const { statusTracker, runWithSession } = context;
  statusTracker.updateStatus({ isDownloading: true });
  try {
    let hasMore = true;
    while (hasMore) {
      hasMore = await runWithSession((session) => downloadPage(context, session));
      statusTracker.updateStatus({ downloadFailure: null });
    }
  } catch (error) {
    statusTracker.updateStatus({ downloadFailure: classifySyncError(error) });
    throw error;
  } finally {
    statusTracker.updateStatus({ isDownloading: false });
  }
}
