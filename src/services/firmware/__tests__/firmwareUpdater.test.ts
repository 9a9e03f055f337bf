import { buildFirmwareImage } from '../../../../dev/simulator/firmwareImage';
import { NEW_IMAGE, startFirmwareApp } from '../../../../test/support/firmwareApp';

const buildSmallImage = (version: string, model?: string | null) =>
  buildFirmwareImage({ version, model, bodyByteCount: 100 });

describe('choosing a file', () => {
  test.each([
    ['an empty file', new Uint8Array(), 'Not a firmware file'],
    ['a partial download', NEW_IMAGE.subarray(0, 5000), 'The file is incomplete'],
    [
      'a changed bit',
      NEW_IMAGE.map((byte, index) => byte ^ Number(index === 900)),
      'The file is damaged',
    ],
    ['another model', buildSmallImage('0.43.0', 'MJ10'), 'The file is not for this controller'],
    ['no model', buildSmallImage('0.43.0', null), 'The file is not for this controller'],
    ['the installed version', buildSmallImage('0.42.0'), 'This version is already installed'],
  ])('refuses %s, and does not send the earlier file', async (_description, bytes, title) => {
    const app = await startFirmwareApp({ firmwareVersion: '0.42' });

    expect((await app.chooseFile(bytes))?.refusal?.title).toBe(title);

    expect(await app.runUpdate()).toBeNull();
    expect(app.getFrames('fwBegin')).toEqual([]);
  });

  test('accepts a file of 4 MiB, and refuses a larger one without reading it', async () => {
    const app = await startFirmwareApp();
    const byteCount = 4 * 1024 * 1024;
    expect((await app.chooseFile(Buffer.concat([NEW_IMAGE], byteCount)))?.image?.version).toBe(
      '0.43.0',
    );

    const readBytes = jest.fn();
    app.phone.state.fileToPick = { name: 'ride.mp4', byteCount: byteCount + 1, readBytes };
    await app.updater.chooseFile();

    expect(app.updater.store.getState().selection?.refusal?.title).toBe('The file is too large');
    expect(readBytes).not.toHaveBeenCalled();
  });

  test('keeps the earlier file when the picker is cancelled', async () => {
    const app = await startFirmwareApp();
    app.phone.state.fileToPick = null;

    await app.updater.chooseFile();

    expect(app.updater.store.getState().selection?.image?.version).toBe('0.43.0');
  });

  test('checks a file that was chosen offline against the controller before sending', async () => {
    const app = await startFirmwareApp();
    app.services.connection.disconnect();
    await app.chooseFile(buildSmallImage('2.0.0', 'XR9'));
    app.services.connection.reconnect();
    await app.waitUntilLive();

    expect(await app.runUpdate()).toBeNull();

    expect(app.updater.store.getState().selection?.refusal?.detail).toContain('XR9');
    expect(app.getFrames('fwBegin')).toEqual([]);
  });

  test('sends the verified bytes without padding, although the file changes later', async () => {
    const app = await startFirmwareApp();
    const fileBytes = Buffer.concat([NEW_IMAGE, Buffer.alloc(300_000, 0xff)]);
    await app.chooseFile(fileBytes);
    fileBytes.fill(0);

    await app.runUpdate();

    const payloads = app
      .getFrames('fwChunk')
      .map(({ payloadBase64 }) => Buffer.from(String(payloadBase64), 'base64'));
    expect(Buffer.concat(payloads).equals(NEW_IMAGE)).toBe(true);
  });
});

describe('starting an update', () => {
  test.each([
    [{ sensorOverrides: { rpm: 3000 } }, 'engineRunning'],
    [{ isStreaming: false }, 'engineStateUnknown'],
    [{ isReachable: false }, 'notConnected'],
  ])('is blocked with options %j', async (options, reason) => {
    const app = await startFirmwareApp();
    app.simulator.setOptions(options);
    await app.time.advance(1500);

    await expect(app.runUpdate()).rejects.toMatchObject({ reason });
    expect(app.getFrames('fwBegin')).toEqual([]);
  });

  test.each([
    [{ phoneBatteryFraction: 0.29 }, [{ kind: 'lowBattery', chargePct: 29 }]],
    [{ phoneBatteryFraction: 0.3 }, []],
    [{ phoneBatteryFraction: 0.05, isPhoneCharging: true }, []],
    [{ phoneBatteryFraction: -1 }, []],
    [{ firmwareVersion: '0.9.0' }, []],
    [
      { firmwareVersion: '0.100.0' },
      [{ kind: 'downgrade', fromVersion: '0.100.0', toVersion: '0.43.0' }],
    ],
  ])('with options %j, succeeds after the warnings %j', async (options, expectedWarnings) => {
    const app = await startFirmwareApp(options);

    expect((await app.runUpdate())?.state).toBe('done');
    expect(app.confirmWarning.mock.calls.flat()).toEqual(expectedWarnings);
  });

  test('sends nothing when the second of two warnings is cancelled', async () => {
    const app = await startFirmwareApp({ firmwareVersion: '1.0.0', phoneBatteryFraction: 0.1 });
    app.confirmWarning.mockResolvedValueOnce(true).mockResolvedValueOnce(false);

    expect(await app.runUpdate()).toBeNull();
    expect(app.getFrames('fwBegin')).toEqual([]);
  });

  test('does not apply a confirmation to a later connection', async () => {
    const app = await startFirmwareApp({ phoneBatteryFraction: 0.1 });
    app.confirmWarning.mockImplementation(async () => {
      app.simulator.setOptions({ firmwareVersion: '1.0.0' });
      app.simulator.dropLink();
      await app.waitUntilLive();
      return true;
    });

    await expect(app.updater.startUpdate(app.confirmWarning)).rejects.toMatchObject({
      code: 'disconnected',
    });
    expect(app.getFrames('fwBegin')).toEqual([]);
  });

  test('keeps a running job when the screen closes, and refuses a second one', async () => {
    const app = await startFirmwareApp();
    const update = app.updater.startUpdate(app.confirmWarning);
    await app.time.advance(1000);

    app.updater.clearSelection();

    await expect(app.runUpdate()).rejects.toMatchObject({ reason: 'operationActive' });
    expect((await app.time.waitFor(update))?.state).toBe('done');
    app.updater.clearSelection();
    expect(app.updater.store.getState()).toEqual({ selection: null, job: null });
  });
});
