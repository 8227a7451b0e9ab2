import * as z from 'zod';
import { defineEndpoint } from './endpoint';
import {
  centsSchema,
  createPageSchema,
  createTextSchema,
  dateSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from './primitives';

export const notificationKindSchema = z.enum([
  'confirmation',
  'reminder',
  'group_paid',
  'group_failed',
  'group_reminder',
  'review_prompt',
  'booking_rescheduled',
  'booking_cancelled',
  'booking_expired',
  'balance_credit',
  'slot_available',
]);
export type NotificationKind = z.infer<typeof notificationKindSchema>;

/** The values, copied at creation, from which the inbox, mail and push render the text. */
const notificationDetailsSchema = z
  .object({
    roomName: z.string(),
    startsAt: instantSchema,
    previousStartsAt: instantSchema,
    timeZone: z.string(),
    date: dateSchema.describe('For refType room: the date on which to show it'),
    amountCents: centsSchema.describe('The amount credited to, or owed by, the recipient'),
    deadline: instantSchema,
    paidShareCount: z.int(),
    shareCount: z.int(),
  })
  .partial();
export type NotificationDetails = z.infer<typeof notificationDetailsSchema>;

const notificationSchema = z.object({
  id: idSchema,
  userId: idSchema,
  kind: notificationKindSchema,
  refType: z.enum(['booking', 'group', 'balance_entry', 'room']),
  refId: idSchema,
  details: notificationDetailsSchema,
  read: z.boolean(),
  createdAt: instantSchema,
});
export type Notification = z.infer<typeof notificationSchema>;
export type NotificationRefType = Notification['refType'];

/** The data payload of a push message; FCM requires string values. */
export const pushDataSchema = notificationSchema
  .pick({ kind: true, refType: true, refId: true })
  .extend({ notificationId: idSchema, date: notificationDetailsSchema.shape.date });
export type PushData = z.infer<typeof pushDataSchema>;

export const DEVICE_PLATFORMS = ['android', 'ios'] as const;

const deviceTokenSchema = z.object({
  platform: z.enum(DEVICE_PLATFORMS),
  token: createTextSchema(1, 1024).regex(/^[\w:.-]+$/),
});
export type DeviceToken = z.infer<typeof deviceTokenSchema>;

export const notificationEndpoints = {
  listNotifications: defineEndpoint({
    method: 'GET',
    path: '/notifications',
    summary: 'List inbox items, newest first',
    access: 'user',
    query: pageQuerySchema,
    response: createPageSchema(notificationSchema).extend({ unreadCount: z.int() }),
  }),
  markNotificationRead: defineEndpoint({
    method: 'POST',
    path: '/notifications/:id/read',
    summary: 'Mark an inbox item as read',
    access: 'user',
    params: idParamsSchema,
  }),
  markAllNotificationsRead: defineEndpoint({
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark every inbox item as read',
    access: 'user',
  }),
  saveDeviceToken: defineEndpoint({
    method: 'PUT',
    path: '/me/device-tokens/:installationId',
    summary: "Store an installation's push token until the current session ends",
    access: 'user',
    params: z.object({ installationId: idSchema }),
    body: deviceTokenSchema,
  }),
};
