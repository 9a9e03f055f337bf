import debounce from 'lodash/debounce';
import { useEffect, useMemo, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import Animated, {
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  type SharedValue,
} from 'react-native-reanimated';

const REALIGN_DELAY_MS = 200;

/** Keeps its vertical offset equal to `offset`, on the UI thread. */
export function FollowerScrollView({
  offset,
  children,
}: {
  offset: SharedValue<number>;
  children: ReactNode;
}) {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();

  useAnimatedReaction(
    () => offset.get(),
    (y) => scrollTo(scrollRef, 0, y, false),
  );

  // A resize or a change of focus also scrolls this view, which would mislabel the rows.
  const realign = useMemo(
    () =>
      debounce(
        (scrollView: ScrollView | null) =>
          scrollView?.scrollTo({ y: offset.get(), animated: false }),
        REALIGN_DELAY_MS,
      ),
    [offset],
  );
  useEffect(() => () => realign.cancel(), [realign]);

  return (
    <Animated.ScrollView
      ref={scrollRef}
      scrollEnabled={false}
      showsVerticalScrollIndicator={false}
      onScroll={() => realign(scrollRef.current)}
      onContentSizeChange={() => realign(scrollRef.current)}
    >
      {children}
    </Animated.ScrollView>
  );
}
