import type { AutomaticStopReason } from '../domain/recording/session';
import type { UserMessage } from '../utils/appError';

export const RECORDING_MESSAGES = {
  saveFailed: {
    title: 'Could not save the ride',
    detail:
      'Your phone’s storage may be full. Free some space and keep Mainjet open: it still has the ride and keeps trying.',
  },
  sessionEmpty: {
    title: 'Nothing was recorded',
    detail: 'No readings arrived from the controller, so no ride was saved.',
  },
  backgroundRefused: {
    title: 'Keep the screen on',
    detail:
      'The ride is being recorded, but your phone did not allow Mainjet to carry on with the screen locked.',
  },
  sessionActive: {
    title: 'This ride is still being recorded',
    detail: 'End the ride to see its charts, export it or delete it.',
  },
  deletionStopped: {
    title: 'The ride’s space is not free yet',
    detail: 'Free a little space on your phone. Mainjet finishes the job the next time it starts.',
  },
  sessionDeleted: {
    title: 'This ride was deleted',
    detail: 'Go back to choose another one.',
  },
} satisfies Record<string, UserMessage>;

export const AUTOMATIC_STOP_MESSAGES: Record<AutomaticStopReason, UserMessage> = {
  linkLost: {
    title: 'Recording ended early',
    detail: 'The controller sent nothing for 30 seconds. The ride up to then is in Sessions.',
  },
  timeLimit: {
    title: 'Recording ended after 4 hours',
    detail: 'That is the longest a ride can be. All of it is in Sessions.',
  },
  appClosed: {
    title: 'Recording ended early',
    detail: 'Mainjet was closed during a ride. The ride up to then is in Sessions.',
  },
};
