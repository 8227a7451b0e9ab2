import {
  DAY_MS,
  type Booking,
  type BookingRequest,
  type Group,
  type Payment,
} from '@escape-room/contract';
import type { Dependencies } from '../../dependencies';
import { hasStoredResponse, type IdempotentRequest } from '../../http/idempotency';
import { consumeRateLimit, refundRateLimit, type RateLimit } from '../../http/rateLimiter';
import { checkBookingRequest } from './checkBookingRequest';
import { getCheckoutState, listAffectedBookingIds } from './checkoutState';
import { readGroup } from './groups/queries';
import { ConcurrentHoldError, holdSlot } from './holdSlot';
import { runCheckoutTransaction } from './payments/checkout';
import type { PaymentDependencies } from './payments/PaymentDependencies';
import { synchronizeBookingPayments } from './payments/synchronizePayment';
import { convertBookingRow, readBooking, type ReadParameters } from './queries';

interface BookingResponse {
  booking: Booking;
  payment: Payment | null;
  group: Group | null;
}

const NEW_GROUP_RATE_LIMIT: RateLimit = { name: 'new_groups', maxCount: 20, windowMs: DAY_MS };

/** Holds the slot and starts its payment, or resumes the caller's own hold on it. */
export async function createBooking(
  dependencies: PaymentDependencies & Dependencies<'pool'>,
  idempotentRequest: IdempotentRequest,
  request: BookingRequest,
  ipAddress: string,
): Promise<BookingResponse> {
  const { database, pool, config, clock } = dependencies;
  const { minimumChargeCents } = dependencies.paymentProvider;
  const { userId } = idempotentRequest;
  const currentTime = clock.getCurrentTime();
  const state = await getCheckoutState(database, request.slotId, userId, currentTime);

  // The read-only check refuses without a lock. It is skipped if an expiry can change the balance.
  let isRateLimitConsumed = false;
  if (!state.heldBookingId) {
    try {
      if (state.overdueBookingIds.length === 0) {
        checkBookingRequest(request, state, minimumChargeCents, currentTime);
      }
      if (request.shareCount) {
        await consumeRateLimit(pool, NEW_GROUP_RATE_LIMIT, ipAddress);
        isRateLimitConsumed = true;
      }
    } catch (error) {
      if (!(await hasStoredResponse(database, idempotentRequest))) throw error;
    }
  }
  await synchronizeBookingPayments(dependencies, listAffectedBookingIds(state));

  const readParameters: ReadParameters<string> = [config.publicUrl, userId, currentTime];
  let startedBookingId: string | undefined;
  let isCommitted = false;
  try {
    const response = await runCheckoutTransaction(
      dependencies,
      idempotentRequest,
      async (transaction) => {
        const { booking, attempt, row } = await holdSlot(
          transaction,
          readParameters,
          request,
          state,
          minimumChargeCents,
        );
        startedBookingId = booking.id;
        return {
          attempt,
          booking: row
            ? convertBookingRow(row)
            : await readBooking(transaction, readParameters, booking.id),
          group: booking.groupId
            ? await readGroup(transaction, readParameters, booking.groupId)
            : null,
        };
      },
    );
    // A replay is rolled back, and its response has the booking of the first request.
    isCommitted = response.booking.id === startedBookingId;
    return response;
  } catch (error) {
    if (!(error instanceof ConcurrentHoldError)) throw error;
  } finally {
    if (isRateLimitConsumed && !isCommitted) {
      await refundRateLimit(pool, NEW_GROUP_RATE_LIMIT, ipAddress);
    }
  }
  return createBooking(dependencies, idempotentRequest, request, ipAddress);
}
