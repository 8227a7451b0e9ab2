import { GoogleSignin, GoogleSigninButton } from '@react-native-google-signin/google-signin';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { GoogleButtonProps, GoogleIdentity } from '../DeviceServices';
import type { ReleaseSettings } from './parseReleaseSettings';
import { PLATFORM } from './platform';

/** Resolves to null if the user cancels. */
async function requestIdToken(): Promise<string | null> {
  await GoogleSignin.hasPlayServices();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') return null;
  // The app has its own session. Ending the SDK's makes the next sign-in offer every account.
  await GoogleSignin.signOut();
  if (!response.data.idToken)
    throw new Error('Google returned no idToken; check google.webClientId');
  return response.data.idToken;
}

function GoogleButton({ isDisabled, onIdToken, onError }: GoogleButtonProps): ReactElement {
  const [isPending, setIsPending] = useState(false);

  function handlePress(): void {
    setIsPending(true);
    void requestIdToken()
      .then((idToken) => {
        if (idToken) onIdToken(idToken);
      }, onError)
      .finally(() => setIsPending(false));
  }

  return (
    <GoogleSigninButton
      size={GoogleSigninButton.Size.Wide}
      color="light"
      disabled={isDisabled || isPending}
      onPress={handlePress}
      style={styles.button}
    />
  );
}

/** Returns null on iOS if there is no iosClientId. */
export function createGoogleIdentity({
  webClientId,
  iosClientId,
}: NonNullable<ReleaseSettings['google']>): GoogleIdentity | null {
  if (PLATFORM === 'ios' && !iosClientId) return null;
  // webClientId becomes the ID token's audience, which the server verifies.
  GoogleSignin.configure(iosClientId ? { webClientId, iosClientId } : { webClientId });
  return { GoogleButton };
}

const styles = StyleSheet.create({ button: { width: '100%' } });
