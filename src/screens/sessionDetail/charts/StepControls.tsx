import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/controls/IconButton';
import { AppText } from '../../../components/text/AppText';
import { EVENT_KINDS } from '../../../constants/sessionEvents';
import {
  findAdjacentEventIndex,
  findCurrentEventIndex,
} from '../../../domain/recording/charts/eventStepping';
import { useAction } from '../../../hooks/useAction';
import { useIsLandscape } from '../../../hooks/useIsLandscape';
import { useServices } from '../../../hooks/useServices';
import { useStore } from '../../../hooks/useStore';
import { formatCount, formatPreciseDuration, MISSING_VALUE } from '../../../utils/format';
import { getElement } from '../../../utils/getElement';
import { useChartModel } from './chartContext';
import { ChartText, MAX_FONT_SCALE } from './ChartText';
import { useCursor } from './CursorProvider';

interface StepButtonProps {
  direction: 1 | -1;
  icon: string;
  label: string;
}

function SampleStepButton({ direction, ...buttonProps }: StepButtonProps) {
  const { findSampleAt, findAdjacentSample } = useServices().sessionCharts;
  const { session, viewport } = useChartModel();
  const step = useAction(async () => {
    const { cursorMs } = viewport.store.getState();
    const sample = await findSampleAt(session.id, cursorMs);
    const adjacentSample = await findAdjacentSample(session.id, sample?.t ?? cursorMs, direction);
    if (adjacentSample) viewport.moveCursor(adjacentSample.t);
  });
  return <IconButton {...buttonProps} isRepeatable onPress={step.run} />;
}

function EventStepButton({ direction, ...buttonProps }: StepButtonProps) {
  const { events, viewport } = useChartModel();
  const index = useStore(viewport.store, (state) =>
    findAdjacentEventIndex(events, state, direction),
  );
  return (
    <IconButton
      {...buttonProps}
      isRepeatable
      isDisabled={index < 0}
      onPress={() => viewport.showEvent(getElement(events, index), index)}
    />
  );
}

/** The cursor's time, and the event under it. */
function CursorCaption() {
  const { events, viewport } = useChartModel();
  const cursor = useCursor();
  const index = useStore(viewport.store, (state) => findCurrentEventIndex(events, state));
  const event = events[index];
  const eventKind = event && EVENT_KINDS[event.kind];

  return (
    <View accessible style={styles.caption}>
      <AppText testID="sample-time" variant="number" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {cursor ? formatPreciseDuration(cursor.timeMs) : MISSING_VALUE}
      </AppText>
      {events.length > 0 && (
        <ChartText testID="cursor-event" style={styles.eventText}>
          {eventKind && (
            <ChartText variant="tag" tone={eventKind.tone} style={styles.eventText}>
              {`${eventKind.label}\n`}
            </ChartText>
          )}
          {eventKind
            ? `Event ${index + 1} of ${events.length}`
            : formatCount(events.length, 'event')}
        </ChartText>
      )}
    </View>
  );
}

export const StepControls = memo(function StepControls() {
  const isLandscape = useIsLandscape();
  return (
    <>
      {isLandscape && <CursorCaption />}
      <View style={styles.row}>
        <EventStepButton direction={-1} icon="step-backward" label="Previous event" />
        <SampleStepButton direction={-1} icon="chevron-left" label="Previous sample" />
        {!isLandscape && (
          <View style={styles.center}>
            <CursorCaption />
          </View>
        )}
        <SampleStepButton direction={1} icon="chevron-right" label="Next sample" />
        <EventStepButton direction={1} icon="step-forward" label="Next event" />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 6 },
  center: { flex: 1 },
  // A fixed height keeps the charts still when the cursor enters an event.
  caption: { height: 48, alignItems: 'center', justifyContent: 'center' },
  eventText: { fontSize: 12, lineHeight: 14, textAlign: 'center' },
});
