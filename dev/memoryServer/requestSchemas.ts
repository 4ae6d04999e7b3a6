import type { HonoRequest } from 'hono';
import { z } from 'zod';

import {
  BYPASS_NOTE_MAX_LENGTH,
  DEVICE_LABEL_MAX_LENGTH,
  TICKET_CODE_MAX_LENGTH,
  UPLOAD_BATCH_SIZE,
} from '../../frontend/constants/limits';
import { scanResultSchema } from '../../frontend/services/api/schemas';
import type { HeartbeatRequest, PairRequest, ScanUpload } from '../../frontend/types/api';
import { truncateText } from '../../frontend/utils/text';
import { formatTimestamp, parseTimestamp } from '../../frontend/utils/timestamps';
import { RefusalError } from './errors';

const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => formatTimestamp(parseTimestamp(text)));

/** The API counts code points, whereas zod's `max` counts UTF-16 units. */
function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .refine((text) => truncateText(text, maxLength) === text, `Exceeds ${maxLength} characters`);
}

export const pairRequestSchema: z.ZodType<PairRequest> = z.object({
  code: z.string(),
  label: z.string().trim().min(1).pipe(createTextSchema(DEVICE_LABEL_MAX_LENGTH)),
  installationId: z.string().min(1).nullish(),
  expectedEventId: z.string().min(1).nullish(),
});

export const heartbeatRequestSchema: z.ZodType<HeartbeatRequest> = z.object({
  lastHeartbeatAt: timestampSchema,
  batteryPct: z.int().min(0).max(100).nullable(),
  pendingCount: z.int().min(0),
  appVersion: z.string(),
  gateId: z.string().min(1).nullish(),
});

export const cursorSchema = z.string().regex(/^\d*$/).default('').transform(Number);

/** Each scan is validated on its own, so that a malformed one does not fail its batch. */
export const scanBatchSchema = z.object({
  scans: z.array(z.unknown()).min(1).max(UPLOAD_BATCH_SIZE),
});

export const scanSchema: z.ZodType<ScanUpload> = z
  .object({
    id: z.guid(),
    gateId: z.string().min(1),
    ticketId: z.string().min(1).nullable(),
    rawCode: createTextSchema(TICKET_CODE_MAX_LENGTH),
    result: scanResultSchema,
    bypassReason: z
      .enum([
        'lost_or_damaged_code',
        'type_mismatch_approved',
        'duplicate_approved',
        'not_in_list',
        'other',
      ])
      .nullable(),
    bypassNote: createTextSchema(BYPASS_NOTE_MAX_LENGTH).nullable(),
    scannedAt: timestampSchema,
  })
  .refine(
    (scan) => scan.result !== 'VALID' || scan.ticketId !== null,
    'ticketId is required when result is VALID',
  )
  .refine(
    (scan) => (scan.result === 'BYPASS_ADMITTED') === (scan.bypassReason !== null),
    'bypassReason must be set if and only if result is BYPASS_ADMITTED',
  )
  .refine(
    (scan) => scan.bypassReason !== 'other' || Boolean(scan.bypassNote?.trim()),
    'bypassNote is required when bypassReason is other',
  );

export function parseInput<Input>(schema: z.ZodType<Input>, input: unknown): Input {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  throw new RefusalError(422, 'invalid_request', z.prettifyError(parsed.error));
}

/** A body that is not JSON is refused like a missing one. */
export async function parseRequestBody<Body>(
  schema: z.ZodType<Body>,
  request: HonoRequest,
): Promise<Body> {
  return parseInput(schema, await request.json().catch(() => undefined));
}
