import { hasSqlState } from '../../database/sqlState';
import { ApiError } from '../../http/ApiError';

/** Rethrows cause, as slot_unavailable if a constraint against double booking raised it. */
export function rethrowSlotConflict(cause: unknown, slotId: string): never {
  if (!hasSqlState(cause, 'uniqueViolation', 'exclusionViolation')) throw cause;
  throw new ApiError('slot_unavailable', `slot ${slotId} has an active booking`, { cause });
}
