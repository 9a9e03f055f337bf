import { startWizard } from '../../../test/support/calibrationWizard';
import { reviewEditedMap, writeMap } from '../../../test/support/mapWrites';

async function prepareMapWrite() {
  const { app } = await reviewEditedMap();
  return { app, runWrite: async () => (await writeMap(app, { source: 'editor' })).isVerified };
}

async function prepareCalibrationWrite() {
  const app = await startWizard();
  await app.advanceToStep('review');
  return { app, runWrite: () => app.writeCalibration().then(() => app.getStep().name === 'sweep') };
}

test.each([
  ['writeMap', prepareMapWrite],
  ['calTps', prepareCalibrationWrite],
])('after storageFailure, only an acknowledged %s verifies', async (commandName, prepareWrite) => {
  const { app, runWrite } = await prepareWrite();
  // The simulator still executes the command, like a controller that holds the values in RAM.
  app.simulator.setFaults({
    onCommand({ cmd, id }) {
      if (cmd !== commandName) return;
      app.simulator.sendLine(JSON.stringify({ type: 'reply', id, err: 'storageFailure' }));
    },
  });
  expect(await runWrite()).toBe(false);

  app.simulator.setFaults({
    shouldLoseFragment: (_direction, fragment) => Buffer.from(fragment).includes(commandName),
  });
  expect(await runWrite()).toBe(false);

  app.simulator.setFaults({});
  expect(await runWrite()).toBe(true);
});
