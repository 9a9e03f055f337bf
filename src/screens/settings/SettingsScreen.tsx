import { Screen } from '../../components/Screen';
import { PreferenceCards } from './PreferenceCards';

export function SettingsScreen() {
  return (
    <Screen title="Settings">
      <PreferenceCards />
    </Screen>
  );
}
