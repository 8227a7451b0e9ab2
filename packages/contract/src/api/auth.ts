import * as z from 'zod';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../domain/limits';
import { defineEndpoint } from './endpoint';
import { createTextSchema, emailSchema } from './primitives';
import { userNameSchema, userSchema } from './users';

const newPasswordSchema = createTextSchema(MIN_PASSWORD_LENGTH, MAX_PASSWORD_LENGTH, z.string());
const currentPasswordSchema = createTextSchema(1, MAX_PASSWORD_LENGTH, z.string());
const initialContactChannelSchema = userSchema.shape.contactChannel
  .default('push')
  .describe('For a new account. A client without push, such as a browser, sends email');

export const signUpSchema = z.object({
  name: userNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
  acceptedTerms: z.boolean().refine((hasAccepted) => hasAccepted, 'must be true'),
  contactChannel: initialContactChannelSchema,
});
export const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });
export const passwordResetRequestSchema = z.object({ email: emailSchema });

const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const authEndpoints = {
  signUp: defineEndpoint({
    method: 'POST',
    path: '/auth/signup',
    summary: 'Create an account and a session',
    access: 'public',
    body: signUpSchema,
    response: sessionSchema,
  }),
  signIn: defineEndpoint({
    method: 'POST',
    path: '/auth/login',
    summary: 'Create a session from an email and a password',
    access: 'public',
    body: signInSchema,
    response: sessionSchema,
  }),
  signInWithGoogle: defineEndpoint({
    method: 'POST',
    path: '/auth/google',
    summary: 'Create a session from a Google ID token',
    access: 'public',
    body: z.object({
      idToken: createTextSchema(1, 8192),
      acceptedTerms: z.boolean().optional().describe('Required for a new account: terms_required'),
      password: currentPasswordSchema
        .optional()
        .describe('Required to link a password account: password_required'),
      contactChannel: initialContactChannelSchema,
    }),
    response: sessionSchema,
  }),
  requestPasswordReset: defineEndpoint({
    method: 'POST',
    path: '/auth/reset',
    summary: 'Mail a password reset link if the account exists',
    access: 'public',
    body: passwordResetRequestSchema,
  }),
  confirmPasswordReset: defineEndpoint({
    method: 'POST',
    path: '/auth/reset/confirm',
    summary: 'Set a new password and revoke every session',
    access: 'public',
    body: z.object({ token: createTextSchema(1, 128), password: newPasswordSchema }),
  }),
  signOut: defineEndpoint({
    method: 'POST',
    path: '/auth/logout',
    summary: 'Revoke the current session',
    access: 'user',
  }),
};
