import { Screen } from '../../components/Screen';

export function FirmwareScreen() {
  return <Screen title="Firmware">{null}</Screen>;
}
