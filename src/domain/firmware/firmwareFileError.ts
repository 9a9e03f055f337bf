import { AppError, type UserMessage } from '../../utils/appError';

const DEFECT_MESSAGES = {
  tooLarge: {
    title: 'The file is too large',
    detail: 'Firmware is at most 4 MB. Choose the file from your controller’s maker.',
  },
  notFirmware: {
    title: 'Not a firmware file',
    detail: 'It has no valid header. Choose the file from your controller’s maker, unzipped.',
  },
  truncated: {
    title: 'The file is incomplete',
    detail: 'It is shorter than the size in its header. Download it again.',
  },
  malformed: {
    title: 'The file is damaged',
    detail: 'Its contents do not match its header. Download it again.',
  },
  hashMismatch: {
    title: 'The file is damaged',
    detail: 'Its contents do not match its checksum. Download it again.',
  },
} satisfies Record<string, UserMessage>;

export type FirmwareFileDefect = keyof typeof DEFECT_MESSAGES;

/** The file is not a valid image for any controller. */
export class FirmwareFileError extends AppError {
  readonly defect: FirmwareFileDefect;

  constructor(defect: FirmwareFileDefect) {
    super(`firmware file has defect ${defect}`, DEFECT_MESSAGES[defect]);
    this.defect = defect;
  }
}
