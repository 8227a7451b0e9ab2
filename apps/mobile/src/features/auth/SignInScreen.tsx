import { authEndpoints, signInSchema } from '@escape-room/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApiMutation } from '../../api/useApiMutation';
import type { AuthScreenProps } from '../../navigation/routes';
import { useSession } from '../../session/sessionContext';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ErrorBanner } from '../../ui/ErrorBanner';
import { FormTextField } from '../../ui/FormTextField';
import { Screen } from '../../ui/Screen';
import { TextLink } from '../../ui/TextLink';
import { SCREEN_GUTTER, spacing } from '../../ui/theme';
import { useAuthFlow } from './AuthFlowProvider';
import { GoogleSignIn } from './GoogleSignIn';
import { InviteNotice } from './InviteNotice';
import { ConsumerLinks } from './ServerPageLinks';
import { SignInHero } from './SignInHero';
import { useEmailFieldProps } from './useEmailFieldProps';

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const { startSession, endReason } = useSession();
  const { inviteToken, setTypedEmail } = useAuthFlow();
  const emailFieldProps = useEmailFieldProps();
  const signIn = useApiMutation(authEndpoints.signIn, { onSuccess: startSession });
  const { control, handleSubmit, setFocus, getValues } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const submitForm = handleSubmit((body) => signIn.mutate({ body }));

  function openForm(screenName: 'SignUp' | 'ForgotPassword'): void {
    setTypedEmail(getValues('email'));
    navigation.navigate(screenName);
  }

  return (
    <Screen isPadded={false} footer={<ConsumerLinks />}>
      <SignInHero />
      <View style={styles.form}>
        {endReason === 'expired' && <Banner message={t('errors.codes.unauthorized')} />}
        {endReason === 'deleted' && <Banner tone="success" message={t('auth.accountDeleted')} />}
        {inviteToken !== null && <InviteNotice token={inviteToken} />}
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
          invalidMessage={t('auth.missingPassword')}
          isPassword
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={() => void submitForm()}
        />
        <View style={styles.forgotPassword}>
          <TextLink label={t('auth.forgotPassword')} onPress={() => openForm('ForgotPassword')} />
        </View>
        <ErrorBanner error={signIn.error} />
        <View style={styles.actions}>
          <Button
            variant="secondary"
            label={t('auth.signUp')}
            onPress={() => openForm('SignUp')}
            style={styles.action}
          />
          <Button
            label={t('auth.signIn')}
            isLoading={signIn.isPending}
            onPress={submitForm}
            style={styles.action}
          />
        </View>
        <GoogleSignIn />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md, paddingHorizontal: SCREEN_GUTTER, paddingTop: spacing.lg },
  actions: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.md },
  action: { flexGrow: 1, minWidth: '45%' },
  forgotPassword: { alignItems: 'flex-end', marginVertical: -spacing.md },
});
