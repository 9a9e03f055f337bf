import { Screen } from '../../components/Screen';

export function SessionsScreen() {
  return <Screen title="Sessions">{null}</Screen>;
}
