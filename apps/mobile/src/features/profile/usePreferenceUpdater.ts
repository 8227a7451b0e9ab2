import { userEndpoints, type ProfileUpdate, type User } from '@escape-room/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { getQueryKey } from '../../api/queryKeys';
import { useApiMutation } from '../../api/useApiMutation';
import { useErrorTranslator } from '../../i18n/useErrorTranslator';
import { useToast } from '../../ui/Toast';

const PROFILE_QUERY_KEY = getQueryKey(userEndpoints.getProfile);
const MUTATION_KEY = 'updatePreferences';

/**
 * Returns a function that shows an update at once and saves it. Updates are sent in order, and
 * after the last one the profile is the server's latest reply, which undoes any that failed.
 */
export function usePreferenceUpdater(user: User): (update: ProfileUpdate) => void {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const translateError = useErrorTranslator();
  const savedUserRef = useRef(user);

  function isOnlyPendingUpdate(): boolean {
    return queryClient.isMutating({ mutationKey: [MUTATION_KEY] }) === 1;
  }

  const mutation = useApiMutation(userEndpoints.updateProfile, {
    mutationKey: [MUTATION_KEY],
    scope: { id: MUTATION_KEY },
    onMutate: ({ body }) => {
      void queryClient.cancelQueries({ queryKey: PROFILE_QUERY_KEY });
      const shownUser = queryClient.getQueryData<User>(PROFILE_QUERY_KEY) ?? user;
      if (isOnlyPendingUpdate()) savedUserRef.current = shownUser;
      const notifyPrefs = { ...shownUser.notifyPrefs, ...body.notifyPrefs };
      queryClient.setQueryData(PROFILE_QUERY_KEY, { ...shownUser, ...body, notifyPrefs });
    },
    onError: (error) => showToast(t('profile.notSaved', { reason: translateError(error) })),
    onSettled: (savedUser) => {
      if (savedUser) savedUserRef.current = savedUser;
      if (isOnlyPendingUpdate()) queryClient.setQueryData(PROFILE_QUERY_KEY, savedUserRef.current);
    },
  });

  return (body) => mutation.mutate({ body });
}
