import { ScannerScreen } from '../components/scanner/ScannerScreen';
import { usePairingStore } from '../hooks/useStores';

export default function ScannerRoute() {
  const pairing = usePairingStore((state) => state.pairing);
  return pairing && <ScannerScreen pairing={pairing} />;
}
