import { getTravelCounts, MIN_TRAVEL_COUNTS, type TpsRange } from '../../domain/tps/tpsCalibration';
import type { CaptureRejection } from '../../services/tps/calibrationWizardStore';
import type { UserMessage } from '../../utils/appError';

const UNSTEADY_DETAILS = {
  measuring: 'The reading had not settled yet. Hold the grip still and try again.',
  moving: 'The throttle was moving. Hold the grip still and try again.',
  stale: 'The sensor data was stale. Move closer to the bike and try again.',
};

function describeShortTravel(range: TpsRange): UserMessage {
  const values = `Closed is ${range.closedRaw} and open is ${range.openRaw}; open must be at least ${MIN_TRAVEL_COUNTS} counts higher.`;
  const advice =
    getTravelCounts(range) < 0
      ? 'The steps may be swapped, or the sensor wired in reverse.'
      : 'Twist the grip to its stop and try again.';
  return { title: 'Throttle travel too small', detail: `${values} ${advice}` };
}

export function describeRejection(rejection: CaptureRejection): UserMessage {
  return rejection.reason === 'travelTooSmall'
    ? describeShortTravel(rejection.range)
    : { title: 'Not captured', detail: UNSTEADY_DETAILS[rejection.reason] };
}
