import {
  STREAM_MAX_RECONNECT_DELAY_MS,
  STREAM_MIN_RECONNECT_DELAY_MS,
} from '../../constants/timing';
import type { ServerTicket } from '../../types/api';
import type { Unsubscribe } from '../../types/dependencies';
import { createTimer } from '../../utils/timers';
import { mergeServerTickets } from '../database/ticketWrites';
import { writeForPairing } from '../pairing/pairingRepository';
import type { SyncContext } from './deviceSession';

export interface StreamListener {
  onConnect(): void;
  /** Changes may have been missed. The stream never moves the cursor, so a delta finds them. */
  onRefresh(): void;
  onError(error: unknown): void;
}

/** Doubles up to the maximum. Jitter keeps a venue's phones from reconnecting all at once. */
function getReconnectDelayMs(failureCount: number): number {
  const delayMs = STREAM_MIN_RECONNECT_DELAY_MS * 2 ** failureCount;
  return Math.min(delayMs, STREAM_MAX_RECONNECT_DELAY_MS) * (0.5 + Math.random() / 2);
}

async function storeTickets(
  context: SyncContext,
  pairingId: string,
  tickets: ServerTicket[],
): Promise<void> {
  await writeForPairing(context, pairingId, (connection, pairing) =>
    mergeServerTickets(connection, pairing, tickets),
  );
  context.events.emit('ticketsReceived');
}

/** Keeps the change stream connected and stores its tickets, until unsubscribed. */
export function subscribeToChanges(context: SyncContext, listener: StreamListener): Unsubscribe {
  const { clock, statusTracker, runWithSession } = context;
  const reconnectTimer = createTimer(clock, () => void connectStream());
  let controller = new AbortController();
  let failureCount = 0;
  let isSubscribed = true;

  function readStream(): Promise<void> {
    return runWithSession(({ pairing, api }) =>
      api.streamChanges(controller, async (message) => {
        if (!isSubscribed) return;
        if (message.type === 'tickets') return storeTickets(context, pairing.id, message.tickets);
        if (message.type === 'connected') {
          statusTracker.updateStatus({ isStreamConnected: true });
          listener.onConnect();
        }
        listener.onRefresh();
      }),
    );
  }

  async function connectStream(): Promise<void> {
    const startTimeMs = clock.now();
    controller = new AbortController();
    await readStream().catch(listener.onError);
    if (!isSubscribed) return;

    // A stream that drops right after connecting backs off like one that never connects.
    const wasStable =
      statusTracker.getStatus().isStreamConnected &&
      clock.now() - startTimeMs >= STREAM_MAX_RECONNECT_DELAY_MS;
    failureCount = wasStable ? 0 : failureCount + 1;
    statusTracker.updateStatus({ isStreamConnected: false });
    reconnectTimer.start(getReconnectDelayMs(failureCount));
    listener.onRefresh();
  }

  void connectStream();
  return () => {
    isSubscribed = false;
    reconnectTimer.cancel();
    controller.abort();
    statusTracker.updateStatus({ isStreamConnected: false });
  };
}
