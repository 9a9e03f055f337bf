import { CHANNELS } from '../constants/channels';
import type { Preferences } from '../domain/preferences/preferences';
import type { ChannelKey } from '../domain/ecu/telemetry';
import type { DisplayUnit } from '../domain/display/units';
import { useServices } from './useServices';
import { useStore } from './useStore';

export function usePreferences<Selection>(select: (preferences: Preferences) => Selection) {
  return useStore(useServices().preferences.store, select);
}

export function useIsLinked(): boolean {
  return usePreferences(({ linkedDeviceId }) => linkedDeviceId !== null);
}

export function useChannelUnit(channelKey: ChannelKey): DisplayUnit {
  return usePreferences(CHANNELS[channelKey].getUnit);
}
