import { ScanLogScreen } from '../../components/admin/log/ScanLogScreen';
import { usePairingStore } from '../../hooks/useStores';

export default function ScanLogRoute() {
  const pairing = usePairingStore((state) => state.pairing);
  return pairing && <ScanLogScreen pairing={pairing} />;
}
