import { LookupScreen } from '../../components/admin/lookup/LookupScreen';
import { usePairingStore } from '../../hooks/useStores';

export default function LookupRoute() {
  const pairing = usePairingStore((state) => state.pairing);
  return pairing && <LookupScreen pairing={pairing} />;
}
