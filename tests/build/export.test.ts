import { readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory, REPOSITORY_DIRECTORY, runCommand } from './expoCli';

const MAX_BYTECODE_BYTES = 4_000_000;

const temporaryDirectory = createTemporaryDirectory();
let bundlePath;
let sourcePaths;

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** Returns the path of the exported bundle. */
function exportBundle(directoryName, extraOptions = []) {
  const outputDirectory = path.join(temporaryDirectory, directoryName);
  const options = ['--platform', 'ios', '--output-dir', outputDirectory, ...extraOptions];
  runCommand(REPOSITORY_DIRECTORY, 'expo', ['export', ...options]);
  const { fileMetadata } = readJson(path.join(outputDirectory, 'metadata.json'));
  return path.join(outputDirectory, fileMetadata.ios.bundle);
}

beforeAll(() => {
  // A source map moves the debug information out of the bytecode, which would understate its size.
  bundlePath = exportBundle('plain');
  sourcePaths = readJson(`${exportBundle('mapped', ['--source-maps'])}.map`).sources;
});

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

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
