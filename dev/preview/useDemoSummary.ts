import { useEffect, useState } from 'react';

import { DEMO_SUMMARY_PATH, type DemoSummary, demoSummarySchema } from '../demo/summary';

/** Returns null while loading, and when no demo event has been seeded. */
export function useDemoSummary(): DemoSummary | null {
  const [summary, setSummary] = useState<DemoSummary | null>(null);

  useEffect(() => {
    fetch(DEMO_SUMMARY_PATH, { cache: 'no-store' })
      .then((response) => response.json())
      .then((body) => setSummary(demoSummarySchema.parse(body)))
      .catch((error: unknown) => console.warn(`Could not load ${DEMO_SUMMARY_PATH}.`, error));
  }, []);

  return summary;
}
