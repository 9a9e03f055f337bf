import type { FirmwareJob, JobFailure } from '../../domain/firmware/firmwareJob';
import type { FirmwareImage } from '../../domain/protocol/firmwareImage';
import { AppError, type UserMessage } from '../../utils/appError';
import type { GuardScope } from '../guards/guards';

/** What each step of a running job works with. */
export interface Installation {
  image: FirmwareImage;
  scope: GuardScope;
  /** Has no effect once the whole image is sent. */
  cancellationSignal: AbortSignal;
  disposalSignal: AbortSignal;
  updateJob: (changes: Partial<FirmwareJob>) => void;
}

/** Ends a job with a `kind` of failure other than `failed`. */
export class JobEndedError extends AppError {
  readonly kind: JobFailure['kind'];

  constructor(kind: JobFailure['kind'], userMessage: UserMessage) {
    super(`firmware job ended with kind ${kind}`, userMessage);
    this.kind = kind;
  }
}
