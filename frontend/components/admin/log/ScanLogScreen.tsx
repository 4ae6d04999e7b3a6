import { useState } from 'react';

import { resultStyles } from '../../../theme';
import type { ScanResult } from '../../../types/api';
import type { Pairing } from '../../../types/pairing';
import { BackHeader, ChoicePills, Screen } from '../../ui';
import { ScanList } from './ScanList';

// Object.keys types its result as strings. The record has exactly the results as keys.
const RESULTS = Object.keys(resultStyles) as ScanResult[];

const FILTER_OPTIONS = [
  { value: undefined, label: 'All' },
  ...RESULTS.map((result) => ({ value: result, label: resultStyles[result].label })),
];

export function ScanLogScreen({ pairing }: { pairing: Pairing }) {
  const [result, setResult] = useState<ScanResult>();
  return (
    <Screen header={<BackHeader title="Scan log" />} isScrollable={false}>
      <ChoicePills
        label="Filter by result"
        options={FILTER_OPTIONS}
        value={result}
        onChange={setResult}
        isScrollable
      />
      <ScanList result={result} pairing={pairing} />
    </Screen>
  );
}
