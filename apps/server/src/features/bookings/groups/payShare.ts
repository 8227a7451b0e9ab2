import type { Group, Payment } from '@escape-room/contract';
import type { IdempotentRequest } from '../../../http/idempotency';
import { lockBooking } from '../lockBookings';
import { runCheckoutTransaction } from '../payments/checkout';
import type { PaymentDependencies } from '../payments/PaymentDependencies';
import { synchronizeBookingPayments } from '../payments/synchronizePayment';
import { getInvitedGroupRow } from './getGroup';
import { addMember } from './members';
import { readGroup } from './queries';
import { startSharePayment } from './startSharePayment';

export async function payShare(
  dependencies: PaymentDependencies,
  request: IdempotentRequest,
  inviteToken: string,
  applyBalance: boolean,
): Promise<{ payment: Payment | null; group: Group }> {
  const { config, clock, paymentProvider } = dependencies;
  const { userId } = request;
  const payer = { userId, applyBalance, minimumChargeCents: paymentProvider.minimumChargeCents };
  const currentTime = clock.getCurrentTime();
  const { id: groupId, bookingId } = await getInvitedGroupRow(
    dependencies,
    userId,
    inviteToken,
    currentTime,
  );
  // An earlier attempt can have been approved without its webhook arriving.
  await synchronizeBookingPayments(dependencies, [bookingId], userId);

  return runCheckoutTransaction(dependencies, request, async (transaction) => {
    const booking = await lockBooking(transaction, bookingId, [userId]);
    await addMember(transaction, groupId, userId, currentTime);
    return {
      attempt: await startSharePayment(transaction, booking, payer, currentTime),
      group: await readGroup(transaction, [config.publicUrl, userId, currentTime], groupId),
    };
  });
}
