import type { ReactElement } from 'react';

import type { DemoSummary } from '../demo/summary';
import { PanelSection } from './fields';

interface PairingSectionProps {
  demo: DemoSummary;
  onPresent(code: string): void;
}

export function PairingSection({ demo, onPresent }: PairingSectionProps): ReactElement {
  return (
    <PanelSection title={demo.eventName}>
      {demo.devices.map(({ code, gateName, pairingLink }) => (
        <div className="field" key={code}>
          <span>{gateName}</span>
          <code>{code}</code>
          <button
            aria-label={`Present pairing code ${code}`}
            onClick={() => onPresent(pairingLink)}
          >
            QR
          </button>
        </div>
      ))}
      <div className="field">
        <span>Supervisor PIN</span>
        <code>{demo.pin}</code>
      </div>
    </PanelSection>
  );
}
