import { readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory, REPOSITORY_DIRECTORY, runCommand } from './expoCli';

/** Without debug information, which `--source-maps` moves from the bytecode to the map. */
const MAX_BYTECODE_BYTES = 4_000_000;

const outputDirectory = createTemporaryDirectory();
let bundlePath;
let sourcePaths;

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

beforeAll(() => {
  const options = ['--platform', 'ios', '--source-maps', '--output-dir', outputDirectory];
  runCommand(REPOSITORY_DIRECTORY, 'expo', ['export', ...options]);
  const { fileMetadata } = readJson(path.join(outputDirectory, 'metadata.json'));
  bundlePath = path.join(outputDirectory, fileMetadata.ios.bundle);
  sourcePaths = readJson(`${bundlePath}.map`).sources;
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

test.each(['/app/App.tsx', '/services/ios/screenTime.ts', '/services/ios/billing.ts'])(
  'bundles %s',
  (sourcePath) => {
    expect(sourcePaths).toContain(sourcePath);
  },
);

test('bundles nothing from dev/', () => {
  expect(sourcePaths.filter((sourcePath) => sourcePath.startsWith('/dev/'))).toEqual([]);
});

test('compiles to at most 4.0 MB of Hermes bytecode', () => {
  expect(path.extname(bundlePath)).toBe('.hbc');
  expect(statSync(bundlePath).size).toBeLessThanOrEqual(MAX_BYTECODE_BYTES);
});
