import { createObservableFlag } from '../../dev/adapters/node/observableFlag';
import type { OccurrenceCounter } from './occurrences';
import { pollUntil } from './pollUntil';

export const NETWORK_FAULTS = [
  /** The system reports no network. */
  'noNetwork',
  /** The system reports a network, but nothing passes. */
  'noRoute',
  /** Uploads fail before they reach the server. Everything else works. */
  'blockedUploads',
  /** The server processes each request, and every response but the stream is lost. */
  'lostResponses',
  /** The response to an upload arrives only when the mode changes. */
  'delayedAcknowledgements',
] as const;

export type NetworkMode = 'healthy' | (typeof NETWORK_FAULTS)[number];
export type FaultyNetwork = ReturnType<typeof createFaultyNetwork>;

/** The network between one device and the server. */
export function createFaultyNetwork(counter: OccurrenceCounter) {
  const connectivity = createObservableFlag(true);
  const openRequests = new Set<AbortController>();
  let mode: NetworkMode = 'healthy';
  let isDelayingAcknowledgement = false;

  const isPartitioned = () => mode === 'noNetwork' || mode === 'noRoute';

  function closeConnections() {
    openRequests.forEach((controller) => controller.abort());
    openRequests.clear();
  }

  async function forwardRequest(request: Request, init: RequestInit) {
    try {
      const response = await fetch(request, init);
      if (response.status === 503) counter.addCount('requests that found the database down');
      return response;
    } catch (error) {
      if ((error as { cause?: { code?: string } }).cause?.code === 'ECONNREFUSED') {
        counter.addCount('requests that found the API down');
      }
      throw error;
    }
  }

  async function delayAcknowledgement(signal: AbortSignal) {
    counter.addCount('acknowledgements delayed');
    isDelayingAcknowledgement = true;
    await pollUntil(() => mode !== 'delayedAcknowledgements', signal);
    isDelayingAcknowledgement = false;
  }

  async function sendRequest(request: Request, init?: RequestInit) {
    const isUpload = request.url.endsWith('/scans/batch');
    if (isPartitioned()) {
      counter.addCount('requests blocked by a partition');
      throw new TypeError('The device is partitioned from the server');
    }
    if (isUpload && mode === 'blockedUploads') {
      counter.addCount('uploads blocked while downloads worked');
      throw new TypeError('The upload was blocked');
    }

    const controller = new AbortController();
    openRequests.add(controller);
    request.signal.addEventListener('abort', () => controller.abort());
    const response = await forwardRequest(request, { ...init, signal: controller.signal });
    if (request.url.endsWith('/changes')) return response;

    const body = await response.text();
    const isAcknowledgement = isUpload && response.ok;
    if (isAcknowledgement && mode === 'delayedAcknowledgements') {
      await delayAcknowledgement(controller.signal);
    }
    openRequests.delete(controller);
    if (mode === 'lostResponses' || controller.signal.aborted) {
      if (isAcknowledgement) counter.addCount('acknowledgements lost');
      throw new TypeError('The response was lost');
    }
    return new Response(body, { status: response.status });
  }

  return {
    connectivity,
    fetch: sendRequest,
    closeConnections,
    isDelayingAcknowledgement: () => isDelayingAcknowledgement,

    /** The app is notified only when the system would notify it: on entering or leaving `noNetwork`. */
    setMode(nextMode: NetworkMode) {
      mode = nextMode;
      if (isPartitioned()) closeConnections();
      const hasNetwork = mode !== 'noNetwork';
      if (hasNetwork !== connectivity.getValue()) connectivity.setValue(hasNetwork);
    },
  };
}
