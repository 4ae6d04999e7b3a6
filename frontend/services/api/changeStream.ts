import { createParser, type EventSourceMessage } from 'eventsource-parser';

import { REQUEST_TIMEOUT_MS, STREAM_IDLE_TIMEOUT_MS } from '../../constants/timing';
import type { ServerTicket } from '../../types/api';
import type { Clock } from '../../types/dependencies';
import { InvalidResponseError } from './errors';
import { ticketChangesSchema } from './schemas';
import {
  awaitNetwork,
  type HttpResult,
  parseBody,
  throwOnErrorStatus,
  type TransportOptions,
} from './transport';

export type ChangeMessage =
  { type: 'connected' } | { type: 'refresh' } | { type: 'tickets'; tickets: ServerTicket[] };

type MessageHandler = (message: ChangeMessage) => Promise<void>;

function parseTickets(data: string): ServerTicket[] {
  try {
    return parseBody(ticketChangesSchema, JSON.parse(data)).tickets;
  } catch {
    // The original error is dropped because a SyntaxError quotes the ticket data.
    throw new InvalidResponseError('The data of a tickets event is outside the schema');
  }
}

async function readMessages(
  clock: Clock,
  controller: AbortController,
  body: ReadableStream<Uint8Array>,
  handleMessage: MessageHandler,
): Promise<void> {
  const events: EventSourceMessage[] = [];
  const parser = createParser({ onEvent: (event) => events.push(event) });
  const decoder = new TextDecoder();
  const reader = body.getReader();

  while (true) {
    const chunk = await awaitNetwork(clock, controller, STREAM_IDLE_TIMEOUT_MS, reader.read());
    if (chunk.done) return;
    parser.feed(decoder.decode(chunk.value, { stream: true }));

    // The events of one chunk are stored together, so a backlog costs one commit.
    const received = events.splice(0);
    const tickets = received
      .filter(({ event }) => event === 'tickets')
      .flatMap(({ data }) => parseTickets(data));
    if (tickets.length > 0) await handleMessage({ type: 'tickets', tickets });
    if (received.some(({ event }) => event === 'refresh')) await handleMessage({ type: 'refresh' });
  }
}

async function openStream(
  { clock, recordReachability }: TransportOptions,
  controller: AbortController,
  connect: (signal: AbortSignal) => Promise<HttpResult>,
): Promise<ReadableStream<Uint8Array>> {
  const request = connect(controller.signal);
  const result = await awaitNetwork(clock, controller, REQUEST_TIMEOUT_MS, request);
  throwOnErrorStatus(result);

  const { body, headers } = result.response;
  if (!body || !headers.get('Content-Type')?.startsWith('text/event-stream')) {
    throw new InvalidResponseError('The response is not an event stream');
  }
  recordReachability(true);
  return body;
}

/** Passes each message of one connection to `handleMessage`, in order, until the stream ends. */
export async function readChangeStream(
  options: TransportOptions,
  controller: AbortController,
  handleMessage: MessageHandler,
  connect: (signal: AbortSignal) => Promise<HttpResult>,
): Promise<void> {
  try {
    const body = await openStream(options, controller, connect);
    await handleMessage({ type: 'connected' });
    await readMessages(options.clock, controller, body, handleMessage);
  } finally {
    controller.abort();
  }
}
