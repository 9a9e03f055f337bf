import type { AppDependencies } from '../../appDependencies';
import type { Clock } from '../../clock';
import { createAndroidBluetoothAccess } from './androidBluetoothAccess';
import { createBleClient } from './bleClient';
import { createBleTransport } from './bleTransport';
import { createIosBluetoothAccess } from './iosBluetoothAccess';

/** Makes no native call, so it shows no prompt. `androidApiLevel` is null on iOS. */
export function createBleAdapters(
  clock: Clock,
  androidApiLevel: number | null,
): Pick<AppDependencies, 'transport' | 'bluetooth'> {
  const client = createBleClient();
  const bluetooth =
    androidApiLevel === null
      ? createIosBluetoothAccess(client)
      : createAndroidBluetoothAccess(client, androidApiLevel);
  return { bluetooth, transport: createBleTransport(client, bluetooth, clock) };
}
