import { Screen } from '../../components/Screen';

export function SessionDetailScreen() {
  return <Screen title="SessionDetail">{null}</Screen>;
}
