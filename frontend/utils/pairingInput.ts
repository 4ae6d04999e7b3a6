import { DEVICE_CODE_LENGTH, DEVICE_LABEL_MAX_LENGTH } from '../constants/limits';
import { truncateText } from './text';

const URL_SCHEME = /^[a-z][a-z0-9+.-]*:\/\//i;
const PAIRING_LINK = /^gateline:\/\/pair\/?\?/i;

export interface PairingLink {
  serverUrl: string;
  code: string;
}

/** Converts typed or pasted text to upper case and drops what a device code cannot contain. */
export function normalizeDeviceCode(text: string): string {
  return text
    .toUpperCase()
    .replace(/[^A-Z2-9]/g, '')
    .slice(0, DEVICE_CODE_LENGTH);
}

export function isCompleteDeviceCode(code: string): boolean {
  return code.length === DEVICE_CODE_LENGTH;
}

export function isValidDeviceLabel(label: string): boolean {
  const trimmedLabel = label.trim();
  return (
    trimmedLabel !== '' && truncateText(trimmedLabel, DEVICE_LABEL_MAX_LENGTH) === trimmedLabel
  );
}

/** Returns the base URL for a typed address, which is HTTPS unless it says otherwise, or null. */
export function parseServerUrl(text: string): string | null {
  const address = text.trim();
  const urlText = URL_SCHEME.test(address) ? address : `https://${address}`;
  if (/\s/.test(urlText) || !URL.canParse(urlText)) return null;

  const url = new URL(urlText);
  const isHttpUrl = url.protocol === 'https:' || url.protocol === 'http:';
  if (!isHttpUrl || url.username || url.password || url.search || url.hash) return null;
  return url.origin + url.pathname.replace(/\/+$/, '');
}

export function getServerHost(serverUrl: string): string {
  return new URL(serverUrl).host;
}

/** Validates the two parameters of a pairing link. */
export function parsePairingParameters(server: string, code: string): PairingLink | null {
  const serverUrl = parseServerUrl(server);
  const deviceCode = normalizeDeviceCode(code);
  return serverUrl && isCompleteDeviceCode(deviceCode) ? { serverUrl, code: deviceCode } : null;
}

/** Reads `gateline://pair?server=…&code=…`. Returns null for any other text. */
export function parsePairingLink(text: string): PairingLink | null {
  const link = text.trim();
  if (!PAIRING_LINK.test(link)) return null;

  const parameters = new URLSearchParams(link.replace(PAIRING_LINK, ''));
  return parsePairingParameters(parameters.get('server') ?? '', parameters.get('code') ?? '');
}
