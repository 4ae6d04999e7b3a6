import { Mutex } from 'async-mutex';
import { z } from 'zod';

import { PIN_MAX_FAILURE_COUNT } from '../../constants/limits';
import { PIN_LOCKOUT_MS } from '../../constants/timing';
import type { Event } from '../../types/api';
import type { ServiceDependencies } from '../../types/dependencies';
import { readStoredDocument } from '../settings/storedDocument';

const PIN_ATTEMPTS_KEY = 'pinAttempts';

const pinAttemptsSchema = z.object({
  failureCount: z.number().default(0),
  lockedUntilMs: z.number().nullable().default(null),
});

export type PinAttempts = z.infer<typeof pinAttemptsSchema>;

export const NO_PIN_ATTEMPTS = pinAttemptsSchema.parse({});

export interface PinService {
  loadAttempts(): Promise<PinAttempts>;
  /** During a lockout this refuses the correct PIN too, and counts no failure. */
  verifyPin(event: Event, pin: string): Promise<{ isAccepted: boolean; attempts: PinAttempts }>;
  resetAttempts(): Promise<void>;
}

function countFailure(attempts: PinAttempts, nowMs: number): PinAttempts {
  const failureCount = attempts.failureCount + 1;
  const isLocked = failureCount >= PIN_MAX_FAILURE_COUNT;
  return { failureCount, lockedUntilMs: isLocked ? nowMs + PIN_LOCKOUT_MS : null };
}

export function createPinService(dependencies: ServiceDependencies): PinService {
  const { clock, keyValueStorage, hashSha256, errorReporter } = dependencies;
  const mutex = new Mutex();
  let currentAttempts: PinAttempts | null = null;

  async function saveAttempts(attempts: PinAttempts): Promise<PinAttempts> {
    currentAttempts = attempts;
    // On a full disk the count still holds in memory, and a supervisor can still get in.
    await keyValueStorage
      .setItem(PIN_ATTEMPTS_KEY, JSON.stringify(attempts))
      .catch(errorReporter.reportError);
    return attempts;
  }

  async function readAttempts(): Promise<PinAttempts> {
    currentAttempts ??= await readStoredDocument(dependencies, PIN_ATTEMPTS_KEY, pinAttemptsSchema);
    if (currentAttempts.lockedUntilMs === null) return currentAttempts;

    const nowMs = clock.now();
    const remainingMs = currentAttempts.lockedUntilMs - nowMs;
    if (remainingMs <= 0) return saveAttempts(NO_PIN_ATTEMPTS);
    // A device clock that was set back must not lengthen the lockout.
    if (remainingMs > PIN_LOCKOUT_MS) {
      return saveAttempts({ ...currentAttempts, lockedUntilMs: nowMs + PIN_LOCKOUT_MS });
    }
    return currentAttempts;
  }

  return {
    loadAttempts: () => mutex.runExclusive(readAttempts),

    verifyPin: (event, pin) =>
      mutex.runExclusive(async () => {
        const attempts = await readAttempts();
        if (attempts.lockedUntilMs !== null) return { isAccepted: false, attempts };

        const isAccepted = (await hashSha256(event.pinSalt + pin)) === event.pinHash;
        const nextAttempts = isAccepted ? NO_PIN_ATTEMPTS : countFailure(attempts, clock.now());
        return { isAccepted, attempts: await saveAttempts(nextAttempts) };
      }),

    async resetAttempts() {
      await mutex.runExclusive(() => saveAttempts(NO_PIN_ATTEMPTS));
    },
  };
}
