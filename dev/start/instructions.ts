import { DEMO_TICKET_PAGE_PATH, type DemoSummary } from '../demo/summary';
import { type Addresses, PORTS, PREVIEW_URL } from './addresses';

const LABEL_WIDTH = 18;

export function formatInstructions(addresses: Addresses, demo: DemoSummary): string {
  const rows: [label: string, value: string][] = [
    ['Browser preview', PREVIEW_URL],
    ['Demo tickets', `${PREVIEW_URL}${DEMO_TICKET_PAGE_PATH}`],
    ['API', addresses.apiUrl],
    ['Metro (phone)', `http://${addresses.publicHost}:${PORTS.METRO_PORT}`],
  ];
  if (demo.monitor) {
    rows.push(['Monitor', demo.monitor.url]);
    rows.push(['Monitor password', `${demo.monitor.key} (any user name)`]);
  }
  for (const { code, gateName } of demo.devices) rows.push(['Device code', `${code}  ${gateName}`]);
  rows.push(['Supervisor PIN', demo.pin]);

  const lines = rows.map(([label, value]) => `  ${label.padEnd(LABEL_WIDTH)}${value}`);
  const heading = `Starting Gateline with ${demo.eventName}. Ctrl-C stops everything.`;
  return ['', heading, '', ...lines, ''].join('\n');
}
