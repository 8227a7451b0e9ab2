import * as z from 'zod';
import { roomSummarySchema } from './catalog';
import { defineEndpoint } from './endpoint';
import { createPageSchema, dateSchema, idSchema, pageQuerySchema } from './primitives';

const slotAlertKeySchema = z.object({ roomId: idSchema, date: dateSchema });
export type SlotAlertKey = z.infer<typeof slotAlertKeySchema>;

const slotAlertSchema = slotAlertKeySchema.extend({ id: idSchema, room: roomSummarySchema });
export type SlotAlert = z.infer<typeof slotAlertSchema>;

export const slotAlertEndpoints = {
  listSlotAlerts: defineEndpoint({
    method: 'GET',
    path: '/me/slot-alerts',
    summary: 'List slot alerts, earliest date first',
    access: 'user',
    query: pageQuerySchema,
    response: createPageSchema(slotAlertSchema),
  }),
  addSlotAlert: defineEndpoint({
    method: 'PUT',
    path: '/me/slot-alerts/:roomId/:date',
    summary: 'Request one notification when a held, booked or closed slot of the date becomes open',
    access: 'user',
    params: slotAlertKeySchema,
  }),
  removeSlotAlert: defineEndpoint({
    method: 'DELETE',
    path: '/me/slot-alerts/:roomId/:date',
    summary: 'Remove a slot alert',
    access: 'user',
    params: slotAlertKeySchema,
  }),
};
