import { paymentEndpoints, SECOND_MS, type Payment } from '@escape-room/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { isClientError } from './ApiError';
import { storeBooking } from './bookings';
import type { RequestInput } from './createApiClient';
import { storeGroup } from './groups';
import { getQueryKey } from './queryKeys';
import { useApiQuery, type ApiQueryResult } from './useApiQuery';

const PAYMENT_POLLING_INTERVAL_MS = 2 * SECOND_MS;

/** `amountChanged`: closed, because the charge is not the amount that the payer confirmed. */
export type CheckoutState = 'open' | 'closed' | 'amountChanged';

// Not a route param: that would be in the URL, and reopen the provider's checkout on a reload.
const initialCheckoutStates = new Map<string, CheckoutState>();

function createPaymentInput(id: string): RequestInput<typeof paymentEndpoints.getPayment> {
  return { params: { id }, query: { include: 'game' } };
}

/** Also stores the payment's booking, or its group if it pays a share. */
export function usePaymentQuery(paymentId: string, isPolling: boolean): ApiQueryResult<Payment> {
  const queryClient = useQueryClient();
  return useApiQuery(paymentEndpoints.getPayment, createPaymentInput(paymentId), {
    storeEmbeddedData: ({ booking, group }) => {
      if (booking) storeBooking(queryClient, booking);
      if (group) storeGroup(queryClient, group);
    },
    // A rejection is not final: the payer can try another card in the same checkout.
    refetchInterval: ({ state: { data, error } }) =>
      isPolling &&
      !isClientError(error) &&
      data?.status !== 'approved' &&
      PAYMENT_POLLING_INTERVAL_MS,
  });
}

/** Returns the function to call, after the payer's confirmation, before opening PaymentStatus. */
export function useCheckoutPreparation(): (payment: Payment, expectedChargeCents: number) => void {
  const queryClient = useQueryClient();
  return (payment, expectedChargeCents) => {
    const { id, amountCents } = payment;
    queryClient.setQueryData(
      getQueryKey(paymentEndpoints.getPayment, createPaymentInput(id)),
      payment,
    );
    initialCheckoutStates.set(id, amountCents === expectedChargeCents ? 'open' : 'amountChanged');
  };
}

/** Starts as `closed`, except on the first mount after useCheckoutPreparation. */
export function useCheckoutState(
  paymentId: string,
): [CheckoutState, (checkoutState: CheckoutState) => void] {
  useEffect(() => void initialCheckoutStates.delete(paymentId), [paymentId]);
  return useState<CheckoutState>(() => initialCheckoutStates.get(paymentId) ?? 'closed');
}
