import type { AppDriver } from './appDriver';
import { readControllerMap } from './mapSteps';

/** From the Dashboard, opens the controller's map and then the ride picker. */
export async function openSessionPicker(app: AppDriver): Promise<void> {
  await readControllerMap(app);
  await app.tapElement('map-row');
  await app.tapButton('More actions');
  await app.tapButton('Tune from rides');
}

/** In the ride picker, analyses the newest ride. */
export async function analyzeLatestSession(app: AppDriver): Promise<void> {
  await app.tapElement('session-row');
  await app.tapButton('Analyse 1 ride');
}
