export interface PaymentSplit {
  balanceUsedCents: number;
  chargeCents: number;
}

export function calculateTotalCents(pricePerPlayerCents: number, playerCount: number): number {
  return pricePerPlayerCents * playerCount;
}

/** Divides amountCents between the account balance and the provider charge. */
export function calculatePaymentSplit(amountCents: number, balanceCents: number): PaymentSplit {
  const balanceUsedCents = Math.min(balanceCents, amountCents);
  return { balanceUsedCents, chargeCents: amountCents - balanceUsedCents };
}

export function isBelowMinimumCharge(chargeCents: number, minimumChargeCents: number): boolean {
  return chargeCents > 0 && chargeCents < minimumChargeCents;
}

/** Index 0 is the organiser's share, which includes the whole remainder. */
export function calculateShareAmounts(totalCents: number, shareCount: number): number[] {
  const memberShareCents = Math.floor(totalCents / shareCount);
  const remainderCents = totalCents % shareCount;
  return Array.from({ length: shareCount }, (_, index) =>
    index === 0 ? memberShareCents + remainderCents : memberShareCents,
  );
}
