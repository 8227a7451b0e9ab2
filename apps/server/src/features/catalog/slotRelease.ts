import { idSchema, instantSchema } from '@escape-room/contract';
import * as z from 'zod';
import type { Transaction } from '../../database/connection';
import { defineJob, enqueueJob } from '../../jobs/job';

export interface RoomInterval {
  roomId: string;
  startsAt: Date;
  endsAt: Date;
}

const slotReleaseSchema = z.object({
  roomId: idSchema,
  startsAt: instantSchema,
  endsAt: instantSchema,
});
/** An interval that a booking or a closure no longer occupies. Any slot in it may have opened. */
export type SlotRelease = z.infer<typeof slotReleaseSchema>;

export const announceSlotReleaseJob = defineJob('announce_slot_release', slotReleaseSchema);

export function enqueueSlotRelease(
  transaction: Transaction,
  { roomId, startsAt, endsAt }: RoomInterval,
): Promise<void> {
  return enqueueJob(transaction, announceSlotReleaseJob, {
    roomId,
    startsAt: startsAt.toISOString(),
    endsAt: endsAt.toISOString(),
  });
}
