import type { NotificationDetails } from '@escape-room/contract';
import type { LockedBooking } from './lockBookings';

export function getNotificationDetails({
  roomName,
  startsAt,
  timeZone,
}: Pick<LockedBooking, 'roomName' | 'startsAt' | 'timeZone'>): NotificationDetails {
  return { roomName, startsAt: startsAt.toISOString(), timeZone };
}
