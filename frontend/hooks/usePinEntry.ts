import clamp from 'lodash/clamp';
import { useEffect, useRef, useState } from 'react';

import { PIN_LENGTH, PIN_MAX_FAILURE_COUNT } from '../constants/limits';
import { PIN_LOCKOUT_MS, SECOND_MS } from '../constants/timing';
import type { Event } from '../types/api';
import { startInterval } from '../utils/timers';
import { useAppContext } from './useAppContext';
import { useAdminStore } from './useStores';

export type PinStatus = 'entering' | 'verifying' | 'accepted' | 'rejected' | 'failed';

export interface PinEntry {
  status: PinStatus;
  digitCount: number;
  remainingAttemptCount: number;
  /** Zero when the keypad is not locked. */
  lockoutSeconds: number;
  addDigit(digit: string): void;
  deleteDigit(): void;
}

function useLockoutSeconds(): number {
  const { clock, errorReporter } = useAppContext().dependencies;
  const lockedUntilMs = useAdminStore((state) => state.pinAttempts.lockedUntilMs);
  const loadPinAttempts = useAdminStore((state) => state.loadPinAttempts);
  const [nowMs, setNowMs] = useState(() => clock.now());

  useEffect(() => {
    if (lockedUntilMs === null) return;
    return startInterval(clock, SECOND_MS, () => {
      setNowMs(clock.now());
      loadPinAttempts().catch(errorReporter.reportError);
    });
  }, [clock, errorReporter, loadPinAttempts, lockedUntilMs]);

  if (lockedUntilMs === null) return 0;
  return Math.ceil(clamp(lockedUntilMs - nowMs, 0, PIN_LOCKOUT_MS) / SECOND_MS);
}

export function usePinEntry(event: Event): PinEntry {
  const { errorReporter } = useAppContext().dependencies;
  const { pinAttempts, submitPin, lockAdmin } = useAdminStore((state) => state);
  const [digits, setDigits] = useState('');
  const [status, setStatus] = useState<PinStatus>('entering');
  const isAcceptedRef = useRef(false);
  const lockoutSeconds = useLockoutSeconds();

  useEffect(
    // A verification that ends after the screen has closed must not unlock anything.
    () => () => {
      if (!isAcceptedRef.current) lockAdmin();
    },
    [lockAdmin],
  );

  async function verifyPin(pin: string): Promise<void> {
    setStatus('verifying');
    try {
      isAcceptedRef.current = await submitPin(event, pin);
      setStatus(isAcceptedRef.current ? 'accepted' : 'rejected');
    } catch (error) {
      errorReporter.reportError(error);
      setStatus('failed');
    }
    if (!isAcceptedRef.current) setDigits('');
  }

  function changeDigits(nextDigits: string): void {
    if (digits.length === PIN_LENGTH) return;
    setDigits(nextDigits);
    if (nextDigits.length === PIN_LENGTH) void verifyPin(nextDigits);
    else setStatus('entering');
  }

  const remainingAttemptCount = PIN_MAX_FAILURE_COUNT - pinAttempts.failureCount;
  // The end of a lockout also ends the message about the entry that caused it.
  const isRejectionOver = pinAttempts.failureCount === 0 || pinAttempts.lockedUntilMs !== null;
  return {
    status: status === 'rejected' && isRejectionOver ? 'entering' : status,
    digitCount: digits.length,
    remainingAttemptCount,
    lockoutSeconds,
    addDigit: (digit) => changeDigits(digits + digit),
    deleteDigit: () => changeDigits(digits.slice(0, -1)),
  };
}
