import { v4 as generateUuid } from 'uuid';

import { CLOCK_WARNING_THRESHOLD_MS } from '../../constants/timing';
import type { PairResponse } from '../../types/api';
import type { Pairing, PairingInput } from '../../types/pairing';
import { parseTimestamp } from '../../utils/timestamps';
import { requestPairing } from '../api/deviceApi';
import type { TransportOptions } from '../api/transport';
import type { ServiceContext } from '../context';
import { writePairing } from '../database/pairingQueries';
import { requeueAllScans } from '../database/uploadQueue';
import { DEVICE_TOKEN_KEY, getOrCreateInstallationId } from './credentials';
import { InsecureServerError } from './errors';
import { loadPairing, updatePairing } from './pairingRepository';

type PairedFields = Pick<
  Pairing,
  'id' | 'deviceId' | 'deviceLabel' | 'gateId' | 'event' | 'serverOffsetMs' | 'isRevoked'
>;

function getPairedFields(response: PairResponse, nowMs: number): PairedFields {
  return {
    id: generateUuid(),
    deviceId: response.device.id,
    deviceLabel: response.device.label,
    gateId: response.device.gateId,
    event: response.event,
    serverOffsetMs: parseTimestamp(response.serverTime) - nowMs,
    isRevoked: false,
  };
}

/** Claims a device code and saves its token. The token is saved first: SQLite decides "paired". */
async function claimDeviceCode(
  { config, clock, secureStorage }: ServiceContext,
  transport: TransportOptions,
  { serverUrl, code, label }: PairingInput,
  expectedEventId?: string,
): Promise<PairedFields> {
  if (serverUrl.startsWith('http:') && !config.allowsHttp) {
    throw new InsecureServerError('serverUrl uses HTTP, which this build does not allow');
  }
  const response = await requestPairing(transport, serverUrl, {
    code,
    label: label.trim(),
    installationId: await getOrCreateInstallationId(secureStorage),
    expectedEventId,
  });
  const fields = getPairedFields(response, clock.now());
  await secureStorage.setItem(DEVICE_TOKEN_KEY, response.token);
  return fields;
}

export async function pairDevice(
  context: ServiceContext,
  transport: TransportOptions,
  input: PairingInput,
): Promise<void> {
  if (await loadPairing(context)) throw new Error('The device is already paired');

  const fields = await claimDeviceCode(context, transport, input);
  const pairing: Pairing = {
    ...fields,
    serverUrl: input.serverUrl,
    gates: [],
    ticketTypes: [],
    isClockWarningPending: Math.abs(fields.serverOffsetMs) > CLOCK_WARNING_THRESHOLD_MS,
    cursor: null,
    serverTicketCount: null,
    lastFullSyncAt: null,
    lastDeltaSyncAt: null,
    lastUploadAt: null,
  };
  await context.database.write((connection) => writePairing(connection, pairing));
  context.events.emit('pairingChanged', pairing);
}

/** Replaces a revoked token, keeping tickets and scans. Server and event stay the same. */
export async function renewPairing(
  context: ServiceContext,
  transport: TransportOptions,
  { code, label }: Omit<PairingInput, 'serverUrl'>,
): Promise<void> {
  const pairing = await loadPairing(context);
  if (!pairing?.isRevoked) throw new Error('The device has no revoked pairing to renew');

  const input = { serverUrl: pairing.serverUrl, code, label };
  const fields = await claimDeviceCode(context, transport, input, pairing.event.id);
  await updatePairing(context, pairing.id, async (connection, currentPairing) => {
    // A server restored from a backup lacks scans that it once acknowledged. It ignores known ids.
    await requeueAllScans(connection);
    return { ...fields, gateId: currentPairing.gateId ?? fields.gateId };
  });
  context.events.emit('scansUpdated');
}
