import { router } from 'expo-router';
import { useEffect } from 'react';

import { usePairingStage } from '../hooks/usePairingStage';

const HOME_PATHS = { unpaired: '/pair', downloading: '/download', ready: '/' } as const;

/** An unknown link leads to the home screen, and leaves no second copy of it in the stack. */
export default function NotFoundRoute() {
  const homePath = HOME_PATHS[usePairingStage()];
  useEffect(() => router.dismissTo(homePath), [homePath]);
  return null;
}
