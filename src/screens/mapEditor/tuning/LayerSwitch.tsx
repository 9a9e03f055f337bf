import { View } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { AppText } from '../../../components/text/AppText';
import { useIsLandscape } from '../../../hooks/useIsLandscape';
import { useChannelUnit } from '../../../hooks/usePreferences';
import { MIN_TOUCH_SIZE } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/paletteContext';
import type { LayerName } from '../layers';

interface LayerSwitchProps {
  value: LayerName;
  onChange: (layerName: LayerName) => void;
}

/** Unlike `SegmentedControl`, it has no frame, so that it fits the overview's status row. */
export function LayerSwitch({ value, onChange }: LayerSwitchProps) {
  const styles = useStyles();
  const { symbol } = useChannelUnit('afr');
  const isLandscape = useIsLandscape();

  function renderOption(layerName: LayerName, label: string, shortLabel = label) {
    const isSelected = layerName === value;
    return (
      <Touchable
        role="radio"
        aria-label={label}
        aria-checked={isSelected}
        isRepeatable
        style={styles.option}
        onPress={() => onChange(layerName)}
      >
        <View style={[styles.pill, isSelected && styles.selectedPill]}>
          <AppText
            variant="tag"
            tone={isSelected ? 'background' : 'text'}
            maxFontSizeMultiplier={1.2}
          >
            {shortLabel}
          </AppText>
        </View>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label="Show in the cells" style={styles.group}>
      {renderOption('change', 'Suggested change', 'Change')}
      {renderOption('measured', `Measured ${symbol}`, isLandscape ? symbol : undefined)}
      {renderOption('trim', 'Trim')}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  group: { flexDirection: 'row', gap: 6 },
  option: { flexGrow: 1, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
    backgroundColor: palette.raised,
  },
  selectedPill: { backgroundColor: palette.text },
}));
