import { signInSchema } from '@escape-room/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConfirmationDialog } from '../../ui/ConfirmationDialog';
import { FormTextField } from '../../ui/FormTextField';

const passwordSchema = signInSchema.pick({ password: true });

interface LinkPasswordDialogProps {
  isLoading: boolean;
  error: Error | null;
  onSubmit: (password: string) => void;
  onCancel: () => void;
}

export function LinkPasswordDialog({
  onSubmit,
  ...dialogProps
}: LinkPasswordDialogProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordSchema),
    defaultValues: { password: '' },
  });
  const submitForm = handleSubmit(({ password }) => onSubmit(password));

  return (
    <ConfirmationDialog
      {...dialogProps}
      isVisible
      title={t('auth.google.linkTitle')}
      message={t('auth.google.linkMessage')}
      confirmLabel={t('auth.google.linkConfirm')}
      onConfirm={submitForm}
    >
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
    </ConfirmationDialog>
  );
}
