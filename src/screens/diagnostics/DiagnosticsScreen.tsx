import { Screen } from '../../components/Screen';

export function DiagnosticsScreen() {
  return <Screen title="Diagnostics">{null}</Screen>;
}
