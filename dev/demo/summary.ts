import { z } from 'zod';

/** Where the preview serves the files that the demo seed writes to dev/public/. */
export const DEMO_SUMMARY_PATH = '/demo/summary.json';
export const DEMO_TICKET_PAGE_PATH = '/demo/tickets.html';

export const demoSummarySchema = z.object({
  eventName: z.string(),
  pin: z.string(),
  devices: z.array(z.object({ code: z.string(), gateName: z.string(), pairingLink: z.string() })),
  /** For each result, codes that give it at the first device's gate. */
  samples: z.array(z.object({ label: z.string(), codes: z.array(z.string()) })),
  monitor: z.object({ url: z.string(), key: z.string() }).optional(),
  /** Present only with the in-memory server. */
  faultsUrl: z.string().optional(),
});

export type DemoSummary = z.infer<typeof demoSummarySchema>;
