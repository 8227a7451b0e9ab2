import {
  bookingEndpoints,
  catalogEndpoints,
  gameMasterEndpoints,
  groupEndpoints,
  ledgerEndpoints,
  notificationEndpoints,
  savedRoomEndpoints,
  slotAlertEndpoints,
  userEndpoints,
  type Endpoint,
} from '@escape-room/contract';
import type * as z from 'zod';

export interface PersistedEndpoint {
  endpoint: Endpoint & { response: z.ZodType };
  /** The most recently fetched queries are kept. */
  maxQueryCount: number;
  /** For a paged query. Defaults to 1. */
  maxPageCount?: number;
}

/** The responses that can be read offline. They have no maximum age. */
export const PERSISTED_ENDPOINTS: readonly PersistedEndpoint[] = [
  { endpoint: userEndpoints.getProfile, maxQueryCount: 1 },
  { endpoint: ledgerEndpoints.listBalanceEntries, maxQueryCount: 1 },
  { endpoint: notificationEndpoints.listNotifications, maxQueryCount: 1 },
  { endpoint: catalogEndpoints.listCities, maxQueryCount: 1 },
  { endpoint: catalogEndpoints.searchRooms, maxQueryCount: 5, maxPageCount: 2 },
  { endpoint: catalogEndpoints.getRoom, maxQueryCount: 30 },
  { endpoint: savedRoomEndpoints.getSavedRoomIds, maxQueryCount: 1 },
  { endpoint: savedRoomEndpoints.listFavourites, maxQueryCount: 1, maxPageCount: 5 },
  { endpoint: savedRoomEndpoints.listPlayed, maxQueryCount: 1, maxPageCount: 5 },
  { endpoint: slotAlertEndpoints.listSlotAlerts, maxQueryCount: 1 },
  { endpoint: bookingEndpoints.listBookings, maxQueryCount: 3, maxPageCount: 5 },
  { endpoint: bookingEndpoints.getBooking, maxQueryCount: 200 },
  { endpoint: bookingEndpoints.getGameTotals, maxQueryCount: 1 },
  { endpoint: groupEndpoints.getGroup, maxQueryCount: 10 },
  { endpoint: groupEndpoints.listOpenGroups, maxQueryCount: 1 },
  { endpoint: gameMasterEndpoints.listTodayBookings, maxQueryCount: 1, maxPageCount: 10 },
];
