import { execFileSync } from 'node:child_process';
import { mkdtempSync, realpathSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');

export function createTemporaryDirectory() {
  return realpathSync(mkdtempSync(path.join(tmpdir(), 'thrice-')));
}

/** Runs an installed Expo executable without network access, and returns its standard output. */
export function runCommand(projectDirectory, executableName, parameters) {
  return execFileSync(
    path.join(REPOSITORY_DIRECTORY, 'node_modules/.bin', executableName),
    parameters,
    {
      cwd: projectDirectory,
      encoding: 'utf8',
      stdio: 'pipe',
      env: {
        ...process.env,
        CI: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        NODE_ENV: 'production',
      },
    },
  );
}
