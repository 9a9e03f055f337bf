import { Screen } from '../../components/Screen';

export function MapLibraryScreen() {
  return <Screen title="MapLibrary">{null}</Screen>;
}
