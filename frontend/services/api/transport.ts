import createClient, { type Client } from 'openapi-fetch';
import type { z } from 'zod';

import { REQUEST_TIMEOUT_MS } from '../../constants/timing';
import type { paths } from '../../types/api.generated';
import type { Clock, ServiceDependencies } from '../../types/dependencies';
import { InvalidResponseError, ServerResponseError, ServerUnreachableError } from './errors';
import { errorResponseSchema } from './schemas';

export interface TransportOptions extends Pick<ServiceDependencies, 'fetch' | 'clock'> {
  /** Receives, for each request, whether a Gateline server answered it. */
  recordReachability(isReachable: boolean): void;
}

export interface HttpResult {
  data?: unknown;
  error?: unknown;
  response: Response;
}

export function createHttpClient(
  { fetch }: TransportOptions,
  serverUrl: string,
  token?: string,
): Client<paths> {
  return createClient<paths>({
    baseUrl: serverUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    // The API never redirects. Following a captive portal's redirect would send it the body.
    fetch: (request) => fetch(request, { redirect: 'error', credentials: 'omit' }),
  });
}

/** Awaits network input. On a timeout it aborts `controller`, which releases the connection. */
export function awaitNetwork<Result>(
  clock: Clock,
  controller: AbortController,
  timeoutMs: number,
  operation: Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimeout = clock.setTimeout(() => {
      reject(new ServerUnreachableError(`No data arrived within ${timeoutMs} ms`));
      controller.abort();
    }, timeoutMs);

    operation.finally(cancelTimeout).then(resolve, (cause: Error) => {
      reject(
        cause.name === 'SyntaxError'
          ? new InvalidResponseError('The response body is not complete JSON')
          : new ServerUnreachableError('The request failed', { cause }),
      );
    });
  });
}

export function parseBody<Body>(schema: z.ZodType<Body>, body: unknown): Body {
  const parsed = schema.safeParse(body);
  if (!parsed.success) throw new InvalidResponseError('The response body is outside the schema');
  return parsed.data;
}

export function throwOnErrorStatus({ response, error }: HttpResult): void {
  if (response.ok) return;
  throw new ServerResponseError(response.status, parseBody(errorResponseSchema, error).error.code);
}

/** Sends one request, with one timeout for headers and body, and returns its validated body. */
export async function sendRequest<Body>(
  { clock, recordReachability }: TransportOptions,
  schema: z.ZodType<Body>,
  send: (signal: AbortSignal) => Promise<HttpResult>,
): Promise<Body> {
  const controller = new AbortController();
  try {
    const request = send(controller.signal);
    const result = await awaitNetwork(clock, controller, REQUEST_TIMEOUT_MS, request);
    throwOnErrorStatus(result);
    const body = parseBody(schema, result.data);
    recordReachability(true);
    return body;
  } catch (error) {
    recordReachability(error instanceof ServerResponseError);
    throw error;
  }
}
