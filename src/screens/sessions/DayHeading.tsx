import dayjs from 'dayjs';
import upperFirst from 'lodash/upperFirst';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/text/AppText';
import { useServices } from '../../hooks/useServices';
import { formatRecentDay } from '../../utils/format';

interface DayHeadingProps {
  startedAt: string;
  /** That of the row above. On the same day there is no heading. */
  precedingStartedAt: string | undefined;
}

export function DayHeading({ startedAt, precedingStartedAt }: DayHeadingProps) {
  const { clock } = useServices();
  if (precedingStartedAt && dayjs(startedAt).isSame(precedingStartedAt, 'day')) return null;
  return (
    <AppText role="heading" variant="label" tone="secondary" style={styles.heading}>
      {upperFirst(formatRecentDay(startedAt, clock.getWallMs()))}
    </AppText>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: 4, paddingBottom: 8 } });
