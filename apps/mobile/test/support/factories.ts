import { randomUUID } from 'node:crypto';

const CREATED_AT = '2027-01-11T15:00:00.000Z';

export function createTestSession(userOverrides = {}) {
  const user = {
    id: randomUUID(),
    email: 'ana@example.com',
    name: 'Ana Pérez',
    phone: null,
    formattedPhone: null,
    locale: null,
    preferredPlayers: null,
    favouriteTypes: [],
    contactChannel: 'push',
    avatarUrl: null,
    notifyPrefs: { reminders: true, groups: true, reviews: true, marketing: false },
    balanceCents: 0,
    isGameMaster: false,
    gmVenueIds: [],
    createdAt: CREATED_AT,
    deletionRequestedAt: null,
    ...userOverrides,
  };
  return { token: randomUUID(), user };
}

export function createTestPush(overrides = {}) {
  return {
    notificationId: randomUUID(),
    kind: 'balance_credit',
    refType: 'balance_entry',
    refId: randomUUID(),
    ...overrides,
  };
}

export function createTestInboxPage(unreadCount) {
  const items = Array.from({ length: unreadCount }, () => ({
    id: randomUUID(),
    userId: randomUUID(),
    kind: 'confirmation',
    refType: 'booking',
    refId: randomUUID(),
    details: {},
    read: false,
    createdAt: CREATED_AT,
  }));
  return { items, nextCursor: null, unreadCount };
}
