import {
  authEndpoints,
  MAX_PASSWORD_LENGTH,
  MAX_USER_NAME_LENGTH,
  MIN_PASSWORD_LENGTH,
  signUpSchema,
} from '@escape-room/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useApiMutation } from '../../api/useApiMutation';
import type { AuthScreenProps } from '../../navigation/routes';
import { useSession } from '../../session/sessionContext';
import { Button } from '../../ui/Button';
import { ErrorBanner } from '../../ui/ErrorBanner';
import { FormTextField, TRANSLATED_ERROR_TYPE } from '../../ui/FormTextField';
import { Screen } from '../../ui/Screen';
import { useAuthFlow } from './AuthFlowProvider';
import { GoogleSignIn } from './GoogleSignIn';
import { InviteNotice } from './InviteNotice';
import { ConsumerLinks } from './ServerPageLinks';
import { TermsCheckbox } from './TermsCheckbox';
import { useEmailFieldProps } from './useEmailFieldProps';
import { useInitialContactChannel } from './useInitialContactChannel';

export function SignUpScreen({ navigation }: AuthScreenProps<'SignUp'>): ReactElement {
  const { t } = useTranslation();
  const { startSession } = useSession();
  const { inviteToken, typedEmail } = useAuthFlow();
  const emailFieldProps = useEmailFieldProps();
  const contactChannel = useInitialContactChannel();
  const { control, handleSubmit, setFocus, setError, formState } = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: {
      name: '',
      email: typedEmail,
      password: '',
      acceptedTerms: false,
      contactChannel,
    },
  });
  const signUp = useApiMutation(authEndpoints.signUp, {
    onSuccess: startSession,
    onError: ({ code }) => {
      if (code !== 'email_taken') return;
      const message = t('errors.codes.email_taken');
      setError('email', { type: TRANSLATED_ERROR_TYPE, message }, { shouldFocus: true });
    },
  });
  const submitForm = handleSubmit((body) => signUp.mutate({ body }));

  // An invalid text field scrolls into view by taking the focus, which the checkbox cannot do.
  const scrollViewRef = useRef<ScrollView>(null);
  const { errors, submitCount } = formState;
  const isOnlyTermsInvalid = Object.keys(errors).join() === 'acceptedTerms';
  const revealTermsError = useEffectEvent(() => {
    if (isOnlyTermsInvalid) scrollViewRef.current?.scrollToEnd();
  });
  useEffect(() => revealTermsError(), [submitCount]);

  const signInButton = (
    <Button variant="text" label={t('auth.signIn')} onPress={() => navigation.popTo('SignIn')} />
  );
  const footer = (
    <>
      {signUp.error?.code !== 'email_taken' && <ErrorBanner error={signUp.error} />}
      <Button label={t('auth.createAccount')} isLoading={signUp.isPending} onPress={submitForm} />
      <ConsumerLinks />
    </>
  );

  return (
    <Screen
      title={t('auth.signUpTitle')}
      headerAction={signInButton}
      footer={footer}
      scrollViewRef={scrollViewRef}
    >
      {inviteToken !== null && <InviteNotice token={inviteToken} />}
      <GoogleSignIn />
      <FormTextField
        control={control}
        name="name"
        label={t('common.name')}
        invalidMessage={t('common.invalidName', { max: MAX_USER_NAME_LENGTH })}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('email')}
      />
      <FormTextField
        {...emailFieldProps}
        control={control}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label={t('auth.password')}
        hint={t('auth.passwordHint', { min: MIN_PASSWORD_LENGTH })}
        invalidMessage={t('auth.invalidPassword', {
          min: MIN_PASSWORD_LENGTH,
          max: MAX_PASSWORD_LENGTH,
        })}
        isPassword
        autoComplete="new-password"
        enterKeyHint="done"
      />
      <Controller
        control={control}
        name="acceptedTerms"
        render={({ field, fieldState }) => (
          <TermsCheckbox
            isChecked={field.value}
            isInvalid={fieldState.invalid}
            onChange={field.onChange}
          />
        )}
      />
    </Screen>
  );
}
