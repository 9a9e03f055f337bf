import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** Behaves as on Android, where only the first and the last tag change the activity's window. */
export function installFakeKeepAwake() {
  const tags = new Set<string>();
  const activityWindow = { isKeptOn: false };
  jest.mocked(activateKeepAwakeAsync).mockImplementation(async (tag) => {
    if (tags.size === 0) activityWindow.isKeptOn = true;
    tags.add(tag);
  });
  jest.mocked(deactivateKeepAwake).mockImplementation(async (tag) => {
    if (tags.delete(tag) && tags.size === 0) activityWindow.isKeptOn = false;
  });
  return activityWindow;
}
