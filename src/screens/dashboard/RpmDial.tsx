import range from 'lodash/range';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path, Text as SvgText } from 'react-native-svg';
import type { RpmScale } from '../../domain/display/gaugeScales';
import { useGaugePositionPct, useIsTelemetryStale } from '../../hooks/useTelemetry';
import { DISABLED_OPACITY } from '../../theme/metrics';
import { applyOpacity } from '../../theme/palette';
import { usePalette } from '../../theme/paletteContext';
import { FONT_FAMILIES } from '../../theme/typography';
import type { DialGeometry } from './dialGeometry';

/** Distances from the centre, as multiples of the radius. */
const RADIUS_RATIOS = { tickStart: 0.9, minorTickEnd: 0.87, majorTickEnd: 0.84, label: 0.73 };

interface DialProps {
  dial: DialGeometry;
  scale: RpmScale;
}

function Tick({ dial, scale, rpm }: DialProps & { rpm: number }) {
  const color = usePalette().secondary;
  const positionPct = (rpm / scale.max) * 100;
  const isMajor = rpm % scale.labelStep === 0;
  const start = dial.getPoint(positionPct, RADIUS_RATIOS.tickStart);
  const end = dial.getPoint(positionPct, RADIUS_RATIOS[isMajor ? 'majorTickEnd' : 'minorTickEnd']);
  const label = dial.getPoint(positionPct, RADIUS_RATIOS.label);
  const fontSize = Math.max(11, dial.radius * 0.095);
  return (
    <>
      <Line x1={start.x} y1={start.y} x2={end.x} y2={end.y} stroke={color} strokeWidth={2} />
      {isMajor && (
        <SvgText
          transform={`translate(${label.x} ${label.y + fontSize * 0.36})`}
          fill={color}
          fontFamily={FONT_FAMILIES.semiBold}
          fontSize={fontSize}
          textAnchor="middle"
        >
          {String(rpm / 1000)}
        </SvgText>
      )}
    </>
  );
}

function getArcProps(dial: DialGeometry, positionPct: number) {
  const { strokeWidth, getArcPath } = dial;
  return { d: getArcPath(positionPct), strokeWidth, strokeLinecap: 'round', fill: 'none' } as const;
}

function LiveArc({ dial, scale }: DialProps) {
  const { accentFill, secondary } = usePalette();
  const color = useIsTelemetryStale() ? applyOpacity(secondary, DISABLED_OPACITY) : accentFill;
  const positionPct = useGaugePositionPct('rpm', scale);
  return positionPct ? <Path {...getArcProps(dial, positionPct)} stroke={color} /> : null;
}

/** The arc has an `Svg` of its own, because a phone redraws a whole `Svg` when any part changes. */
export function RpmDial({ dial, scale }: DialProps) {
  return (
    <View aria-hidden testID="gauge-rpm" style={StyleSheet.absoluteFill}>
      <Svg {...dial.size}>
        <Path {...getArcProps(dial, 100)} stroke={usePalette().border} />
        {range(0, scale.max + 1, scale.labelStep / 2).map((rpm) => (
          <Tick key={rpm} dial={dial} scale={scale} rpm={rpm} />
        ))}
      </Svg>
      <Svg {...dial.size} style={StyleSheet.absoluteFill}>
        <LiveArc dial={dial} scale={scale} />
      </Svg>
    </View>
  );
}
