export interface GoogleAccount {
  subject: string;
  email: string;
  name: string;
}

export interface GoogleIdentity {
  /** Resolves to null for an invalid token. Rejects if Google's keys cannot be downloaded. */
  verifyIdToken(idToken: string): Promise<GoogleAccount | null>;
}
