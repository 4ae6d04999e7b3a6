import type { ServerResponse } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

import type { HttpBindings } from '@hono/node-server';
import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';
import { Hono } from 'hono';

import { RefusalError } from './errors';
import { FAULTS_PATH, faultsSchema, NO_FAULTS } from './faults';
import { parseRequestBody } from './requestSchemas';

const REFUSAL_CODES = { 401: 'unauthorized', 403: 'forbidden', 500: 'internal_error' };

/** Serves the fault switches, and applies them to every route that is mounted afterwards. */
export function createFaultInjection(): Hono<{ Bindings: HttpBindings }> {
  const app = new Hono<{ Bindings: HttpBindings }>();
  const openResponses = new Set<ServerResponse>();
  let faults = NO_FAULTS;

  app.get(FAULTS_PATH, (context) => context.json(faults));

  app.put(FAULTS_PATH, async (context) => {
    faults = await parseRequestBody(faultsSchema, context.req);
    // An open stream would otherwise keep delivering changes.
    if (faults.isOffline || faults.refusalStatus) {
      openResponses.forEach((response) => response.destroy());
    }
    return context.json(faults);
  });

  app.use(async ({ env: { outgoing } }, next) => {
    openResponses.add(outgoing);
    outgoing.once('close', () => openResponses.delete(outgoing));
    await sleep(faults.latencyMs, undefined, { ref: false });

    const { isOffline, refusalStatus } = faults;
    if (isOffline) outgoing.destroy();
    if (outgoing.destroyed) return RESPONSE_ALREADY_SENT;
    if (refusalStatus) {
      throw new RefusalError(
        refusalStatus,
        REFUSAL_CODES[refusalStatus],
        'Refusal is switched on.',
      );
    }
    return next();
  });

  return app;
}
