import type { WriteLogEntry } from '../domain/writeLog/writeLogEntry';
import type { UserMessage } from '../utils/appError';

export const createUnverifiedMapMessage = (reason: string): UserMessage => ({
  title: 'Write not verified',
  detail: `${reason} Check the map before you ride.`,
});

/** The library and the write screen share these, so that they give one answer. */
export const UNVERIFIED_MAP_MESSAGES: Partial<Record<WriteLogEntry['outcome'], UserMessage>> = {
  pending: createUnverifiedMapMessage(
    'Mainjet cannot tell which map the controller holds until it reads it again.',
  ),
  corrupted: createUnverifiedMapMessage('The controller holds a damaged map, not the one sent.'),
  unconfirmed: createUnverifiedMapMessage('The controller may not have stored its map properly.'),
};

export const CORRUPTED_TABLE_MESSAGE: UserMessage = {
  title: 'This map is damaged',
  detail:
    'It was read back after a write that went wrong, so some of its trims are not the ones you sent.',
};

export const UNREADABLE_TABLE_MESSAGE: UserMessage = {
  title: 'This map is damaged',
  detail: 'Its saved cells cannot be read. Use an earlier version or another map.',
};
