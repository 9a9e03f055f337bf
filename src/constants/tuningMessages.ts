import type { RejectionReason } from '../domain/trimSuggestion/rejectionReasons';
import type { SessionConflict } from '../domain/trimSuggestion/sessionConflict';
import type { UserMessage } from '../utils/appError';

export const SESSION_CONFLICT_MESSAGES: Record<SessionConflict, UserMessage> = {
  recording: {
    title: 'Still being recorded',
    detail: 'End the ride first, then tune from it.',
  },
  damaged: {
    title: 'Its stored settings are damaged',
    detail:
      'Mainjet can no longer tell which map, calibration and spoof settings it was ridden on. You can still view and export it.',
  },
  noTrimTable: {
    title: 'No map stored with this ride',
    detail:
      'Its AFR means nothing without the map it was ridden on. Either the map could not be read, or the controller’s settings changed on the way. Record a new ride.',
  },
  noSamples: {
    title: 'Nothing was recorded',
    detail: 'No data arrived from the controller during this ride. Record a new one.',
  },
  linkedControllerDiffers: {
    title: 'From another controller',
    detail:
      'Its trims would be wrong for the bike that is linked now. Link the controller that recorded it, or choose another ride.',
  },
  linkedCalibrationDiffers: {
    title: 'Throttle calibration has changed since',
    detail: 'Its throttle readings now point to other rows of the map. Record a new ride.',
  },
  linkedSpoofDiffers: {
    title: 'Spoof settings have changed since',
    detail:
      'Spoofing changes how much fuel the bike gives, so this ride no longer shows what it needs. Record a new ride.',
  },
  selectedControllerDiffers: {
    title: 'Controller differs from the chosen rides',
    detail: 'Rides from two controllers cannot be combined. Untick the others to use this one.',
  },
  selectedCalibrationDiffers: {
    title: 'Throttle calibration differs from the chosen rides',
    detail:
      'Their throttle readings do not line up, so they cannot be combined. Untick the others to use this one.',
  },
  selectedSpoofDiffers: {
    title: 'Spoof settings differ from the chosen rides',
    detail:
      'Spoofing changes how much fuel the bike gives, so they cannot be combined. Untick the others to use this one.',
  },
};

export const REJECTION_MESSAGES: Record<RejectionReason, UserMessage> = {
  engineStopped: { title: 'Engine stopped', detail: 'There was no exhaust to measure.' },
  engineCold: {
    title: 'Engine not warm',
    detail: 'A cold engine runs rich on purpose. Warm it up fully, then ride on.',
  },
  engineJustStarted: {
    title: 'Engine just started',
    detail: 'The bike adds fuel for a while after each start.',
  },
  throttleUncalibrated: {
    title: 'Throttle not calibrated',
    detail: 'Calibrate it in TPS and Spoof, then record a new ride.',
  },
  afrMissing: {
    title: 'No wideband reading',
    detail: 'If this is most of the ride, check the sensor and its wiring.',
  },
  overrun: {
    title: 'Engine braking or fuel cut',
    detail: 'Rolling off reads lean whatever the map says.',
  },
  afrSaturated: {
    title: 'Wideband at its limit',
    detail:
      'Too rich or too lean to measure. If this is frequent, find the cause before you ride hard.',
  },
  afrConstant: {
    title: 'Wideband reading stuck',
    detail: 'The sensor was still heating up, or has failed.',
  },
  revLimiter: { title: 'Rev limiter', detail: 'The limiter reads lean whatever the map says.' },
  leanSpike: {
    title: 'Brief lean spikes',
    detail: 'Far leaner than usual at the same RPM and throttle, as in a misfire or a gear change.',
  },
  gap: {
    title: 'Just after a gap',
    detail: 'The recording does not show what the engine did a moment earlier.',
  },
  rowDisabled: { title: 'Row switched off', detail: 'Switch it on in Targets to tune it.' },
};
