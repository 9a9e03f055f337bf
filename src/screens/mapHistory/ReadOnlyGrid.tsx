import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/text/AppText';
import type { TrimTable } from '../../domain/fuelMap/trimTable';
import { getTrimColorScale } from '../../theme/heat';
import { usePalette } from '../../theme/paletteContext';
import { formatSigned } from '../../utils/format';

const TEXT_PROPS = { variant: 'number', maxFontSizeMultiplier: 1.2, numberOfLines: 1 } as const;

/** The trims of a table that cannot be edited. The throttle axis stays in view. */
export const ReadOnlyGrid = memo(function ReadOnlyGrid({ table }: { table: TrimTable }) {
  const { rpmBreakpoints, tpsBreakpoints, cells } = table;
  const getTrimColor = getTrimColorScale(usePalette());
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
      <ScrollView horizontal tabIndex={0}>
        <View style={styles.column}>
          <View style={styles.row}>
            {rpmBreakpoints.map((rpm) => (
              <AppText
                key={rpm}
                {...TEXT_PROPS}
                tone="secondary"
                style={[styles.text, styles.cell]}
              >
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
                  style={[
                    styles.text,
                    styles.cell,
                    styles.trim,
                    { backgroundColor: getTrimColor(trim) },
                  ]}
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
  row: { flexDirection: 'row', gap: 3 },
  column: { gap: 3 },
  text: { fontSize: 11, lineHeight: 32, textAlign: 'center' },
  tpsLabel: { textAlign: 'right', paddingRight: 3 },
  cell: { width: 42 },
  trim: { fontSize: 14, borderRadius: 6, overflow: 'hidden' },
});
