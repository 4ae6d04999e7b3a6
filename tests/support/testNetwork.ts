import { setImmediate } from 'node:timers/promises';

import { createObservableFlag } from '../../dev/adapters/node/observableFlag';
import type { Clock } from '../../frontend/types/dependencies';
import { startInterval } from '../../frontend/utils/timers';

/** Answers a request. `forward` sends it to the real server, or to `url`. */
export type Interceptor = (
  request: Request,
  forward: (url?: string) => Promise<Response>,
) => Promise<Response>;

export const failRequest: Interceptor = () => Promise.reject(new TypeError('No route to host'));
export const hangRequest: Interceptor = () => new Promise(() => {});

export function respondWithError(status: number, code: string): Interceptor {
  return async () => Response.json({ error: { code, message: code } }, { status });
}

export function respondWithStream(start: UnderlyingDefaultSource['start']): Interceptor {
  return async () =>
    new Response(new ReadableStream({ start }), {
      headers: { 'Content-Type': 'text/event-stream' },
    });
}

/** A healthy change stream without changes. It pings on `clock`, which the real server cannot. */
export function respondWithPings(clock: Clock): Interceptor {
  return respondWithStream((controller) => {
    startInterval(clock, 10_000, () => controller.enqueue(new TextEncoder().encode(': ping\n\n')));
  });
}

/** Buffers every body but the change stream's, so that `waitUntilIdle` covers its transfer too. */
async function fetchBuffered(request: Request, init?: RequestInit) {
  const response = await fetch(request, init);
  if (response.headers.get('Content-Type')?.startsWith('text/event-stream')) return response;
  return new Response((await response.text()) || null, { status: response.status });
}

/** The network between one device and a real server, with a record of requests and with faults. */
export function createTestNetwork() {
  const connectivity = createObservableFlag(true);
  const interceptors = new Map<string, Interceptor>();
  const requestPaths: string[] = [];
  const inFlightRequests = new Set<Promise<Response>>();

  function forwardRequest(request: Request, init?: RequestInit) {
    const response = fetchBuffered(request, init).finally(() => inFlightRequests.delete(response));
    inFlightRequests.add(response);
    return response;
  }

  return {
    connectivity,

    async fetch(request: Request, init?: RequestInit) {
      const path = new URL(request.url).pathname;
      requestPaths.push(path);
      if (!connectivity.getValue()) throw new TypeError('Network request failed');
      const forward = (url?: string) =>
        forwardRequest(url ? new Request(url, request) : request, init);
      const [, interceptor] = [...interceptors].findLast(([suffix]) => path.endsWith(suffix)) ?? [];
      return interceptor ? interceptor(request, forward) : forward();
    },

    /** Intercepts paths that end with `pathSuffix`; '' matches all. Returns the undo function. */
    interceptRequests(pathSuffix: string, interceptor: Interceptor) {
      interceptors.set(pathSuffix, interceptor);
      return () => void interceptors.delete(pathSuffix);
    },

    countRequests: (pathSuffix = '') =>
      requestPaths.filter((path) => path.endsWith(pathSuffix)).length,

    /** Resolves once the app has handled every response that the real server is going to send. */
    async waitUntilIdle() {
      do {
        await Promise.allSettled(inFlightRequests);
        await setImmediate();
      } while (inFlightRequests.size > 0);
    },
  };
}
