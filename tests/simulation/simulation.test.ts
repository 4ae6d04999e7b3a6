import { MINUTE_MS, SECOND_MS } from '../../frontend/constants/timing';
import { startTestServer, type TestServer } from '../support/server';
import { REQUIRED_OCCURRENCES } from './occurrences';
import { INVARIANTS } from './oracle';
import { runSimulation, type SimulationResult } from './runSimulation';

const TIME_LIMIT_MS = 4 * MINUTE_MS;

let server: TestServer;
let result: SimulationResult;

beforeAll(async () => {
  server = await startTestServer();
  result = await runSimulation(server, {
    seed: 1,
    deviceCount: 8,
    ticketCount: 600,
    roundCount: 1,
    maxStepIntervalMs: 40,
    convergenceTimeoutMs: 45 * SECOND_MS,
    signal: AbortSignal.timeout(TIME_LIMIT_MS),
  });
}, TIME_LIMIT_MS + MINUTE_MS);

afterAll(() => server.stop());

describe('eight devices under faults', () => {
  it.each(Object.entries(INVARIANTS))('%s', (_name, listViolations) => {
    expect(listViolations(result.history, result.snapshot)).toEqual([]);
  });

  it('reports no unexpected error', () => {
    expect(result.reportedErrors).toEqual([]);
  });

  it.each(REQUIRED_OCCURRENCES)('includes %s', (occurrence) => {
    expect(result.counter.getCount(occurrence)).toBeGreaterThan(0);
  });
});
