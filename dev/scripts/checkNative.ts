import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkBundles } from './native/checkBundles';
import { checkPermissions } from './native/checkPermissions';

async function checkNative(): Promise<void> {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'gateline-native-'));
  try {
    await checkPermissions(path.join(temporaryDirectory, 'prebuild'));
    checkBundles(path.join(temporaryDirectory, 'export'));
  } finally {
    rmSync(temporaryDirectory, { recursive: true, force: true });
  }
}

checkNative().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
