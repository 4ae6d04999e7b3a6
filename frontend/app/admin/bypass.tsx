import { BypassScreen } from '../../components/admin/bypass/BypassScreen';
import { usePairingStore } from '../../hooks/useStores';

export default function BypassRoute() {
  const pairing = usePairingStore((state) => state.pairing);
  return pairing && <BypassScreen pairing={pairing} />;
}
