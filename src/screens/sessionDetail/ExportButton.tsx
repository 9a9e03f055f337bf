import { StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import type { SessionExport } from './useSessionExport';

/** Exports the CSV file, and shows the progress of an export in any format. */
export function ExportButton({ run, isPending, progressPct }: SessionExport) {
  return (
    <Button
      aria-label="Export"
      label={isPending ? `${progressPct} %` : 'Export'}
      isBusy={isPending}
      style={styles.button}
      onPress={() => run('csv')}
    />
  );
}

const styles = StyleSheet.create({ button: { minWidth: 112 } });
