/** Formats a time as the server does, in UTC with six decimals, so text order is time order. */
export function formatTimestamp(epochMs: number): string {
  return new Date(epochMs).toISOString().replace('Z', '000Z');
}

export function parseTimestamp(timestamp: string): number {
  // ECMAScript defines date parsing for three decimals only.
  return Date.parse(timestamp.replace(/(\.\d{3})\d+/, '$1'));
}
