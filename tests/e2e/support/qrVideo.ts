import { writeFile } from 'node:fs/promises';

import { create as createQrCode } from 'qrcode';

const FRAME_WIDTH = 640;
const FRAME_HEIGHT = 480;
const MODULE_SIZE = 10;
const BLACK_LUMA = 16;
const WHITE_LUMA = 235;
const NEUTRAL_CHROMA = 128;

/** Writes a one-frame YUV 4:2:0 video of a QR code, which Chromium loops as its camera. */
export async function writeQrVideo(videoPath: string, text: string): Promise<void> {
  const { modules } = createQrCode(text);
  const codeSize = modules.size * MODULE_SIZE;
  const left = (FRAME_WIDTH - codeSize) / 2;
  const top = (FRAME_HEIGHT - codeSize) / 2;

  const luma = Buffer.alloc(FRAME_WIDTH * FRAME_HEIGHT, WHITE_LUMA);
  for (let y = 0; y < codeSize; y++) {
    for (let x = 0; x < codeSize; x++) {
      const isDark = modules.get(Math.floor(y / MODULE_SIZE), Math.floor(x / MODULE_SIZE));
      if (isDark) luma[(top + y) * FRAME_WIDTH + left + x] = BLACK_LUMA;
    }
  }
  const chroma = Buffer.alloc(luma.length / 2, NEUTRAL_CHROMA);
  const header = `YUV4MPEG2 W${FRAME_WIDTH} H${FRAME_HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;

  await writeFile(videoPath, [header, luma, chroma]);
}
