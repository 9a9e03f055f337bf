import { CONTROLLER_IDENTITY, DEFAULT_OPTIONS } from '../../../../dev/simulator/options';
import { CAPTURED_RANGE, startWizard } from '../../../../test/support/calibrationWizard';
import { startFirmwareApp } from '../../../../test/support/firmwareApp';
import { EDITED_TABLE, replaceFirstTrim, writeMap } from '../../../../test/support/mapWrites';
import { startConnectedApp } from '../../../../test/support/testApp';
import { interpolateTrim } from '../../../domain/fuelMap/interpolation';
import { hashTrimTable } from '../../../domain/fuelMap/trimTable';

const { serial } = CONTROLLER_IDENTITY;
const { trimTable: FACTORY_TABLE, tpsCalibration: FACTORY_RANGE } = DEFAULT_OPTIONS;
const SPOOF_SETTINGS = { enabled: true, throttleCap: 60, rpmCorrection: [] };

const listChecks = (app) => app.services.controllerChecks.list(serial);
const writeSpoof = (app) =>
  app.time.waitFor(app.services.spoofWriter.write(SPOOF_SETTINGS, async () => false));

function rewriteSetting(app, check, origin) {
  const value = origin === 'restore' ? check.restoreValue : check.retryValue;
  return app.time.waitFor(
    app.services.controllerChecks.rewriteSetting({ ...check, origin, value }),
  );
}

const prepareMapRestore = (app, { restoreValue }) =>
  app.time.waitFor(app.services.controllerChecks.prepareMapRestore(restoreValue));

async function reconnectWithOptions(app, options) {
  app.simulator.setOptions(options);
  app.simulator.dropLink();
  await app.waitUntilLive();
}

describe('an unverified write', () => {
  test.each([
    ['write', CAPTURED_RANGE],
    ['restore', FACTORY_RANGE],
  ])(
    'that corrupted the calibration outlasts a restart, until a %s',
    async (origin, expectedRange) => {
      const wizardApp = await startWizard({ shouldCorruptWrites: true });
      await wizardApp.advanceToStep('sweep');
      const { tpsCalibration } = wizardApp.simulator.getState();
      const databaseFile = wizardApp.storage.exportFile();

      const app = await startConnectedApp({ engineMode: 'off', tpsCalibration }, { databaseFile });
      await app.services.controllerChecks.acceptChange({ serial, subject: 'calibration' });
      const [check] = await listChecks(app);
      expect(check).toMatchObject({
        kind: 'unverified',
        detail: expect.stringMatching(/210 → 209/),
      });

      expect(await rewriteSetting(app, check, origin)).toBeUndefined();
      expect(app.simulator.getState().tpsCalibration).toEqual(expectedRange);
      expect(await listChecks(app)).toEqual([]);
    },
  );

  test.each([
    ['setSpoof', 'unchanged'],
    ['getInfo', 'verified'],
  ])(
    'that lost the link at %s is listed until a later launch finds it %s',
    async (commandName, outcome) => {
      const app = await startConnectedApp({ engineMode: 'off' });
      app.simulator.setFaults({
        onCommand: ({ cmd }) => app.simulator.setOptions({ isReachable: cmd !== commandName }),
      });
      await writeSpoof(app);
      await app.restart();
      expect(await listChecks(app)).toMatchObject([{ subject: 'spoof', kind: 'unverified' }]);

      app.simulator.setFaults({});
      await reconnectWithOptions(app, { isReachable: true });

      expect(await listChecks(app)).toEqual([]);
      expect(app.storage.query("select outcome from write_log where origin = 'write'")).toEqual([
        [outcome],
      ]);
    },
  );

  test('with damaged values offers none of them, and a new write settles it', async () => {
    const app = await startConnectedApp({ engineMode: 'off', shouldCorruptWrites: true });
    await writeSpoof(app);
    app.storage.query("update write_log set value_after = '{' || sequence where subject = 'spoof'");
    expect(await listChecks(app)).toMatchObject([{ restoreValue: null, retryValue: null }]);

    app.simulator.setOptions({ shouldCorruptWrites: false });
    await writeSpoof(app);

    expect(await listChecks(app)).toEqual([]);
  });
});

describe('a controller that comes back changed', () => {
  test('is compared with the map that the rider last accepted', async () => {
    const app = await startConnectedApp();
    await reconnectWithOptions(app, { trimTable: EDITED_TABLE });
    await reconnectWithOptions(app, { trimTable: replaceFirstTrim(FACTORY_TABLE, 9) });
    expect(await listChecks(app)).toMatchObject([
      {
        kind: 'changed',
        detail: '1 cell differs from “Original”.',
        restoreValue: hashTrimTable(FACTORY_TABLE),
      },
    ]);

    await reconnectWithOptions(app, { trimTable: FACTORY_TABLE });
    expect(await listChecks(app)).toEqual([]);

    await reconnectWithOptions(app, { trimTable: EDITED_TABLE });
    await app.services.controllerChecks.acceptChange({ serial, subject: 'map' });
    expect(await listChecks(app)).toEqual([]);

    await reconnectWithOptions(app, { trimTable: replaceFirstTrim(FACTORY_TABLE, 99) });
    expect(await listChecks(app)).toMatchObject([
      { detail: expect.stringContaining('invalid'), restoreValue: hashTrimTable(EDITED_TABLE) },
    ]);
  });

  test('gets no spoof restore while its engine runs', async () => {
    const app = await startConnectedApp({ engineMode: 'idle' });
    await reconnectWithOptions(app, { spoofSettings: SPOOF_SETTINGS });
    const checks = await listChecks(app);

    await expect(rewriteSetting(app, checks[0], 'restore')).rejects.toThrow('engineRunning');

    expect(app.getCommandNames()).not.toContain('setSpoof');
    expect(await listChecks(app)).toEqual(checks);
  });

  test('from an update that reset it gets all three settings back', async () => {
    const app = await startFirmwareApp({ updateEffect: 'reset', spoofSettings: SPOOF_SETTINGS });

    expect(await app.runUpdate()).toMatchObject({ state: 'done', areSettingsUnchanged: false });
    const [mapCheck, ...settingChecks] = await listChecks(app);
    await app.waitUntilLive();
    await writeMap(app, { source: 'table', tableHash: await prepareMapRestore(app, mapCheck) });
    for (const check of settingChecks) await rewriteSetting(app, check, 'restore');

    expect(app.simulator.getState()).toMatchObject({
      trimTable: FACTORY_TABLE,
      tpsCalibration: FACTORY_RANGE,
      spoofSettings: SPOOF_SETTINGS,
    });
    expect(await listChecks(app)).toEqual([]);
  });

  test('with a new grid gets one resampled copy of its map', async () => {
    const app = await startFirmwareApp({ updateEffect: 'newGrid' });
    await app.runUpdate();
    await app.waitUntilLive();
    const [check] = await listChecks(app);

    await prepareMapRestore(app, check);
    await writeMap(app, { source: 'table', tableHash: await prepareMapRestore(app, check) });

    const { rpmBreakpoints, tpsBreakpoints, cells } = app.simulator.getState().trimTable;
    const errors = tpsBreakpoints.flatMap((tpsPct, rowIndex) =>
      rpmBreakpoints.map((rpm, columnIndex) =>
        Math.abs(cells[rowIndex][columnIndex] - interpolateTrim(FACTORY_TABLE, rpm, tpsPct)),
      ),
    );
    expect(Math.max(...errors)).toBeLessThanOrEqual(0.5);
    expect(app.storage.query('select name from fuel_maps').flat()).toEqual([
      'Original',
      'Original 12 × 8',
    ]);
    expect(await listChecks(app)).toEqual([]);
  });
});
