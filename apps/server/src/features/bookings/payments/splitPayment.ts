import {
  calculatePaymentSplit,
  isBelowMinimumCharge,
  type PaymentSplit,
} from '@escape-room/contract';
import { ApiError } from '../../../http/ApiError';

/** Throws amount_below_minimum if the provider would refuse what the balance does not cover. */
export function splitPayment(
  amountCents: number,
  balanceCents: number,
  minimumChargeCents: number,
): PaymentSplit {
  const split = calculatePaymentSplit(amountCents, balanceCents);
  if (isBelowMinimumCharge(split.chargeCents, minimumChargeCents)) {
    throw new ApiError(
      'amount_below_minimum',
      `a charge must be at least minimumChargeCents (${minimumChargeCents}); it would be ${split.chargeCents}`,
    );
  }
  return split;
}
