import type { TelemetryStatus } from './connectionStore';

export const MAX_ATTEMPT_COUNT = 10;
export const ATTEMPT_INTERVAL_MS = 3000;

export interface AttemptPlan {
  initialStatus: 'connecting' | 'reconnecting';
  attemptCount: number;
  timeoutMs: number;
  /** With `missing`, an attempt succeeds only if it receives telemetry. */
  telemetryStatus: Exclude<TelemetryStatus, 'received'>;
}

const RETRY_PLAN: AttemptPlan = {
  initialStatus: 'reconnecting',
  attemptCount: MAX_ATTEMPT_COUNT,
  timeoutMs: ATTEMPT_INTERVAL_MS,
  telemetryStatus: 'pending',
};

export const ATTEMPT_PLANS = {
  newDevice: { ...RETRY_PLAN, initialStatus: 'connecting', attemptCount: 1, timeoutMs: 10_000 },
  linkedDevice: { ...RETRY_PLAN, initialStatus: 'connecting' },
  afterDrop: RETRY_PLAN,
  afterTelemetryTimeout: { ...RETRY_PLAN, telemetryStatus: 'missing' },
} satisfies Record<string, AttemptPlan>;
