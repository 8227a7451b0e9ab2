import * as z from 'zod';
import { MAX_REVIEW_LENGTH } from '../domain/limits';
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
  stars: z.int().min(1).max(5),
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

export const reviewEndpoints = {
  listReviews: defineEndpoint({
    method: 'GET',
    path: '/rooms/:id/reviews',
    summary: "List a room's reviews, newest first",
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
};
