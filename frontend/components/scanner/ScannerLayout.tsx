import type { ReactNode } from 'react';

import { usePairingStore } from '../../hooks/useStores';
import type { Pairing } from '../../types/pairing';
import { findSelectedGate, listAdmittedTicketTypes } from '../../utils/pairingState';
import { Screen } from '../ui';
import { ScannerFooter } from './ScannerFooter';
import { ScannerHeader } from './ScannerHeader';
import { ScannerNotice } from './ScannerNotice';

interface ScannerLayoutProps {
  pairing: Pairing;
  children: ReactNode;
  background?: ReactNode;
  /** Pinned above the counts. */
  controls?: ReactNode;
}

/** The header, notice and counts that every state of the scanner shares. */
export function ScannerLayout({ pairing, children, background, controls }: ScannerLayoutProps) {
  const isScanningClosed = usePairingStore((state) => state.isScanningClosed);
  const gate = findSelectedGate(pairing);
  return (
    <Screen
      background={background}
      // iOS reports an open keyboard for the keyboard scanner's input, although it shows none.
      keepsInputFocused
      header={
        <ScannerHeader
          eventName={pairing.event.name}
          gateName={gate?.name ?? 'No gate'}
          ticketTypes={gate && !isScanningClosed ? listAdmittedTicketTypes(pairing, gate) : null}
        />
      }
      footer={
        <>
          {controls}
          <ScannerFooter isRevoked={pairing.isRevoked} />
        </>
      }
    >
      {(pairing.isRevoked || !isScanningClosed) && <ScannerNotice pairing={pairing} />}
      {children}
    </Screen>
  );
}
