import { getLocalDate } from '@escape-room/i18n';
import { expect } from '@playwright/test';
import { readQrCode } from '../../apps/server/test/support/pdf';
import { getButton } from './app';

export function getCheckoutPath({ id, room, startsAt }, playerCount = 4) {
  const date = getLocalDate(startsAt, room.venue.timeZone);
  return `/checkout/${room.id}/${id}?date=${date}&players=${playerCount}`;
}

export function getReschedulePath({ id, room, venue, startsAt }) {
  return `/bookings/${id}/reschedule/${room.id}?date=${getLocalDate(startsAt, venue.timeZone)}`;
}

export function getProviderCheckout(page) {
  return page.getByRole('dialog', { name: 'Test checkout' });
}

export function getQrCode(page) {
  return page.getByRole('img', { name: /^QR code of booking/ });
}

/** buttonName is `Approve`, `Reject` or `Leave without paying`. */
export async function completeProviderCheckout(page, expectedAmount, buttonName = 'Approve') {
  const checkout = getProviderCheckout(page);
  await expect(checkout.getByText(expectedAmount, { exact: true })).toBeVisible();
  await getButton(checkout, buttonName).click();
  await expect(checkout).toBeHidden();
}

export async function listBookings(user, period = 'upcoming') {
  return (await user.api.get(`/bookings?period=${period}`)).body.items;
}

/** Decodes the pixels that the app shows. */
export async function expectQrPayload(locator, expectedPayload) {
  await expect
    .poll(async () => (await readQrCode(await locator.screenshot()))?.text)
    .toBe(expectedPayload);
}

export async function openPdf(page, expectedPayload) {
  await getButton(page, 'Open PDF').click();
  await expectQrPayload(page.getByRole('img', { name: 'Ticket PDF' }), expectedPayload);
}
