import { readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { getDatabaseDirectory } from '../../test/support/native/fakeExpoSqlite';
import {
  enterText,
  getSharedFile,
  launchConnectedApp,
  launchProductionApp,
  pressButton,
  pressTestId,
  takeConsoleMessages,
  waitForTestId,
  waitForText,
} from '../../test/support/native/productionApp';

const VERSION_2_FILE = Uint8Array.from(readFileSync('test/fixtures/version2.db'));

const launchWithFile = (bytes) =>
  launchProductionApp({}, (storage) => storage.replaceFile(bytes.slice()));
const listDatabaseFiles = () =>
  getDatabaseDirectory()
    .list()
    .map(({ name }) => name);
const isSharedFile = async (bytes) => Buffer.from(await getSharedFile().bytes()).equals(bytes);

test('a damaged file is exported or kept unchanged, until all data is deleted', async () => {
  const damagedFile = VERSION_2_FILE.slice().fill(0x55, 0, 200);
  await launchWithFile(damagedFile);
  await waitForText('Your data file is damaged');

  await pressButton('Export data file');
  expect(await isSharedFile(damagedFile)).toBe(true);

  await pressButton('Start afresh');
  await pressButton('Cancel');
  expect(listDatabaseFiles()).toEqual(['mainjet.db']);
  await pressButton('Start afresh');
  await pressTestId('confirm-button');
  await pressTestId('nav-settings');
  await pressButton('Export old data file');
  expect(getSharedFile().name).toMatch(/^mainjet-old-[\d-]+\.db$/);
  expect(await isSharedFile(damagedFile)).toBe(true);
  await pressButton('Export log');
  expect(await getSharedFile().text()).toMatch(/previous start.*\n.*file is not a database/);

  await pressButton('Delete all data');
  await enterText('dialog-input', 'DELETE');
  await pressTestId('confirm-button');
  await pressTestId('nav-settings');
  expect(listDatabaseFiles()).toEqual(['mainjet.db']);
  expect(screen.queryByText('Export old data file')).toBeNull();
});

test('a migration on full storage says so, and Retry then opens everything', async () => {
  const app = await launchProductionApp({ isReachable: false }, (storage) => {
    storage.replaceFile(VERSION_2_FILE.slice());
    storage.failStatements((sql) => sql.includes('INTO trim_tables'));
  });
  await waitForText('Your phone’s storage is full');
  const [[sessionCount]] = app.storage.query('select count(*) from sessions');

  app.storage.failStatements(null);
  await pressButton('Retry');

  await pressTestId('nav-sessions');
  expect(screen.getAllByTestId('session-row')).toHaveLength(sessionCount);
});

test('a file from a newer release is named as such, and a failed export is explained', async () => {
  await launchProductionApp({}, ({ query }) => query('PRAGMA user_version = 99'));
  await waitForText('Your data is from a newer Mainjet');

  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('injected share failure'));
  await pressButton('Export data file');

  await waitForText('Could not share the file');
});

test('a render error is logged, and the recording continues behind it', async () => {
  const app = await launchConnectedApp({ engineMode: 'ride' });
  await pressButton('Record');
  const { store } = app.getServices().recorder;
  const failure = jest.spyOn(jest.requireActual('../utils/format'), 'formatDuration');
  failure.mockImplementation(() => {
    throw new TypeError('injected render failure');
  });

  await waitForText('Something went wrong');
  await pressButton('Export log');
  expect(await getSharedFile().text()).toMatch(/ERROR render: TypeError: injected.*\n +at /);
  expect(String(takeConsoleMessages())).toContain('injected render failure');

  failure.mockRestore();
  await pressButton('Retry');
  await waitForTestId('recording-banner');
  expect(store.getState().status).toBe('recording');
});
