import type { AppDependencies } from '../../src/platform/appDependencies';
import type { PickedFile } from '../../src/platform/fileAccess';
import type { HapticPattern, Phone } from '../../src/platform/phone';
import { createEmitter } from '../../src/utils/emitter';
import { createScratchDatabase, getScratchDatabase } from './scratchDatabases';

export function createPickedFile(name: string, bytes: Uint8Array): PickedFile {
  return {
    name,
    byteCount: bytes.length,
    readBytes: async (byteOffset, byteCount) =>
      Uint8Array.from(bytes.subarray(byteOffset, byteOffset + byteCount)),
    createScratchDatabase: () => createScratchDatabase(bytes),
  };
}

/** In-memory phone facilities. `state` records their effects and sets the picker's result. */
export function createFakePhone(
  getBatteryStatus: Phone['getBatteryStatus'],
  canRunTimers: boolean,
) {
  const foregroundChanges = createEmitter<boolean>();
  const state = {
    isForeground: true,
    isBackgroundTaskRunning: false,
    keepAwakeCount: 0,
    playedHaptics: [] as HapticPattern[],
    sharedFiles: [] as { fileName: string; text: string }[],
    sharedDatabases: [] as { fileName: string; bytes: Uint8Array }[],
    fileToPick: null as PickedFile | null,
  };

  const adapters: Pick<AppDependencies, 'phone' | 'files' | 'lifecycle' | 'backgroundTask'> = {
    phone: {
      appVersion: '1.0.0',
      getBatteryStatus,
      playHaptic: (pattern) => void state.playedHaptics.push(pattern),
      keepScreenAwake() {
        state.keepAwakeCount++;
        return () => void state.keepAwakeCount--;
      },
    },
    files: {
      pickFile: async () => state.fileToPick,
      async shareTextFile(fileName, _mimeType, writeContent) {
        let text = '';
        await writeContent((part) => (text += part));
        state.sharedFiles.push({ fileName, text });
      },
      async shareDatabaseFile(fileName, writeContent) {
        const scratch = await createScratchDatabase();
        try {
          await writeContent(scratch.path);
          state.sharedDatabases.push({
            fileName,
            bytes: getScratchDatabase(scratch.path).export(),
          });
        } finally {
          await scratch.delete();
        }
      },
      deleteCachedFiles: async () => void (state.sharedFiles = []),
    },
    lifecycle: {
      isForeground: () => state.isForeground,
      onForegroundChange: foregroundChanges.subscribe,
    },
    backgroundTask: {
      canRunTimers,
      start: async () => void (state.isBackgroundTaskRunning = true),
      stop: async () => void (state.isBackgroundTaskRunning = false),
    },
  };

  return {
    adapters,
    state,
    setForeground(isForeground: boolean) {
      state.isForeground = isForeground;
      foregroundChanges.emit(isForeground);
    },
    getLifecycleListenerCount: foregroundChanges.getListenerCount,
  };
}
