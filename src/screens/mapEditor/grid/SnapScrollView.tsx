import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, type ReactNode } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import Animated, {
  useAnimatedRef,
  useScrollOffset,
  type SharedValue,
} from 'react-native-reanimated';
import type { CellPosition } from '../../../domain/fuelMap/trimTable';
import { useStore } from '../../../hooks/useStore';
import type { GridViewport } from './gridViewport';

interface SnapScrollViewProps {
  viewport: GridViewport;
  indexKey: keyof CellPosition;
  pitch: number;
  /** Receives the scroll offset. */
  sharedOffset?: SharedValue<number>;
  /** One for each row or column, since a browser snaps to the start of a child. */
  children: ReactNode;
}

/** Binds a scroll view to one axis of the viewport's window. It rests only on the edge of a cell. */
export function SnapScrollView(props: SnapScrollViewProps) {
  const { viewport, indexKey, pitch, sharedOffset, children } = props;
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const offset = useScrollOffset(scrollRef, sharedOffset);
  const offsetKey = indexKey === 'columnIndex' ? 'x' : 'y';
  const index = useStore(viewport.store, ({ window }) => window[indexKey]);
  const navigation = useNavigation();
  /** The last reported index, then those requested since. An event with another is the rider's scroll. */
  const expectedIndicesRef = useRef([0]);

  function scrollToIndex() {
    offset.set(index * pitch);
    scrollRef.current?.scrollTo({ [offsetKey]: index * pitch, animated: false });
  }
  const syncOffset = useEffectEvent(scrollToIndex);

  useLayoutEffect(() => {
    if (index === expectedIndicesRef.current.at(-1)) return;
    expectedIndicesRef.current = [...expectedIndicesRef.current, index];
    syncOffset();
  }, [index]);
  useLayoutEffect(() => syncOffset(), [pitch]);
  // A covered screen ignores `scrollTo`.
  useEffect(() => navigation.addListener('focus', () => syncOffset()), [navigation]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    if (!navigation.isFocused()) return;
    const newIndex = Math.round(nativeEvent.contentOffset[offsetKey] / pitch);
    const matchIndex = expectedIndicesRef.current.indexOf(newIndex);
    expectedIndicesRef.current =
      matchIndex < 0 ? [newIndex] : expectedIndicesRef.current.slice(matchIndex);
    if (matchIndex < 0) viewport.moveWindow({ [indexKey]: newIndex });
  }

  return (
    <Animated.ScrollView
      ref={scrollRef}
      horizontal={offsetKey === 'x'}
      nestedScrollEnabled
      // A browser has only `pagingEnabled`. On a phone, `snapToInterval` overrides it.
      pagingEnabled
      snapToInterval={pitch}
      decelerationRate="fast"
      // Overscroll would move the cells away from an axis.
      bounces={false}
      overScrollMode="never"
      showsHorizontalScrollIndicator={false}
      showsVerticalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={handleScroll}
      onContentSizeChange={scrollToIndex}
    >
      {children}
    </Animated.ScrollView>
  );
}
