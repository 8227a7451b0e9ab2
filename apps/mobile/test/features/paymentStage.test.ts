import { formatCountdown } from '../../src/components/booking/formatCountdown';
import { getPaymentStage } from '../../src/features/payment/getPaymentStage';
import { CURRENT_TIME } from '../support/bookingFactories';

const CURRENT_INSTANT = CURRENT_TIME.toISOString();
const FUTURE_INSTANT = '2027-01-11T15:09:05.000Z';

function getStage({ payment = {}, ...state }) {
  return getPaymentStage({
    payment: {
      userId: 'payer',
      status: 'pending',
      checkoutUrl: 'https://provider.example',
      isCreditedToBalance: false,
      ...payment,
    },
    checkoutState: 'closed',
    isPolling: true,
    currentTime: CURRENT_TIME,
    ...state,
  });
}

it.each([
  ['checking', {}, { status: 'pending_payment', holdUntil: FUTURE_INSTANT }],
  ['expired', { status: 'rejected' }, { status: 'pending_payment', holdUntil: CURRENT_INSTANT }],
  ['paid', { status: 'rejected' }, { status: 'confirmed', holdUntil: null }],
  ['paid', { status: 'approved' }, { status: 'pending_payment', holdUntil: CURRENT_INSTANT }],
  ['cancelled', {}, { status: 'cancelled', holdUntil: null }],
  [
    'credited',
    { status: 'approved', isCreditedToBalance: true },
    { status: 'confirmed', holdUntil: null },
  ],
  ['refunded', { status: 'refunded' }, { status: 'confirmed', holdUntil: null }],
])('is %s for payment %o of booking %o', (expectedStage, payment, booking) => {
  expect(getStage({ payment, booking })).toBe(expectedStage);
});

it.each([
  ['checking', {}, {}],
  ['paid', {}, { status: 'paid' }],
  ['claimExpired', {}, { claimedUntil: CURRENT_INSTANT }],
  ['claimExpired', {}, { userId: 'other payer' }],
  ['groupClosed', { deadline: CURRENT_INSTANT }, {}],
  ['groupClosed', { status: 'funded' }, { userId: 'other payer', status: 'paid' }],
])('is %s for a pending payment of group %o with share %o', (expectedStage, group, share) => {
  const shares = [{ userId: 'payer', status: 'unpaid', claimedUntil: FUTURE_INSTANT, ...share }];
  expect(getStage({ group: { status: 'open', deadline: FUTURE_INSTANT, shares, ...group } })).toBe(
    expectedStage,
  );
});

it.each([
  [FUTURE_INSTANT, '9:05'],
  ['2027-01-11T15:59:59.999Z', '59:59'],
  ['2027-01-11T16:00:00.000Z', '1 h 00 min'],
  ['2027-01-11T14:00:00.000Z', '0:00'],
])('formats the countdown to %s as %s', (endsAt, expectedText) => {
  expect(formatCountdown(endsAt, CURRENT_TIME)).toBe(expectedText);
});
