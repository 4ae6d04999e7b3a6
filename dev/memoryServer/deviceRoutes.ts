import { type Context, Hono } from 'hono';
import { streamSSE } from 'hono/streaming';

import type { HeartbeatResponse } from '../../frontend/types/api';
import { formatTimestamp } from '../../frontend/utils/timestamps';
import { streamChanges } from './changeStream';
import { authenticateDevice, type DeviceContext, pairDevice, resetDevice } from './devices';
import type { EventState } from './eventState';
import {
  cursorSchema,
  heartbeatRequestSchema,
  pairRequestSchema,
  parseInput,
  parseRequestBody,
  scanBatchSchema,
} from './requestSchemas';
import { storeScans } from './scans';
import { getTicketPage } from './tickets';

export function createDeviceRoutes(states: EventState[]): Hono {
  const app = new Hono();

  function getCaller({ req }: Context): DeviceContext {
    return authenticateDevice(states, req.header('Authorization'), req.param());
  }

  function respondWithPage(context: Context, cursorParameter: string): Response {
    const { state } = getCaller(context);
    const updatedAfterMs = parseInput(cursorSchema, context.req.query(cursorParameter));
    return context.json(getTicketPage(state, updatedAfterMs));
  }

  app.post('/pair', async (context) => {
    const request = await parseRequestBody(pairRequestSchema, context.req);
    return context.json(pairDevice(states, request));
  });

  app.get('/events/:eventId/bundle', (context) => respondWithPage(context, 'cursor'));

  app.get('/events/:eventId/tickets', (context) => respondWithPage(context, 'updatedAfter'));

  app.get('/events/:eventId/changes', (context) => {
    const caller = getCaller(context);
    return streamSSE(context, (stream) => streamChanges(stream, caller));
  });

  app.post('/scans/batch', async (context) => {
    const { state, device } = getCaller(context);
    const { scans } = await parseRequestBody(scanBatchSchema, context.req);
    return context.json(storeScans(state, device, scans));
  });

  app.post('/devices/:deviceId/heartbeat', async (context) => {
    const { state, device } = getCaller(context);
    const { gateId } = await parseRequestBody(heartbeatRequestSchema, context.req);
    if (gateId !== undefined) {
      device.gateId = state.gates.find((gate) => gate.id === gateId)?.id ?? null;
    }
    return context.json<HeartbeatResponse>({ serverTime: formatTimestamp(Date.now()) });
  });

  app.post('/devices/:deviceId/unpair', (context) => {
    resetDevice(getCaller(context));
    return context.body(null, 204);
  });

  return app;
}
