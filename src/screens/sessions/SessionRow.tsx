import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import compact from 'lodash/compact';
import { memo, useEffect, useRef, type Dispatch, type SetStateAction } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '../../components/text/AppText';
import { Button } from '../../components/controls/Button';
import { Icon } from '../../components/text/Icon';
import { IconChip } from '../../components/text/IconChip';
import { ListRow } from '../../components/list/ListRow';
import { SessionStatePill } from './SessionStatePill';
import { StatusPill } from '../../components/text/StatusPill';
import { VERDICT_LABELS } from '../../constants/verdictMessages';
import { formatSessionSize, formatSessionSubtitle } from '../../domain/recording/session';
import { useDeleteSession } from '../../hooks/useDeleteSession';
import type { SessionListItem } from '../../services/report/sessionItems';
import { CARD_GAP } from '../../theme/metrics';

interface SessionRowProps {
  session: SessionListItem;
  /** True for at most one row of the list. */
  isSwiped: boolean;
  setSwipedId: Dispatch<SetStateAction<string | null>>;
}

export const SessionRow = memo(function SessionRow(props: SessionRowProps) {
  const { session, isSwiped, setSwipedId } = props;
  const navigation = useNavigation();
  const deleteSession = useDeleteSession(session);
  const swipeableRef = useRef<SwipeableMethods>(null);
  const sizeText = formatSessionSize(session);
  const verdict = session.verdict && VERDICT_LABELS[session.verdict];
  const facts = compact([
    formatSessionSubtitle(session) && `At ${dayjs(session.startedAt).format('HH:mm')}`,
    session.mapName,
  ]);

  useEffect(() => {
    const swipeable = swipeableRef.current;
    return isSwiped ? () => swipeable?.close() : undefined;
  }, [isSwiped]);

  function openSession() {
    // The release that ends a swipe can also be reported as a tap.
    if (!isSwiped) navigation.navigate('SessionDetail', { sessionId: session.id });
  }

  function requestDeletion() {
    swipeableRef.current?.close();
    deleteSession.run();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setSwipedId(session.id)}
      onSwipeableClose={() => setSwipedId((id) => (id === session.id ? null : id))}
      renderRightActions={() => (
        <View style={styles.actions}>
          {isSwiped && (
            <Button
              variant="danger"
              label="Delete"
              style={styles.action}
              onPress={requestDeletion}
            />
          )}
        </View>
      )}
    >
      <ListRow
        testID="session-row"
        title={session.name}
        subtitle={facts.join(' · ') || undefined}
        leading={
          <IconChip
            icon={verdict?.icon ?? 'motorcycle'}
            tone={verdict?.tone ?? 'secondary'}
            size={40}
          />
        }
        trailing={<Icon name="chevron-right" tone="secondary" size={13} />}
        onPress={openSession}
      >
        {sizeText !== null && <AppText variant="caption">{sizeText}</AppText>}
        <View style={styles.pills}>
          {verdict && <StatusPill label={verdict.title} tone={verdict.tone} />}
          <SessionStatePill session={session} />
        </View>
      </ListRow>
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  actions: { width: 120, paddingLeft: CARD_GAP },
  action: { flex: 1, paddingHorizontal: 4 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, paddingTop: 3 },
});
