import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** The size of the view that is given `handleLayout`; null until it has been measured. */
export function useLayoutSize() {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    // A covered screen can measure as empty, and returns at its previous size.
    if (width > 0 && (width !== size?.width || height !== size.height)) setSize({ width, height });
  }

  return { size, handleLayout };
}
