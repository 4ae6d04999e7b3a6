import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import { PairingForm } from '../components/pairing/PairingForm';
import { PairingIntroduction } from '../components/pairing/PairingIntroduction';
import { Notice } from '../components/ui';
import { usePairingStore } from '../hooks/useStores';
import { parsePairingParameters } from '../utils/pairingInput';

/** Also opened by `gateline://pair?server=…&code=…`, which only fills in the form. */
export default function PairRoute() {
  const pairDevice = usePairingStore((state) => state.pairDevice);
  const { server, code } = useLocalSearchParams();
  const link = useMemo(
    () =>
      typeof server === 'string' && typeof code === 'string'
        ? parsePairingParameters(server, code)
        : null,
    [server, code],
  );
  return (
    <PairingForm link={link} onSubmit={pairDevice}>
      <PairingIntroduction />
      {!link && Boolean(server ?? code) && (
        <Notice
          tone="warning"
          icon="link-outline"
          title="That pairing link is incomplete"
          message="Type the device code, or scan the pairing code."
        />
      )}
    </PairingForm>
  );
}
