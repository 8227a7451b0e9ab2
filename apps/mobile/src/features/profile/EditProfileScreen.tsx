import { MAX_USER_NAME_LENGTH, profileUpdateSchema, userEndpoints } from '@escape-room/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../api/profile';
import { getQueryKey } from '../../api/queryKeys';
import { useApiMutation } from '../../api/useApiMutation';
import type { MainScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { DiscardChangesDialog } from '../../ui/DiscardChangesDialog';
import { ErrorBanner } from '../../ui/ErrorBanner';
import { FormTextField } from '../../ui/FormTextField';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { useToast } from '../../ui/Toast';
import { AvatarEditor } from './AvatarEditor';

const detailsSchema = profileUpdateSchema.pick({ name: true, phone: true });

export function EditProfileScreen({ navigation }: MainScreenProps<'EditProfile'>): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const user = useProfile();
  const { control, handleSubmit, setFocus, setError, formState } = useForm({
    resolver: zodResolver(detailsSchema),
    values: { name: user.name, phone: user.formattedPhone ?? '' },
    resetOptions: { keepDirtyValues: true },
  });
  const update = useApiMutation(userEndpoints.updateProfile, {
    onSuccess: (savedUser) => {
      queryClient.setQueryData(getQueryKey(userEndpoints.getProfile), savedUser);
      showToast(t('profile.saved'));
    },
    onError: ({ fieldErrors }) => {
      if (fieldErrors.phone) setError('phone', { type: 'server' }, { shouldFocus: true });
    },
  });
  const submitForm = handleSubmit(({ name, phone }) =>
    update.mutate({ body: { name, phone: phone || null } }),
  );

  // An effect, because DiscardChangesDialog blocks navigation until the success has rendered.
  useEffect(() => {
    if (update.isSuccess) navigation.goBack();
  }, [update.isSuccess, navigation]);

  const footer = (
    <>
      {!update.error?.fieldErrors.phone && <ErrorBanner error={update.error} />}
      <Button label={t('common.save')} isLoading={update.isPending} onPress={submitForm} />
    </>
  );

  return (
    <Screen title={t('profile.edit')} footer={footer}>
      <AvatarEditor user={user} />
      <FormTextField
        control={control}
        name="name"
        label={t('common.name')}
        invalidMessage={t('common.invalidName', { max: MAX_USER_NAME_LENGTH })}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('phone')}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('profile.phone')}
        hint={t('profile.phoneHint')}
        invalidMessage={t('profile.invalidPhone')}
        inputMode="tel"
        autoComplete="tel"
        enterKeyHint="done"
        onSubmitEditing={() => void submitForm()}
      />
      <ListRow label={t('auth.email')} description={user.email} />
      <DiscardChangesDialog hasChanges={formState.isDirty && !update.isSuccess} />
    </Screen>
  );
}
