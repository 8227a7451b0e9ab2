import { expect, it } from 'vitest';
import { addDays, formatDate, formatDateTime, formatMoney, getLocalDate } from '../src';

const TIME_ZONE = 'America/Argentina/Cordoba';

it.each([
  [800_050, 'es', '$\u00a08.000,50'],
  [800_000, 'es', '$\u00a08.000'],
  [800_000, 'en', 'ARS\u00a08,000'],
])('formatMoney formats %i cents in %s', (amountCents, language, expectedText) => {
  expect(formatMoney(amountCents, language)).toBe(expectedText);
});

it('formats an instant in the given time zone with a 24-hour clock', () => {
  expect(formatDateTime('2027-01-17T01:30Z', TIME_ZONE, 'es', 'longDateTime')).toBe(
    'sábado, 16 de enero, 22:30',
  );
  expect(formatDateTime('2027-01-17T03:30Z', TIME_ZONE, 'en', 'time')).toBe('00:30');
  expect(getLocalDate('2027-01-17T01:30Z', TIME_ZONE)).toBe('2027-01-16');
});

it('adds days across a month boundary and formats the date without a zone offset', () => {
  expect(formatDate(addDays('2027-01-31', 1), 'es', 'longDate')).toBe('lunes, 1 de febrero');
});
