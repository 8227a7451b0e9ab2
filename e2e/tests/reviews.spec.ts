import { DAY_MS, DEFAULT_PAGE_SIZE } from '@escape-room/contract';
import { createTestRoom, createTestUser } from '../../apps/server/test/support/factories';
import { createTestReview, insertCompletedBooking } from '../../apps/server/test/support/reviews';
import { blockApi, expectNoSeriousAxeViolations, signIn } from '../support/app';
import { expect, test } from '../support/fixtures';

async function openReviewForm(page, server) {
  const [user, room] = [await createTestUser(server), await createTestRoom(server)];
  const booking = await insertCompletedBooking(server, room, user);
  const formPath = `/bookings/${booking.id}/review`;
  await signIn(page, user, formPath);
  return formPath;
}

test('validates, publishes and edits a review, until 30 days have passed', async ({
  page,
  server,
}) => {
  const formPath = await openReviewForm(page, server);
  const publishButton = page.getByRole('button', { name: 'Publish' });
  await page.getByRole('textbox').fill('👻'.repeat(1001));
  await expect(page.getByText('1001/1000')).toBeVisible();
  await publishButton.click();
  await expect(page.getByRole('alert')).toHaveText([
    'Pick from 1 to 5 stars.',
    '1001/1000. Shorten it to publish.',
  ]);
  await expectNoSeriousAxeViolations(page);

  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('textbox').fill('Great <b>puzzles</b>');
  await publishButton.click();
  await expect(page.getByRole('heading', { name: 'El Sótano' })).toBeVisible();
  await expect(page.getByRole('status').getByText('Great <b>puzzles</b>')).toBeInViewport();
  await expect(page.getByRole('img', { name: 'Rated 4.0 from 1 review' })).toBeVisible();

  await page.goto(formPath);
  await expect(page.getByRole('textbox')).toHaveValue('Great <b>puzzles</b>');
  await expect(page.getByRole('radio', { name: '4 stars' })).toBeChecked();
  await page.getByRole('radio', { name: '2 stars' }).click();
  await publishButton.click();
  await expect(page.getByRole('img', { name: 'Rated 2.0 from 1 review' })).toBeVisible();
  await expect(page.getByRole('article')).toHaveText([/Your review.*Great <b>puzzles<\/b>/]);

  await server.clock.advanceTime(31 * DAY_MS);
  await page.goto(formPath);
  await expect(page.getByText('The time to edit this review is over.')).toBeVisible();
  await expect(publishButton).toHaveCount(0);
});

test('keeps the text after a failure and asks before discarding it', async ({ page, server }) => {
  await openReviewForm(page, server);
  await page.getByRole('radio', { name: '5 stars' }).click();
  await page.getByRole('textbox').fill('Unfinished');
  await blockApi(page, server);
  await page.getByRole('button', { name: 'Publish' }).click();
  await expect(page.getByRole('alert')).toContainText("We couldn't connect");

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page.getByRole('textbox')).toHaveValue('Unfinished');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByRole('heading', { name: 'Explore' })).toBeVisible();
});

test('reports a review, hides its author and shows them again', async ({ page, server }) => {
  const room = await createTestRoom(server);
  const author = await createTestUser(server, { name: 'Bruno Díaz' });
  const review = await createTestReview(server, room, { author, text: 'The code is 1234' });
  await signIn(page, await createTestUser(server), `/rooms/${room.id}`);
  const actionsButton = page.getByRole('button', { name: 'Options for the review by Bruno' });

  await actionsButton.click();
  await page.getByRole('button', { name: 'Report review' }).click();
  await page.getByRole('button', { name: 'Report', exact: true }).click();
  await expect(page.getByText("Thanks. We'll look at this review.")).toBeVisible();
  await expect
    .poll(() => server.smtpServer.listMailsTo('operator@example.com').map(({ text }) => text))
    .toContainEqual(expect.stringContaining(`hide-review ${review.id}`));

  await actionsButton.click();
  await page.getByRole('button', { name: 'Hide reviews by Bruno' }).click();
  await expect(page.getByText('No reviews to show.')).toBeVisible();
  await page.getByRole('button', { name: 'Hidden authors' }).click();
  await page.getByRole('button', { name: 'Show reviews by Bruno' }).click();
  await expect(page.getByRole('article')).toHaveText([/The code is 1234/]);
});

test('loads the next page of reviews on scroll', async ({ page, server }) => {
  const [author, room] = [await createTestUser(server), await createTestRoom(server)];
  await createTestReview(server, room, { author, text: 'The oldest review' });
  for (let index = 0; index < DEFAULT_PAGE_SIZE; index++) {
    await createTestReview(server, room, { author });
  }
  await signIn(page, await createTestUser(server), `/rooms/${room.id}`);
  await page.getByRole('heading', { name: 'El Sótano' }).hover();
  await expect
    .poll(async () => {
      await page.mouse.wheel(0, 2000);
      return page.getByText('The oldest review').isVisible();
    })
    .toBe(true);
});
