import { AppState } from 'react-native';
import type { AppLifecycle } from '../appLifecycle';

export const nativeAppLifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState !== 'background',
  onForegroundChange(listener) {
    let wasForeground = nativeAppLifecycle.isForeground();
    const subscription = AppState.addEventListener('change', (state) => {
      const isForeground = state !== 'background';
      // iOS is `inactive` under a system prompt and between the other two states.
      if (state === 'inactive' || isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};
