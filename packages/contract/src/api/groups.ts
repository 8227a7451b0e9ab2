import * as z from 'zod';
import { BOOKING_STATUSES } from '../domain/bookingStatus';
import { roomReferenceSchema, venueSchema } from './catalog';
import { defineEndpoint } from './endpoint';
import { paymentSchema } from './payments';
import {
  centsSchema,
  createPageSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from './primitives';

/** Public to anyone with the link: it must never include the booking code, QR or contact data. */
const inviteSchema = z.object({
  status: z.enum(['open', 'funded', 'failed']),
  bookingStatus: z.enum(BOOKING_STATUSES).describe('A funded group can be cancelled afterwards'),
  deadline: instantSchema,
  shareCount: z.int(),
  paidShareCount: z.int(),
  availableShareCount: z.int().describe('Member shares that are neither paid nor claimed'),
  shareAmountCents: centsSchema.describe('The amount of a member share'),
  totalCents: centsSchema,
  currency: z.string(),
  organiserFirstName: z.string().nullable().describe('Null if the account was deleted'),
  startsAt: instantSchema,
  players: z.int(),
  cancellationDeadline: instantSchema,
  room: roomReferenceSchema,
  venue: venueSchema.pick({ name: true, city: true, address: true, timeZone: true }),
});
export type Invite = z.infer<typeof inviteSchema>;

const shareSchema = z.object({
  id: idSchema,
  groupId: idSchema,
  userId: idSchema.nullable().describe('The payer, the current claimant, or the organiser'),
  payerFirstName: z.string().nullable(),
  amountCents: centsSchema,
  status: z.enum(['unpaid', 'paid', 'refunded']),
  claimedUntil: instantSchema.nullable(),
  paymentRef: z.string().nullable().describe("The payment id, on the caller's own share"),
  paidAt: instantSchema.nullable(),
});
export type Share = z.infer<typeof shareSchema>;

export const groupSchema = inviteSchema.extend({
  id: idSchema,
  bookingId: idSchema,
  slotId: idSchema,
  organiserId: idSchema,
  inviteToken: z.string(),
  inviteUrl: z.string(),
  shares: z.array(shareSchema).describe("The organiser's share is first"),
  unpaidMemberCount: z.int().describe('Members other than the organiser who have not paid'),
  nextReminderAt: instantSchema.nullable().describe('Null if a reminder can be sent now'),
  claimBalanceUsedCents: centsSchema
    .nullable()
    .describe("The balance debited for the caller's current claim; null without a claim"),
});
export type Group = z.infer<typeof groupSchema>;

const inviteParamsSchema = z.object({ token: createTextSchema(1, 100) });

export const groupEndpoints = {
  getGroup: defineEndpoint({
    method: 'GET',
    path: '/groups/:id',
    summary: 'Get a group of which the caller is a member',
    access: 'user',
    params: idParamsSchema,
    response: groupSchema,
  }),
  listOpenGroups: defineEndpoint({
    method: 'GET',
    path: '/me/open-groups',
    summary: 'List the open groups that the caller organised or joined',
    access: 'user',
    query: pageQuerySchema,
    response: createPageSchema(groupSchema),
  }),
  remindMembers: defineEndpoint({
    method: 'POST',
    path: '/groups/:id/reminders',
    summary: 'Notify unpaid members, at most once an hour',
    access: 'user',
    params: idParamsSchema,
  }),
  getInvite: defineEndpoint({
    method: 'GET',
    path: '/invites/:token',
    summary: 'Get the public summary of a group',
    access: 'public',
    params: inviteParamsSchema,
    response: inviteSchema,
  }),
  joinGroup: defineEndpoint({
    method: 'POST',
    path: '/invites/:token/members',
    summary: 'Become a member of a group',
    access: 'user',
    params: inviteParamsSchema,
    response: groupSchema,
  }),
  payShare: defineEndpoint({
    method: 'POST',
    path: '/invites/:token/payments',
    summary: 'Join if needed, claim a share and start its payment',
    access: 'user',
    requiresIdempotencyKey: true,
    params: inviteParamsSchema,
    body: z.object({ applyBalance: z.boolean() }),
    response: z.object({ payment: paymentSchema.nullable(), group: groupSchema }),
  }),
};
