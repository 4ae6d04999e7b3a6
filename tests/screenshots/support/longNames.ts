import range from 'lodash/range';

import type { TestServer } from '../../support/server';
import { getResponseData } from '../../support/serverOrganizer';

const HOLDER_NAMES = ['María de los Ángeles Fernández-Villaverde', 'Αλέξανδρος Παπαδόπουλος', null];

/**
 * An event with a 60-character name, and a `longGate` that admits 12 ticket types. Its tickets are
 * LONG-NAME-0K7Q to LONG-NAME-2K7Q, and GENERAL-ONLY for the north gate.
 */
export async function createLongNameEvent(server: TestServer) {
  const { client, createEvent } = server.organizer;
  const event = await createEvent({
    name: 'Internationales Hafenlichter- und Straßenmusikfestival 2027!',
  });
  const params = { path: { event_id: event.id } };
  const ticketTypeIds: string[] = [];
  for (const index of range(12)) {
    const body = { name: `Early bird weekend camping pass, zone ${index + 1}`, colour: '#A78BFA' };
    const request = client.POST('/organizer/events/{event_id}/ticket-types', { params, body });
    ticketTypeIds.push((await getResponseData(request)).id);
  }
  const body = { name: 'Accessible entrance by the old lighthouse', ticketTypeIds };
  const longGate = await getResponseData(
    client.POST('/organizer/events/{event_id}/gates', { params, body }),
  );
  await event.putTickets([
    ...HOLDER_NAMES.map((holderName, index) => ({
      code: `LONG-NAME-${index}K7Q`,
      ticketTypeId: ticketTypeIds[index],
      holderName,
    })),
    { code: 'GENERAL-ONLY', holderName: '山田 太郎' },
  ]);
  return { ...event, longGate };
}
