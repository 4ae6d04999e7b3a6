import { Mutex } from 'async-mutex';

import type { Pairing, PairingInput } from '../../types/pairing';
import type { TransportOptions } from '../api/transport';
import type { ServiceContext } from '../context';
import { pairDevice, renewPairing } from './pairDevice';
import { loadPairing, setPairingFields } from './pairingRepository';
import { unpairDevice } from './unpairDevice';

export interface PairingService {
  loadPairing(): Promise<Pairing | null>;
  pairDevice(input: PairingInput): Promise<void>;
  renewPairing(input: Omit<PairingInput, 'serverUrl'>): Promise<void>;
  unpairDevice(confirmedLossCount: number): Promise<void>;
  selectGate(gateId: string): Promise<void>;
  acknowledgeClockWarning(): Promise<void>;
}

export function createPairingService(
  context: ServiceContext,
  transport: TransportOptions,
): PairingService {
  // The token and the pairing are in separate stores, so changes to them must not interleave.
  const mutex = new Mutex();

  async function setFields(fields: Partial<Pairing>): Promise<void> {
    const pairing = await loadPairing(context);
    if (pairing) await setPairingFields(context, pairing.id, fields);
  }

  async function unpairAndNotifyServer(confirmedLossCount: number): Promise<void> {
    const api = await mutex.runExclusive(() =>
      unpairDevice(context, transport, confirmedLossCount),
    );
    // Not awaited, so unpairing works offline; after a failure the organizer resets the code.
    // It holds the mutex because it would revoke a new pairing of the same code that overtook it.
    mutex.runExclusive(() => api?.unpair()).catch(() => undefined);
  }

  return {
    loadPairing: () => loadPairing(context),
    pairDevice: (input) => mutex.runExclusive(() => pairDevice(context, transport, input)),
    renewPairing: (input) => mutex.runExclusive(() => renewPairing(context, transport, input)),
    unpairDevice: unpairAndNotifyServer,
    selectGate: (gateId) => setFields({ gateId }),
    acknowledgeClockWarning: () => setFields({ isClockWarningPending: false }),
  };
}
