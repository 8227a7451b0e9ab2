import type { Database, Transaction } from '../../../database/connection';
import type { ProviderCharge } from '../../../services/PaymentProvider';
import { postNotifiedCredit } from '../../ledger/postBalanceEntry';
import { confirmBooking } from '../confirmBooking';
import { applyShareCharge } from '../groups/applyShareCharge';
import { lockBooking, type LockedBooking } from '../lockBookings';
import { getNotificationDetails } from '../notificationDetails';

export interface PaymentReference {
  id: string;
  userId: string;
  bookingId: string;
  amountCents: number;
}

export const PAYMENT_REFERENCE_COLUMNS = ['id', 'userId', 'bookingId', 'amountCents'] as const;

function listRecordedCharges(database: Database, paymentId: string): Promise<ProviderCharge[]> {
  return database
    .selectFrom('providerCharges')
    .select(['providerChargeId', 'amountCents', 'refundedCents'])
    .where('paymentId', '=', paymentId)
    .execute();
}

/** A refund is final, so a stale lookup that lacks it is not a change. */
async function findChanges(
  database: Database,
  paymentId: string,
  charges: ProviderCharge[],
): Promise<{ charge: ProviderCharge; isNew: boolean }[]> {
  const recordedCharges = await listRecordedCharges(database, paymentId);
  return charges.flatMap((charge) => {
    const recordedCharge = recordedCharges.find(
      ({ providerChargeId }) => providerChargeId === charge.providerChargeId,
    );
    const isChanged = !recordedCharge || charge.refundedCents > recordedCharge.refundedCents;
    return isChanged ? [{ charge, isNew: !recordedCharge }] : [];
  });
}

/** Pays the booking or a share with the payment's amount. Returns false if it can pay neither. */
async function applyPayment(
  transaction: Transaction,
  booking: LockedBooking,
  payment: PaymentReference,
  currentTime: Date,
): Promise<boolean> {
  if (booking.status !== 'pending_payment') return false;
  if (!booking.groupId) {
    await confirmBooking(transaction, booking, currentTime);
    return true;
  }
  const shareId = await applyShareCharge(transaction, booking, payment, currentTime);
  if (!shareId) return false;
  await transaction.updateTable('payments').set({ shareId }).where('id', '=', payment.id).execute();
  return true;
}

async function insertCharge(
  transaction: Transaction,
  booking: LockedBooking,
  { id: paymentId, userId }: PaymentReference,
  { providerChargeId, amountCents, refundedCents }: ProviderCharge,
  isApplied: boolean,
  currentTime: Date,
): Promise<void> {
  const { id } = await transaction
    .insertInto('providerCharges')
    .values({
      paymentId,
      providerChargeId,
      amountCents,
      refundedCents,
      isApplied,
      createdAt: currentTime,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  const creditCents = amountCents - refundedCents;
  if (isApplied || creditCents === 0) return;
  await postNotifiedCredit(
    transaction,
    { userId, amountCents: creditCents, sourceType: 'charge', sourceId: id, bookingId: booking.id },
    getNotificationDetails(booking),
    currentTime,
  );
}

/** Records each charge and each refund once. A charge that pays nothing goes to the balance. */
export async function recordCharges(
  database: Database,
  payment: PaymentReference,
  charges: ProviderCharge[],
  currentTime: Date,
): Promise<void> {
  if (charges.length === 0 || (await findChanges(database, payment.id, charges)).length === 0)
    return;
  const isApproval = ({ amountCents, refundedCents }: ProviderCharge): boolean =>
    refundedCents === 0 && amountCents === payment.amountCents;

  await database.transaction().execute(async (transaction) => {
    const booking = await lockBooking(transaction, payment.bookingId);
    const changes = await findChanges(transaction, payment.id, charges);
    // Only one charge of a payment can be applied; any other is a duplicate.
    const firstApproval = changes.find(({ charge }) => isApproval(charge))?.charge;
    for (const { charge, isNew } of changes) {
      if (isNew) {
        const isApplied =
          charge === firstApproval &&
          (await applyPayment(transaction, booking, payment, currentTime));
        await insertCharge(transaction, booking, payment, charge, isApplied, currentTime);
      } else {
        await transaction
          .updateTable('providerCharges')
          .set({ refundedCents: charge.refundedCents })
          .where('providerChargeId', '=', charge.providerChargeId)
          .execute();
      }
    }

    const recordedCharges = await listRecordedCharges(transaction, payment.id);
    const isApproved = recordedCharges.some(isApproval);
    if (!isApproved && !recordedCharges.some(({ refundedCents }) => refundedCents > 0)) return;
    await transaction
      .updateTable('payments')
      .set({ status: isApproved ? 'approved' : 'refunded' })
      .where('id', '=', payment.id)
      .execute();
  });
}
