import { HOUR_MS } from '../../frontend/constants/timing';
import { getResponseData } from '../support/serverOrganizer';

/** Pairs with the device's default server, and resolves with the failure or null. */
export function submitCode(device, code) {
  const serverUrl = device.dependencies.config.defaultServerUrl;
  return device.stores.pairing.getState().pairDevice({ serverUrl, code, label: 'North 1' });
}

export function endEvent(server, event) {
  return getResponseData(
    server.organizer.client.PATCH('/organizer/events/{event_id}', {
      params: { path: { event_id: event.id } },
      body: { endsAt: new Date(Date.now() - HOUR_MS / 2).toISOString() },
    }),
  );
}
