import { AttendanceScreen } from '../../components/admin/attendance/AttendanceScreen';
import { usePairingStore } from '../../hooks/useStores';

export default function AttendanceRoute() {
  const pairing = usePairingStore((state) => state.pairing);
  return pairing && <AttendanceScreen pairing={pairing} />;
}
