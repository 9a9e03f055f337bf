import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../text/AppText';
import type { TrimTable } from '../../domain/fuelMap/trimTable';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { getTrimColorScale } from '../../theme/heat';
import { usePalette } from '../../theme/paletteContext';
import { formatSigned } from '../../utils/format';

const GAP = 3;
const MIN_COLUMN_PITCH = 42;
/** The visible edge of the next column. It shows that the grid scrolls, and has no digit. */
const OVERHANG_WIDTH = 4;
const TEXT_PROPS = { variant: 'number', maxFontSizeMultiplier: 1.2, numberOfLines: 1 } as const;

/** The trims of a table that cannot be edited. The throttle axis stays in view. */
export const ReadOnlyGrid = memo(function ReadOnlyGrid({ table }: { table: TrimTable }) {
  const { rpmBreakpoints, tpsBreakpoints, cells } = table;
  const getTrimColor = getTrimColorScale(usePalette());
  const { size, handleLayout } = useLayoutSize();
  const width = (size?.width ?? 300) - OVERHANG_WIDTH;
  const columnPitch = width / Math.floor(width / MIN_COLUMN_PITCH);
  const cellStyle = [styles.text, { width: columnPitch - GAP }];
  return (
    <View style={styles.row}>
      <View style={styles.column}>
        {['%', ...tpsBreakpoints].map((label) => (
          <AppText
            key={label}
            {...TEXT_PROPS}
            tone="secondary"
            style={[styles.text, styles.tpsLabel]}
          >
            {label}
          </AppText>
        ))}
      </View>
      <ScrollView horizontal tabIndex={0} snapToInterval={columnPitch} onLayout={handleLayout}>
        <View style={styles.column}>
          <View style={styles.row}>
            {rpmBreakpoints.map((rpm) => (
              <AppText key={rpm} {...TEXT_PROPS} tone="secondary" style={cellStyle}>
                {rpm}
              </AppText>
            ))}
          </View>
          {cells.map((row, rowIndex) => (
            <View key={rowIndex} style={styles.row}>
              {row.map((trim, columnIndex) => (
                <AppText
                  key={columnIndex}
                  {...TEXT_PROPS}
                  testID={`cell-${rowIndex}-${columnIndex}`}
                  role="img"
                  aria-label={`${rpmBreakpoints[columnIndex]} rpm, ${tpsBreakpoints[rowIndex]} % throttle: ${trim}`}
                  style={[cellStyle, styles.trim, { backgroundColor: getTrimColor(trim) }]}
                >
                  {formatSigned(trim)}
                </AppText>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GAP },
  column: { gap: GAP },
  text: { fontSize: 11, lineHeight: 32, textAlign: 'center' },
  tpsLabel: { textAlign: 'right', paddingRight: 3 },
  trim: { fontSize: 14, borderRadius: 6, overflow: 'hidden' },
});
