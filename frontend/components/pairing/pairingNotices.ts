import type { PairingFailure } from '../../types/pairing';
import type { NoticeContent } from '../ui';

export const PAIRING_NOTICES: Record<PairingFailure, Omit<NoticeContent, 'tone'>> = {
  code_not_found: {
    icon: 'help-circle-outline',
    title: 'Code not found',
    message: 'Check each character against the code from your organizer.',
  },
  code_already_paired: {
    icon: 'phone-portrait-outline',
    title: 'Code already paired to another device',
    message: 'Use another code, or ask an admin to reset this one on the dashboard.',
  },
  event_ended: {
    icon: 'flag-outline',
    title: 'Event has ended',
    message: 'Ask your organizer for a code for the current event.',
  },
  event_mismatch: {
    icon: 'calendar-outline',
    title: 'This code is for another event',
    message: 'The scans on this device need a code for the same event.',
  },
  rate_limited: {
    icon: 'time-outline',
    title: 'Too many wrong codes',
    message: 'Wait a minute, then try again.',
  },
  no_connection: {
    icon: 'cloud-offline-outline',
    title: 'No connection — pairing needs internet once',
    message: 'Connect to Wi-Fi or mobile data and try again.',
  },
  invalid_response: {
    icon: 'server-outline',
    title: 'No Gateline server answered',
    message: 'Check the server address. If this Wi-Fi has a sign-in page, sign in first.',
  },
  insecure_server: {
    icon: 'lock-open-outline',
    title: 'This server address is not secure',
    message: 'Ask your organizer for an address that starts with https://.',
  },
  server_error: {
    icon: 'server-outline',
    title: 'The server has a problem',
    message: 'Try again in a moment. If it keeps happening, tell your organizer.',
  },
  storage_full: {
    icon: 'alert-circle-outline',
    title: 'Storage is full',
    message: 'Free some space on this device, then try again.',
  },
  unexpected: {
    icon: 'alert-circle-outline',
    title: 'Pairing did not finish',
    message: 'Try again. If it keeps happening, restart the app.',
  },
};
