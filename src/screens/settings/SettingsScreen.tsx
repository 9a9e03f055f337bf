import { StyleSheet } from 'react-native';
import { AppText } from '../../components/text/AppText';
import { Screen } from '../../components/layout/Screen';
import { SplitLayout } from '../../components/layout/SplitLayout';
import { useIsLinked } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import { BackupCard } from './BackupCard';
import { ControllerCard } from './ControllerCard';
import { DataCard } from './DataCard';
import { OtherControllersCard } from './OtherControllersCard';
import { PreferenceCards } from './PreferenceCards';

export function SettingsScreen() {
  const { phone } = useServices();
  const isLinked = useIsLinked();
  return (
    <Screen title="Settings">
      <SplitLayout leading={<PreferenceCards />}>
        {isLinked && <ControllerCard />}
        <OtherControllersCard />
        <BackupCard />
        <DataCard />
        <AppText variant="caption" tone="secondary" style={styles.version}>
          Mainjet · Version {phone.appVersion}
        </AppText>
      </SplitLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { textAlign: 'center', paddingVertical: 6 },
});
