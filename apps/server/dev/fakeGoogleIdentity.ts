import type { GoogleAccount, GoogleIdentity } from '../src/services/GoogleIdentity';

const FIXED_ACCOUNT: GoogleAccount = {
  subject: 'fake-google-subject',
  email: 'google.demo@example.com',
  name: 'Gabriela Ferreyra',
};

export const fakeGoogleIdentity: GoogleIdentity = {
  verifyIdToken: () => Promise.resolve(FIXED_ACCOUNT),
};
