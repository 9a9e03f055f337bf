import { StyleSheet, View } from 'react-native';
import { getFullScaleTrim } from '../../theme/heat';
import { IconChip } from '../text/IconChip';
import { HeatPreview } from './HeatPreview';

/** Without `cells`, it shows that the table is not known. */
export function MapThumbnail({ cells, isLarge }: { cells?: number[][]; isLarge?: boolean }) {
  const size = isLarge ? { width: 80, height: 70 } : { width: 64, height: 50 };
  return (
    <View style={[styles.frame, size]}>
      {cells ? (
        <HeatPreview cells={cells} fullScaleTrim={getFullScaleTrim(cells)} {...size} />
      ) : (
        <IconChip icon="question" tone="secondary" size={44} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', borderRadius: 6, overflow: 'hidden' },
});
