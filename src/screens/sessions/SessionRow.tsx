import { useNavigation } from '@react-navigation/native';
import { memo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '../../components/text/AppText';
import { Button } from '../../components/controls/Button';
import { Icon } from '../../components/text/Icon';
import { IconChip } from '../../components/text/IconChip';
import { ListRow } from '../../components/list/ListRow';
import { SessionStatePill } from '../../components/recording/SessionStatePill';
import {
  formatSessionSize,
  formatSessionSubtitle,
  type SessionHeader,
} from '../../domain/recording/session';
import { useDeleteSession } from '../../hooks/useDeleteSession';
import { CARD_GAP } from '../../theme/metrics';

export const SessionRow = memo(function SessionRow({ session }: { session: SessionHeader }) {
  const navigation = useNavigation();
  const deleteSession = useDeleteSession(session);
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);
  const sizeText = formatSessionSize(session);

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
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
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
        subtitle={formatSessionSubtitle(session)}
        leading={<IconChip icon="motorcycle" size={40} />}
        trailing={<Icon name="chevron-right" tone="secondary" size={13} />}
        onPress={openSession}
      >
        <View style={styles.details}>
          {sizeText !== null && <AppText variant="caption">{sizeText}</AppText>}
          <SessionStatePill session={session} />
        </View>
      </ListRow>
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  actions: { width: 120, paddingLeft: CARD_GAP },
  action: { flex: 1, paddingHorizontal: 4 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 4,
  },
});
