import { randomUUID } from 'node:crypto';

import type { PairRequest, PairResponse } from '../../frontend/types/api';
import { formatTimestamp, parseTimestamp } from '../../frontend/utils/timestamps';
import { RefusalError } from './errors';
import type { DeviceRecord, EventState } from './eventState';

export interface DeviceContext {
  state: EventState;
  device: DeviceRecord;
}

export function addDevice(state: EventState, code: string, gateId: string | null): DeviceRecord {
  const device = { id: `dev_${code.toLowerCase()}`, code, gateId, label: null, pairing: null };
  state.devices.push(device);
  return device;
}

function findDevice(
  states: EventState[],
  predicate: (device: DeviceRecord) => boolean,
): DeviceContext | undefined {
  return states
    .flatMap((state) => state.devices.map((device) => ({ state, device })))
    .find(({ device }) => predicate(device));
}

function checkPairingIsAllowed({ state, device }: DeviceContext, request: PairRequest): void {
  const { event } = state;
  if (request.expectedEventId && request.expectedEventId !== event.id) {
    throw new RefusalError(409, 'event_mismatch', 'Code belongs to another event');
  }
  const hasEnded = event.status === 'ended' || parseTimestamp(event.endsAt) <= Date.now();
  if (hasEnded && !request.expectedEventId) {
    throw new RefusalError(410, 'event_ended', 'Event has ended');
  }
  const isSamePhone =
    Boolean(request.installationId) && request.installationId === device.pairing?.installationId;
  if (device.pairing && !isSamePhone) {
    throw new RefusalError(409, 'code_already_paired', 'Code already paired to another device');
  }
}

export function pairDevice(states: EventState[], request: PairRequest): PairResponse {
  const code = request.code.replace(/[\s-]/g, '').toUpperCase();
  const context = findDevice(states, (device) => device.code === code);
  if (!context) throw new RefusalError(404, 'code_not_found', 'Code not found');
  checkPairingIsAllowed(context, request);

  const { state, device } = context;
  const serverTime = formatTimestamp(Date.now());
  device.label = request.label;
  device.pairing ??= {
    token: randomUUID(),
    installationId: request.installationId ?? null,
    pairedAt: serverTime,
  };
  return {
    token: device.pairing.token,
    device: {
      id: device.id,
      label: device.label,
      eventId: state.event.id,
      gateId: device.gateId,
      pairedAt: device.pairing.pairedAt,
    },
    event: state.event,
    serverTime,
  };
}

/** Requires a current token, and that an event or device id in `path` is the token's own. */
export function authenticateDevice(
  states: EventState[],
  authorization: string | undefined,
  path: { eventId?: string; deviceId?: string },
): DeviceContext {
  const context = findDevice(
    states,
    ({ pairing }) => pairing !== null && authorization === `Bearer ${pairing.token}`,
  );
  if (!context) throw new RefusalError(401, 'unauthorized', 'The device token is invalid.');

  const { eventId = context.state.event.id, deviceId = context.device.id } = path;
  if (eventId !== context.state.event.id || deviceId !== context.device.id) {
    throw new RefusalError(403, 'forbidden', 'The token belongs to another event or device.');
  }
  return context;
}

/** Revokes the token, ends the device's streams and frees its code. */
export function resetDevice({ state, device }: DeviceContext): void {
  device.pairing = null;
  state.changes.emit('deviceReset', device.id);
}
