import { getAgeMs, getIsoDateTime, getTimestamp, type Clock } from '../../platform/clock';
import type { Timestamp } from '../../domain/ecu/timestamp';
import { formatError } from './formatError';

/** No method throws or waits. A message that keeps repeating is counted instead of stored. */
export interface Logger {
  logEvent: (message: string) => void;
  /** `context` says what failed. The entry includes the chain of causes. */
  logError: (context: string, error: unknown) => void;
  /** `outcome` is `ok`, or a short code such as `timeout`. */
  logCommand: (name: string, durationMs: number, outcome: string) => void;
}

/** Exceeds the interval of a poll whose every attempt times out. */
const MAX_SERIES_GAP_MS = 10_000;
const LINES_PER_SERIES = 3;
const MAX_SERIES_COUNT = 50;

/** The occurrences of one message that are less than `MAX_SERIES_GAP_MS` apart. */
interface Series {
  lastOccurredAt: Timestamp;
  lineCount: number;
  /** The occurrences that no line covers yet. */
  repeatCount: number;
  totalDurationMs: number;
  maxDurationMs: number;
}

const NO_REPEATS = { repeatCount: 0, totalDurationMs: 0, maxDurationMs: 0 };

const formatMs = (durationMs: number) => `${Math.round(durationMs)} ms`;

function formatRepeats({ repeatCount, totalDurationMs, maxDurationMs }: Series) {
  const countText = `${repeatCount} more`;
  if (totalDurationMs === 0) return countText;
  return `${countText}, mean ${formatMs(totalDurationMs / repeatCount)}, max ${formatMs(maxDurationMs)}`;
}

export function createLogger(clock: Clock, appendLine: (line: string) => void) {
  const seriesByMessage = new Map<string, Series>();
  const hasEnded = (series: Series) => getAgeMs(clock, series.lastOccurredAt) >= MAX_SERIES_GAP_MS;

  /** Appends one line for the counted occurrences of each message, dated by the last of them. */
  function flushRepeats() {
    for (const [message, series] of seriesByMessage) {
      if (series.repeatCount > 0) {
        const dateTime = new Date(series.lastOccurredAt.wallMs).toISOString();
        appendLine(`${dateTime} ${message} (${formatRepeats(series)})`);
        Object.assign(series, NO_REPEATS);
      }
      if (hasEnded(series) || seriesByMessage.size > MAX_SERIES_COUNT) {
        seriesByMessage.delete(message);
      }
    }
  }

  function logMessage(message: string, durationMs?: number) {
    const lastOccurredAt = getTimestamp(clock);
    const series = seriesByMessage.get(message);
    const lineCount = series && !hasEnded(series) ? series.lineCount : 0;
    if (series && lineCount === LINES_PER_SERIES) {
      series.lastOccurredAt = lastOccurredAt;
      series.repeatCount++;
      series.totalDurationMs += durationMs ?? 0;
      series.maxDurationMs = Math.max(series.maxDurationMs, durationMs ?? 0);
      return;
    }
    flushRepeats();
    seriesByMessage.set(message, { lastOccurredAt, lineCount: lineCount + 1, ...NO_REPEATS });
    const durationText = durationMs === undefined ? '' : ` (${formatMs(durationMs)})`;
    appendLine(`${getIsoDateTime(clock)} ${message}${durationText}`);
  }

  const logger: Logger = {
    logEvent: (message) => logMessage(message),
    logError: (context, error) => logMessage(`ERROR ${context}: ${formatError(error)}`),
    logCommand: (name, durationMs, outcome) =>
      logMessage(`command ${name}: ${outcome}`, durationMs),
  };
  return { logger, flushRepeats };
}
