import {
  calculateGroupDeadline,
  calculatePaymentSplit,
  calculateShareAmounts,
  calculateTotalCents,
  canSplitPayment,
  COUNTRY_CONFIG,
  MIN_SHARE_COUNT,
  type PaymentSplit,
  type Room,
} from '@escape-room/contract';

export interface CheckoutSelection {
  playerCount: number;
  isSplit: boolean;
  /** Null while it follows playerCount. */
  shareCount: number | null;
  applyBalance: boolean;
}

type SplitRestriction = 'tooLate' | 'singlePlayer' | 'country';

export interface GroupQuote {
  shareCount: number;
  organiserShareCents: number;
  memberShareCents: number;
  deadline: Date;
}

export interface Quote {
  playerCount: number;
  totalCents: number;
  applyBalance: boolean;
  /** How the booker pays the total, or the organiser's share. */
  paymentSplit: PaymentSplit;
  group: GroupQuote | null;
  splitRestriction: SplitRestriction | null;
}

function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

function findSplitRestriction(
  room: Room,
  startsAt: Date,
  currentTime: Date,
): SplitRestriction | null {
  if (!COUNTRY_CONFIG[room.venue.country].features.groupPayment) return 'country';
  if (room.maxPlayers < MIN_SHARE_COUNT) return 'singlePlayer';
  return canSplitPayment(startsAt, currentTime) ? null : 'tooLate';
}

export function calculateQuote(
  selection: CheckoutSelection,
  {
    room,
    startsAt,
    balanceCents,
    currentTime,
  }: { room: Room; startsAt: Date; balanceCents: number; currentTime: Date },
): Quote {
  const playerCount = clampValue(selection.playerCount, room.minPlayers, room.maxPlayers);
  const totalCents = calculateTotalCents(room.pricePerPlayerCents, playerCount);
  const shareCount = clampValue(
    selection.shareCount ?? playerCount,
    MIN_SHARE_COUNT,
    room.maxPlayers,
  );
  const [organiserShareCents = 0, memberShareCents = 0] = calculateShareAmounts(
    totalCents,
    shareCount,
  );
  const deadline = calculateGroupDeadline(startsAt, currentTime);
  // A restriction that starts after the selection must not turn a share into the whole total.
  const group = selection.isSplit
    ? { shareCount, organiserShareCents, memberShareCents, deadline }
    : null;
  const applyBalance = selection.applyBalance && balanceCents > 0;
  return {
    playerCount,
    totalCents,
    applyBalance,
    paymentSplit: calculatePaymentSplit(
      group?.organiserShareCents ?? totalCents,
      applyBalance ? balanceCents : 0,
    ),
    group,
    splitRestriction: findSplitRestriction(room, startsAt, currentTime),
  };
}
