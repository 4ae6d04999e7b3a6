import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { FRONTEND_DIRECTORY } from '../../server/paths';
import { runExpo } from './expoCli';

const PLATFORMS = ['ios', 'android'];
/** Source map paths start at the repository's root. */
const ENTRY_SOURCE = '/frontend/index.ts';
const NON_PRODUCTION_SOURCE_PATTERN = /^\/(dev|tests|benchmarks)\/|^\/frontend\/.*\.test\.tsx?$/;
/** The Hermes compiler for Linux is published for x64 only. */
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

function readSources(bundleDirectory: string): string[] {
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => {
      const sourceMap: { sources: string[] } = JSON.parse(
        readFileSync(path.join(bundleDirectory, fileName), 'utf8'),
      );
      return sourceMap.sources;
    });
}

/** Exports the iOS and Android bundles, and asserts that they hold only production code. */
export function checkBundles(outputDirectory: string): void {
  runExpo(FRONTEND_DIRECTORY, [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
    '--output-dir',
    outputDirectory,
  ]);

  for (const platform of PLATFORMS) {
    const sources = readSources(path.join(outputDirectory, '_expo/static/js', platform));
    assert.ok(sources.includes(ENTRY_SOURCE), `The ${platform} source map lacks ${ENTRY_SOURCE}`);
    assert.deepEqual(
      sources.filter((source) => NON_PRODUCTION_SOURCE_PATTERN.test(source)),
      [],
    );
    const format = HAS_HERMES_COMPILER ? 'Hermes bytecode' : 'JavaScript';
    console.log(`${platform} bundle (${format}): ${sources.length} sources, all production code`);
  }
}
