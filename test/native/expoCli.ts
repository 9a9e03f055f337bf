import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

const ENVIRONMENT = {
  ...process.env,
  // Jest's values would change the Babel transform.
  NODE_ENV: undefined,
  JEST_WORKER_ID: undefined,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

/** Rejects with the CLI's output unless its exit code is 0. */
export async function runExpo(directory: string, cliArguments: string[]) {
  const cliPath = require.resolve('expo/bin/cli');
  const options = { cwd: directory, env: ENVIRONMENT };
  await promisify(execFile)(process.execPath, [cliPath, ...cliArguments], options);
}

/** The directory is deleted after the tests of the calling file. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'mainjet-'));
  afterAll(() => rmSync(directory, { recursive: true }));
  return directory;
}
