import type { ReactNode } from 'react';
import { EqualColumns } from '../../components/EqualColumns';
import { useIsLandscape } from '../../hooks/useIsLandscape';

/** Side by side in landscape. In portrait, `children` stay in the parent's column. */
export function LandscapeColumns({ children }: { children: ReactNode }) {
  return useIsLandscape() ? <EqualColumns>{children}</EqualColumns> : children;
}
