import { GateScreen } from '../../components/admin/GateScreen';
import { usePairingStore } from '../../hooks/useStores';

export default function GateRoute() {
  const pairing = usePairingStore((state) => state.pairing);
  return pairing && <GateScreen pairing={pairing} />;
}
