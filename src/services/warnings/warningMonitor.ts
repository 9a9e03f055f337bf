import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { Telemetry } from '../../domain/ecu/telemetry';
import { createAlertPolicy } from '../../domain/warnings/alertPolicy';
import { createFrameTimeline } from '../../domain/warnings/frameTimeline';
import { createMissingInputCheck, type LeanInput } from '../../domain/warnings/missingInput';
import { createWarningDetector, type WarningSettings } from '../../domain/warnings/warningDetector';
import type { WarningEpisode, WarningKind } from '../../domain/warnings/warningEpisode';
import type { AlertName } from '../../platform/alertPlayer';
import type { ReadonlyStore } from '../../store/readonlyStore';
import type { EcuServices } from '../ecu/createEcuServices';
import type { TelemetryState } from '../ecu/liveData';
import type { Alerts } from './alerts';

const ALERT_NAMES: Record<WarningKind, AlertName> = { lean: 'leanUnderLoad', hot: 'coolantHot' };

interface WarningState {
  /** Empty while telemetry is stale. */
  warnings: WarningKind[];
  /** Non-null while lean protection is off. */
  missingInput: LeanInput | null;
}

/**
 * Each frame drives the detector and its alerts, so they need no timer. The store changes only with
 * the display, so a burst shows only its final state.
 */
export function createWarningMonitor(
  { connection, liveData, onDispose }: EcuServices,
  settingsStore: ReadonlyStore<WarningSettings>,
  alerts: Alerts,
): { store: ReadonlyStore<WarningState> } {
  const store = createStore<WarningState>(() => ({ warnings: [], missingInput: null }));
  const getFrameTimeMs = createFrameTimeline();
  const checkInputs = createMissingInputCheck();
  const shouldSound = createAlertPolicy();
  let detectWarnings = createWarningDetector(settingsStore.getState());
  let episodes: WarningEpisode[] = [];
  let missingInput: LeanInput | null = null;

  function restartDetector() {
    detectWarnings = createWarningDetector(settingsStore.getState());
  }

  function handleTelemetry({ uptimeMs, receivedAt, ...sensorValues }: Telemetry) {
    const connectionNumber = connection.store.getState().controller?.connectionNumber ?? 0;
    const t = getFrameTimeMs({ uptimeMs, receivedAt, connectionNumber });
    const sample = { t, ...sensorValues };
    missingInput = checkInputs(sample);
    episodes = detectWarnings(sample);
    for (const episode of episodes) {
      if (shouldSound(episode)) alerts.sound(ALERT_NAMES[episode.kind]);
    }
  }

  function updateStore({ isStale }: TelemetryState) {
    const state = store.getState();
    const warnings = isStale ? [] : episodes.map(({ kind }) => kind);
    if (!shallow(warnings, state.warnings)) store.setState({ warnings });
    if (missingInput !== state.missingInput) store.setState({ missingInput });
  }

  onDispose(settingsStore.subscribe(restartDetector));
  onDispose(liveData.onTelemetry(handleTelemetry));
  onDispose(liveData.store.subscribe(updateStore));
  onDispose(
    connection.store.subscribe(({ controller, deviceId }, previousState) => {
      // The detector has learnt one engine's rev limit and sensor delay.
      if (deviceId !== previousState.deviceId) restartDetector();
      if (controller) return;
      missingInput = null;
      updateStore(liveData.store.getState());
    }),
  );

  return { store };
}
