import * as z from 'zod';
import { bookingSchema, gameResultSchema } from './bookings';
import { venueSchema } from './catalog';
import { defineEndpoint } from './endpoint';
import {
  createPageSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  signedUrlSchema,
} from './primitives';

const gameMasterBookingSchema = bookingSchema
  .pick({
    id: true,
    code: true,
    status: true,
    startsAt: true,
    endsAt: true,
    players: true,
    finishPhotoUpdatedAt: true,
    gameResult: true,
    room: true,
  })
  .extend({
    bookerName: z.string().nullable().describe('Null if the account was deleted'),
    checkedInAt: instantSchema.nullable(),
    checkedInBy: idSchema.nullable(),
    venue: venueSchema.pick({ id: true, name: true, timeZone: true }),
  });
export type GameMasterBooking = z.infer<typeof gameMasterBookingSchema>;

const checkInRequestSchema = z
  .object({ qrPayload: createTextSchema(1, 8192).optional(), bookingId: idSchema.optional() })
  .refine(({ qrPayload, bookingId }) => (qrPayload === undefined) !== (bookingId === undefined), {
    path: ['qrPayload'],
    error: 'exactly one of qrPayload and bookingId is required',
  });
export type CheckInRequest = z.infer<typeof checkInRequestSchema>;

const checkInResultSchema = z.object({
  checkInStatus: z.enum([
    'checked_in',
    'already_checked_in',
    'wrong_venue',
    'wrong_time',
    'cancelled',
    'unknown_code',
  ]),
  booking: gameMasterBookingSchema.optional(),
});
export type CheckInResult = z.infer<typeof checkInResultSchema>;

export const gameMasterEndpoints = {
  listTodayBookings: defineEndpoint({
    method: 'GET',
    path: '/gm/bookings',
    summary: "List the bookings at the caller's venues from 06:00 to 06:00, venue time",
    access: 'gameMaster',
    query: pageQuerySchema,
    response: createPageSchema(gameMasterBookingSchema),
  }),
  checkIn: defineEndpoint({
    method: 'POST',
    path: '/gm/check-ins',
    summary: 'Check a booking in by QR payload or by id',
    access: 'gameMaster',
    requiresIdempotencyKey: true,
    body: checkInRequestSchema,
    response: checkInResultSchema,
  }),
  saveGameResult: defineEndpoint({
    method: 'PUT',
    path: '/gm/bookings/:id/game-result',
    summary: 'Record or correct the result of a checked-in or completed booking',
    access: 'gameMaster',
    params: idParamsSchema,
    body: gameResultSchema,
    response: gameMasterBookingSchema,
  }),
  createFinishPhotoUploadUrl: defineEndpoint({
    method: 'POST',
    path: '/gm/bookings/:id/finish-photo-upload-url',
    summary: 'Get a URL to which a PUT of a JPEG completes the booking',
    access: 'gameMaster',
    params: idParamsSchema,
    response: signedUrlSchema,
  }),
};
