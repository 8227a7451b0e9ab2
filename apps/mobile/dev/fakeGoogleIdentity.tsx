import type { ReactElement } from 'react';
import type { GoogleButtonProps, GoogleIdentity } from '../src/device/DeviceServices';
import { useLanguage } from '../src/i18n/useLanguage';
import { Button } from '../src/ui/Button';

const FAKE_ID_TOKEN = 'fake-google-id-token';
const LABEL = { en: 'Continue with Google', es: 'Continuar con Google' };

function FakeGoogleButton({ isDisabled, onIdToken }: GoogleButtonProps): ReactElement {
  return (
    <Button
      variant="secondary"
      label={LABEL[useLanguage()]}
      isDisabled={isDisabled}
      onPress={() => onIdToken(FAKE_ID_TOKEN)}
    />
  );
}

export const fakeGoogleIdentity: GoogleIdentity = { GoogleButton: FakeGoogleButton };
