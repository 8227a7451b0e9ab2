import * as z from 'zod';
import { COUNTRY_CONFIG, type CountryCode } from '../domain/countries';
import {
  MAX_PLAYER_COUNT,
  MAX_SEARCH_TEXT_LENGTH,
  MIN_ESCAPE_RATE_RESULT_COUNT,
  MIN_PLAYER_COUNT,
} from '../domain/limits';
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

export const ROOM_TYPES = ['horror', 'adventure', 'mystery', 'sci-fi', 'kids', 'other'] as const;
export const roomTypeSchema = z.enum(ROOM_TYPES);
export type RoomType = z.infer<typeof roomTypeSchema>;

const citySchema = z.object({
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  timeZone: z.string(),
});
export type City = z.infer<typeof citySchema>;

export const venueSchema = z.object({
  id: idSchema,
  name: z.string(),
  city: z.string(),
  country: z.enum(Object.keys(COUNTRY_CONFIG) as CountryCode[]),
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
  placeId: z.string().nullable(),
  phone: z.string().nullable(),
  timeZone: z.string(),
  cancellationCutoffHours: z.int(),
  minimumNoticeMinutes: z.int(),
});
export type Venue = z.infer<typeof venueSchema>;

const roomSchema = z.object({
  id: idSchema,
  venueId: idSchema,
  name: z.string(),
  type: roomTypeSchema,
  description: z.object({ es: z.string(), en: z.string() }),
  difficulty: z.int(),
  durationMin: z.int(),
  minPlayers: z.int(),
  maxPlayers: z.int(),
  pricePerPlayerCents: centsSchema,
  currency: z.string(),
  photos: z.array(z.string()).describe('Absolute URLs of the full-size photos'),
  thumbnailUrl: z.string().nullable().describe('The first photo at card size'),
  ratingAvg: z.number(),
  ratingCount: z.int(),
  escapeRate: z
    .number()
    .nullable()
    .describe(`From 0 to 1; null below ${MIN_ESCAPE_RATE_RESULT_COUNT} game results`),
  active: z.boolean(),
  venue: venueSchema,
});
export type Room = z.infer<typeof roomSchema>;

export const roomReferenceSchema = roomSchema.pick({
  id: true,
  name: true,
  type: true,
  durationMin: true,
  thumbnailUrl: true,
});

export const roomSummarySchema = roomSchema
  .pick({
    minPlayers: true,
    maxPlayers: true,
    pricePerPlayerCents: true,
    currency: true,
    ratingAvg: true,
    ratingCount: true,
  })
  .extend({
    ...roomReferenceSchema.shape,
    venue: venueSchema.pick({ id: true, name: true, city: true, timeZone: true }),
  });
export type RoomSummary = z.infer<typeof roomSummarySchema>;

const slotSchema = z.object({
  id: idSchema,
  startsAt: instantSchema,
  status: z.enum(['open', 'held', 'booked', 'closed']),
  holdUntil: instantSchema.nullable(),
});
export type Slot = z.infer<typeof slotSchema>;

const roomSearchResultSchema = roomSummarySchema.extend({
  distanceKm: z.number().nullable(),
  nextSlots: z.array(slotSchema.pick({ id: true, startsAt: true })),
});
export type RoomSearchResult = z.infer<typeof roomSearchResultSchema>;

const roomSearchQuerySchema = pageQuerySchema
  .extend({
    searchText: createTextSchema(0, MAX_SEARCH_TEXT_LENGTH)
      .optional()
      .describe("Each word occurs in the room's or the venue's name, whatever the case or accents"),
    excludePlayed: z
      .union([z.boolean(), z.stringbool()], 'must be true or false')
      .optional()
      .describe("Omits the caller's played rooms; true requires a session"),
    city: createTextSchema(1, 200).optional(),
    type: roomTypeSchema.optional(),
    players: z.coerce.number<number>().int().min(MIN_PLAYER_COUNT).max(MAX_PLAYER_COUNT).optional(),
    date: dateSchema.optional(),
    lat: z.coerce.number<number>().min(-90).max(90).optional(),
    lng: z.coerce.number<number>().min(-180).max(180).optional(),
  })
  .refine(({ lat, lng }) => lat === undefined || lng !== undefined, {
    path: ['lng'],
    error: 'is required when lat is set',
  })
  .refine(({ lat, lng }) => lng === undefined || lat !== undefined, {
    path: ['lat'],
    error: 'is required when lng is set',
  });
export type RoomSearchQuery = z.infer<typeof roomSearchQuerySchema>;

export const catalogEndpoints = {
  listCities: defineEndpoint({
    method: 'GET',
    path: '/cities',
    summary: 'List the cities that have an active room',
    access: 'public',
    response: createPageSchema(citySchema),
  }),
  searchRooms: defineEndpoint({
    method: 'GET',
    path: '/rooms',
    summary: 'Search active rooms, by distance when lat and lng are set and otherwise by rating',
    access: 'optional',
    query: roomSearchQuerySchema,
    response: createPageSchema(roomSearchResultSchema),
  }),
  getRoom: defineEndpoint({
    method: 'GET',
    path: '/rooms/:id',
    summary: 'Get a room with its venue',
    access: 'public',
    params: idParamsSchema,
    response: roomSchema,
  }),
  listOpenDates: defineEndpoint({
    method: 'GET',
    path: '/rooms/:id/open-dates',
    summary: 'List the dates on which a room has an open slot, earliest first and unpaged',
    access: 'public',
    params: idParamsSchema,
    response: createPageSchema(dateSchema).extend({
      initialDay: z
        .object({ date: dateSchema, slots: z.array(slotSchema) })
        .describe('The slots of the first open date, or of today if no date is open'),
    }),
  }),
  listSlots: defineEndpoint({
    method: 'GET',
    path: '/rooms/:id/slots',
    summary: "List a room's future slots on a date in the venue's time zone",
    access: 'public',
    params: idParamsSchema,
    query: z.object({ date: dateSchema }),
    response: createPageSchema(slotSchema),
  }),
};
