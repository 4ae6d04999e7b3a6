import { type ReactElement, useCallback, useEffect, useState } from 'react';

import { REQUEST_TIMEOUT_MS, SECOND_MS } from '../../frontend/constants/timing';
import { type Faults, faultsSchema, NO_FAULTS } from '../memoryServer/faults';
import { PanelSection, SelectField, SwitchField } from './fields';

const LATENCY_OPTIONS = [
  { label: 'None', value: 0 },
  { label: '0.5 s', value: 0.5 * SECOND_MS },
  { label: '3 s', value: 3 * SECOND_MS },
  { label: 'Past the timeout', value: REQUEST_TIMEOUT_MS + SECOND_MS },
];

const REFUSAL_OPTIONS: { label: string; value: Faults['refusalStatus'] }[] = [
  { label: 'None', value: null },
  { label: '401 Unauthorized', value: 401 },
  { label: '403 Forbidden', value: 403 },
  { label: '500 Server error', value: 500 },
];

/** The faults are stored on the server, so they apply to every device that uses it. */
export function MemoryServerSection({ faultsUrl }: { faultsUrl: string }): ReactElement {
  const [faults, setFaults] = useState(NO_FAULTS);
  const [isUnreachable, setIsUnreachable] = useState(false);

  const requestFaults = useCallback(
    (init?: RequestInit) => {
      fetch(faultsUrl, init)
        .then((response) => response.json())
        .then((body) => {
          setFaults(faultsSchema.parse(body));
          setIsUnreachable(false);
        })
        .catch(() => setIsUnreachable(true));
    },
    [faultsUrl],
  );

  useEffect(() => requestFaults(), [requestFaults]);

  function bindFault<Name extends keyof Faults>(name: Name) {
    return {
      value: faults[name],
      onChange(value: Faults[Name]) {
        const nextFaults = { ...faults, [name]: value };
        setFaults(nextFaults);
        requestFaults({ method: 'PUT', body: JSON.stringify(nextFaults) });
      },
    };
  }

  return (
    <PanelSection title="In-memory server">
      <SwitchField label="Offline" {...bindFault('isOffline')} />
      <SelectField label="Latency" options={LATENCY_OPTIONS} {...bindFault('latencyMs')} />
      <SelectField label="Refusal" options={REFUSAL_OPTIONS} {...bindFault('refusalStatus')} />
      {isUnreachable && (
        <p role="alert">
          The server is not running. Start it with <code>npm run dev:memory</code>.
        </p>
      )}
    </PanelSection>
  );
}
