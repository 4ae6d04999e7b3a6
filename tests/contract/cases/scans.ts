import type { ScanUpload } from '../../../frontend/types/api';
import { type Arrangements, buildScan } from '../arrangements';

const EARLIER = '2030-06-01T17:00:00.000000Z';
const LATER = '2030-06-01T19:00:00.000000Z';
const BYPASS = { result: 'BYPASS_ADMITTED', bypassReason: 'not_in_list' } as const;
const STORED_VALID = { status: 'stored', result: 'VALID', conflict: false, error: null };
const STORED_CONFLICT = { status: 'stored', result: 'ALREADY_USED', conflict: true, error: null };

const MALFORMED_FIELDS: [name: string, fields: Partial<ScanUpload>][] = [
  ['a malformed id', { id: 'not-a-uuid' }],
  ['a code over 256 characters', { rawCode: 'x'.repeat(257) }],
  ['VALID but no ticket', { ticketId: null }],
  ['an unknown ticket', { ticketId: 'tkt_unknown', rawCode: 'UNKNOWN' }],
  ['a bypass but no reason', { result: 'BYPASS_ADMITTED' }],
  ['the reason "other" but no note', { ...BYPASS, bypassReason: 'other', bypassNote: ' ' }],
];

export function describeScans({ arrangePairedDevice, pairNewDevice }: Arrangements) {
  describe('upload', () => {
    it('stores an admission and returns its ticket with a later updatedAt', async () => {
      const { api, device, ticket } = await arrangePairedDevice();

      const { results, tickets } = await api.uploadScans([buildScan(ticket, { scannedAt: LATER })]);

      expect(results).toMatchObject([STORED_VALID]);
      expect(tickets).toMatchObject([{ firstScanAt: LATER, firstScanDeviceId: device.id }]);
      expect(tickets[0]!.updatedAt > ticket.updatedAt).toBe(true);
    });

    it('changes nothing for a known scan id', async () => {
      const { api, ticket } = await arrangePairedDevice();
      const scan = buildScan(ticket);
      const firstResponse = await api.uploadScans([scan]);

      expect(await api.uploadScans([{ ...scan, scannedAt: EARLIER }])).toEqual(firstResponse);
    });

    it('leaves the ticket unused after a refusal', async () => {
      const { api, ticket } = await arrangePairedDevice();

      const { results, tickets } = await api.uploadScans([
        buildScan(ticket, { result: 'WRONG_TYPE' }),
      ]);

      expect(results).toMatchObject([{ status: 'stored', result: 'WRONG_TYPE' }]);
      expect(tickets).toEqual([ticket]);
    });

    it('keeps the admission of a ticket that was voided meanwhile', async () => {
      const { event, api, ticket } = await arrangePairedDevice();
      await event.putTickets([{ code: ticket.code, status: 'void' }]);

      const { results, tickets } = await api.uploadScans([buildScan(ticket, { scannedAt: LATER })]);

      expect(results).toMatchObject([STORED_VALID]);
      expect(tickets).toMatchObject([{ status: 'void', firstScanAt: LATER }]);
    });

    it('matches a scan with an unknown ticketId by its code', async () => {
      const { api, device, ticket } = await arrangePairedDevice();

      const { tickets } = await api.uploadScans([buildScan(ticket, { ticketId: 'tkt_unknown' })]);

      expect(tickets).toMatchObject([{ id: ticket.id, firstScanDeviceId: device.id }]);
    });

    it.each(MALFORMED_FIELDS)('rejects only the scan with %s', async (_name, fields) => {
      const { api, ticket } = await arrangePairedDevice();

      const { results } = await api.uploadScans([buildScan(ticket, fields), buildScan(ticket)]);

      expect(results).toMatchObject([
        { status: 'rejected', error: expect.any(String) },
        STORED_VALID,
      ]);
    });

    it.each([0, 51])('refuses a batch of %i scans', async (scanCount) => {
      const { api, ticket } = await arrangePairedDevice();
      const scans = Array.from({ length: scanCount }, () => buildScan(ticket));

      await expect(api.uploadScans(scans)).rejects.toMatchObject({
        status: 422,
        code: 'invalid_request',
      });
    });
  });

  describe('conflicts', () => {
    it.each(['earlier', 'later'])(
      'keeps the earlier VALID if the %s one arrives first',
      async (first) => {
        const { event, api, device, ticket } = await arrangePairedDevice();
        const otherDevice = await pairNewDevice(event);
        const earlierScan = buildScan(ticket, { scannedAt: EARLIER });
        const laterScan = buildScan(ticket, { scannedAt: LATER });
        const uploads = [
          () => api.uploadScans([earlierScan]),
          () => otherDevice.api.uploadScans([laterScan]),
        ];

        for (const upload of first === 'earlier' ? uploads : uploads.toReversed()) await upload();

        expect(await api.uploadScans([earlierScan, laterScan])).toMatchObject({
          results: [STORED_VALID, STORED_CONFLICT],
          tickets: [{ firstScanAt: EARLIER, firstScanDeviceId: device.id }],
        });
      },
    );

    it('keeps the VALID with the lower id when the times are equal', async () => {
      const { api, ticket } = await arrangePairedDevice();
      const higherScan = buildScan(ticket, { id: 'ffffffff-0000-4000-8000-000000000000' });
      const lowerScan = buildScan(ticket, { id: '00000000-0000-4000-8000-000000000000' });

      const { results } = await api.uploadScans([higherScan, lowerScan]);

      expect(results).toMatchObject([STORED_CONFLICT, STORED_VALID]);
    });

    it('never re-marks a bypass', async () => {
      const { api, ticket } = await arrangePairedDevice();
      const bypass = buildScan(ticket, { ...BYPASS, scannedAt: LATER });

      const { results } = await api.uploadScans([buildScan(ticket), bypass]);

      expect(results).toMatchObject([STORED_VALID, { result: 'BYPASS_ADMITTED', conflict: false }]);
    });

    it('flags a VALID that follows a bypass of the code by a phone without the ticket', async () => {
      const { api, ticket } = await arrangePairedDevice();
      const bypass = buildScan(ticket, { ...BYPASS, ticketId: null, scannedAt: EARLIER });

      const { results } = await api.uploadScans([buildScan(ticket), bypass]);

      expect(results[0]).toMatchObject(STORED_CONFLICT);
    });

    it('counts a bypass for the ticket that is sold later', async () => {
      const { event, api, ticket, cursor } = await arrangePairedDevice();
      const bypass = buildScan(ticket, { ...BYPASS, ticketId: null, rawCode: 'SOLD-LATER' });
      await api.uploadScans([bypass]);

      await event.putTickets([{ code: 'SOLD-LATER' }]);

      const { tickets } = await api.fetchDeltaPage(cursor);
      expect(tickets).toMatchObject([{ code: 'SOLD-LATER', firstScanAt: bypass.scannedAt }]);
    });
  });
}
