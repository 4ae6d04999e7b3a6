import { useLocalSearchParams } from 'expo-router';

import { AdminMenuScreen } from '../../components/admin/menu/AdminMenuScreen';
import { usePairingStore } from '../../hooks/useStores';

export default function AdminMenuRoute() {
  const { action } = useLocalSearchParams();
  const pairing = usePairingStore((state) => state.pairing);
  return pairing && <AdminMenuScreen pairing={pairing} startsWithUnpair={action === 'unpair'} />;
}
