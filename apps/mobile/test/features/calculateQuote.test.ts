import { addMilliseconds, DAY_MS, HOUR_MS } from '@escape-room/contract';
import { calculateQuote } from '../../src/features/checkout/calculateQuote';
import { CURRENT_TIME, TEST_VENUE } from '../support/bookingFactories';

function getQuote(selection, { balanceCents = 0, leadTimeMs = 3 * DAY_MS, ...room } = {}) {
  return calculateQuote(
    { playerCount: 4, isSplit: false, shareCount: null, applyBalance: true, ...selection },
    {
      room: { minPlayers: 1, maxPlayers: 6, pricePerPlayerCents: 2500, venue: TEST_VENUE, ...room },
      startsAt: addMilliseconds(CURRENT_TIME, leadTimeMs),
      balanceCents,
      currentTime: CURRENT_TIME,
    },
  );
}

it("clamps playerCount to the room's range", () => {
  expect(getQuote({ playerCount: 12 })).toMatchObject({ playerCount: 6, totalCents: 15_000 });
});

it.each([
  [{ playerCount: 5 }, 5],
  [{ playerCount: 1 }, 2],
  [{ playerCount: 5, shareCount: 3 }, 3],
])('derives from %o a shareCount of %i', (selection, expectedShareCount) => {
  expect(getQuote({ isSplit: true, ...selection }).group.shareCount).toBe(expectedShareCount);
});

it("applies the balance to the organiser's share only", () => {
  expect(getQuote({ isSplit: true, shareCount: 6 }, { balanceCents: 3000 })).toMatchObject({
    group: { organiserShareCents: 1670, memberShareCents: 1666 },
    paymentSplit: { balanceUsedCents: 1670, chargeCents: 0 },
  });
});

it('keeps the charge at one share when it becomes too late to split', () => {
  expect(getQuote({ isSplit: true }, { leadTimeMs: 6 * HOUR_MS })).toMatchObject({
    splitRestriction: 'tooLate',
    paymentSplit: { chargeCents: 2500 },
  });
});

it('restricts splitting in a room for one player', () => {
  expect(getQuote({}, { maxPlayers: 1 }).splitRestriction).toBe('singlePlayer');
});
