import { createHash } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA256: 'SHA-256' };

export async function digestStringAsync(algorithm, text, { encoding } = { encoding: 'hex' }) {
  return createHash(algorithm).update(text).digest(encoding);
}
