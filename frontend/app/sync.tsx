import { SyncStatusScreen } from '../components/sync/SyncStatusScreen';
import { usePairingStore } from '../hooks/useStores';

export default function SyncStatusRoute() {
  const pairing = usePairingStore((state) => state.pairing);
  return pairing && <SyncStatusScreen pairing={pairing} />;
}
