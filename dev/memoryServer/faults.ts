import { z } from 'zod';

/** GET reads the faults and PUT replaces them. This route is exempt from them. */
export const FAULTS_PATH = '/dev/faults';

export const faultsSchema = z.object({
  /** Delays each request before it is handled. */
  latencyMs: z.int().min(0),
  /** Closes each connection without a response. */
  isOffline: z.boolean(),
  /** Answers each request with this status and the API's error body. */
  refusalStatus: z.literal([401, 403, 500]).nullable(),
});

export type Faults = z.infer<typeof faultsSchema>;

export const NO_FAULTS: Faults = { latencyMs: 0, isOffline: false, refusalStatus: null };
