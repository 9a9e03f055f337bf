import { AppState } from 'react-native';
import type { AppLifecycle } from '../appLifecycle';

export const nativeAppLifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState !== 'background',
  onForegroundChange(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS is `inactive` under a system prompt and between the other two states.
      if (state !== 'inactive') listener(state !== 'background');
    });
    return () => subscription.remove();
  },
};
