export const BOOKING_STATUSES = [
  'pending_payment',
  'confirmed',
  'checked_in',
  'completed',
  'cancelled',
  'expired',
] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

export const PAID_BOOKING_STATUSES: readonly BookingStatus[] = [
  'confirmed',
  'checked_in',
  'completed',
];

export function isBookingPaid(status: BookingStatus): boolean {
  return PAID_BOOKING_STATUSES.includes(status);
}

export function canCancelBooking(
  status: BookingStatus,
  cancellationDeadline: Date,
  currentTime: Date,
): boolean {
  return (
    status === 'pending_payment' || (status === 'confirmed' && currentTime <= cancellationDeadline)
  );
}

export function canRescheduleBooking(
  status: BookingStatus,
  cancellationDeadline: Date,
  currentTime: Date,
): boolean {
  return status === 'confirmed' && canCancelBooking(status, cancellationDeadline, currentTime);
}
