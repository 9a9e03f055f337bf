import { StyleSheet, View } from 'react-native';
import { getFullScaleTrim } from '../../theme/heat';
import { IconChip } from '../text/IconChip';
import { HeatPreview } from './HeatPreview';

const ASPECT_RATIO = 1.2;

/** Without `cells`, it shows that the table is not known. */
export function MapThumbnail({ cells, height = 48 }: { cells?: number[][]; height?: number }) {
  const size = { width: Math.round(height * ASPECT_RATIO), height };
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
