import * as z from 'zod';
import { BOOKING_STATUSES } from '../domain/bookingStatus';
import { MAX_GAME_DURATION_SECONDS, MIN_PLAYER_COUNT, MIN_SHARE_COUNT } from '../domain/limits';
import { roomReferenceSchema, venueSchema } from './catalog';
import { defineEndpoint } from './endpoint';
import { groupSchema } from './groups';
import { paymentSchema } from './payments';
import {
  centsSchema,
  createPageSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  signedUrlSchema,
} from './primitives';
import { ownReviewSchema } from './reviews';

export const gameResultSchema = z.object({
  hasEscaped: z.boolean(),
  durationSeconds: z.int().min(1).max(MAX_GAME_DURATION_SECONDS),
});
export type GameResult = z.infer<typeof gameResultSchema>;

const gameTotalsSchema = z.object({
  resultCount: z.int(),
  escapeCount: z.int(),
  bestDurationSeconds: z.int().nullable().describe('Of the fastest escape'),
});
export type GameTotals = z.infer<typeof gameTotalsSchema>;

export const bookingSchema = z.object({
  id: idSchema,
  code: z.string(),
  userId: idSchema.describe('The booker'),
  slotId: idSchema,
  status: z.enum(BOOKING_STATUSES),
  startsAt: instantSchema,
  endsAt: instantSchema,
  players: z.int(),
  totalCents: centsSchema,
  balanceUsedCents: centsSchema,
  currency: z.string(),
  holdUntil: instantSchema.nullable().describe('Set while status is pending_payment'),
  cancellationDeadline: instantSchema,
  qrToken: z.string().nullable().describe('Set while the booking is paid'),
  qrPayload: z.string().nullable().describe('Set while the booking is paid'),
  pdfKey: z.string().nullable().describe('A storage key, set while pdf-url returns a URL'),
  finishPhotoKey: z
    .string()
    .nullable()
    .describe('A storage key, set while finish-photo-url returns a URL'),
  checkedInBy: idSchema.nullable().describe('The Game Master'),
  groupId: idSchema.nullable(),
  latestPaymentId: idSchema.nullable().describe("The caller's most recent attempt"),
  payers: z
    .array(
      z.object({ userId: idSchema, firstName: z.string().nullable(), amountCents: centsSchema }),
    )
    .describe('What a cancellation returns, or has returned, to each balance'),
  finishPhotoUpdatedAt: instantSchema.nullable(),
  gameResult: gameResultSchema.nullable(),
  review: ownReviewSchema.nullable().describe("The caller's review of this booking"),
  room: roomReferenceSchema,
  venue: venueSchema,
  createdAt: instantSchema,
});
export type Booking = z.infer<typeof bookingSchema>;

const bookingRequestSchema = z.object({
  slotId: idSchema,
  players: z.int32().min(MIN_PLAYER_COUNT),
  applyBalance: z.boolean(),
  expectedTotalCents: centsSchema,
  shareCount: z.int32().min(MIN_SHARE_COUNT).optional(),
});
export type BookingRequest = z.infer<typeof bookingRequestSchema>;

const bookingPeriodSchema = z.enum(['upcoming', 'past']);
export type BookingPeriod = z.infer<typeof bookingPeriodSchema>;

export const bookingEndpoints = {
  createBooking: defineEndpoint({
    method: 'POST',
    path: '/bookings',
    summary: 'Hold a slot and start its payment',
    access: 'user',
    requiresIdempotencyKey: true,
    body: bookingRequestSchema,
    response: z.object({
      booking: bookingSchema,
      payment: paymentSchema.nullable(),
      group: groupSchema.nullable(),
    }),
  }),
  listBookings: defineEndpoint({
    method: 'GET',
    path: '/bookings',
    summary: 'List the bookings that the caller made or paid a share of',
    access: 'user',
    query: pageQuerySchema.extend({ period: bookingPeriodSchema.default('upcoming') }),
    response: createPageSchema(bookingSchema),
  }),
  getBooking: defineEndpoint({
    method: 'GET',
    path: '/bookings/:id',
    summary: 'Get a booking',
    access: 'user',
    params: idParamsSchema,
    response: bookingSchema,
  }),
  retryPayment: defineEndpoint({
    method: 'POST',
    path: '/bookings/:id/payments',
    summary: "Start the booker's next payment attempt",
    access: 'user',
    requiresIdempotencyKey: true,
    params: idParamsSchema,
    response: z.object({ payment: paymentSchema }),
  }),
  cancelBooking: defineEndpoint({
    method: 'POST',
    path: '/bookings/:id/cancel',
    summary: 'Cancel a booking and refund each payer to their balance',
    access: 'user',
    params: idParamsSchema,
    response: bookingSchema,
  }),
  rescheduleBooking: defineEndpoint({
    method: 'POST',
    path: '/bookings/:id/reschedule',
    summary: 'Move a confirmed booking to another open slot of its room',
    access: 'user',
    params: idParamsSchema,
    body: z.object({ slotId: idSchema }),
    response: bookingSchema,
  }),
  getPdfUrl: defineEndpoint({
    method: 'GET',
    path: '/bookings/:id/pdf-url',
    summary: 'Get a signed URL of the ticket PDF',
    access: 'user',
    params: idParamsSchema,
    response: signedUrlSchema,
  }),
  getCalendarUrl: defineEndpoint({
    method: 'GET',
    path: '/bookings/:id/calendar-url',
    summary: 'Get a signed URL of the iCalendar file',
    access: 'user',
    params: idParamsSchema,
    response: signedUrlSchema,
  }),
  getGameTotals: defineEndpoint({
    method: 'GET',
    path: '/me/game-totals',
    summary: 'Total the game results of the bookings that the caller made or paid a share of',
    access: 'user',
    response: gameTotalsSchema,
  }),
  getFinishPhotoUrl: defineEndpoint({
    method: 'GET',
    path: '/bookings/:id/finish-photo-url',
    summary: 'Get a signed URL of the finish photo',
    access: 'user',
    params: idParamsSchema,
    response: signedUrlSchema,
  }),
};
