import { encodeFrame } from '../../../src/domain/protocol/framing';
import type { CancelTimer, Clock } from '../../../src/platform/clock';
import type { ReplayRow } from '../engine/csvReplay';
import type { OptionsStore } from '../options';
import type { RadioLink } from '../radio/radioLink';
import { buildStatusFrame, buildTelemetryFrame } from './sensorFrames';
import type { Sensors } from './sensors';

const STATUS_INTERVAL_MS = 1000;
/** Frames that are overdue by more than this are skipped, as after a time without streaming. */
const MAX_FRAME_LATENESS_MS = 250;

export interface TelemetryStream {
  /** Streams `tele` and `status` frames over `radio` until the returned function is called. */
  start: (radio: RadioLink) => () => void;
  sendBurst: (radio: RadioLink, frameCount: number) => void;
  /** Replaces the engine model with `rows`, at their recorded pace. An empty list ends a replay. */
  replayRows: (rows: ReplayRow[]) => void;
}

export function createTelemetryStream(
  options: OptionsStore,
  sensors: Sensors,
  clock: Clock,
): TelemetryStream {
  let nextFrameUptimeMs = 0;
  /** The uptime of the frame after the last one that was sent. A burst continues from it. */
  let unsentFrameUptimeMs = 0;
  /** The rows that remain to be replayed, next one last. */
  let replayStack: ReplayRow[] = [];

  /** Applies the next replay row, if any, and returns the uptime of the frame that is now due. */
  function advanceSchedule() {
    const uptimeMs = nextFrameUptimeMs;
    const row = replayStack.pop();
    const nextRow = replayStack.at(-1);
    sensors.setReplayReadings(row?.readings ?? null);
    nextFrameUptimeMs +=
      row && nextRow ? nextRow.offsetMs - row.offsetMs : 1000 / options.getState().telemetryRateHz;
    return uptimeMs;
  }

  function encodeTelemetryFrame(uptimeMs: number) {
    unsentFrameUptimeMs = nextFrameUptimeMs;
    return encodeFrame(buildTelemetryFrame(sensors.read(uptimeMs), uptimeMs, options.getState()));
  }

  function start(radio: RadioLink) {
    let cancelTelemetryTimer: CancelTimer;
    let cancelStatusTimer: CancelTimer;

    function sendDueTelemetry() {
      const currentUptimeMs = sensors.getUptimeMs();
      // The tolerance absorbs floating-point error in the timer's delay.
      while (nextFrameUptimeMs <= currentUptimeMs + 1e-3) {
        const uptimeMs = advanceSchedule();
        if (options.getState().isStreaming && currentUptimeMs - uptimeMs < MAX_FRAME_LATENESS_MS) {
          radio.queueDroppableFrame(encodeTelemetryFrame(uptimeMs));
        }
      }
      const delayMs = nextFrameUptimeMs - currentUptimeMs;
      cancelTelemetryTimer = clock.startTimer(delayMs, sendDueTelemetry);
    }

    function sendStatus() {
      const state = options.getState();
      if (state.isStreaming) radio.queueFrame(encodeFrame(buildStatusFrame(state)));
      cancelStatusTimer = clock.startTimer(STATUS_INTERVAL_MS, sendStatus);
    }

    nextFrameUptimeMs = unsentFrameUptimeMs = sensors.getUptimeMs();
    sendStatus();
    sendDueTelemetry();
    return () => {
      cancelTelemetryTimer();
      cancelStatusTimer();
    };
  }

  return {
    start,
    sendBurst(radio, frameCount) {
      nextFrameUptimeMs = unsentFrameUptimeMs;
      let lastUptimeMs = 0;
      const frames = Array.from({ length: frameCount }, () => {
        lastUptimeMs = advanceSchedule();
        return encodeTelemetryFrame(lastUptimeMs);
      });
      sensors.setUptimeMs(Math.max(sensors.getUptimeMs(), lastUptimeMs));
      radio.deliverAtOnce(frames);
    },
    replayRows(rows) {
      replayStack = [...rows].reverse();
      sensors.setReplayReadings(rows[0]?.readings ?? null);
    },
  };
}
