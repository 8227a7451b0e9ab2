import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { deleteUserReviews } from '../../src/features/reviews/deleteUserReviews';
import { countStatuses } from '../support/accounts';
import { runBackoffice } from '../support/childProcesses';
import { createTestRoom, createTestUser } from '../support/factories';
import { createTestReview, getRoomRating, listReviewIds } from '../support/reviews';
import { startTestServer } from '../support/testServer';

let server;
let room;
let reader;
let review;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  room = await createTestRoom(server);
  reader = await createTestUser(server);
  review = await createTestReview(server, room, { stars: 1, text: '<b>Malo</b>\nnpm run other' });
});

const reportReview = (user, reviewId) => user.api.put(`/reviews/${reviewId}/report`);
const hideAuthor = (user, reviewId) => user.api.post('/me/hidden-authors', { reviewId });
const listHiddenAuthors = async (user) => (await user.api.get('/me/hidden-authors')).body.items;

async function listReportMails() {
  await server.jobRunner.drainQueue();
  return server.smtpServer
    .listMailsTo(server.config.operatorEmail)
    .filter(({ text }) => text.includes(`npm run backoffice -- hide-review ${review.id}`));
}

describe('PUT /reviews/:id/report', () => {
  it('mails the operator once for each reporter, with the review as quoted text', async () => {
    expect(await countStatuses(5, () => reportReview(reader, review.id))).toEqual({ 204: 5 });
    const mails = await listReportMails();
    expect(mails).toHaveLength(1);
    expect(mails[0].subject).toBe('Reseña denunciada: El Sótano');
    expect(mails[0].text).toContain('"<b>Malo</b>\\nnpm run other"');
    expect(mails[0].html).not.toContain('<b>');

    await reportReview(await createTestUser(server), review.id);
    expect(await listReportMails()).toHaveLength(2);
    expect(await listReviewIds(server.api, room)).toEqual([review.id]);
  });

  it("refuses an unknown review and the caller's own", async () => {
    expect((await reportReview(reader, randomUUID())).status).toBe(404);
    expect((await reportReview(review.author, review.id)).status).toBe(400);
    expect(await listReportMails()).toEqual([]);
  });

  it('returns 429 after 20 reports in an hour', async () => {
    const countByStatus = await countStatuses(21, () => reportReview(reader, review.id));
    expect(countByStatus).toEqual({ 204: 20, 429: 1 });
  });
});

describe('/me/hidden-authors', () => {
  it("hides an author's reviews in every room, for the caller only, until it is undone", async () => {
    const otherRoom = await createTestRoom(server);
    await createTestReview(server, otherRoom, { author: review.author });
    const otherReview = await createTestReview(server, otherRoom);
    expect(await countStatuses(2, () => hideAuthor(reader, review.id))).toEqual({ 204: 2 });

    const hiddenAuthors = await listHiddenAuthors(reader);
    expect(hiddenAuthors).toEqual([
      { id: expect.not.stringMatching(review.userId), firstName: 'Ana' },
    ]);
    const entryPath = `/me/hidden-authors/${hiddenAuthors[0].id}`;
    await review.author.api.delete(entryPath);
    expect(await listReviewIds(reader.api, room)).toEqual([]);
    expect(await listReviewIds(reader.api, otherRoom)).toEqual([otherReview.id]);
    expect(await listReviewIds(otherReview.author.api, room)).toEqual([review.id]);

    await reader.api.delete(entryPath);
    expect(await listReviewIds(reader.api, room)).toEqual([review.id]);
  });

  it("refuses an unknown review and the caller's own", async () => {
    expect((await hideAuthor(reader, randomUUID())).status).toBe(404);
    const { body } = await hideAuthor(review.author, review.id);
    expect(Object.keys(body.error.fieldErrors)).toEqual(['reviewId']);
  });
});

describe('hide-review', () => {
  it('removes a review from the list and the rating, also after an edit, until --undo', async () => {
    expect((await runBackoffice(server, 'hide-review', review.id)).exitCode).toBe(0);
    expect(await getRoomRating(server, room)).toEqual({ ratingAvg: 0, ratingCount: 0 });
    await review.author.api.put(`/bookings/${review.bookingId}/review`, { stars: 2 });
    expect(await listReviewIds(server.api, room)).toEqual([]);
    expect(await listReviewIds(reader.api, room)).toEqual([]);
    expect(await listReviewIds(review.author.api, room)).toEqual([review.id]);

    await runBackoffice(server, 'hide-review', review.id, '--undo');
    expect(await listReviewIds(server.api, room)).toEqual([review.id]);
    expect(await getRoomRating(server, room)).toEqual({ ratingAvg: 2, ratingCount: 1 });
  });

  it.each([
    ['abc', "'review_id'. It must be a UUID"],
    ['00000000-0000-4000-8000-000000000000', 'No review has the id'],
  ])('exits with status 1 for review_id %s', async (reviewId, expectedMessage) => {
    expect(await runBackoffice(server, 'hide-review', reviewId)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining(expectedMessage),
    });
  });
});

it('deleteUserReviews removes every row that refers to the user and corrects the rating', async () => {
  const otherReview = await createTestReview(server, room, { author: reader, stars: 4 });
  for (const sendRequest of [reportReview, hideAuthor]) {
    await sendRequest(reader, review.id);
    await sendRequest(review.author, otherReview.id);
  }

  await deleteUserReviews(server.database, review.userId);

  expect(await listReviewIds(server.api, room)).toEqual([otherReview.id]);
  expect(await getRoomRating(server, room)).toEqual({ ratingAvg: 4, ratingCount: 1 });
  expect(await listHiddenAuthors(reader)).toEqual([]);
  expect(await listHiddenAuthors(review.author)).toEqual([]);
  expect(await listReportMails()).toEqual([]);
  const reports = await server.database
    .selectFrom('reviewReports')
    .selectAll()
    .where('reporterId', 'in', [reader.id, review.userId])
    .execute();
  expect(reports).toEqual([]);
});
