import { type Arrangements, buildScan } from '../arrangements';

export function describeTickets({ createEvent, pairNewDevice, arrangePairedDevice }: Arrangements) {
  async function arrangeFirstOfTwoPages() {
    const event = await createEvent();
    await event.putTickets(Array.from({ length: 501 }, (_, index) => ({ code: `T-${index}` })));
    const { api } = await pairNewDevice(event);
    return { event, api, firstPage: await api.fetchBundlePage(null) };
  }

  describe('bundle', () => {
    it('returns each ticket once, in pages of 500', async () => {
      const { api, firstPage } = await arrangeFirstOfTwoPages();

      const lastPage = await api.fetchBundlePage(firstPage.nextCursor);

      expect(firstPage).toMatchObject({
        tickets: { length: 500 },
        ticketCount: 501,
        hasMore: true,
      });
      expect(lastPage).toMatchObject({ tickets: { length: 1 }, ticketCount: 501, hasMore: false });
      expect(firstPage.tickets).not.toContainEqual(lastPage.tickets[0]);
    });

    it('repeats a ticket that changes after its page', async () => {
      const { event, api, firstPage } = await arrangeFirstOfTwoPages();
      const { code } = firstPage.tickets[0]!;
      await event.putTickets([{ code, status: 'void' }]);

      const lastPage = await api.fetchBundlePage(firstPage.nextCursor);

      expect(lastPage.tickets.at(-1)).toMatchObject({ code, status: 'void' });
    });

    it('refuses a malformed cursor', async () => {
      const { api } = await arrangePairedDevice();

      await expect(api.fetchBundlePage('not a cursor')).rejects.toMatchObject({ status: 422 });
    });
  });

  describe('delta', () => {
    it('returns no ticket and the same cursor when nothing changed', async () => {
      const { event, api, cursor } = await arrangePairedDevice();
      await event.putTickets([{ code: 'TICKET-1' }]);

      const page = await api.fetchDeltaPage(cursor);

      expect(page).toMatchObject({ tickets: [], nextCursor: cursor, hasMore: false });
    });

    it('returns only the changed tickets', async () => {
      const { event, api, cursor } = await arrangePairedDevice();
      await event.putTickets([{ code: 'TICKET-2', holderName: 'Ana Díaz' }]);

      const page = await api.fetchDeltaPage(cursor);

      expect(page.tickets).toMatchObject([{ code: 'TICKET-2', holderName: 'Ana Díaz' }]);
    });

    it('carries the current event, gates and ticket types', async () => {
      const { event, api, cursor } = await arrangePairedDevice();
      await event.endEvent();

      const page = await api.fetchDeltaPage(cursor);

      expect(page.event.status).toBe('ended');
      expect(page.gates).toContainEqual(expect.objectContaining({ name: 'North Gate' }));
      expect(page.ticketTypes).toContainEqual(expect.objectContaining({ name: 'General' }));
    });
  });

  describe('stream', () => {
    it("delivers another device's admission", async () => {
      const { event, device, ticket } = await arrangePairedDevice();
      const otherDevice = await pairNewDevice(event, 'South 1');
      const { firstTickets } = await device.openStream();

      await otherDevice.api.uploadScans([buildScan(ticket)]);

      expect(await firstTickets).toMatchObject([
        { id: ticket.id, firstScanDeviceLabel: 'South 1' },
      ]);
    });

    it("delivers the organizer's edits of its own event only", async () => {
      const { event, device } = await arrangePairedDevice();
      const otherEvent = await createEvent();
      const { firstTickets } = await device.openStream();

      await otherEvent.putTickets([{ code: 'OTHER-1' }]);
      await event.putTickets([{ code: 'TICKET-1', status: 'void' }]);

      expect(await firstTickets).toMatchObject([{ code: 'TICKET-1', status: 'void' }]);
    });
  });
}
