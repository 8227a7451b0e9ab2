import { expect, it } from 'vitest';
import { formatNotification } from '../src';

const GAME = {
  roomName: 'El Sótano',
  startsAt: '2027-01-17T01:30:00Z',
  timeZone: 'America/Argentina/Cordoba',
};
const DEADLINE = '2027-01-16T19:30:00Z';
const DEADLINE_TEXT = 'Hay tiempo para pagar hasta el sábado, 16 de enero, 16:30.';

it.each([
  ['slot_available', {}, 'Se liberó un horario', 'Se lo queda quien reserve primero.'],
  ['confirmation', {}, 'Reserva confirmada', 'Tu entrada ya está lista.'],
  [
    'group_paid',
    { paidShareCount: 2, shareCount: 3 },
    'Se pagó una parte',
    '2 de 3 partes pagadas.',
  ],
  [
    'group_reminder',
    { deadline: DEADLINE, paidShareCount: 0, shareCount: 3 },
    'Tu grupo está por cerrar',
    `0 de 3 partes pagadas. ${DEADLINE_TEXT}`,
  ],
  [
    'group_reminder',
    { deadline: DEADLINE, amountCents: 333_350 },
    'Falta pagar tu parte',
    `Tu parte es de $\u00A03.333,50. ${DEADLINE_TEXT}`,
  ],
  ['group_failed', { amountCents: 0 }, 'El grupo no completó el pago', 'El horario se liberó.'],
  [
    'booking_rescheduled',
    { previousStartsAt: '2027-01-16T02:00:00.000Z' },
    'Tu juego cambió de horario',
    'Antes era el viernes, 15 de enero, 23:00.',
  ],
  [
    'booking_cancelled',
    { amountCents: 800_000 },
    'Reserva cancelada',
    'Te devolvimos $\u00A08.000 a tu saldo.',
  ],
])('formats %s with %j in venue time', (kind, details, expectedTitle, expectedEnding) => {
  expect(formatNotification({ kind, details: { ...GAME, ...details } }, 'es')).toEqual({
    title: expectedTitle,
    body: `El Sótano · sábado, 16 de enero, 22:30. ${expectedEnding}`,
  });
});

it('formats a balance credit that has no booking', () => {
  expect(
    formatNotification({ kind: 'balance_credit', details: { amountCents: 300_000 } }, 'en').body,
  ).toBe('We added ARS\u00A03,000 to your balance, for your next booking.');
});
