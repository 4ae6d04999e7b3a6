import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import createConfig from '../../frontend/app.config';
import { FRONTEND_DIRECTORY } from '../server/paths';

const IMAGE_DIRECTORY = path.join(FRONTEND_DIRECTORY, 'assets/images');
const IMAGE_SIZE_PX = 1024;

// Without its own width and height, the mark fills the element that contains it.
const markSvg = readFileSync(path.join(IMAGE_DIRECTORY, 'mark.svg'), 'utf8').replace(
  /width="\d+" height="\d+"/,
  '',
);

/** `markScale` is the mark's share of the image's width. The default background is transparent. */
function writeImage(fileName: string, markScale: number, background?: string): void {
  const offset = (1 - markScale) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1 1">
    <g transform="translate(${offset} ${offset}) scale(${markScale})">${markSvg}</g>
  </svg>`;
  const image = new Resvg(svg, { background, fitTo: { mode: 'width', value: IMAGE_SIZE_PX } });
  writeFileSync(path.join(IMAGE_DIRECTORY, fileName), image.render().asPng());
}

writeImage('icon.png', 0.66, createConfig().backgroundColor);
// An Android launcher can mask everything outside a circle of 61% of the width.
writeImage('adaptive-icon.png', 0.46);
writeImage('splash.png', 1);
