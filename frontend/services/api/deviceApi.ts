import type {
  HeartbeatRequest,
  HeartbeatResponse,
  PairRequest,
  PairResponse,
  ScanBatchResponse,
  ScanUpload,
  TicketPage,
} from '../../types/api';
import type { Pairing } from '../../types/pairing';
import { type ChangeMessage, readChangeStream } from './changeStream';
import {
  emptyResponseSchema,
  heartbeatResponseSchema,
  pairResponseSchema,
  scanBatchResponseSchema,
  ticketPageSchema,
} from './schemas';
import { createHttpClient, sendRequest, type TransportOptions } from './transport';

export interface DeviceApi {
  fetchBundlePage(cursor: string | null): Promise<TicketPage>;
  fetchDeltaPage(cursor: string): Promise<TicketPage>;
  uploadScans(scans: ScanUpload[]): Promise<ScanBatchResponse>;
  sendHeartbeat(heartbeat: HeartbeatRequest): Promise<HeartbeatResponse>;
  /** Resolves when the server ends the stream. Aborting `controller` closes it. */
  streamChanges(
    controller: AbortController,
    handleMessage: (message: ChangeMessage) => Promise<void>,
  ): Promise<void>;
  unpair(): Promise<void>;
}

export function requestPairing(
  options: TransportOptions,
  serverUrl: string,
  body: PairRequest,
): Promise<PairResponse> {
  const client = createHttpClient(options, serverUrl);
  return sendRequest(options, pairResponseSchema, (signal) =>
    client.POST('/pair', { body, signal }),
  );
}

export function createDeviceApi(
  options: TransportOptions,
  pairing: Pairing,
  token: string,
): DeviceApi {
  const client = createHttpClient(options, pairing.serverUrl, token);
  const eventPath = { event_id: pairing.event.id };
  const devicePath = { device_id: pairing.deviceId };

  return {
    fetchBundlePage: (cursor) =>
      sendRequest(options, ticketPageSchema, (signal) =>
        client.GET('/events/{event_id}/bundle', {
          params: { path: eventPath, query: { cursor: cursor ?? undefined } },
          signal,
        }),
      ),

    fetchDeltaPage: (cursor) =>
      sendRequest(options, ticketPageSchema, (signal) =>
        client.GET('/events/{event_id}/tickets', {
          params: { path: eventPath, query: { updatedAfter: cursor } },
          signal,
        }),
      ),

    uploadScans(scans) {
      // A scan without an acknowledgement would stay pending and be sent again without a delay.
      const completeResponseSchema = scanBatchResponseSchema.refine(({ results }) =>
        scans.every((scan) => results.some((acknowledgement) => acknowledgement.id === scan.id)),
      );
      return sendRequest(options, completeResponseSchema, (signal) =>
        client.POST('/scans/batch', { body: { scans }, signal }),
      );
    },

    sendHeartbeat: (body) =>
      sendRequest(options, heartbeatResponseSchema, (signal) =>
        client.POST('/devices/{device_id}/heartbeat', {
          params: { path: devicePath },
          body,
          signal,
        }),
      ),

    streamChanges: (controller, handleMessage) =>
      readChangeStream(options, controller, handleMessage, (signal) =>
        client.GET('/events/{event_id}/changes', {
          params: { path: eventPath },
          headers: { Accept: 'text/event-stream' },
          parseAs: 'stream',
          signal,
        }),
      ),

    unpair: () =>
      sendRequest(options, emptyResponseSchema, (signal) =>
        client.POST('/devices/{device_id}/unpair', { params: { path: devicePath }, signal }),
      ),
  };
}
