import attempt from 'lodash/attempt';
import { createBackup, restoreFile } from '../support/backups';
import type { Oracles } from './oracles/createOracles';
import { rewriteHeldTables } from './rewriteHeldTables';
import type { SoakContext } from './soakContext';

/** Longer than a reboot of the controller, and than the retry interval of a failed save. */
const RECOVERY_DURATION_MS = 2000;

/** The steps that end all actions and faults, after which the oracles check the whole state. */
export function createAppControl(context: SoakContext, oracles: Oracles, { rider, faults }) {
  const { app, logEvent } = context;
  const { mapOracle, historyOracle, sessionOracle, writeOracle, resourceOracle } = oracles;
  const { time, storage } = app;
  const runners = [rider, faults];

  function observeServices() {
    // `resourceOracle` is last, so that it does not count the subscriptions of the others.
    for (const oracle of [historyOracle, sessionOracle, writeOracle, resourceOracle])
      oracle.observeServices();
  }

  async function endActions() {
    runners.forEach((runner) => runner.abortActions());
    for (const runner of runners) await runner.waitForActions();
  }

  function checkStoredData() {
    mapOracle.checkSavedMaps();
    sessionOracle.checkEndedSessions();
    expect(storage.query(`SELECT id FROM sessions WHERE state = 'recording'`)).toEqual([]);
    expect(storage.query('PRAGMA foreign_key_check')).toEqual([]);
  }

  /** As after a kill, no further statement runs, and an open transaction is rolled back. */
  async function killApp() {
    faults.abortActions();
    await faults.waitForActions();
    storage.failStatements(() => true);
    attempt(storage.query, 'ROLLBACK');
    attempt(storage.query, 'DETACH backup');
    const disposal = app.services.dispose();
    await endActions();
    await time.waitFor(disposal);
    storage.failStatements(null);
    sessionOracle.reportKill();
    historyOracle.reportStorageLoss();
    resourceOracle.assertReleased('disposed');
  }

  async function launchApp() {
    await time.waitFor(app.restart().then(observeServices));
    checkStoredData();
    runners.forEach((runner) => runner.resumeActions());
  }

  function listChecks() {
    const serials = Object.values(app.simulators).map(({ getState }) => getState().serial);
    return time.waitFor(Promise.all(serials.map(app.services.controllerChecks.list)));
  }

  observeServices();

  return {
    async restartApp() {
      logEvent('restart');
      await killApp();
      await launchApp();
    },

    async deleteAllData() {
      logEvent('deleteAllData');
      rider.abortActions();
      await time.waitFor(app.services.settings.deleteAllData(), 300_000);
      sessionOracle.reportDeletion();
      await killApp();
      mapOracle.expectedHashes.clear();
      historyOracle.reportDeletion();
      sessionOracle.expectedSamples.clear();
      context.backups.length = 0;
      await launchApp();
      for (const [name] of storage.query(`SELECT name FROM sqlite_schema WHERE type = 'table'`)) {
        expect(storage.query(`SELECT '${name}' FROM ${name}`)).toEqual([]);
      }
    },

    /** Backs up, empties the database and restores. The oracles keep all their expectations. */
    async replacePhone() {
      logEvent('replacePhone');
      await killApp();
      await launchApp();
      await time.waitFor(app.services.settings.releaseController());
      const backup = await time.waitFor(createBackup(app), 300_000);
      const expectedChecks = await listChecks();
      await killApp();
      storage.replaceFile();
      await time.waitFor(app.restart());
      await time.waitFor(restoreFile(app, backup), 300_000);
      await launchApp();
      expect(await listChecks()).toEqual(expectedChecks);
    },

    /** Once the faults end, the same services must verify writes and then hold nothing. */
    async checkRecovery() {
      logEvent('checkRecovery');
      const { recorder, connection } = app.services;
      await endActions();
      await time.waitFor(recorder.stop());
      connection.disconnect();
      await time.advance(RECOVERY_DURATION_MS);

      for (const deviceId of Object.keys(app.simulators)) {
        await rewriteHeldTables(context, oracles, deviceId);
      }

      connection.disconnect();
      await time.advance(0);
      resourceOracle.assertReleased('idle');
      checkStoredData();
      connection.reconnect();
      runners.forEach((runner) => runner.resumeActions());
    },
  };
}
