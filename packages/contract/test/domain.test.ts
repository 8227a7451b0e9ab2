import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  addMilliseconds,
  calculateCancellationDeadline,
  calculateGroupDeadline,
  calculatePaymentSplit,
  calculateShareAmounts,
  canCancelBooking,
  canSplitPayment,
  HOUR_MS,
  isInScanWindow,
  MINUTE_MS,
  resolveLanguage,
} from '../src';

const startsAt = new Date('2027-01-17T01:30:00Z');
const getTimeBeforeStart = (durationMs) => addMilliseconds(startsAt, -durationMs);

describe('calculateShareAmounts', () => {
  it.each([
    [3, [3334, 3333, 3333]],
    [6, [1670, 1666, 1666, 1666, 1666, 1666]],
  ])(
    'divides 10,000 into %i shares with the remainder at index 0',
    (shareCount, expectedAmounts) => {
      expect(calculateShareAmounts(10_000, shareCount)).toEqual(expectedAmounts);
    },
  );

  it('returns amounts whose sum is totalCents', () => {
    fc.assert(
      fc.property(fc.nat(), fc.integer({ min: 2, max: 12 }), (totalCents, shareCount) => {
        expect(
          calculateShareAmounts(totalCents, shareCount).reduce((sum, amount) => sum + amount),
        ).toBe(totalCents);
      }),
      { seed: 1 },
    );
  });
});

it.each([
  [3000, { balanceUsedCents: 3000, chargeCents: 5000 }],
  [9000, { balanceUsedCents: 8000, chargeCents: 0 }],
])('calculatePaymentSplit applies a balance of %i to 8,000', (balanceCents, expectedSplit) => {
  expect(calculatePaymentSplit(8000, balanceCents)).toEqual(expectedSplit);
});

describe('group deadline', () => {
  it('is the earlier of 24 hours after creation and 6 hours before the start', () => {
    expect(calculateGroupDeadline(startsAt, getTimeBeforeStart(48 * HOUR_MS))).toEqual(
      getTimeBeforeStart(24 * HOUR_MS),
    );
    expect(calculateGroupDeadline(startsAt, getTimeBeforeStart(10 * HOUR_MS))).toEqual(
      getTimeBeforeStart(6 * HOUR_MS),
    );
  });

  it('must be at least 30 minutes away', () => {
    expect(canSplitPayment(startsAt, getTimeBeforeStart(6.5 * HOUR_MS))).toBe(true);
    expect(canSplitPayment(startsAt, getTimeBeforeStart(6.5 * HOUR_MS - 1))).toBe(false);
  });
});

it('canCancelBooking includes the deadline for a confirmed booking and ignores it for an unpaid one', () => {
  const deadline = calculateCancellationDeadline(startsAt, 24);
  expect(canCancelBooking('confirmed', deadline, getTimeBeforeStart(24 * HOUR_MS))).toBe(true);
  expect(canCancelBooking('confirmed', deadline, getTimeBeforeStart(24 * HOUR_MS - 1))).toBe(false);
  expect(canCancelBooking('pending_payment', deadline, startsAt)).toBe(true);
  expect(canCancelBooking('checked_in', deadline, getTimeBeforeStart(48 * HOUR_MS))).toBe(false);
});

it.each([
  [30 * MINUTE_MS + 1, false],
  [30 * MINUTE_MS, true],
  [-60 * MINUTE_MS, true],
  [-60 * MINUTE_MS - 1, false],
])('isInScanWindow at %i ms before the start is %s', (durationMs, expectedResult) => {
  expect(isInScanWindow(startsAt, getTimeBeforeStart(durationMs))).toBe(expectedResult);
});

it.each([
  ['es', 'es'],
  ['ES_ar', 'es'],
  ['es-419,en;q=0.8', 'es'],
  ['pt-BR,es;q=0.8', 'en'],
  ['est', 'en'],
])('resolveLanguage maps %s to %s', (languageTag, expectedLanguage) => {
  expect(resolveLanguage(languageTag)).toBe(expectedLanguage);
});
