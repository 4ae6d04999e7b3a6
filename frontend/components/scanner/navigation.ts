import { router } from 'expo-router';

/** Asks for the PIN, then continues to `next`, or to the Admin menu without it. */
export function openPinEntry(next?: 'lookup' | 'gate' | 'unpair' | 'pair-again'): void {
  router.navigate({ pathname: '/pin', params: next ? { next } : {} });
}
