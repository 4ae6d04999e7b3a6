import { once } from 'node:events';
import { createServer } from 'node:http';

import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';
import { cors } from 'hono/cors';

import { createDeviceRoutes } from './deviceRoutes';
import { RefusalError } from './errors';
import type { EventState } from './eventState';
import { createFaultInjection } from './faultInjection';

const HOST = '127.0.0.1';

interface MemoryServerOptions {
  port: number;
  /** Read on each request, so an event can be appended while the server runs. */
  states: EventState[];
  corsOrigins?: string[];
}

export interface MemoryServer {
  url: string;
  stop(): Promise<void>;
}

function createApp({ states, corsOrigins = [] }: MemoryServerOptions): Hono {
  return new Hono()
    .use(cors({ origin: corsOrigins }))
    .use(async (context, next) => {
      await next();
      context.header('Cache-Control', 'no-store');
    })
    .route('/', createFaultInjection())
    .route('/', createDeviceRoutes(states))
    .notFound(() => new RefusalError(404, 'not_found', 'Not Found').getResponse());
}

/** Serves the device API on loopback. */
export async function startMemoryServer(options: MemoryServerOptions): Promise<MemoryServer> {
  // By default the adapter replaces the global Request and Response, which a client in this process uses.
  const listener = getRequestListener(createApp(options).fetch, { overrideGlobalObjects: false });
  const server = createServer(listener).listen(options.port, HOST);
  await once(server, 'listening');

  return {
    url: `http://${HOST}:${options.port}`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
