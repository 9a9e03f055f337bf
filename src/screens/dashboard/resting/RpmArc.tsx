import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getGaugePositionPct, type RpmScale } from '../../../domain/display/gaugeScales';
import { useIsTelemetryStale, useTelemetry } from '../../../hooks/useTelemetry';
import { usePalette } from '../../../theme/paletteContext';
import { getDialAngle, type DialGeometry } from './dialGeometry';

/** Each is under a quarter of a circle, so that adjacent segments overlap. */
const SEGMENTS = [
  { startPct: 0, endPct: 33 },
  { startPct: 33, endPct: 66 },
  { startPct: 66, endPct: 100 },
];

interface ArcSegmentProps {
  scale: RpmScale;
  startPct: number;
  endPct: number;
  diameter: number;
  children: ReactNode;
}

/** Rotates `children` to the live RPM, and stops at `endPct`. */
function ArcSegment({ scale, startPct, endPct, diameter, children }: ArcSegmentProps) {
  const positionPct = useTelemetry(({ telemetry }) => {
    const rpmPct = getGaugePositionPct(telemetry?.rpm ?? 0, scale);
    return rpmPct > startPct ? Math.min(rpmPct, endPct) : null;
  });
  if (positionPct === null) return null;
  const transform = [{ rotate: `${getDialAngle(positionPct)}rad` }];
  return (
    <View style={{ position: 'absolute', width: diameter, height: diameter, transform }}>
      {children}
    </View>
  );
}

/**
 * Quarters of a ring that rotate into view from below the dial, which clips them. A frame changes
 * one transform; a changed SVG path would make a phone redraw the whole bitmap.
 */
export function RpmArc({ dial, scale }: { dial: DialGeometry; scale: RpmScale }) {
  const borderColor = usePalette()[useIsTelemetryStale() ? 'secondary' : 'accentFill'];
  const diameter = dial.size.width;
  const radius = diameter / 2;
  const ringStyle = { borderRadius: radius, borderWidth: dial.strokeWidth, borderColor };
  return SEGMENTS.map((segment) => (
    <ArcSegment key={segment.startPct} {...segment} scale={scale} diameter={diameter}>
      <View style={{ width: radius, height: radius, overflow: 'hidden' }}>
        <View style={[{ width: diameter, height: diameter }, ringStyle]} />
      </View>
    </ArcSegment>
  ));
}
