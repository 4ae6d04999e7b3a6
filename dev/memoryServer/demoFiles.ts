import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import groupBy from 'lodash/groupBy';
import nunjucks from 'nunjucks';
import QRCode from 'qrcode';

import { validateTicket } from '../../frontend/services/scanning/validateTicket';
import type { Gate } from '../../frontend/types/api';
import demo from '../demo/event.json';
import { DEMO_SUMMARY_PATH, DEMO_TICKET_PAGE_PATH, type DemoSummary } from '../demo/summary';
import { DEV_DIRECTORY } from '../server/paths';
import type { EventState } from './eventState';
import { FAULTS_PATH } from './faults';

type Samples = DemoSummary['samples'];

/** The ticket page shows at most this many codes of one sample. */
const MAX_QR_CODES_PER_SAMPLE = 4;

function listSamples(state: EventState, gate: Gate): Samples {
  const codes = [
    ...state.tickets.keys(),
    `${state.event.id}:NOSUCHTICKET`,
    'evt_winterfair26:7KQ4M2XW9RTD',
  ];
  const codesByResult = groupBy(codes, (code) =>
    validateTicket(code, state.tickets.get(code) ?? null, gate),
  );
  return Object.entries({
    Valid: codesByResult.VALID,
    'Already used': codesByResult.ALREADY_USED,
    'Wrong type': codesByResult.WRONG_TYPE,
    Void: codesByResult.VOID,
    'Not found': codesByResult.NOT_FOUND,
    'Wrong event': codesByResult.WRONG_EVENT,
  }).map(([label, sampleCodes = []]) => ({ label, codes: sampleCodes }));
}

/** Renders the Python seed's Jinja template, so `make_qr` has the interface of segno's function. */
async function renderTicketPage(state: EventState, gate: Gate, samples: Samples): Promise<string> {
  const imageUrls = new Map<string, string>();
  for (const code of samples.flatMap(({ codes }) => codes.slice(0, MAX_QR_CODES_PER_SAMPLE))) {
    const svg = await QRCode.toString(code, { type: 'svg' });
    imageUrls.set(code, `data:image/svg+xml,${encodeURIComponent(svg)}`);
  }
  nunjucks.installJinjaCompat();
  const template = await readFile(path.join(DEV_DIRECTORY, 'demo/tickets.html.jinja'), 'utf8');
  return new nunjucks.Environment(null, { autoescape: true, throwOnUndefined: true }).renderString(
    template,
    {
      event: state.event,
      gate,
      samples,
      make_qr: (code: string) => ({ svg_data_uri: () => imageUrls.get(code) }),
    },
  );
}

/** Returns the contents of the files that the dev panel reads. */
export async function buildDemoFiles(
  state: EventState,
  serverUrl: string,
): Promise<{ summary: DemoSummary; ticketPage: string }> {
  const [firstGate] = state.gates;
  if (!firstGate) throw new Error('The demo event has no gate');

  const summary: DemoSummary = {
    eventName: state.event.name,
    pin: demo.pin,
    devices: Object.entries(demo.gateNamesByDeviceCode).map(([code, gateName]) => ({
      code,
      gateName: gateName ?? 'No gate',
      pairingLink: `gateline://pair?${new URLSearchParams({ server: serverUrl, code })}`,
    })),
    samples: listSamples(state, firstGate),
    faultsUrl: `${serverUrl}${FAULTS_PATH}`,
  };
  return { summary, ticketPage: await renderTicketPage(state, firstGate, summary.samples) };
}

export async function writeDemoFiles(state: EventState, serverUrl: string): Promise<void> {
  const { summary, ticketPage } = await buildDemoFiles(state, serverUrl);
  const summaryPath = path.join(DEV_DIRECTORY, 'public', DEMO_SUMMARY_PATH);
  await mkdir(path.dirname(summaryPath), { recursive: true });
  await writeFile(summaryPath, JSON.stringify(summary));
  await writeFile(path.join(DEV_DIRECTORY, 'public', DEMO_TICKET_PAGE_PATH), ticketPage);
}
