import type { SqlConnection } from '../../types/dependencies';
import type { Pairing } from '../../types/pairing';
import type { ServiceContext } from '../context';
import { readPairing, writePairing } from '../database/pairingQueries';

type PairingOperation<Result> = (connection: SqlConnection, pairing: Pairing) => Promise<Result>;

export function loadPairing({ database }: ServiceContext): Promise<Pairing | null> {
  return database.read(readPairing);
}

/**
 * Runs `operation` in a transaction, unless the pairing with `pairingId` has ended. All writes of
 * a server response go through here, so one that arrives after unpairing stores nothing.
 */
export function writeForPairing<Result>(
  { database }: ServiceContext,
  pairingId: string,
  operation: PairingOperation<Result>,
): Promise<Result | null> {
  return database.write(async (connection) => {
    const pairing = await readPairing(connection);
    return pairing?.id === pairingId ? operation(connection, pairing) : null;
  });
}

/** Like `writeForPairing`, and saves the fields that `operation` returns in the same transaction. */
export async function updatePairing(
  context: ServiceContext,
  pairingId: string,
  operation: PairingOperation<Partial<Pairing>>,
): Promise<void> {
  const updatedPairing = await writeForPairing(context, pairingId, async (connection, pairing) => {
    const nextPairing = { ...pairing, ...(await operation(connection, pairing)) };
    await writePairing(connection, nextPairing);
    return nextPairing;
  });
  if (updatedPairing) context.events.emit('pairingChanged', updatedPairing);
}

export function setPairingFields(
  context: ServiceContext,
  pairingId: string,
  fields: Partial<Pairing>,
): Promise<void> {
  return updatePairing(context, pairingId, async () => fields);
}
