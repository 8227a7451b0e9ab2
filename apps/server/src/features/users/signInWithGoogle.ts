import {
  MAX_USER_NAME_LENGTH,
  type authEndpoints,
  type EndpointOutput,
  type Session,
} from '@escape-room/contract';
import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import type { GoogleAccount } from '../../services/GoogleIdentity';
import type { Client } from './client';
import { createEmailTakenError, createUser } from './createUser';
import { findUserByEmail, selectActiveUsers, type UserRow } from './queries';
import { startSession } from './startSession';
import { verifyCredentials } from './verifyCredentials';

type GoogleSignInRequest = EndpointOutput<typeof authEndpoints.signInWithGoogle, 'body'>;

async function getGoogleAccount(
  { googleIdentity }: Dependencies<'googleIdentity'>,
  idToken: string,
): Promise<GoogleAccount> {
  if (!googleIdentity) throw new ApiError('not_found', 'Google sign-in is not configured');
  const account = await googleIdentity.verifyIdToken(idToken).catch((cause: unknown) => {
    throw new ApiError('service_unavailable', "Google's signing keys are unavailable", { cause });
  });
  if (!account) throw new ApiError('invalid_credentials', 'idToken is not a valid Google ID token');
  return account;
}

function findLinkedUser(
  database: Database,
  { subject }: GoogleAccount,
): Promise<UserRow | undefined> {
  return selectActiveUsers(database)
    .selectAll()
    .where('googleSubject', '=', subject)
    .executeTakeFirst();
}

/** Sign-up does not verify an email, so an equal email alone never links two accounts. */
async function linkGoogleAccount(
  dependencies: Dependencies<'database' | 'pool'>,
  account: GoogleAccount,
  { email, passwordHash }: UserRow,
  { password }: GoogleSignInRequest,
  client: Client,
): Promise<UserRow> {
  if (passwordHash === null) throw createEmailTakenError();
  if (password === undefined) {
    throw new ApiError('password_required', 'password is required to link the existing account');
  }
  const user = await verifyCredentials(dependencies, { email, password }, client);
  await dependencies.database
    .updateTable('users')
    .set({ googleSubject: account.subject })
    .where('id', '=', user.id)
    .where('passwordHash', '=', user.passwordHash)
    .where('deletionRequestedAt', 'is', null)
    .execute();
  return user;
}

async function createGoogleUser(
  dependencies: Dependencies<'database' | 'pool' | 'clock'>,
  account: GoogleAccount,
  { acceptedTerms, contactChannel }: GoogleSignInRequest,
  client: Client,
): Promise<UserRow> {
  if (!acceptedTerms) {
    const description = 'must be true for a new account';
    throw new ApiError('terms_required', `acceptedTerms ${description}`, {
      fieldErrors: { acceptedTerms: [description] },
    });
  }
  const { email, subject: googleSubject } = account;
  const name = Array.from(account.name).slice(0, MAX_USER_NAME_LENGTH).join('');
  const user =
    (await createUser(dependencies, { name, email, googleSubject, contactChannel }, client)) ??
    (await findLinkedUser(dependencies.database, account));
  if (!user) throw createEmailTakenError();
  return user;
}

export async function signInWithGoogle(
  dependencies: Dependencies<'database' | 'pool' | 'clock' | 'config' | 'googleIdentity'>,
  request: GoogleSignInRequest,
  client: Client,
): Promise<Session> {
  const account = await getGoogleAccount(dependencies, request.idToken);
  // In this order, a user that a concurrent request has just created is found as linked.
  const userWithEmail = await findUserByEmail(dependencies.database, account.email);
  const linkedUser = await findLinkedUser(dependencies.database, account);
  if (linkedUser) return startSession(dependencies, linkedUser, client);

  const user = userWithEmail
    ? await linkGoogleAccount(dependencies, account, userWithEmail, request, client)
    : await createGoogleUser(dependencies, account, request, client);
  return startSession(dependencies, user, client);
}
