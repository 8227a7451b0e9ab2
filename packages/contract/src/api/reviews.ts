import * as z from 'zod';
import { MAX_REVIEW_LENGTH, MAX_STAR_COUNT } from '../domain/limits';
import { defineEndpoint } from './endpoint';
import {
  createPageSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from './primitives';

export const reviewInputSchema = z.object({
  stars: z.int().min(1).max(MAX_STAR_COUNT),
  text: createTextSchema(0, MAX_REVIEW_LENGTH).default(''),
});

const reviewContentSchema = z.object({
  id: idSchema,
  roomId: idSchema,
  stars: z.int(),
  text: z.string(),
  createdAt: instantSchema,
});

export const ownReviewSchema = reviewContentSchema.extend({
  userId: idSchema,
  bookingId: idSchema,
  editableUntil: instantSchema,
});
export type OwnReview = z.infer<typeof ownReviewSchema>;

const publicReviewSchema = reviewContentSchema.extend({
  authorFirstName: z.string(),
  isOwn: z.boolean(),
});
export type PublicReview = z.infer<typeof publicReviewSchema>;

const hiddenAuthorSchema = z.object({
  id: idSchema.describe("Identifies this entry; it is not the author's user id"),
  firstName: z.string(),
});
export type HiddenAuthor = z.infer<typeof hiddenAuthorSchema>;

export const reviewEndpoints = {
  listReviews: defineEndpoint({
    method: 'GET',
    path: '/rooms/:id/reviews',
    summary: "List a room's reviews, newest first, without the authors that the caller has hidden",
    access: 'optional',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(publicReviewSchema),
  }),
  saveReview: defineEndpoint({
    method: 'PUT',
    path: '/bookings/:id/review',
    summary: 'Create or edit the review of a completed booking',
    access: 'user',
    params: idParamsSchema,
    body: reviewInputSchema,
    response: ownReviewSchema,
  }),
  reportReview: defineEndpoint({
    method: 'PUT',
    path: '/reviews/:id/report',
    summary: "Report another player's review to the operator",
    access: 'user',
    params: idParamsSchema,
  }),
  listHiddenAuthors: defineEndpoint({
    method: 'GET',
    path: '/me/hidden-authors',
    summary: 'List the authors whose reviews the caller has hidden, newest first and unpaged',
    access: 'user',
    response: createPageSchema(hiddenAuthorSchema),
  }),
  hideAuthor: defineEndpoint({
    method: 'POST',
    path: '/me/hidden-authors',
    summary: "Hide every review by one review's author from the caller",
    access: 'user',
    body: z.object({ reviewId: idSchema }),
  }),
  unhideAuthor: defineEndpoint({
    method: 'DELETE',
    path: '/me/hidden-authors/:id',
    summary: "Show a hidden author's reviews again",
    access: 'user',
    params: idParamsSchema,
  }),
};
