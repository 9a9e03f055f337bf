import { BLOCK_MESSAGES } from '../../constants/blockMessages';
import type { BlockReason, GuardedOperation, LockHolder } from '../../domain/guards/guards';
import { AppError } from '../../utils/appError';

export class GuardError extends AppError {
  readonly reason: BlockReason;

  constructor(operation: GuardedOperation | LockHolder, reason: BlockReason) {
    super(`operation ${operation} is blocked with reason ${reason}`, BLOCK_MESSAGES[reason]);
    this.reason = reason;
  }
}
