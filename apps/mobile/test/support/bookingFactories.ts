import { randomUUID } from 'node:crypto';

export const CURRENT_TIME = new Date('2027-01-11T15:00:00.000Z');

export const TEST_VENUE = {
  id: randomUUID(),
  name: 'La Llave Maestra',
  city: 'Córdoba',
  country: 'AR',
  address: 'Calle Falsa 123, Córdoba',
  lat: -31.41,
  lng: -64.18,
  placeId: null,
  phone: null,
  timeZone: 'America/Argentina/Cordoba',
  cancellationCutoffHours: 24,
  minimumNoticeMinutes: 10,
};

export function createTestBooking(overrides = {}) {
  return {
    id: randomUUID(),
    code: 'AAAA2222',
    userId: randomUUID(),
    slotId: randomUUID(),
    status: 'confirmed',
    startsAt: '2027-01-17T01:30:00.000Z',
    endsAt: '2027-01-17T02:30:00.000Z',
    players: 4,
    totalCents: 8000,
    balanceUsedCents: 0,
    currency: 'ARS',
    holdUntil: null,
    cancellationDeadline: '2027-01-16T01:30:00.000Z',
    qrToken: 'test-qr-token',
    qrPayload: 'test-qr-payload',
    pdfKey: 'test-pdf-key',
    finishPhotoKey: null,
    checkedInBy: null,
    groupId: null,
    latestPaymentId: null,
    payers: [],
    finishPhotoUpdatedAt: null,
    gameResult: null,
    review: null,
    room: {
      id: randomUUID(),
      name: 'El Sótano',
      type: 'horror',
      durationMin: 60,
      thumbnailUrl: null,
    },
    venue: TEST_VENUE,
    createdAt: CURRENT_TIME.toISOString(),
    ...overrides,
  };
}
