import { ConnectionPriority, type Device } from 'react-native-ble-plx';
import { MIN_MTU, PREFERRED_MTU } from '../../../domain/protocol/gatt';
import { isLinkLoss } from './bleErrors';
import type { OperationScope } from './operationScope';

/** The link also works, more slowly, at the default MTU and priority. */
function ignoreRefusal(error: unknown): null {
  if (isLinkLoss(error)) throw error;
  return null;
}

/** Discovers the GATT table and negotiates the link parameters. Resolves to the MTU. */
export async function configureDevice(device: Device, scope: OperationScope): Promise<number> {
  await scope.runCall(() => device.discoverAllServicesAndCharacteristics());
  const negotiated = await scope.runCall(() =>
    device.requestMTU(PREFERRED_MTU).catch(ignoreRefusal),
  );
  await scope.runCall(() =>
    device.requestConnectionPriority(ConnectionPriority.High).catch(ignoreRefusal),
  );
  return negotiated?.mtu ?? MIN_MTU;
}
