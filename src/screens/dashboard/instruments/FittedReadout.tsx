import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { LiveValue } from '../../../components/readout/LiveValue';
import { AppText, type AppTextProps } from '../../../components/text/AppText';
import type { ChannelKey } from '../../../domain/ecu/telemetry';
import { useLayoutSize, type Size } from '../../../hooks/useLayoutSize';
import { useChannelUnit } from '../../../hooks/usePreferences';

/** Multiples of the number's font size. */
const DIGIT_WIDTH_RATIO = 0.61;
const LINE_HEIGHT_RATIO = 1.15;
const UNIT_SIZE_RATIO = 0.3;
const MIN_UNIT_FONT_SIZE = 12;
/** The widest unit's characters, and the gap before them, as a multiple of its font size. */
const UNIT_WIDTH_RATIOS = { perCharacter: 0.5, fixed: 0.8 };
/** Fits every instrument. It applies until the first layout. */
const INITIAL_SIZE = { width: 64, height: 24 };

/** `digitCount` is the length of a channel's longest text. */
const CHANNEL_READOUTS: Record<ChannelKey, { testID: string; digitCount: number }> = {
  rpm: { testID: 'value-rpm', digitCount: 5 },
  tpsPct: { testID: 'value-tps', digitCount: 3 },
  afr: { testID: 'value-afr', digitCount: 4 },
  coolantC: { testID: 'value-coolant', digitCount: 3 },
  intakeC: { testID: 'value-intake', digitCount: 3 },
};

function fitFontSizes({ width, height }: Size, digitCount: number, unitSymbol?: string) {
  const { perCharacter, fixed } = UNIT_WIDTH_RATIOS;
  const unitWidthRatio = unitSymbol ? unitSymbol.length * perCharacter + fixed : 0;
  const numberWidthRatio = digitCount * DIGIT_WIDTH_RATIO;
  const fontSize = Math.floor(
    Math.min(
      height / LINE_HEIGHT_RATIO,
      width / (numberWidthRatio + unitWidthRatio * UNIT_SIZE_RATIO),
      (width - unitWidthRatio * MIN_UNIT_FONT_SIZE) / numberWidthRatio,
    ),
  );
  return {
    fontSize: Math.max(MIN_UNIT_FONT_SIZE, fontSize),
    unitFontSize: Math.max(MIN_UNIT_FONT_SIZE, Math.floor(fontSize * UNIT_SIZE_RATIO)),
  };
}

interface FittedReadoutProps extends Pick<ViewStyle, 'justifyContent'> {
  digitCount: number;
  unitSymbol?: string;
  renderNumber: (textProps: AppTextProps) => ReactNode;
}

/** Fills its parent with the largest number that fits. A new value lays out nothing outside it. */
export function FittedReadout(props: FittedReadoutProps) {
  const { digitCount, unitSymbol, justifyContent, renderNumber } = props;
  const { size, handleLayout } = useLayoutSize();
  const { fontSize, unitFontSize } = fitFontSizes(size ?? INITIAL_SIZE, digitCount, unitSymbol);
  const lineHeight = Math.floor(fontSize * LINE_HEIGHT_RATIO);
  const lineStyle = {
    width: size?.width,
    height: lineHeight,
    gap: unitFontSize / 4,
    justifyContent,
  };
  return (
    <View style={styles.container} onLayout={handleLayout}>
      <View style={[styles.line, lineStyle]}>
        {renderNumber({ allowFontScaling: false, style: { fontSize, lineHeight } })}
        {unitSymbol !== undefined && (
          <AppText
            variant="tag"
            tone="secondary"
            allowFontScaling={false}
            style={{ fontSize: unitFontSize }}
          >
            {unitSymbol}
          </AppText>
        )}
      </View>
    </View>
  );
}

interface FittedValueProps extends Pick<ViewStyle, 'justifyContent'> {
  channelKey: ChannelKey;
  hasUnit?: boolean;
}

export function FittedValue({ channelKey, hasUnit = false, justifyContent }: FittedValueProps) {
  const { testID, digitCount } = CHANNEL_READOUTS[channelKey];
  const { symbol } = useChannelUnit(channelKey);
  return (
    <FittedReadout
      digitCount={digitCount}
      unitSymbol={hasUnit ? symbol : undefined}
      justifyContent={justifyContent}
      renderNumber={(props) => <LiveValue testID={testID} channelKey={channelKey} {...props} />}
    />
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  line: { position: 'absolute', flexDirection: 'row', alignItems: 'baseline', overflow: 'hidden' },
});
