import { authEndpoints, type EndpointInput } from '@escape-room/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../api/useApiMutation';
import { useDeviceServices } from '../../device/useDeviceServices';
import { useSession } from '../../session/sessionContext';
import { ConfirmationDialog } from '../../ui/ConfirmationDialog';
import { ErrorBanner } from '../../ui/ErrorBanner';
import { useToast } from '../../ui/Toast';
import { LinkPasswordDialog } from './LinkPasswordDialog';
import { ServerPageLinks } from './ServerPageLinks';
import { useInitialContactChannel } from './useInitialContactChannel';

type GoogleRequest = EndpointInput<typeof authEndpoints.signInWithGoogle, 'body'>;

/** What the server needs before it accepts request. */
interface RequiredStep {
  code: 'terms_required' | 'password_required';
  request: GoogleRequest;
}

/** Renders nothing if Google sign-in is not configured. */
export function GoogleSignIn(): ReactElement | null {
  const { t } = useTranslation();
  const { googleIdentity } = useDeviceServices();
  const { startSession } = useSession();
  const showToast = useToast();
  const contactChannel = useInitialContactChannel();
  const [step, setStep] = useState<RequiredStep | null>(null);
  const signIn = useApiMutation(authEndpoints.signInWithGoogle, {
    onSuccess: startSession,
    onError: ({ code }, { body }) => {
      if (code === 'terms_required' || code === 'password_required')
        setStep({ code, request: body });
    },
  });
  if (!googleIdentity) return null;
  const error = signIn.error?.code === step?.code ? null : signIn.error;

  function cancelStep(): void {
    setStep(null);
    signIn.reset();
  }

  return (
    <>
      <googleIdentity.GoogleButton
        isDisabled={signIn.isPending}
        onIdToken={(idToken) => signIn.mutate({ body: { idToken, contactChannel } })}
        onError={() => showToast(t('auth.google.failed'))}
      />
      {!step && <ErrorBanner error={error} />}
      {step?.code === 'terms_required' && (
        <ConfirmationDialog
          isVisible
          title={t('auth.google.termsTitle')}
          message={t('auth.google.termsMessage')}
          confirmLabel={t('auth.google.termsConfirm')}
          isLoading={signIn.isPending}
          error={error}
          onConfirm={() => signIn.mutate({ body: { ...step.request, acceptedTerms: true } })}
          onCancel={cancelStep}
        >
          <ServerPageLinks pages={['terms', 'privacy']} />
        </ConfirmationDialog>
      )}
      {step?.code === 'password_required' && (
        <LinkPasswordDialog
          isLoading={signIn.isPending}
          error={error}
          onSubmit={(password) => signIn.mutate({ body: { ...step.request, password } })}
          onCancel={cancelStep}
        />
      )}
    </>
  );
}
