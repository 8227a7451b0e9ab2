import * as z from 'zod';
import { LANGUAGES } from '../domain/language';
import { MAX_PLAYER_COUNT, MAX_USER_NAME_LENGTH, MIN_PLAYER_COUNT } from '../domain/limits';
import { ROOM_TYPES, roomTypeSchema } from './catalog';
import { defineEndpoint } from './endpoint';
import {
  centsSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  signedUrlSchema,
} from './primitives';

const notifyPrefsSchema = z.strictObject({
  reminders: z.boolean(),
  groups: z.boolean(),
  reviews: z.boolean(),
  marketing: z.boolean(),
});
export type NotifyPrefs = z.infer<typeof notifyPrefsSchema>;

export const userNameSchema = createTextSchema(1, MAX_USER_NAME_LENGTH);

const profileShape = {
  name: userNameSchema,
  phone: createTextSchema(0, 40).nullable().describe('Accepted as typed; returned in E.164'),
  locale: z.enum(LANGUAGES).nullable(),
  preferredPlayers: z.int().min(MIN_PLAYER_COUNT).max(MAX_PLAYER_COUNT).nullable(),
  favouriteTypes: z.array(roomTypeSchema).max(ROOM_TYPES.length),
  contactChannel: z.enum(['push', 'email']),
};

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  ...profileShape,
  formattedPhone: z.string().nullable().describe('For display, such as 011 15-2345-6789'),
  avatarUrl: z.string().nullable(),
  notifyPrefs: notifyPrefsSchema,
  balanceCents: centsSchema,
  isGameMaster: z.boolean(),
  gmVenueIds: z.array(idSchema),
  createdAt: instantSchema,
  deletionRequestedAt: instantSchema.nullable(),
});
export type User = z.infer<typeof userSchema>;

export const profileUpdateSchema = z
  .strictObject({ ...profileShape, notifyPrefs: notifyPrefsSchema.partial() })
  .partial();
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;

export const userEndpoints = {
  getProfile: defineEndpoint({
    method: 'GET',
    path: '/me',
    summary: "Get the caller's profile",
    access: 'user',
    response: userSchema,
  }),
  updateProfile: defineEndpoint({
    method: 'PATCH',
    path: '/me',
    summary: 'Update profile fields',
    access: 'user',
    body: profileUpdateSchema,
    response: userSchema,
  }),
  deleteAccount: defineEndpoint({
    method: 'DELETE',
    path: '/me',
    summary: 'Revoke every session and schedule the erasure of personal data',
    access: 'user',
    response: userSchema,
  }),
  createAvatarUploadUrl: defineEndpoint({
    method: 'POST',
    path: '/me/avatar-upload-url',
    summary: 'Get a URL to which a PUT of an image sets the avatar',
    access: 'user',
    response: signedUrlSchema,
  }),
  removeAvatar: defineEndpoint({
    method: 'DELETE',
    path: '/me/avatar',
    summary: 'Remove the avatar',
    access: 'user',
    response: userSchema,
  }),
};
