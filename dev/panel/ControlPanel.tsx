import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { AppText } from '../../src/components/text/AppText';
import { Card } from '../../src/components/layout/Card';
import { Icon } from '../../src/components/text/Icon';
import { IconButton } from '../../src/components/controls/IconButton';
import { Touchable } from '../../src/components/controls/Touchable';
import { SCREEN_PADDING } from '../../src/theme/metrics';
import { DARK_PALETTE } from '../../src/theme/palette';
import { OptionControls } from './OptionControls';
import { PanelActions, type PanelProps } from './PanelActions';

/** Closed, it is a tab inside the header's padding, so it covers no control of the app. */
export function ControlPanel({ simulator, host }: PanelProps) {
  const [isOpen, setIsOpen] = useState(false);

  if (!isOpen) {
    return (
      <Touchable aria-label="Simulator" style={styles.tab} onPress={() => setIsOpen(true)}>
        <Icon name="wrench" size={10} tone="onFill" />
      </Touchable>
    );
  }
  return (
    <Card style={styles.panel}>
      <View style={styles.header}>
        <AppText variant="title" tone="live">
          Simulator
        </AppText>
        <IconButton icon="times" label="Close simulator" onPress={() => setIsOpen(false)} />
      </View>
      <ScrollView contentContainerStyle={styles.content}>
        <OptionControls simulator={simulator}>
          <PanelActions simulator={simulator} host={host} />
        </OptionControls>
      </ScrollView>
    </Card>
  );
}

const insets = initialWindowMetrics?.insets ?? { top: 0, bottom: 0 };

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    top: insets.top + 4,
    right: 0,
    width: SCREEN_PADDING - 1,
    height: 52,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: DARK_PALETTE.live,
    alignItems: 'center',
    justifyContent: 'center',
  },
  panel: {
    position: 'absolute',
    right: 8,
    bottom: insets.bottom + 8,
    width: 340,
    maxHeight: '60%',
    paddingVertical: 8,
    borderColor: DARK_PALETTE.live,
  },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  content: { gap: 8, paddingBottom: 6 },
});
