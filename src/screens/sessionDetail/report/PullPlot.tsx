import Svg, { Path, type PathProps } from 'react-native-svg';
import type { Size } from '../../../hooks/useLayoutSize';
import { usePalette } from '../../../theme/paletteContext';
import { buildLinePath } from '../charts/plotGeometry';
import type { buildPullPlot } from './pullSeries';

type Plot = NonNullable<ReturnType<typeof buildPullPlot>>;

export const LINE_TONES = {
  individual: 'accent',
  current: 'accent',
  previous: 'secondary',
  target: 'success',
} as const;

/** Each pull is drawn faintly behind the mean of all. */
export function PullPlot({ plot, width, height }: Size & { plot: Plot }) {
  const palette = usePalette();
  const window = { startMs: plot.rpmRange.min, endMs: plot.rpmRange.max };
  const gridPath = [1, height / 2, height - 1].map((y) => `M0 ${y}H${width}`).join('');
  const renderLine = (name: keyof typeof LINE_TONES, pathProps: PathProps) => (
    <Path
      testID={`pull-line-${name}`}
      d={buildLinePath({ width, height, window, range: plot.afrRange }, plot[name])}
      fill="none"
      stroke={palette[LINE_TONES[name]]}
      strokeLinecap="round"
      strokeLinejoin="round"
      {...pathProps}
    />
  );

  return (
    <Svg width={width} height={height}>
      <Path d={gridPath} stroke={palette.border} />
      {renderLine('individual', { strokeOpacity: 0.3 })}
      {renderLine('target', { strokeWidth: 1.5, strokeDasharray: '4 5' })}
      {plot.previous.length > 0 && renderLine('previous', { strokeWidth: 2 })}
      {renderLine('current', { strokeWidth: 3 })}
    </Svg>
  );
}
