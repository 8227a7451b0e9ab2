import { calculatePaymentSplit, type Group, type PaymentSplit } from '@escape-room/contract';
import { useState } from 'react';
import type { ApiError } from '../../api/ApiError';
import { usePayShare } from '../../api/groups';
import { useCheckoutPreparation } from '../../api/payments';
import { useProfile } from '../../api/profile';
import { findUserShare } from '../../components/booking/currentStatus';
import { useMainNavigation } from '../../navigation/routes';

export interface SharePayment {
  amountCents: number;
  paymentSplit: PaymentSplit;
  /** 0 while a claim is active, because its debit was fixed when it started. */
  selectableBalanceCents: number;
  applyBalance: boolean;
  isSubmitting: boolean;
  error: ApiError | null;
  setApplyBalance: (applyBalance: boolean) => void;
  submitPayment: () => void;
}

interface SharePaymentOptions {
  token: string;
  memberShareCents: number;
  /** Undefined until the user is a member. */
  group: Group | undefined;
  /** Called if the balance covered the share, so that there is no checkout. */
  onPaid?: (group: Group) => void;
}

export function useSharePayment({
  token,
  memberShareCents,
  group,
  onPaid,
}: SharePaymentOptions): SharePayment {
  const navigation = useMainNavigation();
  const prepareCheckout = useCheckoutPreparation();
  const mutation = usePayShare();
  const { id: userId, balanceCents } = useProfile();
  const [isBalanceSelected, setIsBalanceSelected] = useState(true);

  const amountCents = findUserShare(group, userId)?.amountCents ?? memberShareCents;
  const claimDebitCents = group?.claimBalanceUsedCents ?? null;
  const paymentSplit = calculatePaymentSplit(
    amountCents,
    claimDebitCents ?? (isBalanceSelected ? balanceCents : 0),
  );
  const applyBalance = paymentSplit.balanceUsedCents > 0;

  function submitPayment(): void {
    mutation.mutate(
      { params: { token }, body: { applyBalance } },
      {
        onSuccess: ({ payment, group: updatedGroup }) => {
          if (payment) {
            prepareCheckout(payment, paymentSplit.chargeCents);
            navigation.navigate('PaymentStatus', { paymentId: payment.id });
          } else {
            onPaid?.(updatedGroup);
          }
        },
      },
    );
  }

  function setApplyBalance(isSelected: boolean): void {
    setIsBalanceSelected(isSelected);
    mutation.reset();
  }

  return {
    amountCents,
    paymentSplit,
    selectableBalanceCents: claimDebitCents === null ? balanceCents : 0,
    applyBalance,
    isSubmitting: mutation.isPending,
    error: mutation.error,
    setApplyBalance,
    submitPayment,
  };
}
