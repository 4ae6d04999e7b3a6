import { networkInterfaces } from 'node:os';

import { StartupError } from './checks';

const LOOPBACK_HOST = '127.0.0.1';

export const PORTS = {
  API_PORT: Number(process.env.API_PORT || 8000),
  METRO_PORT: Number(process.env.METRO_PORT || 8081),
  PREVIEW_PORT: Number(process.env.PREVIEW_PORT || 8082),
};

/** The browser needs a secure context for SQLite and the webcam, which localhost is. */
export const PREVIEW_URL = `http://localhost:${PORTS.PREVIEW_PORT}`;

export interface Addresses {
  isLan: boolean;
  /** The address that the API binds to. */
  listenHost: string;
  /** The address at which a phone reaches the API and Metro. */
  publicHost: string;
  apiUrl: string;
}

function findLanHost(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface) {
    throw new StartupError('This computer has no LAN address. Join a network, or set LAN_HOST.');
  }
  return lanInterface.address;
}

export function getAddresses(isLan: boolean): Addresses {
  const publicHost = isLan ? process.env.LAN_HOST || findLanHost() : LOOPBACK_HOST;
  return {
    isLan,
    listenHost: isLan ? '0.0.0.0' : LOOPBACK_HOST,
    publicHost,
    apiUrl: `http://${publicHost}:${PORTS.API_PORT}`,
  };
}
