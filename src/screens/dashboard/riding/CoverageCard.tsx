import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { CellOutline } from '../../../components/fuelMap/CellOutline';
import { MapPicture } from '../../../components/fuelMap/MapPicture';
import { AppText } from '../../../components/text/AppText';
import { REJECTION_MESSAGES } from '../../../constants/tuningMessages';
import { mapCells, type TableAxes } from '../../../domain/fuelMap/trimTable';
import type { Coverage } from '../../../domain/recording/coverage';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useFocusedStore } from '../../../hooks/useFocusedStore';
import { useLiveCell } from '../../../hooks/useLiveCell';
import { useServices } from '../../../hooks/useServices';
import { limitToSlowRate } from '../../../store/rateLimits';
import { applyOpacity } from '../../../theme/palette';
import { usePalette } from '../../../theme/paletteContext';
import { formatCount } from '../../../utils/format';
import { getElement } from '../../../utils/getElement';
import { InstrumentLabel, InstrumentTile } from '../instruments/InstrumentTile';

/** From level 1. */
const LEVEL_OPACITIES = [0.25, 0.55, 1];

function describeCoverage({ grid, usableSeconds, warmUpRejection }: Coverage): string {
  if (!grid) return '';
  if (usableSeconds >= 60) return formatCount(Math.floor(usableSeconds / 60), 'usable minute');
  if (usableSeconds > 0) return 'Under 1 usable minute';
  return warmUpRejection ? REJECTION_MESSAGES[warmUpRejection].title : 'Nothing usable yet';
}

function LiveCell({ axes }: { axes: TableAxes }) {
  const liveCell = useLiveCell(axes, limitToSlowRate);
  return liveCell && <CellOutline testID="coverage-live-cell" cells={liveCell} tone="text" />;
}

function CoveragePicture({ axes, levels }: NonNullable<Coverage['grid']>) {
  const { live, raised } = usePalette();
  const { size, handleLayout } = useLayoutSize();
  const colors = useMemo(() => {
    const levelColors = [raised, ...LEVEL_OPACITIES.map((opacity) => applyOpacity(live, opacity))];
    return mapCells(levels, (level) => getElement(levelColors, level));
  }, [levels, live, raised]);
  return (
    <View testID="coverage-map" style={styles.body} onLayout={handleLayout}>
      {size && (
        <View style={styles.picture}>
          <MapPicture colors={colors} {...size} gap={size.height < 100 ? 1 : 2}>
            <LiveCell axes={axes} />
          </MapPicture>
        </View>
      )}
    </View>
  );
}

/** It states what the ride has covered, and sets no goal that would urge a rider on. */
export function CoverageCard() {
  const store = limitToSlowRate(useServices().recorder.store);
  const grid = useFocusedStore(store, ({ coverage }) => coverage?.grid);
  const summary = useFocusedStore(store, ({ coverage }) => coverage && describeCoverage(coverage));
  return (
    <InstrumentTile>
      <View style={styles.header}>
        <InstrumentLabel>Covered so far</InstrumentLabel>
        <InstrumentLabel testID="coverage-summary" variant="caption" style={styles.summary}>
          {summary}
        </InstrumentLabel>
      </View>
      {grid ? (
        <CoveragePicture {...grid} />
      ) : (
        <View style={styles.body}>
          <AppText variant="caption" maxFontSizeMultiplier={1.2}>
            No map is stored with this ride, so it cannot be tuned from.
          </AppText>
        </View>
      )}
    </InstrumentTile>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  summary: { flex: 1, textAlign: 'right' },
  body: { flex: 1, justifyContent: 'center', marginVertical: 3 },
  picture: { position: 'absolute' },
});
