/** Every PDF of the booking is stored under this key. Deleting them loses nothing. */
export function getTicketStoragePrefix(bookingId: string): string {
  return `tickets/${bookingId}`;
}
