import { StyleSheet, View } from 'react-native';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import type { MenuItem, OpenDialog } from '../../store/dialogStore';
import { AppText } from '../text/AppText';
import { Button } from '../controls/Button';
import { IconChip } from '../text/IconChip';
import { Touchable } from '../controls/Touchable';

interface MenuContentProps {
  items: MenuItem[];
  close: OpenDialog['close'];
}

export function MenuContent({ items, close }: MenuContentProps) {
  const isLandscape = useIsLandscape();
  // One column is higher than a phone in landscape.
  const width = isLandscape ? '50%' : '100%';
  return (
    <View style={styles.items}>
      {items.map(({ label, icon, isDestructive, testID, onPress }) => (
        <Touchable
          key={label}
          testID={testID}
          aria-label={label}
          style={[styles.item, { width }]}
          onPress={() => {
            close(true);
            onPress();
          }}
        >
          <IconChip icon={icon} tone={isDestructive ? 'danger' : 'accent'} />
          <AppText variant="strong" tone={isDestructive ? 'danger' : 'text'} style={styles.label}>
            {label}
          </AppText>
        </Touchable>
      ))}
      <Button
        isCompact={isLandscape}
        label="Cancel"
        style={{ width, marginTop: isLandscape ? 4 : 12 }}
        onPress={() => close(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  items: { flexDirection: 'row', flexWrap: 'wrap' },
  item: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 48 },
  label: { flex: 1 },
});
