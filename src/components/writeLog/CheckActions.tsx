import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { describeSetting } from '../../domain/tps/settingValues';
import { SUBJECT_NOUNS, type ControllerCheck } from '../../domain/writeLog/controllerCheck';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { CARD_GAP } from '../../theme/metrics';
import { Button } from '../controls/Button';

interface CheckActionsProps {
  check: ControllerCheck;
  isPrimary: boolean;
  shouldNameSubject: boolean;
}

export function CheckActions({ check, isPrimary, shouldNameSubject }: CheckActionsProps) {
  const { controllerChecks, dialogs } = useServices();
  const navigation = useNavigation();
  const { serial, subject, kind, restoreValue, retryValue } = check;
  const noun = SUBJECT_NOUNS[subject];

  const acceptChange = useAction(() => controllerChecks.acceptChange(check));
  const writeValue = useAction(async (origin: 'write' | 'restore', value: string) => {
    if (subject === 'map') {
      const tableHash = await controllerChecks.prepareMapRestore(value);
      navigation.navigate('MapWrite', { source: 'table', tableHash });
      return;
    }
    const verb = origin === 'restore' ? 'Restore' : 'Write';
    const isConfirmed = await dialogs.confirm({
      title: `${verb} the ${noun}?`,
      detail: `Mainjet writes these values and reads them back: ${describeSetting(subject, value)}.`,
      confirmLabel: verb,
    });
    if (!isConfirmed) return;
    const failure = await controllerChecks.rewriteSetting({ serial, subject, origin, value });
    if (failure) dialogs.showMessage(failure);
  });

  if (kind === 'unverified' && subject === 'map') {
    return (
      <Button isCompact label="Go to Maps" onPress={() => navigation.navigate('MapLibrary')} />
    );
  }
  const buttonProps = { isCompact: true, isDisabled: writeValue.isPending, style: styles.button };
  return (
    <View style={styles.row}>
      {kind === 'changed' && (
        <Button
          {...buttonProps}
          label="Keep"
          aria-label={`Keep the new ${noun}`}
          onPress={acceptChange.run}
        />
      )}
      {restoreValue !== null && (
        <Button
          {...buttonProps}
          label={shouldNameSubject ? `Restore ${noun}` : 'Restore'}
          aria-label={`Restore ${noun}`}
          variant={isPrimary && retryValue === null ? 'primary' : 'secondary'}
          onPress={() => writeValue.run('restore', restoreValue)}
        />
      )}
      {retryValue !== null && (
        <Button
          {...buttonProps}
          label="Write again"
          variant={isPrimary ? 'primary' : 'secondary'}
          onPress={() => writeValue.run('write', retryValue)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  button: { flexGrow: 1 },
});
