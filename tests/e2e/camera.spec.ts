import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findChromium } from './support/chromium';
import { expect, test } from './support/fixtures';
import { writeQrVideo } from './support/qrVideo';

const TICKET_CODE = 'CAMERA-0001';
const VIDEO_PATH = path.join(tmpdir(), `gateline-camera-${process.pid}.y4m`);

test.use({
  launchOptions: {
    executablePath: findChromium(),
    args: [
      '--use-fake-ui-for-media-stream',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${VIDEO_PATH}`,
    ],
  },
});

test.beforeAll(() => writeQrVideo(VIDEO_PATH, TICKET_CODE));
test.afterAll(() => rm(VIDEO_PATH));

test('decodes a QR code from the camera’s video and stores the scan in PostgreSQL', async ({
  event,
  openPhone,
  server,
}) => {
  await event.putTickets([{ code: TICKET_CODE }]);
  const phone = await openPhone({ usesWebcam: true });

  await phone.submitPairingForm((await event.createDevice()).code);

  await expect
    .poll(() => server.query('SELECT raw_code, result FROM scan WHERE event_id = $1', [event.id]))
    .toEqual([{ raw_code: TICKET_CODE, result: 'VALID' }]);
});
