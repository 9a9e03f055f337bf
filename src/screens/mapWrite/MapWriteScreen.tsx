import { Screen } from '../../components/Screen';

export function MapWriteScreen() {
  return <Screen title="MapWrite">{null}</Screen>;
}
