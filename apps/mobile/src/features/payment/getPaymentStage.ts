import { isBookingPaid, type Booking, type Group, type Payment } from '@escape-room/contract';
import type { CheckoutState } from '../../api/payments';
import {
  findUserShare,
  getBookingStatus,
  getGroupStatus,
  isShareClaimed,
} from '../../components/booking/currentStatus';

const PAYABLE_STAGES = ['checking', 'pending', 'amountChanged', 'rejected', 'unreachable'] as const;

type PayableStage = (typeof PAYABLE_STAGES)[number];
type FinalStage =
  'paid' | 'credited' | 'refunded' | 'expired' | 'cancelled' | 'groupClosed' | 'claimExpired';
export type PaymentStage = PayableStage | FinalStage;

interface PaymentState {
  payment: Payment;
  /** Set, once loaded, if the payment is for a whole booking. */
  booking: Booking | undefined;
  /** Set, once loaded, if the payment is for a share. */
  group: Group | undefined;
  checkoutState: CheckoutState;
  isPolling: boolean;
  currentTime: Date;
}

export function isPayableStage(stage: PaymentStage): stage is PayableStage {
  return PAYABLE_STAGES.some((payableStage) => payableStage === stage);
}

function findBookingStage(booking: Booking, currentTime: Date): FinalStage | null {
  const status = getBookingStatus(booking, currentTime);
  if (status === 'expired' || status === 'cancelled') return status;
  return isBookingPaid(status) ? 'paid' : null;
}

function findShareStage(group: Group, userId: string, currentTime: Date): FinalStage | null {
  const share = findUserShare(group, userId);
  if (share?.status === 'paid') return 'paid';
  if (getGroupStatus(group, currentTime) !== 'open') return 'groupClosed';
  return share && isShareClaimed(share, currentTime) ? null : 'claimExpired';
}

/** Money that has moved comes first, then the end of the hold, then the state of the attempt. */
export function getPaymentStage({
  payment,
  booking,
  group,
  checkoutState,
  isPolling,
  currentTime,
}: PaymentState): PaymentStage {
  if (payment.status === 'refunded') return 'refunded';
  if (payment.isCreditedToBalance) return 'credited';
  if (payment.status === 'approved') return 'paid';

  const finalStage = group
    ? findShareStage(group, payment.userId, currentTime)
    : booking && findBookingStage(booking, currentTime);
  if (finalStage) return finalStage;

  if (payment.checkoutUrl === null) return 'unreachable';
  if (payment.status === 'rejected') return 'rejected';
  if (checkoutState === 'amountChanged') return 'amountChanged';
  return isPolling ? 'checking' : 'pending';
}
