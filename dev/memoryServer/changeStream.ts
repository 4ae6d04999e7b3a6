import type { SSEStreamingApi } from 'hono/streaming';

import { SECOND_MS } from '../../frontend/constants/timing';
import type { ServerTicket, TicketChanges } from '../../frontend/types/api';
import type { DeviceContext } from './devices';

const PING_INTERVAL_MS = 10 * SECOND_MS;

/** Writes each ticket change to `stream`, until the connection closes or the device is reset. */
export async function streamChanges(
  stream: SSEStreamingApi,
  { state, device }: DeviceContext,
): Promise<void> {
  function sendTicket(ticket: ServerTicket): void {
    const changes: TicketChanges = { tickets: [ticket] };
    void stream.writeSSE({ event: 'tickets', data: JSON.stringify(changes) });
  }

  function handleReset(deviceId: string): void {
    if (deviceId === device.id) stream.abort();
  }

  const pingTimer = setInterval(() => void stream.write(': ping\n\n'), PING_INTERVAL_MS);
  state.changes.on('ticketChanged', sendTicket).on('deviceReset', handleReset);
  void stream.write(': connected\n\n');

  await new Promise<void>((resolve) => stream.onAbort(resolve));
  clearInterval(pingTimer);
  state.changes.off('ticketChanged', sendTicket).off('deviceReset', handleReset);
}
