import { Screen } from '../../components/Screen';

export function TpsAndSpoofScreen() {
  return <Screen title="TpsAndSpoof">{null}</Screen>;
}
