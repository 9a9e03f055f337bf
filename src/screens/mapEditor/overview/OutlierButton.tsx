import { useRef } from 'react';
import { Touchable } from '../../../components/controls/Touchable';
import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/text/Icon';
import type { CellPosition } from '../../../domain/fuelMap/trimTable';
import { CONTROL_RADIUS, MIN_TOUCH_SIZE } from '../../../theme/metrics';
import { getTintStyle } from '../../../theme/palette';
import { createThemedStyles } from '../../../theme/paletteContext';
import { formatCount } from '../../../utils/format';
import { getElement } from '../../../utils/getElement';
import type { GridViewport } from '../grid/gridViewport';

interface OutlierButtonProps {
  /** Not empty. */
  outlierCells: CellPosition[];
  viewport: GridViewport;
}

/** Counts the outliers. Each tap brings the next one into view. */
export function OutlierButton({ outlierCells, viewport }: OutlierButtonProps) {
  const styles = useStyles();
  const tapCountRef = useRef(0);
  const { length } = outlierCells;
  return (
    <Touchable
      testID="outlier-warning"
      isRepeatable
      style={styles.button}
      onPress={() =>
        viewport.revealCells([getElement(outlierCells, tapCountRef.current++ % length)])
      }
    >
      <Icon name="exclamation-triangle" tone="warning" size={13} />
      <AppText
        aria-live="polite"
        variant="tag"
        tone="warning"
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {`${formatCount(length, 'cell')} ${length === 1 ? 'stands' : 'stand'}\u00A0out`}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  button: {
    ...getTintStyle(palette, 'warning'),
    minHeight: MIN_TOUCH_SIZE,
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: CONTROL_RADIUS - 4,
    borderWidth: 1,
  },
  label: { textAlign: 'center' },
}));
