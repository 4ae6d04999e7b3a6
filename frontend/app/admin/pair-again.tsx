import { PairAgainScreen } from '../../components/admin/PairAgainScreen';
import { usePairingStore } from '../../hooks/useStores';

export default function PairAgainRoute() {
  const pairing = usePairingStore((state) => state.pairing);
  return pairing && <PairAgainScreen pairing={pairing} />;
}
