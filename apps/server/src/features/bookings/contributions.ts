export interface Contribution {
  userId: string;
  amountCents: number;
}

export function sumAmounts(items: { amountCents: number }[]): number {
  return items.reduce((totalCents, { amountCents }) => totalCents + amountCents, 0);
}

/** Returns one item per user, in order of first occurrence, with that user's total. */
export function sumAmountsByUser<Item extends Contribution>(contributions: Item[]): Item[] {
  const totalsByUserId = new Map<string, Item>();
  for (const contribution of contributions) {
    const previousCents = totalsByUserId.get(contribution.userId)?.amountCents ?? 0;
    totalsByUserId.set(contribution.userId, {
      ...contribution,
      amountCents: previousCents + contribution.amountCents,
    });
  }
  return [...totalsByUserId.values()];
}
