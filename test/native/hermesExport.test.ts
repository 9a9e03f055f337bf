import { readFileSync } from 'node:fs';
import path from 'node:path';
import { CONTROLLER_IDENTITY } from '../../dev/simulator/options';
import { SERVICE_UUID } from '../../src/domain/protocol/gatt';
import { createTemporaryDirectory, PROJECT_DIRECTORY, runExpo } from './expoCli';

const EXPORT_TIMEOUT_MS = 900_000;
const HERMES_MAGIC_HEX = 'c61fbc03c103191f';

const outputDirectory = createTemporaryDirectory();
const readOutput = (filePath) => readFileSync(path.join(outputDirectory, filePath));

beforeAll(() => {
  const platforms = ['--platform', 'android', '--platform', 'ios'];
  const output = ['--source-maps', '--output-dir', outputDirectory];
  return runExpo(PROJECT_DIRECTORY, ['export', ...platforms, ...output]);
}, EXPORT_TIMEOUT_MS);

describe.each(['android', 'ios'])('the %s bundle', (platform) => {
  const getBundlePath = () => JSON.parse(readOutput('metadata.json')).fileMetadata[platform].bundle;

  test('is Hermes bytecode with the strings of the transport and none of the simulator', () => {
    const bytecode = readOutput(getBundlePath());

    expect(bytecode.subarray(0, 8).toString('hex')).toBe(HERMES_MAGIC_HEX);
    expect(bytecode.includes(SERVICE_UUID)).toBe(true);
    expect(bytecode.includes(CONTROLLER_IDENTITY.serial)).toBe(false);
  });

  test('has no project module outside index.ts and src/', () => {
    const { sources } = JSON.parse(readOutput(`${getBundlePath()}.map`));
    const projectSources = sources.filter(
      (source) => source.startsWith('/') && !source.includes('/node_modules/'),
    );

    expect(projectSources).toContain('/src/platform/native/ble/bleTransport.ts');
    expect(projectSources.filter((source) => !/^\/(src|assets)\//.test(source))).toEqual([
      '/index.ts',
    ]);
  });
});
