import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** The size of the view that is given `handleLayout`; null until it has been measured. */
export function useLayoutSize() {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A covered screen can measure as empty, and returns at its previous size.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  return { size, handleLayout };
}
