import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/text/AppText';
import { CHANNELS } from '../../../constants/channels';
import { formatInUnit } from '../../../domain/display/units';
import type { ChannelKey } from '../../../domain/ecu/telemetry';
import { getChannelValue, type Sample } from '../../../domain/recording/session';
import type { Tone } from '../../../theme/palette';
import { useChartModel } from './chartContext';
import { ChartText, MAX_FONT_SCALE } from './ChartText';
import { useCursor } from './CursorProvider';
import { getBandColor } from './PlotDrawing';
import { useReviewUnit } from './useReviewUnit';

const STATISTIC_NAMES = ['min', 'mean', 'max'] as const;

interface CursorValueProps {
  testID: string;
  channelKey: ChannelKey;
  tone: Tone;
  selectValue: (sample: Sample) => number | null;
}

function CursorValue({ channelKey, selectValue, ...textProps }: CursorValueProps) {
  const unit = useReviewUnit(channelKey);
  const sample = useCursor()?.sample;
  return (
    <AppText
      variant="number"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.value}
      {...textProps}
    >
      {formatInUnit(sample && selectValue(sample), unit)}
    </AppText>
  );
}

function HeaderRow(props: CursorValueProps & { label: string; children: ReactNode }) {
  const { label, children, ...valueProps } = props;
  const { symbol } = useReviewUnit(props.channelKey);
  return (
    <View accessible style={styles.row}>
      <AppText
        variant="tag"
        tone={props.tone}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
      <View style={styles.details}>{children}</View>
      <CursorValue {...valueProps} />
      <ChartText style={styles.unit}>{symbol}</ChartText>
    </View>
  );
}

/** A channel's name, its statistics over the whole ride, and its value at the cursor. */
export const ChannelHeader = memo(function ChannelHeader({
  channelKey,
}: {
  channelKey: ChannelKey;
}) {
  const { summary, getTargetAfr } = useChartModel();
  const unit = useReviewUnit(channelKey);
  const { label, tone } = CHANNELS[channelKey];
  const statistics = summary.channels[channelKey];

  return (
    <>
      <HeaderRow
        testID={`sample-${channelKey}`}
        label={label}
        tone={tone}
        channelKey={channelKey}
        selectValue={(sample) => getChannelValue(sample, channelKey)}
      >
        {statistics &&
          STATISTIC_NAMES.map((name) => (
            <ChartText key={name}>
              {name}{' '}
              <ChartText testID={`${name}-${channelKey}`} tone="text">
                {formatInUnit(statistics[name], unit)}
              </ChartText>
            </ChartText>
          ))}
      </HeaderRow>
      {channelKey === 'afr' && statistics && (
        <HeaderRow
          testID="target-afr"
          label="Target"
          tone="success"
          channelKey="afr"
          selectValue={({ tpsPct }) => getTargetAfr(tpsPct)}
        >
          <View style={styles.fuelCutSwatch} />
          <ChartText>fuel cut</ChartText>
        </HeaderRow>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { minWidth: 52 },
  details: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  value: { fontSize: 14, lineHeight: 16 },
  unit: { minWidth: 23, paddingLeft: 3 },
  fuelCutSwatch: {
    width: 14,
    height: 10,
    borderRadius: 2,
    backgroundColor: getBandColor('lessFuel'),
  },
});
