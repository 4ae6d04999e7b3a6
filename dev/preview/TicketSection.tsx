import sample from 'lodash/sample';
import { type ReactElement, useState } from 'react';

import { DEMO_TICKET_PAGE_PATH, type DemoSummary } from '../demo/summary';
import { PanelSection } from './fields';

interface TicketSectionProps {
  demo: DemoSummary | null;
  onPresent(code: string): void;
}

export function TicketSection({ demo, onPresent }: TicketSectionProps): ReactElement {
  const [code, setCode] = useState('');

  /** Picks at random, so that repeated clicks and reloads rarely repeat a used ticket. */
  function presentSample(codes: string[]): void {
    const sampleCode = sample(codes) ?? '';
    setCode(sampleCode);
    onPresent(sampleCode);
  }

  return (
    <PanelSection title="Present to the camera">
      {demo && (
        <>
          <div className="button-grid">
            {demo.samples.map(({ label, codes }) => (
              <button key={label} onClick={() => presentSample(codes)}>
                {label}
              </button>
            ))}
          </div>
          <p>
            Results at {demo.devices[0]?.gateName}. For a real camera, open the{' '}
            <a href={DEMO_TICKET_PAGE_PATH} target="_blank" rel="noreferrer">
              page of QR codes
            </a>
            .
          </p>
        </>
      )}
      <form
        className="field"
        onSubmit={(event) => {
          event.preventDefault();
          onPresent(code);
        }}
      >
        <input
          aria-label="Code to present"
          placeholder="Any code"
          required
          value={code}
          onChange={({ target }) => setCode(target.value)}
        />
        <button>Present</button>
      </form>
    </PanelSection>
  );
}
