import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import noop from 'lodash/noop';
import once from 'lodash/once';
import type { Phone } from '../phone';
import { nativeAppLifecycle } from './nativeAppLifecycle';

const TAG = 'mainjet';

export function createScreenWakeLock(): Phone['keepScreenAwake'] {
  let holderCount = 0;

  /**
   * On Android the library flags the window only for its first tag, and a recreated activity has a
   * new window, so the tag is removed first. Both calls reject while there is no activity.
   */
  function applyLock() {
    deactivateKeepAwake(TAG).catch(noop);
    if (holderCount > 0) activateKeepAwakeAsync(TAG).catch(noop);
  }

  return () => {
    holderCount++;
    applyLock();
    const unsubscribe = nativeAppLifecycle.onForegroundChange(applyLock);
    return once(() => {
      unsubscribe();
      holderCount--;
      applyLock();
    });
  };
}
