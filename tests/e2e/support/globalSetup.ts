import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';

import sirv from 'sirv';

import { EXPO_ENVIRONMENT } from '../../../dev/server/expo';
import { DEV_DIRECTORY } from '../../../dev/server/paths';

async function exportPreview(outputDirectory: string): Promise<void> {
  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', '--output-dir', outputDirectory],
    { cwd: DEV_DIRECTORY, env: { ...process.env, ...EXPO_ENVIRONMENT } },
  );
}

/** Exports the browser preview, serves it on a free port, and passes that on as PREVIEW_URL. */
export default async function servePreview(): Promise<() => void> {
  const outputDirectory = path.resolve(
    DEV_DIRECTORY,
    process.env.PREVIEW_OUTPUT_DIRECTORY ?? 'dist/preview',
  );
  if (process.env.PREVIEW_SKIP_EXPORT !== '1') await exportPreview(outputDirectory);

  const server = createServer(sirv(outputDirectory, { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return () => {
    server.close();
  };
}
