import type { AppDriver } from './appDriver';

/** From the Dashboard, opens the map on the bike and then the ride picker. */
export async function openSessionPicker(app: AppDriver): Promise<void> {
  await app.tapElement('nav-maps');
  await app.tapElement('map-row');
  await app.tapButton('More actions');
  await app.tapButton('Tune from rides');
}

/** In the ride picker, analyses the newest ride. */
export async function analyzeLatestSession(app: AppDriver): Promise<void> {
  await app.tapElement('session-row');
  await app.tapButton('Analyse 1 ride');
}
