import { useLocalSearchParams } from 'expo-router';

import { getPinDestination } from '../components/admin/pin/getPinDestination';
import { PinScreen } from '../components/admin/pin/PinScreen';
import { usePairingStore } from '../hooks/useStores';

export default function PinRoute() {
  const { next } = useLocalSearchParams();
  const pairing = usePairingStore((state) => state.pairing);
  const isScanningClosed = usePairingStore((state) => state.isScanningClosed);
  if (!pairing) return null;
  const destination = getPinDestination(next, { isScanningClosed, isRevoked: pairing.isRevoked });
  return <PinScreen event={pairing.event} destination={destination} />;
}
