import { isWorseThan, type WarningEpisode, type WarningKind } from './warningEpisode';

/** No tone is cut short by its own repetition. */
const MIN_INTERVAL_MS = 2000;
/** The silence after an alert doubles with each one. */
const BACKOFF = { firstMs: 60_000, maxMs: 480_000 };
const URGENT_REPEAT_MS = 30_000;
/** After this long without an episode, the next one counts as the first. */
const RESET_AFTER_MS = 300_000;
/** In AFR and in °C. */
const EXCESS_THRESHOLDS: Record<WarningKind, { minGain: number; urgent: number }> = {
  lean: { minGain: 0.7, urgent: 2.7 },
  hot: { minGain: 5, urgent: 10 },
};

interface AlertHistory {
  /** The episode as of the latest alert. */
  episode: WarningEpisode;
  alertCount: number;
  lastConfirmedMs: number;
}

function isAlertDue(episode: WarningEpisode, history: AlertHistory) {
  const { kind, severity, excess, startMs, endMs } = episode;
  const silenceMs = endMs - history.episode.endMs;
  if (silenceMs < MIN_INTERVAL_MS) return false;
  if (isWorseThan(episode, history.episode, EXCESS_THRESHOLDS[kind].minGain)) return true;
  if (severity === 'danger' && excess >= EXCESS_THRESHOLDS[kind].urgent) {
    return startMs !== history.episode.startMs || silenceMs >= URGENT_REPEAT_MS;
  }
  return silenceMs >= Math.min(BACKOFF.firstMs * 2 ** (history.alertCount - 1), BACKOFF.maxMs);
}

/**
 * Returns a function that takes each warning episode after each sample, and says whether to sound
 * it now. A recurring fault sounds ever more rarely; a worse or an urgent episode sounds at once.
 */
export function createAlertPolicy(): (episode: WarningEpisode) => boolean {
  const histories = new Map<WarningKind, AlertHistory>();

  return (episode) => {
    const { kind, endMs } = episode;
    let history = histories.get(kind);
    if (history && endMs - history.lastConfirmedMs >= RESET_AFTER_MS) history = undefined;
    if (history && !isAlertDue(episode, history)) {
      history.lastConfirmedMs = endMs;
      return false;
    }
    const alertCount = (history?.alertCount ?? 0) + 1;
    histories.set(kind, { episode, alertCount, lastConfirmedMs: endMs });
    return true;
  };
}
