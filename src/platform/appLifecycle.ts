import type { Subscribe } from '../utils/emitter';

export interface AppLifecycle {
  isForeground: () => boolean;
  /** Emits the new value of `isForeground`. */
  onForegroundChange: Subscribe<boolean>;
}
