import { authEndpoints, passwordResetRequestSchema } from '@escape-room/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../api/useApiMutation';
import type { AuthScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorBanner } from '../../ui/ErrorBanner';
import { FormTextField } from '../../ui/FormTextField';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useAuthFlow } from './AuthFlowProvider';
import { useEmailFieldProps } from './useEmailFieldProps';

export function ForgotPasswordScreen({
  navigation,
}: AuthScreenProps<'ForgotPassword'>): ReactElement {
  const { t } = useTranslation();
  const { typedEmail } = useAuthFlow();
  const emailFieldProps = useEmailFieldProps();
  const resetRequest = useApiMutation(authEndpoints.requestPasswordReset);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordResetRequestSchema),
    defaultValues: { email: typedEmail },
  });
  const submitForm = handleSubmit((body) => resetRequest.mutate({ body }));

  if (resetRequest.isSuccess) {
    return (
      <Screen
        title={t('auth.reset.title')}
        footer={
          <Button label={t('auth.reset.backToSignIn')} onPress={() => navigation.popTo('SignIn')} />
        }
      >
        <EmptyState
          icon={MailCheck}
          tone="success"
          title={t('auth.reset.sentTitle')}
          message={t('auth.reset.sentMessage', { email: resetRequest.variables.body.email })}
          action={{ label: t('auth.reset.notReceived'), onPress: resetRequest.reset }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('auth.reset.title')}
      footer={
        <Button
          label={t('auth.reset.send')}
          isLoading={resetRequest.isPending}
          onPress={submitForm}
        />
      }
    >
      <Text color="textMuted">{t('auth.reset.explanation')}</Text>
      <FormTextField
        {...emailFieldProps}
        control={control}
        enterKeyHint="send"
        onSubmitEditing={() => void submitForm()}
      />
      <ErrorBanner error={resetRequest.error} />
    </Screen>
  );
}
