import type { Href } from 'expo-router';

/** `next` can come from a link, so it selects among fixed routes and is never used as a path. */
export function getPinDestination(
  next: unknown,
  { isScanningClosed, isRevoked }: { isScanningClosed: boolean; isRevoked: boolean },
): Href {
  if (next === 'lookup' && !isScanningClosed) return '/admin/lookup';
  if (next === 'gate' && !isScanningClosed) return '/admin/gate';
  if (next === 'pair-again' && isRevoked) return '/admin/pair-again';
  if (next === 'unpair') return '/admin?action=unpair';
  return '/admin';
}
