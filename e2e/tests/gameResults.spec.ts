import { HOUR_MS } from '@escape-room/contract';
import { fetchBooking } from '../../apps/server/test/support/bookings';
import {
  createCheckedInGame,
  createTestJpeg,
  recordGameResult,
} from '../../apps/server/test/support/checkIns';
import { createTestRoom, createTestUser } from '../../apps/server/test/support/factories';
import { blockApi, expectNoSeriousAxeViolations, getButton, signIn } from '../support/app';
import { expect, test } from '../support/fixtures';

/** Headless Chromium has no Web Share API. Returns the list that collects each share. */
async function recordShares(page) {
  const shares = [];
  await page.exposeFunction('recordShare', (share) => shares.push(share));
  await page.addInitScript(() => {
    navigator.canShare = () => true;
    navigator.share = ({ text, files = [] }) =>
      window.recordShare({ text, fileTypes: files.map(({ type }) => type) });
  });
  return shares;
}

test('validates, records and corrects a result in the Game Master panel', async ({
  page,
  server,
}) => {
  const { gameMaster, user, booking } = await createCheckedInGame(server);
  const minutesField = page.getByRole('textbox', { name: 'Minutes' });
  const secondsField = page.getByRole('textbox', { name: 'Seconds' });
  const saveResult = () => getButton(page, 'Save result').click();
  async function expectRefusal(message) {
    await saveResult();
    await expect(page.getByRole('dialog').getByRole('alert')).toHaveText([message]);
  }
  await signIn(page, gameMaster, '/game-master');
  await getButton(page, 'Record result').click();
  await expectRefusal('Choose whether they escaped.');
  await page.getByRole('radio', { name: 'Escaped' }).click();
  await expectRefusal('Enter a time of up to 360 minutes.');
  await expectNoSeriousAxeViolations(page);
  await page.getByRole('radio', { name: "Didn't escape" }).click();
  await expect(minutesField).toHaveValue('60');
  await expect(page.getByRole('dialog').getByRole('alert')).toHaveCount(0);
  await saveResult();

  await getButton(page, "Didn't escape · 60:00. Correct result").click();
  await page.getByRole('radio', { name: 'Escaped' }).click();
  for (const minutes of ['361', '47.5']) {
    await minutesField.fill(minutes);
    await expectRefusal('Enter a time of up to 360 minutes.');
  }
  await minutesField.fill('47');
  await secondsField.fill('60');
  await expectRefusal('From 0 to 59.');
  await secondsField.fill('5');
  const restoreApi = await blockApi(page, server);
  await expectRefusal("We couldn't connect. Try again in a moment.");
  await restoreApi();
  await saveResult();
  await expect(getButton(page, 'Escaped · 47:05. Correct result')).toBeVisible();
  expect((await fetchBooking(user, booking)).gameResult).toEqual({
    hasEscaped: true,
    durationSeconds: 2825,
  });
});

test('shares the result as text, and with the finish photo once it exists', async ({
  page,
  server,
}) => {
  const game = await createCheckedInGame(server);
  await recordGameResult(game, true, 2825);
  const shares = await recordShares(page);
  const text = 'We escaped from El Sótano at La Llave Maestra in 47:05!';
  await signIn(page, game.user, `/bookings/${game.booking.id}`);
  await expect(page.getByRole('heading', { name: 'You escaped' })).toBeVisible();
  await getButton(page, 'Share result').click();
  await expect.poll(() => shares).toEqual([{ text, fileTypes: [] }]);

  const { body } = await game.gameMaster.api.post(
    `/gm/bookings/${game.booking.id}/finish-photo-upload-url`,
  );
  await fetch(body.url, {
    method: 'PUT',
    headers: { 'content-type': 'image/jpeg' },
    body: await createTestJpeg(),
  });
  await page.reload();
  await getButton(page, 'Share photo and result').click();
  await expect.poll(() => shares.slice(1)).toEqual([{ text, fileTypes: ['image/jpeg'] }]);
});

test("shows the player's totals in Played and the escape rate in Room detail", async ({
  page,
  server,
}) => {
  const [room, user] = await Promise.all([createTestRoom(server), createTestUser(server)]);
  for (let index = 0; index < 10; index++) {
    await recordGameResult(
      await createCheckedInGame(server, { room, user }),
      index < 3,
      2825 + index,
    );
    await server.clock.advanceTime(2 * HOUR_MS);
  }
  await signIn(page, user, '/saved?list=played');
  await expect(page.getByText('10Timed games3Escapes47:05Best time')).toBeVisible();
  await page.goto(`/rooms/${room.id}`);
  await expect(page.getByText('30% of teams escape')).toBeVisible();
  await page.goto(`/rooms/${(await createTestRoom(server)).id}`);
  await expect(page.getByRole('heading', { name: room.name })).toBeVisible();
  await expect(page.getByText(/of teams escape/)).toHaveCount(0);
});

test('asks before discarding a typed result', async ({ page, server }) => {
  const { gameMaster } = await createCheckedInGame(server);
  const minutesField = page.getByRole('textbox', { name: 'Minutes' });
  await signIn(page, gameMaster, '/game-master');
  await getButton(page, 'Record result').click();
  await minutesField.fill('47');
  await getButton(page, 'Close').click();
  await getButton(page, 'Keep editing').click();
  await expect(minutesField).toHaveValue('47');
  await getButton(page, 'Close').click();
  await getButton(page, 'Discard').click();

  await getButton(page, 'Record result').click();
  await expect(minutesField).toHaveValue('');
  await getButton(page, 'Close').click();
  await expect(page.getByRole('dialog')).toBeHidden();
});
