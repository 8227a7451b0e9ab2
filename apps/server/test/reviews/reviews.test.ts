import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@escape-room/contract';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { deleteUserReviews } from '../../src/features/reviews/deleteUserReviews';
import { saveReview } from '../../src/features/reviews/saveReview';
import { setReviewHidden } from '../../src/features/reviews/setReviewHidden';
import { createConfirmedBooking, fetchBooking } from '../support/bookings';
import { createTestRoom, createTestUser } from '../support/factories';
import {
  createTestReview,
  getRoomRating,
  insertCompletedBooking,
  listReviewIds,
} from '../support/reviews';
import { startTestServer } from '../support/testServer';

let server;
let room;
let user;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  room = await createTestRoom(server);
  user = await createTestUser(server, { name: 'Lucía María Gómez' });
});

const putReview = (author, bookingId, body) =>
  author.api.put(`/bookings/${bookingId}/review`, body);

describe('PUT /bookings/:id/review', () => {
  it('creates one review for a booking, and an edit replaces its content', async () => {
    const booking = await insertCompletedBooking(server, room, user);
    expect((await fetchBooking(user, booking)).review).toBeNull();
    const { body: review } = await putReview(user, booking.id, { stars: 5, text: ' Genial ' });
    expect(review).toMatchObject({
      userId: user.id,
      roomId: room.id,
      bookingId: booking.id,
      stars: 5,
      text: 'Genial',
    });
    await createTestReview(server, room, { stars: 4 });
    expect(await getRoomRating(server, room)).toEqual({ ratingAvg: 4.5, ratingCount: 2 });

    const { body: editedReview } = await putReview(user, booking.id, { stars: 1 });
    expect(editedReview).toEqual({ ...review, stars: 1, text: '' });
    expect((await fetchBooking(user, booking)).review).toEqual(editedReview);
    expect(await getRoomRating(server, room)).toEqual({ ratingAvg: 2.5, ratingCount: 2 });
  });

  it('allows edits for 30 days from the first submission, inclusive', async () => {
    const { bookingId } = await createTestReview(server, room, { author: user });
    server.clock.advanceTime(30 * DAY_MS);
    expect((await putReview(user, bookingId, { stars: 3 })).status).toBe(200);
    server.clock.advanceTime(1);
    const { status, body } = await putReview(user, bookingId, { stars: 1 });
    expect([status, body.error.code]).toEqual([409, 'review_edit_period_ended']);
    expect(await getRoomRating(server, room)).toEqual({ ratingAvg: 3, ratingCount: 1 });
  });

  it('measures text in code points', async () => {
    const text = '👻'.repeat(1000);
    expect((await createTestReview(server, room, { text })).text).toBe(text);
  });

  it.each([
    ['stars', {}],
    ['stars', { stars: 0 }],
    ['stars', { stars: 6 }],
    ['stars', { stars: 4.5 }],
    ['text', { stars: 5, text: 'a'.repeat(1001) }],
    ['text', { stars: 5, text: 'a\0' }],
  ])('returns 400 that names %s (case %#)', async (fieldName, input) => {
    const booking = await insertCompletedBooking(server, room, user);
    const { status, body } = await putReview(user, booking.id, input);
    expect([status, Object.keys(body.error.fieldErrors)]).toEqual([400, [fieldName]]);
    expect(await listReviewIds(user.api, room)).toEqual([]);
  });

  it.each(['pending_payment', 'confirmed', 'checked_in', 'cancelled', 'expired'])(
    'returns 409 booking_not_completed when the booking is %s',
    async (bookingStatus) => {
      const booking = await insertCompletedBooking(server, room, user, { status: bookingStatus });
      const { status, body } = await putReview(user, booking.id, { stars: 5 });
      expect([status, body.error.code]).toEqual([409, 'booking_not_completed']);
    },
  );

  it('returns 404 to anyone but the booker, and 401 when signed out', async () => {
    const booking = await insertCompletedBooking(server, room, await createTestUser(server));
    expect((await putReview(user, booking.id, { stars: 5 })).status).toBe(404);
    expect((await putReview(user, randomUUID(), { stars: 5 })).status).toBe(404);
    expect((await putReview(server, booking.id, { stars: 5 })).status).toBe(401);
  });

  it("refuses a group member, whose booking omits the booker's review", async () => {
    const member = await createTestUser(server);
    const { booking } = await createConfirmedBooking(server, { user, members: [member] });
    await server.database
      .updateTable('bookings')
      .set({ status: 'completed' })
      .where('id', '=', booking.id)
      .execute();
    expect((await putReview(user, booking.id, { stars: 5 })).status).toBe(200);
    expect((await putReview(member, booking.id, { stars: 1 })).status).toBe(404);
    expect((await fetchBooking(member, booking)).review).toBeNull();
  });

  it('refuses a write that was authenticated before the deletion request', async () => {
    const author = await createTestUser(server, { deletionRequestedAt: new Date() });
    const booking = await insertCompletedBooking(server, room, author);
    await expect(
      saveReview(server, author.id, booking.id, { stars: 5, text: '' }),
    ).rejects.toMatchObject({ code: 'unauthorized' });
  });
});

describe('concurrent writes', () => {
  it('stores one review when the first submission is repeated', async () => {
    const booking = await insertCompletedBooking(server, room, user);
    const responses = await Promise.all(
      Array.from({ length: 8 }, () => putReview(user, booking.id, { stars: 4 })),
    );
    const [reviewId] = await listReviewIds(user.api, room);
    expect(responses.map(({ body }) => body.id)).toEqual(Array(8).fill(reviewId));
    expect(await getRoomRating(server, room)).toEqual({ ratingAvg: 4, ratingCount: 1 });
  });

  it('keeps the rating exact while reviews are created, edited, hidden and erased', async () => {
    for (let roundCount = 1; roundCount <= 8; roundCount++) {
      const [editedReview, hiddenReview, erasedReview] = await Promise.all(
        [1, 1, 1].map((stars) => createTestReview(server, room, { stars })),
      );
      const authors = await Promise.all(Array.from({ length: 4 }, () => createTestUser(server)));
      const bookings = await Promise.all(
        authors.map((author) => insertCompletedBooking(server, room, author)),
      );
      await Promise.all([
        ...bookings.map(({ id, userId }, index) =>
          saveReview(server, userId, id, { stars: index + 1, text: '' }),
        ),
        saveReview(server, editedReview.userId, editedReview.bookingId, { stars: 5, text: '' }),
        setReviewHidden(server.database, hiddenReview.id, true),
        deleteUserReviews(server.database, erasedReview.userId),
      ]);
      expect(await getRoomRating(server, room)).toEqual({
        ratingAvg: 3,
        ratingCount: 5 * roundCount,
      });
    }
  });
});

describe('GET /rooms/:id/reviews', () => {
  it("shows the author's first name and no other identifier", async () => {
    const { id, createdAt } = await createTestReview(server, room, { author: user, text: 'Wow' });
    const expectedReview = {
      id,
      createdAt,
      roomId: room.id,
      stars: 5,
      text: 'Wow',
      authorFirstName: 'Lucía',
    };
    const path = `/rooms/${room.id}/reviews`;
    expect((await server.api.get(path)).body.items).toEqual([{ ...expectedReview, isOwn: false }]);
    expect((await user.api.get(path)).body.items).toEqual([{ ...expectedReview, isOwn: true }]);
  });

  it('pages newest first through reviews with equal creation times', async () => {
    const olderReviews = await Promise.all([1, 2, 3].map(() => createTestReview(server, room)));
    server.clock.advanceTime(MINUTE_MS);
    const newestReview = await createTestReview(server, room);

    const path = `/rooms/${room.id}/reviews?limit=2`;
    const { body: firstPage } = await server.api.get(path);
    const { body: lastPage } = await server.api.get(`${path}&cursor=${firstPage.nextCursor}`);
    expect([...firstPage.items, ...lastPage.items].map(({ id }) => id)).toEqual([
      newestReview.id,
      ...olderReviews
        .map(({ id }) => id)
        .sort()
        .reverse(),
    ]);
    expect(lastPage.nextCursor).toBeNull();
  });

  it('returns 404 for an unknown room and 400 for an altered cursor', async () => {
    expect((await server.api.get(`/rooms/${randomUUID()}/reviews`)).status).toBe(404);
    expect((await server.api.get(`/rooms/${room.id}/reviews?cursor=abc`)).status).toBe(400);
  });
});
