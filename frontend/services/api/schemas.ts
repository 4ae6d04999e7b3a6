import { z } from 'zod';

import type {
  Event,
  HeartbeatResponse,
  PairResponse,
  ScanBatchResponse,
  ScanResult,
  ServerTicket,
  TicketChanges,
  TicketPage,
} from '../../types/api';

// Each schema is annotated with its generated type, so tsc fails when the two differ.

const timestampSchema = z.iso.datetime({ precision: 6 });

const eventSchema: z.ZodType<Event> = z.object({
  id: z.string(),
  name: z.string(),
  startsAt: timestampSchema,
  endsAt: timestampSchema,
  pinHash: z.string(),
  pinSalt: z.string(),
  status: z.enum(['draft', 'live', 'ended']),
});

const ticketSchema: z.ZodType<ServerTicket> = z.object({
  id: z.string(),
  eventId: z.string(),
  code: z.string(),
  ticketTypeId: z.string(),
  holderName: z.string().nullable(),
  status: z.enum(['valid', 'void']),
  firstScanAt: timestampSchema.nullable(),
  firstScanDeviceId: z.string().nullable(),
  firstScanDeviceLabel: z.string().nullable(),
  updatedAt: timestampSchema,
});

export const pairResponseSchema: z.ZodType<PairResponse> = z.object({
  token: z.string(),
  device: z.object({
    id: z.string(),
    label: z.string(),
    eventId: z.string(),
    gateId: z.string().nullable(),
    pairedAt: timestampSchema,
  }),
  event: eventSchema,
  serverTime: timestampSchema,
});

export const ticketPageSchema: z.ZodType<TicketPage> = z.object({
  event: eventSchema,
  gates: z.array(
    z.object({
      id: z.string(),
      eventId: z.string(),
      name: z.string(),
      ticketTypeIds: z.array(z.string()),
    }),
  ),
  ticketTypes: z.array(
    z.object({ id: z.string(), eventId: z.string(), name: z.string(), colour: z.string() }),
  ),
  tickets: z.array(ticketSchema),
  ticketCount: z.number(),
  nextCursor: z.string(),
  hasMore: z.boolean(),
});

export const ticketChangesSchema: z.ZodType<TicketChanges> = z.object({
  tickets: z.array(ticketSchema),
});

export const scanResultSchema: z.ZodType<ScanResult> = z.enum([
  'VALID',
  'ALREADY_USED',
  'WRONG_TYPE',
  'NOT_FOUND',
  'WRONG_EVENT',
  'VOID',
  'BYPASS_ADMITTED',
]);

export const scanBatchResponseSchema: z.ZodType<ScanBatchResponse> = z.object({
  results: z.array(
    z.object({
      id: z.string(),
      status: z.enum(['stored', 'rejected']),
      result: scanResultSchema.nullable(),
      conflict: z.boolean(),
      error: z.string().nullable(),
    }),
  ),
  tickets: z.array(ticketSchema),
});

export const heartbeatResponseSchema: z.ZodType<HeartbeatResponse> = z.object({
  serverTime: timestampSchema,
});

export const emptyResponseSchema = z.undefined();

export const errorResponseSchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});
