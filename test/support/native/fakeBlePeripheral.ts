import { Platform } from 'react-native';
import type { Simulator } from '../../../dev/simulator/createSimulator';
import {
  COMMAND_CHARACTERISTIC_UUID,
  MIN_MTU,
  SERVICE_UUID,
  TELEMETRY_CHARACTERISTIC_UUID,
} from '../../../src/domain/protocol/gatt';
import { sleep, type Clock } from '../../../src/platform/clock';
import { createBleRejection, NATIVE_BLE_ERRORS, serializeBleError } from './nativeBleErrors';

const { cancelled, notConnected, disconnected } = NATIVE_BLE_ERRORS;
const GATT_REFRESH_DURATION_MS = 1000;

/** The connection and GATT methods of the native module. */
export function createFakeBlePeripheral(simulator: Simulator, clock: Clock, emitEvent) {
  const isAndroid = Platform.OS === 'android';
  const behavior = {
    /** One disconnect event follows the end of a link or attempt after each of these delays. */
    disconnectEventDelaysMs: [0],
    /** How long iOS keeps a link after its cancellation. Android ends it at once. */
    iosCancelDurationMs: 40,
    /** Each entry leaves one write unanswered, and ends its link with this error 3 s later. */
    writeDisconnectErrors: [],
  };
  /** The current attempt or connection. */
  let link = null;

  function failMonitor(error) {
    const monitor = link?.monitor;
    if (!monitor) return;
    link.monitor = null;
    if (!isAndroid && error !== cancelled) {
      emitEvent('ReadEvent', [serializeBleError(error), null, monitor.transactionId]);
    }
    monitor.reject(createBleRejection(isAndroid ? error : cancelled));
  }

  function endLink(error) {
    if (!link) return;
    const { id, abortController, connection, rejectConnect } = link;
    for (const delayMs of behavior.disconnectEventDelaysMs) {
      const emitDisconnect = () => emitEvent('DisconnectionEvent', [null, { id }]);
      if (delayMs === 0) emitDisconnect();
      else clock.startTimer(delayMs, emitDisconnect);
    }
    failMonitor(error);
    link = null;
    abortController.abort();
    connection?.close();
    rejectConnect(createBleRejection(error));
  }

  /** The simulator streams from the start, whereas a controller waits for the subscription. */
  function flushNotifications() {
    if (!link?.monitor) return;
    for (const fragment of link.notifications.splice(0)) {
      const value = Buffer.from(fragment).toString('base64');
      emitEvent('ReadEvent', [null, { value }, link.monitor.transactionId]);
    }
  }

  function getConnectedDevice(id, mtu = MIN_MTU) {
    if (link?.id !== id || !link.connection) throw createBleRejection(notConnected);
    return { id, mtu };
  }

  function assertCharacteristic(id, serviceUuid, characteristicUuid, expectedUuid) {
    getConnectedDevice(id);
    if (!link.isDiscovered || serviceUuid !== SERVICE_UUID) {
      throw createBleRejection(NATIVE_BLE_ERRORS.serviceNotFound);
    }
    if (characteristicUuid !== expectedUuid) {
      throw createBleRejection(NATIVE_BLE_ERRORS.characteristicNotFound);
    }
  }

  function connectToDevice(id, { timeout, refreshGatt }) {
    // iOS hands out a link that is still being cancelled.
    if (!isAndroid && link?.connection) return getConnectedDevice(id);
    endLink(cancelled);
    return new Promise((resolve, rejectConnect) => {
      const abortController = new AbortController();
      const attempt = (link = { id, abortController, rejectConnect, notifications: [] });
      const failAttempt = (error) => link === attempt && !link.isReported && endLink(error);
      if (timeout) clock.startTimer(timeout, () => failAttempt(NATIVE_BLE_ERRORS.connectTimeout));

      const options = { timeoutMs: null, shouldRefreshGatt: false, signal: abortController.signal };
      const listener = {
        onDisconnect: () => endLink(disconnected),
        onFragment(fragment) {
          attempt.notifications.push(fragment);
          flushNotifications();
        },
      };
      simulator.transport.connect(id, options, listener).then(
        async (connection) => {
          attempt.connection = connection;
          if (isAndroid && refreshGatt) await sleep(clock, GATT_REFRESH_DURATION_MS);
          if (link !== attempt) return;
          attempt.isReported = true;
          resolve(getConnectedDevice(id));
        },
        ({ code }) => failAttempt(isAndroid ? disconnected : NATIVE_BLE_ERRORS[code]),
      );
    });
  }

  async function cancelDeviceConnection(id) {
    if (link?.id !== id) throw createBleRejection(isAndroid ? notConnected : cancelled);
    const isEstablished = Boolean(link.connection);
    if (!isAndroid && isEstablished) await sleep(clock, behavior.iosCancelDurationMs);
    endLink(isEstablished ? disconnected : cancelled);
    if (!isAndroid && !isEstablished) throw createBleRejection(cancelled);
    return { id };
  }

  const methods = {
    connectToDevice,
    cancelDeviceConnection,
    isDeviceConnected: (id) => link?.id === id && Boolean(link.connection),
    servicesForDevice: () => [{ uuid: SERVICE_UUID }],
    requestMTUForDevice: (id) => getConnectedDevice(id, simulator.getState().mtu),
    requestConnectionPriorityForDevice: (id) => getConnectedDevice(id),
    discoverAllServicesAndCharacteristicsForDevice(id) {
      const device = getConnectedDevice(id);
      link.isDiscovered = true;
      return device;
    },
    monitorCharacteristicForDevice: (id, serviceUuid, characteristicUuid, transactionId) =>
      new Promise((_resolve, reject) => {
        assertCharacteristic(id, serviceUuid, characteristicUuid, TELEMETRY_CHARACTERISTIC_UUID);
        link.monitor = { transactionId, reject };
        flushNotifications();
      }),
    cancelTransaction(transactionId) {
      if (link?.monitor?.transactionId === transactionId) failMonitor(cancelled);
    },
    async writeCharacteristicForDevice(id, serviceUuid, characteristicUuid, value) {
      assertCharacteristic(id, serviceUuid, characteristicUuid, COMMAND_CHARACTERISTIC_UUID);
      const disconnectError = behavior.writeDisconnectErrors.shift();
      if (disconnectError) {
        await sleep(clock, 3000);
        endLink(disconnectError);
        throw createBleRejection(disconnectError);
      }
      await link.connection
        .write(Uint8Array.from(Buffer.from(value, 'base64')))
        .catch(({ code }) => {
          throw createBleRejection(NATIVE_BLE_ERRORS[code]);
        });
      return { value };
    },
  };

  return { methods, behavior, failMonitor, endLink };
}
