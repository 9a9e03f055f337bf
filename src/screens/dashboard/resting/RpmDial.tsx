import range from 'lodash/range';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Text as SvgText } from 'react-native-svg';
import type { RpmScale } from '../../../domain/display/gaugeScales';
import { usePalette } from '../../../theme/paletteContext';
import { FONT_FAMILIES } from '../../../theme/typography';
import type { DialGeometry } from './dialGeometry';
import { RpmArc } from './RpmArc';

/** Distances from the centre, as multiples of the radius. */
const RADIUS_RATIOS = { tickStart: 0.9, minorTickEnd: 0.87, majorTickEnd: 0.84, label: 0.73 };

interface DialProps {
  dial: DialGeometry;
  scale: RpmScale;
}

function Tick({ dial, scale, rpm }: DialProps & { rpm: number }) {
  const color = usePalette().secondary;
  const positionPct = (rpm / scale.max) * 100;
  const isMajor = rpm % scale.labelStepRpm === 0;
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

export function RpmDial({ dial, scale }: DialProps) {
  const { size, radius, strokeWidth } = dial;
  const center = size.width / 2;
  return (
    <View aria-hidden testID="gauge-rpm" style={styles.dial}>
      <Svg {...size}>
        <Circle
          cx={center}
          cy={center}
          r={radius}
          fill="none"
          stroke={usePalette().border}
          strokeWidth={strokeWidth}
        />
        {range(0, scale.max + 1, scale.labelStepRpm / 2).map((rpm) => (
          <Tick key={rpm} dial={dial} scale={scale} rpm={rpm} />
        ))}
      </Svg>
      <RpmArc dial={dial} scale={scale} />
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
});
