import { Screen } from '../../components/Screen';

export function MapEditorScreen() {
  return <Screen title="MapEditor">{null}</Screen>;
}
