import { randomUUID } from 'node:crypto';
import { createTestVenue } from '../../apps/server/test/support/factories';

/** Creates a venue in a city that has no other venue. */
export function createIsolatedVenue(server, overrides = {}) {
  return createTestVenue(server, { city: `Villa ${randomUUID().slice(0, 8)}`, ...overrides });
}

export async function selectCity(page, cityName) {
  await page.getByRole('button', { name: /^(City|Ciudad):/ }).click();
  await page.getByRole('radio', { name: cityName }).click();
}

export function getRoomCard(page, roomName) {
  return page.getByRole('article').filter({ hasText: roomName });
}

export async function increasePlayerCount(page, stepCount) {
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
    await page.getByRole('button', { name: 'Increase: Players' }).click();
  }
}

/** Returns the rows' text from top to bottom. A recycling list does not keep them in DOM order. */
export function listRowTexts(page) {
  return page
    .getByRole('article')
    .evaluateAll((rows) =>
      rows
        .sort((left, right) => left.getBoundingClientRect().y - right.getBoundingClientRect().y)
        .map((row) => row.textContent),
    );
}
