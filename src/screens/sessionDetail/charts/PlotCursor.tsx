import { View } from 'react-native';
import { CHANNELS } from '../../../constants/channels';
import { containsTime, getFraction } from '../../../domain/recording/charts/timeWindow';
import { getChannelValue } from '../../../domain/recording/session';
import type { Size } from '../../../hooks/useLayoutSize';
import { useStore } from '../../../hooks/useStore';
import { createThemedStyles, usePalette } from '../../../theme/paletteContext';
import { useChartModel } from './chartContext';
import { useCursor } from './CursorProvider';
import type { Panel, ValueRange } from './panels';
import { projectPoint } from './plotGeometry';

const LINE_WIDTH = 1.5;
const DOT_SIZE = 8;

/** Plain views, because Android redraws a whole `Svg` after any change inside it. */
export function PlotCursor({ panel, ...plot }: Size & { panel: Panel; range: ValueRange }) {
  const styles = useStyles();
  const palette = usePalette();
  const window = useStore(useChartModel().viewport.store, (state) => state.window);
  const cursor = useCursor();
  if (!cursor || !containsTime(window, cursor.timeMs)) return null;

  const { timeMs, sample } = cursor;
  const translateX = getFraction(window, timeMs) * plot.width;
  return (
    <View testID="scrubber-cursor" style={[styles.line, { transform: [{ translateX }] }]}>
      {panel.channelKeys.map((channelKey) => {
        const value = sample && getChannelValue(sample, channelKey);
        if (value === null) return null;
        const top = projectPoint({ ...plot, window }, { t: timeMs, value }).y - DOT_SIZE / 2;
        const backgroundColor = palette[CHANNELS[channelKey].tone];
        return <View key={channelKey} style={[styles.dot, { top, backgroundColor }]} />;
      })}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -LINE_WIDTH / 2,
    width: LINE_WIDTH,
    backgroundColor: palette.text,
  },
  dot: {
    position: 'absolute',
    left: (LINE_WIDTH - DOT_SIZE) / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderWidth: LINE_WIDTH,
    borderColor: palette.text,
  },
}));
