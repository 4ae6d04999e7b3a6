import { DownloadScreen } from '../components/download/DownloadScreen';
import { usePairingStore } from '../hooks/useStores';

export default function DownloadRoute() {
  const pairing = usePairingStore((state) => state.pairing);
  return pairing && <DownloadScreen pairing={pairing} />;
}
